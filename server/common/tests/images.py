import io

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_image(image, image_format="JPEG", **save_options):
    output = io.BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def create_image_upload(size=(64, 48), color="red", name="photo.jpg", **save_options):
    content = encode_image(Image.new("RGB", size, color), **save_options)
    return SimpleUploadedFile(name, content, content_type="image/jpeg")


def create_geotagged_upload(size=(64, 48)):
    """A JPEG with a GPS position in its EXIF and XMP, and `secret` in EXIF, XMP and comment."""
    exif = Image.Exif()
    exif[0x010E] = "secret description"
    exif[0x8825] = {1: "N", 2: (40.0, 24.0, 0.0), 3: "W", 4: (3.0, 42.0, 0.0)}
    xmp = b'<x:xmpmeta><exif:GPSLatitude note="secret">40,24N</exif:GPSLatitude></x:xmpmeta>'
    return create_image_upload(size, exif=exif, xmp=xmp, comment="secret comment")
