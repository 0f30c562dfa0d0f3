from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from uuid import UUID

from rowpress.accounts.models import User
from rowpress.core.errors import ConflictError, NotFoundError
from rowpress.databases.models import Database
from rowpress.tables.history.logged_values import LoggedValueReader
from rowpress.tables.models import ChangeSource, RowChange, RowOperation, Table
from rowpress.tables.rows import RowData, serialize_row
from rowpress.tables.values import Cells
from rowpress.tables.writes import Change, WriteResult, find_batch_result, write_rows


@dataclass(frozen=True)
class RowReversal:
    """One row before an operation, after it, and now. None means that the row does not exist.

    `before` and `after` are by column name. For an update they hold only the changed columns.
    """

    table_id: UUID
    row_id: UUID
    position: int
    before: Cells | None
    after: Cells | None
    current: RowData | None

    def build_change(self) -> Change | None:
        """Return the change that leads from `current` to `before`, or None if there is none."""
        if self.current is None:
            # An updated row that was deleted later stays deleted.
            if self.before is None or self.after is not None:
                return None
            return Change(
                "insert",
                self.table_id,
                self.row_id,
                self.before,
                position=self.position,
                is_restoration=True,
            )
        revision = self.current["revision"]
        if self.before is None:
            return Change("delete", self.table_id, self.row_id, expected_revision=revision)
        if self._is_current(self.before):
            return None
        return Change("update", self.table_id, self.row_id, self.before, expected_revision=revision)

    def overwrites_later_change(self) -> bool:
        return self.current is not None and not self._is_current(self.after)

    def _is_current(self, cells: Cells | None) -> bool:
        if cells is None or self.current is None:
            return False
        return all(self.current["values"][name] == value for name, value in cells.items())


def undo_operation(
    database: Database,
    operation_id: UUID,
    *,
    author: User,
    row_id: UUID | None = None,
    force: bool = False,
    batch_id: UUID | None = None,
) -> WriteResult:
    """Revert the operation, or only its effect on `row_id`, through the write path.

    Raise ConflictError if that would overwrite a later change, unless `force` is set.
    """
    if batch_id and (first_result := find_batch_result(database, batch_id)):
        return first_result
    tables = database.tables.filter(change_sets__operation_id=operation_id).distinct()
    if not tables:
        raise NotFoundError("This change is no longer in the history.", code="operation_not_found")

    changes = []
    conflict_count = 0
    for table in tables:
        for reversal in _load_reversals(table, operation_id, row_id):
            if change := reversal.build_change():
                change.table_version = table.version
                changes.append(change)
                conflict_count += reversal.overwrites_later_change()
    if not changes:
        message = "There is nothing to undo: this was already undone, or its rows were deleted."
        raise ConflictError(message, code="nothing_to_undo")
    if conflict_count and not force:
        subject = "1 row was" if conflict_count == 1 else f"{conflict_count:,} rows were"
        raise ConflictError(
            f"{subject} changed again later. Undoing would overwrite that.",
            code="undo_conflict",
            details={"conflictingRowCount": conflict_count},
        )
    return write_rows(
        database,
        changes,
        author=author,
        source=ChangeSource.UNDO,
        batch_id=batch_id,
        return_rows=False,
    )


def _load_reversals(table: Table, operation_id: UUID, row_id: UUID | None) -> Iterator[RowReversal]:
    logged_changes = RowChange.objects.filter(
        change_set__table=table, change_set__operation_id=operation_id
    )
    if row_id:
        logged_changes = logged_changes.filter(row_id=row_id)
    changes_by_row_id: dict[UUID, list[RowChange]] = defaultdict(list)
    for change in logged_changes.prefetch_related("change_set").order_by("change_set__revision"):
        changes_by_row_id[change.row_id].append(change)

    columns = table.get_columns()
    rows = table.rows.filter(id__in=list(changes_by_row_id))
    current_rows = {row.id: serialize_row(row, columns) for row in rows}
    reader = LoggedValueReader(table)
    defaults = {column.name: column.default_value for column in columns}
    updated_row_ids = _find_updated_row_ids(table, list(current_rows))
    for changed_row_id, changes in changes_by_row_id.items():
        before = _merge_states(
            reader.read_cells(change, change.previous_values) for change in reversed(changes)
        )
        after = _merge_states(reader.read_cells(change, change.values) for change in changes)
        # Deleting an inserted row also loses what was entered in the columns added since.
        if before is None and after is not None and changed_row_id in updated_row_ids:
            after = defaults | after
        yield RowReversal(
            table_id=table.id,
            row_id=changed_row_id,
            position=changes[0].position,
            before=before,
            after=after,
            current=current_rows.get(changed_row_id),
        )


def _find_updated_row_ids(table: Table, row_ids: list[UUID]) -> set[UUID]:
    """Return those of `row_ids` that have a logged update. A migration logs none."""
    updates = RowChange.objects.filter(
        change_set__table=table, row_id__in=row_ids, operation=RowOperation.UPDATE
    )
    return set(updates.values_list("row_id", flat=True).distinct())


def _merge_states(states: Iterable[Cells | None]) -> Cells | None:
    """Apply partial row states in order. None is a row that does not exist."""
    merged_state: Cells | None = None
    for state in states:
        merged_state = None if state is None else (merged_state or {}) | state
    return merged_state
