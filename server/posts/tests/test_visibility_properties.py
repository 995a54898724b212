from datetime import timedelta

import pytest
from django.utils import timezone
from hypothesis import given, settings
from hypothesis import strategies as st
from rest_framework.test import APIClient

from accounts.tests.clients import create_client
from accounts.tests.factories import UserBlockFactory, UserFactory
from businesses.tests.factories import BusinessFactory
from circles.tests.factories import CircleFactory
from posts.tests.factories import PostBlockFactory, PostFactory
from posts.tests.requests import fetch_map, fetch_nearby_ids, get_post_url
from posts.tests.strategies import rolled_back_transaction


@pytest.mark.django_db
@settings(max_examples=150)
@given(
    role=st.sampled_from(["guest", "member", "owner"]),
    status=st.sampled_from(["active", "scheduled", "resolved", "expired", "hidden", "deleted"]),
    age_hours=st.sampled_from([1, -1, 25]),
    identity=st.sampled_from(["named", "anonymous", "business", "hidden_business"]),
    audience=st.sampled_from(["public", "joined_circle", "other_circle"]),
    block=st.sampled_from([None, "user", "post"]),
)
def test_list_map_and_detail_follow_visibility_rules(
    role, status, age_hours, identity, audience, block
):
    if role != "member":
        block = None
    with rolled_back_transaction():
        viewer = UserFactory()
        post = create_post(viewer, role, status, age_hours, identity, audience)
        if block == "user":
            UserBlockFactory(blocker=viewer, blocked=post.author)
        elif block == "post":
            PostBlockFactory(blocker=viewer, post=post)
        client = APIClient() if role == "guest" else create_client(viewer)
        listed_count = len(fetch_nearby_ids(client))
        post_map = fetch_map(client)
        detail_status_code = client.get(get_post_url(post.id)).status_code

    is_in_audience = (
        (audience == "public" or (audience == "joined_circle" and role != "guest"))
        and (block is None or (block == "user" and identity == "anonymous"))
        and (identity != "hidden_business" or role == "owner")
    )
    is_live = status in ("active", "scheduled", "resolved") and age_hours == 1
    can_open = is_in_audience and (is_live or (role == "owner" and status != "deleted"))
    expected_count = int(is_in_audience and is_live)
    assert listed_count == len(post_map["markers"]) == post_map["totalCount"] == expected_count
    assert detail_status_code == (200 if can_open else 404)


def create_post(viewer, role, status, age_hours, identity, audience):
    author = viewer if role == "owner" else UserFactory()
    business = circle = None
    if identity.endswith("business"):
        business = BusinessFactory(owner=author, hidden=identity == "hidden_business")
    if audience != "public":
        circle = CircleFactory(members=[viewer] if audience == "joined_circle" else [])
    return PostFactory(
        author=author,
        business=business,
        circle=circle,
        anonymous=identity == "anonymous",
        status=status,
        publish_at=timezone.now() - timedelta(hours=age_hours),
    )
