from datetime import timedelta

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from posts.tests.factories import AlertFactory, PostFactory
from posts.tests.requests import cast_vote, fetch_map, get_post_url, publish_post

pytestmark = pytest.mark.usefixtures("clock", "db")


def cast_votes(alert, *, seen=0, gone=0):
    """Return the post as the last voter received it."""
    for vote in ["seen"] * seen + ["gone"] * gone:
        response = cast_vote(create_client(UserFactory()), alert.id, vote)
    return response.json()


def test_alert_expires_after_12_hours(member_client):
    alert = publish_post(member_client, kind="alert", alertType="traffic").json()

    assert alert["expiresAt"] == "2027-03-11T00:00:00Z"


def test_acceptance_4_resolved_alert_leaves_map_after_1_hour(guest_client, clock):
    cast_votes(AlertFactory(), seen=1, gone=3)

    clock.shift(timedelta(minutes=59))
    assert [marker["status"] for marker in fetch_map(guest_client)["markers"]] == ["resolved"]
    clock.shift(timedelta(minutes=1))
    assert fetch_map(guest_client)["markers"] == []


@pytest.mark.parametrize(
    ("seen", "gone", "expected_status"),
    [(0, 2, "active"), (0, 3, "resolved"), (3, 3, "active"), (3, 4, "resolved")],
)
def test_alert_resolves_at_3_gone_votes_that_exceed_seen_votes(seen, gone, expected_status):
    assert cast_votes(AlertFactory(), seen=seen, gone=gone)["status"] == expected_status


def test_changed_vote_moves_between_counts(member_client):
    post = AlertFactory()
    cast_vote(member_client, post.id, "seen")

    alert = cast_vote(member_client, post.id, "gone").json()["alert"]

    assert (alert["seenCount"], alert["goneCount"], alert["viewerVote"]) == (0, 1, "gone")


def test_retracted_seen_vote_can_resolve_alert(member_client):
    alert = AlertFactory()
    cast_vote(member_client, alert.id, "seen")
    cast_votes(alert, seen=2, gone=3)

    assert member_client.delete(get_post_url(alert.id, "vote")).json()["status"] == "resolved"


def test_last_confirmation_is_latest_seen_vote(clock):
    alert = AlertFactory()
    cast_votes(alert, seen=1)
    clock.shift(timedelta(hours=1))
    cast_votes(alert, seen=1)
    clock.shift(timedelta(hours=1))

    assert cast_votes(alert, gone=1)["alert"]["lastConfirmedAt"] == "2027-03-10T13:00:00Z"


def test_resolved_alert_takes_no_vote(member_client):
    alert = AlertFactory()
    cast_votes(alert, gone=3)

    response = cast_vote(member_client, alert.id, "seen")

    assert (response.status_code, response.json()["code"]) == (409, "alert_resolved")


def test_balloon_takes_no_vote(member_client):
    assert cast_vote(member_client, PostFactory().id, "seen").json()["code"] == "wrong_post_kind"


def test_author_resolves_alert_directly(member, member_client):
    post = member_client.post(get_post_url(AlertFactory(author=member).id, "resolve")).json()

    assert (post["status"], post["expiresAt"]) == ("resolved", "2027-03-10T13:00:00Z")


def test_repeated_resolve_does_not_extend_grey_hour(member, member_client, clock):
    url = get_post_url(AlertFactory(author=member).id, "resolve")
    member_client.post(url)
    clock.shift(timedelta(minutes=30))

    assert member_client.post(url).json()["expiresAt"] == "2027-03-10T13:00:00Z"


def test_expired_alert_cannot_be_resolved(member, member_client):
    alert = AlertFactory(author=member, expired=True)

    assert member_client.post(get_post_url(alert.id, "resolve")).json()["code"] == "post_not_active"


def test_other_user_cannot_resolve_alert(other_client):
    assert other_client.post(get_post_url(AlertFactory().id, "resolve")).status_code == 403
