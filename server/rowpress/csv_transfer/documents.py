"""Reads the bytes of a CSV file as columns of text."""

import codecs
import re
from dataclasses import dataclass
from functools import cached_property
from itertools import islice

from charset_normalizer import from_bytes

from rowpress.core.errors import PlanLimitError
from rowpress.csv_transfer.errors import InvalidCsvError, LineProblem
from rowpress.csv_transfer.headers import MAX_PREAMBLE_RECORD_COUNT, detect_header
from rowpress.csv_transfer.options import ImportOptions
from rowpress.csv_transfer.records import Record, read_records
from rowpress.databases.limits import MAX_ROW_COUNT
from rowpress.tables.definitions import MAX_COLUMN_COUNT

_TOTALS_LABEL = re.compile(r"((grand )?totals?|sum|summe):?", re.IGNORECASE)


@dataclass(frozen=True)
class SourceColumn:
    # The 0-based position in the file's records.
    index: int
    header: str
    texts: list[str | None]

    @property
    def header_without_unit(self) -> str:
        """For example, "Price" for the header "Price (EUR)"."""
        return self.header.partition("(")[0].rstrip()

    @cached_property
    def distinct_texts(self) -> list[str]:
        """The non-empty texts in order of first occurrence."""
        return [text for text in dict.fromkeys(self.texts) if text]


@dataclass(frozen=True)
class CsvDocument:
    encoding: str
    # 0 if the file has no header.
    header_line: int
    leading_records: list[Record]
    # The line of each row, parallel to SourceColumn.texts.
    lines: list[int]
    columns: list[SourceColumn]
    errors: list[LineProblem]
    warnings: list[LineProblem]

    def find_line(self, column: SourceColumn, text: str) -> int:
        return self.lines[column.texts.index(text)]


def read_document(content: bytes, options: ImportOptions) -> CsvDocument:
    text, encoding = _decode_content(content, options.code_page)
    # Reading stops early in a file that exceeds the row limit whichever lines are skipped.
    header_allowance = max(options.header_line or 0, MAX_PREAMBLE_RECORD_COUNT + 1)
    record_limit = MAX_ROW_COUNT + header_allowance + len(options.skipped_lines)
    records = list(islice(read_records(text), record_limit + 1))
    if not records:
        raise InvalidCsvError("The file is empty.")

    header = _select_header(records, options.header_line)
    header_line = header.line if header else 0
    skipped_lines = set(options.skipped_lines)
    rows = [row for row in records if row.line > header_line and row.line not in skipped_lines]
    _validate_row_count(len(rows))

    header_cells: list[str | None] = (
        header.cells if header else [None] * max(len(row.cells) for row in records)
    )
    warnings = _find_footer(rows[-1], len(header_cells)) if rows else []
    if header and options.header_line is None:
        warnings += _find_alternative_header(records, header, skipped_lines)
    return CsvDocument(
        encoding=encoding,
        header_line=header_line,
        leading_records=records[: MAX_PREAMBLE_RECORD_COUNT + 1],
        lines=[row.line for row in rows],
        columns=_build_columns(header_cells, rows),
        errors=_find_overlong_rows(rows, len(header_cells)),
        warnings=warnings,
    )


def _decode_content(content: bytes, code_page: str) -> tuple[str, str]:
    """Return the text and its encoding.

    Code pages cannot be told apart in a short file, so only one is a candidate. The threshold
    disables the library's test for implausible text, which tabular data often fails.
    """
    if content.startswith(codecs.BOM_UTF8):
        _validate_utf8(content)
    matches = from_bytes(
        content,
        cp_isolation=["utf_8", "utf_16", "utf_32", code_page],
        threshold=100,
        preemptive_behaviour=False,
    )
    # Unlike best(), this never prefers the code page for valid UTF-8, such as "Â£5" for "£5".
    match = max(matches, key=lambda candidate: candidate.multi_byte_usage, default=None)
    if match is None or "\0" in str(match).partition("\n")[0]:
        raise InvalidCsvError
    return str(match), match.encoding


def _validate_utf8(content: bytes) -> None:
    """Refuse an invalid byte, because the fallback to a code page would garble every accent."""
    try:
        content.decode()
    except UnicodeDecodeError as error:
        line = len(content[: error.end].splitlines())
        raise InvalidCsvError(
            f'Line {line} has a damaged character. Correct it and save the file as "CSV UTF-8".'
        ) from error


def _select_header(records: list[Record], header_line: int | None) -> Record | None:
    if header_line is None:
        return detect_header(records)
    header = next((record for record in records if record.line == header_line), None)
    if header is None and header_line != 0:
        raise InvalidCsvError(f"Line {header_line} has no column names.", field="headerLine")
    return header


def _validate_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise PlanLimitError(
            f"The file has more than {MAX_ROW_COUNT:,} rows, the free plan's limit per database.",
            limit="rows",
            maximum=MAX_ROW_COUNT,
        )


def _build_columns(header_cells: list[str | None], rows: list[Record]) -> list[SourceColumn]:
    """Build the columns that have a header or a value. Cells missing from a short row are None."""
    used_indexes = {
        index
        for cells in [header_cells, *(row.cells for row in rows)]
        for index, cell in enumerate(cells[: len(header_cells)])
        if cell is not None
    }
    if len(used_indexes) > MAX_COLUMN_COUNT:
        raise InvalidCsvError(
            f"The file has more than {MAX_COLUMN_COUNT} columns, the limit per table."
        )
    return [
        SourceColumn(
            index=index,
            header=header_cells[index] or "",
            texts=[row.cells[index] if index < len(row.cells) else None for row in rows],
        )
        for index in sorted(used_indexes)
    ]


def _find_overlong_rows(rows: list[Record], header_width: int) -> list[LineProblem]:
    return [
        LineProblem(row.line, f"It has {row.used_width} cells, but the header has {header_width}.")
        for row in rows
        if any(row.cells[header_width:])
    ]


def _find_alternative_header(
    records: list[Record], header: Record, skipped_lines: set[int]
) -> list[LineProblem]:
    """Labels directly above the detected `header` may be a header with unnamed columns."""
    if header is records[0] or header.follows_empty_row:
        return []
    record = records[records.index(header) - 1]
    if record.value_count < 2 or record.line in skipped_lines:
        return []
    message = 'This is read as a title. If it is the header, choose it under "Column names".'
    return [LineProblem(record.line, message)]


def _find_footer(last_row: Record, header_width: int) -> list[LineProblem]:
    if any(cell and _TOTALS_LABEL.fullmatch(cell) for cell in last_row.cells):
        return [LineProblem(last_row.line, "This looks like a row of totals.")]
    if len(last_row.cells) < header_width:
        return [LineProblem(last_row.line, "This looks like a note, or the file is cut off.")]
    return []
