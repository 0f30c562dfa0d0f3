from datetime import datetime
from zoneinfo import ZoneInfo

from rowpress.databases.models import Database
from rowpress.tables.column_types.temporal import format_instant
from rowpress.tables.columns import Column
from rowpress.tables.models import Table
from rowpress.tables.values import CellValue


class DefaultValueGenerator:
    """Produces the defaults of one table. The caller saves `auto_increment_values`."""

    def __init__(self, database: Database, table: Table, current_time: datetime) -> None:
        self.auto_increment_values: dict[str, int] = dict(table.auto_increment_values)
        self._current_values = {
            "date": current_time.astimezone(ZoneInfo(database.time_zone)).date().isoformat(),
            "datetime": format_instant(current_time),
        }

    def generate_value(self, column: Column) -> CellValue:
        if column.default_generator == "currentTime":
            return self._current_values[column.type]
        if column.default_generator == "autoIncrement":
            next_value = self.auto_increment_values.get(column.id, 0) + 1
            self.auto_increment_values[column.id] = next_value
            return next_value
        return column.default_value

    def reserve_value(self, column: Column, value: CellValue) -> None:
        """Make an auto-increment column continue after an explicit `value`."""
        if column.default_generator == "autoIncrement" and isinstance(value, int):
            last_value = self.auto_increment_values.get(column.id, 0)
            self.auto_increment_values[column.id] = max(last_value, value)
