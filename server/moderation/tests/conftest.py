import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from businesses.tests.factories import BusinessFactory
from chat.tests.factories import create_message
from posts.tests.factories import PostFactory


@pytest.fixture
def moderator(db):
    return UserFactory(moderator=True)


@pytest.fixture
def moderator_client(moderator):
    return create_client(moderator)


@pytest.fixture
def author(db):
    return UserFactory(display_name="Ana")


@pytest.fixture
def post(author):
    return PostFactory(author=author, text="Cheap watches")


@pytest.fixture
def message(author):
    return create_message(sender=author, thread_id=PostFactory().id, text="Cheap watches")


@pytest.fixture
def business(author):
    return BusinessFactory(owner=author, name="Cheap watches")
