import signal

import pytest

from posts.models import Photo
from tests.multiprocess.assertions import (
    assert_writes_stored_once,
    create_due_post,
    wait_for_broadcast,
    wait_for_publication,
)
from tests.multiprocess.waiting import wait_until


@pytest.fixture(params=[signal.SIGKILL, signal.SIGSTOP], ids=["refusing", "unresponsive"])
def redis_outage(cluster, request):
    cluster.redis.send_signal(request.param)
    yield
    cluster.redis.kill()


def restart_redis(cluster):
    cluster.redis.kill()
    cluster.redis.start()
    cluster.redis.wait_until_ready()


def test_restarting_redis_under_load_loses_no_write(cluster, load):
    with load:
        load.wait_for_progress()
        cluster.redis.kill()
        load.wait_for_progress()
        restart_redis(cluster)
        load.wait_for_progress()

    assert_writes_stored_once(load, cluster.media_root)


def test_open_socket_receives_messages_after_restart(cluster, open_socket, thread_id):
    sender_socket, reader_socket = open_socket(0), open_socket(1, joined_thread_id=thread_id)

    restart_redis(cluster)

    frame = wait_for_broadcast(
        reader_socket, "message:new", lambda: sender_socket.send_message(thread_id)
    )
    assert frame["message"]["threadId"] == thread_id


def test_periodic_jobs_resume_after_outage(cluster, position):
    wait_for_publication(cluster, create_due_post(position))
    log_length = len(cluster.beat.read_log())
    cluster.redis.kill()
    wait_until(lambda: "ERROR" in cluster.beat.read_log()[log_length:], "beat to lose its broker")
    due_post = create_due_post(position)

    restart_redis(cluster)

    wait_for_publication(cluster, due_post)


@pytest.mark.usefixtures("redis_outage")
def test_posting_and_browsing_work_during_outage(clients, position):
    post_id = clients[0].publish_post(position)
    photo_id = clients[0].upload_photo(post_id)

    assert clients[1].fetch_nearby_ids(position) == [post_id]
    assert post_id in clients[1].send_request("GET", "/map", params=position).text
    assert clients[1].send_request("GET", f"/photos/{photo_id}").content


@pytest.mark.usefixtures("redis_outage")
def test_deleting_post_erases_photo_file_during_outage(cluster, clients, position):
    post_id = clients[0].publish_post(position)
    photo_path = cluster.media_root / Photo.objects.get(id=clients[0].upload_photo(post_id)).file

    clients[0].send_request("DELETE", f"/posts/{post_id}")

    assert not photo_path.exists()
