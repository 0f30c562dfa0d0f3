"""Renders a live release with the current data, in the sandbox."""

from collections.abc import Mapping, Sequence
from contextlib import suppress
from typing import Any
from uuid import UUID

from django.db import IntegrityError
from django.http import Http404

from rowpress.core.compiled_lookup import CompiledLookup, CompiledValuesLookup
from rowpress.databases.events import publish_object_change
from rowpress.hosting.file_urls import sign_file_urls
from rowpress.publishing.bound_queries import run_bound_queries
from rowpress.publishing.models import Release, RenderFailure
from rowpress.publishing.protocol import (
    ReleaseContent,
    ReleasedPage,
    RenderProblem,
)
from rowpress.publishing.released_names import build_release_catalog
from rowpress.sandbox.errors import JobError
from rowpress.sandbox.jobs import run_sandbox_job

RELEASE_LOOKUP = CompiledLookup(Release.objects.all(), lookups=["id"], relation="database")
RECORDED_ERRORS_LOOKUP = CompiledValuesLookup(
    RenderFailure.objects.all(), lookups=["release_id", "page_path"], fields=["errors"]
)


def load_release(release_id: UUID) -> Release:
    release = RELEASE_LOOKUP.find_object(id=release_id)
    if release is None:
        raise Http404
    return release


def get_released_page(release: Release, path: str) -> ReleasedPage:
    page: ReleasedPage | None = release.content["site"]["pages"].get(path)
    if page is None:
        raise Http404
    return page


def render_page(
    release: Release, path: str, base_path: str, form_state: Mapping[str, Any] | None = None
) -> str:
    """Return the HTML document, or an empty string if the page as a whole cannot be rendered."""
    page, site = get_released_page(release, path), release.content["site"]
    source = {
        "path": path,
        "title": page["title"],
        "html": page["html"],
        "css": site["css"],
        "headHtml": site["headHtml"],
    }
    return _render_target(
        release,
        page["componentIds"],
        target={"type": "page", "page": source},
        output={"type": "page", "basePath": base_path, "formState": form_state},
        page_path=path,
    )


def render_embed(release: Release, component_id: UUID, form_url: str) -> str:
    return _render_target(
        release,
        list(release.content["components"]),
        target={"type": "component", "componentId": component_id},
        output={"type": "embed", "formUrl": form_url},
        page_path="",
    )


def _render_target(
    release: Release,
    component_ids: Sequence[str],
    *,
    target: Mapping[str, Any],
    output: Mapping[str, Any],
    page_path: str,
) -> str:
    content: ReleaseContent = release.content
    components = [content["components"][component_id] for component_id in component_ids]
    query_outcomes = run_bound_queries(release.database, build_release_catalog(release), components)
    file_urls = sign_file_urls(release)
    request = {
        "components": [component["source"] for component in components],
        "target": target,
        "queryOutcomes": query_outcomes,
        # A path in a bound query's text reaches the renderer as a cell.
        "fileUrls": {**file_urls.by_released_path, **file_urls.by_current_path},
        "releasedFileUrls": file_urls.by_released_path,
        "timeZone": release.database.time_zone,
        "locale": release.database.locale,
        "output": output,
    }
    try:
        result = run_sandbox_job(release.database_id, "render", request)
    except JobError as error:
        problem = {
            "message": error.message,
            "source": "html",
            "componentId": None,
            "componentName": None,
            "line": None,
        }
        result = {"html": "", "errors": [problem]}
    if _record_errors(release, page_path, result["errors"]):
        # The revision is not incremented, because that would discard the cached output.
        publish_object_change(
            release.database, "site" if page_path else "component", None, "updated"
        )
    html: str = result["html"]
    return html


def _record_errors(release: Release, page_path: str, errors: list[RenderProblem]) -> bool:
    """Return whether `errors` differ from those that were recorded for `page_path`."""
    row = RECORDED_ERRORS_LOOKUP.find_row(release_id=release.id, page_path=page_path)
    recorded_errors = row[0] if row else []
    if errors == recorded_errors:
        return False
    if not errors:
        # A rendering of older data that finishes late must not clear a newer failure.
        deleted_count, _ = release.render_failures.filter(
            page_path=page_path, release__database__revision=release.database.revision
        ).delete()
        return deleted_count > 0
    # The release may have been withdrawn while it was rendering.
    with suppress(IntegrityError):
        RenderFailure.objects.update_or_create(
            release=release, page_path=page_path, defaults={"errors": errors}
        )
    return True
