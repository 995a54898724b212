from uuid import UUID

from django.db import transaction
from django.db.models import F

from accounts.models import User
from businesses.models import Business
from posts.models import Post, PostHeart
from posts.services.locking import lock_visible_post


@transaction.atomic
def add_heart(*, user: User, post_id: UUID) -> None:
    post = lock_visible_post(user, post_id)
    _, is_new = PostHeart.objects.get_or_create(user=user, post=post)
    if is_new:
        _add_to_hearts_count(post, 1)


@transaction.atomic
def remove_heart(*, user: User, post_id: UUID) -> None:
    post = lock_visible_post(user, post_id)
    deleted_count, _ = PostHeart.objects.filter(user=user, post=post).delete()
    if deleted_count:
        _add_to_hearts_count(post, -1)


def add_to_business_hearts_count(business_id: UUID, difference: int) -> None:
    Business.objects.filter(id=business_id).update(hearts_count=F("hearts_count") + difference)


def _add_to_hearts_count(post: Post, difference: int) -> None:
    post.hearts_count += difference
    post.save(update_fields=["hearts_count"])
    if post.business_id is not None:
        add_to_business_hearts_count(post.business_id, difference)
