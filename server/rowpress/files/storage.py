"""Keeps the file store consistent with the transactions that change FileEntry rows."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from typing import Literal, get_args

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from rowpress.core.errors import NotFoundError
from rowpress.files.models import FileEntry

Variant = Literal["content", "thumbnail"]

_written_names: ContextVar[list[str]] = ContextVar("written_names")


def get_storage_name(entry: FileEntry, variant: Variant) -> str:
    storage_id = entry.storage_id.hex
    return f"{storage_id[:2]}/{storage_id}.{variant}"


def read_content(entry: FileEntry, variant: Variant = "content") -> bytes:
    """Raise NotFoundError if the file was replaced or deleted after `entry` was loaded."""
    try:
        with default_storage.open(get_storage_name(entry, variant)) as stored_file:
            content: bytes = stored_file.read()
    except FileNotFoundError as error:
        raise NotFoundError from error
    return content


def write_content(entry: FileEntry, variant: Variant, content: bytes) -> None:
    """Store `content`. The caller must be inside `discard_content_on_error`."""
    storage_name = get_storage_name(entry, variant)
    _written_names.get().append(storage_name)
    default_storage.save(storage_name, ContentFile(content))


@contextmanager
def discard_content_on_error() -> Iterator[None]:
    """If the block raises, delete what it stored, including the content of nested blocks."""
    written_names = _written_names.get([])
    start_index = len(written_names)
    token = _written_names.set(written_names)
    try:
        yield
    except BaseException:
        _delete_stored_files(written_names[start_index:])
        raise
    finally:
        _written_names.reset(token)


def delete_content_on_commit(entry: FileEntry) -> None:
    storage_names = [get_storage_name(entry, variant) for variant in get_args(Variant)]
    transaction.on_commit(lambda: _delete_stored_files(storage_names), robust=True)


def _delete_stored_files(storage_names: Iterable[str]) -> None:
    for storage_name in storage_names:
        default_storage.delete(storage_name)
