from functools import cached_property
from typing import Any

from django.core.cache.backends.redis import RedisCache, RedisCacheClient
from redis import Redis

INCREMENT_SCRIPT = (
    "return redis.call('EXISTS', KEYS[1]) == 1 and redis.call('INCRBY', KEYS[1], ARGV[1])"
)


class SharedRedisCacheClient(RedisCacheClient):
    @cached_property
    def shared_client(self) -> Redis:
        return super().get_client(write=True)

    def get_client(self, key: Any = None, *, write: bool = False) -> Redis:
        return self.shared_client

    def incr(self, key: Any, delta: int) -> Any:
        """Takes one round trip where Django takes two."""
        value = self.shared_client.eval(INCREMENT_SCRIPT, 1, key, str(delta))
        if value is None:
            raise ValueError(f"The key {key!r} does not exist.")
        return value


class SharedClientRedisCache(RedisCache):
    """Keeps one `Redis` object. Django constructs one per command, which costs more than a GET."""

    def __init__(self, server: str, params: dict[str, Any]) -> None:
        super().__init__(server, params)
        self._class = SharedRedisCacheClient
