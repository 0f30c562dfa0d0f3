"""Responses for visitors, who have no account and never see the cause of a failure."""

import functools
from collections.abc import Callable
from http import HTTPStatus
from typing import Concatenate, ParamSpec

from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import render
from django.utils.cache import get_conditional_response

from rowpress.core.errors import ApiError, NotFoundError, UnavailableError
from rowpress.core.exception_handler import build_error_response, convert_exception
from rowpress.hosting.output_cache import Output
from rowpress.hosting.submission_ids import has_connected_form, insert_submission_id

Parameters = ParamSpec("Parameters")

# Browsers may store a response but must ask again, so that writes and unpublishing show at once.
REVALIDATE = "no-cache"

# Gives a page an opaque origin, so that sites on one host share no storage.
SANDBOX_POLICY = (
    "sandbox allow-scripts allow-forms allow-popups allow-popups-to-escape-sandbox "
    "allow-modals allow-downloads"
)


def build_html_response(
    body: bytes, *, is_sandboxed: bool, status: int = HTTPStatus.OK
) -> HttpResponse:
    headers = {
        "Access-Control-Allow-Origin": "*",
        "Cache-Control": REVALIDATE,
        "X-Content-Type-Options": "nosniff",
    }
    if is_sandboxed:
        headers["Content-Security-Policy"] = SANDBOX_POLICY
    return HttpResponse(insert_submission_id(body), status=status, headers=headers)


def build_output_response(
    request: HttpRequest, output: Output, *, is_sandboxed: bool
) -> HttpResponseBase:
    """Respond with `output`, or with 304 if the visitor already has it."""
    response = build_html_response(output.body, is_sandboxed=is_sandboxed)
    # A 304 would make the browser reuse the submission id of an earlier response.
    if has_connected_form(output.body):
        return response
    response["ETag"] = output.etag
    return get_conditional_response(request, output.etag, response=response) or response


def build_message_page(
    request: HttpRequest, title: str, messages: list[str], status: int = HTTPStatus.OK
) -> HttpResponse:
    return render(
        request, "hosting/message.html", {"title": title, "messages": messages}, status=status
    )


def is_json_preferred(request: HttpRequest) -> bool:
    return request.get_preferred_type(["text/html", "application/json"]) == "application/json"


def handle_visitor_errors(
    view: Callable[Concatenate[HttpRequest, Parameters], HttpResponseBase],
) -> Callable[Concatenate[HttpRequest, Parameters], HttpResponseBase]:
    """Convert the errors of `view` to a plain page, or to the API's JSON if the client asks."""

    @functools.wraps(view)
    def handle_request(
        request: HttpRequest, /, *args: Parameters.args, **kwargs: Parameters.kwargs
    ) -> HttpResponseBase:
        try:
            return view(request, *args, **kwargs)
        except Exception as exception:
            if error := convert_exception(exception):
                return _build_error_response(request, error)
            raise

    return handle_request


def handle_server_error(request: HttpRequest) -> HttpResponse:
    """The handler500 of the hosts that serve only sites."""
    response = _build_error_response(request, UnavailableError())
    response.status_code = HTTPStatus.INTERNAL_SERVER_ERROR
    return response


def _build_error_response(request: HttpRequest, error: ApiError) -> HttpResponse:
    title = "The form was not sent"
    if error.status_code == HTTPStatus.NOT_FOUND:
        title, error = "Page not found", NotFoundError("There is nothing at this address.")
    elif error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR or request.method != "POST":
        title, error = "Page unavailable", UnavailableError()

    response: HttpResponse
    if is_json_preferred(request):
        response = build_error_response(error)
    else:
        field_messages = [
            text for texts in error.details.get("fields", {}).values() for text in texts
        ]
        response = build_message_page(
            request, title, field_messages or [error.message], error.status_code
        )
    for name, value in error.headers.items():
        response[name] = value
    response["Access-Control-Allow-Origin"] = "*"
    return response
