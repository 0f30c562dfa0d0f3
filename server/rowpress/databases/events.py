"""The live events of a database. `rowpress.live.serializers` declares their schemas."""

from collections.abc import Collection
from datetime import datetime
from typing import Literal
from uuid import UUID

from rowpress.core.events import publish_events
from rowpress.databases.models import Database

ObjectType = Literal[
    "database", "member", "table", "type", "query", "function", "component", "site", "file", "key"
]
ObjectAction = Literal["created", "updated", "deleted"]

MAX_ROW_EVENTS_PER_WRITE = 10


def get_database_group(database_id: UUID) -> str:
    return f"database.{database_id}"


def publish_object_change(
    database: Database, object_type: ObjectType, object_id: UUID | None, action: ObjectAction
) -> None:
    event = {
        "type": "object.changed",
        "databaseId": database.id,
        "revision": database.revision,
        "objectType": object_type,
        "objectId": object_id,
        "action": action,
    }
    publish_events(get_database_group(database.id), [event])


def publish_row_changes(
    database: Database,
    *,
    table_id: UUID,
    data_revision: int,
    row_ids: Collection[UUID],
    updated_at: datetime,
    batch_id: UUID | str | None = None,
) -> None:
    """Publish one `row.changed` per row, or a single one with a null `rowId` for a large write."""
    event_row_ids: Collection[UUID | None] = (
        row_ids if len(row_ids) <= MAX_ROW_EVENTS_PER_WRITE else [None]
    )
    events = [
        {
            "type": "row.changed",
            "databaseId": database.id,
            "revision": database.revision,
            "tableId": table_id,
            "dataRevision": data_revision,
            "rowId": row_id,
            "updatedAt": updated_at,
            "batchId": batch_id,
        }
        for row_id in event_row_ids
    ]
    publish_events(get_database_group(database.id), events)
