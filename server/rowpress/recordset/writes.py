"""Sends a Recordset request's changes through the write path, once and without lost updates."""

import random
import time
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid5

import orjson

from rowpress.core.errors import ConflictError
from rowpress.recordset.authorization import (
    TableNotAuthorizedError,
    is_table_authorized,
    redact_cell_error,
    validate_write_scope,
)
from rowpress.recordset.models import ApiKey
from rowpress.tables.errors import InvalidRowsError, RowConflictError, StaleVersionError
from rowpress.tables.models import ChangeSource
from rowpress.tables.writes import Change, WriteResult, find_batch_result, write_rows

CONFLICT_TIMEOUT_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 0.1


@dataclass(frozen=True)
class RecordsetCall:
    api_key: ApiKey
    body: dict[str, Any]
    idempotency_key: str | None

    @property
    def batch_id(self) -> UUID | None:
        return uuid5(self.api_key.id, self.idempotency_key) if self.idempotency_key else None

    @property
    def operation_id(self) -> UUID | None:
        """A hash of the body, so that a replay shows whether the body was the same."""
        if self.batch_id is None:
            return None
        return uuid5(self.batch_id, orjson.dumps(self.body, option=orjson.OPT_SORT_KEYS).decode())


def write_changes(call: RecordsetCall, compute_changes: Callable[[], list[Change]]) -> WriteResult:
    """Apply the changes atomically, or return the first result of a repeated Idempotency-Key."""
    validate_write_scope(call.api_key)
    result = find_batch_result(call.api_key.database, call.batch_id) if call.batch_id else None
    if result is None:
        result = _write_with_retries(call, compute_changes)
    if result.is_replay and result.operation_id != call.operation_id:
        raise ConflictError(
            "This Idempotency-Key was already used for a different request.",
            code="idempotency_key_reused",
        )
    return result


def _write_with_retries(
    call: RecordsetCall, compute_changes: Callable[[], list[Change]]
) -> WriteResult:
    """The changes are computed again if a concurrent write outdates them."""
    deadline = time.monotonic() + CONFLICT_TIMEOUT_SECONDS
    while True:
        try:
            return _apply_changes(call, compute_changes())
        except (RowConflictError, StaleVersionError):
            if time.monotonic() > deadline:
                raise
            time.sleep(random.uniform(0, MAX_RETRY_DELAY_SECONDS))


def _apply_changes(call: RecordsetCall, changes: list[Change]) -> WriteResult:
    if not all(is_table_authorized(call.api_key, change.table_id) for change in changes):
        raise TableNotAuthorizedError
    try:
        return write_rows(
            call.api_key.database,
            changes,
            author=None,
            source=ChangeSource.RECORDSET,
            batch_id=call.batch_id,
            operation_id=call.operation_id,
            return_rows=call.body["operation"] == "insert",
        )
    except InvalidRowsError as error:
        raise InvalidRowsError(
            [redact_cell_error(call.api_key, cell_error) for cell_error in error.cell_errors]
        ) from error
