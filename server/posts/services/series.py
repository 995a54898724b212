"""Weekly events."""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from accounts.models import User
from circles.models import CircleMember
from posts.choices import PostKind, PostStatus
from posts.models import EventInfo, Post
from posts.models.event import IS_SERIES_HEAD
from posts.recurrence import Occurrence, get_next_occurrence
from posts.services.announcements import announce_change, announce_publication
from posts.services.locking import lock_own_post, require_kind
from posts.services.photos import copy_photos


def continue_ended_series() -> None:
    """Give each series whose latest occurrence has ended its next one."""
    for post_id in _get_ended_heads(timezone.now()).values_list("post_id", flat=True):
        _continue_series(post_id)


@transaction.atomic
def end_series(*, author: User, post_id: UUID) -> None:
    """Stop the series that the post belongs to. Its upcoming occurrence still takes place."""
    post = lock_own_post(author, post_id)
    require_kind(post, PostKind.EVENT)
    repeating = EventInfo.objects.filter(series_id=post.event.series_id, repeat_weekly=True)
    # An UPDATE that waited for the job does not see the occurrence that the job created.
    while repeating.update(repeat_weekly=False):
        announce_change(post)


def _get_ended_heads(now: datetime) -> QuerySet[EventInfo]:
    """Leave out series whose owner may not post at present. They resume when that changes."""
    membership = CircleMember.objects.filter(
        circle=OuterRef("post__circle"), user=OuterRef("post__author")
    )
    return EventInfo.objects.filter(
        IS_SERIES_HEAD,
        Q(post__circle=None) | Exists(membership),
        ends_at__lte=now,
        post__author__suspended_at=None,
        post__business__hidden_at=None,
    ).exclude(post__status=PostStatus.HIDDEN)


@transaction.atomic
def _continue_series(post_id: UUID) -> None:
    now = timezone.now()
    head = (
        _get_ended_heads(now)
        .select_related("post")
        .select_for_update(no_key=True, of=["self", "post"], skip_locked=True)
        .filter(post_id=post_id)
        .first()
    )
    if head is None:
        return
    head.has_successor = True
    head.save(update_fields=["has_successor"])

    anchor = Occurrence(
        head.anchor_starts_at or head.starts_at, head.anchor_ends_at or head.ends_at
    )
    occurrence = get_next_occurrence(anchor, time_zone=head.time_zone, after=now)
    successor = _create_successor_post(head.post, expires_at=occurrence.ends_at, now=now)
    EventInfo.objects.create(
        post=successor,
        title=head.title,
        category=head.category,
        starts_at=occurrence.starts_at,
        ends_at=occurrence.ends_at,
        time_zone=head.time_zone,
        cost=head.cost,
        repeat_weekly=True,
        series_id=head.series_id,
        anchor_starts_at=anchor.starts_at,
        anchor_ends_at=anchor.ends_at,
    )
    copy_photos(source=head.post, target=successor)
    announce_publication(successor)


def _create_successor_post(previous: Post, *, expires_at: datetime, now: datetime) -> Post:
    return Post.objects.create(
        author_id=previous.author_id,
        business_id=previous.business_id,
        circle_id=previous.circle_id,
        kind=previous.kind,
        text=previous.text,
        loc_mode=previous.loc_mode,
        point=previous.point,
        display_point=previous.display_point,
        publish_at=now,
        expires_at=expires_at,
        is_generated=True,
    )
