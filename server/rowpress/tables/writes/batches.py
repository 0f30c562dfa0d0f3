"""Makes writes idempotent by batch id."""

from uuid import UUID

from rowpress.databases.models import Database
from rowpress.tables.models import AppliedBatch
from rowpress.tables.writes.changes import WriteResult


def find_batch_result(database: Database, batch_id: UUID) -> WriteResult | None:
    batch = AppliedBatch.objects.filter(database=database, batch_id=batch_id).first()
    if batch is None:
        return None
    return WriteResult(
        operation_id=UUID(batch.result["operationId"]),
        affected_row_count=batch.result["affectedRowCount"],
        rows=batch.result["rows"],
        tables=batch.result["tables"],
        row_columns=batch.result.get("rowColumns", []),
        is_replay=True,
    )


def save_batch_result(database: Database, batch_id: UUID, result: WriteResult) -> None:
    stored_result = result.to_json() | {"rowColumns": result.row_columns}
    AppliedBatch.objects.create(database=database, batch_id=batch_id, result=stored_result)
