"""Expiring URLs through which the app loads private files without an Authorization header."""

import time
from urllib.parse import urlencode
from uuid import UUID

from django.conf import settings
from django.core.signing import BadSignature, Signer

from rowpress.core.errors import NotFoundError
from rowpress.databases.models import MembershipStatus
from rowpress.files.models import FileEntry
from rowpress.files.storage import Variant

# Image caches are keyed by URL, so a URL is constant for one period and expires after the next.
URL_PERIOD_SECONDS = 24 * 60 * 60


def build_signed_url(entry: FileEntry, user_id: UUID, variant: Variant = "content") -> str:
    """Return an absolute URL that works only while `user_id` is a member of the database."""
    expiry_timestamp = (int(time.time()) // URL_PERIOD_SECONDS + 2) * URL_PERIOD_SECONDS
    token = _create_signer(entry.storage_id).sign(f"{user_id.hex}.{expiry_timestamp}")
    query = urlencode({"token": token})
    return f"{settings.PUBLIC_BASE_URL}/stored-files/{entry.storage_id}/{variant}?{query}"


def resolve_signed_url(storage_id: UUID, token: str) -> tuple[FileEntry, UUID]:
    """Return the file and the id of the user to whom `token` was issued."""
    try:
        user_id, expiry_timestamp = _create_signer(storage_id).unsign(token).split(".")
        entry = FileEntry.objects.get(
            storage_id=storage_id,
            database__memberships__user_id=user_id,
            database__memberships__status=MembershipStatus.ACTIVE,
        )
    except (BadSignature, FileEntry.DoesNotExist) as error:
        raise NotFoundError from error
    if time.time() >= int(expiry_timestamp):
        raise NotFoundError("This link has expired.")
    return entry, UUID(user_id)


def _create_signer(storage_id: UUID) -> Signer:
    return Signer(salt=f"rowpress.files.{storage_id}", sep=".")
