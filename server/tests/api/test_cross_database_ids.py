"""An id from another database is refused, even though the caller owns both databases."""

import re

import pytest

from tests.api.routes import COMPONENT, INSERTION, ROUTES, TABLE, TABLE_UPDATE
from tests.api.sample_data import SampleData, call_route

pytestmark = pytest.mark.django_db

REFUSAL_STATUS_CODES = {400, 404, 409}

# A `$target.` value comes from the request's own database or, to be refused, from the other one.
FORM = {"tableId": "$target.tables", "columnIds": ["$target.columns"]}
REFERENCE = {"tableId": "$target.referenced_table", "columnId": "$target.referenced_column"}
REFERENCE_COLUMNS = [{"name": "code", "type": "int", "reference": REFERENCE}]
CUSTOM_COLUMNS = [{"name": "code", "type": "int", "customTypeId": "$target.types"}]


def build_batch(**change):
    return {"batchId": "$unused_id", "changes": [{**INSERTION, **change}]}


BODY_CASES = [
    ("POST /databases/{id}/batch", build_batch(tableId="$target.tables")),
    ("POST /databases/{id}/batch", build_batch(operation="update", rowId="$target.rows")),
    (
        "POST /databases/{id}/batch",
        build_batch(operation="delete", rowId="$target.rows", values={}),
    ),
    ("POST /databases/{id}/batch", build_batch(values={"recipe": "$target.file_path"})),
    ("POST /databases/{id}/operations/{operationId}/undo", {"rowId": "$target.rows"}),
    ("POST /tables", {**TABLE, "columns": REFERENCE_COLUMNS}),
    ("POST /tables", {**TABLE, "columns": CUSTOM_COLUMNS}),
    ("PUT /tables/{id}", {**TABLE_UPDATE, "columns": REFERENCE_COLUMNS}),
    ("PUT /tables/{id}", {**TABLE_UPDATE, "columns": CUSTOM_COLUMNS}),
    ("POST /tables/{id}/migration-preview", {**TABLE_UPDATE, "columns": REFERENCE_COLUMNS}),
    ("POST /tables/{id}/form-html", {"columnIds": ["$target.columns"]}),
    ("POST /csv-imports/{id}/preview", {"tableId": "$target.tables"}),
    ("POST /csv-imports/{id}/commit", {"tableId": "$target.tables"}),
    ("POST /components", {**COMPONENT, "queryId": "$target.queries"}),
    ("POST /components", {**COMPONENT, "form": FORM}),
    ("PATCH /components/{id}", {"queryId": "$target.queries"}),
    ("PATCH /components/{id}", {"form": FORM}),
    ("PATCH /components/{id}", {"form": {**FORM, "tableId": "$tables"}}),
    ("POST /keys", {"databaseId": "$databases", "tableIds": ["$target.tables"]}),
    *[
        (name, {**route.body, "databaseId": "$target.databases"})
        for name, route in ROUTES.items()
        if re.match("(PUT|PATCH) /(?!account|databases)", name)
    ],
]

PATH_CASES = [
    ("GET /databases/{id}/tables/{tableId}/rows", ["tables"]),
    ("GET /databases/{id}/tables/{tableId}/rows/{rowId}", ["tables", "rows"]),
    ("GET /databases/{id}/tables/{tableId}/rows/{rowId}", ["rows"]),
    ("GET /tables/{id}/columns/{columnId}/choices", ["columns"]),
    ("POST /databases/{id}/operations/{operationId}/undo", ["operations"]),
]


@pytest.fixture(scope="module")
def other_sample(sample):
    return SampleData(sample.database.owner, "other")


@pytest.fixture(scope="module")
def headers(sample):
    return sample.build_headers("owner")


@pytest.mark.parametrize(("route_name", "body"), BODY_CASES)
def test_foreign_id_in_the_body_is_refused(sample, other_sample, headers, route_name, body):
    def send_request(target):
        target_values = {f"target.{key}": value for key, value in target.values.items()}
        return call_route(headers, route_name, body, sample.values | target_values)

    assert send_request(sample).status_code < 300
    assert send_request(other_sample).status_code in REFUSAL_STATUS_CODES


@pytest.mark.parametrize(("route_name", "foreign_collections"), PATH_CASES)
def test_foreign_id_in_the_path_returns_404(
    sample, other_sample, headers, route_name, foreign_collections
):
    values = sample.values | {name: other_sample.values[name] for name in foreign_collections}

    assert call_route(headers, route_name, ROUTES[route_name].body, values).status_code == 404
