from django.db.models import QuerySet
from django.utils import timezone

from posts.choices import LIVE_STATUSES
from posts.models import Post
from posts.signals import post_changed, post_published


def announce_change(post: Post) -> None:
    """Send `post_changed`, unless that would reveal a post that others cannot see."""
    if post.is_live(timezone.now()):
        post_changed.send(Post, post=post)


def announce_publication(post: Post) -> None:
    post_published.send(Post, post=post)
    post_changed.send(Post, post=post)


def announce_changes(posts: QuerySet[Post]) -> None:
    """Send `post_changed` once for each point and audience, which most of the posts share."""
    for post in filter_live_posts(posts).distinct("display_point", "circle_id"):
        post_changed.send(Post, post=post)


def filter_live_posts(posts: QuerySet[Post]) -> QuerySet[Post]:
    now = timezone.now()
    return posts.filter(status__in=LIVE_STATUSES, publish_at__lte=now, expires_at__gt=now)
