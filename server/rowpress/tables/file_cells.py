"""Keeps the cells that hold a file's path in step with the file."""

from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass, replace
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from rowpress.core.errors import ConflictError
from rowpress.databases.events import publish_row_changes
from rowpress.databases.models import Database
from rowpress.databases.revisions import increment_revision
from rowpress.tables.column_types import FILE_TYPE_NAMES
from rowpress.tables.columns import Column
from rowpress.tables.definitions import save_new_version
from rowpress.tables.models import ChangeSet, RowChange, Table
from rowpress.tables.rows import omit_null_cells, save_logged_cells, save_rows
from rowpress.tables.values import Cells

# The new path of each file by its old path. None stands for a deleted file.
PathMapping = Mapping[str, str | None]


@dataclass(frozen=True)
class FileUse:
    table_id: UUID
    table_name: str
    row_count: int
    required_column_name: str | None = None


def count_file_uses(database: Database, paths: Collection[str]) -> list[FileUse]:
    """Return, for each table with a cell that holds one of `paths`, the number of such rows."""
    uses = []
    for table in Table.objects.filter(database=database):
        if column_ids := [column.id for column in _get_file_columns(table)]:
            row_count = table.rows.filter(_match_paths("values", column_ids, paths)).count()
            column_name = _find_required_column_name(table, paths)
            uses.append(FileUse(table.id, table.name, row_count, column_name))
    return [use for use in uses if use.row_count]


def find_default_uses(database: Database, paths: Collection[str]) -> list[str]:
    """Return, as "table.column", each file column whose default is one of `paths`."""
    return [
        f"{table.name}.{column.name}"
        for table in Table.objects.filter(database=database)
        for column in _get_file_columns(table)
        if column.default_value in paths
    ]


def clear_file_paths(locked_database: Database, paths: Collection[str]) -> None:
    """Replace `paths` with NULL, or raise ConflictError if a required column holds one."""
    for table in Table.objects.filter(database=locked_database):
        if column_name := _find_required_column_name(table, paths):
            raise ConflictError(
                f'The required column "{column_name}" of "{table.name}" uses this file. '
                "Choose another file in those rows first.",
                code="file_required",
            )
    rewrite_file_paths(locked_database, dict.fromkeys(paths))


def rewrite_file_paths(locked_database: Database, new_paths: PathMapping) -> None:
    """Apply `new_paths` to cells, column defaults and logged values."""
    for table in Table.objects.filter(database=locked_database):
        if column_ids := [column.id for column in _get_file_columns(table)]:
            _rewrite_rows(locked_database, table, column_ids, new_paths)
            _rewrite_defaults(locked_database, table, column_ids, new_paths)
    _rewrite_change_log(locked_database, new_paths)


def _get_file_columns(table: Table) -> list[Column]:
    return [column for column in table.get_columns() if column.type in FILE_TYPE_NAMES]


def _find_required_column_name(table: Table, paths: Collection[str]) -> str | None:
    for column in _get_file_columns(table):
        rows = table.rows.filter(_match_paths("values", [column.id], paths))
        if column.required and rows.exists():
            return column.name
    return None


def _match_paths(field_name: str, column_ids: list[str], paths: Iterable[str]) -> Q:
    conditions = [Q(**{f"{field_name}__{column_id}__in": list(paths)}) for column_id in column_ids]
    return Q(*conditions, _connector=Q.OR)


def _rewrite_cells(cells: Cells, column_ids: list[str], new_paths: PathMapping) -> Cells:
    return cells | {
        column_id: new_paths.get(path, path)
        for column_id in column_ids
        if isinstance(path := cells.get(column_id), str)
    }


def _rewrite_rows(
    database: Database, table: Table, column_ids: list[str], new_paths: PathMapping
) -> None:
    rows = list(table.rows.filter(_match_paths("values", column_ids, new_paths)))
    if not rows:
        return
    table.data_revision += 1
    table.save(update_fields=["data_revision"])
    for row in rows:
        row.values = omit_null_cells(_rewrite_cells(row.values, column_ids, new_paths))
        row.revision = table.data_revision
    save_rows(rows)
    increment_revision(database)
    publish_row_changes(
        database,
        table_id=table.id,
        data_revision=table.data_revision,
        row_ids=[row.id for row in rows],
        updated_at=timezone.now(),
    )


def _rewrite_defaults(
    database: Database, table: Table, column_ids: list[str], new_paths: PathMapping
) -> None:
    columns = table.get_columns()
    defaults = {column.id: column.default_value for column in columns}
    new_defaults = _rewrite_cells(defaults, column_ids, new_paths)
    if new_defaults == defaults:
        return
    table.set_columns(replace(column, default_value=new_defaults[column.id]) for column in columns)
    save_new_version(database, table)


def _rewrite_change_log(database: Database, new_paths: PathMapping) -> None:
    change_sets = ChangeSet.objects.filter(table__database=database)
    for column_types in change_sets.values_list("column_types", flat=True).distinct():
        column_ids = [key for key, name in column_types.items() if name in FILE_TYPE_NAMES]
        if not column_ids:
            continue
        logged_changes = RowChange.objects.filter(
            change_set__in=change_sets.filter(column_types=column_types)
        )
        for field_name in ("previous_values", "values"):
            changes = list(logged_changes.filter(_match_paths(field_name, column_ids, new_paths)))
            for change in changes:
                cells = _rewrite_cells(getattr(change, field_name), column_ids, new_paths)
                setattr(change, field_name, cells)
            save_logged_cells(changes, field_name)
