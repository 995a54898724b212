from datetime import UTC, datetime, timedelta

import pytest

from posts import tasks
from posts.models import Post
from posts.tests.factories import PostFactory
from posts.tests.requests import (
    fetch_nearby_ids,
    fetch_post,
    get_post_url,
    publish_event,
    publish_post,
    upload_photo,
)

pytestmark = pytest.mark.usefixtures("clock")

PUBLISH_AT = datetime(2027, 3, 11, 8, tzinfo=UTC)


@pytest.fixture
def schedule_post(pro_business, member_client):
    def publish_scheduled_post(**fields):
        defaults = {"businessId": pro_business.id, "publishAt": PUBLISH_AT, "durationHours": 3}
        return publish_post(member_client, **{**defaults, **fields}).json()

    return publish_scheduled_post


def test_duration_counts_from_publish_time(schedule_post):
    post = schedule_post()

    assert (post["status"], post["expiresAt"]) == ("scheduled", "2027-03-11T11:00:00Z")


def test_scheduled_post_appears_at_publish_time_without_job(schedule_post, other_client, clock):
    post_id = schedule_post()["id"]

    clock.move_to(PUBLISH_AT - timedelta(seconds=1))
    assert fetch_nearby_ids(other_client) == []
    assert other_client.get(get_post_url(post_id)).status_code == 404
    clock.move_to(PUBLISH_AT)
    assert fetch_nearby_ids(other_client) == [post_id]
    assert fetch_post(other_client, post_id)["status"] == "active"


def test_scheduling_requires_pro(business, member_client):
    response = publish_post(member_client, businessId=business.id, publishAt=PUBLISH_AT)

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


@pytest.mark.parametrize(
    ("publish_at", "expected_code"),
    [("2027-03-10T11:59:00Z", "in_past"), ("2028-06-01T00:00:00Z", "too_far_ahead")],
)
def test_publish_time_is_within_next_year(schedule_post, publish_at, expected_code):
    assert schedule_post(publishAt=publish_at)["fields"] == {"publishAt": [expected_code]}


def test_event_cannot_be_scheduled_after_its_end(pro_business, member_client):
    response = publish_event(member_client, businessId=pro_business.id, publishAt=PUBLISH_AT)

    assert response.json()["fields"] == {"publishAt": ["after_event_end"]}


def test_retry_after_publish_time_returns_first_post(schedule_post, clock):
    post_id = schedule_post(idempotency_key="draft-1")["id"]
    clock.move_to(PUBLISH_AT + timedelta(minutes=1))

    assert schedule_post(idempotency_key="draft-1")["id"] == post_id


def test_scheduled_post_publishes_after_pro_lapses(
    schedule_post, pro_business, guest_client, clock
):
    publish_at = pro_business.pro_until + timedelta(days=1)
    post_id = schedule_post(publishAt=publish_at)["id"]

    clock.move_to(publish_at)
    tasks.publish_scheduled_posts()

    assert fetch_nearby_ids(guest_client) == [post_id]


def test_nothing_is_signalled_before_publish_time(schedule_post, member_client, record_signal):
    changed_ids, published_ids = record_signal("post_changed"), record_signal("post_published")

    post_id = schedule_post()["id"]
    member_client.patch(get_post_url(post_id), {"text": "After"})
    upload_photo(member_client, post_id)
    tasks.publish_scheduled_posts()

    assert changed_ids == published_ids == []


def test_job_signals_post_once_at_publish_time(schedule_post, record_signal, clock):
    post_id = schedule_post()["id"]
    changed_ids, published_ids = record_signal("post_changed"), record_signal("post_published")

    clock.move_to(PUBLISH_AT)
    tasks.publish_scheduled_posts()
    tasks.publish_scheduled_posts()

    assert changed_ids == published_ids == [post_id]


def test_job_does_not_announce_post_that_expired_during_downtime(
    schedule_post, record_signal, clock
):
    schedule_post()
    published_ids = record_signal("post_published")

    clock.move_to(PUBLISH_AT + timedelta(days=1))
    tasks.publish_scheduled_posts()

    assert published_ids == []


def test_rescheduling_keeps_duration_and_is_not_an_edit(schedule_post, member_client):
    url = get_post_url(schedule_post()["id"])

    post = member_client.patch(url, {"publishAt": "2027-03-12T09:00:00Z"}).json()

    assert (post["expiresAt"], post["editedAt"]) == ("2027-03-12T12:00:00Z", None)


def test_duration_of_scheduled_post_can_change(schedule_post, member_client):
    post = member_client.patch(get_post_url(schedule_post()["id"]), {"durationHours": 5}).json()

    assert post["expiresAt"] == "2027-03-11T13:00:00Z"


def test_text_stays_editable_after_pro_lapses(business, member_client):
    post = PostFactory(business=business, scheduled=True)
    changes = {"text": "After", "publishAt": post.publish_at}

    assert member_client.patch(get_post_url(post.id), changes).json()["text"] == "After"


def test_rescheduling_requires_pro(business, member_client):
    url = get_post_url(PostFactory(business=business, scheduled=True).id)

    assert member_client.patch(url, {"publishAt": PUBLISH_AT}).json()["code"] == "pro_required"


@pytest.mark.parametrize(
    ("name", "value"), [("publishAt", "2027-03-20T00:00:00Z"), ("durationHours", 24)]
)
def test_times_are_fixed_after_publication(schedule_post, member_client, clock, name, value):
    url = get_post_url(schedule_post()["id"])
    clock.move_to(PUBLISH_AT)

    assert member_client.patch(url, {name: value}).json()["fields"] == {name: ["already_published"]}


def test_cancelled_post_never_appears(schedule_post, member_client, guest_client, clock):
    member_client.delete(get_post_url(schedule_post()["id"]))

    clock.move_to(PUBLISH_AT)
    tasks.publish_scheduled_posts()

    assert fetch_nearby_ids(guest_client) == []


def test_expiry_job_works_through_every_batch(db, monkeypatch):
    monkeypatch.setattr("posts.services.scheduling.JOB_BATCH_ROWS", 2)
    PostFactory.create_batch(5, expired=True)
    PostFactory(expired=True, status="hidden")
    PostFactory()

    tasks.expire_posts()

    statuses = sorted(Post.objects.values_list("status", flat=True))
    assert statuses == ["active", *["expired"] * 5, "hidden"]
