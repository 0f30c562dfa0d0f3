"""Validates table definitions and creates tables."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID, uuid4

from rowpress.databases.limits import validate_table_limit
from rowpress.databases.models import Database
from rowpress.databases.revisions import record_object_change
from rowpress.tables.column_types import FREE_TEXT_TYPE_NAMES, InvalidOptionsError
from rowpress.tables.columns import Column, ColumnReference
from rowpress.tables.constraints import find_file_errors
from rowpress.tables.errors import DefinitionProblem, InvalidTableError
from rowpress.tables.locking import LockedSchema, run_locked
from rowpress.tables.models import Table
from rowpress.tables.names import NAME_RULE, is_valid_name
from rowpress.tables.values import CellValue, InvalidValueError

MAX_COLUMN_COUNT = 100


class InvalidColumnError(Exception):
    def __init__(self, field: str, message: str) -> None:
        super().__init__(message)
        self.field = field


def build_table(
    database: Database,
    *,
    name: str,
    columns: Sequence[Column],
    id: UUID | None = None,
    custom_html: str = "",
    custom_css: str = "",
    custom_js: str = "",
) -> Table:
    """Return an unsaved, unvalidated table for `create_tables` or `write_rows`."""
    return Table(
        id=id or uuid4(),
        database=database,
        name=name,
        columns=[column.to_json() for column in columns],
        custom_html=custom_html,
        custom_css=custom_css,
        custom_js=custom_js,
    )


def add_self_reference(table: Table, column_name: str, key_column_name: str) -> None:
    """Make the column `column_name` of the unsaved `table` reference its `key_column_name`."""
    columns = table.get_columns()
    indexes_by_name = {column.name: index for index, column in enumerate(columns)}
    for name in [column_name, key_column_name]:
        if name not in indexes_by_name:
            message = f'The table has no column "{name}".'
            raise InvalidTableError([DefinitionProblem("selfReferences", message)])

    index, key_column = indexes_by_name[column_name], columns[indexes_by_name[key_column_name]]
    columns[index] = replace(columns[index], reference=ColumnReference(table.id, key_column.id))
    table.set_columns(columns)


def create_tables(database: Database, tables: Sequence[Table]) -> None:
    """Validate and save all of `tables`, which may reference each other, or none."""
    run_locked(database, lambda schema: add_tables(schema, tables))


def add_tables(schema: LockedSchema, tables: Sequence[Table]) -> None:
    validate_table_limit(len(schema.tables) + len(tables))
    schema.tables.update({table.id: table for table in tables})
    for table in tables:
        table.set_columns(validate_definition(schema, table))
        table.save(force_insert=True)
        record_object_change(schema.database, "table", table.id, "created")


def save_new_version(locked_database: Database, table: Table) -> None:
    """Save a changed definition. A snapshot delta cannot span two versions."""
    table.version += 1
    table.data_revision += 1
    table.delta_base_revision = table.data_revision
    table.save()
    record_object_change(locked_database, "table", table.id, "updated")


def validate_definition(schema: LockedSchema, table: Table) -> list[Column]:
    """Return the normalized columns of `table`, or raise InvalidTableError with every problem."""
    columns = table.get_columns()
    if not columns:
        raise InvalidTableError(
            [DefinitionProblem("columns", "A table needs at least one column.")]
        )
    if len(columns) > MAX_COLUMN_COUNT:
        message = f"Limit reached: a table can have {MAX_COLUMN_COUNT} columns."
        raise InvalidTableError([DefinitionProblem("columns", message)])

    problems = []
    other_names = {other.name.lower() for other in schema.tables.values() if other.id != table.id}
    if not is_valid_name(table.name):
        problems.append(DefinitionProblem("name", f"This table name is not valid. {NAME_RULE}"))
    elif table.name.lower() in other_names:
        problems.append(DefinitionProblem("name", f'A table named "{table.name}" already exists.'))

    for index, column in enumerate(columns):
        try:
            _validate_identity(column, preceding_columns=columns[:index])
            columns[index] = _normalize_column(schema, table, column)
        except InvalidColumnError as error:
            path = f"columns.{index}.{error.field}"
            problems.append(DefinitionProblem(path, str(error), column.name))
    if problems:
        raise InvalidTableError(problems)
    return columns


def can_reference(column: Column, key_column: Column) -> bool:
    type_names = {column.type, key_column.type}
    return key_column.unique and (len(type_names) == 1 or type_names == FREE_TEXT_TYPE_NAMES)


def _validate_identity(column: Column, preceding_columns: list[Column]) -> None:
    if not is_valid_name(column.name):
        raise InvalidColumnError("name", NAME_RULE)
    if any(other.name.lower() == column.name.lower() for other in preceding_columns):
        raise InvalidColumnError("name", "Another column has this name.")
    if any(other.id == column.id for other in preceding_columns):
        raise InvalidColumnError("id", "Another column has this id.")


def _normalize_column(schema: LockedSchema, table: Table, column: Column) -> Column:
    if column.custom_type_id and column.custom_type_id not in schema.custom_types:
        raise InvalidColumnError("type", "This datatype does not exist.")
    column = schema.apply_base_type(column)
    try:
        column = replace(column, options=column.column_type.validate_options())
    except InvalidOptionsError as error:
        raise InvalidColumnError("options", str(error)) from error
    if column.unique and column.type == "set":
        raise InvalidColumnError("unique", "A set cannot be unique.")
    if column.reference:
        _validate_reference(schema, table, column, column.reference)
    _validate_default_generator(column)
    try:
        return replace(column, default_value=_normalize_default_value(schema, column))
    except InvalidValueError as error:
        raise InvalidColumnError("defaultValue", f"The default {error}.") from error


def _validate_reference(
    schema: LockedSchema, table: Table, column: Column, reference: ColumnReference
) -> None:
    target = table if reference.table_id == table.id else schema.tables.get(reference.table_id)
    target_columns = target.get_columns_by_id() if target else {}
    key_column = target_columns.get(reference.column_id)
    if key_column is None:
        raise InvalidColumnError("reference", "The referenced column does not exist.")
    if not key_column.unique:
        raise InvalidColumnError(
            "reference", f'The referenced column "{key_column.name}" must be unique.'
        )
    if not can_reference(column, key_column):
        message = f'The type must be {key_column.type}, like that of "{key_column.name}".'
        raise InvalidColumnError("reference", message)
    if reference.label_column_id and reference.label_column_id not in target_columns:
        raise InvalidColumnError("reference", "The label column does not exist.")


def _validate_default_generator(column: Column) -> None:
    generator = column.default_generator
    if generator and column.default_value is not None:
        raise InvalidColumnError("defaultValue", "A default is either fixed or generated.")
    if generator == "autoIncrement" and (column.type != "int" or column.custom_type_id):
        raise InvalidColumnError("defaultGenerator", "Only an int can auto-increment.")
    if generator == "currentTime" and column.type not in {"date", "datetime"}:
        message = "Only a date or datetime can default to the current time."
        raise InvalidColumnError("defaultGenerator", message)


def _normalize_default_value(schema: LockedSchema, column: Column) -> CellValue:
    if column.default_value is None:
        return None
    value = column.validate(column.default_value)
    if file_errors := find_file_errors(schema, column, [value]):
        raise InvalidValueError(file_errors[value])
    if custom_type_rule := schema.get_custom_type_error(column, value):
        raise InvalidValueError(custom_type_rule)
    return value
