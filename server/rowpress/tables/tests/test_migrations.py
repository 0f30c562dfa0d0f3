from dataclasses import replace

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from rowpress.databases.models import Database
from rowpress.tables.columns import Column
from rowpress.tables.errors import InvalidTableError
from rowpress.tables.schema_changes.migration import MigrationFailedError
from rowpress.tables.tests.every_type import OPTIONS
from rowpress.tables.tests.factories import (
    change_column,
    create_table,
    drop_column,
    insert_rows,
    read_column,
    read_values,
    set_columns,
)


@pytest.fixture
def create_column(database):
    """Create a table with the one column `cell`, which holds `values`."""

    def create_table_with_values(type_name, values, **definition):
        definition = {"type": type_name, "options": OPTIONS.get(type_name, {})} | definition
        table = create_table(database, "samples", cell=definition)
        insert_rows(table, [{"cell": value} for value in values])
        return table

    return create_table_with_values


def get_failing_rows(table, **fields):
    with pytest.raises(MigrationFailedError) as error:
        change_column(table, "cell", **fields)
    return error.value.details["failingRows"]


def test_failing_row_is_listed_and_nothing_is_saved(api_client, create_column):
    table = create_column("text", ["3.80", "ask staff"])
    columns = [table.columns[0] | {"type": "currency"}]

    response = api_client.put(f"/tables/{table.id}", {"version": 1, "columns": columns})

    [failing_row] = response.json()["details"]["failingRows"]
    assert response.status_code == 400
    assert (failing_row["rowNumber"], failing_row["value"]) == (2, "ask staff")
    assert read_column(table, "cell") == ["3.80", "ask staff"]
    assert (table.columns[0]["type"], table.version) == ("text", 1)


def test_at_most_10_failing_rows_are_listed(create_column):
    table = create_column("varchar", ["x"] * 12)

    with pytest.raises(MigrationFailedError, match="12 rows") as error:
        change_column(table, "cell", type="int")

    assert len(error.value.details["failingRows"]) == 10


@pytest.mark.parametrize(
    ("source_type", "values", "target_type", "expected"),
    [
        ("varchar", ["12", "", None], "int", [12, None, None]),
        ("varchar", ["3,80", "1.234"], "currency", [380, 123400]),
        ("varchar", ["", " a "], "text", ["", " a "]),
        ("varchar", ["3/4/2027", "13/4/2027"], "date", ["2027-04-03", "2027-04-13"]),
        ("varchar", ["hot, iced"], "set", [["hot", "iced"]]),
        ("int", [5], "currency", [500]),
        ("int", [0, 1], "bool", [False, True]),
        ("bool", [False, True], "int", [0, 1]),
        ("currency", [500], "int", [5]),
        ("currency", [1999], "number", [19.99]),
        ("currency", [380], "varchar", ["3.80"]),
        ("date", ["2027-03-01"], "datetime", ["2027-03-01T00:00:00Z"]),
        ("set", [["hot", "iced"]], "text", ["hot, iced"]),
    ],
)
def test_values_are_converted(create_column, source_type, values, target_type, expected):
    table = create_column(source_type, values)

    change_column(table, "cell", type=target_type, options=OPTIONS.get(target_type, {}))

    assert repr(read_column(table, "cell")) == repr(expected)


@pytest.mark.parametrize(
    ("source_type", "value", "target_type"),
    [
        ("number", 2.5, "int"),
        ("number", 1.005, "currency"),
        ("currency", 250, "int"),
        ("text", "a" * 256, "varchar"),
        ("datetime", "2027-06-10T17:30:00Z", "date"),
        ("varchar", "03/04/2027", "date"),
        ("varchar", "/missing.png", "fsimage"),
    ],
    ids=lambda parameter: str(parameter)[:20],
)
def test_lossy_or_ambiguous_conversion_fails(create_column, source_type, value, target_type):
    table = create_column(source_type, [value])

    assert len(get_failing_rows(table, type=target_type)) == 1


