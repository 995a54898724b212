"""Neither kind of block may reveal which named user wrote an anonymous post."""

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import UserBlockFactory, UserFactory
from chat.tests.factories import create_message
from chat.tests.sockets import run_sync
from posts.tests.factories import PhotoFactory, PostFactory
from posts.tests.requests import fetch_map, fetch_nearby_page, fetch_post, get_post_url

pytestmark = pytest.mark.django_db


@pytest.fixture
def author():
    return UserFactory(display_name="Wilhelmina")


@pytest.fixture
def anonymous_post(author, member):
    post = PostFactory(author=author, anonymous=True)
    PhotoFactory(post=post)
    create_message(sender=member, thread_id=post.id)
    create_message(sender=author, thread_id=post.id)
    return post


def fetch_views(client, post):
    """Returns everything that the viewer can read about `post`."""
    return {
        "detail": fetch_post(client, post.id),
        "list": [
            item for item in fetch_nearby_page(client)["results"] if item["id"] == str(post.id)
        ],
        "map": [item for item in fetch_map(client)["markers"] if item["id"] == str(post.id)],
        "thread": client.get(f"/api/v1/threads/{post.id}").json(),
        "messages": client.get(f"/api/v1/threads/{post.id}/messages").json(),
    }


def test_blocking_named_user_leaves_anonymous_post_unchanged(member_client, author, anonymous_post):
    expected_views = fetch_views(member_client, anonymous_post)

    member_client.post(f"/api/v1/users/{author.id}/block")

    assert fetch_views(member_client, anonymous_post) == expected_views


def test_blocking_named_user_leaves_anonymous_reply_in_inbox(member_client, author, anonymous_post):
    expected_inbox = member_client.get("/api/v1/me/notifications").json()

    member_client.post(f"/api/v1/users/{author.id}/block")

    assert member_client.get("/api/v1/me/notifications").json() == expected_inbox


def test_blocking_named_user_leaves_heat_spot_count(member_client, author):
    PostFactory.create_batch(5, author=author, anonymous=True)

    member_client.post(f"/api/v1/users/{author.id}/block")

    assert [heat_spot["count"] for heat_spot in fetch_map(member_client)["heatSpots"]] == [5]


async def test_blocking_named_user_leaves_anonymous_frames(
    connect_socket, member, author, anonymous_post
):
    await run_sync(UserBlockFactory, blocker=member, blocked=author)
    socket = await connect_socket(member)
    await socket.join(anonymous_post.id)

    await run_sync(create_message, sender=author, thread_id=anonymous_post.id)

    assert "message:new" in [frame["type"] for frame in await socket.drain()]


async def test_being_blocked_does_not_stop_replies_to_anonymous_post(
    connect_socket, member, author, anonymous_post
):
    await run_sync(UserBlockFactory, blocker=author, blocked=member)
    socket = await connect_socket(member)

    assert (await socket.send_message(anonymous_post.id))["type"] == "message:new"


@pytest.fixture(params=["post", "message"])
def block_url(request, author, anonymous_post):
    """The URL that blocks through the anonymous post, or through its author's reply."""
    if request.param == "post":
        return get_post_url(anonymous_post.id, "block")
    return f"/api/v1/messages/{author.messages.get().id}/block"


@pytest.mark.parametrize("is_anonymous", [False, True])
def test_anonymous_block_leaves_other_posts_unchanged(
    member_client, author, block_url, is_anonymous
):
    other_post = PostFactory(author=author, anonymous=is_anonymous)
    create_message(sender=author, thread_id=other_post.id)
    expected_views = fetch_views(member_client, other_post)

    member_client.post(block_url)

    assert fetch_views(member_client, other_post) == expected_views


def test_anonymous_block_leaves_direct_messages_open(member_client, author, block_url):
    member_client.post(block_url)

    assert member_client.post("/api/v1/threads", {"userId": author.id}).status_code == 201


def test_anonymous_block_leaves_author_able_to_message(member, member_client, author, block_url):
    member_client.post(block_url)

    assert create_client(author).post("/api/v1/threads", {"userId": member.id}).status_code == 201


def test_anonymous_block_responses_name_nobody(member_client, author, block_url):
    text = member_client.post(block_url).text + member_client.get("/api/v1/me/blocks").text

    assert text.count('"user":null') == 2
    assert str(author.id) not in text
    assert author.display_name not in text


def test_anonymous_block_does_not_merge_with_named_block(member_client, author, block_url):
    member_client.post(f"/api/v1/users/{author.id}/block")

    member_client.post(block_url)

    assert len(member_client.get("/api/v1/me/blocks").json()["results"]) == 2
