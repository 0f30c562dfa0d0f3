from collections.abc import Mapping
from zoneinfo import ZoneInfo

from rowpress.core.mail import send_email
from rowpress.tables.models import Table
from rowpress.tables.text_format import TextFormat
from rowpress.tables.values import CellValue


def notify_owner(table: Table, values: Mapping[str, CellValue]) -> None:
    """E-mail the submitted `values`. They appear in the body only, never in a header."""
    database = table.database
    text_format = TextFormat(time_zone=ZoneInfo(database.time_zone))
    lines = [
        f"{column.name}: {column.format_text(values[column.name], text_format)}"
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
