"""HTTP range requests, without which Safari plays no audio or video."""

import re
from http import HTTPStatus

from django.http import HttpRequest, HttpResponse

RANGE_HEADER = re.compile(r"bytes=(?P<first>[0-9]{1,15})-(?P<last>[0-9]{1,15})?")


def apply_byte_range(request: HttpRequest, response: HttpResponse) -> None:
    """Reduce `response` to the one range that `request` gives by its first byte.

    Any other Range header gets the whole content, as RFC 9110 allows.
    """
    response["Accept-Ranges"] = "bytes"
    match = RANGE_HEADER.fullmatch(request.headers.get("Range", ""))
    if match is None or request.headers.get("If-Range") not in {None, response.get("ETag")}:
        return

    size_bytes = len(response.content)
    first, last = int(match["first"]), min(int(match["last"] or size_bytes), size_bytes - 1)
    if first <= last:
        response.status_code = HTTPStatus.PARTIAL_CONTENT
        response.content = response.content[first : last + 1]
        response["Content-Range"] = f"bytes {first}-{last}/{size_bytes}"
