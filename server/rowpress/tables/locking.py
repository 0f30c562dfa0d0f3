from collections.abc import Callable, Iterator
from dataclasses import replace
from functools import cached_property
from typing import TypeVar
from uuid import UUID

from django.db import transaction

from rowpress.core.errors import ConflictError
from rowpress.databases.models import Database
from rowpress.databases.revisions import lock_database
from rowpress.tables.columns import Column, ColumnReference
from rowpress.tables.custom_validation import CustomValidation, PendingValidationError
from rowpress.tables.errors import TableNotFoundError
from rowpress.tables.models import CustomType, Table
from rowpress.tables.values import CellValue

ResultT = TypeVar("ResultT")

MAX_ATTEMPT_COUNT = 5


class LockedSchema:
    """The tables and custom types of a locked database, loaded once for one transaction."""

    def __init__(self, locked_database: Database, custom_validation: CustomValidation) -> None:
        self.database = locked_database
        self.custom_validation = custom_validation

    @cached_property
    def tables(self) -> dict[UUID, Table]:
        return Table.objects.filter(database=self.database).in_bulk()

    @cached_property
    def custom_types(self) -> dict[UUID, CustomType]:
        return CustomType.objects.filter(database=self.database).in_bulk()

    def get_table(self, table_id: UUID) -> Table:
        if table_id not in self.tables:
            raise TableNotFoundError
        return self.tables[table_id]

    def apply_base_type(self, column: Column) -> Column:
        """Return `column` with the base type of its custom type, if it has a known one."""
        if column.custom_type_id and column.custom_type_id in self.custom_types:
            return replace(column, type=self.custom_types[column.custom_type_id].base_type)
        return column

    def get_custom_type_error(self, column: Column, value: CellValue) -> str | None:
        if column.custom_type_id is None:
            return None
        return self.custom_validation.get_error(self.custom_types[column.custom_type_id], value)

    def find_references(self, target: Table) -> Iterator[tuple[Table, Column, ColumnReference]]:
        """Yield each column that references `target`, with its table and its reference."""
        for table in self.tables.values():
            for column in table.get_columns():
                if column.reference and column.reference.table_id == target.id:
                    yield table, column, column.reference


def run_locked(database: Database, action: Callable[[LockedSchema], ResultT]) -> ResultT:
    """Call `action` in a transaction that holds the database lock.

    If `action` meets values that a custom type has yet to validate, the transaction is rolled
    back, the sandbox validates them, and `action` is called again on the then current data.
    """
    custom_validation = CustomValidation()
    for _ in range(MAX_ATTEMPT_COUNT):
        try:
            with transaction.atomic():
                result = action(LockedSchema(lock_database(database.id), custom_validation))
                custom_validation.raise_if_pending()
                return result
        except PendingValidationError:
            custom_validation.run_pending(database)
    raise ConflictError("The data kept changing while it was being checked. Try again.")
