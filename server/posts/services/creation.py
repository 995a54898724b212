from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import LocationMode, User
from businesses.models import Business
from businesses.permissions import require_not_hidden, require_pro
from businesses.selectors import find_own_business, get_editable_business
from circles.services.locking import lock_joined_circle
from posts.choices import BalloonType, PostKind, PostStatus
from posts.constants import ALERT_LIFETIME_HOURS, BALLOON_LIFETIME_HOURS
from posts.errors import PostNotEditableError
from posts.geometry import GeoPoint
from posts.models import EventInfo, Post
from posts.services.announcements import announce_publication
from posts.services.locking import lock_own_post, require_kind
from posts.services.photos import copy_photos
from posts.services.placement import set_location
from posts.services.validation import validate_event, validate_publish_time


@transaction.atomic
def create_post(
    *,
    author: User,
    kind: str,
    text: str,
    lat: float,
    lng: float,
    loc_mode: str | None = None,
    anonymous: bool | None = None,
    balloon_type: str | None = None,
    alert_type: str | None = None,
    circle_id: UUID | None = None,
    business_id: UUID | None = None,
    duration_hours: int | None = None,
    publish_at: datetime | None = None,
    event: Mapping[str, Any] | None = None,
    idempotency_key: str = "",
) -> Post:
    """Create a post from arguments that `CreatePostSerializer` accepts.

    `PostCreationThrottle` enforces the hourly limit, not this function.
    """
    now = timezone.now()
    business = _get_posting_business(author, business_id) if business_id else None
    if publish_at is not None:
        validate_publish_time(publish_at, business, now)
    if anonymous is None:
        anonymous = author.default_anonymous and business is None and kind != PostKind.EVENT

    post = Post(
        author=author,
        business=business,
        circle=lock_joined_circle(author, circle_id) if circle_id else None,
        kind=kind,
        balloon_type=(balloon_type or BalloonType.NOTICE) if kind == PostKind.BALLOON else None,
        alert_type=alert_type,
        text=text,
        anonymous=anonymous,
        loc_mode=loc_mode or (LocationMode.APPROX if anonymous else author.default_loc_mode),
        status=PostStatus.SCHEDULED if publish_at else PostStatus.ACTIVE,
        publish_at=publish_at or now,
        created_at=now,
        idempotency_key=idempotency_key,
    )
    true_point = GeoPoint(lat=lat, lng=lng)
    if business is not None and kind == PostKind.BALLOON:
        true_point = GeoPoint.from_geos(business.point)
        post.loc_mode = LocationMode.EXACT
    set_location(post, true_point)

    if event is None:
        post.expires_at = post.publish_at + _get_lifetime(kind, duration_hours)
        post.save()
    else:
        _save_event(post, EventInfo(post=post, **event), now)
    if post.status == PostStatus.ACTIVE:
        announce_publication(post)
    return post


@transaction.atomic
def duplicate_post(*, author: User, post_id: UUID, idempotency_key: str = "") -> Post:
    """Publish a copy of one of the author's balloons, with its photos and its duration."""
    source = lock_own_post(author, post_id)
    require_pro(find_own_business(author))
    require_kind(source, PostKind.BALLOON)
    if source.status == PostStatus.HIDDEN or source.point is None:
        raise PostNotEditableError("A hidden post cannot be duplicated.")
    copy = create_post(
        author=author,
        kind=source.kind,
        text=source.text,
        lat=source.point.y,
        lng=source.point.x,
        loc_mode=source.loc_mode,
        anonymous=source.anonymous,
        balloon_type=source.balloon_type,
        circle_id=source.circle_id,
        business_id=source.business_id,
        duration_hours=(source.expires_at - source.publish_at) // timedelta(hours=1),
        idempotency_key=idempotency_key,
    )
    copy_photos(source=source, target=copy)
    return copy


def _get_posting_business(author: User, business_id: UUID) -> Business:
    business = get_editable_business(author, business_id)
    require_not_hidden(business)
    return business


def _get_lifetime(kind: str, duration_hours: int | None) -> timedelta:
    if kind == PostKind.ALERT:
        return timedelta(hours=ALERT_LIFETIME_HOURS)
    return timedelta(hours=duration_hours or BALLOON_LIFETIME_HOURS)


def _save_event(post: Post, event: EventInfo, now: datetime) -> None:
    validate_event(event, post, now)
    post.expires_at = event.ends_at
    post.save()
    event.save(force_insert=True)
