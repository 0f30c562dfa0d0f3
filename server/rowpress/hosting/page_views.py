from contextlib import suppress
from http import HTTPStatus

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponseBase, HttpResponseRedirect
from django.utils.encoding import escape_uri_path
from django.views.decorators.http import require_http_methods

from rowpress.core.errors import UnavailableError
from rowpress.hosting.addresses import build_site_origin, find_subdomain_slug, get_base_path
from rowpress.hosting.form_keys import FormKey, get_released_form, read_form_key
from rowpress.hosting.form_submission import submit_form
from rowpress.hosting.form_values import SubmissionRefusedError
from rowpress.hosting.output_cache import Output, OutputVersion
from rowpress.hosting.pages import get_page_output, get_site_version
from rowpress.hosting.rendering import get_released_page, load_release, render_page
from rowpress.hosting.responses import (
    build_html_response,
    build_output_response,
    handle_visitor_errors,
    is_json_preferred,
)

ACCEPTED_FORM_PARAMETER = "sent"
REPLAY_PARAMETER = "repeated"


@require_http_methods(["GET", "HEAD", "POST"])
@handle_visitor_errors
def serve_page_by_slug(request: HttpRequest, slug: str, path: str = "/") -> HttpResponseBase:
    version = get_site_version(slug)
    if not settings.SITES_DOMAIN:
        return _serve_page(request, version, slug, path)
    url = f"{build_site_origin(slug)}{escape_uri_path(path)}?{request.GET.urlencode()}"
    return HttpResponseRedirect(url.removesuffix("?"), preserve_request=True)


@require_http_methods(["GET", "HEAD", "POST"])
@handle_visitor_errors
def serve_page_by_subdomain(request: HttpRequest) -> HttpResponseBase:
    slug = find_subdomain_slug(request) or ""
    return _serve_page(request, get_site_version(slug), slug, request.path_info)


def _serve_page(
    request: HttpRequest, version: OutputVersion, slug: str, url_path: str
) -> HttpResponseBase:
    path = "/" + url_path.strip("/")
    if request.method == "POST":
        return _submit_page_form(request, version, slug, path)
    output = _get_requested_output(request, version, slug, path)
    if not output.body:
        raise UnavailableError
    return build_output_response(request, output, is_sandboxed=not settings.SITES_DOMAIN)


def _get_requested_output(
    request: HttpRequest, version: OutputVersion, slug: str, path: str
) -> Output:
    if accepted_form := FormKey.parse(request.GET.get(ACCEPTED_FORM_PARAMETER, "")):
        is_replay = REPLAY_PARAMETER in request.GET
        # A bookmarked URL can name a form that the page no longer has.
        with suppress(Http404):
            return get_page_output(version, slug, path, accepted_form, is_replay=is_replay)
    return get_page_output(version, slug, path)


def _submit_page_form(
    request: HttpRequest, version: OutputVersion, slug: str, path: str
) -> HttpResponseBase:
    """Redirect to the page with its success message, or show the page with the form's errors."""
    release, base_path = load_release(version.release_id), get_base_path(slug)
    component_ids = get_released_page(release, path)["componentIds"]
    form_key = read_form_key(request)
    try:
        result = submit_form(request, release, get_released_form(release, component_ids, form_key))
    except SubmissionRefusedError as error:
        if is_json_preferred(request):
            raise
        html = render_page(
            release, path, base_path, form_key.build_refused_state(error, request.POST)
        )
        return build_html_response(
            html.encode(), is_sandboxed=not settings.SITES_DOMAIN, status=error.status_code
        )
    url = f"{base_path}{path}?{ACCEPTED_FORM_PARAMETER}={form_key}"
    if result.is_replay:
        url += f"&{REPLAY_PARAMETER}"
    return HttpResponseRedirect(url, status=HTTPStatus.SEE_OTHER)
