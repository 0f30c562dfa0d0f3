from uuid import uuid4

import pytest

from rowpress.tables.models import ChangeSource
from rowpress.tables.tests.factories import (
    change_column,
    delete_row,
    insert_rows,
    update_row,
    write_changes,
)
from rowpress.tables.writes import Change, write_rows


@pytest.fixture
def get_changes(api_client, dishes):
    return lambda **query: api_client.get(f"/tables/{dishes.id}/changes", query).json()


@pytest.fixture
def get_operations(api_client, dishes):
    return lambda **query: api_client.get(f"/tables/{dishes.id}/operations", query).json()


def test_row_history_shows_who_changed_what_newest_first(get_changes, dishes, tea):
    insert_rows(dishes, [{"name": "Bun"}])
    update_row(dishes, tea, price=300, stock=8)

    history = get_changes(rowId=tea["id"])

    assert [
        (entry["authorName"], entry["previousValues"], entry["values"]) for entry in history
    ] == [
        ("Owner", {"price": 250}, {"price": 300}),
        ("Owner", None, tea["values"]),
    ]


def test_deleted_row_is_listed_with_its_label_and_values(get_changes, dishes, tea):
    delete_row(dishes, tea)

    [entry] = get_changes(operation="delete")

    assert (entry["rowLabel"], entry["rowExists"]) == ("Tea", False)
    assert entry["previousValues"] == tea["values"]


def test_history_uses_the_current_column_names_and_types(get_changes, dishes, tea):
    update_row(dishes, tea, stock=7)
    change_column(dishes, "stock", name="cost", type="currency")

    assert get_changes()[0]["values"] == {"cost": 700}


def test_change_by_a_visitor_has_a_source_and_no_author(get_changes, database, dishes):
    change = Change("insert", dishes.id, values={"name": "Tea"})
    write_rows(database, [change], author=None, source=ChangeSource.FORM)

    [entry] = get_changes()

    assert (entry["source"], entry["authorName"]) == ("form", None)


def test_batches_of_one_operation_are_listed_as_one_entry(get_operations, dishes):
    operation_id = uuid4()
    for names in ["ab", "cde"]:
        changes = [Change("insert", dishes.id, values={"name": name}) for name in names]
        write_changes(dishes, changes, operation_id=operation_id)

    [operation] = get_operations()

    assert operation["insertedRowCount"] == 5
    assert [change["rowLabel"] for change in operation["changes"]] == ["a", "b", "c"]


def test_operations_are_paged_newest_first(get_operations, dishes, tea):
    update = update_row(dishes, tea, stock=7)
    delete_row(dishes, tea)

    [operation] = get_operations(offset=1, limit=1)

    assert (operation["operationId"], operation["updatedRowCount"]) == (str(update.operation_id), 1)
