from typing import Any, cast

from django.core.cache.backends.base import DEFAULT_TIMEOUT, BaseCache
from django.core.cache.backends.redis import RedisSerializer
from redis import Redis

INCREMENT_SCRIPT = (
    "return redis.call('EXISTS', KEYS[1]) == 1 and redis.call('INCRBY', KEYS[1], ARGV[1])"
)


class SharedClientRedisCache(BaseCache):
    """The operations that `rowpress.core.cache` needs, on one `Redis` object.

    Django's RedisCache constructs one per command, which costs more than a GET.
    """

    def __init__(self, location: str, params: dict[str, Any]) -> None:
        super().__init__(params)
        self._client = Redis.from_url(location, **params["OPTIONS"])
        self._serializer = RedisSerializer()

    def get(self, key: str, default: Any = None, version: int | None = None) -> Any:
        data = self._client.get(self.make_key(key, version))
        return default if data is None else self._serializer.loads(cast(bytes, data))

    def set(
        self, key: str, value: Any, timeout: Any = DEFAULT_TIMEOUT, version: int | None = None
    ) -> None:
        self._store_value(self.make_key(key, version), value, timeout, overwrites=True)

    def add(
        self, key: str, value: Any, timeout: Any = DEFAULT_TIMEOUT, version: int | None = None
    ) -> bool:
        return self._store_value(self.make_key(key, version), value, timeout, overwrites=False)

    def incr(self, key: str, delta: int = 1, version: int | None = None) -> int:
        value = self._client.eval(INCREMENT_SCRIPT, 1, self.make_key(key, version), str(delta))
        if value is None:
            raise ValueError(f"The key {key!r} does not exist.")
        return cast(int, value)

    def _store_value(self, redis_key: str, value: Any, timeout: Any, *, overwrites: bool) -> bool:
        timeout_seconds: Any = self.default_timeout if timeout is DEFAULT_TIMEOUT else timeout
        data = self._serializer.dumps(value)
        return bool(self._client.set(redis_key, data, ex=timeout_seconds, nx=not overwrites))
