"""The read, insert, update and delete operations."""

from typing import Any

import orjson

from rowpress.core.renderers import render_json
from rowpress.core.response_cache import get_or_build_body
from rowpress.core.serializers import validate_data
from rowpress.recordset.authorization import get_authorized_table, validate_write_scope
from rowpress.recordset.records import (
    build_record,
    convert_to_stored_values,
    convert_written_rows,
    get_record_columns,
    omit_row_id,
)
from rowpress.recordset.serializers.operations import (
    RecordsetDeleteSerializer,
    RecordsetInsertSerializer,
    RecordsetReadSerializer,
    RecordsetUpdateSerializer,
)
from rowpress.recordset.writes import RecordsetCall, write_changes
from rowpress.tables.columns import Column
from rowpress.tables.filters import resolve_column, select_rows
from rowpress.tables.writes import Change


def read_records(call: RecordsetCall) -> orjson.Fragment:
    """The response is cached by the database's revision, which every write increments."""
    request_json = orjson.dumps(call.body).decode()
    cache_key = f"recordset:{call.api_key.id}:{call.api_key.database.revision}:{request_json}"
    return orjson.Fragment(get_or_build_body(cache_key, lambda: render_json(_read_page(call))))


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
    # A replay's rows have the columns of the first write, which may have changed since.
    columns = [Column(name, type_name) for name, type_name in result.row_columns]
    if result.rows and not columns:
        columns = get_authorized_table(call.api_key, request["table"]).get_columns()
    return {
        "affectedRowCount": result.affected_row_count,
        "rows": convert_written_rows(columns, result.rows),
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

    # Labels come from referenced tables, which the key may not authorize.
    rows = select_rows(
        table, filters, search, request["order_by"], are_user_values=True, searches_labels=False
    )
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
                omit_row_id(table, values, row_id),
                expected_revision=revision,
                table_version=table.version,
            )
            for row_id, revision in rows.values_list("id", "revision")
        ]

    return {"affectedRowCount": write_changes(call, compute_changes).affected_row_count}
