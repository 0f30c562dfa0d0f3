import pytest

from rowpress.recordset.tests.factories import create_recordset_client
from rowpress.tables.tests.factories import create_table, insert_rows


@pytest.fixture
def dishes(database):
    table = create_table(
        database,
        "dishes",
        id={"type": "int", "defaultGenerator": "autoIncrement"},
        name={"type": "varchar", "required": True},
        price="currency",
        stock="int",
    )
    insert_rows(
        table,
        [
            {"name": "Tea", "price": 250, "stock": 4},
            {"name": "Bun", "price": 180, "stock": None},
            {"name": "Soup", "price": 620, "stock": 8},
        ],
    )
    return table


@pytest.fixture
def bookings(database):
    table = create_table(database, "bookings", email="email")
    insert_rows(table, [{"email": "guest@example.com"}])
    return table


@pytest.fixture
def read_client(database, dishes):
    """A client with a read key for `dishes` only."""
    return create_recordset_client(database, scope="read", table_ids=[dishes.id])


@pytest.fixture
def write_client(database, dishes):
    """A client with a read-write key for `dishes` only."""
    return create_recordset_client(database, scope="readwrite", table_ids=[dishes.id])
