"""Renames and moves. Cells hold paths, so they are rewritten in the same transaction."""

from uuid import UUID

from django.db import transaction
from django.db.models import Value
from django.db.models.functions import Concat, Substr
from django.shortcuts import get_object_or_404

from rowpress.databases.models import Database
from rowpress.databases.revisions import lock_database, record_object_change
from rowpress.files.content_types import get_mime_type
from rowpress.files.directories import reserve_path, validate_entry_limit
from rowpress.files.models import Directory, FileEntry
from rowpress.files.paths import InvalidPathError, normalize_path
from rowpress.files.signals import directory_moved
from rowpress.tables.file_cells import rewrite_file_paths


@transaction.atomic
def move_file(database: Database, file_id: UUID, new_path: str) -> FileEntry:
    new_path = normalize_path(new_path)
    locked_database = lock_database(database.id)
    entry = get_object_or_404(locked_database.files.all(), id=file_id)
    if new_path == entry.path:
        return entry

    reserve_path(locked_database, new_path)
    validate_entry_limit(locked_database)
    rewrite_file_paths(locked_database, {entry.path: new_path})
    entry.path = new_path
    if not entry.is_image:
        entry.mime_type = get_mime_type(new_path, is_text=entry.is_text)
    entry.save()
    record_object_change(locked_database, "file", entry.id, "updated")
    return entry


@transaction.atomic
def move_directory(database: Database, directory_id: UUID, new_path: str) -> Directory:
    new_path = normalize_path(new_path)
    locked_database = lock_database(database.id)
    directory = get_object_or_404(locked_database.directories.all(), id=directory_id)
    if new_path == directory.path:
        return directory
    if new_path.startswith(f"{directory.path}/"):
        raise InvalidPathError("A folder cannot be moved into itself.")

    reserve_path(locked_database, new_path)
    validate_entry_limit(locked_database)
    _move_descendants(locked_database, directory, new_path)
    directory.path = new_path
    directory.save()
    directory_moved.send(sender=Directory, directory=directory)
    record_object_change(locked_database, "file", None, "updated")
    return directory


def _move_descendants(locked_database: Database, directory: Directory, new_path: str) -> None:
    files = directory.get_descendant_files()
    subdirectories = directory.get_descendant_directories()

    # normalize_path refuses a descendant whose new path exceeds MAX_PATH_LENGTH.
    new_paths = {
        path: normalize_path(new_path + path.removeprefix(directory.path))
        for descendants in (files, subdirectories)
        for path in descendants.values_list("path", flat=True)
    }
    rewrite_file_paths(locked_database, new_paths)

    moved_path = Concat(Value(new_path), Substr("path", len(directory.path) + 1))
    files.update(path=moved_path)
    subdirectories.update(path=moved_path)
