from uuid import uuid4

import pytest

from rowpress.core.errors import ConflictError
from rowpress.tables.signals import Dependent, dependents_requested, schema_changing
from rowpress.tables.tests.factories import insert_rows, read_values, set_columns


@pytest.fixture
def connect_receiver():
    connections = []

    def add_receiver(signal, receiver):
        signal.connect(receiver)
        connections.append((signal, receiver))

    yield add_receiver
    for signal, receiver in connections:
        signal.disconnect(receiver)


@pytest.fixture
def preview_columns(api_client, dishes):
    def post_preview(*columns):
        body = {"version": dishes.version, "columns": columns}
        return api_client.post(f"/tables/{dishes.id}/migration-preview", body).json()

    return post_preview


def test_preview_saves_nothing(preview_columns, dishes, tea):
    preview_columns(dishes.columns[0])

    assert read_values(dishes) == [tea["values"]]
    assert dishes.version == 1


def test_preview_lists_the_values_that_a_drop_removes(preview_columns, dishes):
    insert_rows(dishes, [{"name": "Tea", "price": 250}, {"name": "Bun"}])

    impact = preview_columns(dishes.columns[0])

    assert impact["droppedColumns"] == [
        {"name": "price", "valueCount": 1, "sampleValues": ["2.50"]}
    ]


def test_preview_shows_sample_conversions(preview_columns, dishes, tea):
    impact = preview_columns(dishes.columns[2] | {"type": "currency"})

    assert impact["convertedColumns"][0]["samples"] == [{"before": "8", "after": "8.00"}]


def test_preview_lists_failing_rows(preview_columns, dishes, tea):
    impact = preview_columns(dishes.columns[1] | {"type": "int"})

    assert impact["failingRows"] == [
        {
            "rowId": tea["id"],
            "rowNumber": 1,
            "rowLabel": "Tea",
            "columnName": "price",
            "value": "2.50",
            "message": 'Column "price" must be an integer.',
        }
    ]


def test_preview_reports_ambiguous_dates(preview_columns, dishes):
    insert_rows(dishes, [{"name": "03/04/2027"}])

    assert preview_columns(dishes.columns[0] | {"type": "date"})["hasAmbiguousDates"] is True


def test_preview_lists_a_custom_view_that_uses_a_renamed_column(preview_columns, dishes):
    set_columns(dishes, dishes.get_columns(), custom_html="{{#rows}}{{ name }}{{/rows}}")

    [dependent] = preview_columns(dishes.columns[0] | {"name": "title"})["dependents"]

    assert dependent["reason"] == 'Its custom view uses the column "name".'


def test_signal_carries_the_dropped_columns_and_the_new_schema(
    preview_columns, dishes, connect_receiver
):
    changes = []
    connect_receiver(dependents_requested, lambda change, **kwargs: changes.append(change) or [])

    preview_columns(*dishes.columns[:2])

    assert changes[0].dropped_column_ids == {dishes.columns[2]["id"]}
    assert changes[0].new_schema["columns"] == dishes.columns[:2]


def test_deletion_preview_lists_the_dependents_from_receivers(api_client, dishes, connect_receiver):
    dependent = Dependent("query", uuid4(), "Menu", "It reads this table.")
    connect_receiver(dependents_requested, lambda **kwargs: [dependent])

    impact = api_client.get(f"/tables/{dishes.id}/deletion-preview").json()

    assert [(item["kind"], item["name"]) for item in impact["dependents"]] == [("query", "Menu")]


@pytest.mark.parametrize("method", ["put", "delete"])
def test_receiver_can_refuse_a_schema_change(api_client, dishes, tea, connect_receiver, method):
    def refuse_change(**kwargs):
        raise ConflictError("A live site uses this column.")

    connect_receiver(schema_changing, refuse_change)

    body = {"version": 1, "columns": dishes.columns[:1]}
    response = getattr(api_client, method)(f"/tables/{dishes.id}", body)

    assert response.status_code == 409
    assert read_values(dishes) == [tea["values"]]
