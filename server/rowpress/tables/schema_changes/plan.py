from collections import Counter
from collections.abc import Collection, Mapping
from dataclasses import dataclass, replace
from functools import cached_property
from uuid import UUID

import orjson
from django.utils import timezone

from rowpress.tables.columns import Column
from rowpress.tables.constraints import (
    count_values,
    find_duplicate_errors,
    find_file_errors,
    find_reference_errors,
)
from rowpress.tables.conversion import choose_text_format
from rowpress.tables.defaults import DefaultValueGenerator
from rowpress.tables.definitions import save_new_version
from rowpress.tables.locking import LockedSchema
from rowpress.tables.models import Row, RowChange, Table
from rowpress.tables.references import choose_label_column
from rowpress.tables.rows import omit_null_cells, save_logged_cells, save_rows
from rowpress.tables.text_format import DateOrder
from rowpress.tables.values import AmbiguousDateError, CellValue, InvalidValueError

MAX_FAILING_ROW_COUNT = 10


@dataclass(frozen=True)
class FailingRow:
    row_id: UUID
    # 1-based, in insertion order.
    row_number: int
    row_label: str
    column_name: str
    value: str
    message: str


class MigrationPlan:
    """The rows of `table` under the columns of `new_table`, computed in memory."""

    def __init__(
        self,
        schema: LockedSchema,
        table: Table,
        new_table: Table,
        date_order: DateOrder | None,
        renamed_values: Mapping[str, Mapping[str, str]],
    ) -> None:
        self.table = table
        self.new_table = new_table
        self.has_ambiguous_dates = False
        # The new values of each recomputed or dropped column, in the order of `rows`.
        self.new_values: dict[str, list[CellValue]] = {}
        self._schema = schema
        self._date_order = date_order
        self._renamed_values = renamed_values
        self._defaults = DefaultValueGenerator(schema.database, table, timezone.now())
        # The first column that each failing row fails in, and the rule, by row index.
        self._errors: dict[int, tuple[Column, str]] = {}

    @cached_property
    def rows(self) -> list[Row]:
        return list(self.table.rows.all())

    @cached_property
    def old_columns(self) -> dict[str, Column]:
        return self.table.get_columns_by_id()

    @cached_property
    def dropped_column_ids(self) -> frozenset[str]:
        return frozenset(self.old_columns.keys() - self.new_table.get_columns_by_id().keys())

    @property
    def failing_row_count(self) -> int:
        return len(self._errors)

    def compute_values(self, rechecked_column_ids: Collection[str] = ()) -> None:
        """Convert and check each column whose rules change, and each in `rechecked_column_ids`."""
        rechecked_column_ids = {*rechecked_column_ids, *self._renamed_values}
        for column in self.new_table.get_columns():
            source = self.old_columns.get(column.id)
            if source is None:
                if not _can_start_empty(column):
                    self.new_values[column.id] = self._generate_values(column)
            elif column.id in rechecked_column_ids or not _has_same_rules(source, column):
                self.new_values[column.id] = self._convert_values(source, column)
        for column in self.new_table.get_columns():
            if column.id in self.new_values:
                self._check_values(column)
        for column_id in self.dropped_column_ids:
            self.new_values[column_id] = [None] * len(self.rows)

    def get_failing_rows(self) -> list[FailingRow]:
        label_column = choose_label_column(self.table.get_columns())
        failing_rows = []
        for index in sorted(self._errors)[:MAX_FAILING_ROW_COUNT]:
            row, (column, rule) = self.rows[index], self._errors[index]
            source = self.old_columns.get(column.id, column)
            failing_rows.append(
                FailingRow(
                    row_id=row.id,
                    row_number=index + 1,
                    row_label=label_column.summarize_value(row.values.get(label_column.id)),
                    column_name=column.name,
                    value=source.summarize_value(row.values.get(column.id)),
                    message=column.describe_error(rule),
                )
            )
        return failing_rows

    def save(self) -> None:
        self.new_table.auto_increment_values = self._defaults.auto_increment_values
        save_new_version(self._schema.database, self.new_table)
        if self.new_values:
            self._save_rows()
        if self._renamed_values:
            self._rename_logged_values()

    def _generate_values(self, column: Column) -> list[CellValue]:
        return [self._defaults.generate_value(column) for _ in self.rows]

    def _convert_values(self, source: Column, column: Column) -> list[CellValue]:
        values = [row.values.get(column.id) for row in self.rows]
        if new_names := self._renamed_values.get(column.id):
            values = [_rename_value(value, new_names) for value in values]
        text_format = choose_text_format(self._schema.database, column, values, self._date_order)
        for index, value in enumerate(values):
            try:
                values[index] = column.convert_value(value, source, text_format)
                self._defaults.reserve_value(column, values[index])
            except InvalidValueError as error:
                values[index] = None
                self._errors.setdefault(index, (column, str(error)))
                self.has_ambiguous_dates |= isinstance(error, AmbiguousDateError)
        return values

    def _check_values(self, column: Column) -> None:
        rules = {} if column.type == "set" else self._find_constraint_errors(column)
        for index, value in enumerate(self.new_values[column.id]):
            if value is None:
                rule = "is required" if column.required else None
            elif rules and value in rules:
                rule = rules[value]
            else:
                rule = self._schema.get_custom_type_error(column, value)
            if rule:
                self._errors.setdefault(index, (column, rule))

    def _find_constraint_errors(self, column: Column) -> dict[CellValue, str]:
        counts: Counter[CellValue] = Counter(self.new_values[column.id])
        del counts[None]
        rules = find_file_errors(self._schema, column, counts)
        if column.unique:
            rules |= find_duplicate_errors(column, counts, counts)
        if reference := column.reference:
            target = self._schema.get_table(reference.table_id)
            if target.id == self.table.id and reference.column_id in self.new_values:
                key_counts = Counter(self.new_values[reference.column_id])
            else:
                key_counts = count_values(target.id, reference.column_id, counts)
            rules |= find_reference_errors(column, counts, target, key_counts)
        return rules

    def _save_rows(self) -> None:
        changed_rows = []
        for row, *values in zip(self.rows, *self.new_values.values(), strict=True):
            cells = omit_null_cells(row.values | dict(zip(self.new_values, values, strict=True)))
            # True == 1 in Python, so the cells are compared as they are stored.
            if orjson.dumps(cells) != orjson.dumps(row.values):
                row.values = cells
                row.revision = self.new_table.data_revision
                changed_rows.append(row)
        save_rows(changed_rows)

    def _rename_logged_values(self) -> None:
        """Apply the renames to the change log, so that undo restores each value's new name."""
        logged_changes = RowChange.objects.filter(change_set__table=self.table)
        for field_name in ("previous_values", "values"):
            changes = list(
                logged_changes.filter(**{f"{field_name}__has_any_keys": list(self._renamed_values)})
            )
            for change in changes:
                cells = getattr(change, field_name)
                for column_id, new_names in self._renamed_values.items():
                    if column_id in cells:
                        cells[column_id] = _rename_value(cells[column_id], new_names)
            save_logged_cells(changes, field_name)


def _can_start_empty(column: Column) -> bool:
    """Return whether `column` can be added without reading or changing any row."""
    return not column.required and column.default_value is None and not column.default_generator


def _has_same_rules(source: Column, column: Column) -> bool:
    return replace(source, name=column.name, default_value=column.default_value) == column


def _rename_value(value: CellValue, new_names: Mapping[str, str]) -> CellValue:
    if isinstance(value, list):
        return list(dict.fromkeys(new_names.get(item, item) for item in value))
    return new_names.get(value, value) if isinstance(value, str) else value
