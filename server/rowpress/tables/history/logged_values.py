from rowpress.tables.column_types import NUMERIC_TYPE_NAMES
from rowpress.tables.columns import Column
from rowpress.tables.conversion import choose_text_format
from rowpress.tables.models import RowChange, RowOperation, Table
from rowpress.tables.text_format import TextFormat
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
            column.name: self._convert_logged_value(
                logged_cells.get(column.id), column_types[column.id], column
            )
            for column in self._columns
            if column.id in logged_ids
        }

    def _convert_logged_value(
        self, value: CellValue, logged_type: str, column: Column
    ) -> CellValue:
        """An invalid or ambiguous value is returned as text, which a write refuses."""
        if logged_type == column.type or _has_two_readings(value, column):
            return value
        source = Column(column.name, logged_type)
        text_format = choose_text_format(self._database, column, [value])
        try:
            return column.convert_value(value, source, text_format)
        except InvalidValueError:
            return source.format_text(value, text_format)


def _has_two_readings(value: CellValue, column: Column) -> bool:
    """The migration read text such as "1,250" like the rest of its column, which is not logged."""
    if not isinstance(value, str) or column.type not in NUMERIC_TYPE_NAMES:
        return False
    try:
        return column.parse_text(value, TextFormat(".")) != column.parse_text(
            value, TextFormat(",")
        )
    except InvalidValueError:
        return False
