import io

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from common.tests.images import create_geotagged_upload, create_image_upload

pytestmark = pytest.mark.django_db


def upload_avatar(client, file):
    return client.put("/api/v1/me/avatar", {"file": file}, format="multipart")


def test_avatar_is_served_to_guest_as_square(member_client, guest_client):
    avatar_url = upload_avatar(member_client, create_image_upload((800, 600))).json()["avatarUrl"]

    response = guest_client.get(avatar_url, headers={"Accept": "image/*"})

    assert Image.open(io.BytesIO(response.content)).size == (320, 320)


def test_stored_avatar_has_no_metadata(member_client, media_root):
    upload_avatar(member_client, create_geotagged_upload())

    [stored_file] = media_root.rglob("*.jpg")
    assert b"secret" not in stored_file.read_bytes()


def test_text_file_is_rejected(member_client):
    response = upload_avatar(member_client, SimpleUploadedFile("photo.jpg", b"plain text"))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_image")


def test_replaced_avatar_is_gone(member_client, django_capture_on_commit_callbacks):
    first_url = upload_avatar(member_client, create_image_upload()).json()["avatarUrl"]

    with django_capture_on_commit_callbacks(execute=True):
        upload_avatar(member_client, create_image_upload())

    assert member_client.get(first_url).status_code == 404


def test_removed_avatar_leaves_no_file(
    member_client, media_root, django_capture_on_commit_callbacks
):
    upload_avatar(member_client, create_image_upload())

    with django_capture_on_commit_callbacks(execute=True):
        response = member_client.delete("/api/v1/me/avatar")

    assert response.json()["avatarUrl"] is None
    assert list(media_root.rglob("*.jpg")) == []
