import struct

import pytest

from rowpress.files.storage import read_content
from rowpress.files.tests.factories import store_test_file


@pytest.fixture
def store_content(database):
    return lambda content: read_content(store_test_file(database, "/clip.mp4", content))


def build_box(box_type, payload):
    return struct.pack(">I4s", len(payload) + 8, box_type) + payload


def build_video(user_data):
    return build_box(b"ftyp", b"mp42") + build_box(b"moov", build_box(b"udta", user_data))


def build_location_box(*coordinates):
    return build_box(b"loci", bytes(8) + struct.pack(">3i", *coordinates) + b"earth\0\0")


@pytest.mark.parametrize(
    ("position", "expected_position"),
    [
        (b"+52.5200+013.4050/", b"+00.0000+000.0000/"),
        (b"-33.8568+151.2153+034.125/", b"-00.0000+000.0000+000.000/"),
    ],
)
def test_position_text_is_set_to_zero(store_content, position, expected_position):
    content = store_content(build_video(build_box(b"\xa9xyz", position)))

    assert content == build_video(build_box(b"\xa9xyz", expected_position))


def test_coordinates_of_a_location_box_are_set_to_zero(store_content):
    content = store_content(build_video(build_location_box(13 << 16, 52 << 16, 34 << 16)))

    assert content == build_video(build_location_box(0, 0, 0))


def test_position_in_another_kind_of_file_is_unchanged(store_content):
    assert store_content(b"Berlin,+52.5200+013.4050/") == b"Berlin,+52.5200+013.4050/"
