"""Keeps the file store consistent with the transactions that change FileEntry rows.

While a transaction adds or deletes content, that content has a marker in PENDING_DIRECTORY. A
killed process leaves the marker behind, for `resolve_pending_content` to find.
"""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from contextvars import ContextVar
from datetime import datetime
from typing import Literal, get_args
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from rowpress.core.errors import NotFoundError
from rowpress.files.models import FileEntry

Variant = Literal["content", "thumbnail"]

PENDING_DIRECTORY = "pending"

_written_storage_ids: ContextVar[list[UUID]] = ContextVar("written_storage_ids")


def read_content(entry: FileEntry, variant: Variant = "content") -> bytes:
    """Raise NotFoundError if the file was replaced or deleted after `entry` was loaded."""
    try:
        with default_storage.open(_get_storage_name(entry.storage_id, variant)) as stored_file:
            content: bytes = stored_file.read()
    except FileNotFoundError as error:
        raise NotFoundError from error
    return content


def write_content(entry: FileEntry, variant: Variant, content: bytes) -> None:
    """Store `content`. The caller must be inside `discard_content_on_error`."""
    storage_id = entry.storage_id
    _written_storage_ids.get().append(storage_id)
    _create_marker(storage_id)
    default_storage.save(_get_storage_name(storage_id, variant), ContentFile(content))
    transaction.on_commit(lambda: default_storage.delete(_get_marker_name(storage_id)), robust=True)


@contextmanager
def discard_content_on_error() -> Iterator[None]:
    """If the block raises, delete what it stored, including the content of nested blocks."""
    storage_ids = _written_storage_ids.get([])
    start_index = len(storage_ids)
    token = _written_storage_ids.set(storage_ids)
    try:
        yield
    except BaseException:
        for storage_id in storage_ids[start_index:]:
            _delete_content(storage_id)
        raise
    finally:
        _written_storage_ids.reset(token)


def delete_content_on_commit(entry: FileEntry) -> None:
    storage_id = entry.storage_id
    # Deletion must also work when the disk is full.
    with suppress(OSError):
        _create_marker(storage_id)
    transaction.on_commit(lambda: _delete_content(storage_id), robust=True)


def resolve_pending_content(cutoff: datetime) -> None:
    """Delete each marker that is older than `cutoff`, with its content if no FileEntry has that."""
    if not default_storage.exists(PENDING_DIRECTORY):
        return
    _, file_names = default_storage.listdir(PENDING_DIRECTORY)
    for file_name in file_names:
        # A commit can remove a marker at any time, and a file that is not a marker is ignored.
        with suppress(FileNotFoundError, ValueError):
            _resolve_marker(UUID(file_name), cutoff)


def _resolve_marker(storage_id: UUID, cutoff: datetime) -> None:
    if default_storage.get_modified_time(_get_marker_name(storage_id)) >= cutoff:
        return
    if FileEntry.objects.filter(storage_id=storage_id).exists():
        default_storage.delete(_get_marker_name(storage_id))
    else:
        _delete_content(storage_id)


def _get_storage_name(storage_id: UUID, variant: Variant) -> str:
    return f"{storage_id.hex[:2]}/{storage_id.hex}.{variant}"


def _get_marker_name(storage_id: UUID) -> str:
    return f"{PENDING_DIRECTORY}/{storage_id.hex}"


def _create_marker(storage_id: UUID) -> None:
    if not default_storage.exists(_get_marker_name(storage_id)):
        default_storage.save(_get_marker_name(storage_id), ContentFile(b""))


def _delete_content(storage_id: UUID) -> None:
    for variant in get_args(Variant):
        default_storage.delete(_get_storage_name(storage_id, variant))
    default_storage.delete(_get_marker_name(storage_id))
