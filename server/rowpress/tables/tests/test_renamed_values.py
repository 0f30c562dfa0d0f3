import pytest

from rowpress.tables.tests.factories import (
    build_reference,
    create_table,
    delete_row,
    insert_rows,
    read_column,
    read_rows,
)

STATUS = {"type": "enum", "options": {"values": ["open", "closed"]}}


@pytest.fixture
def rename_values(api_client):
    def put_table(table, new_values, renamed_values):
        [column] = table.columns
        body = {
            "version": table.version,
            "columns": [column | {"options": {"values": new_values}}],
            "renamedValues": {column["id"]: renamed_values},
        }
        return api_client.put(f"/tables/{table.id}", body)

    return put_table


@pytest.fixture
def orders(database):
    table = create_table(database, "orders", status=STATUS | {"unique": True})
    insert_rows(table, [{"status": "open"}, {"status": "closed"}, {"status": None}])
    return table


def test_enum_cells_follow_the_rename(rename_values, orders):
    rename_values(orders, ["active", "closed"], {"open": "active"})

    assert read_column(orders, "status") == ["active", "closed", None]


def test_two_values_can_be_swapped(rename_values, orders):
    rename_values(orders, ["open", "closed"], {"open": "closed", "closed": "open"})

    assert read_column(orders, "status") == ["closed", "open", None]


def test_merged_set_items_are_listed_once(rename_values, database):
    table = create_table(database, "orders", status=STATUS | {"type": "set"})
    insert_rows(table, [{"status": ["open", "closed"]}])

    rename_values(table, ["closed"], {"open": "closed"})

    assert read_column(table, "status") == [["closed"]]


def test_rename_to_an_unlisted_value_is_refused(rename_values, orders):
    response = rename_values(orders, ["open", "closed"], {"open": "active"})

    assert response.json()["code"] == "migration_failed"


def test_values_of_a_referenced_column_cannot_be_renamed(rename_values, database, orders):
    create_table(
        database, "notes", status=STATUS | {"reference": build_reference(orders, "status")}
    )

    response = rename_values(orders, ["active", "closed"], {"open": "active"})

    assert response.json()["code"] == "table_referenced"


def test_undo_restores_a_value_under_its_new_name(api_client, rename_values, database, orders):
    deletion = delete_row(orders, read_rows(orders)[0])
    rename_values(orders, ["active", "closed"], {"open": "active"})

    api_client.post(f"/databases/{database.id}/operations/{deletion.operation_id}/undo", {})

    assert read_column(orders, "status") == ["active", "closed", None]
