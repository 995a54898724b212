from datetime import UTC, datetime, timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from channels.layers import get_channel_layer
from django.db import OperationalError
from redis import ConnectionError as RedisConnectionError
from rest_framework_simplejwt.tokens import AccessToken

from chat.tests.sockets import run_sync

PONG = {"type": "pong"}


async def test_member_handshake_selects_bearer_subprotocol(connect_socket, member):
    assert (await connect_socket(member)).subprotocol == "bearer"


async def test_invalid_token_closes_socket(connect_socket):
    socket = await connect_socket(access_token="not-a-token")

    assert (await socket.receive())["code"] == "not_authenticated"
    assert await socket.receive_close_code() == 4401


async def test_unknown_host_closes_socket(settings, connect_socket):
    settings.ALLOWED_HOSTS = ["api.example.org"]

    socket = await connect_socket(host="other.example.org")

    assert (await socket.receive())["code"] == "bad_request"
    assert await socket.receive_close_code() == 4400


async def test_token_expiry_closes_idle_socket(clock, connect_socket, member):
    token = AccessToken.for_user(member)
    clock.move_to(datetime.fromtimestamp(token["exp"], UTC) - timedelta(milliseconds=1))

    socket = await connect_socket(access_token=str(token))

    assert (await socket.receive())["message"] == "The access token has expired."
    assert await socket.receive_close_code() == 4401


async def test_account_deletion_closes_socket(connect_socket, member, member_client):
    socket = await connect_socket(member)

    await run_sync(member_client.delete, "/api/v1/me")

    assert (await socket.receive())["code"] == "not_authenticated"
    assert await socket.receive_close_code() == 4401


@pytest.mark.parametrize(
    "text",
    [
        "not json",
        "[]",
        '{"type": "unknown"}',
        '{"type": "join"}',
        '{"type": "join", "threadId": 7}',
        '{"type": "area:subscribe", "lat": 91, "lng": 0, "radiusKm": 2}',
        '{"type": "area:subscribe", "lat": 0, "lng": 0, "radiusKm": 11}',
        '{"type": "message:report", "messageId": "x", "reason": "\\ud83d"}',
        pytest.param('{"type": "ping", "x": ' + "[" * 30_000 + "]" * 30_000 + "}", id="nested"),
    ],
)
async def test_malformed_frame_gets_error_and_keeps_connection(connect_socket, text):
    socket = await connect_socket()

    await socket.communicator.send_to(text_data=text)

    assert (await socket.receive())["code"] == "invalid_frame"
    assert await socket.request(type="ping") == PONG


async def test_binary_garbage_gets_error(connect_socket):
    socket = await connect_socket()

    await socket.communicator.send_to(bytes_data=b"\xff\x00")

    assert (await socket.receive())["code"] == "invalid_frame"


async def test_oversized_frame_gets_error_and_harms_no_other_socket(connect_socket, member, post):
    socket, other_socket = await connect_socket(member), await connect_socket()
    await other_socket.join(post.id)

    error = await socket.send_message(post.id, "x" * 64 * 1024)

    assert error["code"] == "payload_too_large"
    assert await other_socket.drain() == []


async def test_frame_rate_is_limited_for_one_minute(settings, clock, connect_socket):
    settings.SOCKET_FRAMES_PER_MINUTE = 1
    socket = await connect_socket()
    await socket.request(type="ping")

    assert (await socket.request(type="ping"))["code"] == "rate_limited"
    clock.shift(timedelta(minutes=1))
    assert await socket.request(type="ping") == PONG


async def test_join_of_unknown_thread_names_it_in_error(connect_socket):
    socket, thread_id = await connect_socket(), str(uuid4())

    error = await socket.request(type="join", threadId=thread_id)

    assert (error["code"], error["threadId"]) == ("not_found", thread_id)


async def test_joined_threads_are_limited(connect_socket, post):
    socket = await connect_socket()

    with patch("chat.websocket.consumer.MAX_JOINED_THREADS", 0):
        error = await socket.request(type="join", threadId=post.id)

    assert error["code"] == "too_many_threads"


async def test_send_recovers_after_database_failure(connect_socket, member, post):
    socket = await connect_socket(member)

    with patch("chat.websocket.commands.send_message", side_effect=OperationalError):
        error = await socket.send_message(post.id, client_message_id="a")
    echo = await socket.send_message(post.id, client_message_id="a")

    assert (error["code"], echo["type"]) == ("service_unavailable", "message:new")


async def test_send_is_acknowledged_while_redis_is_down(connect_socket, member, post):
    socket = await connect_socket(member)

    with patch.object(get_channel_layer(), "group_send", side_effect=RedisConnectionError):
        echo = await socket.send_message(post.id)

    assert echo["type"] == "message:new"


async def test_join_closes_socket_while_redis_is_down(connect_socket, post):
    socket = await connect_socket()

    with patch.object(get_channel_layer(), "group_add", side_effect=RedisConnectionError):
        await socket.send(type="join", threadId=post.id)
        close_code = await socket.receive_close_code()

    assert close_code == 1013


async def test_disconnect_leaves_every_group(connect_socket, member, post):
    socket = await connect_socket(member)
    await socket.join(post.id)
    await socket.subscribe()

    await socket.disconnect()

    assert get_channel_layer().groups == {}
