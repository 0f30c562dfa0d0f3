"""Removes the GPS position from TIFF and BigTIFF files, which include raw photos such as DNG.

The bytes are overwritten in place, because re-encoding would lose pages and raw sensor data.
"""

import struct
from collections.abc import Iterator
from contextlib import suppress
from typing import Literal, NamedTuple

from PIL import ExifTags

SIGNATURE_BYTES = 4
VALUE_BYTES_BY_FIELD_TYPE = {
    **dict.fromkeys([3, 8], 2),
    **dict.fromkeys([4, 9, 11, 13], 4),
    **dict.fromkeys([5, 10, 12, 16, 17, 18], 8),
}
# These bound the time spent on a malformed file, whose directories can form a cycle.
MAX_PAGE_COUNT = 1000
MAX_ENTRY_COUNT = 200


class TiffFormat(NamedTuple):
    """A directory is an entry count, the entries, and the offset of the next directory.

    An entry is a tag, a field type, a value count, and the value or its offset.
    """

    entry_count_format: str
    entry_format: str
    offset_bytes: int
    byte_order: Literal["little", "big"]


FORMATS_BY_SIGNATURE = {
    b"II*\0": TiffFormat("<H", "<HHII", 4, "little"),
    b"MM\0*": TiffFormat(">H", ">HHII", 4, "big"),
    b"II+\0": TiffFormat("<Q", "<HHQQ", 8, "little"),
    b"MM\0+": TiffFormat(">Q", ">HHQQ", 8, "big"),
}


class ByteRange(NamedTuple):
    start: int
    stop: int


class TiffDirectory(NamedTuple):
    entry_range: ByteRange
    value_ranges_by_tag: dict[int, ByteRange]


def remove_tiff_position(content: bytes) -> bytes:
    """Return `content` with its GPS tags and XMP packets zeroed, if it is a TIFF file."""
    tiff_format = FORMATS_BY_SIGNATURE.get(content[:SIGNATURE_BYTES])
    if tiff_format is None:
        return content
    output = bytearray(content)
    previous_stop = 0
    for byte_range in sorted(_find_position_ranges(content, tiff_format)):
        start, stop = max(byte_range.start, previous_stop), byte_range.stop
        if start < stop <= len(content):
            output[start:stop] = bytes(stop - start)
            previous_stop = stop
    return bytes(output)


def _find_position_ranges(content: bytes, tiff_format: TiffFormat) -> Iterator[ByteRange]:
    # The second half of the header is the offset of the first directory.
    pointer_start = tiff_format.offset_bytes
    for _ in range(MAX_PAGE_COUNT):
        page_pointer = ByteRange(pointer_start, pointer_start + tiff_format.offset_bytes)
        page = _read_directory(content, tiff_format, page_pointer)
        if page is None:
            return
        if xmp_range := page.value_ranges_by_tag.get(ExifTags.Base.XMLPacket):
            yield xmp_range
        gps_pointer = page.value_ranges_by_tag.get(ExifTags.IFD.GPSInfo)
        if gps_pointer and (gps := _read_directory(content, tiff_format, gps_pointer)):
            yield gps.entry_range
            yield from gps.value_ranges_by_tag.values()
        pointer_start = page.entry_range.stop


def _read_directory(
    content: bytes, tiff_format: TiffFormat, pointer: ByteRange
) -> TiffDirectory | None:
    """Return the directory whose offset is stored in `pointer`, or None if there is none."""
    # A BigTIFF's GPS pointer has 4 or 8 bytes, depending on its field type.
    pointer_stop = min(pointer.stop, pointer.start + tiff_format.offset_bytes)
    start = int.from_bytes(content[pointer.start : pointer_stop], tiff_format.byte_order)
    if not 0 < start < len(content):
        return None

    with suppress(struct.error):
        [entry_count] = struct.unpack_from(tiff_format.entry_count_format, content, start)
        if entry_count > MAX_ENTRY_COUNT:
            return None

        value_ranges = {}
        offset = start + struct.calcsize(tiff_format.entry_count_format)
        for _ in range(entry_count):
            tag, field_type, count, value_offset = struct.unpack_from(
                tiff_format.entry_format, content, offset
            )
            offset += struct.calcsize(tiff_format.entry_format)
            value_bytes = count * VALUE_BYTES_BY_FIELD_TYPE.get(field_type, 1)
            if value_bytes <= tiff_format.offset_bytes:
                value_offset = offset - tiff_format.offset_bytes
            value_ranges[tag] = ByteRange(value_offset, value_offset + value_bytes)
        return TiffDirectory(ByteRange(start, offset), value_ranges)
    return None
