from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from posts.choices import PostKind, PostStatus
from posts.errors import InvalidFieldError
from posts.models import EventInfo, Post
from posts.services.announcements import announce_change
from posts.services.locking import lock_editable_post, require_kind
from posts.services.validation import validate_event, validate_publish_time
from posts.signals import event_rescheduled


@transaction.atomic
def update_post(
    *,
    author: User,
    post_id: UUID,
    event: Mapping[str, Any] | None = None,
    publish_at: datetime | None = None,
    duration_hours: int | None = None,
    **content: Any,
) -> None:
    """Apply the arguments that `UpdatePostSerializer` accepts.

    `content` holds `text`, `balloon_type` and `cover_photo_id`.
    """
    now = timezone.now()
    post = lock_editable_post(author, post_id)
    _validate_content(post, content)
    changed_fields = _assign_changes(post, content)
    changed_fields |= _reschedule(post, publish_at, duration_hours, now)
    if event is not None or (post.kind == PostKind.EVENT and "publish_at" in changed_fields):
        changed_fields |= _update_event(post, event or {}, now)
    if changed_fields:
        save_edit(post)


def save_edit(post: Post) -> None:
    """Save a locked post, and mark it as edited if others could have seen it before."""
    now = timezone.now()
    if post.is_live(now):
        post.edited_at = now
    post.save()
    announce_change(post)


def _validate_content(post: Post, content: Mapping[str, Any]) -> None:
    if "balloon_type" in content:
        require_kind(post, PostKind.BALLOON)
    cover_photo_id = content.get("cover_photo_id")
    if cover_photo_id and not post.photos.filter(id=cover_photo_id).exists():
        raise InvalidFieldError("coverPhotoId", "invalid", "must be a photo of this post")


def _reschedule(
    post: Post, publish_at: datetime | None, duration_hours: int | None, now: datetime
) -> set[str]:
    if duration_hours and (post.kind != PostKind.BALLOON or post.business_id is None):
        raise InvalidFieldError("durationHours", "not_allowed", "applies to business balloons only")
    lifetime = post.expires_at - post.publish_at
    changes = {"publish_at": publish_at or post.publish_at}
    if post.kind == PostKind.BALLOON:
        lifetime = timedelta(hours=duration_hours) if duration_hours else lifetime
        changes["expires_at"] = changes["publish_at"] + lifetime

    is_scheduled = post.get_status(now) == PostStatus.SCHEDULED
    changed_fields = _assign_changes(post, changes)
    if changed_fields and not is_scheduled:
        field_path = "publishAt" if "publish_at" in changed_fields else "durationHours"
        raise InvalidFieldError(field_path, "already_published", "is fixed after publication")
    if "publish_at" in changed_fields:
        validate_publish_time(post.publish_at, post.business, now)
    return changed_fields


def _update_event(post: Post, changes: Mapping[str, Any], now: datetime) -> set[str]:
    require_kind(post, PostKind.EVENT)
    event = post.event
    changed_fields = _assign_changes(event, changes)
    validate_event(event, post, now)
    if changed_fields & {"starts_at", "ends_at", "time_zone"}:
        event.anchor_starts_at = event.anchor_ends_at = None
    event.save()
    post.expires_at = event.ends_at
    if changed_fields & {"starts_at", "ends_at"}:
        event_rescheduled.send(Post, post=post)
    return changed_fields


def _assign_changes(instance: Post | EventInfo, values: Mapping[str, Any]) -> set[str]:
    """Assign `values` and return the names of the fields that differed."""
    changed_fields = {name for name, value in values.items() if getattr(instance, name) != value}
    for name in changed_fields:
        setattr(instance, name, values[name])
    return changed_fields
