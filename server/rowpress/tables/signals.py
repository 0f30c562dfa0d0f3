"""Lets the apps that depend on tables take part in a schema change."""

from dataclasses import dataclass
from typing import Any, Literal, TypeAlias
from uuid import UUID

from django.dispatch import Signal

from rowpress.tables.columns import Column
from rowpress.tables.models import Table

DependentKind: TypeAlias = Literal["query", "component", "site", "table"]


@dataclass(frozen=True)
class SchemaChange:
    # The table before the change.
    table: Table
    # The engine's TableSchema after the change, or None if the table is being deleted.
    new_schema: dict[str, Any] | None
    dropped_column_ids: frozenset[str]

    @property
    def new_columns(self) -> list[Column]:
        if self.new_schema is None:
            return []
        return [Column.from_json(column) for column in self.new_schema["columns"]]


@dataclass(frozen=True)
class Dependent:
    """An object that a schema change breaks, or for whose sake it is refused if `is_blocking`."""

    kind: DependentKind
    id: UUID
    name: str
    reason: str
    is_blocking: bool = False


# Sent with `change` for a preview, with no lock held. Receivers return a list of Dependent.
dependents_requested = Signal()

# Sent with `change` under the database lock, before saving. Receivers raise ApiError to refuse.
schema_changing = Signal()
