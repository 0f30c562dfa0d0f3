from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, Literal, NamedTuple, TypedDict
from uuid import UUID, uuid4

from rowpress.tables.models import ChangeSource
from rowpress.tables.rows import RowData
from rowpress.tables.values import Cells


@dataclass(slots=True)
class Change:
    operation: Literal["insert", "update", "delete"]
    table_id: UUID
    row_id: UUID = field(default_factory=uuid4)
    # Unvalidated stored values by column name.
    values: Mapping[str, object] = field(default_factory=dict)
    # If set, the write is refused unless Row.revision has this value.
    expected_revision: int | None = None
    # If set, the write is refused unless Table.version has this value.
    table_version: int | None = None
    # For an insert that restores a deleted row, the position that the row had.
    position: int | None = None
    # For an insert by undo or from a backup, in which an auto-increment column's NULL stays NULL.
    is_restoration: bool = False


class ValidatedChange(NamedTuple):
    change_index: int
    change: Change
    # Normalized values by column id. Those of an insert include the defaults.
    cells: Cells


@dataclass(frozen=True)
class WriteMetadata:
    author_id: UUID | None
    source: ChangeSource
    operation_id: UUID
    batch_id: UUID | None
    timestamp: datetime


class TableState(TypedDict):
    tableId: str
    dataRevision: int
    rowCount: int


@dataclass(frozen=True)
class WriteResult:
    operation_id: UUID
    affected_row_count: int
    # The inserted and updated rows.
    rows: list[RowData]
    tables: list[TableState]
    # The name and type of each value in `rows`, if the write concerns one table.
    row_columns: list[tuple[str, str]]
    # True if an earlier write with the same batch id produced this result.
    is_replay: bool = False

    def to_json(self) -> dict[str, Any]:
        return {
            "operationId": str(self.operation_id),
            "affectedRowCount": self.affected_row_count,
            "rows": self.rows,
            "tables": self.tables,
        }
