"""The paths that users see. They never reach the server's file system."""

import re
import unicodedata
from pathlib import PurePosixPath

from rowpress.core.errors import InvalidRequestError

MAX_PATH_LENGTH = 255

_FORBIDDEN_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f\\\ud800-\udfff]")


class InvalidPathError(InvalidRequestError):
    code = "invalid_path"

    def __init__(self, message: str) -> None:
        super().__init__(message, field="path")


def normalize_path(path: str) -> str:
    """Return `path` in NFC, with one leading slash and no whitespace around its segments."""
    if _FORBIDDEN_CHARACTER.search(path):
        raise InvalidPathError("A name cannot contain a backslash or a control character.")

    segments = [segment.strip() for segment in unicodedata.normalize("NFC", path).split("/")]
    if not segments[-1]:
        raise InvalidPathError("Enter a name.")
    if "." in segments or ".." in segments:
        raise InvalidPathError('A name cannot be "." or "..".')

    normalized_path = "/" + "/".join(segment for segment in segments if segment)
    if len(normalized_path) > MAX_PATH_LENGTH:
        raise InvalidPathError(f"A path can have at most {MAX_PATH_LENGTH} characters.")
    return normalized_path


def get_ancestor_paths(path: str) -> list[str]:
    """Return the paths of the directories that contain `path`, excluding the root."""
    return [str(ancestor) for ancestor in PurePosixPath(path).parents[:-1]]
