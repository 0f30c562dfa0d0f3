"""The read, insert, update and delete operations."""

import hashlib
from typing import Any

import orjson

from rowpress.core.cache import get_cached, set_cached
from rowpress.core.renderers import render_json
from rowpress.core.serializers import validate_data
from rowpress.recordset.authorization import get_authorized_table, validate_write_scope
from rowpress.recordset.records import (
    build_record,
    convert_to_stored_values,
    convert_written_rows,
    get_record_columns,
)
from rowpress.recordset.serializers.operations import (
    RecordsetDeleteSerializer,
    RecordsetInsertSerializer,
    RecordsetReadSerializer,
    RecordsetUpdateSerializer,
)
from rowpress.recordset.writes import RecordsetCall, write_changes
from rowpress.tables.filters import resolve_column, select_rows
from rowpress.tables.writes import Change

READ_CACHE_TIMEOUT_SECONDS = 60


def read_records(call: RecordsetCall) -> orjson.Fragment:
    """The response is cached by the database's revision, which every write increments."""
    body_hash = hashlib.sha256(orjson.dumps(call.body)).hexdigest()
    cache_key = f"recordset:{call.api_key.id}:{call.api_key.database.revision}:{body_hash}"
    response_body = get_cached(cache_key)
    if response_body is None:
        response_body = render_json(_read_page(call))
        set_cached(cache_key, response_body, READ_CACHE_TIMEOUT_SECONDS)
    return orjson.Fragment(response_body)


def insert_records(call: RecordsetCall) -> dict[str, Any]:
    validate_write_scope(call.api_key)
    request = validate_data(RecordsetInsertSerializer, call.body)

    def compute_changes() -> list[Change]:
        table = get_authorized_table(call.api_key, request["table"])
        return [
            Change("insert", table.id, values=values, table_version=table.version)
            for values in convert_to_stored_values(table, request["values"])
        ]

    result = write_changes(call, compute_changes)
    table = get_authorized_table(call.api_key, request["table"])
    return {
        "affectedRowCount": result.affected_row_count,
        "rows": convert_written_rows(table, result.rows),
    }


def update_records(call: RecordsetCall) -> dict[str, Any]:
    validate_write_scope(call.api_key)
    return _change_matching_rows(call, validate_data(RecordsetUpdateSerializer, call.body))


def delete_records(call: RecordsetCall) -> dict[str, Any]:
    validate_write_scope(call.api_key)
    return _change_matching_rows(call, validate_data(RecordsetDeleteSerializer, call.body))


def _read_page(call: RecordsetCall) -> dict[str, Any]:
    request = validate_data(RecordsetReadSerializer, call.body)
    table = get_authorized_table(call.api_key, request["table"])
    filters, search, offset = request["where"], request["search"], request["offset"]
    columns = [resolve_column(table, name) for name in request["columns"]]
    columns = columns or get_record_columns(table)

    rows = select_rows(table, filters, search, request["order_by"], are_user_values=True)
    page = rows.values_list("id", "values")[offset : offset + request["limit"]]
    return {
        "rows": [build_record(columns, str(row_id), cells) for row_id, cells in page],
        "totalRowCount": rows.count() if filters or search else table.row_count,
    }


def _change_matching_rows(call: RecordsetCall, request: dict[str, Any]) -> dict[str, Any]:
    def compute_changes() -> list[Change]:
        table = get_authorized_table(call.api_key, request["table"])
        [values] = convert_to_stored_values(table, [request.get("values", {})])
        rows = select_rows(table, request["where"], are_user_values=True)
        return [
            Change(
                request["operation"],
                table.id,
                row_id,
                values,
                expected_revision=revision,
                table_version=table.version,
            )
            for row_id, revision in rows.values_list("id", "revision")
        ]

    return {"affectedRowCount": write_changes(call, compute_changes).affected_row_count}
