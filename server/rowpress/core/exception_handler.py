"""Converts every exception to a `{code, message, details}` response."""

import logging
import math
import re
import sys
from collections.abc import Iterator
from typing import Any, cast

import inflection
from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.db import OperationalError, connection
from django.db.backends.postgresql.base import DatabaseWrapper
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings

from rowpress.core.errors import (
    ApiError,
    InvalidRequestError,
    NotFoundError,
    RateLimitError,
    TooLargeError,
    UnauthenticatedError,
    UnavailableError,
)

logger = logging.getLogger(__name__)

# DRF's default messages, and what users see instead. An error's code does not carry the limit.
PLAIN_MESSAGES_BY_PATTERN = {
    r"Ensure this field has no more than (\d+) characters\.": r"Use at most \1 characters.",
    r"Ensure this field has at least (\d+) characters\.": r"Use at least \1 characters.",
    r"This field (is required|may not be blank|may not be null)\.": "A value is required.",
    r"Enter a valid email address\.": "Enter an e-mail address, such as name@example.com.",
}


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Return None for an unexpected `exception`, so that Django logs it and calls handler500."""
    error = convert_exception(exception)
    if error is None:
        return None
    return Response(error.to_dict(), status=error.status_code, headers=error.headers)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(convert_exception(exception) or InvalidRequestError())


def handle_unknown_route(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(NotFoundError("There is nothing at this address."))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    # Django does not pass the exception to this handler.
    return build_error_response(convert_exception(sys.exception()) or ApiError())


def build_error_response(error: ApiError) -> JsonResponse:
    """Build the response to `error` for a view that does not use DRF."""
    return JsonResponse(error.to_dict(), status=error.status_code, headers=error.headers)


def convert_exception(exception: BaseException | None) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.ValidationError():
            return convert_validation_error(exception)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return UnauthenticatedError()
        case Http404() | exceptions.NotFound():
            return NotFoundError()
        case exceptions.Throttled():
            wait_seconds = math.ceil(getattr(exception, "wait", None) or 1)
            return RateLimitError(str(exception.detail), retry_after_seconds=wait_seconds)
        case exceptions.APIException():
            error = ApiError(str(exception.detail), code=exception.default_code)
            error.status_code = exception.status_code
            return error
        case RequestDataTooBig():
            megabytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE // 1024**2
            return TooLargeError(f"The request exceeds {megabytes} MB.")
        case OperationalError():
            logger.error("PostgreSQL is unavailable.", exc_info=exception)
            # A host that fails without closing its sockets breaks the other pooled connections too.
            cast(DatabaseWrapper, connection).pool.check()
            return UnavailableError("The server cannot reach its PostgreSQL database. Try again.")
    return None


def convert_validation_error(exception: exceptions.ValidationError) -> InvalidRequestError:
    """Use the first message as the summary, and list all of them by dotted field path."""
    messages = list(_flatten_messages(exception.detail, path=()))
    fields: dict[str, list[str]] = {}
    for path, message in messages:
        if path:
            fields.setdefault(".".join(path), []).append(message)

    first_path, summary = messages[0]
    field_names = [segment for segment in first_path if not segment.isdigit()]
    if field_names:
        summary = f"{inflection.humanize(inflection.underscore(field_names[-1]))}: {summary}"
    return InvalidRequestError(summary, details={"fields": fields})


def _flatten_messages(detail: Any, path: tuple[str, ...]) -> Iterator[tuple[tuple[str, ...], str]]:
    if isinstance(detail, dict):
        for key, item in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from _flatten_messages(item, (*path, str(key)) if is_field else path)
    elif isinstance(detail, list):
        for index, item in enumerate(detail):
            yield from _flatten_messages(
                item, path if isinstance(item, str) else (*path, str(index))
            )
    else:
        yield path, _reword_message(str(detail))


def _reword_message(message: str) -> str:
    for pattern, plain_message in PLAIN_MESSAGES_BY_PATTERN.items():
        if match := re.fullmatch(pattern, message):
            return match.expand(plain_message)
    return message
