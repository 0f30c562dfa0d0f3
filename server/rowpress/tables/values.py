"""The values that a cell can hold."""

from typing import TypeAlias

CellValue: TypeAlias = bool | int | float | str | list[str] | None

# Cells keyed by column id in storage, and by column name in the API.
Cells: TypeAlias = dict[str, CellValue]


class InvalidValueError(ValueError):
    """A value breaks a column's rule. The message is a predicate, as in "must be an integer"."""


class AmbiguousDateError(InvalidValueError):
    """The day and month of a date can be swapped, and no date order is given."""
