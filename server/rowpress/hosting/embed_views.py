from pathlib import Path

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase, JsonResponse
from django.views.decorators.http import require_http_methods, require_safe

from rowpress.core.compiled_lookup import CompiledValuesLookup
from rowpress.hosting.form_keys import get_released_form, read_form_key
from rowpress.hosting.form_submission import submit_form
from rowpress.hosting.output_cache import OutputVersion, get_or_render
from rowpress.hosting.rendering import load_release, render_embed
from rowpress.hosting.responses import (
    build_message_page,
    build_output_response,
    handle_visitor_errors,
    is_json_preferred,
)
from rowpress.publishing.models import Component, Release

LOADER_SOURCE = Path(__file__).with_name("embed.js").read_bytes()

EMBED_VERSION_LOOKUP = CompiledValuesLookup(
    Component.objects.filter(release__isnull=False),
    lookups=["embed_key"],
    fields=["id", "release_id", "database__revision"],
)


@require_safe
def serve_embed_loader(request: HttpRequest) -> HttpResponse:
    return HttpResponse(
        LOADER_SOURCE,
        content_type="text/javascript; charset=utf-8",
        headers={"Access-Control-Allow-Origin": "*", "Cache-Control": "public, max-age=3600"},
    )


@require_http_methods(["GET", "HEAD", "POST"])
@handle_visitor_errors
def serve_embed(request: HttpRequest, embed_key: str) -> HttpResponseBase:
    row = EMBED_VERSION_LOOKUP.find_row(embed_key=embed_key)
    if row is None:
        raise Http404
    component_id, release_id, revision = row
    if request.method == "POST":
        return _submit_embed_form(request, load_release(release_id))

    form_url = f"{settings.PUBLIC_BASE_URL}/embeds/{embed_key}"
    output = get_or_render(
        OutputVersion(release_id, revision),
        form_url,
        lambda: render_embed(load_release(release_id), component_id, form_url),
    )
    return build_output_response(request, output, is_sandboxed=True)


def _submit_embed_form(request: HttpRequest, release: Release) -> HttpResponse:
    form = get_released_form(release, release.content["components"], read_form_key(request))
    submit_form(request, release, form)
    if is_json_preferred(request):
        return JsonResponse(
            {"message": form["successMessage"]}, headers={"Access-Control-Allow-Origin": "*"}
        )
    # `form.submit()` bypasses the loader's submit listener, so the browser navigates here.
    return build_message_page(request, "The form was sent", [form["successMessage"]])
