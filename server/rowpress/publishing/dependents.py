"""Finds the drafts and live releases that a schema change breaks."""

from collections.abc import Iterator
from typing import Any

from django.db.models import QuerySet

from rowpress.publishing.drafts import ComponentDrafts, build_page_source
from rowpress.publishing.forms import find_form_problems, find_unfillable_columns
from rowpress.publishing.models import Release
from rowpress.publishing.protocol import ReleaseContent
from rowpress.queries.catalog import apply_schema_change, build_catalog
from rowpress.tables.signals import Dependent, SchemaChange


def find_blocking_releases(change: SchemaChange) -> Iterator[Dependent]:
    table = change.table
    for release in _select_releases(change).defer("content"):
        dropped_ids = change.dropped_column_ids.intersection(release.used_column_ids[str(table.id)])
        dropped_names = [column.name for column in table.get_columns() if column.id in dropped_ids]
        if change.new_schema is None:
            subject = f'the table "{table.name}"'
        elif dropped_names:
            subject = f'the column "{dropped_names[0]}"'
        else:
            continue
        if hasattr(release, "site"):
            reason = f'The published site "{release.site}" uses {subject}. '
            reason += "First publish it without that, or unpublish it."
        else:
            reason = f'The deployed component "{release.component}" uses {subject}. '
            reason += "First deploy it without that, or undeploy it."
        yield _build_release_dependent(release, reason, is_blocking=True)


def find_broken_live_forms(change: SchemaChange) -> Iterator[Dependent]:
    table_id = str(change.table.id)
    for release in _select_releases(change):
        content: ReleaseContent = release.content
        for component in content["components"].values():
            if (form := component["form"]) and form["tableId"] == table_id:
                for message in find_unfillable_columns(form, change.new_columns):
                    yield _build_release_dependent(
                        release, f"Its live form will stop working. {message}", is_blocking=False
                    )


def find_releases_with_removed_values(change: SchemaChange) -> Iterator[Dependent]:
    """Yield the live releases whose HTML or SQL quotes an enum or set value that is removed."""
    removed_values = _list_removed_values(change)
    if not removed_values:
        return
    for release in _select_releases(change):
        content: ReleaseContent = release.content
        sources = [component["source"] for component in content["components"].values()]
        text = "\n".join(source["html"] + (source["sql"] or "") for source in sources)
        for value in removed_values:
            if f"'{value}'" in text or f'"{value}"' in text:
                reason = f'Its live version uses the value "{value}", which will no longer exist.'
                yield _build_release_dependent(release, reason, is_blocking=False)


def _select_releases(change: SchemaChange) -> QuerySet[Release]:
    releases = change.table.database.releases.filter(used_column_ids__has_key=str(change.table.id))
    return releases.select_related("component", "site")


def _list_removed_values(change: SchemaChange) -> list[str]:
    old_columns = change.table.get_columns_by_id()
    return [
        value
        for column in change.new_columns
        if column.id in old_columns and "values" in column.options
        for value in old_columns[column.id].options.get("values", [])
        if value not in column.options["values"]
    ]


def _build_release_dependent(release: Release, reason: str, *, is_blocking: bool) -> Dependent:
    if hasattr(release, "site"):
        return Dependent("site", release.site.id, release.site.slug, reason, is_blocking)
    return Dependent("component", release.component.id, release.component.name, reason, is_blocking)


def find_broken_drafts(change: SchemaChange) -> Iterator[Dependent]:
    drafts = ComponentDrafts(change.table.database)
    if not drafts.components_by_id:
        return
    catalog = build_catalog(drafts.database)
    messages_before = _collect_problem_messages(drafts, catalog)
    messages_after = _collect_problem_messages(drafts, apply_schema_change(catalog, change))

    broken_ids = set()
    for component_id, component in drafts.components_by_id.items():
        reasons = [
            item
            for item in messages_after[component_id]
            if item not in messages_before[component_id]
        ]
        if reasons:
            broken_ids.add(component_id)
            yield Dependent(
                "component",
                component.id,
                component.name,
                f"Its draft needs an update. {reasons[0]}",
            )
    if broken_ids:
        yield from _find_including_sites(drafts, catalog, broken_ids)


def _collect_problem_messages(
    drafts: ComponentDrafts, catalog: dict[str, Any]
) -> dict[str, list[str]]:
    """Return the errors and warnings in each component's own sources, by component id."""
    targets = [{"type": "component", "componentId": item} for item in drafts.components_by_id]
    analyses = drafts.analyze_targets(targets, catalog)
    messages_by_id = {}
    for (component_id, component), analysis in zip(
        drafts.components_by_id.items(), analyses, strict=True
    ):
        problems = (
            analysis["errors"] + analysis["warnings"] + find_form_problems(component, catalog)
        )
        messages_by_id[component_id] = [
            problem["message"] for problem in problems if problem["componentId"] == component_id
        ]
    return messages_by_id


def _find_including_sites(
    drafts: ComponentDrafts, catalog: dict[str, Any], component_ids: set[str]
) -> Iterator[Dependent]:
    for site in drafts.database.sites.prefetch_related("pages"):
        targets = [
            {"type": "page", "page": build_page_source(site, page)} for page in site.pages.all()
        ]
        included_names = [
            drafts.components_by_id[component_id].name
            for analysis in drafts.analyze_targets(targets, catalog)
            for component_id in analysis["componentIds"]
            if component_id in component_ids
        ]
        if included_names:
            reason = (
                f'Its draft includes the component "{included_names[0]}", which needs an update.'
            )
            yield Dependent("site", site.id, site.slug, reason)
