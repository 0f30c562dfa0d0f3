"""Removes the GPS position from TIFF files, which include raw photos such as DNG.

The bytes are overwritten in place, because re-encoding would lose pages and raw sensor data.
"""

import struct
from collections.abc import Iterator
from contextlib import suppress
from typing import NamedTuple

from PIL import ExifTags

BYTE_ORDERS_BY_SIGNATURE = {b"II*\0": "<", b"MM\0*": ">"}
SIGNATURE_BYTES = 4
# A directory is an entry count, the entries, and the offset of the next directory.
ENTRY_COUNT_BYTES = 2
# An entry is a tag, a field type, a value count, and the value or its offset.
ENTRY_FORMAT = "HHII"
ENTRY_BYTES = 12
INLINE_VALUE_BYTES = 4
VALUE_BYTES_BY_FIELD_TYPE = {3: 2, 4: 4, 5: 8, 8: 2, 9: 4, 10: 8, 11: 4, 12: 8}
# These bound the time spent on a malformed file, whose directories can form a cycle.
MAX_PAGE_COUNT = 1000
MAX_ENTRY_COUNT = 200


class ByteRange(NamedTuple):
    start: int
    stop: int


class TiffDirectory(NamedTuple):
    entry_range: ByteRange
    value_ranges_by_tag: dict[int, ByteRange]


def remove_tiff_position(content: bytes) -> bytes:
    """Return `content` with its GPS tags and XMP packets zeroed, if it is a TIFF file."""
    byte_order = BYTE_ORDERS_BY_SIGNATURE.get(content[:SIGNATURE_BYTES])
    if byte_order is None:
        return content
    output = bytearray(content)
    previous_stop = 0
    for byte_range in sorted(_find_position_ranges(content, byte_order)):
        start, stop = max(byte_range.start, previous_stop), byte_range.stop
        if start < stop <= len(content):
            output[start:stop] = bytes(stop - start)
            previous_stop = stop
    return bytes(output)


def _find_position_ranges(content: bytes, byte_order: str) -> Iterator[ByteRange]:
    pointer_offset = SIGNATURE_BYTES
    for _ in range(MAX_PAGE_COUNT):
        page = _read_directory(content, byte_order, pointer_offset)
        if page is None:
            return
        if xmp_range := page.value_ranges_by_tag.get(ExifTags.Base.XMLPacket):
            yield xmp_range
        gps_pointer = page.value_ranges_by_tag.get(ExifTags.IFD.GPSInfo)
        if gps_pointer and (gps := _read_directory(content, byte_order, gps_pointer.start)):
            yield gps.entry_range
            yield from gps.value_ranges_by_tag.values()
        pointer_offset = page.entry_range.stop


def _read_directory(content: bytes, byte_order: str, pointer_offset: int) -> TiffDirectory | None:
    """Return the directory whose offset is stored at `pointer_offset`, or None if there is none."""
    with suppress(struct.error):
        [start] = struct.unpack_from(f"{byte_order}I", content, pointer_offset)
        [entry_count] = struct.unpack_from(f"{byte_order}H", content, start)
        if start == 0 or entry_count > MAX_ENTRY_COUNT:
            return None

        value_ranges = {}
        offset = start + ENTRY_COUNT_BYTES
        for _ in range(entry_count):
            tag, field_type, count, value_offset = struct.unpack_from(
                byte_order + ENTRY_FORMAT, content, offset
            )
            offset += ENTRY_BYTES
            value_bytes = count * VALUE_BYTES_BY_FIELD_TYPE.get(field_type, 1)
            if value_bytes <= INLINE_VALUE_BYTES:
                value_offset = offset - INLINE_VALUE_BYTES
            value_ranges[tag] = ByteRange(value_offset, value_offset + value_bytes)
        return TiffDirectory(ByteRange(start, offset), value_ranges)
    return None
