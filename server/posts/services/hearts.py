from uuid import UUID

from django.db import transaction
from django.db.models import Aggregate, F, QuerySet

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


def subtract_business_hearts(posts: QuerySet[Post], hearts_total: Aggregate) -> None:
    """Lower each business's count by `hearts_total` of its public posts among `posts`."""
    rows = _filter_counted_posts(posts).values_list("business").order_by("business")
    for business_id, hearts_count in rows.annotate(total=hearts_total):
        Business.objects.filter(id=business_id).update(
            hearts_count=F("hearts_count") - hearts_count
        )


def _filter_counted_posts(posts: QuerySet[Post]) -> QuerySet[Post]:
    # A business's count is public, so hearts on a circle's posts would reveal those posts.
    return posts.filter(business__isnull=False, circle=None)


def _add_to_hearts_count(post: Post, difference: int) -> None:
    post.hearts_count += difference
    post.save(update_fields=["hearts_count"])
    business_ids = _filter_counted_posts(Post.objects.filter(id=post.id)).values("business")
    Business.objects.filter(id__in=business_ids).update(hearts_count=F("hearts_count") + difference)
