import re
from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponseBase
from django.views.decorators.http import require_safe

from rowpress.files.models import FileEntry
from rowpress.files.serving import serve_file
from rowpress.files.storage import read_content
from rowpress.hosting.file_urls import resolve_file_token, sign_file_urls
from rowpress.hosting.output_cache import OutputVersion, get_or_render
from rowpress.hosting.rendering import load_release
from rowpress.hosting.responses import REVALIDATE, handle_visitor_errors
from rowpress.sandbox.jobs import run_sandbox_job

SCOPE_PATTERN = re.compile(r"([0-9a-f]{12})?")


@require_safe
@handle_visitor_errors
def serve_published_file(request: HttpRequest, token: str) -> HttpResponseBase:
    entry, release_id = resolve_file_token(token)
    if entry.mime_type != "text/css":
        return serve_file(request, entry, cache_control=REVALIDATE)

    scope = request.GET.get("scope", "")
    if not SCOPE_PATTERN.fullmatch(scope):
        raise Http404
    output = get_or_render(
        OutputVersion(release_id, entry.database.revision),
        f"{entry.id}?{scope}",
        lambda: _rewrite_style_sheet(entry, release_id, scope),
    )
    return serve_file(request, entry, cache_control=REVALIDATE, content=output.body)


def _rewrite_style_sheet(entry: FileEntry, release_id: UUID, scope: str) -> str:
    urls = sign_file_urls(load_release(release_id))
    request = {
        "css": read_content(entry).decode(errors="replace"),
        "path": entry.path,
        "scope": scope,
        "fileUrls": {**urls.by_current_path, **urls.by_released_path},
    }
    css: str = run_sandbox_job(entry.database_id, "rewriteStyleSheet", request)["css"]
    return css
