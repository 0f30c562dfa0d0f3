"""The grid and the SQL engine must agree on values, order and comparisons."""

import pytest

from rowpress.queries.catalog import build_catalog
from rowpress.queries.engine import analyze_statement, run_statement
from rowpress.tables.filters import RowFilter, select_rows
from rowpress.tables.tests.every_type import OPTIONS, VALID_VALUES, create_table_with_every_type
from rowpress.tables.tests.factories import create_table, insert_rows

UNSORTED_VALUES = {
    "varchar": ["b", "B", "é", "", "a b", "ab", "10", "9", "_", "日", "😀"],
    "int": [10, 9, -1, 0],
    "number": [0.5, -1e300, 10, 2],
    "currency": [1999, 250, -5],
    "bool": [True, False],
    "date": ["2027-10-01", "2027-09-30", "0999-01-01"],
    "datetime": ["2027-06-10T17:30:00Z", "2027-06-10T09:00:00Z"],
    "enum": ["open", "closed"],
    "set": [["hot", "vegan"], ["hot"], [], ["iced", "hot"]],
}


def run_select(database, sql, parameters=None):
    catalog = build_catalog(database)
    analysis = analyze_statement(database, catalog, sql)
    return run_statement(database, catalog, sql, analysis, parameters)["rows"]


def get_row_ids(rows):
    return [[str(row.id)] for row in rows]


def create_unsorted_table(database, type_name):
    table = create_table(
        database, "t", cell={"type": type_name, "options": OPTIONS.get(type_name, {})}
    )
    insert_rows(table, [{"cell": value} for value in [*UNSORTED_VALUES[type_name], None] * 2])
    return table


def test_sql_reads_the_user_value_of_every_type(database):
    table = create_table_with_every_type(database)
    insert_rows(table, [VALID_VALUES])

    [row] = run_select(database, "SELECT * FROM samples")

    assert row == [
        column.to_user_value(VALID_VALUES[column.name]) for column in table.get_columns()
    ]


@pytest.mark.parametrize(("term", "direction"), [("cell", "ASC"), ("-cell", "DESC")])
@pytest.mark.parametrize("type_name", UNSORTED_VALUES)
def test_ordering_matches_order_by(database, type_name, term, direction):
    table = create_unsorted_table(database, type_name)

    expected = run_select(database, f"SELECT id FROM t ORDER BY cell {direction}")

    assert get_row_ids(select_rows(table, ordering=[term])) == expected


@pytest.mark.parametrize(("operator", "sql_operator"), [("lt", "<"), ("ne", "<>")])
@pytest.mark.parametrize("type_name", ["varchar", "number", "currency", "bool", "datetime"])
def test_filter_matches_where(database, type_name, operator, sql_operator):
    table = create_unsorted_table(database, type_name)
    value = table.find_column("cell").to_user_value(UNSORTED_VALUES[type_name][0])

    rows = select_rows(table, [RowFilter("cell", operator, value)], are_user_values=True)

    assert get_row_ids(rows) == run_select(
        database, f"SELECT id FROM t WHERE cell {sql_operator} ?", [value]
    )
