import signal
from contextlib import ExitStack, suppress
from functools import partial
from itertools import count
from urllib.parse import urlsplit

import pytest
from django.db import connection
from django.test.utils import setup_databases, teardown_databases
from websockets.exceptions import WebSocketException

from accounts.tests.factories import UserFactory
from config.settings.base import env
from posts.tests.factories import PostFactory
from tests.multiprocess.clients import HttpClient, SocketClient
from tests.multiprocess.cluster import Cluster
from tests.multiprocess.load import WriteLoad
from tests.multiprocess.waiting import wait_until

LOG_TAIL_CHARACTERS = 3000

position_indexes = count()


@pytest.fixture(scope="session")
def database_url(django_db_blocker):
    """A database whose rows are committed, and kept from test to test."""
    name = f"test_{connection.settings_dict['NAME']}_multiprocess"
    connection.settings_dict["TEST"]["NAME"] = name
    url = urlsplit(env.str("DATABASE_URL", default=""))
    with django_db_blocker.unblock():
        databases = setup_databases(verbosity=0, interactive=False, serialized_aliases=())
        yield f"postgres://{url.netloc}/{name}?{url.query}"
        teardown_databases(databases, verbosity=0)


@pytest.fixture(scope="session")
def session_cluster(database_url, tmp_path_factory):
    cluster = Cluster(database_url=database_url, directory=tmp_path_factory.mktemp("cluster"))
    # By default, SIGTERM ends pytest without a teardown, and the processes would outlive it.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    yield cluster
    cluster.kill_processes()


@pytest.fixture(autouse=True)
def cluster(session_cluster):
    session_cluster.start_stopped_processes()
    yield session_cluster
    # pytest shows this output for a failed test only.
    for process in session_cluster.processes:
        print(f"==> {process.log_path}\n{process.read_log()[-LOG_TAIL_CHARACTERS:]}")  # noqa: T201


@pytest.fixture
def position():
    """Differs for each test, so that no test sees another's posts."""
    return {"lat": 40.0, "lng": float(next(position_indexes))}


@pytest.fixture
def thread_id(position):
    return str(PostFactory(**position).id)


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def clients(cluster, user):
    """An HTTP client of `user` for each ASGI process."""
    return [HttpClient(port, user) for port in cluster.asgi_ports]


@pytest.fixture
def open_socket(cluster):
    """`open_socket(process_index)` connects to that ASGI process, and retries as the app does."""
    with ExitStack() as exit_stack:

        def attempt_connection(port, user, thread_id):
            # A process refuses a socket once when it finds its Redis connection stale.
            with suppress(WebSocketException):
                socket = SocketClient(port, user)
                exit_stack.callback(socket.close)
                if thread_id:
                    socket.join_thread(thread_id)
                return socket
            return None

        def connect(process_index, user=None, *, joined_thread_id=None):
            port = cluster.asgi_ports[process_index]
            attempt = partial(attempt_connection, port, user or UserFactory(), joined_thread_id)
            return wait_until(attempt, f"a socket on port {port}")

        yield connect


@pytest.fixture
def load(cluster, position, thread_id):
    return WriteLoad(ports=cluster.asgi_ports, position=position, thread_id=thread_id)
