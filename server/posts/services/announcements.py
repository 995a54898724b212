from django.utils import timezone

from posts.models import Post
from posts.signals import post_changed, post_published


def announce_change(post: Post) -> None:
    """Send `post_changed`, unless that would reveal a post that others cannot see."""
    if post.is_live(timezone.now()):
        post_changed.send(Post, post=post)


def announce_publication(post: Post) -> None:
    post_published.send(Post, post=post)
    post_changed.send(Post, post=post)
