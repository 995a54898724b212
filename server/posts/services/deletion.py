from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet, Sum
from django.utils import timezone

from accounts.models import LocationMode, User
from circles.models import Circle
from posts.choices import PostKind, PostStatus
from posts.constants import RATE_LIMIT_WINDOW
from posts.models import EventInfo, Photo, Post
from posts.selectors.access import get_post_from, get_visible_posts
from posts.services.announcements import announce_change, announce_changes, filter_live_posts
from posts.services.hearts import subtract_business_hearts
from posts.services.locking import lock_posts, require_owner
from posts.services.photos import erase_photos
from posts.signals import event_cancelled, post_deleted


@transaction.atomic
def delete_post(*, author: User, post_id: UUID) -> None:
    # An author who has left a circle can no longer open their posts in it, but can delete them.
    posts = get_visible_posts(author) | _exclude_deleted(author.posts.all())
    post = get_post_from(lock_posts(posts), post_id)
    require_owner(author, post)
    _erase_post(post)


def delete_author_posts(*, author: User) -> None:
    _delete_rows(author.posts.all())


def delete_circle_posts(*, circle: Circle) -> None:
    """Keep erased rows for the posts that still count toward their authors' hourly limits."""
    recent_posts = circle.posts.filter(created_at__gt=timezone.now() - RATE_LIMIT_WINDOW)
    for post in lock_posts(_exclude_deleted(recent_posts)).order_by("id"):
        _erase_post(post)
    # Without its circle, a display point would become the reference for public posts.
    recent_posts.update(circle=None, display_point=None)
    _delete_rows(circle.posts.all())


def _erase_post(post: Post) -> None:
    _announce_removal(post)
    post_deleted.send(Post, post=post)
    subtract_business_hearts(Post.objects.filter(id=post.id), Sum("hearts_count"))
    erase_photos(post.photos.all())
    for dependants in (post.hearts, post.votes, post.sightings, post.rsvps):
        dependants.all().delete()
    EventInfo.objects.filter(post=post).delete()
    # The instance keeps its values, for receivers that read it after the commit.
    Post.objects.filter(id=post.id).update(
        status=PostStatus.DELETED,
        text="",
        point=None,
        # An exact post's display point is its true point.
        display_point=F("display_point") if post.loc_mode == LocationMode.APPROX else None,
        cover_photo_id=None,
        hearts_count=0,
        seen_count=0,
        gone_count=0,
    )


def _delete_rows(posts: QuerySet[Post]) -> None:
    list(lock_posts(posts).order_by("id").values("id"))
    announce_changes(posts)
    for event_post in filter_live_posts(posts).filter(kind=PostKind.EVENT):
        event_cancelled.send(Post, post=event_post)
    subtract_business_hearts(posts, Sum("hearts_count"))
    erase_photos(Photo.objects.filter(post__in=posts))
    # Django loads the rows that it deletes, and parsing their points would take most of the time.
    # A related manager's queryset reads its foreign key, with a query for each row if deferred.
    posts.only("author", "circle").delete()


def _announce_removal(post: Post) -> None:
    announce_change(post)
    if post.kind == PostKind.EVENT and post.is_live(timezone.now()):
        event_cancelled.send(Post, post=post)


def _exclude_deleted(posts: QuerySet[Post]) -> QuerySet[Post]:
    return posts.exclude(status=PostStatus.DELETED)
