"""Each test changes access after the socket has joined."""

import pytest

from accounts.tests.factories import UserBlockFactory, UserFactory
from businesses.services.moderation import hide_business
from businesses.tests.factories import BusinessFactory
from chat.tests.factories import create_message
from chat.tests.sockets import run_sync
from circles.models import CircleMember
from circles.tests.factories import CircleFactory
from posts.services.moderation import hide_post
from posts.tests.factories import PostBlockFactory, PostFactory


@pytest.fixture
def anonymous_post(db):
    return PostFactory(anonymous=True)


@pytest.fixture
def circle_post(member):
    circle = CircleFactory(members=[member])
    return PostFactory(circle=circle, author=circle.admin)


@pytest.fixture
def join_thread(connect_socket, member):
    async def join(post):
        socket = await connect_socket(member)
        await socket.join(post.id)
        return socket

    return join


async def test_circle_member_gets_frame(join_thread, circle_post):
    socket = await join_thread(circle_post)

    await run_sync(create_message, sender=circle_post.author, thread_id=circle_post.id)

    assert [frame["type"] for frame in await socket.drain()] == ["message:new"]


async def test_removed_member_gets_no_later_frame(join_thread, member, circle_post):
    socket = await join_thread(circle_post)
    await socket.send_message(circle_post.id)
    await CircleMember.objects.filter(user=member).adelete()

    await run_sync(create_message, sender=circle_post.author, thread_id=circle_post.id)

    assert await socket.drain() == []


async def test_removed_member_cannot_send(join_thread, member, circle_post):
    socket = await join_thread(circle_post)
    await CircleMember.objects.filter(user=member).adelete()

    assert (await socket.send_message(circle_post.id))["code"] == "not_found"


async def test_blocker_gets_no_frame_from_named_sender(join_thread, member, post):
    socket = await join_thread(post)
    block = await run_sync(UserBlockFactory, blocker=member)

    await run_sync(create_message, sender=block.blocked, thread_id=post.id)

    assert await socket.drain() == []


async def test_blocker_of_named_author_gets_no_frame_from_thread(join_thread, member, post):
    socket = await join_thread(post)
    await run_sync(UserBlockFactory, blocker=member, blocked=post.author)

    await run_sync(create_message, sender=await run_sync(UserFactory), thread_id=post.id)

    assert await socket.drain() == []


async def test_blocker_still_gets_anonymous_frame(join_thread, member, anonymous_post):
    socket = await join_thread(anonymous_post)
    await run_sync(UserBlockFactory, blocker=member, blocked=anonymous_post.author)

    await run_sync(create_message, sender=anonymous_post.author, thread_id=anonymous_post.id)

    [frame] = await socket.drain()
    assert (frame["message"]["sender"], frame["message"]["isPostAuthor"]) == (None, True)


async def test_blocker_of_anonymous_post_gets_no_frame(join_thread, member, anonymous_post):
    socket = await join_thread(anonymous_post)
    await run_sync(PostBlockFactory, blocker=member, post=anonymous_post)

    await run_sync(create_message, sender=anonymous_post.author, thread_id=anonymous_post.id)

    assert await socket.drain() == []


async def test_hiding_post_tells_readers_of_its_thread(join_thread, post):
    await run_sync(create_message, sender=post.author, thread_id=post.id)
    socket = await join_thread(post)

    await run_sync(hide_post, post_id=post.id)

    assert await socket.drain() == [{"type": "thread:changed", "threadId": str(post.id)}]


async def test_owner_of_hidden_business_cannot_reach_joined_reader(join_thread, connect_socket):
    business = await run_sync(BusinessFactory)
    post = await run_sync(PostFactory, business=business)
    reader_socket = await join_thread(post)
    owner_socket = await connect_socket(business.owner)
    await run_sync(hide_business, business_id=business.id)

    answer = await owner_socket.send_message(post.id)

    assert (answer["code"], await reader_socket.drain()) == ("thread_closed", [])
