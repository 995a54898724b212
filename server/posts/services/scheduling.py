"""Brings stored statuses up to date. Visibility never depends on these jobs."""

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from posts.choices import LIVE_STATUSES, PostStatus
from posts.constants import JOB_BATCH_ROWS
from posts.models import Post
from posts.services.announcements import announce_publication
from posts.services.locking import lock_posts


def publish_due_posts() -> None:
    """Activate and announce each scheduled post whose `publish_at` has passed."""
    while _publish_batch() == JOB_BATCH_ROWS:
        pass


def expire_due_posts() -> None:
    """Take expired posts out of the partial indexes that the map and the list scan."""
    while _expire_batch() == JOB_BATCH_ROWS:
        pass


@transaction.atomic
def _publish_batch() -> int:
    now = timezone.now()
    due = Post.objects.filter(status=PostStatus.SCHEDULED, publish_at__lte=now, expires_at__gt=now)
    posts = list(_lock_batch(due))
    Post.objects.filter(id__in=[post.id for post in posts]).update(status=PostStatus.ACTIVE)
    for post in posts:
        post.status = PostStatus.ACTIVE
        announce_publication(post)
    return len(posts)


@transaction.atomic
def _expire_batch() -> int:
    due = Post.objects.filter(status__in=LIVE_STATUSES, expires_at__lte=timezone.now())
    post_ids = list(_lock_batch(due).values_list("id", flat=True))
    return Post.objects.filter(id__in=post_ids).update(status=PostStatus.EXPIRED)


def _lock_batch(posts: QuerySet[Post]) -> QuerySet[Post]:
    # A row that another run or a request holds is left for the next run.
    return lock_posts(posts, skip_locked=True)[:JOB_BATCH_ROWS]
