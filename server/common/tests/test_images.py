import io

import pytest
from PIL import Image, ImageCms

from common.errors import InvalidImageError, PayloadTooLargeError
from common.images import MAX_IMAGE_BYTES, decode_image, encode_jpeg
from common.tests.images import create_geotagged_upload, encode_image

EXIF_ORIENTATION_TAG = 0x0112
RED = (255, 0, 0)
WHITE = (255, 255, 255)


def process_image(content):
    return encode_jpeg(decode_image(io.BytesIO(content), max_edge_px=1600))


def open_processed_image(content):
    return Image.open(io.BytesIO(process_image(content)))


def create_rotated_image(size, image_format):
    """Orientation 6, with a red top-left corner as stored."""
    image = Image.new("RGB", size, WHITE)
    image.paste(RED, (0, 0, size[0] // 4, size[1] // 4))
    exif = Image.Exif()
    exif[EXIF_ORIENTATION_TAG] = 6
    return encode_image(image, image_format, exif=exif.tobytes())


def test_large_rotated_jpeg_is_upright_and_scaled_down():
    image = open_processed_image(create_rotated_image((4000, 3000), "JPEG"))

    assert image.size == (1200, 1600)
    assert image.getpixel((1190, 10)) == pytest.approx(RED, abs=8)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "HEIF"])
def test_orientation_is_applied_once(image_format):
    image = open_processed_image(create_rotated_image((128, 96), image_format))

    assert image.size == (96, 128)
    assert image.getpixel((90, 5)) == pytest.approx(RED, abs=16)


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_color"),
    [
        ("HEIF", "RGB", RED, RED),
        ("WEBP", "RGB", RED, RED),
        ("JPEG", "CMYK", (0, 255, 255, 0), RED),
        ("JPEG", "L", 128, (128, 128, 128)),
        ("PNG", "RGBA", (0, 0, 0, 0), WHITE),
        ("PNG", "RGBA", (255, 0, 0, 128), (255, 127, 127)),
        ("PNG", "LA", (0, 0), WHITE),
        ("PNG", "I;16", 32768, (128, 128, 128)),
        ("PNG", "1", 1, WHITE),
    ],
)
def test_colours_survive_conversion(image_format, mode, color, expected_color):
    image = open_processed_image(encode_image(Image.new(mode, (64, 64), color), image_format))

    assert image.getpixel((32, 32)) == pytest.approx(expected_color, abs=8)


def test_transparent_palette_entry_becomes_white():
    content = encode_image(Image.new("P", (8, 8), 0), "PNG", transparency=0)

    assert open_processed_image(content).getpixel((4, 4)) == WHITE


def test_embedded_profile_is_converted_to_srgb():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = profile.replace(b"rXYZ", b"_XYZ").replace(b"bXYZ", b"rXYZ")
    swapped_profile = swapped_profile.replace(b"_XYZ", b"bXYZ")
    content = encode_image(Image.new("RGB", (8, 8), RED), "PNG", icc_profile=swapped_profile)

    assert open_processed_image(content).getpixel((4, 4)) == pytest.approx((0, 0, 255), abs=8)


def test_damaged_profile_is_ignored():
    content = encode_image(Image.new("RGB", (8, 8), RED), icc_profile=b"damaged")

    assert open_processed_image(content).getpixel((4, 4)) == pytest.approx(RED, abs=8)


def test_damaged_exif_is_ignored():
    content = encode_image(Image.new("RGB", (8, 8), RED), "PNG", exif=b"Exif\x00\x00damaged!")

    assert open_processed_image(content).size == (8, 8)


def test_metadata_is_removed():
    content = process_image(create_geotagged_upload().read())

    assert b"secret" not in content
    assert [marker for marker, _ in Image.open(io.BytesIO(content)).applist] == ["APP0"]


def test_small_image_is_not_scaled_up():
    assert open_processed_image(encode_image(Image.new("RGB", (30, 20)))).size == (30, 20)


def test_narrow_image_keeps_one_pixel():
    assert open_processed_image(encode_image(Image.new("RGB", (9000, 1)))).size == (1600, 1)


@pytest.mark.parametrize(
    "content",
    [
        b"plain text",
        b"",
        encode_image(Image.new("RGB", (8, 8)), "TIFF"),
        encode_image(Image.radial_gradient("L"))[:1000],
        encode_image(Image.radial_gradient("L"), "PNG")[:1000],
    ],
    ids=["text", "empty", "tiff", "truncated-jpeg", "truncated-png"],
)
def test_unreadable_file_is_rejected(content):
    with pytest.raises(InvalidImageError, match="not an intact JPEG"):
        process_image(content)


def test_file_over_byte_limit_is_rejected():
    with pytest.raises(PayloadTooLargeError, match="bytes"):
        process_image(bytes(MAX_IMAGE_BYTES + 1))


@pytest.mark.parametrize("size", [(8001, 8000), (15000, 15000)])
def test_image_over_pixel_limit_is_rejected(size):
    with pytest.raises(PayloadTooLargeError, match="pixels"):
        process_image(encode_image(Image.new("1", size), "PNG"))


def test_pixel_limit_is_checked_before_decoding():
    # Decoding these first bytes of the file would raise InvalidImageError.
    truncated_content = encode_image(Image.new("1", (8001, 8000)), "PNG")[:100]

    with pytest.raises(PayloadTooLargeError, match="pixels"):
        process_image(truncated_content)
