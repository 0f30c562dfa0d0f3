"""Sends a Recordset request's changes through the write path, once and without lost updates."""

import random
import time
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import uuid5

import orjson

from rowpress.core.errors import ConflictError
from rowpress.recordset.authorization import (
    TableNotAuthorizedError,
    is_table_authorized,
    validate_write_scope,
)
from rowpress.recordset.models import ApiKey
from rowpress.tables.errors import RowConflictError, StaleVersionError
from rowpress.tables.models import ChangeSource
from rowpress.tables.writes import Change, WriteResult, write_rows

CONFLICT_TIMEOUT_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 0.1


@dataclass(frozen=True)
class RecordsetCall:
    api_key: ApiKey
    body: dict[str, Any]
    idempotency_key: str | None


def write_changes(call: RecordsetCall, compute_changes: Callable[[], list[Change]]) -> WriteResult:
    """Apply the changes atomically. They are computed again if a concurrent write outdates them."""
    validate_write_scope(call.api_key)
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

    batch_id = operation_id = None
    if call.idempotency_key:
        batch_id = uuid5(call.api_key.id, call.idempotency_key)
        # The operation id is a hash of the body, so a replay shows whether the body was the same.
        operation_id = uuid5(
            batch_id, orjson.dumps(call.body, option=orjson.OPT_SORT_KEYS).decode()
        )
    result = write_rows(
        call.api_key.database,
        changes,
        author=None,
        source=ChangeSource.RECORDSET,
        batch_id=batch_id,
        operation_id=operation_id,
        return_rows=call.body["operation"] == "insert",
    )
    if result.is_replay and result.operation_id != operation_id:
        raise ConflictError(
            "This Idempotency-Key was already used for a different request.",
            code="idempotency_key_reused",
        )
    return result
