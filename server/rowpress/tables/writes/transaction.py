from collections.abc import Sequence
from uuid import UUID, uuid4

from django.utils import timezone

from rowpress.accounts.models import User
from rowpress.databases.limits import validate_row_limit
from rowpress.databases.models import Database
from rowpress.databases.revisions import increment_revision
from rowpress.tables.definitions import add_tables
from rowpress.tables.errors import MAX_REPORTED_CELL_ERRORS, CellError, InvalidRowsError
from rowpress.tables.locking import LockedSchema, run_locked
from rowpress.tables.models import ChangeSource, Table
from rowpress.tables.rows import RowData, serialize_row
from rowpress.tables.writes.batches import find_batch_result, save_batch_result
from rowpress.tables.writes.changes import Change, WriteMetadata, WriteResult
from rowpress.tables.writes.integrity import find_integrity_errors
from rowpress.tables.writes.table_write import TableWrite

ADDED_ROW_COUNTS = {"insert": 1, "update": 0, "delete": -1}


def write_rows(
    database: Database,
    changes: Sequence[Change],
    *,
    author: User | None,
    source: ChangeSource,
    batch_id: UUID | None = None,
    operation_id: UUID | None = None,
    new_tables: Sequence[Table] = (),
    return_rows: bool = True,
) -> WriteResult:
    """Create `new_tables` and apply `changes` in order, all or none. The caller checks the role.

    A repeated `batch_id` returns the first result and changes nothing. Writes that share an
    `operation_id` are undone together.
    """
    metadata = WriteMetadata(
        author_id=author.id if author else None,
        source=source,
        operation_id=operation_id or uuid4(),
        batch_id=batch_id,
        timestamp=timezone.now(),
    )

    def apply_write(schema: LockedSchema) -> WriteResult:
        if batch_id and (first_result := find_batch_result(database, batch_id)):
            return first_result

        added_row_count = sum(ADDED_ROW_COUNTS[change.operation] for change in changes)
        validate_row_limit(schema.database, added_row_count)
        if new_tables:
            add_tables(schema, new_tables)
        writes = _validate_changes(schema, changes, metadata)
        for write in writes:
            write.apply_changes()

        schema.database.row_count += added_row_count
        # A revision without an event would make every open app refetch the database.
        if any(write.get_changed_edits() for write in writes):
            increment_revision(schema.database)
        for write in writes:
            write.save()
        if errors := [error for write in writes for error in find_integrity_errors(schema, write)]:
            raise InvalidRowsError(errors)

        result = _build_result(writes, metadata, return_rows)
        if batch_id:
            save_batch_result(database, batch_id, result)
        return result

    return run_locked(database, apply_write)


def _validate_changes(
    schema: LockedSchema, changes: Sequence[Change], metadata: WriteMetadata
) -> list[TableWrite]:
    """Group `changes` by table, or raise InvalidRowsError for their invalid values."""
    writes: dict[UUID, TableWrite] = {}
    errors: list[CellError] = []
    for change_index, change in enumerate(changes):
        if change.table_id not in writes:
            writes[change.table_id] = TableWrite(
                schema, schema.get_table(change.table_id), metadata
            )
        errors += writes[change.table_id].add_change(change_index, change)
        if len(errors) >= MAX_REPORTED_CELL_ERRORS:
            break
    schema.custom_validation.raise_if_pending()
    if errors:
        raise InvalidRowsError(errors)
    return list(writes.values())


def _build_result(
    writes: list[TableWrite], metadata: WriteMetadata, return_rows: bool
) -> WriteResult:
    columns = writes[0].table.columns if return_rows and len(writes) == 1 else []
    return WriteResult(
        operation_id=metadata.operation_id,
        affected_row_count=sum(len(write.edits) for write in writes),
        rows=[row for write in writes for row in _serialize_rows(write)] if return_rows else [],
        row_columns=[(column["name"], column["type"]) for column in columns],
        tables=[
            {
                "tableId": str(write.table.id),
                "dataRevision": write.table.data_revision,
                "rowCount": write.table.row_count,
            }
            for write in writes
        ],
    )


def _serialize_rows(write: TableWrite) -> list[RowData]:
    columns = write.table.get_columns()
    return [serialize_row(row, columns) for row in write.get_remaining_rows()]
