"""Creation, settings and deletion of databases."""

from typing import Any
from uuid import UUID

from django.db import transaction

from rowpress.accounts.events import publish_access_change
from rowpress.accounts.lifecycle import lock_user
from rowpress.accounts.models import User
from rowpress.databases.limits import validate_database_limit
from rowpress.databases.models import Database, MembershipStatus, Role
from rowpress.databases.revisions import lock_database, record_object_change
from rowpress.databases.sharing import notify_accounts


@transaction.atomic
def create_database(owner: User, **fields: Any) -> Database:
    """Create a database from `fields`, which DatabaseSerializer has validated."""
    lock_user(owner)
    validate_database_limit(owner.owned_databases.count() + 1)
    database = Database.objects.create(owner=owner, **fields)
    database.memberships.create(
        user=owner, invited_email=owner.email, role=Role.OWNER, status=MembershipStatus.ACTIVE
    )
    publish_access_change(owner.id)
    return database


@transaction.atomic
def update_database(database_id: UUID, **fields: Any) -> None:
    database = lock_database(database_id)
    Database.objects.filter(id=database_id).update(**fields)
    record_object_change(database, "database", database_id, "updated")


@transaction.atomic
def delete_database(database_id: UUID) -> None:
    database = lock_database(database_id)
    notify_accounts([membership.invited_email for membership in database.memberships.all()])
    database.delete()
