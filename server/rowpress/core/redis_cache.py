from functools import cached_property
from typing import Any

from django.core.cache.backends.redis import RedisCache, RedisCacheClient
from redis import Redis


class SharedRedisCacheClient(RedisCacheClient):
    @cached_property
    def shared_client(self) -> Redis:
        return super().get_client(write=True)

    def get_client(self, key: Any = None, *, write: bool = False) -> Redis:
        return self.shared_client


class SharedClientRedisCache(RedisCache):
    """Keeps one `Redis` object. Django constructs one per command, which costs more than a GET."""

    def __init__(self, server: str, params: dict[str, Any]) -> None:
        super().__init__(server, params)
        self._class = SharedRedisCacheClient
