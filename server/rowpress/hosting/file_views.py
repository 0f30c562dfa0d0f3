from uuid import UUID

from django.http import HttpRequest, HttpResponseBase
from django.views.decorators.http import require_safe

from rowpress.files.models import FileEntry
from rowpress.files.serving import serve_file
from rowpress.files.style_sheets import CSS_MIME_TYPE, get_requested_scope, rewrite_style_sheet
from rowpress.hosting.file_urls import resolve_file_token, sign_file_urls
from rowpress.hosting.output_cache import OutputVersion, get_or_render
from rowpress.hosting.rendering import load_release
from rowpress.hosting.responses import REVALIDATE, handle_visitor_errors


@require_safe
@handle_visitor_errors
def serve_published_file(request: HttpRequest, token: str) -> HttpResponseBase:
    entry, release_id = resolve_file_token(token)
    if entry.mime_type != CSS_MIME_TYPE:
        return serve_file(request, entry, cache_control=REVALIDATE)
    scope = get_requested_scope(request)
    version = OutputVersion(release_id, entry.database.revision)
    output = get_or_render(
        version, f"{entry.id}?{scope}", lambda: _render_style_sheet(release_id, entry, scope)
    )
    return serve_file(request, entry, cache_control=REVALIDATE, content=output.body)


def _render_style_sheet(release_id: UUID, entry: FileEntry, scope: str) -> str:
    release = load_release(release_id)
    urls = sign_file_urls(release)
    urls_by_path = {**urls.by_current_path, **urls.by_released_path}
    released_paths = {file_id: path for path, file_id in release.content["fileIds"].items()}
    return rewrite_style_sheet(entry, scope, urls_by_path, released_paths.get(str(entry.id)))["css"]
