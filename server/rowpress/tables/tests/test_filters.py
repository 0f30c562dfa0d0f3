import pytest

from rowpress.tables.errors import InvalidFilterError
from rowpress.tables.filters import RowFilter, select_rows
from rowpress.tables.tests.every_type import OPTIONS
from rowpress.tables.tests.factories import create_table, insert_rows, read_rows


@pytest.fixture
def menu(database):
    columns = {
        "name": "varchar",
        "price": "currency",
        "stock": "int",
        "vegan": "bool",
        "added": "datetime",
        "tags": {"type": "set", "options": OPTIONS["set"]},
    }
    rows = [
        ("Tea", 250, 10, True, "2027-06-10T17:30:00Z", ["hot", "vegan"]),
        ("Éclair 100%", 1999, None, False, None, []),
        ("bun", 250, 9, None, "2027-06-11T08:00:00Z", None),
    ]
    table = create_table(database, "menu", **columns)
    insert_rows(table, [dict(zip(columns, row, strict=True)) for row in rows])
    return table


def select_positions(table, *arguments, **options):
    return [row.position for row in select_rows(table, *arguments, **options)]


@pytest.mark.parametrize(
    ("column", "operator", "value", "expected_positions"),
    [
        ("name", "eq", "Tea", [1]),
        ("NAME", "eq", "tea", []),
        ("name", "gt", "Tea", [2, 3]),
        ("name", "in", ["bun", "Tea"], [1, 3]),
        ("name", "contains", "éCL", [2]),
        ("name", "contains", "%", [2]),
        ("name", "startsWith", "t", [1]),
        ("stock", "gt", 9.5, [1]),
        ("stock", "lte", 9, [3]),
        ("stock", "ne", 10, [3]),
        ("stock", "in", [9, 11], [3]),
        ("stock", "in", [], []),
        ("stock", "isNull", None, [2]),
        ("stock", "eq", None, [2]),
        ("added", "isNotNull", None, [1, 3]),
        ("added", "ne", "2027-06-10T17:30:00Z", [3]),
        ("added", "gte", "2027-06-11T10:00:00+02:00", [3]),
        ("price", "lt", 1999, [1, 3]),
        ("vegan", "eq", False, [2]),
        ("tags", "contains", "hot", [1]),
        ("tags", "eq", ["vegan", "hot"], [1]),
        ("tags", "ne", ["vegan", "hot"], [2]),
        ("tags", "isNull", None, [3]),
    ],
)
def test_filter_selects_matching_rows(menu, column, operator, value, expected_positions):
    assert select_positions(menu, [RowFilter(column, operator, value)]) == expected_positions


def test_all_filters_must_match(menu):
    filters = [RowFilter("price", "eq", 250), RowFilter("stock", "lt", 10)]

    assert select_positions(menu, filters) == [3]


def test_user_value_of_a_currency_filter_is_in_major_units(menu):
    assert select_positions(menu, [RowFilter("price", "eq", 19.99)], are_user_values=True) == [2]


def test_id_is_the_row_uuid_in_a_table_without_that_column(menu):
    assert select_positions(menu, [RowFilter("id", "eq", read_rows(menu)[1]["id"])]) == [2]


def test_id_is_the_column_in_a_table_with_that_column(categories):
    assert select_positions(categories, [RowFilter("id", "eq", 20)]) == [2]


@pytest.mark.parametrize(
    ("ordering", "expected_positions"),
    [
        (["stock"], [2, 3, 1]),
        (["-stock"], [1, 3, 2]),
        (["name"], [1, 3, 2]),
        (["-price"], [2, 1, 3]),
        (["price", "stock"], [3, 1, 2]),
    ],
)
def test_rows_are_sorted_with_null_lowest_and_ties_in_insertion_order(
    menu, ordering, expected_positions
):
    assert select_positions(menu, ordering=ordering) == expected_positions


@pytest.mark.parametrize(
    ("search", "expected_positions"),
    [
        ("éclair", [2]),
        ("2,50", [1, 3]),
        ("250", []),
        ("-1e300", []),
        ("tea hot", [1]),
        ("bun hot", []),
        ("2027-06-11", [3]),
        ("_", []),
        ("[", []),
    ],
)
def test_search_requires_each_word_in_some_cell(menu, search, expected_positions):
    assert select_positions(menu, search=search) == expected_positions


def test_search_matches_the_label_of_a_referenced_row(products):
    insert_rows(products, [{"name": "Bun", "category_id": 20}])

    assert select_positions(products, search="bakery") == [2]


def test_search_in_a_table_without_searchable_columns_finds_nothing(database):
    table = create_table(database, "flags", enabled="bool")
    insert_rows(table, [{"enabled": True}])

    assert select_positions(table, search="tea") == []


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ({"filters": [RowFilter("size", "eq", 1)]}, 'no column "size"'),
        ({"filters": [RowFilter("stock", "eq", "9")]}, 'for "stock" must be a number'),
        ({"filters": [RowFilter("stock", "lt", None)]}, 'for "stock" must be a number'),
        ({"filters": [RowFilter("stock", "contains", "9")]}, "does not apply to the int column"),
        ({"filters": [RowFilter("tags", "lt", "hot")]}, "does not apply to the set column"),
        ({"filters": [RowFilter("stock", "in", [1] * 1001)]}, "at most 1000 values"),
        ({"filters": [RowFilter("stock", "isNull")] * 21}, "20 filters"),
        ({"ordering": ["name"] * 11}, "10 columns"),
        ({"ordering": ["-size"]}, 'no column "size"'),
    ],
)
def test_invalid_request_is_refused_with_its_cause(menu, arguments, expected_message):
    with pytest.raises(InvalidFilterError, match=expected_message):
        select_rows(menu, **arguments)
