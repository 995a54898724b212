import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import UserBlockFactory, UserFactory
from chat.models import Thread
from chat.tests.factories import create_direct_thread, create_message, create_thread_request
from chat.tests.sockets import run_sync
from common.errors import ApiError

THREADS_URL = "/api/v1/threads"


@pytest.fixture
def peer(db):
    return UserFactory()


def list_threads(user):
    return create_client(user).get(THREADS_URL).json()["results"]


def get_unread_count(client):
    return client.get(f"{THREADS_URL}/unread-count").json()["unreadCount"]


def get_send_error_code(sender, thread):
    with pytest.raises(ApiError) as error:
        create_message(sender=sender, thread_id=thread.id)
    return error.value.code


def test_both_users_open_same_thread(member_client, member, peer):
    first = member_client.post(THREADS_URL, {"userId": peer.id})
    second = create_client(peer).post(THREADS_URL, {"userId": member.id})

    assert (first.status_code, second.status_code) == (201, 200)
    assert first.json()["id"] == second.json()["id"]


def test_thread_without_message_is_not_listed(member_client, peer):
    member_client.post(THREADS_URL, {"userId": peer.id})

    assert list_threads(peer) == []


def test_open_rejects_own_id(member_client, member):
    assert member_client.post(THREADS_URL, {"userId": member.id}).status_code == 400


def test_first_message_is_a_request(member, peer):
    create_thread_request(member, peer)

    assert list_threads(member)[0]["state"] == "request_sent"
    assert list_threads(peer)[0]["state"] == "request_received"


def test_request_is_limited_to_one_message(member, peer):
    thread = create_thread_request(member, peer)

    assert get_send_error_code(member, thread) == "request_pending"


def test_accepting_lets_requester_write(member_client, member, peer):
    thread = create_thread_request(peer, member)

    member_client.post(f"{THREADS_URL}/{thread.id}/accept")

    assert create_message(sender=peer, thread_id=thread.id).sequence == 2


def test_replying_accepts_request(member, peer):
    thread = create_thread_request(peer, member)

    create_message(sender=member, thread_id=thread.id)

    assert list_threads(peer)[0]["state"] == "open"


def test_requester_cannot_accept_own_request(member_client, member, peer):
    thread = create_thread_request(member, peer)

    assert member_client.post(f"{THREADS_URL}/{thread.id}/accept").status_code == 409


def test_declining_removes_request_for_recipient(member_client, member, peer):
    thread = create_thread_request(peer, member)

    member_client.post(f"{THREADS_URL}/{thread.id}/decline")

    assert (list_threads(member), get_unread_count(member_client)) == ([], 0)


def test_declined_request_still_reads_as_sent(member_client, member, peer):
    thread = create_thread_request(peer, member)

    member_client.post(f"{THREADS_URL}/{thread.id}/decline")

    assert list_threads(peer)[0]["state"] == "request_sent"
    assert get_send_error_code(peer, thread) == "request_pending"


def test_list_has_last_message_and_unread_count_newest_first(member, peer):
    thread = create_direct_thread(peer, member)
    create_thread_request(member, UserFactory(), text="Own")
    create_message(sender=peer, thread_id=thread.id, text="Latest")

    rows = [(row["lastMessage"]["text"], row["unreadCount"]) for row in list_threads(member)]

    assert rows == [("Latest", 2), ("Own", 0)]


@pytest.mark.parametrize("thread_count", [1, 10])
def test_list_query_count_is_fixed(member_client, member, django_assert_num_queries, thread_count):
    for requester in UserFactory.create_batch(thread_count):
        create_thread_request(requester, member)

    with django_assert_num_queries(4):
        member_client.get(THREADS_URL)


def test_read_receipt_leaves_later_message_unread(member_client, member, peer):
    thread = create_direct_thread(peer, member)
    create_message(sender=peer, thread_id=thread.id)

    member_client.post(f"{THREADS_URL}/{thread.id}/read", {"sequence": 1})

    assert get_unread_count(member_client) == 1


def test_read_receipt_cannot_cover_future_messages(member_client, member, peer):
    thread = create_direct_thread(peer, member)
    member_client.post(f"{THREADS_URL}/{thread.id}/read", {"sequence": 99})

    create_message(sender=peer, thread_id=thread.id)

    assert get_unread_count(member_client) == 1


def test_third_user_cannot_read_thread(member_client, peer):
    thread = create_direct_thread(peer, UserFactory())

    assert member_client.get(f"{THREADS_URL}/{thread.id}/messages").status_code == 404


def test_block_stops_messages_both_ways(member, peer):
    thread = create_direct_thread(member, peer)

    UserBlockFactory(blocker=member, blocked=peer)

    assert get_send_error_code(peer, thread) == "thread_closed"
    assert get_send_error_code(member, thread) == "not_found"


def test_blocked_user_cannot_open_thread(member_client, member, peer):
    UserBlockFactory(blocker=peer, blocked=member)

    response = member_client.post(THREADS_URL, {"userId": peer.id})

    assert response.json()["code"] == "recipient_unavailable"


def test_flag_turns_off_direct_messages(settings, member_client, member, peer):
    thread = create_direct_thread(member, peer)

    settings.DIRECT_MESSAGES_ENABLED = False

    assert member_client.get(THREADS_URL).json()["code"] == "direct_messages_disabled"
    assert member_client.post(THREADS_URL, {"userId": peer.id}).status_code == 403
    assert get_send_error_code(member, thread) == "not_found"


def test_deleting_account_erases_direct_threads(member_client, member, peer):
    create_direct_thread(peer, member)

    member_client.delete("/api/v1/me")

    assert not Thread.objects.exists()


async def test_direct_message_arrives_without_join(connect_socket, member, peer):
    socket = await connect_socket(member)

    await run_sync(create_thread_request, peer, member)

    assert [frame["type"] for frame in await socket.drain()] == ["message:new", "notification:new"]


async def test_requester_gets_no_frame_for_refusal(connect_socket, member_client, member, peer):
    thread = await run_sync(create_thread_request, peer, member)
    socket = await connect_socket(peer)

    await run_sync(member_client.post, f"{THREADS_URL}/{thread.id}/decline")

    assert await socket.drain() == []
