from datetime import timedelta

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import UserBlockFactory
from posts.tests.factories import PostBlockFactory, PostFactory
from posts.tests.requests import fetch_nearby_ids, get_ids, get_post_url

pytestmark = pytest.mark.django_db


def test_block_from_post_hides_all_named_posts_of_author(member_client, author, post):
    PostFactory(author=author)

    member_client.post(get_post_url(post.id, "block"))

    assert fetch_nearby_ids(member_client) == []


def test_block_from_message_hides_message(member_client, message):
    member_client.post(f"/api/v1/messages/{message.id}/block")

    history = member_client.get(f"/api/v1/threads/{message.thread_id}/messages").json()
    assert history["results"] == []


def test_block_stops_direct_messages_to_blocker(member, member_client, author):
    member_client.post(f"/api/v1/users/{author.id}/block")

    response = create_client(author).post("/api/v1/threads", {"userId": member.id})

    assert response.status_code == 403


def test_block_from_anonymous_post_hides_its_thread(member_client):
    post = PostFactory(anonymous=True)

    member_client.post(get_post_url(post.id, "block"))

    assert member_client.get(f"/api/v1/threads/{post.id}/messages").status_code == 404


def test_blocking_user_twice_returns_same_block(member_client, author):
    url = f"/api/v1/users/{author.id}/block"

    assert member_client.post(url).json() == member_client.post(url).json()


@pytest.mark.parametrize("is_anonymous", [False, True])
def test_unblock_restores_post(member_client, is_anonymous):
    post = PostFactory(anonymous=is_anonymous)
    block = member_client.post(get_post_url(post.id, "block")).json()

    member_client.delete(f"/api/v1/me/blocks/{block['id']}")

    assert fetch_nearby_ids(member_client) == get_ids(post)


@pytest.mark.parametrize("interval", [timedelta(0), timedelta(minutes=1)])
def test_block_list_pages_through_both_kinds_once(member, member_client, clock, interval):
    blocks = []
    for factory in [UserBlockFactory, PostBlockFactory, PostBlockFactory] * 2 + [UserBlockFactory]:
        blocks.append(factory(blocker=member))
        clock.shift(interval)

    listed_ids, query = [], {"limit": 2}
    while query.get("cursor", True):
        page = member_client.get("/api/v1/me/blocks", query).json()
        listed_ids += [block["id"] for block in page["results"]]
        query["cursor"] = page["nextCursor"]

    blocks.sort(key=lambda block: (block.created_at, block.id), reverse=True)
    assert listed_ids == get_ids(*blocks)


def test_block_list_has_fixed_query_count(member, member_client, django_assert_num_queries):
    UserBlockFactory.create_batch(3, blocker=member)
    PostBlockFactory.create_batch(3, blocker=member)

    with django_assert_num_queries(3):
        member_client.get("/api/v1/me/blocks")
