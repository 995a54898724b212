from datetime import UTC, datetime

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.services.deletion import delete_account
from accounts.tests.factories import UserFactory
from circles.services.administration import delete_circle
from circles.tests.factories import CircleFactory
from posts.tests.factories import PostFactory

pytestmark = pytest.mark.django_db

LONG_AGO = datetime(2020, 1, 1, tzinfo=UTC)


def count_account_deletion_queries(post_count):
    user = UserFactory()
    PostFactory.create_batch(post_count, author=user)
    with CaptureQueriesContext(connection) as queries:
        delete_account(user=user)
    return len(queries)


def count_circle_deletion_queries(post_count):
    circle = CircleFactory()
    PostFactory.create_batch(post_count, author=circle.admin, circle=circle, created_at=LONG_AGO)
    with CaptureQueriesContext(connection) as queries:
        delete_circle(user=circle.admin, circle_id=circle.id)
    return len(queries)


def test_delete_account_runs_no_query_for_each_post():
    assert count_account_deletion_queries(20) == count_account_deletion_queries(1)


def test_delete_circle_runs_no_query_for_each_old_post():
    assert count_circle_deletion_queries(20) == count_circle_deletion_queries(1)
