"""How numbers and dates are spelled in text. Migrations, CSV and public forms share this."""

from dataclasses import dataclass
from datetime import UTC, tzinfo

from rowpress.tables.text_format.dates import DateOrder, detect_date_order
from rowpress.tables.text_format.numbers import (
    DecimalSeparator,
    detect_decimal_separator,
    get_locale_decimal_separator,
)

__all__ = [
    "DateOrder",
    "DecimalSeparator",
    "TextFormat",
    "detect_date_order",
    "detect_decimal_separator",
    "get_locale_decimal_separator",
]


@dataclass(frozen=True)
class TextFormat:
    decimal_separator: DecimalSeparator = "."
    # With None, a date such as 03/04/2027 raises AmbiguousDateError.
    date_order: DateOrder | None = None
    # The zone of a date and time that is written without an offset.
    time_zone: tzinfo = UTC
