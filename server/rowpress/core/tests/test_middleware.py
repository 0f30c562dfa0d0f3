import gzip

import pytest
from django.http import HttpResponse

from rowpress.core.middleware import compress_text_responses

LARGE_PAGE = (b"1" * 100_000, "text/html", {"ETag": '"hash"'})


async def request_compressed(rf, content, content_type, headers=None, encoding="gzip"):
    async def get_response(request):
        return HttpResponse(content, content_type=content_type, headers=headers)

    return await compress_text_responses(get_response)(rf.get("/", HTTP_ACCEPT_ENCODING=encoding))


@pytest.mark.parametrize("size", [1000, 100_000])
async def test_json_response_is_compressed(rf, size):
    response = await request_compressed(rf, b"1" * size, "application/json")

    assert gzip.decompress(response.content) == b"1" * size


async def test_large_response_is_compressed_once_per_etag(rf, monkeypatch):
    first = await request_compressed(rf, *LARGE_PAGE)
    monkeypatch.delattr("django.middleware.gzip.compress_string")

    second = await request_compressed(rf, *LARGE_PAGE)

    assert (second.content, second.headers) == (first.content, first.headers)


async def test_cached_compression_is_not_sent_to_client_without_gzip(rf):
    await request_compressed(rf, *LARGE_PAGE)

    response = await request_compressed(rf, *LARGE_PAGE, encoding="identity")

    assert response.content == LARGE_PAGE[0]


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
