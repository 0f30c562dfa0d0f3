"""Reads the entries of a backup, from a zip file or from an unpacked directory."""

import lzma
import unicodedata
import zlib
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import partial
from pathlib import Path, PurePosixPath
from typing import IO
from zipfile import BadZipFile, ZipFile

from rowpress.backups.errors import InvalidBackupError
from rowpress.backups.limits import MAX_DOCUMENT_BYTES, validate_backup_size
from rowpress.databases.limits import MEGABYTE

MANIFEST_NAME = "manifest.json"
FILES_DIRECTORY = "files"

# zipfile lets the errors of its decompressors through, and raises RuntimeError for encryption.
ZIP_ERRORS = (BadZipFile, EOFError, OSError, RuntimeError, ValueError, lzma.LZMAError, zlib.error)


class BackupArchive:
    def __init__(self, openers_by_name: dict[str, Callable[[], IO[bytes]]]) -> None:
        self._openers_by_name = openers_by_name
        self._read_byte_count = 0

    def read_entry(self, name: str) -> bytes:
        with self._open_entry(name) as entry:
            return self._count_bytes(name, entry.read(MAX_DOCUMENT_BYTES + 1))

    def read_lines(self, name: str) -> Iterator[bytes]:
        with self._open_entry(name) as entry:
            while line := entry.readline(MAX_DOCUMENT_BYTES + 1):
                yield self._count_bytes(name, line)

    @contextmanager
    def _open_entry(self, name: str) -> Iterator[IO[bytes]]:
        name = _normalize_entry_name(name)
        if name not in self._openers_by_name:
            raise InvalidBackupError(f"The backup lacks {name}.")
        try:
            with self._openers_by_name[name]() as entry:
                yield entry
        except ZIP_ERRORS as error:
            raise InvalidBackupError(f"{name} is damaged or encrypted.") from error

    def _count_bytes(self, name: str, content: bytes) -> bytes:
        """Enforce the limits on what is read, since a manifest can name one entry many times."""
        if len(content) > MAX_DOCUMENT_BYTES:
            raise InvalidBackupError(f"{name} exceeds {MAX_DOCUMENT_BYTES // MEGABYTE} MB.")
        self._read_byte_count += len(content)
        validate_backup_size(self._read_byte_count)
        return content


def open_zip_archive(file: IO[bytes]) -> BackupArchive:
    """The root is the directory of the topmost manifest, so an unpacked backup can be rezipped."""
    try:
        zip_file = _open_zip_file(file)
    except ZIP_ERRORS as error:
        raise InvalidBackupError("This file is not a zip file, or it is incomplete.") from error
    validate_backup_size(sum(entry.file_size for entry in zip_file.infolist()))

    entries = {_normalize_entry_name(entry.filename): entry for entry in zip_file.infolist()}
    manifest_names = [name for name in entries if PurePosixPath(name).name == MANIFEST_NAME]
    if not manifest_names:
        raise InvalidBackupError(f"This is not a Rowpress backup: it has no {MANIFEST_NAME}.")
    root = min(manifest_names, key=len).removesuffix(MANIFEST_NAME)
    return BackupArchive(
        {name.removeprefix(root): partial(zip_file.open, entry) for name, entry in entries.items()}
    )


def open_directory_archive(directory: Path) -> BackupArchive:
    return BackupArchive(
        {
            path.relative_to(directory).as_posix(): partial(_open_binary_file, path)
            for path in directory.rglob("*")
        }
    )


def _open_zip_file(file: IO[bytes]) -> ZipFile:
    """Names without the Unicode flag are UTF-8 from macOS, and in a DOS code page from Windows."""
    try:
        return ZipFile(file, metadata_encoding="utf-8")
    except UnicodeDecodeError:
        return ZipFile(file, metadata_encoding="cp850")


def _normalize_entry_name(name: str) -> str:
    """macOS decomposes accents, and Windows PowerShell separates directories with backslashes."""
    return unicodedata.normalize("NFC", name).replace("\\", "/")


def _open_binary_file(path: Path) -> IO[bytes]:
    return path.open("rb")
