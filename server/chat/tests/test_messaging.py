import asyncio
from datetime import timedelta

import pytest

from accounts.tests.factories import UserFactory
from chat.models import Message
from chat.services.moderation import hide_message, restore_message
from chat.signals import message_reported
from chat.tests.factories import create_message
from chat.tests.sockets import run_sync


@pytest.fixture
async def sender_socket(connect_socket, member, post):
    socket = await connect_socket(member)
    await socket.join(post.id)
    return socket


@pytest.fixture
async def reader_socket(connect_socket, post):
    socket = await connect_socket()
    await socket.join(post.id)
    return socket


async def test_send_echoes_message_to_sender_once(sender_socket, member, post):
    echo = await sender_socket.send_message(post.id, "Hi", client_message_id="first")

    stored = await Message.objects.aget()
    assert echo["message"] | {"createdAt": None} == {
        "id": str(stored.id),
        "threadId": str(post.id),
        "sequence": 1,
        "clientMessageId": "first",
        "text": "Hi",
        "createdAt": None,
        "sender": {"id": str(member.id), "displayName": member.display_name, "avatarUrl": None},
        "isPostAuthor": False,
        "isOwn": True,
    }
    assert await sender_socket.drain() == []


async def test_send_reaches_joined_guest_without_client_id(sender_socket, reader_socket, post):
    await sender_socket.send_message(post.id, "Hi")

    [frame] = await reader_socket.drain()
    message = frame["message"]
    assert (message["text"], message["isOwn"], message["clientMessageId"]) == ("Hi", False, None)


async def test_send_reaches_other_device_of_sender(connect_socket, sender_socket, member, post):
    other_device = await connect_socket(member)
    await other_device.join(post.id)

    await sender_socket.send_message(post.id)

    [frame] = await other_device.drain()
    assert frame["message"]["isOwn"] is True


async def test_leave_stops_frames(sender_socket, reader_socket, post):
    await reader_socket.send(type="leave", threadId=post.id)
    await reader_socket.request(type="ping")

    await sender_socket.send_message(post.id)

    assert await reader_socket.drain() == []


async def test_resend_after_lost_echo_stores_and_broadcasts_once(
    connect_socket, sender_socket, reader_socket, member, post
):
    await sender_socket.send(type="message:send", threadId=post.id, clientMessageId="a", text="Hi")
    first_frame = await reader_socket.receive()
    await sender_socket.disconnect()

    new_socket = await connect_socket(member)
    echo = await new_socket.send_message(post.id, "Hi", client_message_id="a")

    await post.arefresh_from_db()
    assert echo["message"]["id"] == first_frame["message"]["id"]
    assert await reader_socket.drain() == []
    assert (await Message.objects.acount(), post.reply_count) == (1, 1)


async def test_resend_is_acknowledged_after_post_expires(clock, sender_socket, post):
    await sender_socket.send_message(post.id, client_message_id="a")
    clock.shift(timedelta(days=2))

    echo = await sender_socket.send_message(post.id, client_message_id="a")

    assert echo["type"] == "message:new"


async def test_two_senders_may_use_same_client_id(connect_socket, sender_socket, post):
    author_socket = await connect_socket(post.author)
    await sender_socket.send_message(post.id, "First", client_message_id="a")

    await author_socket.send_message(post.id, "Second", client_message_id="a")

    assert await Message.objects.acount() == 2


async def test_concurrent_sends_get_consecutive_sequences(connect_socket, post):
    senders = await run_sync(UserFactory.create_batch, 12)
    sockets = [await connect_socket(sender) for sender in senders]

    echoes = await asyncio.gather(*(socket.send_message(post.id) for socket in sockets))

    assert sorted(echo["message"]["sequence"] for echo in echoes) == list(range(1, 13))


async def test_concurrent_repeats_store_one_message(connect_socket, member, post):
    sockets = [await connect_socket(member) for _ in range(4)]

    echoes = await asyncio.gather(*(socket.send_message(post.id, "Hi", "a") for socket in sockets))

    assert len({echo["message"]["id"] for echo in echoes}) == 1


@pytest.mark.parametrize("text", ["😀" * 1000, "<script>%'\nשלום"])
async def test_send_keeps_text_as_typed_after_trimming(sender_socket, post, text):
    echo = await sender_socket.send_message(post.id, f"  {text}\n")

    assert echo["message"]["text"] == text


@pytest.mark.parametrize(
    ("text", "field_code"),
    [("😀" * 1001, "max_length"), ("   ", "blank"), ("a\0b", "null_characters_not_allowed")],
    ids=["too long", "blank", "null character"],
)
async def test_send_rejects_invalid_text(sender_socket, post, text, field_code):
    error = await sender_socket.send_message(post.id, text, client_message_id="a")

    assert (error["fields"], error["clientMessageId"]) == ({"text": [field_code]}, "a")


async def test_send_rejects_message_over_rate_limit(settings, clock, sender_socket, post):
    settings.MESSAGES_PER_MINUTE = 1
    await sender_socket.send_message(post.id, "First")

    error = await sender_socket.send_message(post.id, "Second")

    assert (error["code"], error["retryAfterSeconds"]) == ("rate_limited", 60)
    assert await Message.objects.acount() == 1


async def test_send_rejects_guest(reader_socket, post):
    assert (await reader_socket.send_message(post.id))["code"] == "not_authenticated"


async def test_send_rejects_suspended_user(connect_socket, post):
    socket = await connect_socket(await run_sync(UserFactory, suspended=True))

    assert (await socket.send_message(post.id))["code"] == "account_suspended"


async def test_send_rejects_expired_post(clock, sender_socket, post):
    await sender_socket.send_message(post.id, "In time")
    clock.shift(timedelta(days=2))

    assert (await sender_socket.send_message(post.id, "Too late"))["code"] == "thread_closed"


async def test_hide_message_tells_readers_and_lowers_count(reader_socket, member, post):
    message = await run_sync(create_message, sender=member, thread_id=post.id)
    await reader_socket.drain()

    await run_sync(hide_message, message_id=message.id)
    await run_sync(hide_message, message_id=message.id)

    await post.arefresh_from_db()
    assert await reader_socket.drain() == [
        {"type": "message:hidden", "messageId": str(message.id), "threadId": str(post.id)}
    ]
    assert post.reply_count == 0


async def test_restore_message_tells_readers_and_raises_count(reader_socket, member, post):
    message = await run_sync(create_message, sender=member, thread_id=post.id)
    await run_sync(hide_message, message_id=message.id)
    await reader_socket.drain()

    await run_sync(restore_message, message_id=message.id)

    await post.arefresh_from_db()
    assert await reader_socket.drain() == [{"type": "thread:changed", "threadId": str(post.id)}]
    assert post.reply_count == 1


async def test_report_sends_signal_and_acknowledges(connect_socket, member, post):
    message = await run_sync(create_message, sender=post.author, thread_id=post.id)
    socket = await connect_socket(member)
    reports = []

    def record_report(message, reporter, reason, **kwargs):
        reports.append((message, reporter, reason))

    message_reported.connect(record_report)
    answer = await socket.request(type="message:report", messageId=message.id, reason="spam")

    assert answer == {"type": "message:reported", "messageId": str(message.id)}
    assert reports == [(message, member, "spam")]
