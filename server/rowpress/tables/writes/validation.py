from rowpress.tables.columns import Column
from rowpress.tables.defaults import DefaultValueGenerator
from rowpress.tables.errors import CellError, StaleVersionError
from rowpress.tables.locking import LockedSchema
from rowpress.tables.models import Table
from rowpress.tables.values import Cells, CellValue, InvalidValueError
from rowpress.tables.writes.changes import Change


class ChangeValidator:
    """Checks the values of changes to one table against its columns."""

    def __init__(self, schema: LockedSchema, table: Table, defaults: DefaultValueGenerator) -> None:
        self._schema = schema
        self._table = table
        self._defaults = defaults
        self._columns_by_id = table.get_columns_by_id()
        self._column_ids_by_name = {
            column.name.lower(): column.id for column in self._columns_by_id.values()
        }

    def validate_change(self, change_index: int, change: Change) -> tuple[Cells, list[CellError]]:
        """Return the cells that `change` writes, by column id, and the errors in its values."""
        if change.table_version not in (None, self._table.version):
            raise StaleVersionError
        if change.operation == "delete":
            return {}, []

        errors = []
        values_by_id = {}
        for name, value in change.values.items():
            if column_id := self._column_ids_by_name.get(name.lower()):
                values_by_id[column_id] = value
            else:
                message = f'Table "{self._table.name}" has no column "{name}".'
                errors.append(CellError(change_index, name, message))
        if change.operation == "insert":
            values_by_id = self._add_defaults(change, values_by_id)

        cells = {}
        for column_id, value in values_by_id.items():
            column = self._columns_by_id[column_id]
            try:
                cells[column_id] = self._validate_value(column, value)
            except InvalidValueError as error:
                errors.append(CellError(change_index, column.name, column.describe_error(error)))
        return cells, errors

    def _add_defaults(self, change: Change, values_by_id: dict[str, object]) -> dict[str, object]:
        """As in SQL, an explicit NULL stays NULL, except in an auto-increment column."""
        all_values = {}
        for column_id, column in self._columns_by_id.items():
            value = values_by_id.get(column_id)
            replaces_null = (
                column.default_generator == "autoIncrement" and not change.is_restoration
            )
            if column_id not in values_by_id or (value is None and replaces_null):
                value = self._defaults.generate_value(column)
            all_values[column_id] = value
        return all_values

    def _validate_value(self, column: Column, value: object) -> CellValue:
        stored_value = column.validate(value)
        if rule := self._schema.get_custom_type_error(column, stored_value):
            raise InvalidValueError(rule)
        self._defaults.reserve_value(column, stored_value)
        return stored_value
