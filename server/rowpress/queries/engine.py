"""Runs the SQL engine on a database's live rows. engine/protocol/ defines the dictionaries."""

from collections.abc import Collection, Mapping
from functools import partial
from typing import Any

from rowpress.databases.models import Database
from rowpress.queries.validation import validate_sql_size
from rowpress.sandbox.errors import JobError
from rowpress.sandbox.jobs import JobType, run_sandbox_job
from rowpress.sandbox.loaded_tables import TableSource
from rowpress.tables.snapshots import build_snapshot


def run_job(
    database: Database,
    job_type: JobType,
    request: Mapping[str, Any],
    table_ids: Collection[str] = (),
) -> Any:
    """Run a job that can read the rows of those `table_ids` that belong to `database`."""
    sources = [
        TableSource(
            id=str(table.id),
            version=table.version,
            data_revision=table.data_revision,
            build_snapshot=partial(build_snapshot, table),
        )
        for table in database.tables.filter(id__in=table_ids)
    ]
    return run_sandbox_job(database.id, job_type, request, sources)


def analyze_statement(database: Database, catalog: Mapping[str, Any], sql: str) -> dict[str, Any]:
    """Return the StatementAnalysis of `sql`. It can be trusted, because no user code runs."""
    validate_sql_size(sql)
    request = {"catalog": catalog, "statement": {"sql": sql}}
    analysis: dict[str, Any] = run_job(database, "analyze", request)
    return analysis


def run_statement(
    database: Database,
    catalog: Mapping[str, Any],
    sql: str,
    analysis: Mapping[str, Any],
    parameters: list[Any] | Mapping[str, Any] | None = None,
) -> dict[str, Any]:
    """Return the StatementResult of `sql`. The caller applies any changes in it.

    Only `kind`, `readTableIds` and, for a write, `targetTableId` of `analysis` are used.
    """
    request: dict[str, Any] = {"catalog": catalog, "statement": {"sql": sql}}
    if parameters is not None:
        request["parameters"] = parameters
    result: dict[str, Any] = run_job(database, "run", request, analysis["readTableIds"])
    if not _matches_analysis(result, analysis):
        raise JobError
    return result


def _matches_analysis(result: Any, analysis: Mapping[str, Any]) -> bool:
    """Return whether the untrusted `result` does only what the statement's text says."""
    kind: str = analysis["kind"]
    match result:
        case {"type": "rows", "columns": list(columns), "rows": list(rows)}:
            return kind == "select" and all(
                isinstance(row, list) and len(row) == len(columns) for row in rows
            )
        case {"type": "rowChanges", "changes": list(changes)}:
            return kind in {"insert", "update", "delete"} and all(
                isinstance(change, dict)
                and change.get("operation") == kind
                and change.get("tableId") == analysis["targetTableId"]
                for change in changes
            )
        case {"type": "schemaChange", "change": dict()}:
            return kind in {"createTable", "alterTable", "dropTable"}
    return False
