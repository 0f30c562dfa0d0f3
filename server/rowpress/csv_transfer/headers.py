"""Finds the header below the titles and notes that spreadsheets put above a table."""

import re
from itertools import zip_longest

from rowpress.csv_transfer.records import SAMPLE_RECORD_COUNT, Record, get_modal_width

MAX_PREAMBLE_RECORD_COUNT = 15


def detect_header(records: list[Record]) -> Record:
    candidates = _drop_preamble_blocks(records[: MAX_PREAMBLE_RECORD_COUNT + 1])
    sample = records[:SAMPLE_RECORD_COUNT]
    split_records = [record for record in sample if len(record.cells) > 1]
    table_width = min(get_modal_width(split_records), max(record.used_width for record in sample))
    for index, record in enumerate(candidates):
        rows = candidates[index + 1 :]
        if _spans_table(record, rows, table_width) and not _has_group_labels(record, rows):
            return record
    return records[0]


def _drop_preamble_blocks(records: list[Record]) -> list[Record]:
    """Drop the records above an empty row if all are narrower than the record below it."""
    for index in reversed(range(1, len(records))):
        if (
            records[index].follows_empty_row
            and all(record.used_width < records[index].used_width for record in records[:index])
            and not _share_numeric_column(records[index - 1], records[index])
        ):
            return records[index:]
    return records


def _spans_table(record: Record, rows: list[Record], table_width: int) -> bool:
    """Return whether `record` names most columns, or the outer two directly above `rows`."""
    names_last_column = record.used_width == table_width
    # Data frames export their index as a first column without a name.
    unnamed_index_count = 1 if record.cells[0] is None and names_last_column else 0
    if record.value_count + unnamed_index_count > table_width / 2:
        return True
    if not rows or rows[0].follows_empty_row or _has_number(record):
        return False
    return record.cells[0] is not None and names_last_column


def _has_group_labels(record: Record, rows: list[Record]) -> bool:
    """Return whether `rows` start with more labels than `record` has, above numeric data."""
    if not rows or rows[0].value_count <= record.value_count or _has_number(rows[0]):
        return False
    columns = zip_longest(*(row.cells for row in rows))
    return any(label and _is_mostly_numeric(cells) for label, *cells in columns)


def _share_numeric_column(first_record: Record, second_record: Record) -> bool:
    cell_pairs = zip(first_record.cells, second_record.cells, strict=False)
    return any(_is_number(first) and _is_number(second) for first, second in cell_pairs)


def _is_mostly_numeric(cells: list[str | None]) -> bool:
    texts = [cell for cell in cells if cell]
    return sum(map(_is_number, texts)) > len(texts) / 2


def _has_number(record: Record) -> bool:
    return any(map(_is_number, record.cells))


def _is_number(cell: str | None) -> bool:
    return bool(cell and re.match(r"\W?\d", cell))
