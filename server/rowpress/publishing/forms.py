"""The rules of a component's form declaration."""

from collections.abc import Iterator, Mapping, Sequence
from html.parser import HTMLParser
from typing import Any

from rowpress.core.errors import InvalidRequestError
from rowpress.publishing.models import Component
from rowpress.publishing.protocol import FormDeclaration, RenderProblem
from rowpress.tables.column_types import FILE_TYPE_NAMES
from rowpress.tables.columns import Column
from rowpress.tables.models import Table

DEFAULT_SUCCESS_MESSAGE = "Thank you. Your submission was received."


def get_form_columns(table: Table, column_ids: Sequence[str], *, field: str) -> list[Column]:
    """Return the columns of `column_ids`, or raise InvalidRequestError on `field`."""
    columns_by_id = table.get_columns_by_id()
    if not columns_by_id.keys() >= set(column_ids):
        raise InvalidRequestError(f'Choose columns of the table "{table.name}".', field=field)
    columns = [columns_by_id[column_id] for column_id in dict.fromkeys(column_ids)]
    for column in columns:
        # A visitor could enter the path of a private file, which a page would print as its URL.
        if column.type in FILE_TYPE_NAMES:
            raise InvalidRequestError(
                f'Visitors cannot fill the file column "{column.name}".', field=field
            )
    return columns


def find_unfillable_columns(form: FormDeclaration, columns: Sequence[Column]) -> Iterator[str]:
    """Yield a message for each of a table's `columns` that makes submissions of `form` fail."""
    for column in columns:
        is_declared = column.id in form["columnIds"]
        if is_declared and column.type in FILE_TYPE_NAMES:
            yield f'Visitors cannot fill the file column "{column.name}".'
        elif not is_declared and column.requires_value:
            yield f'The form lacks the required column "{column.name}", which has no default.'


def find_form_problems(component: Component, catalog: Mapping[str, Any]) -> list[RenderProblem]:
    """Return the reasons for which the form of `component` would refuse or lose visitors' input."""
    form: FormDeclaration | None = component.form
    if form is None:
        return []
    columns = [
        Column.from_json(column)
        for table in catalog["tables"]
        if table["id"] == form["tableId"]
        for column in table["columns"]
    ]
    declared_names = {column.name for column in columns if column.id in form["columnIds"]}
    parser = _FieldNameParser()
    parser.feed(component.html)

    lines_by_message: dict[str, int | None] = dict.fromkeys(find_unfillable_columns(form, columns))
    for name, line in parser.lines_by_name.items():
        if name not in declared_names:
            message = (
                f'The field "{name}" is not a column of the form, so its value would be lost. '
                "Add the column to the form, or change or remove the field's name."
            )
            lines_by_message[message] = line
    return [
        {
            "message": message,
            "source": "html",
            "componentId": str(component.id),
            "componentName": component.name,
            "line": line,
        }
        for message, line in lines_by_message.items()
    ]


class _FieldNameParser(HTMLParser):
    """Collects the field names of the forms that have no action of their own."""

    def __init__(self) -> None:
        super().__init__()
        self.lines_by_name: dict[str, int] = {}
        self._is_in_form = False

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        attributes = dict(attrs)
        name = attributes.get("name")
        if tag == "form":
            has_action = attributes.get("action") not in {None, "", "#"}
            self._is_in_form = not has_action and attributes.get("method") != "dialog"
        elif self._is_in_form and name and "{{" not in name:
            is_field = tag in {"input", "select", "textarea"}
            if is_field and attributes.get("type") != "submit":
                self.lines_by_name.setdefault(name, self.getpos()[0])

    def handle_endtag(self, tag: str) -> None:
        if tag == "form":
            self._is_in_form = False
