import gzip

import pytest
from django.http import HttpResponse

from rowpress.core.middleware import compress_text_responses


async def request_compressed(rf, content, content_type):
    async def get_response(request):
        return HttpResponse(content, content_type=content_type)

    return await compress_text_responses(get_response)(rf.get("/", HTTP_ACCEPT_ENCODING="gzip"))


@pytest.mark.parametrize("size", [1000, 100_000])
async def test_json_response_is_compressed(rf, size):
    response = await request_compressed(rf, b"1" * size, "application/json")

    assert gzip.decompress(response.content) == b"1" * size


async def test_binary_response_is_not_compressed(rf):
    response = await request_compressed(rf, b"1" * 1000, "image/jpeg")

    assert "Content-Encoding" not in response


def test_cors_allows_any_origin_without_credentials(client):
    response = client.options(
        "/databases", HTTP_ORIGIN="https://example.com", HTTP_ACCESS_CONTROL_REQUEST_METHOD="POST"
    )

    assert response["Access-Control-Allow-Origin"] == "*"
    assert "Access-Control-Allow-Credentials" not in response


def test_api_response_must_not_be_stored(api_client):
    assert api_client.get("/databases")["Cache-Control"] == "no-store"


def test_response_keeps_its_own_cache_control(client):
    assert client.get("/embed.js")["Cache-Control"] == "public, max-age=3600"
