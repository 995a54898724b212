from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from businesses.tests.factories import BusinessFactory
from circles.tests.factories import CircleFactory
from posts import tasks
from posts.models import EventInfo, Post
from posts.tests.factories import EventFactory, PhotoFactory
from posts.tests.requests import (
    fetch_nearby_ids,
    fetch_nearby_page,
    get_ids,
    get_post_url,
    publish_event,
)

FIRST_END = datetime(2027, 3, 27, 10, tzinfo=UTC)


@pytest.fixture
def head(business, clock):
    """Saturday 09:00-11:00 in Madrid, on the day before the clocks go forward."""
    return EventFactory(business=business, expires_at=FIRST_END, event__repeat_weekly=True)


def list_upcoming_starts():
    upcoming = EventInfo.objects.filter(ends_at__gt=timezone.now())
    return [event.starts_at.isoformat() for event in upcoming]


def run_job_at(clock, time):
    clock.move_to(time)
    tasks.create_next_occurrences()


def test_acceptance_6_ended_weekly_event_recurs_7_days_later(
    business, member_client, guest_client, clock
):
    publish_event(member_client, businessId=business.id, event={"repeatWeekly": True})

    run_job_at(clock, datetime(2027, 3, 10, 16, tzinfo=UTC))

    [event] = [post["event"] for post in fetch_nearby_page(guest_client)["results"]]
    assert (event["startsAt"], event["endsAt"]) == ("2027-03-17T14:00:00Z", "2027-03-17T16:00:00Z")
    assert (event["title"], event["repeatWeekly"]) == ("Jazz night", True)


def test_two_runs_create_one_successor_at_same_local_time_after_clock_change(head, clock):
    run_job_at(clock, FIRST_END)
    run_job_at(clock, FIRST_END)

    assert list_upcoming_starts() == ["2027-04-03T07:00:00+00:00"]


def test_three_weeks_of_downtime_create_one_future_occurrence(head, clock):
    clock.move_to(FIRST_END + timedelta(weeks=3))
    tasks.expire_posts()
    tasks.create_next_occurrences()

    assert list_upcoming_starts() == ["2027-04-24T07:00:00+00:00"]
    assert Post.objects.count() == 2


def test_event_has_no_successor_before_its_end(head, clock):
    run_job_at(clock, FIRST_END - timedelta(seconds=1))

    assert Post.objects.count() == 1


def test_series_returns_to_local_time_that_clock_change_skipped(business, clock):
    ends_at = datetime(2027, 3, 21, 4, 30, tzinfo=ZoneInfo("Europe/Madrid"))
    EventFactory(business=business, expires_at=ends_at, event__repeat_weekly=True)

    run_job_at(clock, datetime(2027, 3, 22, tzinfo=UTC))
    run_job_at(clock, datetime(2027, 3, 29, tzinfo=UTC))

    assert list_upcoming_starts() == ["2027-04-04T00:30:00+00:00"]


def test_edited_time_carries_over_to_later_occurrences(head, member_client, clock):
    run_job_at(clock, FIRST_END)
    [successor_id] = fetch_nearby_ids(member_client)
    member_client.patch(get_post_url(successor_id), {"event": {"startsAt": "2027-04-03T06:00:00Z"}})

    run_job_at(clock, FIRST_END + timedelta(weeks=1))

    assert list_upcoming_starts() == ["2027-04-10T06:00:00+00:00"]


def test_successor_keeps_photos_after_predecessor_is_deleted(
    head, member_client, guest_client, clock, django_capture_on_commit_callbacks
):
    PhotoFactory(post=head, alt_text="Stage")
    run_job_at(clock, FIRST_END)

    with django_capture_on_commit_callbacks(execute=True):
        member_client.delete(get_post_url(head.id))

    [post] = fetch_nearby_page(guest_client)["results"]
    [photo] = post["photos"]
    assert (photo["id"], photo["altText"]) == (post["coverPhotoId"], "Stage")
    assert guest_client.get(photo["url"]).status_code == 200


def test_successor_starts_without_rsvps_and_with_own_thread(head, other_client, clock):
    other_client.post(get_post_url(head.id, "rsvp"), {"state": "going"})

    run_job_at(clock, FIRST_END)

    [post] = fetch_nearby_page(other_client)["results"]
    assert (post["event"]["goingCount"], post["event"]["viewerRsvp"]) == (0, None)
    assert post["threadId"] != str(head.id)


def test_successor_is_announced(head, clock, record_signal):
    published_ids = record_signal("post_published")

    run_job_at(clock, FIRST_END)

    assert published_ids == get_ids(Post.objects.get(is_generated=True))


def test_series_ended_from_past_occurrence_keeps_only_upcoming_one(head, member_client, clock):
    run_job_at(clock, FIRST_END)

    post = member_client.post(get_post_url(head.id, "end-series")).json()

    assert (post["event"]["repeatWeekly"], len(list_upcoming_starts())) == (False, 1)
    run_job_at(clock, FIRST_END + timedelta(weeks=1))
    assert list_upcoming_starts() == []


def test_other_user_cannot_end_series(head, other_client):
    assert other_client.post(get_post_url(head.id, "end-series")).status_code == 403


def test_deleting_upcoming_occurrence_ends_series(head, member_client, clock):
    member_client.delete(get_post_url(head.id))

    run_job_at(clock, FIRST_END)

    assert list_upcoming_starts() == []


@pytest.mark.parametrize(
    "build_fields",
    [
        lambda: {"business": BusinessFactory(), "status": "hidden"},
        lambda: {"business": BusinessFactory(hidden=True)},
        lambda: {"business": BusinessFactory(owner__suspended=True)},
        lambda: {"business": BusinessFactory(), "circle": CircleFactory()},
    ],
    ids=["hidden_post", "hidden_business", "suspended_owner", "former_circle_member"],
)
def test_series_pauses_while_owner_may_not_post(db, build_fields):
    EventFactory(expired=True, event__repeat_weekly=True, **build_fields())

    tasks.create_next_occurrences()

    assert list_upcoming_starts() == []


def test_series_continues_without_photo_whose_file_is_lost(head, guest_client, clock):
    cover, _ = PhotoFactory.create_batch(2, post=head)
    default_storage.delete(cover.file)

    run_job_at(clock, FIRST_END)

    [post] = fetch_nearby_page(guest_client)["results"]
    assert [photo["id"] for photo in post["photos"]] == [post["coverPhotoId"]]


def test_weekly_event_must_be_shorter_than_week(business, member_client, clock):
    event = {"repeatWeekly": True, "endsAt": "2027-03-18T12:00:00Z"}

    response = publish_event(member_client, businessId=business.id, event=event)

    assert response.json()["fields"] == {"event.endsAt": ["longer_than_week"]}
