import pytest

from rowpress.publishing.form_html import generate_form_html
from rowpress.tables.column_types import COLUMN_TYPES, FILE_TYPE_NAMES
from rowpress.tables.columns import Column


def test_route_returns_labelled_fields_and_their_css(api_client, bookings):
    column_ids = [bookings.find_column("name").id]

    body = api_client.post(f"/tables/{bookings.id}/form-html", {"columnIds": column_ids}).json()

    assert body["html"].splitlines() == [
        "<form>",
        "  <label>",
        "    Name",
        '    <input name="name" required type="text" maxlength="255">',
        "  </label>",
        '  <button type="submit">Send</button>',
        "</form>",
    ]
    assert body["css"].startswith("form {")


@pytest.mark.parametrize("type_name", sorted(COLUMN_TYPES.keys() - FILE_TYPE_NAMES))
def test_every_type_that_visitors_can_fill_has_a_field(type_name):
    options = {"values": ["a"]} if type_name in {"enum", "set"} else {}

    assert 'name="answer"' in generate_form_html([Column("answer", type_name, options=options)])


@pytest.mark.parametrize(
    ("column", "expected"),
    [
        (Column("party_size", "int"), "Party size"),
        (Column("tip", "currency", default_value=150), 'step="0.01" value="1.50"'),
        (
            Column("seats", "int", required=True, default_value=0),
            'name="seats" type="number" step="1" value="0"',
        ),
        (
            Column("stars", "range", options={"min": 0, "max": 5, "step": 1}),
            'min="0" max="5" step="1"',
        ),
        (
            Column("news", "bool", required=True, default_value=True),
            'type="checkbox" value="true" checked>',
        ),
        (Column("area", "enum", options={"values": ["in"]}), '<option value=""></option>'),
        (
            Column("area", "enum", options={"values": ['"{{> a}}']}),
            'value="&quot;&#123;&#123;&gt; a}}"',
        ),
    ],
)
def test_field_follows_the_columns_definition(column, expected):
    assert expected in generate_form_html([column])
