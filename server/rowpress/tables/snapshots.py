"""Reads a table for the SQL engine, whole or as the changes since a revision."""

from typing import Any
from uuid import UUID

import orjson
from django.db.models import F, QuerySet

from rowpress.core.errors import PlanLimitError
from rowpress.databases.limits import MEGABYTE
from rowpress.tables.locking import run_locked
from rowpress.tables.models import Row, RowChange, RowOperation, Table

MAX_SNAPSHOT_BYTES = 32 * MEGABYTE


def build_snapshot(table: Table, since_revision: int | None = None) -> dict[str, Any]:
    """Return the engine's TableSnapshot: a delta from `since_revision` if the log allows it."""
    snapshot = _read_snapshot(table, since_revision)
    is_consistent = Table.objects.filter(
        id=table.id,
        data_revision=table.data_revision,
        delta_base_revision=table.delta_base_revision,
    ).exists()
    if is_consistent:
        return snapshot
    return run_locked(
        table.database, lambda schema: _read_snapshot(schema.get_table(table.id), since_revision)
    )


def _read_snapshot(table: Table, since_revision: int | None) -> dict[str, Any]:
    if (
        since_revision is not None
        and table.delta_base_revision <= since_revision <= table.data_revision
    ):
        # To order by the bare column, PostgreSQL would read every row through the position index.
        changed_rows = table.rows.filter(revision__gt=since_revision).order_by(F("position") + 0)
        rows = [] if since_revision == table.data_revision else _read_rows(table, changed_rows)
        deleted_row_ids = {str(row_id) for row_id in _read_deleted_row_ids(table, since_revision)}
        # A row that was deleted and inserted again has moved, which a delta cannot express.
        if deleted_row_ids.isdisjoint(row[0] for row in rows):
            return _describe_table(table) | {
                "isDelta": True,
                "rows": rows,
                "deletedRowIds": sorted(deleted_row_ids),
            }
    rows = _read_rows(table, table.rows.all())
    return _describe_table(table) | {"isDelta": False, "rows": rows, "deletedRowIds": []}


def _describe_table(table: Table) -> dict[str, Any]:
    return {
        "tableId": str(table.id),
        "version": table.version,
        "dataRevision": table.data_revision,
        "columnIds": [column["id"] for column in table.columns],
    }


def _read_deleted_row_ids(table: Table, since_revision: int) -> list[UUID]:
    deletions = RowChange.objects.filter(
        change_set__table=table,
        change_set__revision__gt=since_revision,
        operation=RowOperation.DELETE,
    )
    return list(deletions.values_list("row_id", flat=True))


def _read_rows(table: Table, rows: QuerySet[Row]) -> list[list[Any]]:
    column_ids = [column["id"] for column in table.columns]
    snapshot_rows = []
    size_bytes = 0
    for row_id, revision, cells in rows.values_list("id", "revision", "values").iterator():
        snapshot_row = [str(row_id), revision, *map(cells.get, column_ids)]
        snapshot_rows.append(snapshot_row)
        size_bytes += len(orjson.dumps(snapshot_row))
        if size_bytes > MAX_SNAPSHOT_BYTES:
            raise PlanLimitError(
                f"Limit reached: a query can load {MAX_SNAPSHOT_BYTES // MEGABYTE} MB of tables, "
                f'and "{table.name}" is larger.',
                limit="loadedTableBytes",
                maximum=MAX_SNAPSHOT_BYTES,
            )
    return snapshot_rows
