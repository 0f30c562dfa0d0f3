"""The one place where membership roles are enforced."""

from uuid import UUID

from django.core.exceptions import ObjectDoesNotExist
from django.db.models import Count, F, QuerySet
from rest_framework.request import Request

from rowpress.accounts.authentication import get_request_user
from rowpress.accounts.models import User
from rowpress.core.errors import NotFoundError, OwnerOnlyError, ReadOnlyError
from rowpress.databases.models import Database, Membership, MembershipStatus, Role


def get_member_databases(user: User) -> QuerySet[Database]:
    """Return the databases that `user` can open, annotated with `role` and `table_count`."""
    return Database.objects.filter(
        memberships__user=user, memberships__status=MembershipStatus.ACTIVE
    ).annotate(role=F("memberships__role"), table_count=Count("tables"))


def get_authorized_database(request: Request, database_id: UUID, minimum_role: Role) -> Database:
    """Return the database if the caller has at least `minimum_role` in it.

    A non-member gets the same NotFoundError as an unknown `database_id`.
    """
    try:
        database = Database.objects.get(id=database_id)
        role = _get_role(database, get_request_user(request))
    except ObjectDoesNotExist as error:
        raise NotFoundError from error

    if minimum_role != Role.VIEWER and role == Role.VIEWER:
        raise ReadOnlyError
    if minimum_role == Role.OWNER and role != Role.OWNER:
        raise OwnerOnlyError
    return database


def _get_role(database: Database, user: User) -> str:
    # Most requests are the owner's, and this saves them a query.
    if database.owner_id == user.id:
        return Role.OWNER
    return Membership.objects.values_list("role", flat=True).get(
        database_id=database.id, user_id=user.id, status=MembershipStatus.ACTIVE
    )
