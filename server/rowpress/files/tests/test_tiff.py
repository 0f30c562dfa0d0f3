import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageSequence, TiffTags

from rowpress.files.storage import read_content
from rowpress.files.tests.factories import GPS_MARKER, build_exif, encode_image, store_test_file


@pytest.fixture
def store_content(database):
    return lambda content: read_content(store_test_file(database, "/scan.tif", content))


# Pillow writes the mode I;16B in big-endian byte order.
@pytest.mark.parametrize("mode", ["RGB", "I;16B"])
@pytest.mark.parametrize(
    "options",
    [{"exif": build_exif()}, {"tiffinfo": {ExifTags.Base.XMLPacket: GPS_MARKER.encode()}}],
)
def test_gps_position_is_removed(store_content, mode, options):
    content = encode_image(Image.new(mode, (4, 3)), "TIFF", **options)
    assert GPS_MARKER.encode() in content

    stored_content = store_content(content)

    assert GPS_MARKER.encode() not in stored_content
    assert Image.open(BytesIO(stored_content)).getexif().get_ifd(ExifTags.IFD.GPSInfo) == {}


def build_big_tiff(byte_order, pointer_type, pointer_format):
    """Return a header, a page directory, a GPS directory and its one value, which is GPS_MARKER."""
    page_offset, gps_offset, value_offset = 16, 52, 88
    parts = [
        ("2sHHHQ", b"II" if byte_order == "<" else b"MM", 43, 8, 0, page_offset),
        (f"QHHQ{pointer_format}Q", 1, ExifTags.IFD.GPSInfo, pointer_type, 1, gps_offset, 0),
        ("QHHQQQ", 1, ExifTags.GPS.GPSMapDatum, TiffTags.ASCII, len(GPS_MARKER), value_offset, 0),
        (f"{len(GPS_MARKER)}s", GPS_MARKER.encode()),
    ]
    return b"".join(struct.pack(byte_order + layout, *values) for layout, *values in parts)


@pytest.mark.parametrize("byte_order", ["<", ">"])
@pytest.mark.parametrize(
    ("pointer_type", "pointer_format"), [(TiffTags.LONG, "I4x"), (TiffTags.LONG8, "Q")]
)
def test_big_tiff_loses_its_gps_position(store_content, byte_order, pointer_type, pointer_format):
    content = build_big_tiff(byte_order, pointer_type, pointer_format)

    assert GPS_MARKER.encode() not in store_content(content)


def test_every_page_loses_its_position_and_keeps_its_pixels(store_content):
    pages = [Image.new("RGB", (4, 3), color) for color in ["red", "blue"]]
    xmp = {ExifTags.Base.XMLPacket: GPS_MARKER.encode()}

    content = store_content(encode_image(pages[0], "TIFF", append_images=pages[1:], tiffinfo=xmp))

    stored_pages = ImageSequence.Iterator(Image.open(BytesIO(content)))
    assert [page.tobytes() for page in stored_pages] == [page.tobytes() for page in pages]
    assert GPS_MARKER.encode() not in content


@pytest.mark.parametrize(
    "content",
    [b"II*\0", b"II*\0\xff\xff\xff\xff", b"II*\0\x08\0\0\0\0\0\x08\0\0\0", b"II+\0" + b"\xff" * 12],
    ids=["truncated", "offset out of range", "cycle", "64-bit offset out of range"],
)
def test_malformed_file_is_stored_unchanged(store_content, content):
    assert store_content(content) == content
