from collections.abc import Iterator
from uuid import UUID

from rowpress.databases.events import publish_row_changes
from rowpress.tables.defaults import DefaultValueGenerator
from rowpress.tables.errors import CellError, RowConflictError, RowExistsError, RowNotFoundError
from rowpress.tables.locking import LockedSchema
from rowpress.tables.models import ChangeSet, Row, RowChange, RowOperation, Table
from rowpress.tables.rows import omit_null_cells, save_rows
from rowpress.tables.values import Cells
from rowpress.tables.writes.changes import Change, ValidatedChange, WriteMetadata
from rowpress.tables.writes.validation import ChangeValidator


class RowEdit:
    """The net effect of a write on one row. Cells are None where the row does not exist."""

    __slots__ = ("cells", "change_index", "previous_cells", "row")

    def __init__(self, row: Row, previous_cells: Cells | None) -> None:
        self.row = row
        self.previous_cells = previous_cells
        self.cells = previous_cells
        # The index of the last change to the row, under which its errors are reported.
        self.change_index = 0


class TableWrite:
    """The part of a write that concerns one table: add the changes, apply them, then save."""

    def __init__(self, schema: LockedSchema, table: Table, metadata: WriteMetadata) -> None:
        self.table = table
        self.edits: dict[UUID, RowEdit] = {}
        self._database = schema.database
        self._metadata = metadata
        self._defaults = DefaultValueGenerator(schema.database, table, metadata.timestamp)
        self._validator = ChangeValidator(schema, table, self._defaults)
        self._changes: list[ValidatedChange] = []

    def add_change(self, change_index: int, change: Change) -> list[CellError]:
        cells, errors = self._validator.validate_change(change_index, change)
        self._changes.append(ValidatedChange(change_index, change, cells))
        return errors

    def apply_changes(self) -> None:
        """Compute `edits` in memory, from the stored rows and the changes in order."""
        row_ids = [validated.change.row_id for validated in self._changes]
        for row in self.table.rows.filter(id__in=row_ids):
            self.edits[row.id] = RowEdit(row, row.values)

        for change_index, change, cells in self._changes:
            edit = (
                self._insert_row(change) if change.operation == "insert" else self._get_edit(change)
            )
            edit.change_index = change_index
            is_delete = change.operation == "delete"
            edit.cells = None if is_delete else omit_null_cells((edit.cells or {}) | cells)

    def count_added_rows(self) -> int:
        return sum(
            (edit.cells is not None) - (edit.previous_cells is not None)
            for edit in self.edits.values()
        )

    def get_remaining_rows(self) -> Iterator[Row]:
        return (edit.row for edit in self.edits.values() if edit.cells is not None)

    def get_changed_edits(self) -> list[RowEdit]:
        return [edit for edit in self.edits.values() if edit.cells != edit.previous_cells]

    def save(self) -> None:
        """Store the rows that differ, log them, and publish them on commit."""
        edits = self.get_changed_edits()
        if not edits:
            return
        self._save_table()
        self._save_rows(edits)
        self._log_edits(edits)
        publish_row_changes(
            self._database,
            table_id=self.table.id,
            data_revision=self.table.data_revision,
            row_ids=[edit.row.id for edit in edits],
            updated_at=self._metadata.timestamp,
            batch_id=self._metadata.batch_id,
        )

    def _insert_row(self, change: Change) -> RowEdit:
        edit = self.edits.get(change.row_id)
        if edit is None:
            self.table.last_row_position += 1
            position = change.position or self.table.last_row_position
            row = Row(table_id=self.table.id, id=change.row_id, position=position)
            edit = self.edits[row.id] = RowEdit(row, previous_cells=None)
        if edit.cells is not None:
            raise RowExistsError
        return edit

    def _get_edit(self, change: Change) -> RowEdit:
        edit = self.edits.get(change.row_id)
        if edit is None or edit.cells is None:
            raise RowNotFoundError if change.expected_revision is None else RowConflictError
        if change.expected_revision not in (None, edit.row.revision):
            raise RowConflictError
        return edit

    def _save_table(self) -> None:
        table = self.table
        table.data_revision += 1
        table.row_count += self.count_added_rows()
        table.auto_increment_values = self._defaults.auto_increment_values
        # A delta can only append rows, and a restored row returns to its former position.
        if any(validated.change.position for validated in self._changes):
            table.delta_base_revision = table.data_revision
        table.save(
            update_fields=[
                "auto_increment_values",
                "data_revision",
                "delta_base_revision",
                "last_row_position",
                "row_count",
                "updated_at",
            ]
        )

    def _save_rows(self, edits: list[RowEdit]) -> None:
        for edit in edits:
            edit.row.values = edit.cells
            edit.row.revision = self.table.data_revision
            edit.row.updated_by_id = self._metadata.author_id
            edit.row.updated_at = self._metadata.timestamp
        save_rows([edit.row for edit in edits if edit.cells is not None])
        if deleted_row_ids := [edit.row.id for edit in edits if edit.cells is None]:
            self.table.rows.filter(id__in=deleted_row_ids).delete()

    def _log_edits(self, edits: list[RowEdit]) -> None:
        change_set = ChangeSet.objects.create(
            table=self.table,
            revision=self.table.data_revision,
            operation_id=self._metadata.operation_id,
            column_types={column["id"]: column["type"] for column in self.table.columns},
            source=self._metadata.source,
            author_id=self._metadata.author_id,
            created_at=self._metadata.timestamp,
        )
        RowChange.objects.bulk_create(_build_row_change(change_set, edit) for edit in edits)


def _build_row_change(change_set: ChangeSet, edit: RowEdit) -> RowChange:
    previous_cells, cells = edit.previous_cells, edit.cells
    if previous_cells is None:
        operation = RowOperation.INSERT
    elif cells is None:
        operation = RowOperation.DELETE
    else:
        operation = RowOperation.UPDATE
        changed_ids = [
            column_id
            for column_id in previous_cells | cells
            if previous_cells.get(column_id) != cells.get(column_id)
        ]
        previous_cells = {column_id: previous_cells.get(column_id) for column_id in changed_ids}
        cells = {column_id: cells.get(column_id) for column_id in changed_ids}
    return RowChange(
        change_set_id=change_set.id,
        row_id=edit.row.id,
        position=edit.row.position,
        operation=operation.value,
        previous_values=previous_cells,
        values=cells,
    )
