"""Issues, verifies and revokes API keys."""

import hashlib
import secrets
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from rowpress.core.compiled_lookup import CompiledLookup
from rowpress.core.errors import UnauthenticatedError
from rowpress.databases.revisions import lock_database, record_object_change
from rowpress.recordset.models import ApiKey

VISIBLE_PREFIX_LENGTH = 9
LAST_USE_RESOLUTION = timedelta(minutes=1)
KEY_LOOKUP = CompiledLookup(ApiKey.objects.all(), relation="database", lookups=["hash"])


@transaction.atomic
def create_key(database_id: UUID, **fields: Any) -> tuple[ApiKey, str]:
    """Return the new key and its secret, which cannot be recovered later."""
    database = lock_database(database_id)
    secret = f"rp_{secrets.token_hex(24)}"
    api_key = database.api_keys.create(
        hash=_hash_secret(secret), prefix=secret[:VISIBLE_PREFIX_LENGTH], **fields
    )
    record_object_change(database, "key", api_key.id, "created")
    return api_key, secret


@transaction.atomic
def revoke_key(api_key: ApiKey) -> None:
    database = lock_database(api_key.database_id)
    api_key.revoked = True
    api_key.save(update_fields=["revoked", "updated_at"])
    record_object_change(database, "key", api_key.id, "updated")


def authenticate_key(secret: str) -> ApiKey:
    """Return the active key with this `secret`, with its database loaded, and record the use."""
    api_key = KEY_LOOKUP.find_object(hash=_hash_secret(secret))
    if api_key is None:
        raise UnauthenticatedError("This API key is not valid.", code="invalid_key")
    if api_key.revoked:
        raise UnauthenticatedError("This API key was revoked.", code="revoked_key")

    now = timezone.now()
    if api_key.last_used_at is None or now - api_key.last_used_at > LAST_USE_RESOLUTION:
        ApiKey.objects.filter(id=api_key.id).update(last_used_at=now)
    return api_key


def _hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()
