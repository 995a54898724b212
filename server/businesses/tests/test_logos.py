import io

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from businesses.models import Business
from businesses.services.moderation import hide_business
from common.tests.images import create_geotagged_upload, create_image_upload


@pytest.fixture
def upload_logo(member_client, business_url):
    def upload(file, client=member_client):
        return client.put(f"{business_url}/logo", {"file": file}, format="multipart")

    return upload


def list_stored_files(media_root):
    return list(media_root.rglob("*.jpg"))


def test_logo_is_scaled_down_and_served_to_guests(upload_logo, guest_client):
    logo_url = upload_logo(create_image_upload((2000, 1000))).json()["logoUrl"]

    assert Image.open(io.BytesIO(guest_client.get(logo_url).content)).size == (512, 256)


def test_logo_is_stored_without_metadata(upload_logo, media_root):
    upload_logo(create_geotagged_upload())

    [stored_file] = list_stored_files(media_root)
    assert b"secret" not in stored_file.read_bytes()
    assert not Image.open(stored_file).getexif()


def test_logo_rejects_text_file(upload_logo):
    response = upload_logo(SimpleUploadedFile("photo.jpg", b"not an image"))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_image")


def test_logo_rejects_other_member(upload_logo):
    assert upload_logo(create_image_upload(), create_client(UserFactory())).status_code == 403


def test_new_logo_deletes_previous_file(
    upload_logo, media_root, django_capture_on_commit_callbacks
):
    upload_logo(create_image_upload())

    with django_capture_on_commit_callbacks(execute=True):
        upload_logo(create_image_upload())

    assert list_stored_files(media_root) == [media_root / Business.objects.get().logo]


def test_remove_logo_clears_its_url(upload_logo, member_client, business_url):
    upload_logo(create_image_upload())

    assert member_client.delete(f"{business_url}/logo").json()["logoUrl"] is None


def test_logo_of_hidden_business_is_not_found(upload_logo, guest_client, business):
    logo_url = upload_logo(create_image_upload()).json()["logoUrl"]

    hide_business(business_id=business.id)

    assert guest_client.get(logo_url).status_code == 404


def test_account_deletion_erases_business_and_logo(
    upload_logo, member_client, media_root, django_capture_on_commit_callbacks
):
    upload_logo(create_image_upload())

    with django_capture_on_commit_callbacks(execute=True):
        member_client.delete("/api/v1/me")

    assert not Business.objects.exists()
    assert list_stored_files(media_root) == []
