"""Session tokens: simplejwt sliding tokens, each linked to one Device."""

from datetime import timedelta
from functools import lru_cache

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.token_blacklist.models import BlacklistedToken, OutstandingToken
from rest_framework_simplejwt.tokens import SlidingToken, UntypedToken
from rest_framework_simplejwt.utils import datetime_from_epoch

from rowpress.accounts.events import publish_sign_out
from rowpress.accounts.models import Device, User
from rowpress.core.compiled_lookup import CompiledLookup
from rowpress.core.errors import UnauthenticatedError

LAST_USED_RESOLUTION = timedelta(minutes=10)

SIGNED_IN_DEVICES = Device.objects.filter(token__blacklistedtoken=None)
DEVICE_LOOKUP = CompiledLookup(SIGNED_IN_DEVICES, relation="user", lookups=["token__jti"])


@transaction.atomic
def create_session_token(user: User, device_name: str = "") -> str:
    # SlidingToken.for_user would store the signed token, a usable credential, in PostgreSQL.
    token = SlidingToken()
    token["user_id"] = str(user.id)
    outstanding_token = OutstandingToken.objects.create(
        user=user,
        jti=token["jti"],
        created_at=token.current_time,
        expires_at=datetime_from_epoch(token["exp"]),
    )
    Device.objects.create(user=user, token=outstanding_token, name=device_name)
    return str(token)


def authenticate_token(encoded_token: str) -> Device:
    """Return the Device of `encoded_token` with its user, or raise UnauthenticatedError."""
    now = timezone.now()
    try:
        token = _decode_token(encoded_token)
        token.check_exp(current_time=now)
        device = DEVICE_LOOKUP.find_object(token__jti=token["jti"])
    except TokenError:
        device = None
    if device is None:
        raise UnauthenticatedError("Your session has ended. Sign in again.")

    if now - device.last_used_at > LAST_USED_RESOLUTION:
        Device.objects.filter(id=device.id).update(last_used_at=now)
    return device


def sign_out_device(device: Device) -> None:
    BlacklistedToken.objects.get_or_create(token_id=device.token_id)
    publish_sign_out(device)


@lru_cache(maxsize=1024)
def _decode_token(encoded_token: str) -> UntypedToken:
    """Verify the signature once. The caller checks the expiry and the blacklist every time."""
    return UntypedToken(encoded_token)  # type: ignore[arg-type]  # simplejwt annotates the encoded string as Token.
