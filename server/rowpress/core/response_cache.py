"""Keeps response bodies in this process's memory, for those that take only a few queries to build.

For such a body, a round trip to Redis costs a large part of what the cache would save.
"""

import functools
import hashlib
from collections.abc import Callable

from django.core.cache import BaseCache, caches

# With MAX_ENTRIES of the "responses" cache, this bounds its memory.
MAX_CACHED_BODY_BYTES = 128 * 1024


def get_or_build_body(key: str, build_body: Callable[[], bytes]) -> bytes:
    """Nothing invalidates an entry, so `key` must include the database's revision."""
    backend, key_hash = _get_backend(), hashlib.sha256(key.encode()).hexdigest()
    body: bytes | None = backend.get(key_hash)
    if body is None:
        body = build_body()
        if len(body) <= MAX_CACHED_BODY_BYTES:
            backend.set(key_hash, body)
    return body


@functools.cache
def _get_backend() -> BaseCache:
    return caches.create_connection("responses")
