"""Filters, searches and sorts rows in PostgreSQL, for the grid and the Recordset API."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Literal, TypeAlias

from django.db.models import OrderBy, Q, QuerySet
from django.db.models.lookups import IContains, IStartsWith

from rowpress.tables.cell_expressions import (
    ROW_ID_COLUMN,
    get_cell_text,
    get_comparable_cell,
    is_compared_as_text,
)
from rowpress.tables.column_types.text import validate_string
from rowpress.tables.columns import Column
from rowpress.tables.errors import InvalidFilterError
from rowpress.tables.models import Row, Table
from rowpress.tables.search import build_search_condition
from rowpress.tables.values import CellValue, InvalidValueError

FilterOperator: TypeAlias = Literal[
    "eq", "ne", "lt", "lte", "gt", "gte", "in", "contains", "startsWith", "isNull", "isNotNull"
]

MAX_FILTER_COUNT = 20
MAX_ORDERING_COUNT = 10
MAX_IN_VALUE_COUNT = 1000

# An operand need not be a value that the column could store: an int can be compared with 2.5.
OPERAND_TYPE_NAMES = {
    "int": "number",
    "number": "number",
    "range": "number",
    "currency": "currency",
    "bool": "bool",
    "date": "date",
    "datetime": "datetime",
}


@dataclass(frozen=True)
class RowFilter:
    column: str
    operator: FilterOperator
    value: object = None


def select_rows(
    table: Table,
    filters: Sequence[RowFilter] = (),
    search: str = "",
    ordering: Sequence[str] = (),
    *,
    are_user_values: bool = False,
    searches_labels: bool = True,
) -> QuerySet[Row]:
    """Return the rows that match `search` and all `filters`.

    `ordering` has column names, each with a leading "-" for descending order. NULL sorts before
    every value, and ties keep their insertion order.
    """
    if len(filters) > MAX_FILTER_COUNT:
        raise InvalidFilterError(f"Limit reached: a request can have {MAX_FILTER_COUNT} filters.")
    if len(ordering) > MAX_ORDERING_COUNT:
        raise InvalidFilterError(
            f"Limit reached: rows can be sorted by {MAX_ORDERING_COUNT} columns."
        )

    rows = Row.objects.filter(table_id=table.id)
    for index, row_filter in enumerate(filters):
        column = resolve_column(table, row_filter.column)
        alias = f"cell_{index}"
        try:
            condition = _build_condition(alias, column, row_filter, are_user_values)
        except InvalidValueError as error:
            raise InvalidFilterError(f'The filter value for "{column.name}" {error}.') from error
        rows = rows.alias(**{alias: get_comparable_cell(column)}).filter(condition)
    if search.strip():
        rows = rows.filter(build_search_condition(table, search, searches_labels=searches_labels))
    return rows.order_by(*(_build_order(table, term) for term in ordering), "position")


def resolve_column(table: Table, name: str) -> Column:
    """Return the column called `name`, or ROW_ID_COLUMN for "id" if there is none."""
    if column := table.find_column(name):
        return column
    if name.lower() == ROW_ID_COLUMN.name:
        return ROW_ID_COLUMN
    raise InvalidFilterError(f'Table "{table.name}" has no column "{name}".')


def _build_order(table: Table, term: str) -> OrderBy:
    expression = get_comparable_cell(resolve_column(table, term.removeprefix("-")))
    if term.startswith("-"):
        return expression.desc(nulls_last=True)
    return expression.asc(nulls_first=True)


def _build_condition(alias: str, column: Column, row_filter: RowFilter, are_user_values: bool) -> Q:
    operator, value = row_filter.operator, row_filter.value
    is_null = Q(**{f"{alias}__isnull": True})
    if operator == "isNull" or (operator == "eq" and value is None):
        return is_null
    if operator == "isNotNull" or (operator == "ne" and value is None):
        return ~is_null
    if column.type == "set":
        return _build_set_condition(column, row_filter)

    if operator in ("contains", "startsWith"):
        if not is_compared_as_text(column):
            raise _build_operator_error(column, operator)
        # Under the "C" collation of the alias, only ASCII letters would match in either case.
        lookup = IContains if operator == "contains" else IStartsWith
        return Q(lookup(get_cell_text(column), validate_string(value)))
    if operator == "in":
        if not isinstance(value, list) or len(value) > MAX_IN_VALUE_COUNT:
            raise InvalidValueError(f"must be a list of at most {MAX_IN_VALUE_COUNT} values")
        operands = [_validate_operand(column, item, are_user_values) for item in value]
        return Q(**{f"{alias}__in": operands})

    operand = _validate_operand(column, value, are_user_values)
    if operator == "eq":
        return Q(**{alias: operand})
    if operator == "ne":
        return ~Q(**{alias: operand})
    return Q(**{f"{alias}__{operator}": operand})


def _build_set_condition(column: Column, row_filter: RowFilter) -> Q:
    """Compare by membership, so that the order of the items does not matter."""
    value = row_filter.value
    items = [validate_string(item) for item in (value if isinstance(value, list) else [value])]
    has_all_items = Q(**{f"values__{column.id}__contains": items})
    is_equal = has_all_items & Q(**{f"values__{column.id}__contained_by": items})
    conditions = {"contains": has_all_items, "eq": is_equal, "ne": ~is_equal}
    if row_filter.operator not in conditions:
        raise _build_operator_error(column, row_filter.operator)
    return conditions[row_filter.operator]


def _validate_operand(column: Column, value: object, is_user_value: bool) -> CellValue:
    operand_type = replace(column, type=OPERAND_TYPE_NAMES.get(column.type, "text")).column_type
    return operand_type.from_user_value(value) if is_user_value else operand_type.validate(value)


def _build_operator_error(column: Column, operator: FilterOperator) -> InvalidFilterError:
    return InvalidFilterError(
        f'The operator "{operator}" does not apply to the {column.type} column "{column.name}".'
    )
