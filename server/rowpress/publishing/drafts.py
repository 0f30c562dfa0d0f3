"""The saved sources of a database's components and sites, which visitors do not see."""

import hashlib
import re
from collections.abc import Mapping, Sequence
from functools import cached_property
from typing import Any

import orjson

from rowpress.databases.models import Database
from rowpress.publishing.models import Component, Page, Site
from rowpress.publishing.protocol import ComponentSource, PageSource, RenderAnalysis
from rowpress.queries.models import CustomFunction
from rowpress.sandbox.jobs import run_sandbox_job

IDENTIFIER_PATTERN = re.compile(r"[\w$]+")


def build_component_source(component: Component) -> ComponentSource:
    return {
        "id": str(component.id),
        "name": component.name,
        "html": component.html,
        "css": component.css,
        "js": component.js,
        "sql": component.query.sql if component.query else None,
        "hasForm": component.form is not None,
    }


def build_page_source(site: Site, page: Page) -> PageSource:
    return {
        "path": page.path,
        "title": page.title or site.slug,
        "html": page.html,
        "css": site.css,
        "headHtml": site.head_html,
    }


def hash_site(site: Site) -> str:
    pages = sorted((page.path, page.title or site.slug, page.html) for page in site.pages.all())
    return _hash_json([site.css, site.head_html, pages])


def _hash_json(value: object) -> str:
    return hashlib.sha256(orjson.dumps(value, option=orjson.OPT_SORT_KEYS)).hexdigest()


class ComponentDrafts:
    """Reads a database's components once, so that analysis, hashes and a release agree."""

    def __init__(self, database: Database) -> None:
        self.database = database

    @cached_property
    def components_by_id(self) -> dict[str, Component]:
        components = self.database.components.select_related("query")
        return {str(component.id): component for component in components}

    @cached_property
    def hashes_by_id(self) -> dict[str, str]:
        """A hash covers the component, its bound query and the functions that the query calls."""
        return {
            component_id: _hash_json(
                [
                    build_component_source(component),
                    component.form,
                    self._find_called_functions(component.query.sql if component.query else ""),
                ]
            )
            for component_id, component in self.components_by_id.items()
        }

    def analyze_targets(
        self, targets: Sequence[Mapping[str, Any]], catalog: Mapping[str, Any]
    ) -> list[RenderAnalysis]:
        """Return one analysis for each RenderTarget of `targets`."""
        sources = [build_component_source(item) for item in self.components_by_id.values()]
        request = {"catalog": catalog, "components": sources, "targets": targets}
        analyses: list[RenderAnalysis] = run_sandbox_job(
            self.database.id, "analyzeRendering", request
        )
        return analyses

    @cached_property
    def _functions_by_name(self) -> dict[str, CustomFunction]:
        return {
            function.name.lower(): function for function in self.database.custom_functions.all()
        }

    def _find_called_functions(self, sql: str) -> dict[str, tuple[list[str], str]]:
        """Return the parameters and body of each function that `sql` names, at any depth."""
        called_functions: dict[str, tuple[list[str], str]] = {}
        pending_sources = [sql]
        while pending_sources:
            for name in IDENTIFIER_PATTERN.findall(pending_sources.pop().lower()):
                function = self._functions_by_name.get(name)
                if function and name not in called_functions:
                    called_functions[name] = (function.params, function.body)
                    pending_sources.append(function.body)
        return called_functions
