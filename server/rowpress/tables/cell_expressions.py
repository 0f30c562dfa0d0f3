"""ORM expressions for a cell that compare and sort as the SQL engine does."""

from django.db.models import Case, Expression, Func, Q, TextField, Value, When
from django.db.models.fields.json import KeyTextTransform, KeyTransform
from django.db.models.functions import Cast, Collate

from rowpress.tables.column_types import NUMERIC_TYPE_NAMES
from rowpress.tables.columns import Column

# Stands for the row's UUID in a table that has no column named "id".
ROW_ID_COLUMN = Column(name="id", type="varchar")


class JoinItems(Func):
    """The strings of a JSON array, joined by `separator`."""

    function = "array_to_string"
    output_field = TextField()

    def __init__(self, json_array: Expression, separator: str) -> None:
        items = Func(
            json_array, template="ARRAY(SELECT jsonb_array_elements_text(%(expressions)s))"
        )
        super().__init__(items, Value(separator))


def is_compared_as_text(column: Column) -> bool:
    return column.type != "bool" and column.type not in NUMERIC_TYPE_NAMES


def get_cell_json(column: Column) -> Expression:
    return KeyTransform(column.id, "values")


def get_cell_text(column: Column) -> Expression:
    if column is ROW_ID_COLUMN:
        return Cast("id", TextField())
    if column.type == "set":
        is_array = Q((f"values__{column.id}__contains", []))
        return Case(When(is_array, then=JoinItems(get_cell_json(column), separator=",")))
    return KeyTextTransform(column.id, "values")


def get_comparable_cell(column: Column) -> Expression:
    """JSONB orders numbers and booleans by value. Text is ordered by code point."""
    if is_compared_as_text(column):
        return Collate(get_cell_text(column), "C")
    return get_cell_json(column)
