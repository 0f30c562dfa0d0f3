"""The grid's free-text search."""

from collections.abc import Iterator
from contextlib import suppress
from typing import get_args

from django.db.models import Q
from django.db.models.lookups import IContains

from rowpress.tables.cell_expressions import get_cell_json, get_cell_text, is_compared_as_text
from rowpress.tables.column_types import NUMERIC_TYPE_NAMES
from rowpress.tables.columns import Column
from rowpress.tables.models import Table
from rowpress.tables.references import ReferenceTarget, load_reference_targets
from rowpress.tables.text_format import DecimalSeparator, TextFormat
from rowpress.tables.values import InvalidValueError

MAX_SEARCH_TERM_COUNT = 8
NO_ROWS = Q(position__in=[])


def build_search_condition(table: Table, search: str) -> Q:
    """Match rows in which each word of `search` is in a cell or in a referenced row's label."""
    columns = table.get_columns()
    targets = load_reference_targets(columns)
    condition = Q()
    for term in search.split(maxsplit=MAX_SEARCH_TERM_COUNT - 1):
        cell_matches = [match for column in columns for match in _match_cell(column, term)]
        label_matches = [
            _match_label(column_id, target, term) for column_id, target in targets.items()
        ]
        condition &= Q(NO_ROWS, *cell_matches, *label_matches, _connector=Q.OR)
    return condition


def _match_cell(column: Column, term: str) -> Iterator[Q]:
    """Text matches by substring, and a number by value with either decimal separator."""
    if is_compared_as_text(column):
        yield Q(IContains(get_cell_text(column), term))
    elif column.type in NUMERIC_TYPE_NAMES:
        for separator in get_args(DecimalSeparator):
            with suppress(InvalidValueError):
                yield Q(**{f"values__{column.id}": column.parse_text(term, TextFormat(separator))})


def _match_label(column_id: str, target: ReferenceTarget, term: str) -> Q:
    label_matches = Q(NO_ROWS, *_match_cell(target.label_column, term), _connector=Q.OR)
    keys = target.table.rows.filter(label_matches).values(key=get_cell_json(target.key_column))
    return Q(**{f"values__{column_id}__in": keys})
