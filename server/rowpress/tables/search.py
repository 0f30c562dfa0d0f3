"""The grid's free-text search.

It uses JSON paths, which read a row once. With one condition per column, PostgreSQL would
decompress a wide row again for each of them.
"""

from collections.abc import Iterator, Sequence
from contextlib import suppress
from typing import get_args

from django.db.models import BooleanField, Func, JSONField, Q, Value
from django.db.models.lookups import IContains

from rowpress.tables.cell_expressions import JoinItems, get_cell_json
from rowpress.tables.column_types import NUMERIC_TYPE_NAMES
from rowpress.tables.columns import Column
from rowpress.tables.models import Table
from rowpress.tables.references import load_reference_targets
from rowpress.tables.text_format import DecimalSeparator, TextFormat
from rowpress.tables.values import CellValue, InvalidValueError

MAX_SEARCH_TERM_COUNT = 8


class JsonPathQuery(Func):
    function = "jsonb_path_query_array"
    output_field = JSONField()


class JsonPathMatch(Func):
    function = "jsonb_path_match"
    output_field = BooleanField()


def build_search_condition(table: Table, search: str, *, searches_labels: bool) -> Q:
    """Match each word of `search` in a cell or, if `searches_labels`, a referenced row's label."""
    columns = table.get_columns()
    targets = load_reference_targets(columns) if searches_labels else {}
    condition = Q()
    for term in search.split(maxsplit=MAX_SEARCH_TERM_COUNT - 1):
        has_term = _match_text("$.*", term) | _match_number(columns, term)
        for column_id, (target_table, key_column, label_column) in targets.items():
            label_path = f'$."{label_column.id}"'
            has_label = _match_text(label_path, term) | _match_number([label_column], term)
            keys = target_table.rows.filter(has_label).values(key=get_cell_json(key_column))
            has_term |= Q(**{f"values__{column_id}__in": keys})
        condition &= has_term
    return condition


def _match_text(cell_path: str, term: str) -> Q:
    """Match `term` as a substring of a text cell or of a set's item, in any letter case."""
    strings = JsonPathQuery("values", Value(f'{cell_path}[*] ? (@.type() == "string")'))
    return Q(IContains(JoinItems(strings, separator="\n"), term))


def _match_number(columns: Sequence[Column], term: str) -> Q:
    predicates = [
        f'$."{column.id}" == {number}'
        for column in columns
        if column.type in NUMERIC_TYPE_NAMES
        for number in set(_parse_numbers(column, term))
    ]
    return Q(JsonPathMatch("values", Value(" || ".join(predicates)))) if predicates else Q()


def _parse_numbers(column: Column, term: str) -> Iterator[CellValue]:
    for separator in get_args(DecimalSeparator):
        with suppress(InvalidValueError):
            yield column.parse_text(term, TextFormat(separator))
