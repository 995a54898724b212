import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from businesses.tests.factories import BusinessFactory
from posts import signals


@pytest.fixture
def other_client(db):
    return create_client(UserFactory())


@pytest.fixture
def business(member):
    return BusinessFactory(owner=member)


@pytest.fixture
def pro_business(member, clock):
    return BusinessFactory(owner=member, pro=True)


@pytest.fixture
def record_signal():
    """`record_signal(name)` returns a list that collects the id of each signalled post."""
    connections = []

    def connect(name):
        post_ids = []

        def append_post_id(post, **kwargs):
            post_ids.append(str(post.id))

        signal = getattr(signals, name)
        signal.connect(append_post_id)
        connections.append((signal, append_post_id))
        return post_ids

    yield connect
    for signal, receiver in connections:
        signal.disconnect(receiver)


@pytest.fixture
def list_stored_files(media_root):
    return lambda: [path for path in media_root.rglob("*") if path.is_file()]
