from collections.abc import Mapping
from typing import IO, Any

import orjson
from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from rest_framework.parsers import BaseParser

from rowpress.core.errors import InvalidRequestError

# orjson parses 1,024 levels but serializes only 255.
MAX_JSON_DEPTH = 64


class OrjsonParser(BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(settings.DATA_UPLOAD_MAX_MEMORY_SIZE + 1)
        if len(body) > settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
            raise RequestDataTooBig
        return parse_json(body)


def parse_json(document: bytes) -> Any:
    """Parse `document`, refusing what PostgreSQL cannot store: NaN, lone surrogates and NUL."""
    try:
        data = orjson.loads(document)
    except orjson.JSONDecodeError as error:
        raise InvalidRequestError(f"Invalid JSON: {error}.", code="invalid_json") from error
    _validate_depth(data)
    if rb"\u0000" in document:
        _validate_no_nul_character(data)
    return data


def _validate_depth(data: Any) -> None:
    level = [data]
    for _ in range(MAX_JSON_DEPTH):
        level = [
            item
            for value in level
            if isinstance(value, (dict, list))
            for item in (value.values() if isinstance(value, dict) else value)
        ]
        if not level:
            return
    raise InvalidRequestError(
        f"Invalid JSON: it exceeds {MAX_JSON_DEPTH} levels of nesting.", code="invalid_json"
    )


def _validate_no_nul_character(data: Any) -> None:
    stack: list[tuple[str, Any]] = [("body", data)]
    while stack:
        name, value = stack.pop()
        if isinstance(value, dict):
            stack.extend(value.items())
            stack.extend((name, key) for key in value)
        elif isinstance(value, list):
            stack.extend((name, item) for item in value)
        elif isinstance(value, str) and "\0" in value:
            raise InvalidRequestError(f"{name} must not contain a NUL character.", field=name)
