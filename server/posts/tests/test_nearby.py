from datetime import timedelta

import pytest
from django.utils import timezone

from circles.tests.factories import CircleFactory
from posts.models import Post
from posts.tests.factories import AlertFactory, EventFactory, PostFactory
from posts.tests.requests import (
    CENTER,
    fetch_nearby_ids,
    fetch_nearby_page,
    get_ids,
    get_latitude_north_by,
)

pytestmark = pytest.mark.usefixtures("clock")


def fetch_all_pages(client, **query):
    page = fetch_nearby_page(client, **query)
    pages = [page]
    while page["nextCursor"]:
        page = fetch_nearby_page(client, cursor=page["nextCursor"], **query)
        pages.append(page)
    return [[post["id"] for post in page["results"]] for page in pages]


def test_posts_are_ordered_by_distance_then_recency(guest_client, clock):
    older = PostFactory(lat=get_latitude_north_by(300))
    nearest = PostFactory(lat=get_latitude_north_by(100))
    clock.shift(timedelta(minutes=1))
    newer = PostFactory(lat=get_latitude_north_by(300))

    assert fetch_nearby_ids(guest_client) == get_ids(nearest, newer, older)


def test_radius_defaults_to_2_km(guest_client):
    inside = PostFactory(lat=get_latitude_north_by(1999))
    PostFactory(lat=get_latitude_north_by(2001))

    assert fetch_nearby_ids(guest_client) == get_ids(inside)


def test_post_across_antimeridian_is_returned(guest_client):
    PostFactory(lat=-16.8, lng=-179.995)

    [post] = fetch_nearby_page(guest_client, lat=-16.8, lng=179.995)["results"]

    assert post["distanceMeters"] == pytest.approx(1065, abs=2)


def test_paging_returns_each_of_250_stacked_posts_once(member, guest_client):
    posts = Post.objects.bulk_create(PostFactory.build_batch(250, author=member, lat=40.401))

    pages = fetch_all_pages(guest_client, limit=100)

    assert [len(page) for page in pages] == [100, 100, 50]
    assert [post_id for page in pages for post_id in page] == sorted(get_ids(*posts))


@pytest.mark.parametrize("limit", [1, 2, 4, 9])
def test_page_size_does_not_change_order(member, guest_client, limit):
    posts = [
        PostFactory(
            author=member,
            lat=get_latitude_north_by(meters),
            publish_at=timezone.now() - timedelta(minutes=minutes),
        )
        for meters in (0, 150, 900)
        for minutes in (1, 2, 3)
    ]

    pages = fetch_all_pages(guest_client, limit=limit)

    assert [post_id for page in pages for post_id in page] == get_ids(*posts)
    assert all(pages)


def test_post_published_between_pages_repeats_no_row(guest_client):
    _, farther = (PostFactory(lat=get_latitude_north_by(meters)) for meters in (100, 200))
    cursor = fetch_nearby_page(guest_client, limit=1)["nextCursor"]
    PostFactory()

    assert fetch_nearby_ids(guest_client, cursor=cursor) == get_ids(farther)


@pytest.mark.parametrize("layer", ["posts", "alerts", "events", "businesses", "circles"])
def test_each_post_belongs_to_one_layer(member, member_client, business, layer):
    posts_by_layer = {
        "posts": PostFactory(),
        "alerts": AlertFactory(),
        "events": EventFactory(business=business),
        "businesses": PostFactory(business=business),
        "circles": EventFactory(business=business, circle=CircleFactory(admin=member)),
    }

    assert fetch_nearby_ids(member_client, layers=layer) == get_ids(posts_by_layer[layer])


def test_layers_are_comma_separated(guest_client):
    PostFactory()
    expected_ids = get_ids(AlertFactory(), EventFactory())

    assert sorted(fetch_nearby_ids(guest_client, layers="alerts, events")) == sorted(expected_ids)


def test_empty_layers_match_nothing(guest_client):
    PostFactory()

    assert fetch_nearby_ids(guest_client, layers="") == []


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("lat", "nan"),
        ("lng", "200"),
        ("radiusKm", "0.4"),
        ("radiusKm", "10.1"),
        ("limit", "101"),
        ("layers", "posts,weather"),
        ("cursor", "not-a-cursor"),
        ("eventsFrom", "today"),
    ],
)
def test_invalid_parameter_is_named(guest_client, name, value):
    response = guest_client.get("/api/v1/posts", {**CENTER, name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [name])
