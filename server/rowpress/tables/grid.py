"""Reads rows for the app, with the labels and thumbnails that it displays for them."""

from collections.abc import Sequence
from typing import Any, cast
from uuid import UUID

from rowpress.core.errors import NotFoundError
from rowpress.files.models import FileEntry
from rowpress.files.signed_urls import build_signed_url
from rowpress.tables.column_types import FILE_TYPE_NAMES
from rowpress.tables.columns import Column
from rowpress.tables.errors import RowNotFoundError
from rowpress.tables.filters import RowFilter, select_rows
from rowpress.tables.models import Row, Table
from rowpress.tables.references import load_reference_targets
from rowpress.tables.rows import RowData, serialize_row


def read_row_page(
    table: Table,
    user_id: UUID,
    *,
    offset: int,
    limit: int,
    filters: Sequence[RowFilter] = (),
    search: str = "",
    ordering: Sequence[str] = (),
) -> dict[str, Any]:
    matching_rows = select_rows(table, filters, search, ordering)
    columns = table.get_columns()
    # A named tuple has the attributes of a Row, and takes a fraction of the time to create.
    page = matching_rows.values_list(named=True)[offset : offset + limit]
    rows = [serialize_row(cast(Row, row), columns) for row in page]
    _add_display_data(table, rows, user_id)
    return {
        "rows": rows,
        "totalRowCount": matching_rows.count() if filters or search else table.row_count,
        "dataRevision": table.data_revision,
        "tableVersion": table.version,
    }


def read_row(table: Table, row_id: UUID, user_id: UUID) -> RowData:
    row = table.rows.filter(id=row_id).first()
    if row is None:
        raise RowNotFoundError
    row_data = serialize_row(row, table.get_columns())
    _add_display_data(table, [row_data], user_id)
    return row_data


def read_reference_choices(
    table: Table, column_id: str, *, offset: int, limit: int, search: str = ""
) -> list[dict[str, Any]]:
    """Return the values that the referencing column `column_id` can take, sorted by label."""
    target = load_reference_targets(table.get_columns()).get(column_id)
    if target is None:
        raise NotFoundError("This column does not reference a table.")
    has_key = RowFilter(target.key_column.name, "isNotNull")
    rows = select_rows(target.table, [has_key], search, ordering=[target.label_column.name])
    return [
        {"value": cells[target.key_column.id], "label": target.get_label(cells)}
        for cells in rows.values_list("values", flat=True)[offset : offset + limit]
    ]


def _add_display_data(table: Table, rows: Sequence[RowData], user_id: UUID) -> None:
    """Add `labels` and `thumbnailUrls`, signed for `user_id`, to `rows` of `table`."""
    columns = table.get_columns()
    _add_labels(columns, rows)
    if file_columns := [column for column in columns if column.type in FILE_TYPE_NAMES]:
        _add_thumbnail_urls(table, file_columns, rows, user_id)


def _add_labels(columns: Sequence[Column], rows: Sequence[RowData]) -> None:
    names = {column.id: column.name for column in columns}
    for column_id, target in load_reference_targets(columns).items():
        name, key_id = names[column_id], target.key_column.id
        keys = {row["values"].get(name) for row in rows} - {None}
        target_rows = target.table.rows.filter(**{f"values__{key_id}__in": list(keys)})
        labels = {
            cells[key_id]: target.get_label(cells)
            for cells in target_rows.values_list("values", flat=True)
        }
        for row in rows:
            if label := labels.get(row["values"].get(name)):
                row.setdefault("labels", {})[name] = label


def _add_thumbnail_urls(
    table: Table, file_columns: Sequence[Column], rows: Sequence[RowData], user_id: UUID
) -> None:
    cells = [
        (row, column.name, path)
        for row in rows
        for column in file_columns
        if isinstance(path := row["values"].get(column.name), str)
    ]
    images = FileEntry.objects.filter(
        database_id=table.database_id, is_image=True, path__in={path for _, _, path in cells}
    )
    urls = {
        image.path: build_signed_url(image, user_id, "thumbnail")
        for image in images
        if image.has_thumbnail
    }
    for row, name, path in cells:
        if path in urls:
            row.setdefault("thumbnailUrls", {})[name] = urls[path]
