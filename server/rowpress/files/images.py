"""Recognizes raster images by their content and prepares them for publication."""

import re
import threading
from dataclasses import dataclass
from io import BytesIO
from typing import Any

from PIL import ExifTags, Image, ImageOps, ImageSequence, JpegImagePlugin
from pillow_heif import register_heif_opener

from rowpress.core.errors import InvalidRequestError, TooLargeError
from rowpress.databases.limits import MAX_FILE_BYTES

register_heif_opener()

MAX_MEGAPIXELS = 64
THUMBNAIL_MIME_TYPE = "image/webp"
THUMBNAIL_SIZE = (192, 192)

_INPUT_FORMATS = ["JPEG", "PNG", "GIF", "WEBP", "AVIF", "HEIF", "BMP", "ICO"]
# Pillow reports a JPEG that embeds a depth or gain map as MPO.
_OUTPUT_FORMATS = {"HEIF": "JPEG", "MPO": "JPEG"}
_METADATA_KEY = re.compile("exif|xmp|raw profile", re.IGNORECASE)
# The chunk's type, its length in 4 bytes, and the signature of a lossless bitstream.
_LOSSLESS_WEBP_CHUNK = re.compile(rb"VP8L....\x2f", re.DOTALL)
_DECODING_ERRORS = (
    OSError,
    EOFError,
    IndexError,
    MemoryError,
    RuntimeError,
    SyntaxError,
    ValueError,
)
_DOWNSCALE_FACTOR = 0.8

# A decoded image takes up to 256 MB, so only this many are in memory per process.
_decoding_semaphore = threading.BoundedSemaphore(2)


class ImageTooLargeError(TooLargeError):
    code = "image_too_large"
    message = f"Image exceeds {MAX_MEGAPIXELS} megapixels"


class DamagedImageError(InvalidRequestError):
    code = "damaged_image"
    message = "This image is damaged or incomplete."


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    mime_type: str
    width: int
    height: int
    thumbnail: bytes
    # Set when the image was converted to another format.
    new_suffix: str | None


def process_image(content: bytes) -> ProcessedImage | None:
    """Return None if `content` is not a raster image.

    Only HEIC images and those with EXIF or XMP data, which can hold a GPS position, are re-encoded.
    """
    with _decoding_semaphore:
        try:
            image = Image.open(BytesIO(content), formats=_INPUT_FORMATS)
        except Image.DecompressionBombError as error:
            raise ImageTooLargeError from error
        except _DECODING_ERRORS:
            return None

        _validate_pixel_count(image.width * image.height)
        try:
            return _decode_image(image, content)
        except _DECODING_ERRORS as error:
            raise DamagedImageError from error


def _decode_image(image: Image.Image, content: bytes) -> ProcessedImage:
    input_format = str(image.format)
    output_format = _OUTPUT_FORMATS.get(input_format, input_format)
    is_heic = input_format == "HEIF"

    # A PNG can have metadata after its pixels, so `info` is complete only after loading.
    image.load()
    has_metadata = any(_METADATA_KEY.search(str(key)) for key in image.info)
    is_animated = output_format != "JPEG" and getattr(image, "is_animated", False)
    frames = _decode_frames(image) if is_animated and has_metadata else [image]
    for frame in frames:
        _apply_orientation(frame)
    image = frames[0]
    thumbnail = _encode_thumbnail(image)

    if len(frames) > 1:
        content = _encode_animation(frames, output_format)
    elif is_heic or has_metadata:
        is_lossless_webp = (
            input_format == "WEBP" and _LOSSLESS_WEBP_CHUNK.search(content) is not None
        )
        content = _encode_within_size_limit(image, output_format, is_lossless_webp=is_lossless_webp)
    return ProcessedImage(
        content=content,
        mime_type=Image.MIME[output_format],
        width=image.width,
        height=image.height,
        thumbnail=thumbnail,
        new_suffix=".jpg" if is_heic else None,
    )


def _apply_orientation(image: Image.Image) -> None:
    # exif_transpose serializes the remaining tags, and fails on a malformed one.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def _validate_pixel_count(pixel_count: int) -> None:
    if pixel_count > MAX_MEGAPIXELS * 1_000_000:
        raise ImageTooLargeError


def _encode_thumbnail(image: Image.Image) -> bytes:
    if image.mode == "I;16":
        # Conversion clips 16-bit samples at 255 instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    thumbnail = image.convert("RGBA" if image.has_transparency_data else "RGB")
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return _encode_without_metadata(thumbnail, "WEBP", quality=70)


def _encode_within_size_limit(
    image: Image.Image, image_format: str, *, is_lossless_webp: bool
) -> bytes:
    """Encode `image`, downscaling it in place while the result exceeds the file size limit."""
    options: dict[str, Any] = {"icc_profile": image.info.get("icc_profile")}
    if isinstance(image, JpegImagePlugin.JpegImageFile):
        # The original quantization tables keep both the quality and the file size.
        options["qtables"] = image.quantization
        options["subsampling"] = JpegImagePlugin.get_sampling(image)
    elif is_lossless_webp:
        options["lossless"] = True
    else:
        options["quality"] = 85

    content = _encode_without_metadata(image, image_format, **options)
    while len(content) > MAX_FILE_BYTES:
        image.thumbnail((image.width * _DOWNSCALE_FACTOR, image.height * _DOWNSCALE_FACTOR))
        content = _encode_without_metadata(image, image_format, **options)
    return content


def _decode_frames(image: Image.Image) -> list[Image.Image]:
    _validate_pixel_count(image.width * image.height * getattr(image, "n_frames", 1))
    return [frame.convert("RGBA") for frame in ImageSequence.Iterator(image)]


def _encode_animation(frames: list[Image.Image], image_format: str) -> bytes:
    return _encode_without_metadata(
        frames[0],
        image_format,
        append_images=frames[1:],
        duration=[frame.info.get("duration", 0) for frame in frames],
        loop=frames[0].info.get("loop", 0),
    )


def _encode_without_metadata(image: Image.Image, image_format: str, **options: Any) -> bytes:
    if image_format == "JPEG" and image.mode not in {"L", "RGB", "CMYK"}:
        # JPEG has no transparency, and the colour of a transparent pixel is arbitrary.
        opaque_image = Image.new("RGB", image.size, "white")
        opaque_image.paste(image, mask=image if image.has_transparency_data else None)
        image = opaque_image
    output = BytesIO()
    image.save(output, image_format, exif=b"", xmp=b"", comment=b"", **options)
    return output.getvalue()
