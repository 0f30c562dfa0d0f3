"""Resolves the paths in an uploaded style sheet, for previews and published pages alike."""

import re
from collections.abc import Mapping
from typing import TypedDict

from django.http import HttpRequest

from rowpress.core.errors import NotFoundError
from rowpress.files.models import FileEntry
from rowpress.files.storage import read_content
from rowpress.sandbox.jobs import run_sandbox_job

CSS_MIME_TYPE = "text/css"

_SCOPE_PATTERN = re.compile("([0-9a-f]{12})?")


class StyleSheetResult(TypedDict):
    css: str
    filePaths: list[str]


def get_requested_scope(request: HttpRequest) -> str:
    """Return the scope that the renderer added to the URL: a component's, or empty for a site."""
    scope = request.GET.get("scope", "")
    if not _SCOPE_PATTERN.fullmatch(scope):
        raise NotFoundError
    return scope


def rewrite_style_sheet(
    entry: FileEntry, scope: str, urls_by_path: Mapping[str, str], base_path: str | None = None
) -> StyleSheetResult:
    """Relative paths are resolved against `base_path`, by default the path of `entry`."""
    request = {
        "css": read_content(entry).decode(errors="replace"),
        "path": base_path or entry.path,
        "scope": scope,
        "fileUrls": urls_by_path,
    }
    result: StyleSheetResult = run_sandbox_job(entry.database_id, "rewriteStyleSheet", request)
    return result
