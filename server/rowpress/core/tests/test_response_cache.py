from unittest.mock import Mock
from uuid import uuid4

import pytest

from rowpress.core.response_cache import MAX_CACHED_BODY_BYTES, get_or_build_body


@pytest.mark.parametrize(
    ("byte_count", "expected_build_count"),
    [(MAX_CACHED_BODY_BYTES, 1), (MAX_CACHED_BODY_BYTES + 1, 2)],
)
def test_body_is_cached_up_to_size_limit(byte_count, expected_build_count):
    key, build_body = str(uuid4()), Mock(return_value=bytes(byte_count))

    bodies = [get_or_build_body(key, build_body) for _ in range(2)]

    assert bodies == [bytes(byte_count)] * 2
    assert build_body.call_count == expected_build_count
