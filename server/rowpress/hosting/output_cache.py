"""Caches rendered output until the release or anything in its database changes."""

import hashlib
import threading
from collections.abc import Callable
from typing import NamedTuple
from uuid import UUID
from weakref import WeakValueDictionary

from django.db import connection
from django.utils.http import quote_etag

from rowpress.core.cache import get_cached, set_cached

# Bounds the age of output that depends on the time, such as CURRENT_DATE.
CACHE_TIMEOUT_SECONDS = 60

_render_locks: "WeakValueDictionary[str, threading.Lock]" = WeakValueDictionary()
_render_locks_guard = threading.Lock()


class OutputVersion(NamedTuple):
    release_id: UUID
    database_revision: int


class Output(NamedTuple):
    body: bytes
    etag: str


def get_or_render(version: OutputVersion, name: str, render: Callable[[], str]) -> Output:
    """Return the output `name`. Concurrent misses in one process share one call of `render`."""
    key = f"output:{version.release_id}:{version.database_revision}:{_hash_bytes(name.encode())}"
    output: Output | None = get_cached(key)
    if output is not None:
        return output

    # Requests that wait for a slow page must not hold the connections that other pages need.
    if not connection.in_atomic_block:
        connection.close()
    with _get_render_lock(key):
        output = get_cached(key)
        if output is None:
            body = render().encode()
            output = Output(body, quote_etag(_hash_bytes(body)))
            set_cached(key, output, CACHE_TIMEOUT_SECONDS)
    return output


def _get_render_lock(key: str) -> threading.Lock:
    with _render_locks_guard:
        return _render_locks.setdefault(key, threading.Lock())


def _hash_bytes(data: bytes) -> str:
    return hashlib.blake2b(data, digest_size=16).hexdigest()
