from datetime import UTC, datetime, timedelta

import pytest

from businesses.tests.factories import BusinessFactory
from circles.tests.factories import CircleFactory
from posts.models import Post
from posts.tests.factories import EventFactory, PhotoFactory, PostFactory
from posts.tests.requests import (
    fetch_list_ids,
    fetch_nearby_ids,
    get_ids,
    get_post_url,
    publish_post,
    upload_photo,
)

pytestmark = pytest.mark.usefixtures("clock")


def duplicate_post(client, post, **headers):
    return client.post(get_post_url(post.id, "duplicate"), headers=headers)


def test_acceptance_8_post_expires_3_hours_after_publishing(
    pro_business, member_client, guest_client, clock
):
    post = publish_post(member_client, businessId=pro_business.id, durationHours=3).json()

    clock.shift(timedelta(hours=3, seconds=-1))
    assert fetch_nearby_ids(guest_client) == [post["id"]]
    clock.shift(timedelta(seconds=1))
    assert fetch_nearby_ids(guest_client) == []


def test_duration_does_not_require_pro(business, member_client):
    post = publish_post(member_client, businessId=business.id, durationHours=1).json()

    assert post["expiresAt"] == "2027-03-10T13:00:00Z"


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"durationHours": 0}, {"durationHours": ["min_value"]}),
        ({"durationHours": 25}, {"durationHours": ["max_value"]}),
        ({"anonymous": True}, {"anonymous": ["not_allowed"]}),
        ({"kind": "alert", "alertType": "traffic"}, {"businessId": ["not_allowed"]}),
    ],
)
def test_invalid_business_post_field_is_named(business, member_client, fields, expected_errors):
    response = publish_post(member_client, businessId=business.id, **fields)

    assert response.json()["fields"] == expected_errors


def test_business_balloon_sits_at_business_address(business, member_client):
    post = publish_post(member_client, businessId=business.id, lat=41, locMode="approx").json()

    assert (post["displayLat"], post["displayLng"], post["locMode"]) == (40.4, -3.7, "exact")


def test_business_post_names_business(business, member_client):
    post = publish_post(member_client, businessId=business.id).json()

    assert post["business"] == {"id": str(business.id), "name": business.name, "logoUrl": None}


def test_only_owner_posts_as_business(business, other_client):
    assert publish_post(other_client, businessId=business.id).status_code == 403


def test_hidden_business_cannot_post(member, member_client):
    response = publish_post(member_client, businessId=BusinessFactory(owner=member, hidden=True).id)

    assert response.json()["code"] == "business_hidden"


def test_todays_posts_start_at_midnight_in_business_time_zone(business, guest_client):
    madrid_midnight = datetime(2027, 3, 9, 23, tzinfo=UTC)
    PostFactory(business=business, publish_at=madrid_midnight - timedelta(seconds=1))
    todays_post = PostFactory(business=business, publish_at=madrid_midnight)

    assert fetch_list_ids(guest_client, f"businesses/{business.id}/posts") == get_ids(todays_post)


def test_todays_posts_omit_scheduled_and_circle_posts(member, business, other_client):
    PostFactory(business=business, scheduled=True)
    PostFactory(business=business, circle=CircleFactory(admin=member))

    assert fetch_list_ids(other_client, f"businesses/{business.id}/posts") == []


def test_duplicate_publishes_expired_balloon_again_for_same_duration(pro_business, member_client):
    source = PostFactory(business=pro_business, expired=True, lifetime=timedelta(hours=3))

    copy = duplicate_post(member_client, source).json()

    assert (copy["text"], copy["business"]["id"]) == (source.text, str(pro_business.id))
    assert (copy["status"], copy["expiresAt"]) == ("active", "2027-03-10T15:00:00Z")


def test_duplicate_copies_photos_and_cover(pro_business, member_client):
    source = PostFactory(business=pro_business)
    upload_photo(member_client, source.id, altText="First")
    upload_photo(member_client, source.id, altText="Second", isCover=True)

    copy = duplicate_post(member_client, source).json()

    assert [photo["altText"] for photo in copy["photos"]] == ["First", "Second"]
    assert copy["coverPhotoId"] == copy["photos"][1]["id"]


def test_undoing_duplicate_keeps_source_photo(
    pro_business, member_client, django_capture_on_commit_callbacks
):
    photo = PhotoFactory(post__business=pro_business)
    copy = duplicate_post(member_client, photo.post).json()

    with django_capture_on_commit_callbacks(execute=True):
        member_client.delete(get_post_url(copy["id"]))

    assert member_client.get(f"/api/v1/photos/{photo.id}").status_code == 200


def test_repeated_idempotency_key_duplicates_once(pro_business, member_client):
    source = PostFactory(business=pro_business)

    for _ in range(2):
        duplicate_post(member_client, source, **{"Idempotency-Key": "tap-1"})

    assert Post.objects.count() == 2


def test_duplicate_requires_pro(business, member_client):
    response = duplicate_post(member_client, PostFactory(business=business))

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


def test_post_of_another_author_cannot_be_duplicated(pro_business, member_client):
    assert duplicate_post(member_client, PostFactory()).json()["code"] == "permission_denied"


def test_hidden_post_cannot_be_duplicated(pro_business, member_client):
    source = PostFactory(business=pro_business, status="hidden")

    assert duplicate_post(member_client, source).status_code == 409


def test_event_cannot_be_duplicated(pro_business, member_client):
    source = EventFactory(business=pro_business)

    assert duplicate_post(member_client, source).json()["code"] == "wrong_post_kind"
