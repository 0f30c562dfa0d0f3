"""Dry runs, which report what a schema change would do and save nothing."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import islice
from typing import Any

from rowpress.tables.columns import Column
from rowpress.tables.locking import LockedSchema, run_locked
from rowpress.tables.models import Row, Table
from rowpress.tables.schema_changes.deletion import describe_deletion
from rowpress.tables.schema_changes.migration import (
    TableUpdate,
    describe_change,
    find_broken_references,
    plan_migration,
)
from rowpress.tables.schema_changes.plan import FailingRow, MigrationPlan
from rowpress.tables.signals import Dependent, SchemaChange, dependents_requested

MAX_SAMPLE_COUNT = 3
TEMPLATE_NAME_PATTERN = re.compile(r"\{\{[#^&]?([^{}]+)\}\}")


@dataclass(frozen=True)
class DroppedColumn:
    name: str
    value_count: int
    sample_values: list[str]


@dataclass(frozen=True)
class ConversionSample:
    before: str
    after: str


@dataclass(frozen=True)
class ConvertedColumn:
    name: str
    previous_type: str
    type: str
    samples: list[ConversionSample]


@dataclass(frozen=True)
class SchemaImpact:
    row_count: int
    dependents: list[Dependent]
    failing_row_count: int = 0
    failing_rows: list[FailingRow] = field(default_factory=list)
    has_ambiguous_dates: bool = False
    # These two omit columns that hold no values.
    dropped_columns: list[DroppedColumn] = field(default_factory=list)
    converted_columns: list[ConvertedColumn] = field(default_factory=list)


def preview_migration(table: Table, update: TableUpdate) -> SchemaImpact:
    def plan_update(schema: LockedSchema) -> tuple[MigrationPlan, list[Dependent]]:
        plan = plan_migration(schema, schema.get_table(table.id), update)
        return plan, find_broken_references(schema, plan.table, plan.new_table.get_columns())

    plan, referencing_tables = run_locked(table.database, plan_update)
    dropped_columns = [
        _describe_dropped_column(column, plan.rows)
        for column in plan.old_columns.values()
        if column.id in plan.dropped_column_ids
    ]
    converted_columns = [
        _describe_converted_column(plan, plan.old_columns[column.id], column)
        for column in plan.new_table.get_columns()
        if plan.old_columns.get(column.id, column).type != column.type
    ]
    return SchemaImpact(
        row_count=plan.table.row_count,
        dependents=[
            *referencing_tables,
            *_find_broken_custom_view(plan),
            *_request_dependents(describe_change(plan)),
        ],
        failing_row_count=plan.failing_row_count,
        failing_rows=plan.get_failing_rows(),
        has_ambiguous_dates=plan.has_ambiguous_dates,
        dropped_columns=[column for column in dropped_columns if column.value_count],
        converted_columns=[column for column in converted_columns if column.samples],
    )


def preview_deletion(table: Table) -> SchemaImpact:
    referencing_tables = run_locked(
        table.database,
        lambda schema: find_broken_references(schema, schema.get_table(table.id), new_columns=[]),
    )
    dependents = referencing_tables + _request_dependents(describe_deletion(table))
    return SchemaImpact(row_count=table.row_count, dependents=dependents)


def _find_broken_custom_view(plan: MigrationPlan) -> list[Dependent]:
    table = plan.new_table
    old_names = {column.name for column in plan.old_columns.values()}
    removed_names = old_names - {column.name for column in table.get_columns()}
    for name in TEMPLATE_NAME_PATTERN.findall(table.custom_html):
        if name.strip() in removed_names:
            reason = f'Its custom view uses the column "{name.strip()}".'
            return [Dependent("table", table.id, table.name, reason)]
    return []


def _request_dependents(change: SchemaChange) -> list[Dependent]:
    responses: list[tuple[Any, Any]] = dependents_requested.send(sender=Table, change=change)
    return [dependent for _, dependents in responses for dependent in dependents]


def _describe_dropped_column(column: Column, rows: Sequence[Row]) -> DroppedColumn:
    values = [row.values[column.id] for row in rows if column.id in row.values]
    samples = [column.summarize_value(value) for value in values[:MAX_SAMPLE_COUNT]]
    return DroppedColumn(column.name, len(values), samples)


def _describe_converted_column(
    plan: MigrationPlan, source: Column, column: Column
) -> ConvertedColumn:
    samples = (
        ConversionSample(
            source.summarize_value(row.values[column.id]), column.summarize_value(value)
        )
        for row, value in zip(plan.rows, plan.new_values[column.id], strict=True)
        if value is not None
    )
    return ConvertedColumn(
        column.name, source.type, column.type, list(islice(samples, MAX_SAMPLE_COUNT))
    )
