from uuid import UUID

import pytest

from rowpress.tables.columns import ColumnReference
from rowpress.tables.constraints import MAX_FILTER_VALUE_COUNT
from rowpress.tables.errors import InvalidRowsError, InvalidTableError, TableReferencedError
from rowpress.tables.schema_changes.deletion import delete_table
from rowpress.tables.schema_changes.migration import MigrationFailedError
from rowpress.tables.tests.factories import (
    build_reference,
    change_column,
    create_table,
    delete_row,
    drop_column,
    insert_rows,
    read_column,
    read_rows,
    update_row,
    write_changes,
)
from rowpress.tables.writes import Change


def test_duplicate_of_a_stored_value_is_refused(categories):
    with pytest.raises(InvalidRowsError, match='"id" must be unique, but another row has "10"'):
        insert_rows(categories, [{"id": 10}])

    assert read_column(categories, "id") == [10, 20]


@pytest.mark.parametrize("distinct_count", [1, MAX_FILTER_VALUE_COUNT + 1])
def test_duplicate_within_a_write_is_reported_for_the_later_change(categories, distinct_count):
    rows = [{"id": 100 + index} for index in range(distinct_count)]

    with pytest.raises(InvalidRowsError) as error:
        insert_rows(categories, [*rows, {"id": 100}])

    assert [cell_error.change_index for cell_error in error.value.cell_errors] == [distinct_count]


@pytest.mark.parametrize("text", ["12", "null", "true", '"quoted"'])
def test_text_that_looks_like_json_is_compared_as_text(database, text):
    table = create_table(database, "codes", code={"type": "varchar", "unique": True})
    insert_rows(table, [{"code": text}])

    with pytest.raises(InvalidRowsError, match="must be unique"):
        insert_rows(table, [{"code": text}])


def test_unique_column_accepts_many_nulls(categories):
    insert_rows(categories, [{}, {}])

    assert read_column(categories, "id") == [10, 20, None, None]


def test_referenced_unique_values_can_be_swapped_in_one_write(categories, products):
    drinks, bakery = (UUID(row["id"]) for row in read_rows(categories))

    write_changes(
        categories,
        [
            Change("update", categories.id, drinks, {"id": 20}),
            Change("update", categories.id, bakery, {"id": 10}),
        ],
    )

    assert read_column(categories, "id") == [20, 10]


def test_dangling_reference_is_refused(products):
    with pytest.raises(InvalidRowsError, match='"category_id" must match a row of "categories"'):
        insert_rows(products, [{"category_id": 99}])


def test_reference_can_be_null(products):
    insert_rows(products, [{"name": "Soup"}])

    assert read_column(products, "category_id") == [10, None]


def test_row_can_reference_a_row_inserted_later_in_the_same_write(categories, products):
    write_changes(
        products,
        [
            Change("insert", products.id, values={"category_id": 30}),
            Change("insert", categories.id, values={"id": 30}),
        ],
    )

    assert read_column(products, "category_id") == [10, 30]


def test_deleting_a_referenced_row_is_refused(categories, products):
    with pytest.raises(InvalidRowsError, match='referenced by column "category_id" of "products"'):
        delete_row(categories, read_rows(categories)[0])


def test_changing_a_referenced_key_is_refused(categories, products):
    with pytest.raises(InvalidRowsError, match="still referenced"):
        update_row(categories, read_rows(categories)[0], id=11)


def test_unreferenced_row_can_be_deleted(categories, products):
    delete_row(categories, read_rows(categories)[1])

    assert read_column(categories, "id") == [10]


@pytest.mark.parametrize(
    ("type_name", "key_name", "expected_message"),
    [("varchar", "label", "must be unique"), ("varchar", "id", "The type must be int")],
)
def test_reference_needs_a_unique_key_of_the_same_type(
    database, categories, type_name, key_name, expected_message
):
    column = {"type": type_name, "reference": build_reference(categories, key_name)}

    with pytest.raises(InvalidTableError, match=expected_message):
        create_table(database, "products", category=column)


def test_reference_to_another_database_is_refused(other_database, categories):
    column = {"type": "int", "reference": build_reference(categories, "id")}

    with pytest.raises(InvalidTableError, match="does not exist"):
        create_table(other_database, "products", category_id=column)


def test_making_a_column_unique_lists_its_duplicates(dishes):
    insert_rows(dishes, [{"name": "Tea"}, {"name": "Bun"}, {"name": "Tea"}])

    with pytest.raises(MigrationFailedError) as error:
        change_column(dishes, "name", unique=True)

    assert [row["rowNumber"] for row in error.value.details["failingRows"]] == [1, 3]


def test_conversion_that_makes_unique_values_equal_fails(database):
    table = create_table(database, "codes", code={"type": "varchar", "unique": True})
    insert_rows(table, [{"code": "7"}, {"code": "7.0"}])

    with pytest.raises(MigrationFailedError, match="must be unique"):
        change_column(table, "code", type="int")


def test_adding_a_reference_lists_dangling_rows(dishes, categories):
    insert_rows(dishes, [{"name": "Tea", "stock": 10}, {"name": "Bun", "stock": 99}])
    reference = ColumnReference.from_json(build_reference(categories, "id"))

    with pytest.raises(MigrationFailedError) as error:
        change_column(dishes, "stock", reference=reference)

    assert [row["rowLabel"] for row in error.value.details["failingRows"]] == ["Bun"]


@pytest.mark.parametrize(
    "change_schema",
    [
        lambda table: change_column(table, "id", unique=False),
        lambda table: change_column(table, "id", type="varchar"),
        lambda table: drop_column(table, "id"),
        delete_table,
    ],
    ids=["remove unique", "retype", "drop", "delete table"],
)
def test_schema_change_that_breaks_a_reference_is_refused(categories, products, change_schema):
    with pytest.raises(TableReferencedError, match='"category_id" of "products"'):
        change_schema(categories)


def test_deletion_preview_lists_the_referencing_table_as_blocking(api_client, categories, products):
    impact = api_client.get(f"/tables/{categories.id}/deletion-preview").json()

    assert [(item["name"], item["isBlocking"]) for item in impact["dependents"]] == [
        ("products", True)
    ]


def test_dropping_a_label_column_clears_it_from_references(categories, products):
    drop_column(categories, "label")

    products.refresh_from_db()
    assert products.find_column("category_id").reference.label_column_id is None


def test_table_can_reference_itself(database):
    table = create_table(database, "staff", id={"type": "int", "unique": True}, manager_id="int")
    manager, _ = insert_rows(table, [{"id": 1}, {"id": 2, "manager_id": 1}])
    change_column(
        table, "manager_id", reference=ColumnReference.from_json(build_reference(table, "id"))
    )

    with pytest.raises(InvalidRowsError, match="still referenced"):
        delete_row(table, manager)
