"""Invitations and memberships. A membership goes from pending to active to revoked."""

from uuid import UUID

from django.conf import settings
from django.db import transaction

from rowpress.accounts.events import publish_access_change
from rowpress.accounts.models import User
from rowpress.core.errors import ConflictError, InvalidRequestError, NotFoundError
from rowpress.core.mail import send_email
from rowpress.core.throttling import RateLimit, enforce_rate_limit
from rowpress.databases.events import ObjectAction
from rowpress.databases.models import Membership, MembershipStatus, Role
from rowpress.databases.revisions import lock_database, record_object_change

INVITATION_LIMIT = RateLimit("invitations", 20, "hour")


@transaction.atomic
def invite_member(database_id: UUID, invited_email: str, role: str) -> Membership:
    database = lock_database(database_id)
    membership, is_new = database.memberships.get_or_create(
        invited_email=invited_email, defaults={"role": role, "status": MembershipStatus.PENDING}
    )
    if not is_new and membership.status != MembershipStatus.REVOKED:
        state = "a member" if membership.status == MembershipStatus.ACTIVE else "invited"
        raise ConflictError(
            f"{invited_email} is already {state}.", code="already_member", field="invitedEmail"
        )
    membership.user = None
    membership.role = role
    membership.status = MembershipStatus.PENDING
    _save_membership(membership, "created")
    send_invitation(membership)
    return membership


def send_invitation(membership: Membership) -> None:
    if membership.status != MembershipStatus.PENDING:
        raise ConflictError("The invitation was already accepted.", code="already_member")
    database = membership.database
    enforce_rate_limit(INVITATION_LIMIT, database.owner.email)
    role_description = "an editor" if membership.role == Role.EDITOR else "a viewer"
    send_email(
        membership.invited_email,
        f'{database.owner.display_name} invited you to "{database.name}" on Rowpress',
        f"{database.owner.display_name} ({database.owner.email}) invited you to the database "
        f'"{database.name}" as {role_description}.\n\n'
        f"Open the Rowpress app and sign in as {membership.invited_email}. You can accept or "
        "decline the invitation in your list of databases.\n\n"
        f"Server address: {settings.PUBLIC_BASE_URL}\n",
    )


@transaction.atomic
def accept_invitation(membership: Membership, user: User) -> None:
    _lock_membership(membership)
    membership.user = user
    membership.status = MembershipStatus.ACTIVE
    _save_membership(membership, "updated")


@transaction.atomic
def change_role(membership: Membership, role: str) -> None:
    _lock_membership(membership)
    membership.role = role
    _save_membership(membership, "updated")


@transaction.atomic
def revoke_membership(membership: Membership) -> None:
    """End a membership or an invitation, on behalf of the owner or of the member."""
    _lock_membership(membership)
    membership.status = MembershipStatus.REVOKED
    _save_membership(membership, "deleted")


def notify_accounts(emails: list[str]) -> None:
    """Publish an access change to each of `emails` that has an account."""
    for user_id in User.objects.filter(email__in=emails).values_list("id", flat=True):
        publish_access_change(user_id)


def _lock_membership(membership: Membership) -> None:
    """Lock the database, reload `membership`, and check that it can still change."""
    database = lock_database(membership.database_id)
    try:
        membership.refresh_from_db()
    except Membership.DoesNotExist as error:
        raise NotFoundError from error
    membership.database = database
    if membership.status == MembershipStatus.REVOKED:
        raise NotFoundError
    if membership.role == Role.OWNER:
        raise InvalidRequestError(
            "The owner cannot leave the database or change role.", code="owner_membership"
        )


def _save_membership(membership: Membership, action: ObjectAction) -> None:
    membership.save()
    # This order makes a revoked member's sockets unsubscribe before the database's event is sent.
    notify_accounts([membership.invited_email])
    record_object_change(membership.database, "member", membership.id, action)
