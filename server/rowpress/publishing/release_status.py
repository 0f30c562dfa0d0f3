"""What members see of the live releases: whether they are outdated, and their render errors."""

from functools import cached_property
from typing import Any

from rowpress.databases.models import Database
from rowpress.publishing.drafts import ComponentDrafts, hash_site
from rowpress.publishing.models import Component, RenderFailure, Site


class ReleaseStatus:
    """Covers all of a database's components and sites with a fixed number of queries."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._drafts = ComponentDrafts(database)

    def has_unpublished_changes(self, draft: Component | Site) -> bool:
        if draft.release is None:
            return False
        current_hashes = self._drafts.hashes_by_id
        if isinstance(draft, Site):
            current_hashes = current_hashes | {str(draft.id): hash_site(draft)}
        return not draft.release.draft_hashes.items() <= current_hashes.items()

    def find_published_sites(self, component: Component) -> list[dict[str, Any]]:
        component_id = str(component.id)
        return [
            {
                "id": site.id,
                "slug": site.slug,
                "is_outdated": released_hash != self._drafts.hashes_by_id.get(component_id),
            }
            for site in self._sites
            if site.release and (released_hash := site.release.draft_hashes.get(component_id))
        ]

    def find_render_errors(self, draft: Component | Site) -> list[dict[str, Any]]:
        """For a component, the errors in the sites that include it are listed too."""
        return [
            {**error, "pagePath": failure.page_path or None}
            for failure in self._failures
            for error in failure.errors
            if failure.release_id == draft.release_id or error["componentId"] == str(draft.id)
        ]

    @cached_property
    def _sites(self) -> list[Site]:
        sites = self._database.sites.select_related("release")
        return list(sites.only("database_id", "slug", "release__draft_hashes"))

    @cached_property
    def _failures(self) -> list[RenderFailure]:
        return list(
            RenderFailure.objects.filter(release__database=self._database).order_by("page_path")
        )
