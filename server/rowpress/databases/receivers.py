from typing import Any

from django.dispatch import receiver

from rowpress.accounts.models import User
from rowpress.accounts.signals import account_deleting
from rowpress.databases.lifecycle import delete_database
from rowpress.databases.models import Database
from rowpress.databases.revisions import record_object_change


@receiver(account_deleting)
def remove_user_from_databases(user: User, **kwargs: Any) -> None:
    """Delete the databases that `user` owns, and announce the departure in the others."""
    databases = Database.objects.filter(memberships__user=user).order_by("id")
    for database in databases.select_for_update(no_key=True, of=["self"]):
        if database.owner_id == user.id:
            delete_database(database.id)
        else:
            record_object_change(database, "member", None, "deleted")
