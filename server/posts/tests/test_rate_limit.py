from datetime import timedelta

import pytest

from circles.tests.factories import CircleFactory
from posts.tests.factories import EventFactory, PostFactory
from posts.tests.requests import get_post_url, publish_post

pytestmark = pytest.mark.usefixtures("clock")


def test_create_post_rejects_eleventh_post_in_hour(member, member_client, clock):
    PostFactory(author=member)
    clock.shift(timedelta(minutes=20))
    PostFactory.create_batch(9, author=member)

    response = publish_post(member_client)

    assert response.status_code == 429
    assert response.json()["retryAfterSeconds"] == 40 * 60


def test_post_is_allowed_once_wait_time_has_passed(member, member_client, clock):
    PostFactory.create_batch(10, author=member)

    clock.shift(publish_post(member_client).json()["retryAfterSeconds"])

    assert publish_post(member_client).status_code == 201


def test_rejected_attempt_does_not_count(member, member_client):
    PostFactory.create_batch(9, author=member)
    publish_post(member_client, lat=89)

    assert publish_post(member_client).status_code == 201


def test_deleted_post_still_counts(member, member_client):
    posts = PostFactory.create_batch(10, author=member)
    member_client.delete(get_post_url(posts[0].id))

    assert publish_post(member_client).status_code == 429


def test_posts_of_deleted_circle_still_count(member, member_client):
    circle = CircleFactory(admin=member)
    PostFactory.create_batch(10, author=member, circle=circle)
    assert member_client.delete(f"/api/v1/circles/{circle.id}").status_code == 204

    assert publish_post(member_client).status_code == 429


def test_scheduled_post_counts_when_created(member, member_client):
    PostFactory.create_batch(10, author=member, scheduled=True)

    assert publish_post(member_client).status_code == 429


def test_generated_occurrence_does_not_count(member, member_client):
    PostFactory.create_batch(9, author=member)
    EventFactory(author=member, is_generated=True)

    assert publish_post(member_client).status_code == 201


def test_idempotent_repeat_of_tenth_post_succeeds(member, member_client):
    PostFactory.create_batch(9, author=member)
    publish_post(member_client, idempotency_key="draft-1")

    assert publish_post(member_client, idempotency_key="draft-1").status_code == 201


def test_duplicate_is_subject_to_limit(member_client, pro_business):
    posts = PostFactory.create_batch(10, business=pro_business)

    assert member_client.post(get_post_url(posts[0].id, "duplicate")).status_code == 429


def test_three_requests_with_one_idempotency_key_use_one_of_ten_posts(member_client):
    for _ in range(3):
        publish_post(member_client, idempotency_key="draft-1")

    statuses = [publish_post(member_client).status_code for _ in range(10)]

    assert statuses == [201] * 9 + [429]
