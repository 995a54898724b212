from datetime import UTC, datetime

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from posts.signals import event_cancelled
from posts.tests.factories import EventFactory, PostFactory
from posts.tests.requests import fetch_map, fetch_nearby_ids, get_ids, get_post_url, publish_event

pytestmark = pytest.mark.usefixtures("clock")


def test_event_expires_at_its_end(member_client):
    times = {"startsAt": "2027-07-10T20:00:00+02:00", "endsAt": "2027-07-10T22:00:00+02:00"}

    post = publish_event(member_client, event=times).json()

    assert post["expiresAt"] == post["event"]["endsAt"] == "2027-07-10T20:00:00Z"


def test_event_in_progress_can_be_published(member_client):
    response = publish_event(member_client, event={"startsAt": "2027-03-10T09:00:00Z"})

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("event", "expected_errors"),
    [
        ({"endsAt": "2027-03-10T13:00:00Z"}, {"event.endsAt": ["before_start"]}),
        (
            {"startsAt": "2027-03-09T10:00:00Z", "endsAt": "2027-03-09T11:00:00Z"},
            {"event.endsAt": ["in_past"]},
        ),
        ({"endsAt": "2028-03-12T12:00:00Z"}, {"event.endsAt": ["too_far_ahead"]}),
        ({"timeZone": "Europe/Atlantis"}, {"event.timeZone": ["invalid"]}),
        ({"startsAt": "2027-03-10T14:00:00"}, {"event.startsAt": ["offset_required"]}),
        ({"title": " "}, {"event.title": ["blank"]}),
        ({"category": "dance"}, {"event.category": ["invalid_choice"]}),
        ({"repeatWeekly": True}, {"event.repeatWeekly": ["business_required"]}),
    ],
)
def test_invalid_event_field_is_named(member_client, event, expected_errors):
    assert publish_event(member_client, event=event).json()["fields"] == expected_errors


def test_event_cannot_be_anonymous(member_client):
    response = publish_event(member_client, anonymous=True)

    assert response.json()["fields"] == {"anonymous": ["not_allowed"]}


def test_default_anonymity_does_not_apply_to_event(db):
    client = create_client(UserFactory(default_anonymous=True))

    assert publish_event(client).json()["anonymous"] is False


def test_changed_rsvp_moves_between_counts(member_client):
    url = get_post_url(EventFactory().id, "rsvp")
    member_client.post(url, {"state": "interested"})

    event = member_client.post(url, {"state": "going"}).json()["event"]

    assert (event["interestedCount"], event["goingCount"], event["viewerRsvp"]) == (0, 1, "going")


def test_removed_rsvp_leaves_count(member_client):
    url = get_post_url(EventFactory().id, "rsvp")
    member_client.post(url, {"state": "interested"})

    event = member_client.delete(url).json()["event"]

    assert (event["interestedCount"], event["viewerRsvp"]) == (0, None)


def test_balloon_takes_no_rsvp(member_client):
    response = member_client.post(get_post_url(PostFactory().id, "rsvp"), {"state": "going"})

    assert response.json()["code"] == "wrong_post_kind"


def test_new_end_moves_expiry_and_signals_rescheduling(member, member_client, record_signal):
    post = EventFactory(author=member)
    rescheduled_ids = record_signal("event_rescheduled")
    changes = {"event": {"endsAt": "2027-03-12T12:00:00Z"}}

    edited = member_client.patch(get_post_url(post.id), changes).json()

    assert (edited["expiresAt"], rescheduled_ids) == ("2027-03-12T12:00:00Z", get_ids(post))


def test_new_title_does_not_signal_rescheduling(member, member_client, record_signal):
    post = EventFactory(author=member)
    rescheduled_ids = record_signal("event_rescheduled")
    changes = {"event": {"title": "Blues night", "endsAt": post.expires_at}}

    edited = member_client.patch(get_post_url(post.id), changes).json()

    assert (edited["event"]["title"], rescheduled_ids) == ("Blues night", [])


def test_edited_start_is_checked_against_stored_end(member, member_client):
    url = get_post_url(EventFactory(author=member).id)

    response = member_client.patch(url, {"event": {"startsAt": "2027-04-01T12:00:00Z"}})

    assert response.json()["fields"] == {"event.endsAt": ["before_start"]}


def test_cancellation_is_signalled_while_rsvps_exist(member, member_client, other_client):
    post = EventFactory(author=member)
    other_client.post(get_post_url(post.id, "rsvp"), {"state": "going"})
    rsvp_counts = []

    def record_rsvp_count(post, **kwargs):
        rsvp_counts.append(post.rsvps.count())

    event_cancelled.connect(record_rsvp_count)
    member_client.delete(get_post_url(post.id))
    event_cancelled.disconnect(record_rsvp_count)

    assert rsvp_counts == [1]


def test_time_filter_keeps_overlapping_events_and_other_kinds(guest_client):
    period = {"eventsFrom": "2027-03-13T00:00:00Z", "eventsUntil": "2027-03-15T00:00:00Z"}
    EventFactory(expires_at=datetime(2027, 3, 13, 0, tzinfo=UTC))
    EventFactory(expires_at=datetime(2027, 3, 15, 2, tzinfo=UTC))
    expected_ids = get_ids(
        EventFactory(expires_at=datetime(2027, 3, 13, 1, tzinfo=UTC)),
        EventFactory(expires_at=datetime(2027, 3, 15, 1, tzinfo=UTC)),
        PostFactory(),
    )

    assert sorted(fetch_nearby_ids(guest_client, **period)) == sorted(expected_ids)
    assert fetch_map(guest_client, **period)["totalCount"] == 3
