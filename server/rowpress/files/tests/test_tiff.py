from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageSequence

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


def test_every_page_loses_its_position_and_keeps_its_pixels(store_content):
    pages = [Image.new("RGB", (4, 3), color) for color in ["red", "blue"]]
    xmp = {ExifTags.Base.XMLPacket: GPS_MARKER.encode()}

    content = store_content(encode_image(pages[0], "TIFF", append_images=pages[1:], tiffinfo=xmp))

    stored_pages = ImageSequence.Iterator(Image.open(BytesIO(content)))
    assert [page.tobytes() for page in stored_pages] == [page.tobytes() for page in pages]
    assert GPS_MARKER.encode() not in content


@pytest.mark.parametrize(
    "content",
    [b"II*\0", b"II*\0\xff\xff\xff\xff", b"II*\0\x08\0\0\0\0\0\x08\0\0\0"],
    ids=["truncated", "offset out of range", "cycle"],
)
def test_malformed_file_is_stored_unchanged(store_content, content):
    assert store_content(content) == content
