from datetime import timedelta

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from posts import tasks
from posts.models import Sighting
from posts.tests.factories import AlertFactory
from posts.tests.requests import (
    CENTER,
    cast_vote,
    fetch_nearby_page,
    fetch_post,
    get_ids,
    get_post_url,
)


@pytest.fixture
def alert(member, clock):
    return AlertFactory(author=member, alert_type="lost_pet")


def fetch_trail(client, alert):
    sightings = client.get(get_post_url(alert.id, "sightings")).json()["results"]
    return [(sighting["lat"], sighting["lng"]) for sighting in sightings]


def add_sighting(client, alert, lat=40.401):
    return cast_vote(client, alert.id, "seen", lat=lat, lng=-3.7)


def test_sighting_is_rounded_and_names_no_voter(alert, other_client, guest_client):
    cast_vote(other_client, alert.id, "seen", lat=40.40149, lng=-3.70251)

    [sighting] = guest_client.get(get_post_url(alert.id, "sightings")).json()["results"]

    assert sighting == {
        "id": str(Sighting.objects.get().id),
        "lat": 40.401,
        "lng": -3.703,
        "createdAt": "2027-03-10T12:00:00Z",
    }


def test_trail_is_in_time_order(alert, guest_client, clock):
    for lat in (40.403, 40.401, 40.402):
        add_sighting(create_client(UserFactory()), alert, lat)
        clock.shift(timedelta(minutes=1))

    assert [lat for lat, _ in fetch_trail(guest_client, alert)] == [40.403, 40.401, 40.402]


def test_new_sighting_replaces_earlier_one_of_same_voter(alert, other_client):
    add_sighting(other_client, alert, 40.401)
    add_sighting(other_client, alert, 40.405)

    assert fetch_trail(other_client, alert) == [(40.405, -3.7)]


def test_repeated_sighting_signals_once(alert, other_client, record_signal):
    signalled_ids = record_signal("sighting_added")

    add_sighting(other_client, alert)
    add_sighting(other_client, alert)

    assert signalled_ids == get_ids(alert)


def test_retracting_vote_removes_sighting(alert, other_client):
    add_sighting(other_client, alert)

    other_client.delete(get_post_url(alert.id, "vote"))

    assert fetch_trail(other_client, alert) == []


@pytest.mark.parametrize(("alert_type", "vote"), [("traffic", "seen"), ("lost_pet", "gone")])
def test_sighting_requires_seen_vote_on_lost_alert(member_client, alert_type, vote):
    response = cast_vote(member_client, AlertFactory(alert_type=alert_type).id, vote, **CENTER)

    assert response.json()["fields"] == {"lat": ["not_allowed"]}


def test_sighting_requires_both_coordinates(alert, other_client):
    response = cast_vote(other_client, alert.id, "seen", lat=40.4)

    assert response.json()["fields"] == {"lng": ["required"]}


def test_only_author_removes_sighting(alert, member_client, other_client):
    add_sighting(other_client, alert)
    url = get_post_url(alert.id, f"sightings/{Sighting.objects.get().id}")

    assert other_client.delete(url).status_code == 403
    assert member_client.delete(url).status_code == 204
    assert fetch_trail(member_client, alert) == []


def test_renewal_adds_12_hours(alert, member_client):
    post = member_client.post(get_post_url(alert.id, "renew")).json()

    assert post["expiresAt"] == "2027-03-11T12:00:00Z"


def test_renewal_returns_expired_alert_to_map(alert, member_client, guest_client, clock):
    clock.shift(timedelta(days=2))
    tasks.expire_posts()

    member_client.post(get_post_url(alert.id, "renew"))

    [post] = fetch_nearby_page(guest_client)["results"]
    assert (post["status"], post["expiresAt"]) == ("active", "2027-03-13T00:00:00Z")


def test_renewal_stops_at_14_days(alert, member_client, clock):
    clock.shift(timedelta(days=13, hours=20))
    url = get_post_url(alert.id, "renew")

    post = member_client.post(url).json()

    assert (post["expiresAt"], post["alert"]["canRenew"]) == ("2027-03-24T12:00:00Z", False)
    assert member_client.post(url).json()["code"] == "alert_not_renewable"


def test_only_author_is_offered_renewal(alert, member_client, other_client):
    assert fetch_post(member_client, alert.id)["alert"]["canRenew"] is True
    assert fetch_post(other_client, alert.id)["alert"]["canRenew"] is False


def test_found_pet_cannot_be_renewed(alert, member_client, clock):
    member_client.post(get_post_url(alert.id, "resolve"))
    clock.shift(timedelta(hours=2))
    tasks.expire_posts()

    assert member_client.post(get_post_url(alert.id, "renew")).status_code == 409


@pytest.mark.parametrize(
    "fields", [{"alert_type": "traffic"}, {"alert_type": "lost_item", "status": "hidden"}]
)
def test_other_type_or_hidden_alert_cannot_be_renewed(member, member_client, fields):
    alert = AlertFactory(author=member, **fields)

    assert member_client.post(get_post_url(alert.id, "renew")).status_code == 409
