"""Time rules that creating and editing a post share."""

from datetime import datetime, timedelta

from businesses.models import Business
from businesses.permissions import require_pro
from posts.constants import MAX_PLANNING_HORIZON_DAYS
from posts.errors import InvalidFieldError
from posts.models import EventInfo, Post
from posts.recurrence import WEEK


def validate_publish_time(publish_at: datetime, business: Business | None, now: datetime) -> None:
    require_pro(business)
    _validate_future_time("publishAt", publish_at, now)


def validate_event(event: EventInfo, post: Post, now: datetime) -> None:
    if event.ends_at <= event.starts_at:
        raise InvalidFieldError("event.endsAt", "before_start", "must be later than startsAt")
    _validate_future_time("event.endsAt", event.ends_at, now)
    if event.ends_at <= post.publish_at:
        raise InvalidFieldError("publishAt", "after_event_end", "must be earlier than endsAt")
    if event.repeat_weekly and post.business_id is None:
        raise InvalidFieldError("event.repeatWeekly", "business_required", "requires businessId")
    if event.repeat_weekly and event.ends_at - event.starts_at >= WEEK:
        raise InvalidFieldError(
            "event.endsAt", "longer_than_week", "must be less than 7 days after startsAt"
        )


def _validate_future_time(field_path: str, time: datetime, now: datetime) -> None:
    if time <= now:
        raise InvalidFieldError(field_path, "in_past", "must be in the future")
    if time > now + timedelta(days=MAX_PLANNING_HORIZON_DAYS):
        raise InvalidFieldError(
            field_path, "too_far_ahead", f"must be within {MAX_PLANNING_HORIZON_DAYS} days"
        )
