import pytest

from tests.api.openapi_schema import OPERATIONS
from tests.api.routes import CALLERS, ROUTES, SUCCESS
from tests.api.sample_data import call_route

pytestmark = pytest.mark.django_db


def get_outcome(response):
    return SUCCESS if response.status_code < 300 else response.status_code


@pytest.mark.parametrize("route_name", OPERATIONS)
def test_route_admits_only_the_expected_callers(sample, route_name):
    assert route_name in ROUTES, f"Add an expectation for {route_name} to tests/api/routes.py."
    route = ROUTES[route_name]

    outcomes = {
        caller: get_outcome(
            call_route(sample.build_headers(caller), route_name, route.body, sample.values)
        )
        for caller in CALLERS
    }

    assert outcomes == dict(zip(CALLERS, route.outcomes, strict=True))


def test_every_expectation_names_an_existing_route():
    assert ROUTES.keys() - OPERATIONS.keys() == set()


def test_viewer_is_told_read_only_access(sample):
    response = call_route(
        sample.build_headers("viewer"), "DELETE /tables/{id}", None, sample.values
    )

    assert response.json()["message"] == "Read-only access"
