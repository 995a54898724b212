import pytest

from accounts.models import User
from accounts.tests.factories import UserFactory
from common.errors import ValidationFailedError
from common.pagination import encode_cursor, paginate_by_time

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("newest_first", [True, False])
def test_pages_return_each_row_with_equal_time_once(clock, newest_first):
    expected_ids = sorted((user.id for user in UserFactory.create_batch(4)), reverse=newest_first)
    options = {"queryset": User.objects.all(), "limit": 2, "newest_first": newest_first}

    first_page, cursor = paginate_by_time(cursor=None, **options)
    last_page, last_cursor = paginate_by_time(cursor=cursor, **options)

    assert [user.id for user in first_page + last_page] == expected_ids
    assert last_cursor is None


@pytest.mark.parametrize("cursor", ["x", "é", encode_cursor(["yesterday", 1])])
def test_invalid_cursor_is_rejected(cursor):
    with pytest.raises(ValidationFailedError):
        paginate_by_time(User.objects.all(), cursor=cursor, limit=2)
