"""Counts Recordset requests in the cache, so that a read causes no write to PostgreSQL."""

import time

from django.conf import settings

from rowpress.core.cache import increment_cached
from rowpress.core.errors import RateLimitError
from rowpress.recordset.models import ApiKey

WINDOW_SECONDS = 60


def enforce_request_rate(api_key: ApiKey, client_address: str) -> None:
    """Count per client, so that one visitor cannot use up a key placed in a public page."""
    window_index, elapsed_seconds = divmod(int(time.time()), WINDOW_SECONDS)
    counter_key = f"recordset-rate:{api_key.id}:{client_address}:{window_index}"
    maximum = settings.RECORDSET_REQUESTS_PER_MINUTE
    if increment_cached(counter_key, WINDOW_SECONDS) > maximum:
        raise RateLimitError(
            f"The limit of {maximum} requests per minute was reached. Try again later.",
            retry_after_seconds=WINDOW_SECONDS - elapsed_seconds,
        )
