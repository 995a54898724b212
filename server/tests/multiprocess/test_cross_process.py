from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from accounts.tests.factories import UserFactory
from chat.models import Message
from tests.multiprocess.assertions import create_due_post, wait_for_broadcast
from tests.multiprocess.clients import HttpClient, SocketClient
from tests.multiprocess.waiting import TIMEOUT_SECONDS

CONCURRENT_CLIENT_COUNT = 200


def test_message_reaches_reader_on_other_process(open_socket, user, thread_id):
    sender_socket, reader_socket = open_socket(0, user), open_socket(1, joined_thread_id=thread_id)

    frame = wait_for_broadcast(
        reader_socket, "message:new", lambda: sender_socket.send_message(thread_id)
    )

    assert Message.objects.get(id=frame["message"]["id"]).sender == user


def test_post_reaches_map_on_other_process(open_socket, clients, position):
    socket = open_socket(1)
    socket.subscribe_to_area(position)

    frame = wait_for_broadcast(socket, "area:changed", lambda: clients[0].publish_post(position))

    assert frame == {"type": "area:changed"}


def test_post_published_by_worker_reaches_map(open_socket, position):
    socket = open_socket(0)
    socket.subscribe_to_area(position)

    frame = wait_for_broadcast(socket, "area:changed", lambda: create_due_post(position))

    assert frame == {"type": "area:changed"}


def test_photo_is_served_by_other_process(clients, position):
    photo_id = clients[0].upload_photo(clients[0].publish_post(position))

    response = clients[1].send_request("GET", f"/photos/{photo_id}")

    assert response.headers["Content-Type"] == "image/jpeg"


def test_concurrent_clients_get_no_server_error(cluster, position, thread_id):
    users = UserFactory.create_batch(CONCURRENT_CLIENT_COUNT)
    barrier = Barrier(CONCURRENT_CLIENT_COUNT, timeout=TIMEOUT_SECONDS)

    def use_app(user_index):
        port = cluster.asgi_ports[user_index % len(cluster.asgi_ports)]
        client = HttpClient(port, users[user_index])
        barrier.wait()
        client.send_request("GET", "/map", params=position)
        client.upload_photo(client.publish_post(position))
        client.fetch_nearby_ids(position)
        socket = SocketClient(port, users[user_index])
        message_id = socket.send_message(thread_id)
        socket.close()
        return message_id

    with ThreadPoolExecutor(CONCURRENT_CLIENT_COUNT) as executor:
        message_ids = set(executor.map(use_app, range(CONCURRENT_CLIENT_COUNT)))

    assert len(message_ids) == CONCURRENT_CLIENT_COUNT
