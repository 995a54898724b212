from functools import partial

import pytest
from django.utils import timezone

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from common.tests.concurrency import run_in_parallel
from posts import tasks
from posts.models import EventInfo, Post
from posts.tests.factories import AlertFactory, EventFactory, PostFactory
from posts.tests.requests import cast_vote, get_ids, get_post_url, publish_post, upload_photo

pytestmark = pytest.mark.django_db(transaction=True)


def create_clients(count):
    return [create_client(user) for user in UserFactory.create_batch(count)]


def test_30_parallel_posts_create_exactly_10(member):
    responses = run_in_parallel([partial(publish_post, create_client(member)) for _ in range(30)])

    assert sorted(response.status_code for response in responses) == [201] * 10 + [429] * 20
    assert Post.objects.count() == 10


def test_parallel_requests_with_one_idempotency_key_create_one_post(member):
    responses = run_in_parallel(
        [partial(publish_post, create_client(member), idempotency_key="k") for _ in range(6)]
    )

    assert [response.json()["id"] for response in responses] == get_ids(Post.objects.get()) * 6


def test_parallel_uploads_store_exactly_4_photos(member, list_stored_files):
    post = PostFactory(author=member)

    responses = run_in_parallel(
        [partial(upload_photo, create_client(member), post.id) for _ in range(7)]
    )

    assert sorted(response.status_code for response in responses) == [201] * 4 + [400] * 3
    assert len(list_stored_files()) == 8


def test_parallel_votes_keep_counts_exact():
    alert = AlertFactory()
    votes = ["seen"] * 8 + ["gone"] * 2

    run_in_parallel(
        [
            partial(cast_vote, client, alert.id, vote)
            for client, vote in zip(create_clients(10), votes, strict=True)
        ]
    )

    alert.refresh_from_db()
    assert (alert.seen_count, alert.gone_count) == (8, 2)


def test_parallel_gone_votes_resolve_alert_once(record_signal):
    alert = AlertFactory()
    resolved_ids = record_signal("alert_resolved")

    responses = run_in_parallel(
        [partial(cast_vote, client, alert.id, "gone") for client in create_clients(8)]
    )

    assert sorted(response.status_code for response in responses) == [200] * 3 + [409] * 5
    assert resolved_ids == get_ids(alert)


def test_parallel_hearts_count_once_for_each_user(business):
    post = PostFactory(business=business)
    users = UserFactory.create_batch(5) * 2

    run_in_parallel(
        [partial(create_client(user).post, get_post_url(post.id, "heart")) for user in users]
    )

    post.refresh_from_db()
    business.refresh_from_db()
    assert (post.hearts_count, business.hearts_count) == (5, 5)


def test_parallel_rsvps_keep_count_exact():
    post = EventFactory()
    url = get_post_url(post.id, "rsvp")

    run_in_parallel([partial(client.post, url, {"state": "going"}) for client in create_clients(8)])

    assert EventInfo.objects.get().going_count == 8


def test_parallel_series_jobs_create_one_successor(business):
    EventFactory(business=business, expired=True, event__repeat_weekly=True)

    run_in_parallel([tasks.create_next_occurrences.run] * 4)

    assert Post.objects.filter(expires_at__gt=timezone.now()).count() == 1


def test_parallel_publishing_jobs_announce_post_once(record_signal):
    post = PostFactory(status="scheduled")
    published_ids = record_signal("post_published")

    run_in_parallel([tasks.publish_scheduled_posts.run] * 4)

    assert published_ids == get_ids(post)
