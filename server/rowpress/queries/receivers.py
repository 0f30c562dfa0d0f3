from typing import Any

from django.dispatch import receiver

from rowpress.queries.catalog import apply_schema_change, build_catalog
from rowpress.sandbox.jobs import run_sandbox_job
from rowpress.tables.signals import Dependent, SchemaChange, dependents_requested


@receiver(dependents_requested)
def list_broken_queries(change: SchemaChange, **kwargs: Any) -> list[Dependent]:
    """Return the saved queries that have an error after `change` which they do not have now."""
    database = change.table.database
    queries = list(database.saved_queries.order_by("name"))
    if not queries:
        return []

    catalog = build_catalog(database)
    request = {
        "catalog": catalog,
        "changedCatalog": apply_schema_change(catalog, change),
        "scripts": [query.sql for query in queries],
    }
    errors = run_sandbox_job(database.id, "findBrokenScripts", request)
    return [
        Dependent(kind="query", id=query.id, name=query.name, reason=error["message"])
        for query, error in zip(queries, errors, strict=True)
        if error is not None
    ]
