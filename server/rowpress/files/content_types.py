"""Classifies content that is not a raster image."""

import mimetypes
from io import BytesIO
from pathlib import PurePosixPath
from xml.etree import ElementTree

SVG_MIME_TYPE = "image/svg+xml"

_SVG_ROOT_TAG = "{http://www.w3.org/2000/svg}svg"
# A new MimeTypes instance ignores the host's tables, so that every server gives the same result.
_MIME_TYPES_BY_SUFFIX = mimetypes.MimeTypes().types_map[True] | {
    ".flac": "audio/flac",
    ".ics": "text/calendar",
    ".js": "text/javascript",
    ".m4a": "audio/mp4",
    ".m4v": "video/mp4",
    ".md": "text/markdown",
    ".mjs": "text/javascript",
    ".ogg": "audio/ogg",
    ".otf": "font/otf",
    ".ttf": "font/ttf",
    ".woff": "font/woff",
    ".woff2": "font/woff2",
}


def get_mime_type(path: str, *, is_text: bool) -> str:
    """Return the type of the non-image file at `path`. An image suffix is not trusted."""
    mime_type = _MIME_TYPES_BY_SUFFIX.get(PurePosixPath(path).suffix.lower())
    if mime_type is None or mime_type.startswith("image/"):
        return "text/plain" if is_text else "application/octet-stream"
    return mime_type


def is_utf8_text(content: bytes) -> bool:
    try:
        return "\0" not in content.decode()
    except UnicodeDecodeError:
        return False


def is_svg_image(content: bytes) -> bool:
    try:
        _, root_element = next(ElementTree.iterparse(BytesIO(content), events=["start"]))
    except (ElementTree.ParseError, LookupError, ValueError):
        return False
    return bool(root_element.tag == _SVG_ROOT_TAG)
