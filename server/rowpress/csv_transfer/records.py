"""Splits text into records."""

import csv
import re
from collections import Counter
from collections.abc import Iterator
from contextlib import suppress
from io import StringIO
from itertools import dropwhile, islice
from typing import NamedTuple

from rowpress.csv_transfer.errors import InvalidCsvError
from rowpress.csv_transfer.escaping import NULL_ROW_MARKER, unescape_cell

SAMPLE_RECORD_COUNT = 50
_SAMPLE_LENGTH = 100_000

# A tie goes to the earlier one, as commas also occur in text and in numbers.
_DELIMITERS = ["\t", ";", ",", "|"]
_DELIMITER_DECLARATION = re.compile(r'"?sep=([\t;,|])"?(?=[\r\n])', re.IGNORECASE)
_SINGLE_DECIMAL_COMMA_COLUMN = re.compile(r"[^\t;,|\r\n]+(?:[\r\n]+-?[\d.]+(?:,\d+)?)+\s*")
_MIN_SPLIT_RECORD_SHARE = 0.75


class Record(NamedTuple):
    # The 1-based line on which the record starts.
    line: int
    cells: list[str | None]
    follows_empty_row: bool

    @property
    def value_count(self) -> int:
        return len(self.cells) - self.cells.count(None)

    @property
    def used_width(self) -> int:
        """The number of cells up to the last one that has a value."""
        return max(
            (index + 1 for index, cell in enumerate(self.cells) if cell is not None), default=0
        )


def read_records(text: str) -> Iterator[Record]:
    """Yield each record that is not empty. Excel's `sep=` line overrides delimiter detection."""
    if declaration := _DELIMITER_DECLARATION.match(text):
        return _split_records(text[declaration.end() :], declaration[1])
    return _split_records(text, _detect_delimiter(text[:_SAMPLE_LENGTH]))


def get_modal_width(records: list[Record]) -> int:
    """Return the most frequent number of cells, or the largest of equally frequent ones."""
    width_counts = Counter(len(record.cells) for record in records)
    return max(width_counts, key=lambda width: (width_counts[width], width), default=0)


def _split_records(text: str, delimiter: str) -> Iterator[Record]:
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    line = 1
    follows_empty_row = False
    try:
        for fields in reader:
            is_empty = not "".join(fields).strip()
            if not is_empty:
                yield Record(line, _read_cells(fields), follows_empty_row)
            follows_empty_row = is_empty
            line = reader.line_num + 1
    except csv.Error as error:
        raise InvalidCsvError(
            f"Line {line} has a quotation mark that is misplaced or never closed, "
            "or a cell that is too long."
        ) from error


def _read_cells(fields: list[str]) -> list[str | None]:
    if fields[0] == NULL_ROW_MARKER and not any(fields[1:]):
        return [None] * len(fields)
    return [unescape_cell(field) for field in fields]


def _detect_delimiter(text: str) -> str:
    if _SINGLE_DECIMAL_COMMA_COLUMN.fullmatch(text):
        return ";"
    return max(_DELIMITERS, key=lambda delimiter: _score_delimiter(text, delimiter))


def _score_delimiter(text: str, delimiter: str) -> float:
    """Return the share of the first records that `delimiter` splits into equally many cells."""
    records: list[Record] = []
    with suppress(InvalidCsvError):
        records.extend(islice(_split_records(text, delimiter), SAMPLE_RECORD_COUNT))
    split_records = [record for record in records if len(record.cells) > 1]
    if not split_records or _is_single_column(records):
        return 0
    modal_width = get_modal_width(split_records)
    return sum(len(record.cells) == modal_width for record in records) / len(records)


def _is_single_column(records: list[Record]) -> bool:
    """Distinguish one column whose values contain the delimiter from a table below a title."""
    body = list(dropwhile(lambda record: len(record.cells) == 1, records))
    split_count = sum(len(record.cells) > 1 for record in body)
    has_table_body = split_count > 1 and split_count >= _MIN_SPLIT_RECORD_SHARE * len(body)
    return len(records[0].cells) == 1 and not has_table_body