def test_empty_string_in_a_required_column_is_listed(create_column):
    table = create_column("varchar", ["12", ""], required=True)

    [failing_row] = get_failing_rows(table, type="int")

    assert (failing_row["rowNumber"], failing_row["message"]) == (2, 'Column "cell" is required.')


def test_date_order_resolves_ambiguous_dates(create_column):
    table = create_column("varchar", ["03/04/2027"])

    set_columns(table, [replace(table.find_column("cell"), type="date")], date_order="mdy")

    assert read_column(table, "cell") == ["2027-03-04"]


@pytest.mark.parametrize(
    ("source_type", "value", "other_type"),
    [
        ("number", 1.234, "varchar"),
        ("number", 1.23, "currency"),
        ("date", "2027-03-01", "datetime"),
    ],
)
def test_conversion_is_reversible_in_any_locale(create_column, source_type, value, other_type):
    Database.objects.update(locale="de-DE", time_zone="Pacific/Auckland")
    table = create_column(source_type, [value])

    change_column(table, "cell", type=other_type)
    change_column(table, "cell", type=source_type)

    assert read_column(table, "cell") == [value]


def test_removing_an_enum_value_in_use_fails(create_column):
    table = create_column("enum", ["open", "closed"])

    [failing_row] = get_failing_rows(table, options={"values": ["open"]})

    assert failing_row["value"] == "closed"


def test_unchanged_default_is_converted_with_its_column(create_column):
    table = create_column("int", [1], defaultValue=5)

    change_column(table, "cell", type="currency")

    assert table.columns[0]["defaultValue"] == 500


def test_replaced_default_is_not_converted(create_column):
    table = create_column("int", [1], defaultValue=5)

    change_column(table, "cell", type="currency", default_value=250)

    assert table.columns[0]["defaultValue"] == 250


def test_default_that_cannot_be_converted_refuses_the_change(create_column):
    table = create_column("varchar", ["1"], defaultValue="none")

    with pytest.raises(InvalidTableError, match="The default must be an integer"):
        change_column(table, "cell", type="int")


def test_swapping_two_column_names_keeps_the_values_of_each(dishes, tea):
    name, price, stock = dishes.get_columns()

    set_columns(dishes, [replace(stock, name="price"), replace(price, name="stock"), name])

    assert list(read_values(dishes)[0].items()) == [("price", 8), ("stock", 250), ("name", "Tea")]


def test_dropped_column_is_removed_from_the_stored_rows(dishes, tea):
    column_id = dishes.find_column("stock").id

    drop_column(dishes, "stock")

    assert column_id not in dishes.rows.get().values


def test_new_column_fills_existing_rows_with_its_default(dishes, tea):
    set_columns(dishes, [*dishes.get_columns(), Column("vegan", "bool", default_value=False)])

    assert read_column(dishes, "vegan") == [False]


def test_new_required_column_without_a_default_fails(dishes, tea):
    with pytest.raises(MigrationFailedError, match='"vegan" is required'):
        set_columns(dishes, [*dishes.get_columns(), Column("vegan", "bool", required=True)])


def test_new_auto_increment_column_numbers_existing_and_later_rows(dishes, tea):
    id_column = Column("id", "int", required=True, unique=True, default_generator="autoIncrement")
    set_columns(dishes, [id_column, *dishes.get_columns()])

    insert_rows(dishes, [{"name": "Bun"}])

    assert read_column(dishes, "id") == [1, 2]


def test_auto_increment_on_an_existing_column_continues_after_its_values(create_column):
    table = create_column("int", [7, 3])
    change_column(table, "cell", default_generator="autoIncrement")

    insert_rows(table, [{}])

    assert read_column(table, "cell") == [7, 3, 8]


def test_converted_row_gets_a_new_revision(dishes, tea):
    change_column(dishes, "stock", type="currency")

    assert dishes.rows.get().revision > tea["revision"]


def test_adding_optional_column_reads_no_rows(create_column):
    table = create_column("int", [1])

    with CaptureQueriesContext(connection) as queries:
        set_columns(table, [*table.get_columns(), Column("note", "text")])

    assert not any('"tables_row"' in query["sql"] for query in queries)
