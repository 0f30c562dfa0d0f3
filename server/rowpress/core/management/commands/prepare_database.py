from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError, call_command
from django.db import ProgrammingError, connection
from django.db.migrations.exceptions import MigrationSchemaMissing
from psycopg import sql
from psycopg.errors import InsufficientPrivilege

MAINTENANCE_DATABASE = "postgres"

# libpq reports connection failures without an SQLSTATE, so their text identifies the cause.
CONNECTION_FAILURE_CAUSES = {
    "password authentication failed": "PostgreSQL refused the role name or the password",
    "no password supplied": "PostgreSQL requires a password",
    "authentication failed": "PostgreSQL could not authenticate the role",
    "is not permitted to log in": "The PostgreSQL role lacks the LOGIN privilege",
    'role "': "The PostgreSQL role does not exist",
    "permission denied": "The PostgreSQL role lacks the CONNECT privilege",
    "FATAL": "PostgreSQL refused the connection",
}


class Command(BaseCommand):
    help = "Creates the database that DATABASE_URL names if it is missing, then migrates it."

    def handle(self, *args: Any, **options: Any) -> None:
        # Django's pool would retry a failed connection and then report only a timeout.
        parameters = connection.get_connection_params()
        try:
            if not has_database(parameters):
                create_database(parameters)
                self.stdout.write(f'Created the database "{parameters["dbname"]}".')
        except psycopg.OperationalError as error:
            raise CommandError(describe_connection_failure(error)) from error

        try:
            call_command("migrate", interactive=False, verbosity=0)
        except (ProgrammingError, MigrationSchemaMissing) as error:
            if "permission denied" not in str(error):
                raise
            raise CommandError(
                f'The role in DATABASE_URL lacks the privilege to change "{parameters["dbname"]}". '
                "Make it the owner of that database."
            ) from error
        self.stdout.write("The database is up to date.")


def has_database(parameters: dict[str, Any]) -> bool:
    try:
        psycopg.connect(**parameters).close()
    except psycopg.OperationalError as error:
        if f'database "{parameters["dbname"]}" does not exist' in str(error):
            return False
        raise
    return True


def create_database(parameters: dict[str, Any]) -> None:
    name = parameters["dbname"]
    maintenance_parameters = {**parameters, "dbname": MAINTENANCE_DATABASE, "autocommit": True}
    with psycopg.connect(**maintenance_parameters) as maintenance_connection:
        try:
            maintenance_connection.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(
                    sql.Identifier(name)
                )
            )
        except InsufficientPrivilege as error:
            raise CommandError(
                f'The database "{name}" does not exist, and the role in DATABASE_URL lacks the '
                "CREATEDB privilege. Create the database or grant the privilege."
            ) from error


def describe_connection_failure(error: psycopg.OperationalError) -> str:
    reason = str(error).splitlines()[0].removeprefix("connection failed: ")
    for fragment, cause in CONNECTION_FAILURE_CAUSES.items():
        if fragment in reason:
            return f"{cause}. Check DATABASE_URL (see .env.example).\n{reason}"
    return (
        f"PostgreSQL is unreachable. Start it, or check DATABASE_URL (see .env.example).\n{reason}"
    )
