"""Generates the starting markup of a public form, which the user then edits."""

from collections.abc import Mapping, Sequence
from html import escape

import inflection
from django.template.loader import render_to_string

from rowpress.tables.column_types.text import MAX_VARCHAR_LENGTH
from rowpress.tables.columns import Column
from rowpress.tables.text_format import TextFormat

INPUT_ATTRIBUTES: dict[str, dict[str, object]] = {
    "varchar": {"type": "text", "maxlength": MAX_VARCHAR_LENGTH},
    "int": {"type": "number", "step": 1},
    "number": {"type": "number", "step": "any"},
    "currency": {"type": "number", "step": "0.01"},
    "range": {"type": "range"},
    "date": {"type": "date"},
    "datetime": {"type": "datetime-local"},
    "url": {"type": "url", "placeholder": "https://"},
    "email": {"type": "email", "autocomplete": "email"},
    "tel": {"type": "tel", "autocomplete": "tel"},
}


def generate_form_html(columns: Sequence[Column]) -> str:
    fields = [line for column in columns for line in _build_field(column)]
    return "\n".join(_wrap_lines("form", [*fields, '<button type="submit">Send</button>'])) + "\n"


def get_form_css() -> str:
    return render_to_string("publishing/form.css")


def _build_field(column: Column) -> list[str]:
    label = _escape_text(inflection.humanize(inflection.underscore(column.name)))
    attributes = {"name": column.name, "required": column.requires_value}
    choices = column.options.get("values", [])
    default_value = column.default_value
    # An empty field gets the default too, which spares a datetime its conversion to local time.
    default_text = (
        "" if column.type == "datetime" else column.format_text(default_value, TextFormat())
    )

    match column.type:
        case "bool":
            return [_build_checkbox(column, "true", label, is_checked=default_value is True)]
        case "set":
            default_choices = default_value if isinstance(default_value, list) else []
            checkboxes = [
                _build_checkbox(
                    column, choice, _escape_text(choice), is_checked=choice in default_choices
                )
                for choice in choices
            ]
            return _wrap_lines("fieldset", [f"<legend>{label}</legend>", *checkboxes])
        case "enum":
            options = [
                _build_start_tag("option", {"value": choice, "selected": choice == default_value})
                + f"{_escape_text(choice)}</option>"
                for choice in (choices if default_value else ["", *choices])
            ]
            control = _wrap_lines("select", options, attributes)
        case "text":
            start_tag = _build_start_tag("textarea", {**attributes, "rows": 4})
            control = [f"{start_tag}{_escape_text(default_text)}</textarea>"]
        case _:
            type_attributes = {**INPUT_ATTRIBUTES[column.type], **column.options}
            control = [
                _build_start_tag(
                    "input", {**attributes, **type_attributes, "value": default_text or False}
                )
            ]
    return _wrap_lines("label", [label, *control])


def _build_checkbox(column: Column, value: str, label: str, *, is_checked: bool) -> str:
    attributes = {"name": column.name, "type": "checkbox", "value": value, "checked": is_checked}
    return f'<label class="choice">{_build_start_tag("input", attributes)} {label}</label>'


def _wrap_lines(
    tag: str, lines: Sequence[str], attributes: Mapping[str, object] | None = None
) -> list[str]:
    return [_build_start_tag(tag, attributes or {}), *(f"  {line}" for line in lines), f"</{tag}>"]


def _build_start_tag(tag: str, attributes: Mapping[str, object]) -> str:
    """An attribute whose value is True has no value, and one whose value is False is left out."""
    parts = [
        name if value is True else f'{name}="{_escape_text(str(value))}"'
        for name, value in attributes.items()
        if value is not False
    ]
    return f"<{' '.join([tag, *parts])}>"


def _escape_text(text: str) -> str:
    """Escape `text` for HTML, and for the template that the HTML becomes."""
    return escape(text).replace("{", "&#123;")
