"""Pairs the columns of a file with the columns of a new or an existing table."""

from collections import Counter
from collections.abc import Mapping

from rowpress.csv_transfer.documents import SourceColumn
from rowpress.csv_transfer.errors import InvalidMappingError
from rowpress.csv_transfer.inference import infer_type
from rowpress.csv_transfer.naming import derive_column_names, get_match_key
from rowpress.csv_transfer.options import ColumnOverride
from rowpress.tables.columns import Column
from rowpress.tables.models import Table
from rowpress.tables.names import NAME_RULE, is_valid_name
from rowpress.tables.text_format import TextFormat


def build_new_columns(
    sources: list[SourceColumn],
    overrides: Mapping[int, ColumnOverride],
    text_formats: Mapping[int, TextFormat],
) -> dict[int, Column]:
    """Return the columns of a new table by source index."""
    targets = {}
    for source, default_name in zip(sources, derive_column_names(sources), strict=True):
        override = overrides.get(source.index, ColumnOverride())
        if not override.is_skipped:
            targets[source.index] = Column(
                name=override.name or default_name,
                type=override.type or infer_type(source, text_formats[source.index]),
            )
    return targets


def match_existing_columns(
    sources: list[SourceColumn], overrides: Mapping[int, ColumnOverride], table: Table
) -> dict[int, Column]:
    """Return columns of `table` by source index: overrides, then equal and similar names."""
    targets = {}
    unmapped_sources = []
    for source in sources:
        override = overrides.get(source.index, ColumnOverride())
        if override.is_skipped:
            continue
        if override.name:
            targets[source.index] = _get_column(table, override.name)
        else:
            unmapped_sources.append(source)

    columns_by_key = {get_match_key(column.name): column for column in table.get_columns()}
    for source in sorted(unmapped_sources, key=lambda source: not table.find_column(source.header)):
        column = (
            table.find_column(source.header)
            or columns_by_key.get(get_match_key(source.header))
            or columns_by_key.get(get_match_key(source.header_without_unit))
        )
        if column and column not in targets.values():
            targets[source.index] = column
    return targets


def find_mapping_errors(targets: list[Column], table: Table | None) -> list[str]:
    """Return a sentence for each fault that the user must correct before importing."""
    if not targets:
        return ["Choose at least one column to import."]
    name_counts = Counter(column.name.lower() for column in targets)
    return [
        *(
            f'"{column.name}" is not a valid name. {NAME_RULE}'
            for column in targets
            if not is_valid_name(column.name)
        ),
        *(
            f'Column "{name}" is used more than once.'
            for name, count in name_counts.items()
            if count > 1
        ),
        *(
            f'Column "{column.name}" is required. Choose the column of the file that fills it.'
            for column in (table.get_columns() if table else [])
            if column.requires_value and column not in targets
        ),
    ]


def _get_column(table: Table, name: str) -> Column:
    column = table.find_column(name)
    if column is None:
        raise InvalidMappingError(f'Table "{table.name}" has no column "{name}".')
    return column
