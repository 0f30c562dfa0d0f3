from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Count, F, Max, QuerySet, Window
from django.db.models.functions import RowNumber

from rowpress.tables.columns import Column
from rowpress.tables.history.logged_values import LoggedValueReader
from rowpress.tables.models import RowChange, RowOperation, Table
from rowpress.tables.references import choose_label_column
from rowpress.tables.values import Cells

SAMPLE_CHANGE_COUNT = 3


@dataclass(frozen=True)
class LoggedChange:
    operation_id: UUID
    revision: int
    row_id: UUID
    row_label: str
    row_exists: bool
    operation: str
    previous_values: Cells | None
    values: Cells | None
    author_name: str | None
    source: str
    created_at: datetime


@dataclass(frozen=True)
class LoggedOperation:
    operation_id: UUID
    author_name: str | None
    source: str
    created_at: datetime
    inserted_row_count: int
    updated_row_count: int
    deleted_row_count: int
    changes: list[LoggedChange]


def list_changes(
    table: Table,
    *,
    offset: int,
    limit: int,
    row_id: UUID | None = None,
    operation_id: UUID | None = None,
    operation: str | None = None,
) -> list[LoggedChange]:
    """Return a page of the matching changes to the rows of `table`, newest first."""
    changes = _select_changes(table).order_by("-change_set__revision", "position")
    if row_id:
        changes = changes.filter(row_id=row_id)
    if operation_id:
        changes = changes.filter(change_set__operation_id=operation_id)
    if operation:
        changes = changes.filter(operation=operation)
    return _describe_changes(table, list(changes[offset : offset + limit]))


def list_operations(table: Table, *, offset: int, limit: int) -> list[LoggedOperation]:
    """Return a page of the saves, statements and imports that changed `table`, newest first."""
    operation_ids = list(
        table.change_sets.values_list("operation_id", flat=True)
        .annotate(last_revision=Max("revision"))
        .order_by("-last_revision")[offset : offset + limit]
    )
    changes = _select_changes(table).filter(change_set__operation_id__in=operation_ids)
    row_counts = {
        (operation_id, operation): row_count
        for operation_id, operation, row_count in changes.values_list(
            "change_set__operation_id", "operation"
        ).annotate(row_count=Count("row_id"))
    }
    change_number = Window(
        RowNumber(),
        partition_by=F("change_set__operation_id"),
        order_by=["change_set__revision", "position"],
    )
    samples = changes.annotate(number=change_number).filter(number__lte=SAMPLE_CHANGE_COUNT)
    samples_by_operation_id: dict[UUID, list[LoggedChange]] = {}
    for change in _describe_changes(table, list(samples.order_by("number"))):
        samples_by_operation_id.setdefault(change.operation_id, []).append(change)

    return [
        LoggedOperation(
            operation_id=operation_id,
            author_name=operation_changes[0].author_name,
            source=operation_changes[0].source,
            created_at=operation_changes[0].created_at,
            inserted_row_count=row_counts.get((operation_id, RowOperation.INSERT), 0),
            updated_row_count=row_counts.get((operation_id, RowOperation.UPDATE), 0),
            deleted_row_count=row_counts.get((operation_id, RowOperation.DELETE), 0),
            changes=operation_changes,
        )
        for operation_id in operation_ids
        if (operation_changes := samples_by_operation_id.get(operation_id))
    ]


def _select_changes(table: Table) -> QuerySet[RowChange]:
    return RowChange.objects.filter(change_set__table=table).select_related("change_set__author")


def _describe_changes(table: Table, changes: Sequence[RowChange]) -> list[LoggedChange]:
    reader = LoggedValueReader(table)
    label_column = choose_label_column(table.get_columns())
    rows = table.rows.filter(id__in=[change.row_id for change in changes])
    current_cells = dict(rows.values_list("id", "values"))
    return [
        LoggedChange(
            operation_id=change.change_set.operation_id,
            revision=change.change_set.revision,
            row_id=change.row_id,
            row_label=_get_row_label(label_column, change, current_cells.get(change.row_id)),
            row_exists=change.row_id in current_cells,
            operation=change.operation,
            previous_values=reader.read_cells(change, change.previous_values),
            values=reader.read_cells(change, change.values),
            author_name=change.change_set.author.display_name if change.change_set.author else None,
            source=change.change_set.source,
            created_at=change.change_set.created_at,
        )
        for change in changes
    ]


def _get_row_label(label_column: Column, change: RowChange, current_cells: Cells | None) -> str:
    """Return the row's current label or, if the row is deleted, the one in `change`."""
    if current_cells is not None:
        return label_column.summarize_value(current_cells.get(label_column.id))
    logged_cells = change.values or change.previous_values or {}
    logged_type = change.change_set.column_types.get(label_column.id, label_column.type)
    logged_column = Column(label_column.name, logged_type)
    return logged_column.summarize_value(logged_cells.get(label_column.id))
