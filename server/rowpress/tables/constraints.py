"""Rules that involve other rows or files. Each check takes one query for any number of values."""

from collections import Counter
from collections.abc import Collection
from uuid import UUID

from rowpress.files.models import FileEntry
from rowpress.tables.column_types.files import FileType, is_file_path
from rowpress.tables.columns import Column
from rowpress.tables.locking import LockedSchema
from rowpress.tables.models import Row, Table
from rowpress.tables.values import CellValue

# Above this, reading the whole column is faster than sending the values to PostgreSQL.
MAX_FILTER_VALUE_COUNT = 500


def count_values(
    table_id: UUID, column_id: str, values: Collection[CellValue]
) -> Counter[CellValue]:
    """Return the number of stored rows that hold each of `values` in the column."""
    cell_path = f"values__{column_id}"
    rows = Row.objects.filter(table_id=table_id).order_by()
    if len(values) <= MAX_FILTER_VALUE_COUNT:
        rows = rows.filter(**{f"{cell_path}__in": list(values)})
    return Counter(rows.values_list(cell_path, flat=True))


def find_file_errors(
    schema: LockedSchema, column: Column, values: Collection[CellValue]
) -> dict[CellValue, str]:
    """Return the broken rule for each of `values` that is the path of no suitable file."""
    if not isinstance(column.column_type, FileType):
        return {}
    paths = [value for value in values if is_file_path(value)]
    files = FileEntry.objects.filter(database=schema.database, path__in=paths)
    is_image_by_path: dict[CellValue, bool] = dict(files.values_list("path", "is_image"))
    errors = {}
    for path in paths:
        if path not in is_image_by_path:
            errors[path] = (
                f"must be an uploaded file, but {column.summarize_value(path)} is not one"
            )
        elif column.column_type.requires_image and not is_image_by_path[path]:
            errors[path] = f"must be an image, but {column.summarize_value(path)} is not one"
    return errors


def find_duplicate_errors(
    column: Column, values: Collection[CellValue], value_counts: Counter[CellValue]
) -> dict[CellValue, str]:
    return {
        value: f'must be unique, but another row has "{column.summarize_value(value)}"'
        for value in values
        if value_counts[value] > 1
    }


def find_reference_errors(
    column: Column, values: Collection[CellValue], target: Table, key_counts: Counter[CellValue]
) -> dict[CellValue, str]:
    rule = f'must match a row of "{target.name}"'
    return {
        value: f'{rule}, but none has "{column.summarize_value(value)}"'
        for value in values
        if not key_counts[value]
    }
