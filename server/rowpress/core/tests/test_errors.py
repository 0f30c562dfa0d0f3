from unittest.mock import Mock

import pytest
from django.db import OperationalError
from rest_framework.exceptions import ValidationError
from rest_framework.fields import CharField, EmailField, empty

from rowpress.core.exception_handler import convert_validation_error


def post_raw(client, body, content_type="application/json"):
    return client.post("/databases", body, content_type=content_type)


def assert_error(response, status_code, code):
    assert (response.status_code, response.json()["code"]) == (status_code, code)
    assert list(response.json()) == ["code", "message", "details"]


@pytest.mark.parametrize("path", ["/unknown", "/databases/", "/databases/not-a-uuid"])
def test_unknown_route_returns_404(api_client, path):
    assert_error(api_client.get(path), 404, "not_found")


@pytest.mark.parametrize("path", ["/databases", "/members"])
def test_unsupported_method_returns_405(api_client, path):
    assert_error(api_client.delete(path), 405, "method_not_allowed")


@pytest.mark.parametrize(
    "body",
    [b"{", b'{"name": NaN}', rb'{"name": "\ud800"}', b"\xff", b"[" * 65 + b"]" * 65],
    ids=["truncated", "NaN", "lone surrogate", "not UTF-8", "deep nesting"],
)
def test_invalid_json_returns_400(api_client, body):
    assert_error(post_raw(api_client, body), 400, "invalid_json")


@pytest.mark.parametrize("body", [b"null", b"[]", b"1", b'"text"'])
def test_body_that_is_not_an_object_returns_400(api_client, body):
    assert_error(post_raw(api_client, body), 400, "invalid_request")


def test_nul_character_is_refused_with_the_field_name(api_client):
    response = api_client.post("/databases", {"name": "Shop", "values": {"note": ["a\0"]}})

    assert response.json()["message"] == "note must not contain a NUL character."


def test_text_that_spells_a_nul_escape_is_accepted(api_client):
    assert api_client.post("/databases", {"name": r"\u0000"}).json()["name"] == r"\u0000"


def test_oversized_body_returns_413_with_the_limit(api_client, settings):
    settings.DATA_UPLOAD_MAX_MEMORY_SIZE = 1024**2

    response = api_client.post("/databases", {"name": "x" * 1024**2})

    assert_error(response, 413, "too_large")
    assert response.json()["message"] == "The request exceeds 1 MB."


def test_unsupported_content_type_returns_415(api_client):
    assert_error(post_raw(api_client, "Shop", "text/plain"), 415, "unsupported_media_type")


@pytest.mark.parametrize(
    ("exception", "status_code", "code"),
    [(OperationalError("secret"), 503, "unavailable"), (KeyError("secret"), 500, "server_error")],
)
def test_server_failure_hides_its_cause(api_client, monkeypatch, exception, status_code, code):
    monkeypatch.setattr("rowpress.databases.lifecycle.create_database", Mock(side_effect=exception))
    api_client.raise_request_exception = False

    response = api_client.post("/databases", {"name": "Shop"})

    assert_error(response, status_code, code)
    assert b"secret" not in response.content


def test_health_check_names_an_unreachable_postgresql(api_client, monkeypatch):
    connection = Mock(cursor=Mock(side_effect=OperationalError))
    monkeypatch.setattr("rowpress.core.views.connection", connection)

    response = api_client.get("/health")

    assert_error(response, 503, "unavailable")
    assert "cannot reach its PostgreSQL database" in response.json()["message"]


def test_nested_field_errors_have_dotted_names():
    error = convert_validation_error(ValidationError({"pages": [{}, {"headHtml": ["Too long."]}]}))

    assert error.message == "Head html: Too long."
    assert error.details == {"fields": {"pages.1.headHtml": ["Too long."]}}


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        (CharField(max_length=2), "abc", "Use at most 2 characters."),
        (CharField(min_length=2), "a", "Use at least 2 characters."),
        (CharField(), "", "A value is required."),
        (CharField(), None, "A value is required."),
        (CharField(), empty, "A value is required."),
        (EmailField(), "ada", "Enter an e-mail address, such as name@example.com."),
    ],
)
def test_default_validation_message_is_reworded(field, value, expected_message):
    with pytest.raises(ValidationError) as raised:
        field.run_validation(value)

    assert convert_validation_error(raised.value).message == expected_message
