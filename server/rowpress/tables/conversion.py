from collections.abc import Iterable
from zoneinfo import ZoneInfo

from rowpress.databases.models import Database
from rowpress.tables.column_types import NUMERIC_TYPE_NAMES
from rowpress.tables.columns import Column
from rowpress.tables.text_format import (
    DateOrder,
    TextFormat,
    detect_date_order,
    detect_decimal_separator,
    get_locale_decimal_separator,
)
from rowpress.tables.values import CellValue


def choose_text_format(
    database: Database,
    target: Column,
    values: Iterable[CellValue],
    date_order: DateOrder | None = None,
) -> TextFormat:
    """Return the one format in which all of `values` are converted to `target`.

    The values decide where they can. Otherwise the decimal separator is that of the database's
    locale, and the date order stays open, so that an ambiguous date fails.
    """
    texts = [value for value in values if isinstance(value, str)]
    is_numeric = target.type in NUMERIC_TYPE_NAMES
    decimal_separator = detect_decimal_separator(texts) if is_numeric else None
    return TextFormat(
        decimal_separator=decimal_separator or get_locale_decimal_separator(database.locale),
        date_order=date_order or detect_date_order(texts),
        time_zone=ZoneInfo(database.time_zone),
    )
