"""Checks constraints on the final values of a saved write, before it commits."""

from collections.abc import Iterator

from rowpress.tables.column_types import FILE_TYPE_NAMES
from rowpress.tables.columns import Column
from rowpress.tables.constraints import (
    count_values,
    find_duplicate_errors,
    find_file_errors,
    find_reference_errors,
)
from rowpress.tables.errors import CellError
from rowpress.tables.locking import LockedSchema
from rowpress.tables.models import Table
from rowpress.tables.values import CellValue
from rowpress.tables.writes.table_write import TableWrite

# Distinct values other than NULL, each with the index of a change that wrote or removed it.
ChangeIndexes = dict[CellValue, int]


def find_integrity_errors(schema: LockedSchema, write: TableWrite) -> Iterator[CellError]:
    for column in write.table.get_columns():
        if column.unique or column.reference or column.type in FILE_TYPE_NAMES:
            written_values, removed_values = _collect_changed_values(write, column)
            yield from _check_written_values(schema, write.table, column, written_values)
            if column.unique and removed_values:
                yield from _check_removed_keys(schema, write.table, column, removed_values)


def _collect_changed_values(
    write: TableWrite, column: Column
) -> tuple[ChangeIndexes, ChangeIndexes]:
    written_values: ChangeIndexes = {}
    removed_values: ChangeIndexes = {}
    for edit in write.edits.values():
        previous_value = (edit.previous_cells or {}).get(column.id)
        value = (edit.cells or {}).get(column.id)
        if value != previous_value:
            written_values[value] = removed_values[previous_value] = edit.change_index
    written_values.pop(None, None)
    removed_values.pop(None, None)
    return written_values, removed_values


def _check_written_values(
    schema: LockedSchema, table: Table, column: Column, values: ChangeIndexes
) -> Iterator[CellError]:
    rules = find_file_errors(schema, column, values)
    if column.unique:
        rules |= find_duplicate_errors(column, values, count_values(table.id, column.id, values))
    if reference := column.reference:
        target = schema.get_table(reference.table_id)
        key_counts = count_values(target.id, reference.column_id, values)
        for value, rule in find_reference_errors(column, values, target, key_counts).items():
            if value not in rules:
                yield CellError(values[value], column.name, column.describe_error(rule), target.id)
    for value, rule in rules.items():
        yield CellError(values[value], column.name, column.describe_error(rule))


def _check_removed_keys(
    schema: LockedSchema, table: Table, key_column: Column, keys: ChangeIndexes
) -> Iterator[CellError]:
    for source_table, source_column, reference in schema.find_references(table):
        if reference.column_id != key_column.id:
            continue
        remaining_counts = count_values(table.id, key_column.id, keys)
        reference_counts = count_values(source_table.id, source_column.id, keys)
        for key, change_index in keys.items():
            if reference_counts[key] and not remaining_counts[key]:
                message = (
                    f'The row with {key_column.name} "{key_column.summarize_value(key)}" is '
                    f'still referenced by column "{source_column.name}" of "{source_table.name}".'
                )
                yield CellError(change_index, key_column.name, message, source_table.id)
