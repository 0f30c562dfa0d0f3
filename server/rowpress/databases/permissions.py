"""The one place where membership roles are enforced."""

from uuid import UUID

from django.db.models import Count, F, QuerySet
from rest_framework.request import Request

from rowpress.accounts.authentication import get_request_user
from rowpress.accounts.models import User
from rowpress.core.compiled_lookup import CompiledLookup
from rowpress.core.errors import NotFoundError, OwnerOnlyError, ReadOnlyError
from rowpress.databases.models import Database, Membership, MembershipStatus, Role

ACTIVE_MEMBERSHIP_LOOKUP = CompiledLookup(
    Membership.objects.filter(status=MembershipStatus.ACTIVE),
    relation="database",
    lookups=["database_id", "user_id"],
)


def get_member_databases(user: User) -> QuerySet[Database]:
    """Return the databases that `user` can open, annotated with `role` and `table_count`."""
    return Database.objects.filter(
        memberships__user=user, memberships__status=MembershipStatus.ACTIVE
    ).annotate(role=F("memberships__role"), table_count=Count("tables"))


def get_authorized_database(request: Request, database_id: UUID, minimum_role: Role) -> Database:
    """Return the database if the caller has at least `minimum_role` in it.

    A non-member gets the same NotFoundError as an unknown `database_id`.
    """
    user = get_request_user(request)
    membership = ACTIVE_MEMBERSHIP_LOOKUP.find_object(database_id=database_id, user_id=user.id)
    if membership is None:
        raise NotFoundError
    if minimum_role != Role.VIEWER and membership.role == Role.VIEWER:
        raise ReadOnlyError
    if minimum_role == Role.OWNER and membership.role != Role.OWNER:
        raise OwnerOnlyError
    return membership.database
