import random
from datetime import timedelta
from statistics import mean

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from circles.tests.factories import CircleFactory
from common.geo import create_point
from common.tests.images import create_image_upload
from posts.display_point import list_display_candidates
from posts.geometry import GeoPoint
from posts.tests.factories import PostFactory
from posts.tests.requests import (
    CENTER,
    fetch_map,
    fetch_nearby_page,
    fetch_post,
    get_latitude_north_by,
    get_post_url,
    publish_post,
    upload_photo,
)

REFERENCE_POINT = GeoPoint(lat=40.402, lng=-3.7)


def get_display_point(post):
    return GeoPoint(lat=post["displayLat"], lng=post["displayLng"])


def create_reference_post(**fields):
    return PostFactory(loc_mode="approx", display_point=REFERENCE_POINT.to_geos(), **fields)


@pytest.fixture
def southernmost_choice(monkeypatch):
    """Makes the random choice differ from `REFERENCE_POINT`."""
    monkeypatch.setattr("posts.display_point.secrets.choice", min)
    return min(list_display_candidates(GeoPoint(**CENTER)))


def test_acceptance_5_other_account_receives_point_150_to_300_meters_away(
    member_client, other_client
):
    post_id = publish_post(member_client, locMode="approx").json()["id"]

    post = fetch_post(other_client, post_id)

    assert 150 <= get_display_point(post).get_distance_meters(GeoPoint(**CENTER)) <= 300
    assert not {"lat", "lng"} & post.keys()


def test_owner_receives_true_point(member_client):
    post = publish_post(member_client, locMode="approx").json()

    assert {"lat": post["lat"], "lng": post["lng"]} == CENTER


def test_exact_post_is_displayed_at_true_point(member_client):
    post = publish_post(member_client, locMode="exact", lat=40.412345).json()

    assert get_display_point(post) == (40.412345, -3.7)


def test_mean_of_50_display_points_stays_away_from_true_point(
    member_client, clock, southernmost_choice
):
    noise = random.Random(1)
    display_points = []
    for _ in range(50):
        true_point = GeoPoint(*(value + noise.uniform(-3e-4, 3e-4) for value in CENTER.values()))
        point = get_display_point(publish_post(member_client, **true_point._asdict()).json())
        assert 150 <= point.get_distance_meters(true_point) <= 300
        display_points.append(point)
        clock.shift(timedelta(hours=1))

    mean_point = GeoPoint(*map(mean, zip(*display_points, strict=True)))

    assert mean_point.get_distance_meters(GeoPoint(**CENTER)) >= 100


def test_oldest_display_point_is_reference(member, member_client):
    create_reference_post(author=member, expired=True)
    PostFactory(author=member, loc_mode="approx", display_point=create_point(lat=40.398, lng=-3.7))

    assert get_display_point(publish_post(member_client).json()) == REFERENCE_POINT


def test_deleted_post_remains_reference(member, member_client, southernmost_choice):
    member_client.delete(get_post_url(create_reference_post(author=member).id))

    assert get_display_point(publish_post(member_client).json()) == REFERENCE_POINT


def test_anonymous_post_ignores_reference_of_named_post(member, member_client, southernmost_choice):
    create_reference_post(author=member)

    post = publish_post(member_client, anonymous=True).json()

    assert get_display_point(post) == southernmost_choice


def test_public_post_ignores_reference_of_circle_post(member, member_client, southernmost_choice):
    create_reference_post(author=member, circle=CircleFactory(admin=member))

    assert get_display_point(publish_post(member_client).json()) == southernmost_choice


def test_display_point_beyond_600_meters_is_no_reference(
    member, member_client, southernmost_choice
):
    PostFactory(author=member, loc_mode="approx", lat=get_latitude_north_by(650))

    assert get_display_point(publish_post(member_client).json()) == southernmost_choice


def test_radius_test_uses_display_point(guest_client):
    create_reference_post()

    from_south = fetch_nearby_page(guest_client, lat=40.3965, radiusKm=0.5)["results"]
    from_north = fetch_nearby_page(guest_client, lat=40.4055, radiusKm=0.5)["results"]

    assert from_south == []
    assert [round(post["distanceMeters"]) for post in from_north] == [389]


def test_map_count_uses_display_point(guest_client):
    create_reference_post()

    assert fetch_map(guest_client, lat=40.3965, radiusKm=0.5)["totalCount"] == 0
    assert fetch_map(guest_client, lat=40.4055, radiusKm=0.5)["totalCount"] == 1


def test_detail_distance_uses_display_point(guest_client):
    post = fetch_post(guest_client, create_reference_post().id, **CENTER)

    assert round(post["distanceMeters"]) == 222


def test_edit_changes_neither_location_nor_anonymity(member_client):
    before = publish_post(member_client, anonymous=True).json()
    changes = {"text": "Edited", "lat": 41, "lng": 2, "locMode": "exact", "anonymous": False}

    after = member_client.patch(get_post_url(before["id"]), changes).json()

    for key in ("displayLat", "displayLng", "lat", "lng", "locMode", "anonymous"):
        assert after[key] == before[key]


def test_responses_hold_nothing_of_anonymous_author(other_client):
    author = UserFactory(display_name="Marisol", avatar="avatars/marisol.jpg")
    author_client = create_client(author)
    post_id = publish_post(author_client, anonymous=True).json()["id"]
    upload_photo(author_client, post_id, file=create_image_upload(name="marisol-home.jpg"))

    responses = [
        fetch_nearby_page(other_client),
        fetch_map(other_client),
        fetch_post(other_client, post_id),
        other_client.post(get_post_url(post_id, "heart")).json(),
    ]

    for text in map(str, responses):
        assert post_id in text
        assert str(author.id) not in text
        assert "marisol" not in text.lower()
