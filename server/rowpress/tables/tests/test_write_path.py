from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest
import time_machine

from rowpress.core.errors import PlanLimitError
from rowpress.databases.limits import MAX_ROW_COUNT
from rowpress.databases.models import Database
from rowpress.tables.columns import Column
from rowpress.tables.definitions import build_table
from rowpress.tables.errors import InvalidRowsError
from rowpress.tables.models import Table
from rowpress.tables.tests.factories import (
    create_table,
    delete_row,
    insert_rows,
    read_column,
    read_values,
    update_row,
    write_changes,
)
from rowpress.tables.writes import Change


@pytest.fixture
def tickets(database):
    return create_table(
        database, "tickets", id={"type": "int", "defaultGenerator": "autoIncrement"}
    )


def test_required_columns_take_the_defaults_0_and_false(database):
    table = create_table(
        database,
        "dishes",
        stock={"type": "int", "required": True, "defaultValue": 0},
        vegan={"type": "bool", "required": True, "defaultValue": False},
    )

    insert_rows(table, [{}])

    assert read_values(table) == [{"stock": 0, "vegan": False}]


def test_explicit_null_overrides_the_default(database):
    table = create_table(database, "dishes", stock={"type": "int", "defaultValue": 5})

    insert_rows(table, [{"stock": None}])

    assert read_column(table, "stock") == [None]


def test_auto_increment_continues_after_the_highest_value(tickets):
    insert_rows(tickets, [{}, {"id": 10}, {"id": None}, {"id": 4}, {}])

    assert read_column(tickets, "id") == [1, 10, 11, 4, 12]


def test_auto_increment_does_not_reuse_the_value_of_a_deleted_row(tickets):
    delete_row(tickets, insert_rows(tickets, [{}])[0])

    insert_rows(tickets, [{}])

    assert read_column(tickets, "id") == [2]


@time_machine.travel(datetime(2027, 2, 28, 23, 30, tzinfo=UTC), tick=False)
def test_current_date_is_that_of_the_database_time_zone(database):
    Database.objects.update(time_zone="Pacific/Auckland")
    table = create_table(
        database,
        "visits",
        day={"type": "date", "defaultGenerator": "currentTime"},
        instant={"type": "datetime", "defaultGenerator": "currentTime"},
    )

    insert_rows(table, [{}])

    assert read_values(table) == [{"day": "2027-03-01", "instant": "2027-02-28T23:30:00Z"}]


def test_updated_row_keeps_its_position(dishes):
    first_row, _ = insert_rows(dishes, [{"name": "Tea"}, {"name": "Bun"}])

    update_row(dishes, first_row, name="Green tea")

    assert read_column(dishes, "name") == ["Green tea", "Bun"]


def test_changes_to_one_row_apply_in_order(dishes):
    row_id = uuid4()

    write_changes(
        dishes,
        [
            Change("insert", dishes.id, row_id, {"name": "Tea", "stock": 1}),
            Change("update", dishes.id, row_id, {"stock": 2}),
        ],
    )

    assert read_values(dishes) == [{"name": "Tea", "price": None, "stock": 2}]


def test_update_to_the_same_value_keeps_the_revision(dishes, tea):
    result = update_row(dishes, tea, stock=tea["values"]["stock"])

    assert result.rows == [tea]
    assert dishes.data_revision == tea["revision"]


def test_insert_past_the_row_limit_is_refused_with_the_limit(dishes):
    Database.objects.update(row_count=MAX_ROW_COUNT - 1)

    with pytest.raises(PlanLimitError, match="10,000 rows"):
        insert_rows(dishes, [{"name": "Tea"}, {"name": "Bun"}])


def test_row_can_be_replaced_at_the_row_limit(dishes, tea):
    Database.objects.update(row_count=MAX_ROW_COUNT)

    write_changes(
        dishes,
        [
            Change("insert", dishes.id, values={"name": "Bun"}),
            Change("delete", dishes.id, UUID(tea["id"])),
        ],
    )

    assert read_column(dishes, "name") == ["Bun"]


def test_new_table_is_created_with_its_rows(database):
    table = build_table(database, name="prices", columns=[Column("amount", "int")])

    write_changes(table, [Change("insert", table.id, values={"amount": 1})], new_tables=[table])

    assert read_values(table) == [{"amount": 1}]


def test_new_table_is_not_created_if_a_row_is_invalid(database):
    table = build_table(database, name="prices", columns=[Column("amount", "int")])

    with pytest.raises(InvalidRowsError):
        write_changes(
            table, [Change("insert", table.id, values={"amount": "x"})], new_tables=[table]
        )

    assert not Table.objects.exists()


def test_only_the_first_100_errors_are_reported(dishes):
    with pytest.raises(InvalidRowsError) as error:
        insert_rows(dishes, [{}] * 150)

    assert [cell_error.change_index for cell_error in error.value.cell_errors] == list(range(100))


def test_write_increments_the_database_revision(database, dishes):
    revision = database.revision

    insert_rows(dishes, [{"name": "Tea"}, {"name": "Bun"}])

    assert database.revision == revision + 1


def test_write_that_changes_nothing_keeps_the_database_revision(database, dishes, tea):
    revision = database.revision

    update_row(dishes, tea, stock=tea["values"]["stock"])

    assert database.revision == revision


def test_write_publishes_row_changed(dishes, tea, capture_events):
    with capture_events() as events:
        [row] = update_row(dishes, tea, stock=1).rows

    assert [
        (event["type"], event["tableId"], event["rowId"], event["updatedAt"]) for event in events
    ] == [("row.changed", str(dishes.id), row["id"], row["updatedAt"])]


def test_large_write_publishes_one_event(dishes, capture_events):
    with capture_events() as events:
        insert_rows(dishes, [{"name": "Tea"}] * 500)

    assert [event["rowId"] for event in events] == [None]


def test_write_that_is_rolled_back_publishes_nothing(database, capture_events):
    table = create_table(database, "tags", name={"type": "varchar", "unique": True})

    with capture_events() as events, pytest.raises(InvalidRowsError):
        insert_rows(table, [{"name": "hot"}, {"name": "hot"}])

    assert events == []
