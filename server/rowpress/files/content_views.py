"""The target of signed URLs. It needs neither DRF's authentication nor its renderers."""

from uuid import UUID

from django.http import HttpRequest, HttpResponseBase
from django.views.decorators.http import require_safe

from rowpress.core.errors import ApiError
from rowpress.core.exception_handler import build_error_response
from rowpress.files.models import FileEntry
from rowpress.files.serving import serve_file
from rowpress.files.signed_urls import URL_PERIOD_SECONDS, build_signed_url, resolve_signed_url
from rowpress.files.storage import Variant
from rowpress.files.style_sheets import CSS_MIME_TYPE, get_requested_scope, rewrite_style_sheet


@require_safe
def serve_signed_file(request: HttpRequest, storage_id: UUID, variant: Variant) -> HttpResponseBase:
    try:
        entry, user_id = resolve_signed_url(storage_id, request.GET.get("token", ""))
        if entry.mime_type == CSS_MIME_TYPE and "scope" in request.GET:
            return _serve_preview_style_sheet(request, entry, user_id)
        cache_control = f"private, max-age={URL_PERIOD_SECONDS}, immutable"
        return serve_file(request, entry, cache_control=cache_control, variant=variant)
    except ApiError as error:
        return build_error_response(error)


def _serve_preview_style_sheet(
    request: HttpRequest, entry: FileEntry, user_id: UUID
) -> HttpResponseBase:
    urls_by_path = {
        file.path: build_signed_url(file, user_id) for file in entry.database.files.all()
    }
    css = rewrite_style_sheet(entry, get_requested_scope(request), urls_by_path)["css"]
    # The result changes with the files that the style sheet refers to.
    return serve_file(request, entry, cache_control="private, no-cache", content=css.encode())
