"""Deletes files and directories. Without `force`, a file that is in use is refused."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.template.defaultfilters import pluralize

from rowpress.core.errors import ConflictError
from rowpress.databases.models import Database
from rowpress.databases.revisions import lock_database, record_object_change
from rowpress.files.models import FileEntry
from rowpress.files.signals import FileDependent, file_dependents_requested
from rowpress.tables.file_cells import FileUse, clear_file_paths, count_file_uses, find_default_uses


@dataclass(frozen=True)
class FileUsage:
    tables: list[FileUse]
    column_defaults: list[str]
    dependents: list[FileDependent]


class FileInUseError(ConflictError):
    code = "file_in_use"

    def __init__(self, uses: list[FileUse]) -> None:
        row_counts = ", ".join(
            f'{use.row_count:,} row{pluralize(use.row_count)} of "{use.table_name}"' for use in uses
        )
        super().__init__(f"The file is used in {row_counts}.")


def find_usage(database: Database, entries: list[FileEntry]) -> FileUsage:
    responses: Sequence[tuple[object, Any]] = file_dependents_requested.send(
        FileEntry, database=database, entries=entries
    )
    paths = [entry.path for entry in entries]
    return FileUsage(
        tables=count_file_uses(database, paths),
        column_defaults=find_default_uses(database, paths),
        dependents=[dependent for _, dependents in responses for dependent in dependents],
    )


@transaction.atomic
def delete_file(database: Database, file_id: UUID, *, force: bool) -> None:
    locked_database = lock_database(database.id)
    _delete_entries(locked_database, locked_database.files.filter(id=file_id), force=force)
    record_object_change(locked_database, "file", file_id, "deleted")


@transaction.atomic
def delete_directory(database: Database, directory_id: UUID, *, force: bool) -> None:
    locked_database = lock_database(database.id)
    directory = get_object_or_404(locked_database.directories.all(), id=directory_id)
    _delete_entries(locked_database, directory.get_descendant_files(), force=force)
    directory.get_descendant_directories().delete()
    directory.delete()
    record_object_change(locked_database, "file", None, "deleted")


def _delete_entries(
    locked_database: Database, entries: QuerySet[FileEntry], *, force: bool
) -> None:
    paths = [entry.path for entry in entries]
    if not force and (uses := count_file_uses(locked_database, paths)):
        raise FileInUseError(uses)
    clear_file_paths(locked_database, paths)
    locked_database.storage_bytes -= sum(entry.size_bytes for entry in entries)
    entries.delete()
