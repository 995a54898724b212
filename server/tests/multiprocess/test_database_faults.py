from tests.multiprocess.assertions import (
    assert_writes_stored_once,
    create_due_post,
    wait_for_publication,
)

DROP_COUNT = 3


def test_dropping_connections_under_load_loses_no_write(cluster, load):
    with load:
        for _ in range(DROP_COUNT):
            load.wait_for_progress()
            assert cluster.drop_database_connections() > 0
        load.wait_for_progress()

    assert_writes_stored_once(load, cluster.media_root)


def test_first_request_succeeds_after_idle_connections_drop(cluster, load, clients, position):
    with load:
        load.wait_for_progress()

    cluster.drop_database_connections()

    assert all(client.fetch_nearby_ids(position) for client in clients)


def test_periodic_jobs_resume_after_connections_drop(cluster, position):
    wait_for_publication(cluster, create_due_post(position))

    cluster.drop_database_connections()

    wait_for_publication(cluster, create_due_post(position))
