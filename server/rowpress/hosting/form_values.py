"""Converts the text that a visitor submits to the stored values of a form's columns."""

from collections.abc import Mapping
from typing import Self
from zoneinfo import ZoneInfo

from django.http import QueryDict

from rowpress.core.errors import InvalidRequestError
from rowpress.databases.models import Database
from rowpress.tables.column_types import FREE_TEXT_TYPE_NAMES
from rowpress.tables.columns import Column
from rowpress.tables.text_format import (
    DecimalSeparator,
    TextFormat,
    detect_decimal_separator,
    get_locale_decimal_separator,
)
from rowpress.tables.values import CellValue, InvalidValueError


class SubmissionRefusedError(InvalidRequestError):
    code = "submission_refused"
    message = "This form cannot accept submissions at the moment."

    @classmethod
    def from_rules(cls, rules_by_field_name: Mapping[str, str]) -> Self:
        """Each rule completes a sentence about its field, as "is required" does."""
        fields = {name: [f'"{name}" {rule}.'] for name, rule in rules_by_field_name.items()}
        return cls(
            f"The form was not sent. Check: {', '.join(fields)}.", details={"fields": fields}
        )


def parse_form_values(
    data: QueryDict, columns_by_field_name: Mapping[str, Column], database: Database
) -> dict[str, CellValue]:
    """Return the values by current column name. An empty field is left out, to get its default."""
    values: dict[str, CellValue] = {}
    broken_rules: dict[str, str] = {}
    for field_name, column in columns_by_field_name.items():
        try:
            value = _parse_field(column, data.getlist(field_name), database)
            if value is not None or column.requires_value:
                values[column.name] = column.validate(value)
        except InvalidValueError as error:
            broken_rules[field_name] = str(error)
    if broken_rules:
        raise SubmissionRefusedError.from_rules(broken_rules)
    return values


def _parse_field(column: Column, texts: list[str], database: Database) -> CellValue:
    # Browsers send nothing for an unchecked checkbox.
    if column.type == "set":
        choices = [text for text in texts if text]
        return None if not choices and column.requires_value else choices
    if column.type == "bool" and not texts:
        return False
    text = _merge_texts(column, texts)
    text_format = TextFormat(
        decimal_separator=_choose_decimal_separator(column, text, database.locale),
        time_zone=ZoneInfo(database.time_zone),
    )
    return column.parse_text(text, text_format)


def _merge_texts(column: Column, texts: list[str]) -> str:
    """Return the value of the fields that share a name. Only free text can hold several."""
    filled_texts = [text.replace("\r\n", "\n").strip() for text in texts if text.strip()]
    if column.type in FREE_TEXT_TYPE_NAMES:
        return ", ".join(filled_texts)
    # A checked checkbox overrides the hidden field that precedes it with the value "false".
    if column.type != "bool" and len(set(filled_texts)) > 1:
        raise InvalidValueError("must have only one value")
    return filled_texts[-1] if filled_texts else ""


def _choose_decimal_separator(column: Column, text: str, locale: str) -> DecimalSeparator:
    """`locale` decides if `text` has two readings, as "1,500" and "1.500" do."""
    if separator := detect_decimal_separator([text]):
        return separator
    # A number input sends a decimal point in every locale, and these types take three decimals.
    if "." in text and column.type in {"number", "range"}:
        return "."
    return get_locale_decimal_separator(locale)
