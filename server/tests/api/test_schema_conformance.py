"""Sends seeded, generated requests to every route. Set API_EXAMPLE_COUNT for a longer run."""

import os

import pytest
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode, checks

from tests.api.openapi_schema import OPERATIONS
from tests.api.routes import ROUTES
from tests.api.sample_data import get_path_parameters, resolve_placeholders, roll_back_changes

pytestmark = pytest.mark.django_db

EXAMPLE_COUNT = int(os.environ.get("API_EXAMPLE_COUNT", "10"))
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
SAMPLE_KEYS_BY_FIELD = {
    "databaseId": "databases",
    "tableId": "tables",
    "table": "table_name",
    "queryId": "queries",
}


@pytest.fixture(autouse=True)
def _keep_connection_open():
    """Stop WSGI requests from closing the test's connection, as Django's test client does."""
    for signal in [request_started, request_finished]:
        signal.disconnect(close_old_connections)
    yield
    for signal in [request_started, request_finished]:
        signal.connect(close_old_connections)


def replace_ids(data, values):
    """Replace generated ids with those of the sample data, since a random id only gives 404."""
    if isinstance(data, list):
        return [replace_ids(item, values) for item in data]
    if isinstance(data, dict):
        ids = {key: values[name] for key, name in SAMPLE_KEYS_BY_FIELD.items() if key in data}
        return {key: replace_ids(item, values) for key, item in data.items()} | ids
    return data


def call_and_validate(case, sample):
    caller = ROUTES[case.operation.label].get_authorized_caller()
    # The WSGI transport does not decompress responses.
    headers = {**sample.build_headers(caller), "Accept-Encoding": "identity"}
    with roll_back_changes():
        return case.call_and_validate(headers=headers, checks=CHECKS)


@pytest.mark.parametrize("route_name", ROUTES)
def test_response_to_a_valid_request_matches_the_schema(sample, route_name):
    operation = OPERATIONS[route_name]
    route = ROUTES[route_name]
    body = resolve_placeholders(route.body, sample.values)
    case = operation.Case(
        path_parameters=get_path_parameters(operation.path, sample.values),
        query={"databaseId": sample.values["databases"]},
        **({} if body is None else {"body": body}),
    )

    assert call_and_validate(case, sample).status_code < 300


def has_generated_input(operation):
    return bool(operation.body) or any(item.name != "databaseId" for item in operation.query)


@pytest.mark.parametrize(
    "route_name", [name for name, operation in OPERATIONS.items() if has_generated_input(operation)]
)
def test_response_to_a_generated_request_matches_the_schema(sample, route_name):
    operation = OPERATIONS[route_name]
    valid_cases, invalid_cases = (
        operation.as_strategy(
            mode, path_parameters=get_path_parameters(operation.path, sample.values)
        )
        for mode in [GenerationMode.POSITIVE, GenerationMode.NEGATIVE]
    )

    @seed(1)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        deadline=None,
        database=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(valid_cases | invalid_cases)
    def check_case(case):
        case.query = replace_ids(case.query, sample.values)
        case.body = replace_ids(case.body, sample.values)
        call_and_validate(case, sample)

    check_case()
