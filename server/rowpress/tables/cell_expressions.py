"""ORM expressions for a cell that compare and sort as the SQL engine does."""

from django.db.models import Expression, Func
from django.db.models.fields.json import KeyTextTransform, KeyTransform
from django.db.models.functions import Collate

from rowpress.tables.column_types import NUMERIC_TYPE_NAMES
from rowpress.tables.columns import Column


def is_compared_as_text(column: Column) -> bool:
    return column.type != "bool" and column.type not in NUMERIC_TYPE_NAMES


def get_cell_json(column_id: str) -> Func:
    return KeyTransform(column_id, "values")


def get_cell_text(column_id: str) -> Func:
    return KeyTextTransform(column_id, "values")


def get_comparable_cell(column: Column) -> Expression:
    """JSONB orders numbers and booleans by value. Text is ordered by code point."""
    if is_compared_as_text(column):
        return Collate(get_cell_text(column.id), "C")
    return get_cell_json(column.id)
