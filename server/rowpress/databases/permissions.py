"""The one place where membership roles are enforced."""

from uuid import UUID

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
    """Return the database if the caller has at least `minimum_role` in it."""
    return get_authorized_membership(request, database_id, minimum_role).database


def get_authorized_membership(
    request: Request, database_id: UUID, minimum_role: Role
) -> Membership:
    """Return the caller's active membership. A non-member gets the same 404 as an unknown id."""
    try:
        membership = Membership.objects.select_related("database").get(
            database_id=database_id,
            user_id=get_request_user(request).id,
            status=MembershipStatus.ACTIVE,
        )
    except Membership.DoesNotExist as error:
        raise NotFoundError from error

    if minimum_role != Role.VIEWER and membership.role == Role.VIEWER:
        raise ReadOnlyError
    if minimum_role == Role.OWNER and membership.role != Role.OWNER:
        raise OwnerOnlyError
    return membership
