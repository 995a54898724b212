"""What each role receives for each client frame, and which roles each server frame reaches."""

from typing import get_args

import pytest

from chat.frames import ClientFrame, ServerFrame
from chat.services.moderation import hide_message, restore_message
from chat.tests.factories import create_message
from chat.tests.sockets import run_sync
from circles.services.membership import remove_member
from circles.tests.factories import CircleMemberFactory
from posts.services.creation import create_post
from posts.tests.requests import CENTER
from tests.access.scenario import ROLES

SILENCE = None
UNAUTHENTICATED, NOT_FOUND, SUSPENDED = "not_authenticated", "not_found", "account_suspended"
JOINED, ECHO, REPORTED = "joined", "message:new", "message:reported"

# (frame type, attribute of the scenario that it addresses): the answer to each of ROLES.
ANSWERS = {
    ("join", "post"): (NOT_FOUND, NOT_FOUND, JOINED, NOT_FOUND, JOINED, JOINED, NOT_FOUND),
    ("join", "public_post"): (JOINED,) * 7,
    ("join", "direct_thread"): (
        NOT_FOUND,
        NOT_FOUND,
        JOINED,
        NOT_FOUND,
        JOINED,
        NOT_FOUND,
        NOT_FOUND,
    ),
    ("leave", "post"): (SILENCE,) * 7,
    ("message:send", "post"): (
        UNAUTHENTICATED,
        NOT_FOUND,
        ECHO,
        NOT_FOUND,
        ECHO,
        SUSPENDED,
        NOT_FOUND,
    ),
    ("message:send", "public_post"): (UNAUTHENTICATED, ECHO, ECHO, ECHO, ECHO, SUSPENDED, ECHO),
    ("message:report", "message"): (
        UNAUTHENTICATED,
        NOT_FOUND,
        REPORTED,
        NOT_FOUND,
        "cannot_report_self",
        SUSPENDED,
        NOT_FOUND,
    ),
    ("area:subscribe", "circle"): (SILENCE,) * 7,
    ("ping", "circle"): ("pong",) * 7,
}


def build_frame(frame_type, resource):
    fields = {
        "join": {"threadId": resource.id},
        "leave": {"threadId": resource.id},
        "message:send": {"threadId": resource.id, "clientMessageId": "first", "text": "Hello"},
        "message:report": {"messageId": resource.id, "reason": "spam"},
        "area:subscribe": {**CENTER, "radiusKm": 2},
        "ping": {},
    }
    return {"type": frame_type, **fields[frame_type]}


def reply_in_circle(scenario):
    create_message(sender=scenario.peer, thread_id=scenario.post.id)


def publish_in_circle(scenario):
    create_post(
        author=scenario.peer, kind="balloon", text="Hello", circle_id=scenario.circle.id, **CENTER
    )


def hide_reply(scenario):
    hide_message(message_id=scenario.message.id)


def hide_and_restore_reply(scenario):
    hide_reply(scenario)
    restore_message(message_id=scenario.message.id)


CIRCLE_MEMBERS = {"member", "owner", "suspended"}

# Frame type: (a change in the circle that causes it, the roles that receive it).
BROADCASTS = {
    "message:new": (reply_in_circle, CIRCLE_MEMBERS),
    "message:hidden": (hide_reply, CIRCLE_MEMBERS),
    "thread:changed": (hide_and_restore_reply, CIRCLE_MEMBERS),
    "area:changed": (publish_in_circle, CIRCLE_MEMBERS),
    "notification:new": (publish_in_circle, CIRCLE_MEMBERS),
}


def get_frame_types(union):
    return {frame.__struct_config__.tag for frame in get_args(union)}


def test_every_client_frame_has_row():
    assert {frame_type for frame_type, _ in ANSWERS} == get_frame_types(ClientFrame)


def test_every_server_frame_has_row():
    answers = {answer for row in ANSWERS.values() for answer in row}

    assert get_frame_types(ServerFrame) - answers - set(BROADCASTS) == {"error"}


async def request_answer(socket, frame):
    """Frames are handled in order, so the answer to a trailing ping ends the exchange."""
    await socket.send(**frame)
    answer = await socket.request(type="ping")
    if answer["type"] == "pong" and frame["type"] != "ping":
        return SILENCE
    return answer.get("code", answer["type"])


@pytest.mark.parametrize(("frame_type", "resource_name"), ANSWERS)
async def test_roles_receive_answer(connect_socket, scenario, frame_type, resource_name):
    frame = build_frame(frame_type, await run_sync(getattr, scenario, resource_name))

    answers = {
        role: await request_answer(await connect_socket(getattr(scenario, role)), frame)
        for role in ROLES
    }

    assert answers == dict(zip(ROLES, ANSWERS[frame_type, resource_name], strict=True))


@pytest.fixture
async def listening_sockets(connect_socket, scenario):
    """Each role tries to follow the circle's area and thread. One is removed only afterwards."""
    removed_member, circle = scenario.removed_member, scenario.circle
    await run_sync(CircleMemberFactory, circle=circle, user=removed_member)
    message = await run_sync(getattr, scenario, "message")
    sockets = {role: await connect_socket(getattr(scenario, role)) for role in ROLES}
    for socket in sockets.values():
        await socket.subscribe()
        await socket.request(type="join", threadId=message.thread_id)
    await run_sync(
        remove_member, user=scenario.owner, circle_id=circle.id, member_id=removed_member.id
    )
    for socket in sockets.values():
        await socket.drain()
    return sockets


@pytest.mark.parametrize("frame_type", BROADCASTS)
async def test_broadcast_reaches_roles(listening_sockets, scenario, frame_type):
    change_circle, expected_roles = BROADCASTS[frame_type]

    await run_sync(change_circle, scenario)

    receiving_roles = {
        role
        for role, socket in listening_sockets.items()
        if frame_type in [frame["type"] for frame in await socket.drain()]
    }
    assert receiving_roles == expected_roles


@pytest.mark.parametrize("role", sorted(set(ROLES) - CIRCLE_MEMBERS))
async def test_outsider_receives_no_frame_at_all(listening_sockets, scenario, role):
    for change_circle, _ in BROADCASTS.values():
        await run_sync(change_circle, scenario)

    assert await listening_sockets[role].drain() == []
