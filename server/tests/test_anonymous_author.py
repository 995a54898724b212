"""Searches everything that another user can get for an anonymous author's identity."""

import json

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from chat.tests.sockets import run_sync
from circles.tests.factories import CircleFactory
from common.geo import create_point
from common.tests.images import create_image_upload
from posts.tests.requests import CENTER, cast_vote, publish_post, upload_photo

AUTHOR_NAME = "Zebedee Quillfeather"
AVATAR_KEY = "0123456789abcdef0123456789abcdef"
UPLOAD_NAME = "zebedee-at-home.jpg"
AREA_QUERY = f"lat={CENTER['lat']}&lng={CENTER['lng']}&radiusKm=2"


def fetch_bodies(client, paths):
    responses = [client.get(f"/api/v1/{path}") for path in paths]
    assert {response.status_code for response in responses} == {200}
    return [response.json() for response in responses]


def publish_anonymous_alert(author, circle):
    client = create_client(author)
    post_id = publish_post(
        client, kind="alert", alertType="lost_pet", anonymous=True, circleId=circle and circle.id
    ).json()["id"]
    file = create_image_upload()
    file.name = UPLOAD_NAME
    assert upload_photo(client, post_id, file=file).status_code == 201
    return post_id


async def collect_everything(connect_socket, reader, author, circle):
    """Plays out an anonymous alert, and returns each response and frame that `reader` gets."""
    client = create_client(reader)
    reader_socket, author_socket = await connect_socket(reader), await connect_socket(author)
    await reader_socket.subscribe()
    post_id = await run_sync(publish_anonymous_alert, author, circle)
    await reader_socket.send(type="join", threadId=post_id)
    await reader_socket.send_message(post_id, "Where was he last seen?")
    message_id = (await author_socket.send_message(post_id, "By the gate"))["message"]["id"]
    writes = [
        await run_sync(cast_vote, client, post_id, "seen", **CENTER),
        await run_sync(client.post, f"/api/v1/posts/{post_id}/heart"),
        await run_sync(client.post, f"/api/v1/messages/{message_id}/report", {"reason": "spam"}),
    ]
    await run_sync(create_client(author).post, f"/api/v1/posts/{post_id}/resolve")

    paths = [
        f"posts?{AREA_QUERY}",
        f"map?{AREA_QUERY}",
        f"posts/{post_id}",
        f"posts/{post_id}/sightings",
        f"threads/{post_id}",
        f"threads/{post_id}/messages",
        "threads",
        "me/notifications",
        *([f"circles/{circle.id}/posts"] if circle else []),
    ]
    bodies = await run_sync(fetch_bodies, client, paths)
    writes.append(await run_sync(client.post, f"/api/v1/messages/{message_id}/block"))
    bodies += await run_sync(fetch_bodies, client, ["me/blocks"])
    assert all(response.status_code < 300 for response in writes)
    return [
        *bodies,
        *(response.content.decode() for response in writes),
        await reader_socket.drain(),
    ]


@pytest.mark.parametrize("is_in_circle", [False, True])
async def test_nothing_identifies_anonymous_author(connect_socket, member, is_in_circle):
    author = await run_sync(
        UserFactory, display_name=AUTHOR_NAME, avatar=f"avatars/{AVATAR_KEY}.jpg"
    )
    circle = None
    if is_in_circle:
        circle = await run_sync(
            CircleFactory, members=[author, member], point=create_point(**CENTER)
        )

    text = json.dumps(await collect_everything(connect_socket, member, author, circle))

    # The author's reply is in the history, in a frame and in the inbox.
    assert text.count("By the gate") == 3
    identifiers = [
        str(author.id),
        author.id.hex,
        AUTHOR_NAME,
        author.email,
        AVATAR_KEY,
        UPLOAD_NAME,
    ]
    assert [identifier for identifier in identifiers if identifier in text] == []
