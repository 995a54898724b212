import math
from datetime import timedelta

import pytest
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from accounts.tests.clients import create_client
from businesses.services.moderation import hide_business, restore_business
from businesses.tests.factories import BusinessFactory
from chat.area_cells import get_area_groups
from chat.tests.sockets import run_sync
from circles.tests.factories import CircleFactory
from common.geo import EARTH_RADIUS_METERS, create_point
from posts.signals import post_changed
from posts.tests.factories import AlertFactory, PostFactory
from posts.tests.requests import get_latitude_north_by, get_post_url, publish_post

AREA_CHANGED = {"type": "area:changed"}


@pytest.fixture
async def guest_socket(connect_socket):
    socket = await connect_socket()
    await socket.subscribe()
    return socket


async def announce_post(**fields):
    post = await run_sync(PostFactory, **fields)
    await run_sync(post_changed.send, type(post), post=post)


async def test_publishing_sends_frame_without_content(guest_socket, member_client):
    await run_sync(publish_post, member_client)

    assert await guest_socket.drain() == [AREA_CHANGED]


@pytest.mark.parametrize(
    ("method", "action", "body"),
    [("patch", None, {"text": "Edited"}), ("post", "resolve", {}), ("delete", None, {})],
)
async def test_changing_post_sends_frame(guest_socket, method, action, body):
    alert = await run_sync(AlertFactory)
    send_request = getattr(create_client(alert.author), method)

    await run_sync(send_request, get_post_url(alert.id, action), body)

    assert await guest_socket.drain() == [AREA_CHANGED]


async def test_editing_scheduled_post_sends_no_frame(guest_socket):
    post = await run_sync(PostFactory, scheduled=True, publish_at=timezone.now() + timedelta(1))

    response = await run_sync(
        create_client(post.author).patch, get_post_url(post.id), {"text": "x"}
    )

    assert (response.status_code, await guest_socket.drain()) == (200, [])


@pytest.mark.parametrize("moderate_business", [hide_business, restore_business])
async def test_moderating_business_sends_one_frame_for_each_point(guest_socket, moderate_business):
    business = await run_sync(BusinessFactory, hidden=moderate_business is restore_business)
    await run_sync(PostFactory.create_batch, 3, business=business)
    await run_sync(PostFactory, business=business, lat=get_latitude_north_by(100))

    await run_sync(moderate_business, business_id=business.id)

    assert await guest_socket.drain() == [AREA_CHANGED, AREA_CHANGED]


async def test_hiding_business_sends_no_frame_for_scheduled_post(guest_socket):
    business = await run_sync(BusinessFactory)
    await run_sync(PostFactory, business=business, scheduled=True)

    await run_sync(hide_business, business_id=business.id)

    assert await guest_socket.drain() == []


async def test_post_outside_radius_sends_no_frame(guest_socket):
    await announce_post(lat=get_latitude_north_by(2010))

    assert await guest_socket.drain() == []


async def test_radius_uses_display_point(connect_socket):
    socket = await connect_socket()
    await socket.subscribe(lat=40.3965, radius_km=0.5)

    await announce_post(display_point=create_point(lat=40.402, lng=-3.7))

    assert await socket.drain() == []


async def test_frame_crosses_antimeridian(connect_socket):
    socket = await connect_socket()
    await socket.subscribe(lat=-16.8, lng=179.995)

    await announce_post(lat=-16.8, lng=-179.995)

    assert await socket.drain() == [AREA_CHANGED]


async def test_new_subscription_replaces_previous_one(guest_socket):
    await guest_socket.subscribe(lat=10, lng=10)

    await announce_post()

    assert await guest_socket.drain() == []


async def test_circle_post_reaches_members_only(connect_socket, guest_socket, member):
    circle = await run_sync(CircleFactory)
    admin_socket, outsider_socket = await connect_socket(circle.admin), await connect_socket(member)
    await admin_socket.subscribe()
    await outsider_socket.subscribe()

    await announce_post(circle=circle, author=circle.admin)

    assert await admin_socket.drain() == [AREA_CHANGED]
    assert (await outsider_socket.drain(), await guest_socket.drain()) == ([], [])


def move_point(lat, lng, bearing, distance_meters):
    angle, start = distance_meters / EARTH_RADIUS_METERS, math.radians(lat)
    sine = math.sin(start) * math.cos(angle) + math.cos(start) * math.sin(angle) * math.cos(bearing)
    lng_offset = math.atan2(
        math.sin(bearing) * math.sin(angle) * math.cos(start),
        math.cos(angle) - math.sin(start) * sine,
    )
    return math.degrees(math.asin(min(1, sine))), lng + math.degrees(lng_offset)


@given(
    lat=st.floats(-89.9, 89.9),
    lng=st.floats(-180, 180),
    bearing=st.floats(0, math.tau),
    distance_meters=st.floats(0, 9999),
)
def test_area_groups_cover_every_point_in_radius(lat, lng, bearing, distance_meters):
    [point_group] = get_area_groups(*move_point(lat, lng, bearing, distance_meters))

    assert point_group in get_area_groups(lat, lng, radius_km=10)
