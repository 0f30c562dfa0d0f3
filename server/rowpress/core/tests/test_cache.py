from unittest.mock import Mock

import pytest
from redis import RedisError

from rowpress.core.cache import get_cache_backend, get_cached, increment_cached, set_cached


@pytest.fixture
def failing_backend(monkeypatch):
    for method_name in ["get", "set", "incr"]:
        monkeypatch.setattr(get_cache_backend(), method_name, Mock(side_effect=RedisError))


def test_counter_restarts_after_its_timeout(time_machine):
    time_machine.move_to(0, tick=False)
    counts = [increment_cached("counter", 60), increment_cached("counter", 60)]
    time_machine.shift(61)

    assert [*counts, increment_cached("counter", 60)] == [1, 2, 1]


def test_redis_error_is_a_cache_miss(failing_backend):
    set_cached("key", "value", 60)

    assert get_cached("key") is None


def test_redis_error_gives_a_count_of_zero(failing_backend):
    assert increment_cached("counter", 60) == 0
