from abc import ABC, abstractmethod
from typing import ClassVar, Generic, TypedDict, TypeVar

from rowpress.tables.text_format import TextFormat
from rowpress.tables.values import CellValue

ValueT = TypeVar("ValueT", bound=CellValue)


class ColumnOptions(TypedDict, total=False):
    values: list[str]
    min: float
    max: float
    step: float


class InvalidOptionsError(ValueError):
    """A column's options are unusable. The message is a sentence."""


class ColumnType(ABC, Generic[ValueT]):
    """The rules of one column type for values other than NULL.

    A stored value is what rows and the app's API hold. A user value is what people type and read;
    the two differ for currency only. Every method raises InvalidValueError instead of rounding,
    truncating or guessing.
    """

    name: ClassVar[str]

    def __init__(self, options: ColumnOptions) -> None:
        self.options = options

    def validate_options(self) -> ColumnOptions:
        """Return the options that this type uses, or raise InvalidOptionsError."""
        return {}

    @abstractmethod
    def validate(self, value: object) -> ValueT:
        """Return the normalized form of a stored value."""

    def from_user_value(self, value: object) -> ValueT:
        return self.validate(value)

    def to_user_value(self, value: ValueT) -> CellValue:
        return value

    def parse_text(self, text: str, text_format: TextFormat) -> ValueT | None:
        """Return the stored value that text spells, or None if text is blank."""
        stripped_text = text.strip()
        return self.parse_stripped_text(stripped_text, text_format) if stripped_text else None

    def parse_stripped_text(self, text: str, text_format: TextFormat) -> ValueT:
        return self.validate(text)

    def format_text(self, value: ValueT, text_format: TextFormat) -> str:
        """Return text that parse_text turns back into value."""
        return str(value)
