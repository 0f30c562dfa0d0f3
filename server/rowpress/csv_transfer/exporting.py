import csv
import re
from collections.abc import Iterable, Mapping, Sequence
from contextlib import suppress
from io import StringIO
from typing import Any

import orjson

from rowpress.csv_transfer.escaping import NULL_ROW_MARKER, escape_cell
from rowpress.tables.column_types import NUMERIC_TYPE_NAMES, InvalidValueError
from rowpress.tables.columns import Column
from rowpress.tables.models import Table
from rowpress.tables.text_format import TextFormat
from rowpress.tables.values import CellValue

_EXPORT_FORMAT = TextFormat()
# An import could read this as a number with a thousands separator.
_AMBIGUOUS_NUMBER = re.compile(r"-?[1-9]\d{0,2}\.\d{3}")
_NUMBER_COLUMN = Column(name="number", type="number")
_CURRENCY_COLUMN = Column(name="amount", type="currency")


def export_table(table: Table) -> str:
    columns = table.get_columns()
    rows = (
        [_format_cell(column, values.get(column.id)) for column in columns]
        for values in table.rows.values_list("values", flat=True)
    )
    return _write_csv([column.name for column in columns], rows)


def export_result(columns: Sequence[Mapping[str, Any]], rows: Iterable[Sequence[object]]) -> str:
    """Export a ResultSet of the engine protocol, whose currency values are in major units."""
    formatted_rows = (
        [
            _format_result_value(value, column["type"])
            for value, column in zip(row, columns, strict=True)
        ]
        for row in rows
    )
    return _write_csv([column["name"] for column in columns], formatted_rows)


def _write_csv(column_names: list[str], rows: Iterable[list[str]]) -> str:
    output = StringIO()
    # With no comma in the file, an unquoted semicolon or tab would be taken for the delimiter.
    writer = csv.writer(
        output, quoting=csv.QUOTE_ALL if len(column_names) == 1 else csv.QUOTE_MINIMAL
    )
    writer.writerow(escape_cell(name) for name in column_names)
    writer.writerows(row if any(row) else [NULL_ROW_MARKER, *row[1:]] for row in rows)
    # Excel needs the byte order mark to recognize UTF-8.
    return "\N{BYTE ORDER MARK}" + output.getvalue()


def _format_cell(column: Column, value: CellValue) -> str:
    if value is None:
        return ""
    text = column.format_text(value, _EXPORT_FORMAT)
    if column.type in NUMERIC_TYPE_NAMES:
        return f"{text}0" if _AMBIGUOUS_NUMBER.fullmatch(text) else text
    return escape_cell(text)


def _format_result_value(value: object, type_name: str | None) -> str:
    if value is None:
        return ""
    if isinstance(value, str):
        return escape_cell(value)
    if isinstance(value, bool) or not isinstance(value, int | float):
        return escape_cell(orjson.dumps(value).decode())
    if type_name == "currency":
        # A computed amount with more than two decimals is exported as a number.
        with suppress(InvalidValueError):
            return _format_cell(_CURRENCY_COLUMN, _CURRENCY_COLUMN.from_user_value(value))
    return _format_cell(_NUMBER_COLUMN, value)
