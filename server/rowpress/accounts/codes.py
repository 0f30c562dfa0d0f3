"""One-time sign-in codes."""

import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from rowpress.accounts.models import SignInCode
from rowpress.core.errors import InvalidRequestError

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

FAILURE_MESSAGES = {
    "invalid_code": "The code is wrong. Check the latest e-mail and try again.",
    "expired_code": "The code has expired or was already used. Request a new one.",
    "too_many_attempts": (
        f"The limit of {MAX_ATTEMPT_COUNT} attempts was reached. Request a new code."
    ),
}


def reset_code(email: str) -> None:
    """Invalidate the previous code of `email`, and start the lifetime of the next one."""
    expires_at = timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    SignInCode.objects.update_or_create(
        email=email, defaults={"code_hash": "", "attempt_count": 0, "expires_at": expires_at}
    )


def generate_code(email: str) -> str | None:
    """Store the hash of a new code and return the code, or None if the request has expired."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    unexpired_codes = SignInCode.objects.filter(email=email, expires_at__gt=timezone.now())
    updated_count = unexpired_codes.update(code_hash=_hash_code(email, code))
    return code if updated_count else None


def consume_code(email: str, code: str) -> None:
    """Delete the stored code of `email` if it equals `code`, or raise InvalidRequestError."""
    # The error is raised outside the transaction, so that the failed attempt stays counted.
    if failure := _attempt_code(email, code):
        raise InvalidRequestError(FAILURE_MESSAGES[failure], code=failure, field="code")


@transaction.atomic
def _attempt_code(email: str, code: str) -> str | None:
    """Return a key of FAILURE_MESSAGES, or None on success."""
    stored_code = SignInCode.objects.select_for_update().filter(email=email).first()
    if stored_code is None or stored_code.expires_at <= timezone.now():
        return "expired_code"
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        return "too_many_attempts"
    if not constant_time_compare(stored_code.code_hash, _hash_code(email, code)):
        stored_code.attempt_count += 1
        stored_code.save(update_fields=["attempt_count"])
        return "invalid_code"
    stored_code.delete()
    return None


def _hash_code(email: str, code: str) -> str:
    # The hash is keyed with SECRET_KEY because a six-digit code is trivial to enumerate.
    return salted_hmac(__name__, f"{email}:{code}", algorithm="sha256").hexdigest()
