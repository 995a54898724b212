"""Decides who sees a post. HTTP, the socket and jobs all use these filters."""

from datetime import datetime
from uuid import UUID

from django.db.models import Expression, Q, QuerySet
from django.utils import timezone

from accounts.models import User, UserBlock
from businesses.models import Business
from circles.models import CircleMember
from common.errors import NotFoundError
from posts.choices import LIVE_STATUSES, PostStatus
from posts.models import Photo, Post, PostBlock

ViewerId = UUID | Expression | None


def get_viewer_id(viewer: User | None) -> UUID | None:
    return viewer.id if viewer else None


def build_live_filter(viewer_id: ViewerId, now: datetime | Expression) -> Q:
    """Match what the viewer's map and lists show at `now`, among posts with `HAS_LIVE_STATUS`."""
    return Q(publish_at__lte=now, expires_at__gt=now) & _build_audience_filter(viewer_id)


def get_visible_posts(viewer: User | None, *, include_expired: bool = False) -> QuerySet[Post]:
    """Return the posts that `viewer` (None for a guest) may open, wherever they are.

    An owner also sees their scheduled, expired and hidden posts. `include_expired` grants the
    expired ones to anyone else, for callers that have checked a reason of their own.
    """
    viewer_id, now = get_viewer_id(viewer), timezone.now()
    return Post.objects.filter(
        build_visible_filter(viewer_id, now, include_expired=include_expired)
    )


def build_visible_filter(
    viewer_id: ViewerId, now: datetime | Expression, *, include_expired: bool
) -> Q:
    is_published = Q(status__in=(*LIVE_STATUSES, PostStatus.EXPIRED), publish_at__lte=now)
    if not include_expired:
        is_published &= Q(status__in=LIVE_STATUSES, expires_at__gt=now)
    is_own = Q(author_id=viewer_id) & ~Q(status=PostStatus.DELETED)
    return (is_published | is_own) & _build_audience_filter(viewer_id)


def get_visible_post(viewer: User | None, post_id: UUID, *, include_expired: bool = False) -> Post:
    return get_post_from(get_visible_posts(viewer, include_expired=include_expired), post_id)


def get_post_from(posts: QuerySet[Post], post_id: UUID) -> Post:
    try:
        return posts.get(id=post_id)
    except Post.DoesNotExist:
        raise NotFoundError(f"Post {post_id} does not exist or is not visible.") from None


def get_visible_photo(viewer: User | None, photo_id: UUID) -> Photo:
    try:
        return Photo.objects.get(id=photo_id, post__in=get_visible_posts(viewer))
    except Photo.DoesNotExist:
        raise NotFoundError(f"Photo {photo_id} does not exist or is not visible.") from None


def _build_audience_filter(viewer_id: ViewerId) -> Q:
    circle_ids = CircleMember.objects.filter(Q(user_id=viewer_id)).values("circle_id")
    blocked_user_ids = UserBlock.objects.filter(blocker_id=viewer_id).values("blocked_id")
    blocked_post_ids = PostBlock.objects.filter(blocker_id=viewer_id).values("post_id")
    hidden_business_ids = Business.objects.filter(hidden_at__isnull=False).values("id")
    return (
        (Q(circle_id=None) | Q(circle_id__in=circle_ids))
        # Hiding a blocked user's anonymous posts would reveal who wrote them.
        & (Q(anonymous=True) | ~Q(author_id__in=blocked_user_ids))
        & ~Q(id__in=blocked_post_ids)
        & (~Q(business_id__in=hidden_business_ids) | Q(author_id=viewer_id))
    )
