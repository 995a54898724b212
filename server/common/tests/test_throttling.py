from contextlib import suppress
from datetime import timedelta
from uuid import UUID

import pytest

from common.errors import RateLimitedError
from common.throttling import enforce_rate_limit

pytestmark = pytest.mark.usefixtures("clock")

USER_ID = UUID(int=1)


def count_allowed_attempts(attempt_count, user_id=USER_ID):
    allowed_count = 0
    for _ in range(attempt_count):
        with suppress(RateLimitedError):
            enforce_rate_limit(scope="test", user_id=user_id, limit=3, window_seconds=60)
            allowed_count += 1
    return allowed_count


def test_allows_exactly_the_limit():
    assert count_allowed_attempts(5) == 3


def test_counts_each_user_separately():
    count_allowed_attempts(3)

    assert count_allowed_attempts(3, user_id=UUID(int=2)) == 3


def test_allows_attempts_again_after_window(clock):
    count_allowed_attempts(5)
    clock.shift(timedelta(seconds=60))

    assert count_allowed_attempts(5) == 3


def test_error_gives_remaining_seconds(clock):
    count_allowed_attempts(3)
    clock.shift(timedelta(seconds=20))

    with pytest.raises(RateLimitedError) as exception_info:
        enforce_rate_limit(scope="test", user_id=USER_ID, limit=3, window_seconds=60)

    assert exception_info.value.retry_after_seconds == 40
