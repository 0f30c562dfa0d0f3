"""Restores the tables of a backup, and their rows through the write path."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from rest_framework import serializers

from rowpress.backups.archive import BackupArchive
from rowpress.backups.errors import InvalidBackupError, attribute_errors_to
from rowpress.backups.manifest import Definition, parse_document
from rowpress.backups.names import resolve_name
from rowpress.core.serializers import validate_data
from rowpress.databases.limits import validate_row_limit, validate_table_limit
from rowpress.databases.models import Database
from rowpress.tables.columns import Column
from rowpress.tables.definitions import build_table
from rowpress.tables.errors import InvalidRowsError, InvalidTableError, RowExistsError
from rowpress.tables.models import ChangeSource, CustomType, Table
from rowpress.tables.serializers.tables import TableDefinitionSerializer, build_columns
from rowpress.tables.values import InvalidValueError
from rowpress.tables.writes import Change, write_rows

# Bounds the time spent on empty lines.
MAX_LINE_COUNT = 100_000
ROW_ID_FIELD = serializers.UUIDField()


class NewIds(NamedTuple):
    table_id: UUID
    column_ids_by_name: dict[str, str]


def restore_tables(
    database: Database, archive: BackupArchive, definitions: list[Definition]
) -> None:
    validate_table_limit(len(definitions))
    ids_by_table_name = {
        table["name"]: NewIds(
            uuid4(), {column["name"]: str(uuid4()) for column in table["columns"]}
        )
        for table in definitions
    }
    if len(ids_by_table_name) < len(definitions):
        raise InvalidBackupError("Two tables have the same name.")

    tables, changes, locations = [], [], []
    for definition in definitions:
        with attribute_errors_to(f'Table "{definition["name"]}"'):
            table = _build_table(database, definition, ids_by_table_name)
        tables.append(table)
        for location, change in _read_rows(archive, definition.get("rows"), table):
            locations.append(location)
            changes.append(change)
            validate_row_limit(database, len(changes))

    try:
        with _suspend_validators(database):
            write_rows(
                database,
                changes,
                author=database.owner,
                source=ChangeSource.BACKUP,
                new_tables=tables,
                return_rows=False,
            )
    except InvalidRowsError as error:
        location = locations[error.cell_errors[0].change_index]
        raise InvalidBackupError(f"{location}: {error.message}") from error
    except (InvalidTableError, RowExistsError) as error:
        raise InvalidBackupError(error.message) from error


@contextmanager
def _suspend_validators(database: Database) -> Iterator[None]:
    """A validator such as "is a future date" would otherwise make a backup expire."""
    custom_types = list(database.custom_types.all())
    database.custom_types.update(validator="true")
    yield
    CustomType.objects.bulk_update(custom_types, ["validator"])


def _build_table(
    database: Database, definition: Definition, ids_by_table_name: dict[str, NewIds]
) -> Table:
    table_id, column_ids = ids_by_table_name[definition["name"]]
    type_ids = dict(database.custom_types.values_list("name", "id"))
    columns = []
    for column in definition["columns"]:
        type_name, reference = column.get("customType"), column["reference"]
        ids = {
            "id": column_ids[column["name"]],
            "customTypeId": resolve_name(type_ids, type_name, kind="datatype")
            if type_name
            else None,
            "reference": reference and _resolve_reference(reference, ids_by_table_name),
        }
        columns.append(column | ids)

    fields = validate_data(TableDefinitionSerializer, definition | {"columns": columns})
    fields["columns"] = build_columns(fields["columns"])
    table = build_table(database, id=table_id, **fields)
    table.auto_increment_values = {
        column["id"]: column["autoIncrementValue"]
        for column in columns
        if column["autoIncrementValue"] is not None
    }
    return table


def _resolve_reference(reference: Definition, ids_by_table_name: dict[str, NewIds]) -> Definition:
    table_id, column_ids = resolve_name(ids_by_table_name, reference["table"], kind="table")
    label_name = reference.get("labelColumn")
    return {
        "tableId": table_id,
        "columnId": resolve_name(column_ids, reference["column"], kind="column"),
        "labelColumnId": resolve_name(column_ids, label_name, kind="column")
        if label_name
        else None,
    }


def _read_rows(
    archive: BackupArchive, entry_name: str | None, table: Table
) -> Iterator[tuple[str, Change]]:
    """Yield each row's location, for error messages, and its insert."""
    if entry_name is None:
        return
    columns_by_name = {column.name: column for column in table.get_columns()}
    for line_number, line in enumerate(archive.read_lines(entry_name), start=1):
        if line_number > MAX_LINE_COUNT:
            raise InvalidBackupError(f"{entry_name} exceeds {MAX_LINE_COUNT:,} lines.")
        if line.strip():
            location = f"{entry_name}, line {line_number}"
            with attribute_errors_to(location):
                change = _build_insert(table.id, columns_by_name, parse_document(line))
            yield location, change


def _build_insert(table_id: UUID, columns_by_name: dict[str, Column], row: Any) -> Change:
    """Values are checked line by line, so that a file of arbitrary JSON is never held in memory."""
    if not isinstance(row, dict) or not isinstance(row.get("values"), dict):
        raise InvalidBackupError('Expected an object with "values".')
    values = {}
    for name, value in row["values"].items():
        column = resolve_name(columns_by_name, name, kind="column")
        try:
            values[name] = column.validate(value)
        except InvalidValueError as error:
            raise InvalidBackupError(column.describe_error(error)) from error
    row_id = ROW_ID_FIELD.run_validation(row["id"]) if "id" in row else uuid4()
    return Change("insert", table_id, row_id, values, is_restoration=True)
