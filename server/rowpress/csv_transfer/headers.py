"""Finds the header below the titles and notes that spreadsheets put above a table."""

import re

from rowpress.csv_transfer.records import SAMPLE_RECORD_COUNT, Record, get_modal_width

MAX_PREAMBLE_RECORD_COUNT = 15


def detect_header(records: list[Record]) -> Record:
    candidates = _drop_preamble_blocks(records[: MAX_PREAMBLE_RECORD_COUNT + 1])
    sample = records[:SAMPLE_RECORD_COUNT]
    split_records = [record for record in sample if len(record.cells) > 1]
    table_width = min(get_modal_width(split_records), max(record.used_width for record in sample))
    for index, record in enumerate(candidates):
        if _spans_table(record, table_width) and not _starts_with_group_labels(candidates[index:]):
            return record
    return records[0]


def _drop_preamble_blocks(records: list[Record]) -> list[Record]:
    """Drop the records above an empty row if all are narrower than the record below it."""
    for index in reversed(range(1, len(records))):
        if records[index].follows_empty_row and all(
            record.used_width < records[index].used_width for record in records[:index]
        ):
            return records[index:]
    return records


def _spans_table(record: Record, table_width: int) -> bool:
    # Data frames export their index as a first column without a name.
    unnamed_index_count = 1 if record.cells[0] is None and record.used_width == table_width else 0
    return record.value_count + unnamed_index_count > table_width / 2


def _starts_with_group_labels(records: list[Record]) -> bool:
    """Return whether `records` start with partial labels, then full labels, then numeric data."""
    if len(records) < 3 or records[0].value_count >= records[1].value_count:
        return False
    return not _has_number(records[1]) and _has_number(records[2])


def _has_number(record: Record) -> bool:
    return any(cell and re.match(r"\W?\d", cell) for cell in record.cells)
