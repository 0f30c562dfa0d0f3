"""Drop the end-to-end suite's database, so that each run starts from the migrations."""

import os

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

database_url = os.environ["DATABASE_URL"]
database_name = str(conninfo_to_dict(database_url)["dbname"])
if not database_name.endswith("_e2e"):
    raise SystemExit(
        f'DATABASE_URL names "{database_name}", which does not end in "_e2e".'
    )

try:
    connection = psycopg.connect(database_url, dbname="postgres", autocommit=True)
except psycopg.OperationalError as error:
    raise SystemExit(
        f"Cannot connect to PostgreSQL. Check DATABASE_URL.\n{error}"
    ) from error

with connection:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    connection.execute(statement.format(sql.Identifier(database_name)))
