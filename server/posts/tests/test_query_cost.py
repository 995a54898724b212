import random

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.factories import UserFactory
from circles.tests.factories import CircleFactory
from posts.models import Post
from posts.tests.factories import (
    AlertFactory,
    EventFactory,
    PhotoFactory,
    PostFactory,
)
from posts.tests.requests import CENTER, fetch_map, fetch_nearby_page, get_latitude_north_by


@pytest.fixture(params=[1, 4], ids=["few_posts", "many_posts"])
def circle(request, member, business):
    """Posts of every sort, each with two photos, and the circle that holds some of them."""
    circle = CircleFactory(admin=member)
    for index in range(request.param):
        lat = get_latitude_north_by(index * 600)
        for post in (
            PostFactory(business=business, lat=lat),
            AlertFactory(lat=lat, author=member, circle=circle),
            EventFactory(lat=lat),
        ):
            PhotoFactory.create_batch(2, post=post)
    return circle


@pytest.mark.parametrize(
    ("path", "expected_query_count"),
    [
        ("posts", 4),
        ("map", 4),
        ("me/posts", 4),
        ("businesses/{business_id}/posts", 5),
        ("circles/{circle_id}/posts", 5),
    ],
)
def test_query_count_is_fixed(
    member_client, business, circle, django_assert_num_queries, path, expected_query_count
):
    url = "/api/v1/" + path.format(business_id=business.id, circle_id=circle.id)

    with django_assert_num_queries(expected_query_count):
        assert member_client.get(url, CENTER).status_code == 200


@pytest.fixture
def city(db):
    """5,000 posts over 80 km: enough for the planner to prefer an index by its own estimate."""
    positions, author = random.Random(1), UserFactory()
    Post.objects.bulk_create(
        PostFactory.build(
            author=author, lat=positions.uniform(40, 40.8), lng=positions.uniform(-4.2, -3.2)
        )
        for _ in range(5000)
    )
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE posts_post")


def explain_first_query(send_request):
    with CaptureQueriesContext(connection) as queries:
        send_request()
    with connection.cursor() as cursor:
        cursor.execute(f"EXPLAIN {queries[0]['sql']}")
        return "\n".join(line for (line,) in cursor.fetchall())


def test_list_walks_spatial_index_in_distance_order(city, guest_client):
    plan = explain_first_query(lambda: fetch_nearby_page(guest_client, radiusKm=10, limit=10))

    assert "Index Scan using post_live_point" in plan
    assert "Order By: (display_point <->" in plan


def test_list_far_from_every_post_reads_only_its_radius(city, guest_client):
    plan = explain_first_query(lambda: fetch_nearby_page(guest_client, lat=-40, lng=170))

    assert "Index Cond: (display_point &&" in plan


def test_map_counts_through_grid_index(city, guest_client):
    plan = explain_first_query(lambda: fetch_map(guest_client, radiusKm=0.5))

    assert "post_live_cell" in plan
    assert "Seq Scan on posts_post " not in plan


def test_spatial_index_holds_live_posts_only(db):
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_get_indexdef('post_live_point'::regclass)")
        [definition] = cursor.fetchone()

    assert "USING gist (display_point) WHERE" in definition
