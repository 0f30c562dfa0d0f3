from dataclasses import replace
from uuid import UUID

from rowpress.tables.columns import Column
from rowpress.tables.definitions import build_table, create_tables
from rowpress.tables.models import ChangeSource
from rowpress.tables.rows import serialize_row
from rowpress.tables.schema_changes.migration import TableUpdate, migrate_table
from rowpress.tables.writes import Change, write_rows


def create_table(database, table_name, /, **columns):
    """Create a table. Each keyword is a column, given as a type name or a ColumnDefinition."""
    definitions = [
        {"name": name} | ({"type": definition} if isinstance(definition, str) else definition)
        for name, definition in columns.items()
    ]
    table = build_table(database, name=table_name, columns=list(map(Column.from_json, definitions)))
    create_tables(database, [table])
    database.refresh_from_db()
    return table


def build_reference(table, key_name, label_name=None):
    return {
        "tableId": str(table.id),
        "columnId": table.find_column(key_name).id,
        "labelColumnId": label_name and table.find_column(label_name).id,
    }


def write_changes(table, changes, **options):
    """Write `changes` as the owner, then reload `table` and its database."""
    database = table.database
    result = write_rows(
        database, changes, author=database.owner, source=ChangeSource.APP, **options
    )
    _reload_table(table)
    return result


def insert_rows(table, rows):
    return write_changes(table, [Change("insert", table.id, values=row) for row in rows]).rows


def update_row(table, row, /, **values):
    return write_changes(table, [Change("update", table.id, UUID(row["id"]), values)])


def delete_row(table, row):
    return write_changes(table, [Change("delete", table.id, UUID(row["id"]))])


def set_columns(table, columns, **options):
    migrate_table(table, TableUpdate(table.version, columns=columns, **options))
    _reload_table(table)


def change_column(table, column_name, /, **fields):
    columns = [
        replace(column, **fields) if column.name == column_name else column
        for column in table.get_columns()
    ]
    set_columns(table, columns)


def drop_column(table, column_name):
    set_columns(table, [column for column in table.get_columns() if column.name != column_name])


def read_rows(table):
    _reload_table(table)
    columns = table.get_columns()
    return [serialize_row(row, columns) for row in table.rows.all()]


def read_values(table):
    return [row["values"] for row in read_rows(table)]


def read_column(table, column_name):
    return [values[column_name] for values in read_values(table)]


def _reload_table(table):
    """Reload in place, so that a test's `database` fixture also sees the new revision."""
    database = table.database
    database.refresh_from_db()
    table.refresh_from_db()
    table.database = database
