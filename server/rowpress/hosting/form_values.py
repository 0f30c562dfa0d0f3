"""Converts the text that a visitor submits to the stored values of a form's columns."""

from collections.abc import Mapping
from typing import Self
from zoneinfo import ZoneInfo

from django.http import QueryDict

from rowpress.core.errors import InvalidRequestError
from rowpress.tables.columns import Column
from rowpress.tables.text_format import TextFormat, detect_decimal_separator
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
    data: QueryDict, columns_by_field_name: Mapping[str, Column], time_zone: str
) -> dict[str, CellValue]:
    """Return the values by current column name. An empty field is left out, to get its default."""
    values: dict[str, CellValue] = {}
    broken_rules: dict[str, str] = {}
    for field_name, column in columns_by_field_name.items():
        try:
            value = _parse_field(column, data.getlist(field_name), ZoneInfo(time_zone))
            if value is not None or column.requires_value:
                values[column.name] = column.validate(value)
        except InvalidValueError as error:
            broken_rules[field_name] = str(error)
    if broken_rules:
        raise SubmissionRefusedError.from_rules(broken_rules)
    return values


def _parse_field(column: Column, texts: list[str], time_zone: ZoneInfo) -> CellValue:
    # Browsers send nothing for an unchecked checkbox.
    if column.type == "set":
        choices = [text for text in texts if text]
        return None if not choices and column.requires_value else choices
    if column.type == "bool" and not texts:
        return False
    text = texts[-1].replace("\r\n", "\n").strip() if texts else ""
    # A number input always sends a decimal point, but a text input sends what was typed.
    text_format = TextFormat(
        decimal_separator=detect_decimal_separator([text]) or ".", time_zone=time_zone
    )
    return column.parse_text(text, text_format)
