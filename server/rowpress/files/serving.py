import posixpath

from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.utils.cache import get_conditional_response, set_response_etag
from django.utils.http import content_disposition_header

from rowpress.files.byte_ranges import apply_byte_range
from rowpress.files.images import THUMBNAIL_MIME_TYPE
from rowpress.files.models import FileEntry
from rowpress.files.storage import Variant, read_content

# The sandbox gives an uploaded HTML or SVG document an opaque origin and disables its scripts.
SANDBOX_HEADERS = {
    "Access-Control-Allow-Origin": "*",
    "Content-Security-Policy": "sandbox",
    "X-Content-Type-Options": "nosniff",
}


def serve_file(
    request: HttpRequest,
    entry: FileEntry,
    *,
    cache_control: str,
    variant: Variant = "content",
    content: bytes | None = None,
) -> HttpResponseBase:
    """Respond with the stored bytes of `entry`, or with `content` instead. Checks no permission."""
    response = HttpResponse(
        read_content(entry, variant) if content is None else content,
        content_type=_get_content_type(entry, variant),
        headers={**SANDBOX_HEADERS, "Cache-Control": cache_control},
    )
    if disposition := content_disposition_header(False, posixpath.basename(entry.path)):
        response["Content-Disposition"] = disposition
    set_response_etag(response)
    # Text is compressed afterwards, which would invalidate the offsets of a range.
    if not entry.is_text:
        apply_byte_range(request, response)
    response["Content-Length"] = len(response.content)
    return get_conditional_response(request, response.get("ETag"), response=response) or response


def _get_content_type(entry: FileEntry, variant: Variant) -> str:
    if variant == "thumbnail":
        return THUMBNAIL_MIME_TYPE
    return f"{entry.mime_type}; charset=utf-8" if entry.is_text else entry.mime_type
