import copy
from collections.abc import Collection, Mapping, Sequence
from dataclasses import asdict, dataclass, field, replace

from rowpress.core.errors import InvalidRequestError
from rowpress.core.serializers import convert_to_camel_case
from rowpress.tables.column_types import InvalidOptionsError
from rowpress.tables.columns import Column
from rowpress.tables.conversion import choose_text_format
from rowpress.tables.definitions import can_reference, save_new_version, validate_definition
from rowpress.tables.errors import (
    DefinitionProblem,
    InvalidTableError,
    StaleVersionError,
    TableReferencedError,
)
from rowpress.tables.locking import LockedSchema, run_locked
from rowpress.tables.models import Table
from rowpress.tables.schema_changes.plan import MigrationPlan
from rowpress.tables.signals import Dependent, SchemaChange, schema_changing
from rowpress.tables.text_format import DateOrder
from rowpress.tables.values import InvalidValueError


@dataclass(frozen=True)
class TableUpdate:
    """A new definition for the table at `version`. None keeps the current value."""

    version: int
    name: str | None = None
    columns: Sequence[Column] | None = None
    custom_html: str | None = None
    custom_css: str | None = None
    custom_js: str | None = None
    # How to read text such as 03/04/2027 in a column that becomes a date or datetime.
    date_order: DateOrder | None = None
    # By the id of an enum or set column, the new value for each old one in its cells.
    renamed_values: Mapping[str, Mapping[str, str]] = field(default_factory=dict)


class MigrationFailedError(InvalidRequestError):
    code = "migration_failed"

    def __init__(self, plan: MigrationPlan) -> None:
        rows, count = plan.get_failing_rows(), plan.failing_row_count
        subject = "1 row" if count == 1 else f"{count:,} rows"
        message = (
            f'Nothing was saved, because {subject} of "{plan.table.name}" would not be valid. '
            f"Row {rows[0].row_number}: {rows[0].message}"
        )
        failing_rows = [
            {convert_to_camel_case(name): value for name, value in asdict(row).items()}
            for row in rows
        ]
        details = {
            "tableId": plan.table.id,
            "tableName": plan.table.name,
            "failingRows": failing_rows,
            "failingRowCount": count,
        }
        super().__init__(message, details=details)


def migrate_table(table: Table, update: TableUpdate) -> Table:
    """Save `update` and convert every row and default, or raise and save nothing."""

    def apply_update(schema: LockedSchema) -> Table:
        plan = plan_migration(schema, schema.get_table(table.id), update)
        apply_migration(schema, plan)
        return plan.new_table

    return run_locked(table.database, apply_update)


def plan_migration(
    schema: LockedSchema,
    table: Table,
    update: TableUpdate,
    rechecked_column_ids: Collection[str] = (),
) -> MigrationPlan:
    if update.version != table.version:
        raise StaleVersionError
    new_table = copy.copy(table)
    for field_name in ("name", "custom_html", "custom_css", "custom_js"):
        if (value := getattr(update, field_name)) is not None:
            setattr(new_table, field_name, value)
    if update.columns is not None:
        new_table.set_columns(_convert_defaults(schema, table, update.columns, update.date_order))
        new_table.set_columns(_clear_dropped_labels(new_table, target=new_table))
    new_table.set_columns(validate_definition(schema, new_table))

    plan = MigrationPlan(
        schema, table, new_table, update.date_order, _validate_renamed_values(schema, table, update)
    )
    plan.compute_values(rechecked_column_ids)
    return plan


def apply_migration(schema: LockedSchema, plan: MigrationPlan) -> None:
    schema.custom_validation.raise_if_pending()
    if dependents := find_broken_references(schema, plan.table, plan.new_table.get_columns()):
        raise TableReferencedError(dependents[0].reason)
    if plan.failing_row_count:
        raise MigrationFailedError(plan)
    schema_changing.send(sender=Table, change=describe_change(plan))
    plan.save()

    for table in schema.tables.values():
        columns = _clear_dropped_labels(table, target=plan.new_table)
        if table.id != plan.table.id and columns != table.get_columns():
            table.set_columns(columns)
            save_new_version(schema.database, table)


def describe_change(plan: MigrationPlan) -> SchemaChange:
    return SchemaChange(plan.table, plan.new_table.to_schema(), plan.dropped_column_ids)


def find_broken_references(
    schema: LockedSchema, table: Table, new_columns: Sequence[Column]
) -> list[Dependent]:
    """Return the other tables that could no longer reference `table` if it had `new_columns`."""
    old_columns = table.get_columns_by_id()
    dependents = []
    for source_table, source_column, reference in schema.find_references(table):
        is_intact = any(
            column.id == reference.column_id and can_reference(source_column, column)
            for column in new_columns
        )
        if source_table.id != table.id and not is_intact:
            reason = (
                f'Column "{source_column.name}" of "{source_table.name}" references '
                f'"{old_columns[reference.column_id].name}". Remove that reference first.'
            )
            dependents.append(
                Dependent("table", source_table.id, source_table.name, reason, is_blocking=True)
            )
    return dependents


def _validate_renamed_values(
    schema: LockedSchema, table: Table, update: TableUpdate
) -> dict[str, Mapping[str, str]]:
    """Return the renames that apply to an enum or set column of `table`."""
    renamed_values = {
        column.id: update.renamed_values[column.id]
        for column in table.get_columns()
        if column.type in {"enum", "set"} and update.renamed_values.get(column.id)
    }
    for source_table, source_column, reference in schema.find_references(table):
        if reference.column_id in renamed_values:
            raise TableReferencedError(
                f'Column "{source_column.name}" of "{source_table.name}" references the renamed '
                "values. Remove that reference first."
            )
    return renamed_values


def _convert_defaults(
    schema: LockedSchema, table: Table, columns: Sequence[Column], date_order: DateOrder | None
) -> list[Column]:
    """Convert the default of each retyped column, unless the update replaces that default."""
    old_columns = table.get_columns_by_id()
    new_columns = [schema.apply_base_type(column) for column in columns]
    for index, column in enumerate(new_columns):
        source, value = old_columns.get(column.id), column.default_value
        if source is None or source.type == column.type or source.default_value != value:
            continue
        text_format = choose_text_format(schema.database, column, [value], date_order)
        try:
            column.column_type.validate_options()
            default_value = column.convert_value(value, source, text_format)
        except InvalidOptionsError:
            continue  # validate_definition reports the options.
        except InvalidValueError as error:
            path = f"columns.{index}.defaultValue"
            problem = DefinitionProblem(path, f"The default {error}.", column.name)
            raise InvalidTableError([problem]) from error
        new_columns[index] = replace(column, default_value=default_value)
    return new_columns


def _clear_dropped_labels(table: Table, target: Table) -> list[Column]:
    """Return the columns of `table`, without the label columns that `target` no longer has."""
    target_columns = target.get_columns_by_id()
    columns = table.get_columns()
    for index, column in enumerate(columns):
        reference = column.reference
        if (
            reference
            and reference.table_id == target.id
            and reference.label_column_id not in target_columns
        ):
            columns[index] = replace(column, reference=replace(reference, label_column_id=None))
    return columns
