from unittest.mock import MagicMock, patch

import pytest
from django.core.management import CommandError, call_command
from psycopg import OperationalError
from psycopg.errors import InsufficientPrivilege

from rowpress.core.management.commands.prepare_database import create_database

LIBPQ_PREFIX = 'connection failed: connection to server at "127.0.0.1", port 5432 failed: '


@pytest.mark.parametrize(
    ("reason", "expected_cause"),
    [
        ("Connection refused", "PostgreSQL is unreachable"),
        ('FATAL:  role "rowpress" does not exist', "role does not exist"),
        ('FATAL:  password authentication failed for user "rowpress"', "refused .* the password"),
        ("fe_sendauth: no password supplied", "requires a password"),
        ('FATAL:  role "rowpress" is not permitted to log in', "LOGIN privilege"),
        ('FATAL:  permission denied for database "rowpress"', "CONNECT privilege"),
    ],
)
def test_connection_failure_names_the_cause_and_the_variable(reason, expected_cause):
    with (
        patch("psycopg.connect", side_effect=OperationalError(LIBPQ_PREFIX + reason)),
        pytest.raises(CommandError, match=f"{expected_cause}.*DATABASE_URL"),
    ):
        call_command("prepare_database", skip_checks=True)


def test_missing_createdb_privilege_names_the_privilege_and_the_variable():
    connection = MagicMock()
    connection.__enter__.return_value.execute.side_effect = InsufficientPrivilege

    with (
        patch("psycopg.connect", return_value=connection),
        pytest.raises(CommandError, match="DATABASE_URL lacks the CREATEDB privilege"),
    ):
        create_database({"dbname": "rowpress"})
