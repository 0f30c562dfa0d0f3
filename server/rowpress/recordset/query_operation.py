"""The query operation, which runs one SQL statement in the sandbox."""

from typing import Any
from uuid import UUID, uuid4

from rowpress.core.errors import ForbiddenError, NotFoundError
from rowpress.core.serializers import validate_data
from rowpress.queries.engine import analyze_statement, run_statement
from rowpress.recordset.authorization import (
    TableNotAuthorizedError,
    build_authorized_catalog,
    is_table_authorized,
    validate_write_scope,
)
from rowpress.recordset.models import ApiKey
from rowpress.recordset.records import convert_result_set
from rowpress.recordset.serializers.operations import RecordsetQuerySerializer
from rowpress.recordset.writes import RecordsetCall, write_changes
from rowpress.sandbox.errors import JobError
from rowpress.tables.writes import Change

ROW_WRITE_KINDS = {"insert", "update", "delete"}


def run_query(call: RecordsetCall) -> dict[str, Any]:
    request = validate_data(RecordsetQuerySerializer, call.body)
    api_key, parameters = call.api_key, request.get("params")
    sql = request.get("sql") or _get_saved_sql(api_key, request["name"])
    catalog = build_authorized_catalog(api_key)
    try:
        analysis = _analyze_and_authorize(api_key, catalog, sql)
    except JobError as error:
        # The error would quote a saved query that is not meant for this key.
        if "name" in request and api_key.table_ids is not None:
            raise TableNotAuthorizedError(
                "This saved query has an error, or uses a table that this API key has no access to."
            ) from error
        raise

    if analysis["kind"] == "select":
        result_set = run_statement(api_key.database, catalog, sql, analysis, parameters)
        return {"rows": convert_result_set(result_set)}
    result = write_changes(call, lambda: _compute_changes(api_key, sql, parameters))
    return {"affectedRowCount": result.affected_row_count}


def _get_saved_sql(api_key: ApiKey, name: str) -> str:
    saved_query = api_key.database.saved_queries.filter(name__iexact=name).first()
    if saved_query is None:
        raise NotFoundError(f'There is no saved query named "{name}".', code="query_not_found")
    return saved_query.sql


def _analyze_and_authorize(api_key: ApiKey, catalog: dict[str, Any], sql: str) -> dict[str, Any]:
    analysis = analyze_statement(api_key.database, catalog, sql)
    if analysis["kind"] != "select":
        validate_write_scope(api_key)
        if analysis["kind"] not in ROW_WRITE_KINDS:
            raise ForbiddenError("An API key cannot create, alter or drop tables.")
    for table_id in analysis["readTableIds"]:
        if not is_table_authorized(api_key, UUID(table_id)):
            raise TableNotAuthorizedError
    return analysis


def _compute_changes(api_key: ApiKey, sql: str, parameters: Any) -> list[Change]:
    """Run a write statement on the current schema and rows."""
    catalog = build_authorized_catalog(api_key)
    analysis = _analyze_and_authorize(api_key, catalog, sql)
    result = run_statement(api_key.database, catalog, sql, analysis, parameters)
    versions = {table["id"]: table["version"] for table in catalog["tables"]}
    return [
        Change(
            change["operation"],
            UUID(change["tableId"]),
            UUID(change["rowId"]) if "rowId" in change else uuid4(),
            change.get("values", {}),
            expected_revision=change.get("expectedRevision"),
            table_version=versions[change["tableId"]],
        )
        for change in result["changes"]
    ]
