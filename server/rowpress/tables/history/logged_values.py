from rowpress.tables.columns import Column
from rowpress.tables.conversion import choose_text_format
from rowpress.tables.models import RowChange, RowOperation, Table
from rowpress.tables.values import Cells, CellValue, InvalidValueError


class LoggedValueReader:
    """Expresses logged values in the table's current columns, which may have been retyped."""

    def __init__(self, table: Table) -> None:
        self._database = table.database
        self._columns = table.get_columns()

    def read_cells(self, change: RowChange, logged_cells: Cells | None) -> Cells | None:
        """Return the `values` or `previous_values` of `change` by column name, NULLs included."""
        if logged_cells is None:
            return None
        column_types = change.change_set.column_types
        logged_ids = logged_cells if change.operation == RowOperation.UPDATE else column_types
        return {
            column.name: self._convert(logged_cells.get(column.id), column_types[column.id], column)
            for column in self._columns
            if column.id in logged_ids
        }

    def _convert(self, value: CellValue, logged_type: str, column: Column) -> CellValue:
        """A value that the current type cannot hold is returned as text, which a write refuses."""
        if logged_type == column.type:
            return value
        source = Column(column.name, logged_type)
        text_format = choose_text_format(self._database, column, [value])
        try:
            return column.convert_value(value, source, text_format)
        except InvalidValueError:
            return source.format_text(value, text_format)
