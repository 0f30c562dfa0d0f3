from uuid import UUID, uuid4

import pytest

from rowpress.tables.columns import Column
from rowpress.tables.snapshots import build_snapshot
from rowpress.tables.tests.factories import (
    change_column,
    create_table,
    delete_row,
    drop_column,
    insert_rows,
    read_column,
    read_rows,
    read_values,
    set_columns,
    update_row,
    write_changes,
)
from rowpress.tables.writes import Change


@pytest.fixture
def post_undo(api_client, database):
    def post_undo_request(operation_id, **body):
        return api_client.post(f"/databases/{database.id}/operations/{operation_id}/undo", body)

    return post_undo_request


def test_undo_of_an_update_restores_the_previous_values(post_undo, dishes, tea):
    result = update_row(dishes, tea, price=300, stock=None)

    post_undo(result.operation_id)

    assert read_values(dishes) == [tea["values"]]


def test_undo_of_a_delete_restores_the_row_at_its_position(post_undo, dishes, tea):
    insert_rows(dishes, [{"name": "Bun"}])

    post_undo(delete_row(dishes, tea).operation_id)

    restored_row = read_rows(dishes)[0]
    assert (restored_row["id"], restored_row["values"]) == (tea["id"], tea["values"])


def test_restored_row_requires_a_full_snapshot(post_undo, dishes, tea):
    result = delete_row(dishes, tea)

    post_undo(result.operation_id)

    assert build_snapshot(dishes, result.tables[0]["dataRevision"])["isDelta"] is False


def test_undo_reverts_every_batch_of_the_operation(post_undo, dishes, tea):
    operation_id = uuid4()
    for change in [
        Change("insert", dishes.id, values={"name": "Bun"}),
        Change("update", dishes.id, UUID(tea["id"]), {"stock": 7}),
        Change("update", dishes.id, UUID(tea["id"]), {"stock": 6, "price": 1}),
        Change("delete", dishes.id, UUID(tea["id"])),
    ]:
        write_changes(dishes, [change], operation_id=operation_id)

    post_undo(operation_id)

    assert read_values(dishes) == [tea["values"]]


def test_undo_with_a_row_id_restores_only_that_row(post_undo, dishes):
    rows = insert_rows(dishes, [{"name": "Tea"}, {"name": "Bun"}])
    result = write_changes(dishes, [Change("delete", dishes.id, UUID(row["id"])) for row in rows])

    post_undo(result.operation_id, rowId=rows[1]["id"])

    assert read_column(dishes, "name") == ["Bun"]


def test_undo_can_itself_be_undone(post_undo, dishes, tea):
    undo = post_undo(update_row(dishes, tea, stock=1).operation_id).json()

    post_undo(undo["operationId"])

    assert read_column(dishes, "stock") == [1]


def test_undo_keeps_a_later_change_to_another_column(post_undo, dishes, tea):
    result = update_row(dishes, tea, price=300)
    update_row(dishes, tea, stock=1)

    post_undo(result.operation_id)

    assert read_values(dishes) == [{"name": "Tea", "price": 250, "stock": 1}]


def test_undo_that_would_overwrite_a_later_change_returns_409(post_undo, dishes, tea):
    result = update_row(dishes, tea, price=300)
    update_row(dishes, tea, price=350)

    error = post_undo(result.operation_id).json()

    assert (error["code"], error["details"]) == ("undo_conflict", {"conflictingRowCount": 1})
    assert read_column(dishes, "price") == [350]


def test_forced_undo_overwrites_a_later_change(post_undo, dishes, tea):
    result = update_row(dishes, tea, price=300)
    update_row(dishes, tea, price=350)

    post_undo(result.operation_id, force=True)

    assert read_column(dishes, "price") == [250]


