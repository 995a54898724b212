"""Every write to a post or its dependants first locks the post's row, which keeps counts exact."""

from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from common.errors import PermissionDeniedError
from posts.choices import PostKind, PostStatus
from posts.errors import PostNotEditableError, WrongPostKindError
from posts.models import Post
from posts.selectors.access import get_post_from, get_visible_posts


def lock_posts(posts: QuerySet[Post], *, skip_locked: bool = False) -> QuerySet[Post]:
    # `no_key` lets rows that refer to the post be inserted meanwhile.
    return posts.select_for_update(no_key=True, of=["self"], skip_locked=skip_locked)


def lock_visible_post(user: User, post_id: UUID) -> Post:
    return get_post_from(lock_posts(get_visible_posts(user)), post_id)


def lock_own_post(user: User, post_id: UUID) -> Post:
    post = lock_visible_post(user, post_id)
    require_owner(user, post)
    return post


def lock_editable_post(user: User, post_id: UUID) -> Post:
    post = lock_own_post(user, post_id)
    if post.get_status(timezone.now()) not in (PostStatus.SCHEDULED, PostStatus.ACTIVE):
        raise PostNotEditableError
    return post


def require_owner(user: User, post: Post) -> None:
    if post.author_id != user.id:
        raise PermissionDeniedError(f"Only the author may change post {post.id}.")


def require_kind(post: Post, kind: PostKind) -> None:
    if post.kind != kind:
        raise WrongPostKindError(kind)
