"""Both functions leave a deleted or unknown post alone, and are safe to repeat."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from posts.choices import PostStatus
from posts.models import Post
from posts.services.announcements import announce_change
from posts.services.locking import lock_posts
from posts.signals import post_hidden


@transaction.atomic
def hide_post(*, post_id: UUID) -> None:
    post = lock_posts(Post.objects.exclude(status=PostStatus.DELETED)).filter(id=post_id).first()
    if post is None:
        return
    announce_change(post)
    post.status = PostStatus.HIDDEN
    post.save(update_fields=["status"])
    post_hidden.send(Post, post=post)


@transaction.atomic
def restore_post(*, post_id: UUID) -> None:
    post = lock_posts(Post.objects.filter(id=post_id, status=PostStatus.HIDDEN)).first()
    if post is None:
        return
    if post.resolved_at is not None:
        post.status = PostStatus.RESOLVED
    elif post.publish_at > timezone.now():
        post.status = PostStatus.SCHEDULED
    else:
        post.status = PostStatus.ACTIVE
    post.save(update_fields=["status"])
    announce_change(post)
