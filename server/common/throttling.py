import logging
import time
from uuid import UUID

from django.core.cache import cache
from redis import RedisError

from common.errors import RateLimitedError

logger = logging.getLogger(__name__)

SECONDS_PER_MINUTE = 60
SECONDS_PER_HOUR = 3600


def enforce_rate_limit(*, scope: str, user_id: UUID, limit: int, window_seconds: int) -> None:
    """Counts one attempt, and raises `RateLimitedError` past `limit` attempts in the window.

    The window opens with its first attempt. While Redis is down, every attempt is allowed.
    """
    now = time.time()
    window_key = f"rate-limit:{scope}:{user_id}"
    try:
        window_start = cache.get_or_set(window_key, now, window_seconds) or now
        counter_key = f"{window_key}:{window_start}"
        # The counter outlives its window, so it cannot expire between add() and incr().
        cache.add(counter_key, 0, 2 * window_seconds)
        attempt_count = cache.incr(counter_key)
    except RedisError as error:
        logger.warning("The %s rate limit is not enforced: %s", scope, error)
        return
    if attempt_count > limit:
        raise RateLimitedError(
            f"The {scope} limit is {limit} in {window_seconds} seconds.",
            retry_after_seconds=window_start + window_seconds - now,
        )
