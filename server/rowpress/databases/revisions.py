"""Serializes the writes to one database and numbers them."""

from uuid import UUID

from rowpress.core.errors import NotFoundError
from rowpress.databases.events import ObjectAction, ObjectType, publish_object_change
from rowpress.databases.models import Database


def lock_database(database_id: UUID) -> Database:
    """Return the current Database row, locked until the enclosing transaction ends."""
    try:
        return Database.objects.select_for_update(no_key=True).get(id=database_id)
    except Database.DoesNotExist as error:
        raise NotFoundError from error


def increment_revision(locked_database: Database) -> None:
    """Increment `revision`, and save it with `row_count`, `storage_bytes` and `updated_at`."""
    locked_database.revision += 1
    locked_database.save(update_fields=["revision", "row_count", "storage_bytes", "updated_at"])


def record_object_change(
    locked_database: Database, object_type: ObjectType, object_id: UUID | None, action: ObjectAction
) -> None:
    """Increment the revision and publish `object.changed`. `object_id` is None for several."""
    increment_revision(locked_database)
    publish_object_change(locked_database, object_type, object_id, action)
