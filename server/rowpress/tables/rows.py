"""Converts rows to their API form, and saves many at once."""

from collections.abc import Collection, Sequence
from typing import NotRequired, TypedDict

from rowpress.tables.columns import Column
from rowpress.tables.models import Row, RowChange
from rowpress.tables.values import Cells


class RowData(TypedDict):
    id: str
    tableId: str
    values: Cells
    revision: int
    updatedBy: str | None
    updatedAt: str
    labels: NotRequired[dict[str, str]]
    thumbnailUrls: NotRequired[dict[str, str]]


def serialize_row(row: Row, columns: Sequence[Column]) -> RowData:
    return {
        "id": str(row.id),
        "tableId": str(row.table_id),
        "values": {column.name: row.values.get(column.id) for column in columns},
        "revision": row.revision,
        "updatedBy": str(row.updated_by_id) if row.updated_by_id else None,
        "updatedAt": row.updated_at.isoformat().replace("+00:00", "Z"),
    }


def omit_null_cells(cells: Cells) -> Cells:
    return {column_id: value for column_id, value in cells.items() if value is not None}


def save_rows(rows: Collection[Row]) -> None:
    """Insert or overwrite `rows`. An upsert is many times faster than bulk_update."""
    Row.objects.bulk_create(
        rows,
        update_conflicts=True,
        unique_fields=["table", "id"],
        update_fields=["values", "revision", "updated_by", "updated_at"],
    )


def save_logged_cells(changes: Collection[RowChange], field_name: str) -> None:
    """Overwrite `field_name`, which is "values" or "previous_values", of the stored `changes`."""
    RowChange.objects.bulk_create(
        changes,
        update_conflicts=True,
        unique_fields=["change_set", "row_id"],
        update_fields=[field_name],
    )
