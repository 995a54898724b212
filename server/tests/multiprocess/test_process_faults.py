from posts.models import Photo
from tests.multiprocess.assertions import (
    assert_writes_stored_once,
    create_due_post,
    wait_for_publication,
)
from tests.multiprocess.waiting import wait_until


def test_killing_asgi_process_under_load_loses_no_write(cluster, load):
    with load:
        load.wait_for_progress()
        cluster.asgi_processes[0].kill()
        load.wait_for_progress()

    assert_writes_stored_once(load, cluster.media_root)


def test_other_process_recognizes_writes_of_killed_process(
    cluster, clients, open_socket, user, position
):
    def write_on_process(process_index):
        client, socket = clients[process_index], open_socket(process_index, user)
        post_id = client.publish_post(position, idempotency_key="post")
        photo_id = client.upload_photo(post_id, idempotency_key="photo")
        return post_id, photo_id, socket.send_message(post_id, client_message_id="message")

    first_ids = write_on_process(0)
    cluster.asgi_processes[0].kill()

    assert write_on_process(1) == first_ids


def test_killing_worker_under_load_loses_no_write(cluster, load):
    with load:
        load.wait_for_progress()
        cluster.worker.kill()
        load.wait_for_progress()

    assert_writes_stored_once(load, cluster.media_root)


def test_restarted_worker_runs_jobs_that_waited(cluster, clients, position):
    cluster.worker.kill()
    post_id = clients[0].publish_post(position)
    photo_path = cluster.media_root / Photo.objects.get(id=clients[0].upload_photo(post_id)).file
    clients[0].send_request("DELETE", f"/posts/{post_id}")
    due_post = create_due_post(position)

    cluster.start_stopped_processes()

    wait_for_publication(cluster, due_post)
    wait_until(lambda: not photo_path.exists(), "the worker to delete the photo file")


def test_scheduled_post_appears_without_worker(cluster, clients, position):
    cluster.worker.kill()

    due_post = create_due_post(position)

    assert clients[0].fetch_nearby_ids(position) == [str(due_post.id)]
