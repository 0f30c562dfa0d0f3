from collections.abc import Collection, Mapping, Sequence
from typing import Any

from rowpress.core.errors import InvalidRequestError, PlanLimitError
from rowpress.databases.models import Database
from rowpress.publishing.protocol import ReleasedComponent, RenderProblem
from rowpress.queries.engine import run_statement


def run_bound_queries(
    database: Database, catalog: Mapping[str, Any], components: Collection[ReleasedComponent]
) -> dict[str, dict[str, Any]]:
    """Return each QueryOutcome by component id. Components with the same query share one run."""
    outcomes_by_sql: dict[str, dict[str, Any]] = {}
    outcomes_by_id = {}
    for component in components:
        if sql := component["source"]["sql"]:
            if sql not in outcomes_by_sql:
                outcomes_by_sql[sql] = _run_query(database, catalog, sql, component["tableIds"])
            outcomes_by_id[component["source"]["id"]] = outcomes_by_sql[sql]
    return outcomes_by_id


def find_query_problems(
    database: Database, catalog: Mapping[str, Any], components: Mapping[str, ReleasedComponent]
) -> list[RenderProblem]:
    """Return a problem for each of `components` whose query fails on the current rows."""
    outcomes = run_bound_queries(database, catalog, components.values())
    return [
        {
            "message": outcome["error"]["message"],
            "source": "query",
            "componentId": component_id,
            "componentName": components[component_id]["source"]["name"],
            "line": outcome["error"]["line"],
        }
        for component_id, outcome in outcomes.items()
        if "rows" not in outcome
    ]


def _run_query(
    database: Database, catalog: Mapping[str, Any], sql: str, table_ids: Sequence[str]
) -> dict[str, Any]:
    try:
        return run_statement(database, catalog, sql, {"kind": "select", "readTableIds": table_ids})
    except (InvalidRequestError, PlanLimitError) as error:
        line = error.details.get("line")
        return {"error": {"code": error.code, "message": error.message, "line": line}}
