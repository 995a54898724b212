from datetime import UTC, datetime

import pytest
import time_machine
from channels.layers import get_channel_layer
from django.core.cache import cache
from django.db import connection
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from chat.tests.sockets import SocketClient

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def django_db_setup(django_db_setup, django_db_blocker):
    """Closes the connections of finished threads, which would block dropping the test database."""
    yield
    with django_db_blocker.unblock(), connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def clear_cache():
    cache.clear()


@pytest.fixture
def clock():
    """Stops the clock. Move it with `clock.shift(timedelta)` or `clock.move_to(datetime)`."""
    with time_machine.travel(datetime(2027, 3, 10, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def member(db):
    return UserFactory()


@pytest.fixture
def guest_client(db):
    return APIClient()


@pytest.fixture
def member_client(member):
    return create_client(member)


@pytest.fixture
async def connect_socket(transactional_db):
    """`await connect_socket(user)` opens a socket to the real consumer, or a guest's for None."""
    sockets = []

    async def connect(user=None, **options):
        socket = SocketClient(user, **options)
        sockets.append(socket)
        await socket.connect()
        return socket

    yield connect
    for socket in sockets:
        await socket.disconnect()
    await get_channel_layer().flush()
