"""Fixed-window rate limits, counted in PostgreSQL so that they hold while Redis is down."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta
from typing import Literal, cast

from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from rowpress.core.errors import RateLimitError
from rowpress.core.models import RateCounter

PERIODS = {"minute": timedelta(minutes=1), "hour": timedelta(hours=1), "day": timedelta(days=1)}


@dataclass(frozen=True)
class RateLimit:
    """At most `maximum` requests per `period`. `subject` is a plural noun for the error message."""

    subject: str
    maximum: int
    period: Literal["minute", "hour", "day"]


@transaction.atomic
def enforce_rate_limit(limit: RateLimit, caller_key: str) -> None:
    """Count one request by `caller_key`, or raise RateLimitError if it would exceed `limit`."""
    now = timezone.now()
    key = hashlib.sha256(f"{limit.subject}:{limit.period}:{caller_key}".encode()).hexdigest()
    counter, _ = RateCounter.objects.select_for_update().get_or_create(
        key=key, defaults={"expires_at": now}
    )
    if counter.request_count == 0 or counter.expires_at <= now:
        counter.request_count = 0
        counter.expires_at = now + PERIODS[limit.period]
    if counter.request_count >= limit.maximum:
        raise RateLimitError(
            f"The limit of {limit.maximum} {limit.subject} per {limit.period} was reached. "
            "Try again later.",
            retry_after_seconds=math.ceil((counter.expires_at - now).total_seconds()),
        )
    counter.request_count += 1
    counter.save()


def get_client_address(request: HttpRequest) -> str:
    """Return the IP address of the client, trusting NUM_PROXIES entries of X-Forwarded-For."""
    return str(BaseThrottle().get_ident(cast(Request, request)))
