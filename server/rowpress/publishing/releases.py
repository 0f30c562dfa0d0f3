"""Deploys components and publishes sites. Each stores a Release and deletes the previous one."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from django.db import transaction

from rowpress.core.errors import ConflictError, NotFoundError
from rowpress.databases.revisions import lock_database, record_object_change
from rowpress.publishing.bound_queries import find_query_problems
from rowpress.publishing.drafts import (
    ComponentDrafts,
    build_component_source,
    build_page_source,
    hash_site,
)
from rowpress.publishing.errors import ReleaseRefusedError
from rowpress.publishing.forms import find_form_problems
from rowpress.publishing.models import Component, Release, Site
from rowpress.publishing.protocol import (
    ReleaseContent,
    ReleasedComponent,
    ReleasedSite,
    RenderAnalysis,
)
from rowpress.publishing.released_names import (
    capture_file_ids,
    capture_table_names,
    find_query_file_paths,
)
from rowpress.publishing.signals import site_published
from rowpress.publishing.sites import HOME_PATH
from rowpress.queries.catalog import build_catalog


def deploy_component(component: Component) -> None:
    """Raise ReleaseRefusedError if a source has an error. Call this outside a transaction."""
    drafts = ComponentDrafts(component.database)
    catalog = build_catalog(component.database)
    analyses = drafts.analyze_targets([{"type": "component", "componentId": component.id}], catalog)
    _validate_sources(drafts, catalog, {None: analyses[0]})
    _replace_release(component, _build_release(drafts, catalog, analyses, site=None), catalog)


def publish_site(site: Site) -> None:
    """Raise ReleaseRefusedError if a source has an error. Call this outside a transaction."""
    pages = {page.path: build_page_source(site, page) for page in site.pages.all()}
    if HOME_PATH not in pages:
        raise ReleaseRefusedError(f"Add a home page with the path {HOME_PATH} before publishing.")
    drafts = ComponentDrafts(site.database)
    catalog = build_catalog(site.database)
    analyses = drafts.analyze_targets(
        [{"type": "page", "page": page} for page in pages.values()], catalog
    )
    _validate_sources(drafts, catalog, dict(zip(pages, analyses, strict=True)))

    released_site: ReleasedSite = {"css": site.css, "headHtml": site.head_html, "pages": {}}
    for page, analysis in zip(pages.values(), analyses, strict=True):
        released_site["pages"][page["path"]] = {
            "title": page["title"],
            "html": page["html"],
            "componentIds": analysis["componentIds"],
        }
    release = _build_release(drafts, catalog, analyses, released_site)
    release.draft_hashes[str(site.id)] = hash_site(site)
    with transaction.atomic():
        _replace_release(site, release, catalog)
        site_published.send(sender=Site, site=site)


def withdraw_release(draft: Component | Site) -> None:
    """Undeploy a component or unpublish a site."""
    with transaction.atomic():
        _delete_release(draft)


def _validate_sources(
    drafts: ComponentDrafts,
    catalog: Mapping[str, Any],
    analyses_by_page_path: Mapping[str | None, RenderAnalysis],
) -> None:
    problems_by_page_path = {}
    for page_path, analysis in analyses_by_page_path.items():
        problems_by_page_path[page_path] = analysis["errors"] + [
            problem
            for component_id in analysis["componentIds"]
            for problem in find_form_problems(drafts.components_by_id[component_id], catalog)
        ]
    if any(problems_by_page_path.values()):
        raise ReleaseRefusedError.from_problems(problems_by_page_path)
    _validate_query_runs(drafts, catalog, analyses_by_page_path)


def _validate_query_runs(
    drafts: ComponentDrafts,
    catalog: Mapping[str, Any],
    analyses_by_page_path: Mapping[str | None, RenderAnalysis],
) -> None:
    components = _collect_components(drafts, analyses_by_page_path.values())
    if problems := find_query_problems(drafts.database, catalog, components):
        problems_by_page_path = {
            page_path: [
                item for item in problems if item["componentId"] in analysis["componentIds"]
            ]
            for page_path, analysis in analyses_by_page_path.items()
        }
        raise ReleaseRefusedError.from_problems(problems_by_page_path)


def _collect_components(
    drafts: ComponentDrafts, analyses: Iterable[RenderAnalysis]
) -> dict[str, ReleasedComponent]:
    return {
        component_id: {
            "source": build_component_source(drafts.components_by_id[component_id]),
            "form": drafts.components_by_id[component_id].form,
            "tableIds": analysis["tableIdsByComponentId"].get(component_id, []),
        }
        for analysis in analyses
        for component_id in analysis["componentIds"]
    }


def _build_release(
    drafts: ComponentDrafts,
    catalog: Mapping[str, Any],
    analyses: Sequence[RenderAnalysis],
    site: ReleasedSite | None,
) -> Release:
    components = _collect_components(drafts, analyses)
    file_paths = {path for analysis in analyses for path in analysis["filePaths"]}
    file_paths |= find_query_file_paths(components.values())
    content: ReleaseContent = {
        "site": site,
        "components": components,
        "functions": catalog["functions"],
        "tables": capture_table_names(catalog),
        "fileIds": capture_file_ids(drafts.database, file_paths),
    }
    return Release(
        database=drafts.database,
        content=content,
        draft_hashes={
            component_id: drafts.hashes_by_id[component_id] for component_id in components
        },
        used_column_ids=_collect_used_column_ids(analyses, components),
    )


def _collect_used_column_ids(
    analyses: Sequence[RenderAnalysis], components: Mapping[str, ReleasedComponent]
) -> dict[str, list[str]]:
    column_ids: dict[str, set[str]] = {
        table_id: set() for component in components.values() for table_id in component["tableIds"]
    }
    for analysis in analyses:
        for column in analysis["columns"]:
            column_ids.setdefault(column["tableId"], set()).add(column["columnId"])
    for component in components.values():
        if form := component["form"]:
            column_ids.setdefault(form["tableId"], set()).update(form["columnIds"])
    return {table_id: sorted(ids) for table_id, ids in column_ids.items()}


@transaction.atomic
def _replace_release(draft: Component | Site, release: Release, catalog: Mapping[str, Any]) -> None:
    _delete_release(draft)
    # The sources were analyzed without the lock, so a column may have been dropped since.
    if build_catalog(draft.database)["tables"] != catalog["tables"]:
        raise ConflictError("A table was changed at the same moment. Try again.")
    release.save()
    if not type(draft).objects.filter(id=draft.id).update(release=release):
        raise NotFoundError
    draft.release = release


def _delete_release(draft: Component | Site) -> None:
    """Lock the database, delete the live release of `draft` if it has one, and notify members."""
    locked_database = lock_database(draft.database_id)
    if isinstance(draft, Site):
        Release.objects.filter(site=draft).delete()
        record_object_change(locked_database, "site", draft.id, "updated")
    else:
        Release.objects.filter(component=draft).delete()
        record_object_change(locked_database, "component", draft.id, "updated")
    draft.release = None
