"""A backup refers to objects by name, because a restore gives them new ids."""

from collections.abc import Mapping
from typing import TypeVar

from rowpress.backups.errors import InvalidBackupError

ValueT = TypeVar("ValueT")


def resolve_name(values_by_name: Mapping[str, ValueT], name: object, *, kind: str) -> ValueT:
    if not isinstance(name, str) or name not in values_by_name:
        raise InvalidBackupError(f'The {kind} "{name}" is not in the backup.')
    return values_by_name[name]
