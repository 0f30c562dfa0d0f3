import orjson

from rowpress.tables.column_types.base import (
    ColumnOptions,
    ColumnType,
    InvalidOptionsError,
    ValueT,
)
from rowpress.tables.column_types.text import MAX_VARCHAR_LENGTH
from rowpress.tables.text_format import TextFormat
from rowpress.tables.values import InvalidValueError

MAX_CHOICE_COUNT = 500
MAX_CHOICES_IN_MESSAGE = 10

BOOLEAN_SPELLINGS = {
    **dict.fromkeys(["true", "yes", "on", "1", "y", "t", "wahr", "vrai", "verdadero"], True),
    **dict.fromkeys(["false", "no", "off", "0", "n", "f", "falsch", "faux", "falso"], False),
}


class BoolType(ColumnType[bool]):
    name = "bool"

    def validate(self, value: object) -> bool:
        if not isinstance(value, bool):
            raise InvalidValueError("must be true or false")
        return value

    def parse_stripped_text(self, text: str, text_format: TextFormat) -> bool:
        return self.validate(BOOLEAN_SPELLINGS.get(text.lower()))

    def format_text(self, value: bool, text_format: TextFormat) -> str:
        return "true" if value else "false"


class ChoiceType(ColumnType[ValueT]):
    def __init__(self, options: ColumnOptions) -> None:
        super().__init__(options)
        self.choices = options.get("values", [])

    def validate_options(self) -> ColumnOptions:
        if not 1 <= len(self.choices) <= MAX_CHOICE_COUNT:
            raise InvalidOptionsError(f"List between 1 and {MAX_CHOICE_COUNT} values.")
        if len(set(self.choices)) != len(self.choices):
            raise InvalidOptionsError("List each value only once.")
        for choice in self.choices:
            if choice != choice.strip() or not 1 <= len(choice) <= MAX_VARCHAR_LENGTH:
                raise InvalidOptionsError(
                    f"Each value needs 1 to {MAX_VARCHAR_LENGTH} characters, "
                    "with no space at either end."
                )
        return {"values": self.choices}

    def describe_choices(self) -> str:
        listed_choices = ", ".join(self.choices[:MAX_CHOICES_IN_MESSAGE])
        unlisted_count = len(self.choices) - MAX_CHOICES_IN_MESSAGE
        return (
            f"{listed_choices} and {unlisted_count} more" if unlisted_count > 0 else listed_choices
        )


class EnumType(ChoiceType[str]):
    name = "enum"

    def validate(self, value: object) -> str:
        if not isinstance(value, str) or value not in self.choices:
            raise InvalidValueError(f"must be one of: {self.describe_choices()}")
        return value


class SetType(ChoiceType[list[str]]):
    name = "set"

    def validate(self, value: object) -> list[str]:
        if (
            not isinstance(value, list)
            or len(value) > MAX_CHOICE_COUNT
            or any(item not in self.choices for item in value)
        ):
            raise InvalidValueError(f"must be a list of values from: {self.describe_choices()}")
        return list(dict.fromkeys(value))

    def parse_stripped_text(self, text: str, text_format: TextFormat) -> list[str]:
        if text in self.choices:
            return [text]
        try:
            items = orjson.loads(text)
        except orjson.JSONDecodeError:
            items = [item.strip() for item in text.split(",")]
        return self.validate(items)

    def format_text(self, value: list[str], text_format: TextFormat) -> str:
        """Return the items separated by commas, or as a JSON array where that is ambiguous."""
        has_comma_in_choice = any("," in choice for choice in self.choices)
        if not value or (len(value) > 1 and has_comma_in_choice):
            return orjson.dumps(value).decode()
        return ", ".join(value)
