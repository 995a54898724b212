import io
from datetime import timedelta

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from common.tests.images import create_geotagged_upload, create_image_upload
from posts.tests.factories import (
    PhotoFactory,
    PostFactory,
)
from posts.tests.requests import (
    fetch_map,
    fetch_post,
    get_ids,
    get_post_url,
    upload_photo,
)


@pytest.fixture
def post(member, clock):
    return PostFactory(author=member)


def get_photo_url(photo):
    return get_post_url(photo.post_id, f"photos/{photo.id}")


def download_image(client, url):
    response = client.get(url, headers={"Accept": "image/*"})
    assert response["Content-Type"] == "image/jpeg"
    return Image.open(io.BytesIO(response.content))


def test_photo_and_thumbnail_are_scaled_down(member_client, guest_client, post):
    photo = upload_photo(member_client, post.id, file=create_image_upload((4000, 3000))).json()

    assert (photo["width"], photo["height"]) == (1600, 1200)
    assert download_image(guest_client, photo["url"]).size == (1600, 1200)
    assert download_image(guest_client, photo["thumbnailUrl"]).size == (400, 300)


def test_stored_files_hold_no_metadata(member_client, post, list_stored_files):
    upload_photo(member_client, post.id, file=create_geotagged_upload())

    contents = [path.read_bytes() for path in list_stored_files()]

    assert len(contents) == 2
    assert not any(b"secret" in content or b"Exif" in content for content in contents)


def test_text_file_is_rejected_as_invalid_image(member_client, post):
    response = upload_photo(member_client, post.id, file=SimpleUploadedFile("photo.jpg", b"text"))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_image")


def test_first_photo_is_cover_by_default(member_client, post):
    first_id, _ = (upload_photo(member_client, post.id).json()["id"] for _ in range(2))

    assert fetch_post(member_client, post.id)["coverPhotoId"] == first_id


def test_second_photo_can_be_uploaded_as_cover(member_client, post):
    upload_photo(member_client, post.id)
    second_id = upload_photo(member_client, post.id, isCover=True).json()["id"]

    assert fetch_post(member_client, post.id)["coverPhotoId"] == second_id


def test_fifth_photo_is_rejected(member_client, post):
    PhotoFactory.create_batch(4, post=post)

    response = upload_photo(member_client, post.id)

    assert (response.status_code, response.json()["code"]) == (400, "photo_limit_reached")


def test_repeated_upload_of_fourth_photo_returns_it(member_client, post):
    PhotoFactory.create_batch(3, post=post)

    first, second = (upload_photo(member_client, post.id, idempotency_key="k") for _ in range(2))

    assert (second.status_code, second.json()) == (201, first.json())


def test_other_user_cannot_add_photo(other_client, post):
    assert upload_photo(other_client, post.id).status_code == 403


def test_initial_upload_is_not_an_edit(member_client, post):
    upload_photo(member_client, post.id)

    assert fetch_post(member_client, post.id)["editedAt"] is None


def test_later_upload_is_an_edit(member_client, post, clock):
    clock.shift(timedelta(hours=1))
    upload_photo(member_client, post.id)

    assert fetch_post(member_client, post.id)["editedAt"] == "2027-03-10T13:00:00Z"


def test_alt_text_can_be_changed(member_client, post):
    photo = PhotoFactory(post=post, alt_text="A cat")

    response = member_client.patch(get_photo_url(photo), {"altText": "A grey cat"})

    assert response.json()["altText"] == "A grey cat"


def test_existing_photo_can_become_cover(member_client, post):
    _, second = PhotoFactory.create_batch(2, post=post)

    member_client.patch(get_photo_url(second), {"isCover": True})

    assert fetch_post(member_client, post.id)["coverPhotoId"] == str(second.id)


def test_removing_cover_promotes_first_photo(member_client, post):
    cover, second, _ = PhotoFactory.create_batch(3, post=post)

    member_client.delete(get_photo_url(cover))

    assert fetch_post(member_client, post.id)["coverPhotoId"] == str(second.id)


def test_upload_after_removal_comes_last(member_client, post):
    removed, *kept = PhotoFactory.create_batch(4, post=post)
    member_client.delete(get_photo_url(removed))

    new_id = upload_photo(member_client, post.id).json()["id"]

    photos = fetch_post(member_client, post.id)["photos"]
    assert [photo["id"] for photo in photos] == [*get_ids(*kept), new_id]


def test_removing_photo_deletes_its_files(
    member_client, post, list_stored_files, django_capture_on_commit_callbacks
):
    photo = PhotoFactory(post=post)

    with django_capture_on_commit_callbacks(execute=True):
        member_client.delete(get_photo_url(photo))

    assert list_stored_files() == []


def test_photo_of_another_post_cannot_be_removed_through_own_post(member_client, post):
    response = member_client.delete(get_post_url(post.id, f"photos/{PhotoFactory().id}"))

    assert response.status_code == 404


def test_viewed_photo_is_seen_for_that_viewer_only(member_client, other_client, post):
    first, _ = PhotoFactory.create_batch(2, post=post)

    for _ in range(2):
        assert other_client.post(f"/api/v1/photos/{first.id}/view").status_code == 204

    viewer_photos = fetch_post(other_client, post.id)["photos"]
    assert [photo["isSeen"] for photo in viewer_photos] == [True, False]
    assert fetch_post(member_client, post.id)["photos"][0]["isSeen"] is False


def test_marker_tells_whether_cover_is_seen(member_client, other_client, post):
    other_client.post(f"/api/v1/photos/{PhotoFactory(post=post).id}/view")

    assert fetch_map(other_client)["markers"][0]["cover"]["isSeen"] is True
    assert fetch_map(member_client)["markers"][0]["cover"]["isSeen"] is False


def test_shared_caches_may_not_store_photo(guest_client, post):
    response = guest_client.get(f"/api/v1/photos/{PhotoFactory(post=post).id}")

    assert response["Cache-Control"] == "private, no-cache"
