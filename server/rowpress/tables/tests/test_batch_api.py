from uuid import uuid4

import pytest

from rowpress.tables.tests.factories import (
    change_column,
    create_table,
    delete_row,
    drop_column,
    read_column,
    read_values,
    update_row,
)


def build_insert(**values):
    return {"operation": "insert", "rowId": str(uuid4()), "values": values}


def build_update(row, **values):
    return {"operation": "update", "rowId": row["id"], "values": values}


def test_insert_returns_the_stored_row_and_the_new_revision(post_batch, dishes, owner):
    change = build_insert(name="Tea", price=1999)

    body = post_batch(dishes, change).json()

    [row] = body["rows"]
    assert row["id"] == change["rowId"]
    assert row["values"] == {"name": "Tea", "price": 1999, "stock": None}
    assert row["updatedBy"] == str(owner.id)
    assert body["tables"] == [{"tableId": str(dishes.id), "dataRevision": 1, "rowCount": 1}]


def test_column_names_are_not_converted_to_camel_case(post_batch, database):
    table = create_table(database, "orders", unit_price="int", itemCount="int")

    response = post_batch(table, build_insert(unit_price=1, itemCount=2))

    assert response.json()["rows"][0]["values"] == {"unit_price": 1, "itemCount": 2}


def test_update_changes_only_the_named_columns(post_batch, dishes, tea):
    post_batch(dishes, build_update(tea, stock=None))

    assert read_values(dishes) == [{"name": "Tea", "price": 250, "stock": None}]


def test_delete_removes_the_row_and_decrements_both_counters(post_batch, database, dishes, tea):
    post_batch(dishes, {"operation": "delete", "rowId": tea["id"]})

    assert read_values(dishes) == []
    assert (dishes.row_count, database.row_count) == (0, 0)


def test_unlisted_enum_value_is_refused_with_the_column_name(post_batch, database):
    status = {"type": "enum", "options": {"values": ["open", "closed"]}}
    table = create_table(database, "tickets", status=status)

    response = post_batch(table, build_insert(status="pending"))

    message = 'Column "status" must be one of: open, closed.'
    assert response.status_code == 400
    assert response.json()["message"] == message
    assert response.json()["details"]["fields"] == {"status": [message]}


def test_missing_required_value_is_refused_with_the_column_name(post_batch, dishes):
    response = post_batch(dishes, build_insert(price=100))

    assert response.json()["message"] == 'Column "name" is required.'
    assert read_values(dishes) == []


def test_one_invalid_change_refuses_the_whole_batch(post_batch, dishes):
    response = post_batch(dishes, build_insert(name="Tea"), build_insert(name="Bun", stock=1.5))

    assert [error["changeIndex"] for error in response.json()["details"]["errors"]] == [1]
    assert read_values(dishes) == []


def test_repeated_batch_id_returns_the_first_response_and_changes_nothing(post_batch, dishes):
    batch_id = str(uuid4())
    first_response = post_batch(dishes, build_insert(name="Tea"), batchId=batch_id)

    second_response = post_batch(dishes, build_insert(name="Bun"), batchId=batch_id)

    assert second_response.json() == first_response.json()
    assert read_column(dishes, "name") == ["Tea"]


def test_outdated_expected_revision_returns_409(post_batch, dishes, tea):
    update_row(dishes, tea, stock=7)

    response = post_batch(
        dishes, build_update(tea, stock=1) | {"expectedRevision": tea["revision"]}
    )

    assert (response.status_code, response.json()["code"]) == (409, "row_conflict")
    assert read_column(dishes, "stock") == [7]


def test_last_write_wins_without_an_expected_revision(post_batch, dishes, tea):
    update_row(dishes, tea, stock=7)

    post_batch(dishes, build_update(tea, stock=1))

    assert read_column(dishes, "stock") == [1]


def test_outdated_table_version_returns_409(post_batch, dishes):
    change_column(dishes, "stock", type="currency")

    response = post_batch(dishes, build_insert(name="Tea", stock=5) | {"tableVersion": 1})

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")


def test_update_of_a_deleted_row_is_refused(post_batch, dishes, tea):
    delete_row(dishes, tea)

    response = post_batch(dishes, build_update(tea, stock=1))

    assert (response.status_code, response.json()["code"]) == (404, "row_not_found")


def test_insert_with_an_existing_row_id_is_refused(post_batch, dishes, tea):
    response = post_batch(dishes, build_insert(name="Bun") | {"rowId": tea["id"]})

    assert response.json()["code"] == "row_exists"
    assert read_column(dishes, "name") == ["Tea"]


def test_row_id_of_another_table_leaves_that_row_intact(post_batch, database, dishes, tea):
    drinks = create_table(database, "drinks", name="varchar")

    post_batch(drinks, build_insert(name="Cola") | {"rowId": tea["id"]})

    assert (read_column(dishes, "name"), read_column(drinks, "name")) == (["Tea"], ["Cola"])


def test_change_that_names_a_dropped_column_is_refused(post_batch, dishes, tea):
    drop_column(dishes, "stock")

    response = post_batch(dishes, build_update(tea, stock=1))

    assert response.json()["message"] == 'Table "dishes" has no column "stock".'


def test_table_of_another_database_is_refused(post_batch, dishes, other_database):
    other_table = create_table(other_database, "notes", name="varchar")

    response = post_batch(dishes, build_insert(name="x") | {"tableId": str(other_table.id)})

    assert response.status_code == 404
    assert read_values(other_table) == []


def test_batch_of_101_changes_is_refused_with_the_limit(post_batch, dishes):
    response = post_batch(dishes, *(build_insert(name="Tea") for _ in range(101)))

    assert response.status_code == 400
    assert "at most 100 changes" in response.json()["message"]


@pytest.mark.parametrize(
    "change",
    [
        {"operation": "update", "values": {}},
        {"operation": "upsert"},
        {"operation": "insert", "values": ["Tea"]},
        {"operation": "insert", "values": {"name": {"nested": True}}},
        {"operation": "insert", "values": {"name": "Tea", "stock": 10**30}},
        {"operation": "insert", "values": {"name": "a\0b"}},
    ],
)
def test_malformed_change_returns_400(post_batch, dishes, change):
    assert post_batch(dishes, change).status_code == 400
