import random
from io import BytesIO

import pytest
from PIL import Image, ImageCms, PngImagePlugin

from rowpress.files import images
from rowpress.files.images import DamagedImageError, ImageTooLargeError, process_image
from rowpress.files.tests.factories import GPS_MARKER, build_exif, build_image, encode_image


def build_rotated_photo(image_format="JPEG"):
    """Build a 400x300 photo whose white left half is at the top when it is upright."""
    image = Image.new("RGB", (400, 300), "black")
    image.paste("white", (0, 0, 200, 300))
    return encode_image(image, image_format, exif=build_exif(orientation=6))


def decode_image(content):
    return Image.open(BytesIO(content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "HEIF"])
@pytest.mark.parametrize("variant", ["thumbnail", "content"])
def test_photo_with_orientation_6_becomes_upright(image_format, variant):
    processed_image = process_image(build_rotated_photo(image_format))

    image = decode_image(getattr(processed_image, variant)).convert("L")
    assert image.width / image.height == 3 / 4
    assert image.getpixel((image.width - 1, 0)) > 200
    assert image.getpixel((0, image.height - 1)) < 50


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "HEIF"])
def test_exif_gps_position_is_removed(image_format):
    content = build_image(image_format, exif=build_exif())
    assert GPS_MARKER.encode() in content

    processed_image = process_image(content)

    assert GPS_MARKER.encode() not in processed_image.content + processed_image.thumbnail


@pytest.mark.parametrize("image_format", ["JPEG", "WEBP", "AVIF", "HEIF"])
def test_xmp_gps_position_is_removed(image_format):
    processed_image = process_image(build_image(image_format, xmp=GPS_MARKER.encode()))

    assert GPS_MARKER.encode() not in processed_image.content + processed_image.thumbnail


def test_gps_position_in_a_png_text_chunk_is_removed():
    chunks = PngImagePlugin.PngInfo()
    chunks.add_text("exif:GPSLatitude", GPS_MARKER)

    assert GPS_MARKER.encode() not in process_image(build_image("PNG", pnginfo=chunks)).content


def test_jpeg_with_an_embedded_second_image_becomes_a_plain_jpeg():
    content = build_image("MPO", exif=build_exif(), append_images=[Image.new("RGB", (8, 8))])

    processed_image = process_image(content)

    assert processed_image.mime_type == "image/jpeg"
    assert decode_image(processed_image.content).format == "JPEG"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "GIF", "WEBP", "AVIF", "BMP", "ICO"])
def test_image_without_metadata_is_not_reencoded(image_format):
    content = build_image(image_format, size=(32, 32))

    assert process_image(content).content == content


def test_reencoding_keeps_the_colour_profile():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    processed_image = process_image(build_image(exif=build_exif(), icc_profile=profile))

    assert decode_image(processed_image.content).info["icc_profile"] == profile


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_reencoding_keeps_every_frame_of_an_animation(image_format):
    second_frame = Image.new("RGB", (40, 30), "blue")
    content = build_image(
        image_format, exif=build_exif(), append_images=[second_frame], duration=50
    )

    assert decode_image(process_image(content).content).n_frames == 2


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [
        ("1", "PNG"),
        ("I;16", "PNG"),
        ("LA", "PNG"),
        ("P", "PNG"),
        ("CMYK", "JPEG"),
        ("L", "JPEG"),
        ("RGBA", "HEIF"),
    ],
)
def test_every_colour_mode_gets_a_thumbnail(mode, image_format):
    content = encode_image(Image.new(mode, (400, 300)), image_format, exif=build_exif())

    assert decode_image(process_image(content).thumbnail).size == (192, 144)


def test_thumbnail_keeps_transparency():
    content = encode_image(Image.new("RGBA", (40, 30)), "PNG")

    assert decode_image(process_image(content).thumbnail).getchannel("A").getextrema() == (0, 0)


def test_converted_photo_is_downscaled_to_the_file_size_limit(monkeypatch):
    monkeypatch.setattr(images, "MAX_FILE_BYTES", 3_000)
    noise = Image.frombytes("RGB", (128, 128), random.Random(1).randbytes(128 * 128 * 3))

    processed_image = process_image(encode_image(noise, "HEIF"))

    assert len(processed_image.content) <= 3_000
    assert decode_image(processed_image.content).width == processed_image.width < 128


@pytest.mark.parametrize("size", [(8_001, 8_000), (60_000, 60_000)])
def test_image_above_64_megapixels_is_refused_by_its_header(size):
    content = bytearray(build_image("GIF"))
    content[6:10] = b"".join(length.to_bytes(2, "little") for length in size)

    with pytest.raises(ImageTooLargeError, match="64 megapixels"):
        process_image(bytes(content))


def test_photo_with_a_malformed_exif_tag_is_accepted():
    rational_tag, ascii_tag = b"\0\2\0\5", b"\0\2\0\2"
    exif = build_exif(orientation=6)
    assert rational_tag in exif

    processed_image = process_image(build_image(exif=exif.replace(rational_tag, ascii_tag)))

    assert (processed_image.width, processed_image.height) == (30, 40)


def test_truncated_image_is_refused():
    with pytest.raises(DamagedImageError):
        process_image(build_rotated_photo()[:-500])


@pytest.mark.parametrize(
    "content", [b"", b"BMW price list\n" * 20, b"GIF89a is a format", b"\xff\xd8\xff"]
)
def test_other_content_is_not_an_image(content):
    assert process_image(content) is None


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_animation_with_orientation_6_becomes_upright(image_format):
    second_frame = Image.new("RGB", (40, 30), "blue")
    content = build_image(
        image_format, exif=build_exif(orientation=6), append_images=[second_frame]
    )

    animation = decode_image(process_image(content).content)

    assert (animation.size, animation.n_frames) == ((30, 40), 2)


def test_reencoding_keeps_the_pixels_of_a_lossless_webp():
    noise = Image.frombytes("RGB", (8, 8), random.Random(1).randbytes(8 * 8 * 3))

    processed_image = process_image(encode_image(noise, "WEBP", lossless=True, exif=build_exif()))

    assert decode_image(processed_image.content).tobytes() == noise.tobytes()


def test_thumbnail_of_a_16_bit_image_keeps_its_brightness():
    content = encode_image(Image.new("I;16", (40, 30), 128 * 256), "PNG")

    thumbnail = decode_image(process_image(content).thumbnail).convert("L")

    assert thumbnail.getpixel((0, 0)) == pytest.approx(128, abs=2)


def test_transparent_heic_gets_a_white_background():
    content = encode_image(Image.new("RGBA", (40, 30)), "HEIF")

    assert decode_image(process_image(content).content).getpixel((0, 0)) == (255, 255, 255)
