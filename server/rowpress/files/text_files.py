from uuid import UUID

from rowpress.core.errors import InvalidRequestError, TooLargeError
from rowpress.databases.limits import KILOBYTE, MAX_SOURCE_BYTES
from rowpress.files.models import FileEntry
from rowpress.files.storage import read_content
from rowpress.files.uploads import replace_content


def read_text(entry: FileEntry) -> str:
    _validate_editable(entry, entry.size_bytes)
    return read_content(entry).decode()


def save_text(entry: FileEntry, text: str, expected_storage_id: UUID | None) -> FileEntry:
    """Raise FileChangedError if `expected_storage_id` is given and is not the current one."""
    content = text.encode()
    _validate_editable(entry, len(content))
    storage_id = expected_storage_id or entry.storage_id
    return replace_content(entry.database, entry.id, storage_id, content)


def _validate_editable(entry: FileEntry, size_bytes: int) -> None:
    if not entry.is_text:
        raise InvalidRequestError("Only UTF-8 text files can be edited.", code="not_a_text_file")
    if size_bytes > MAX_SOURCE_BYTES:
        raise TooLargeError(
            f"Only files of up to {MAX_SOURCE_BYTES // KILOBYTE} KB can be edited.",
            code="text_too_large",
        )
