from uuid import UUID

from django.db import transaction
from django.db.models import Count, Q
from django.utils import timezone

from accounts.models import User
from posts.choices import PostKind, RsvpState
from posts.errors import PostNotActiveError
from posts.models import EventInfo, Post, Rsvp
from posts.services.locking import lock_visible_post, require_kind


@transaction.atomic
def set_rsvp(*, user: User, post_id: UUID, state: str) -> None:
    post = _lock_open_event(user, post_id)
    Rsvp.objects.update_or_create(user=user, post=post, defaults={"state": state})
    _update_rsvp_counts(post)


@transaction.atomic
def remove_rsvp(*, user: User, post_id: UUID) -> None:
    post = _lock_open_event(user, post_id)
    post.rsvps.filter(user=user).delete()
    _update_rsvp_counts(post)


def _lock_open_event(user: User, post_id: UUID) -> Post:
    post = lock_visible_post(user, post_id)
    require_kind(post, PostKind.EVENT)
    if not post.is_live(timezone.now()):
        raise PostNotActiveError
    return post


def _update_rsvp_counts(post: Post) -> None:
    totals = post.rsvps.aggregate(
        interested_count=Count("id", filter=Q(state=RsvpState.INTERESTED)),
        going_count=Count("id", filter=Q(state=RsvpState.GOING)),
    )
    EventInfo.objects.filter(post=post).update(**totals)
