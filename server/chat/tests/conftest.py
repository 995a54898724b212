import pytest

from posts.tests.factories import PostFactory


@pytest.fixture
def post(db):
    return PostFactory()
