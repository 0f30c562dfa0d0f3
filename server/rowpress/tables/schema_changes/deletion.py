from rowpress.databases.revisions import record_object_change
from rowpress.tables.errors import TableReferencedError
from rowpress.tables.locking import LockedSchema, run_locked
from rowpress.tables.models import Table
from rowpress.tables.schema_changes.migration import find_broken_references
from rowpress.tables.signals import SchemaChange, schema_changing


def delete_table(table: Table) -> None:
    """Delete `table` with its rows and change log, unless something still depends on it."""

    def apply_deletion(schema: LockedSchema) -> None:
        current_table = schema.get_table(table.id)
        if dependents := find_broken_references(schema, current_table, new_columns=[]):
            raise TableReferencedError(dependents[0].reason)
        schema_changing.send(sender=Table, change=describe_deletion(current_table))
        schema.database.row_count -= current_table.row_count
        record_object_change(schema.database, "table", table.id, "deleted")
        current_table.delete()

    run_locked(table.database, apply_deletion)


def describe_deletion(table: Table) -> SchemaChange:
    return SchemaChange(
        table, new_schema=None, dropped_column_ids=frozenset(table.get_columns_by_id())
    )
