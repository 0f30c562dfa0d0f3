from collections.abc import Mapping
from contextlib import suppress
from datetime import datetime
from zoneinfo import ZoneInfo

from rowpress.core.mail import send_email
from rowpress.tables.columns import Column
from rowpress.tables.models import Table
from rowpress.tables.text_format import TextFormat
from rowpress.tables.values import CellValue


def notify_owner(table: Table, values: Mapping[str, CellValue]) -> None:
    """E-mail the submitted `values`. They appear in the body only, never in a header."""
    database = table.database
    time_zone = ZoneInfo(database.time_zone)
    lines = [
        f"{column.name}: {_format_value(column, values[column.name], time_zone)}"
        for column in table.get_columns()
        if column.name in values
    ]
    introduction = (
        f'A visitor added a row to the table "{table.name}" of your database "{database.name}".'
    )
    send_email(
        database.owner.email,
        f"New form submission in {database.name}: {table.name}",
        "\n".join([introduction, "", *lines]),
    )


def _format_value(column: Column, value: CellValue, time_zone: ZoneInfo) -> str:
    if isinstance(value, list):
        return ", ".join(value)
    text = column.format_text(value, TextFormat())
    if column.type == "datetime":
        # The local time of an instant at the end of the year 9999 is out of range.
        with suppress(OverflowError):
            return f"{datetime.fromisoformat(text).astimezone(time_zone):%Y-%m-%d %H:%M %Z}"
    # The indentation keeps a visitor's line from passing for another column's.
    return "\n    ".join(text.splitlines())
