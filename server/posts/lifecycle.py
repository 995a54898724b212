"""Time rules of a post, as pure functions of a model instance or a selected row."""

from datetime import datetime, timedelta
from typing import Protocol

from posts.choices import LIVE_STATUSES, LOST_ALERT_TYPES, PostStatus
from posts.constants import ALERT_LIFETIME_HOURS, MAX_RENEWED_ALERT_LIFETIME_DAYS


class PostTimeline(Protocol):
    @property
    def status(self) -> str: ...
    @property
    def publish_at(self) -> datetime: ...
    @property
    def expires_at(self) -> datetime: ...


class AlertTimeline(PostTimeline, Protocol):
    @property
    def alert_type(self) -> str | None: ...
    @property
    def resolved_at(self) -> datetime | None: ...


def get_effective_status(post: PostTimeline, now: datetime) -> PostStatus:
    """Return the status at `now`, which the stored one trails until a periodic job runs."""
    if post.expires_at <= now and post.status in LIVE_STATUSES:
        return PostStatus.EXPIRED
    if post.status == PostStatus.SCHEDULED and post.publish_at <= now:
        return PostStatus.ACTIVE
    return PostStatus(post.status)


def get_renewed_expiry(alert: AlertTimeline, now: datetime) -> datetime | None:
    """Return `expires_at` after one renewal, or None if the alert cannot be renewed."""
    if alert.alert_type not in LOST_ALERT_TYPES or alert.resolved_at is not None:
        return None
    if alert.status not in (PostStatus.ACTIVE, PostStatus.EXPIRED):
        return None
    renewal_start = max(alert.expires_at, now)
    latest_expiry = alert.publish_at + timedelta(days=MAX_RENEWED_ALERT_LIFETIME_DAYS)
    if renewal_start >= latest_expiry:
        return None
    return min(renewal_start + timedelta(hours=ALERT_LIFETIME_HOURS), latest_expiry)
