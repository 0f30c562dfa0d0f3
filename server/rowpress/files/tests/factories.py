from io import BytesIO

import factory
from PIL import ExifTags, Image

from rowpress.files.models import FileEntry
from rowpress.files.uploads import store_file

GPS_MARKER = "gps-position-marker"


class FileEntryFactory(factory.django.DjangoModelFactory):
    """Creates a row without stored content."""

    class Meta:
        model = FileEntry

    path = factory.Sequence(lambda index: f"/file-{index}")
    size_bytes = 0
    is_image = False
    mime_type = factory.Maybe("is_image", "image/jpeg", "application/octet-stream")
    width = factory.Maybe("is_image", 40, None)
    height = factory.Maybe("is_image", 30, None)


def store_test_file(database, path, content=b"content"):
    return store_file(database, path, content)


def build_image(image_format="JPEG", size=(40, 30), **options):
    return encode_image(Image.new("RGB", size, "red"), image_format, **options)


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0),
        ExifTags.GPS.GPSMapDatum: GPS_MARKER,
    }
    return exif.tobytes()
