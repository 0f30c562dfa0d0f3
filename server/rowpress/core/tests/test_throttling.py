from datetime import timedelta

import pytest
from django.utils import timezone

from rowpress.core.errors import RateLimitError
from rowpress.core.models import RateCounter
from rowpress.core.tasks import delete_expired_rate_counters
from rowpress.core.tests.concurrency import run_concurrently
from rowpress.core.throttling import RateLimit, enforce_rate_limit, get_client_address

pytestmark = pytest.mark.django_db

LIMIT = RateLimit("requests", 1, "minute")


def test_refusal_reports_the_time_until_the_window_ends(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    enforce_rate_limit(LIMIT, "caller")
    time_machine.shift(20)

    with pytest.raises(RateLimitError) as raised:
        enforce_rate_limit(LIMIT, "caller")

    assert raised.value.headers == {"Retry-After": "40"}


def test_callers_are_counted_separately():
    enforce_rate_limit(LIMIT, "first")
    enforce_rate_limit(LIMIT, "second")

    assert [counter.request_count for counter in RateCounter.objects.all()] == [1, 1]


def test_count_restarts_in_the_next_window(time_machine):
    enforce_rate_limit(LIMIT, "caller")
    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    enforce_rate_limit(LIMIT, "caller")

    assert RateCounter.objects.get().request_count == 1


@pytest.mark.django_db(transaction=True)
def test_limit_holds_under_concurrent_requests():
    results = run_concurrently(lambda index: enforce_rate_limit(LIMIT, "caller"), 8)

    assert sum(isinstance(result, RateLimitError) for result in results) == 7


def test_cleanup_deletes_only_expired_counters(time_machine):
    enforce_rate_limit(LIMIT, "expired")
    time_machine.move_to(timezone.now() + timedelta(minutes=2))
    enforce_rate_limit(LIMIT, "current")

    delete_expired_rate_counters()

    assert RateCounter.objects.get().expires_at > timezone.now()


def test_client_address_is_the_entry_that_the_proxy_appended(rf, settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}

    request = rf.get("/", HTTP_X_FORWARDED_FOR="192.0.2.1, 192.0.2.2")

    assert get_client_address(request) == "192.0.2.2"
