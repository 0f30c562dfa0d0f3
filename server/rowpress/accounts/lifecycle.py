"""Sign-in, which creates an account on first use, and account deletion."""

from django.conf import settings
from django.db import transaction

from rowpress.accounts.codes import consume_code, reset_code
from rowpress.accounts.models import MAX_DISPLAY_NAME_LENGTH, User
from rowpress.accounts.sessions import SIGNED_IN_DEVICES, create_session_token, sign_out_device
from rowpress.accounts.signals import account_deleting
from rowpress.accounts.tasks import deliver_sign_in_code
from rowpress.core.errors import UnauthenticatedError
from rowpress.core.task_queue import enqueue_on_commit
from rowpress.core.throttling import RateLimit, enforce_rate_limit

CODE_LIMITS_PER_EMAIL = [
    RateLimit("sign-in codes", 10, "hour"),
    RateLimit("sign-in codes", 40, "day"),
]


def request_sign_in_code(email: str, client_address: str) -> None:
    client_limit = RateLimit("sign-in codes", settings.SIGN_IN_CODES_PER_CLIENT_PER_HOUR, "hour")
    enforce_rate_limit(client_limit, client_address)
    for email_limit in CODE_LIMITS_PER_EMAIL:
        enforce_rate_limit(email_limit, email)
    reset_code(email)
    enqueue_on_commit(deliver_sign_in_code, email)


def sign_in(email: str, code: str, device_name: str) -> tuple[User, str]:
    """Return the user and a new session token."""
    consume_code(email, code)
    display_name = email.partition("@")[0][:MAX_DISPLAY_NAME_LENGTH]
    user, _ = User.objects.get_or_create(email=email, defaults={"display_name": display_name})
    return user, create_session_token(user, device_name)


def lock_user(user: User) -> None:
    """Lock the row of `user` until the enclosing transaction ends."""
    if not User.objects.select_for_update(no_key=True).filter(id=user.id).exists():
        raise UnauthenticatedError


@transaction.atomic
def delete_account(user: User) -> None:
    lock_user(user)
    for device in SIGNED_IN_DEVICES.filter(user=user):
        sign_out_device(device)
    account_deleting.send(sender=User, user=user)
    user.delete()
