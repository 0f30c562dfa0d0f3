"""The namespace that a database's files and directories share."""

from itertools import count
from pathlib import PurePosixPath

from django.db import transaction

from rowpress.core.errors import ConflictError
from rowpress.databases.limits import validate_object_limit
from rowpress.databases.models import Database
from rowpress.databases.revisions import lock_database, record_object_change
from rowpress.files.models import Directory
from rowpress.files.paths import get_ancestor_paths, normalize_path

# The storage limit does not bound the number of directories and empty files.
MAX_ENTRY_COUNT = 5_000


class PathInUseError(ConflictError):
    code = "path_in_use"

    def __init__(self, path: str) -> None:
        super().__init__(f'"{path}" already exists.', field="path", details={"path": path})


@transaction.atomic
def create_directory(database: Database, path: str) -> Directory:
    path = normalize_path(path)
    locked_database = lock_database(database.id)
    reserve_path(locked_database, path)
    directory = locked_database.directories.create(path=path)
    validate_entry_limit(locked_database)
    record_object_change(locked_database, "file", directory.id, "created")
    return directory


def reserve_path(locked_database: Database, path: str) -> None:
    """Create the missing ancestors of `path`. Raise if `path` exists or an ancestor is a file."""
    if is_path_in_use(locked_database, path):
        raise PathInUseError(path)

    ancestor_paths = get_ancestor_paths(path)
    if ancestor_file := locked_database.files.filter(path__in=ancestor_paths).first():
        raise ConflictError(
            f'"{ancestor_file.path}" is a file, not a folder.', code="not_a_directory", field="path"
        )
    Directory.objects.bulk_create(
        [Directory(database=locked_database, path=ancestor) for ancestor in ancestor_paths],
        ignore_conflicts=True,
    )


def is_path_in_use(database: Database, path: str) -> bool:
    return (
        database.files.filter(path=path).exists() or database.directories.filter(path=path).exists()
    )


def find_unused_path(database: Database, path: str) -> str:
    """Return `path` if it is unused, or else the first unused of `name-2.ext`, `name-3.ext`..."""
    original_path = PurePosixPath(path)
    used_paths = {
        *database.files.values_list("path", flat=True),
        *database.directories.values_list("path", flat=True),
    }
    numbers = count(2)
    while path in used_paths:
        path = str(original_path.with_stem(f"{original_path.stem}-{next(numbers)}"))
    return normalize_path(path)


def validate_entry_limit(locked_database: Database) -> None:
    """Raise PlanLimitError if the enclosing transaction has exceeded MAX_ENTRY_COUNT."""
    entry_count = locked_database.files.count() + locked_database.directories.count()
    validate_object_limit(
        entry_count, maximum=MAX_ENTRY_COUNT, limit="files", plural_noun="files and folders"
    )
