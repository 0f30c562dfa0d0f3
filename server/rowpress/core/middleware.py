import hashlib
from collections.abc import Awaitable, Callable

from asgiref.sync import sync_to_async
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.middleware.gzip import GZipMiddleware
from django.utils.decorators import async_only_middleware

from rowpress.core.cache import get_cached, set_cached

AsyncHandler = Callable[[HttpRequest], Awaitable[HttpResponseBase]]

TEXT_CONTENT_TYPES = ("text/", "application/json", "application/javascript", "image/svg+xml")
# Up to this size, compressing on the event loop takes less time than a thread switch.
MAX_INLINE_COMPRESSION_BYTES = 32 * 1024
COMPRESSION_HEADER_NAMES = ["Content-Encoding", "Content-Length", "ETag", "Vary"]
CACHE_TIMEOUT_SECONDS = 60


@async_only_middleware
def compress_text_responses(get_response: AsyncHandler) -> AsyncHandler:
    """Apply Django's gzip compression, except to streamed and binary responses."""
    compress_response = GZipMiddleware(get_response).process_response

    def compress_large_response(request: HttpRequest, response: HttpResponse) -> HttpResponseBase:
        """Cache the result for a response with an ETag, as such a response is sent repeatedly."""
        etag = response.get("ETag")
        if etag is None or "gzip" not in request.headers.get("Accept-Encoding", ""):
            return compress_response(request, response)
        cache_key = f"gzip:{etag}:{hashlib.sha256(response.content).hexdigest()}"
        if cached := get_cached(cache_key):
            response.content, headers = cached
            for name, value in headers.items():
                response[name] = value
        elif compress_response(request, response).has_header("Content-Encoding"):
            headers = {name: response[name] for name in COMPRESSION_HEADER_NAMES}
            set_cached(cache_key, (response.content, headers), CACHE_TIMEOUT_SECONDS)
        return response

    async def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = await get_response(request)
        content_type = response.get("Content-Type", "")
        if not isinstance(response, HttpResponse) or not content_type.startswith(
            TEXT_CONTENT_TYPES
        ):
            return response
        if len(response.content) <= MAX_INLINE_COMPRESSION_BYTES:
            return compress_response(request, response)
        return await sync_to_async(compress_large_response)(request, response)

    return handle_request


@async_only_middleware
def set_default_cache_control(get_response: AsyncHandler) -> AsyncHandler:
    """Keep responses out of a phone's HTTP cache, where they would outlast sign-out."""

    async def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = await get_response(request)
        response.headers.setdefault("Cache-Control", "no-store")
        return response

    return handle_request
