"""Turns an upload into an upright sRGB image, and that image into a JPEG with no metadata."""

import io
import os
import struct
from contextlib import suppress
from typing import IO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from common.errors import InvalidImageError, PayloadTooLargeError

MAX_IMAGE_BYTES = 20 * 1024 * 1024
MAX_IMAGE_PIXELS = 64_000_000
JPEG_QUALITY = 80
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
SRGB_PROFILE = ImageCms.createProfile("sRGB")

register_heif_opener(thumbnails=False)


def decode_image(file: IO[bytes], *, max_edge_px: int) -> Image.Image:
    """Returns the upright RGB image, scaled down so that no edge exceeds `max_edge_px`."""
    if file.seek(0, os.SEEK_END) > MAX_IMAGE_BYTES:
        raise PayloadTooLargeError(f"The image file exceeds {MAX_IMAGE_BYTES} bytes.")
    file.seek(0)
    try:
        image: Image.Image = Image.open(file, formats=SUPPORTED_FORMATS)
        if image.width * image.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        # A JPEG then decodes at 1/2, 1/4 or 1/8 scale, which saves most of the time and memory.
        image.draft(None, get_fitted_size(image.size, max_edge_px))
        image = resize_image(convert_to_resizable_mode(image), max_edge_px=max_edge_px)
        # Damaged EXIF costs the photo its orientation at most.
        with suppress(SyntaxError, TypeError, struct.error):
            ImageOps.exif_transpose(image, in_place=True)
        return convert_to_srgb(image)
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(f"The image exceeds {MAX_IMAGE_PIXELS} pixels.") from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise InvalidImageError("The file is not an intact JPEG, PNG, WebP or HEIC.") from error


def resize_image(image: Image.Image, *, max_edge_px: int) -> Image.Image:
    """Returns a new image that fits `max_edge_px`. It never scales up."""
    size = get_fitted_size(image.size, max_edge_px)
    return image.resize(size, Image.Resampling.BICUBIC, reducing_gap=2.0)


def encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    # Pillow drops EXIF, XMP and the ICC profile by default, but carries the comment over.
    image.save(output, "JPEG", quality=JPEG_QUALITY, comment=b"")
    return output.getvalue()


def get_fitted_size(size: tuple[int, int], max_edge_px: int) -> tuple[int, int]:
    scale = min(1.0, max_edge_px / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I"):
        # convert() clips 16-bit grey at 255 instead of scaling it.
        return image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        return image if image.mode == "RGBA" else image.convert("RGBA")
    return image if image.mode in ("RGB", "L", "CMYK") else image.convert("RGB")


def convert_to_srgb(image: Image.Image) -> Image.Image:
    icc_profile = image.info.get("icc_profile")
    if image.mode == "RGBA":
        background = Image.new("RGB", image.size, "white")
        background.paste(image, mask=image)
        image = background
    if icc_profile:
        # Viewers ignore a damaged or mismatched profile, so the upload is not refused for one.
        with suppress(ImageCms.PyCMSError):
            source_profile = io.BytesIO(icc_profile)
            image = (
                ImageCms.profileToProfile(image, source_profile, SRGB_PROFILE, outputMode="RGB")
                or image
            )
    return image if image.mode == "RGB" else image.convert("RGB")
