import pytest
from django.utils import timezone

from accounts.tests.factories import UserBlockFactory
from circles.tests.factories import CircleFactory
from common.geo import create_point
from posts.models import Post
from posts.selectors.access import get_visible_posts
from posts.services.moderation import hide_post, restore_post
from posts.tests.factories import AlertFactory, PhotoFactory, PostBlockFactory, PostFactory
from posts.tests.requests import (
    CENTER,
    cast_vote,
    fetch_list_ids,
    fetch_map,
    fetch_nearby_ids,
    fetch_post,
    get_ids,
    get_latitude_north_by,
    get_post_url,
    publish_post,
)

pytestmark = pytest.mark.usefixtures("clock", "db")


@pytest.fixture
def circle(member):
    return CircleFactory(members=[member], point=create_point(**CENTER), radius_km=0.5)


def get_status_codes(client, photo):
    """Return the distinct statuses of every request that reads or reacts to an alert."""
    post_id = photo.post_id
    responses = [
        client.get(get_post_url(post_id)),
        client.get(get_post_url(post_id, "sightings")),
        client.get(f"/api/v1/photos/{photo.id}"),
        client.get(f"/api/v1/photos/{photo.id}/thumbnail"),
        client.post(f"/api/v1/photos/{photo.id}/view"),
        client.post(get_post_url(post_id, "heart")),
        cast_vote(client, post_id, "seen"),
    ]
    return {response.status_code for response in responses}


def test_member_publishes_to_circle(circle, member_client):
    post = publish_post(member_client, circleId=circle.id).json()

    assert post["circle"] == {"id": str(circle.id), "name": circle.name}


def test_non_member_cannot_publish_to_circle(circle, other_client):
    assert publish_post(other_client, circleId=circle.id).status_code == 404


def test_true_point_must_lie_inside_zone(circle, member_client):
    response = publish_post(member_client, circleId=circle.id, lat=get_latitude_north_by(510))

    assert response.json()["fields"] == {"circleId": ["outside_zone"]}


def test_heat_spot_counts_circle_posts_for_members_only(circle, member_client, other_client):
    PostFactory.create_batch(5, circle=circle)

    assert fetch_map(member_client)["heatSpots"][0]["count"] == 5
    assert fetch_map(other_client)["heatSpots"] == []


def test_removed_member_loses_circle_post_and_its_photos(circle, member, member_client):
    photo = PhotoFactory(post=AlertFactory(circle=circle))
    assert get_status_codes(member_client, photo) == {200, 204}

    circle.members.filter(user=member).delete()

    assert get_status_codes(member_client, photo) == {404}


def test_circle_lists_its_active_posts_at_any_distance(circle, member_client):
    PostFactory()
    PostFactory(circle=circle, expired=True)
    post = PostFactory(circle=circle, lat=10)

    assert fetch_list_ids(member_client, f"circles/{circle.id}/posts") == get_ids(post)


def test_non_member_cannot_list_circle_posts(circle, other_client):
    assert other_client.get(f"/api/v1/circles/{circle.id}/posts").status_code == 404


def test_user_block_hides_named_posts_but_not_anonymous_ones(member, member_client):
    author = UserBlockFactory(blocker=member).blocked
    PostFactory(author=author)
    anonymous_post = PostFactory(author=author, anonymous=True)

    assert fetch_nearby_ids(member_client) == get_ids(anonymous_post)


def test_user_block_does_not_hide_blocker_posts_from_blocked_user(member, member_client):
    post = PostFactory(author=UserBlockFactory(blocked=member).blocker)

    assert fetch_nearby_ids(member_client) == get_ids(post)


def test_post_block_hides_that_post_only(member, member_client):
    author = PostBlockFactory(blocker=member).post.author
    expected_ids = get_ids(PostFactory(author=author), PostFactory(author=author, anonymous=True))

    assert sorted(fetch_nearby_ids(member_client)) == sorted(expected_ids)


def test_hiding_takes_effect_for_photos_too(other_client):
    photo = PhotoFactory(post=AlertFactory())

    hide_post(post_id=photo.post_id)

    assert get_status_codes(other_client, photo) == {404}


@pytest.mark.parametrize(
    "build_fields",
    [
        lambda: {"status": "active"},
        lambda: {"status": "scheduled", "scheduled": True},
        lambda: {"status": "resolved", "resolved_at": timezone.now()},
        lambda: {"status": "expired", "expired": True},
    ],
    ids=["active", "scheduled", "resolved", "expired"],
)
def test_restored_post_has_its_earlier_status(member, member_client, build_fields):
    post = AlertFactory(author=member, **build_fields())
    hide_post(post_id=post.id)

    restore_post(post_id=post.id)

    assert fetch_post(member_client, post.id)["status"] == post.status


def test_hiding_and_restoring_each_signal_change(record_signal):
    post = PostFactory()
    changed_ids = record_signal("post_changed")

    hide_post(post_id=post.id)
    restore_post(post_id=post.id)

    assert changed_ids == get_ids(post, post)


def test_moderation_does_not_revive_deleted_post():
    post = PostFactory(status="deleted")

    hide_post(post_id=post.id)
    restore_post(post_id=post.id)

    assert Post.objects.get().status == "deleted"


def test_include_expired_adds_expired_posts_only(member):
    expired_posts = {PostFactory(expired=True), PostFactory(expired=True, status="expired")}
    PostFactory(expired=True, status="hidden")
    PostFactory(expired=True, circle=CircleFactory())
    PostFactory(scheduled=True)

    assert set(get_visible_posts(member, include_expired=True)) == expired_posts
