"""Stores file content. Images are processed first, so that the database lock is held briefly."""

import uuid
from pathlib import PurePosixPath
from typing import Literal

from django.db import transaction

from rowpress.core.errors import ConflictError, InvalidRequestError, TooLargeError
from rowpress.databases.limits import MAX_FILE_BYTES, MEGABYTE, validate_storage_limit
from rowpress.databases.models import Database
from rowpress.databases.revisions import lock_database, record_object_change
from rowpress.files.content_types import SVG_MIME_TYPE, get_mime_type, is_svg_image, is_utf8_text
from rowpress.files.directories import find_unused_path, reserve_path, validate_entry_limit
from rowpress.files.images import ProcessedImage, process_image
from rowpress.files.models import FileEntry
from rowpress.files.paths import normalize_path
from rowpress.files.storage import delete_content_on_commit, discard_content_on_error, write_content
from rowpress.files.tiff import remove_tiff_position
from rowpress.files.videos import remove_video_position

ConflictPolicy = Literal["fail", "rename", "replace"]


class FileTooLargeError(TooLargeError):
    code = "file_too_large"
    message = f"File exceeds {MAX_FILE_BYTES // MEGABYTE} MB"


class FileChangedError(ConflictError):
    code = "file_changed"
    message = "File changed by someone else"


def validate_file_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_BYTES:
        raise FileTooLargeError


def store_file(
    database: Database, path: str, content: bytes, on_conflict: ConflictPolicy = "fail"
) -> FileEntry:
    """Store `content` at `path`. A HEIC photo is stored as JPEG, with the suffix `.jpg`."""
    validate_file_size(len(content))
    path = normalize_path(path)
    image = process_image(content)
    if image and image.new_suffix:
        path = normalize_path(str(PurePosixPath(path).with_suffix(image.new_suffix)))

    with discard_content_on_error(), transaction.atomic():
        locked_database = lock_database(database.id)
        if on_conflict == "replace" and (entry := locked_database.files.filter(path=path).first()):
            return _update_entry(locked_database, entry, content, image)
        if on_conflict == "rename":
            path = find_unused_path(locked_database, path)
        return _create_entry(locked_database, path, content, image)


def replace_content(
    database: Database, file_id: uuid.UUID, storage_id: uuid.UUID, content: bytes
) -> FileEntry:
    """Replace the content of the file, unless `storage_id` is not its current content."""
    image = process_image(content)
    with discard_content_on_error(), transaction.atomic():
        locked_database = lock_database(database.id)
        entry = locked_database.files.filter(id=file_id, storage_id=storage_id).first()
        if entry is None:
            raise FileChangedError
        return _update_entry(locked_database, entry, content, image)


def _create_entry(
    locked_database: Database, path: str, content: bytes, image: ProcessedImage | None
) -> FileEntry:
    reserve_path(locked_database, path)
    entry = FileEntry(database=locked_database, path=path, size_bytes=0)
    _save_content(locked_database, entry, content, image)
    validate_entry_limit(locked_database)
    record_object_change(locked_database, "file", entry.id, "created")
    return entry


def _update_entry(
    locked_database: Database, entry: FileEntry, content: bytes, image: ProcessedImage | None
) -> FileEntry:
    was_image = entry.is_image
    delete_content_on_commit(entry)
    _save_content(locked_database, entry, content, image)
    # Cells of image columns may refer to the entry.
    if was_image and not entry.is_image:
        raise InvalidRequestError(
            "An image can only be replaced with another image.", code="image_required"
        )
    record_object_change(locked_database, "file", entry.id, "updated")
    return entry


def _save_content(
    locked_database: Database, entry: FileEntry, content: bytes, image: ProcessedImage | None
) -> None:
    stored_content = (
        image.content if image else remove_video_position(remove_tiff_position(content))
    )
    added_bytes = len(stored_content) - entry.size_bytes
    validate_file_size(len(stored_content))
    validate_storage_limit(locked_database, added_bytes)
    locked_database.storage_bytes += added_bytes

    entry.storage_id = uuid.uuid4()
    entry.size_bytes = len(stored_content)
    _set_content_type(entry, stored_content, image)
    entry.save()

    write_content(entry, "content", stored_content)
    if image:
        write_content(entry, "thumbnail", image.thumbnail)


def _set_content_type(entry: FileEntry, content: bytes, image: ProcessedImage | None) -> None:
    entry.is_image = image is not None or is_svg_image(content)
    entry.is_text = image is None and is_utf8_text(content)
    entry.width, entry.height = (image.width, image.height) if image else (None, None)
    if image:
        entry.mime_type = image.mime_type
    elif entry.is_image:
        entry.mime_type = SVG_MIME_TYPE
    else:
        entry.mime_type = get_mime_type(entry.path, is_text=entry.is_text)
