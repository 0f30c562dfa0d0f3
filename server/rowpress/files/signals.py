from dataclasses import dataclass
from typing import Literal

from django.dispatch import Signal


@dataclass(frozen=True)
class FileDependent:
    kind: Literal["component", "site"]
    name: str


# Arguments: `database` and `entries`, a list of FileEntry. A receiver returns list[FileDependent].
file_dependents_requested = Signal()

# Argument: `directory`, at its new path. Its files have moved without a `post_save`.
directory_moved = Signal()