@pytest.mark.parametrize("column_name", ["stock", "rating"])
def test_undo_of_an_insert_conflicts_with_any_later_edit(post_undo, dishes, column_name):
    result = write_changes(dishes, [Change("insert", dishes.id, values={"name": "Tea"})])
    set_columns(dishes, [*dishes.get_columns(), Column("rating", "int")])
    update_row(dishes, result.rows[0], **{column_name: 5})

    assert post_undo(result.operation_id).json()["code"] == "undo_conflict"


def test_undo_of_an_insert_ignores_the_generated_value_of_a_new_column(post_undo, dishes):
    result = write_changes(dishes, [Change("insert", dishes.id, values={"name": "Tea"})])
    id_column = Column("id", "int", default_generator="autoIncrement")
    set_columns(dishes, [*dishes.get_columns(), id_column])

    post_undo(result.operation_id)

    assert read_values(dishes) == []


def test_second_undo_reports_that_nothing_is_left(post_undo, dishes, tea):
    result = delete_row(dishes, tea)
    post_undo(result.operation_id)

    assert post_undo(result.operation_id).json()["code"] == "nothing_to_undo"


def test_repeated_batch_id_returns_the_first_response(post_undo, dishes, tea):
    operation_id, batch_id = delete_row(dishes, tea).operation_id, str(uuid4())
    first_response = post_undo(operation_id, batchId=batch_id)

    assert post_undo(operation_id, batchId=batch_id).json() == first_response.json()


def test_undo_converts_the_value_of_a_column_that_was_retyped(post_undo, dishes, tea):
    result = update_row(dishes, tea, stock=1)
    change_column(dishes, "stock", type="currency")

    post_undo(result.operation_id)

    assert read_column(dishes, "stock") == [800]


def test_undo_refuses_a_value_that_the_retyped_column_cannot_hold(post_undo, dishes, tea):
    result = delete_row(dishes, tea)
    change_column(dishes, "price", type="int")

    assert post_undo(result.operation_id).json()["message"] == 'Column "price" must be an integer.'


def test_restored_row_follows_the_current_columns(post_undo, dishes, tea):
    result = delete_row(dishes, tea)
    drop_column(dishes, "stock")
    set_columns(dishes, [*dishes.get_columns(), Column("vegan", "bool", default_value=False)])

    post_undo(result.operation_id)

    assert read_values(dishes) == [{"name": "Tea", "price": 250, "vegan": False}]


def test_restore_is_refused_if_its_unique_value_was_taken(post_undo, categories):
    result = delete_row(categories, read_rows(categories)[0])
    insert_rows(categories, [{"id": 10}])

    assert "must be unique" in post_undo(result.operation_id).json()["message"]


def test_restore_is_refused_if_its_referenced_row_is_gone(post_undo, categories, products):
    result = delete_row(products, read_rows(products)[0])
    delete_row(categories, read_rows(categories)[0])

    assert "must match a row" in post_undo(result.operation_id).json()["message"]


def test_operation_of_another_database_returns_404(post_undo, other_database):
    table = create_table(other_database, "notes", body="text")
    result = write_changes(table, [Change("insert", table.id)])

    assert post_undo(result.operation_id).status_code == 404
    assert len(read_rows(table)) == 1


def test_restored_row_keeps_null_in_an_auto_increment_column(post_undo, dishes):
    [row] = insert_rows(dishes, [{"name": "Tea"}])
    change_column(dishes, "stock", default_generator="autoIncrement")

    post_undo(delete_row(dishes, row).operation_id)

    assert read_column(dishes, "stock") == [None]


def test_undo_does_not_guess_the_separator_of_text_logged_before_a_retype(post_undo, database):
    table = create_table(database, "parcels", weight="varchar")
    [row] = insert_rows(table, [{"weight": "1,250"}])
    result = update_row(table, row, weight="1,5")
    change_column(table, "weight", type="number")

    response = post_undo(result.operation_id)

    assert (response.status_code, read_column(table, "weight")) == (400, [1.5])
