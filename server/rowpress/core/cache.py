"""Access to the shared cache. A Redis error is a cache miss."""

import functools
import logging
from typing import Any

from django.core.cache import BaseCache, caches
from redis import RedisError

logger = logging.getLogger(__name__)


@functools.cache
def get_cache_backend() -> BaseCache:
    """Return the process's one backend.

    Under ASGI, `django.core.cache.cache` creates a backend, and so a connection, per request.
    """
    return caches.create_connection("default")


def get_cached(key: str) -> Any:
    try:
        return get_cache_backend().get(key)
    except RedisError as error:
        logger.warning("Cache read failed: %s", error)
        return None


def set_cached(key: str, value: Any, timeout_seconds: int) -> None:
    try:
        get_cache_backend().set(key, value, timeout_seconds)
    except RedisError as error:
        logger.warning("Cache write failed: %s", error)


def increment_cached(key: str, timeout_seconds: int) -> int:
    """Increment a counter that expires `timeout_seconds` after its creation. An error returns 0."""
    backend = get_cache_backend()
    try:
        try:
            return backend.incr(key)
        except ValueError:
            return 1 if backend.add(key, 1, timeout_seconds) else backend.incr(key)
    except RedisError as error:
        logger.warning("Cache increment failed: %s", error)
        return 0
