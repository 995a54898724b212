from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Count, Max, Q
from django.utils import timezone

from accounts.models import User
from common.errors import NotFoundError
from posts.choices import LOST_ALERT_TYPES, PostKind, PostStatus, Vote
from posts.constants import MIN_GONE_VOTES_TO_RESOLVE, RESOLVED_ALERT_LIFETIME_HOURS
from posts.display_point import round_to_grid
from posts.errors import (
    AlertNotRenewableError,
    AlertResolvedError,
    InvalidFieldError,
    PostNotActiveError,
)
from posts.geometry import GeoPoint
from posts.lifecycle import get_renewed_expiry
from posts.models import AlertVote, Post, Sighting
from posts.services.announcements import announce_change
from posts.services.locking import lock_own_post, lock_visible_post, require_kind
from posts.signals import alert_resolved, sighting_added


@transaction.atomic
def cast_alert_vote(
    *, user: User, post_id: UUID, vote: str, sighting_point: GeoPoint | None = None
) -> None:
    now = timezone.now()
    post = lock_visible_post(user, post_id)
    _require_open_alert(post, now)
    if sighting_point is not None:
        _save_sighting(post, user, vote, sighting_point)
    AlertVote.objects.update_or_create(
        user=user, post=post, defaults={"vote": vote, "voted_at": now}
    )
    _apply_votes(post, now)


@transaction.atomic
def retract_alert_vote(*, user: User, post_id: UUID) -> None:
    now = timezone.now()
    post = lock_visible_post(user, post_id)
    _require_open_alert(post, now)
    post.votes.filter(user=user).delete()
    post.sightings.filter(user=user).delete()
    _apply_votes(post, now)


@transaction.atomic
def resolve_alert(*, author: User, post_id: UUID) -> None:
    now = timezone.now()
    post = lock_own_post(author, post_id)
    if post.resolved_at is None:
        _require_open_alert(post, now)
        _mark_resolved(post, now, by_author=True)


@transaction.atomic
def renew_alert(*, author: User, post_id: UUID) -> None:
    post = lock_own_post(author, post_id)
    expires_at = get_renewed_expiry(post, timezone.now())
    if expires_at is None:
        raise AlertNotRenewableError
    post.status = PostStatus.ACTIVE
    post.expires_at = expires_at
    post.save(update_fields=["status", "expires_at"])
    announce_change(post)


@transaction.atomic
def remove_sighting(*, author: User, post_id: UUID, sighting_id: UUID) -> None:
    post = lock_own_post(author, post_id)
    deleted_count, _ = post.sightings.filter(id=sighting_id).delete()
    if not deleted_count:
        raise NotFoundError(f"Post {post_id} has no sighting {sighting_id}.")


def remove_user_votes(*, user: User) -> None:
    """The caller holds the alerts' locks. Losing a "seen" vote can resolve an alert."""
    alerts = list(Post.objects.filter(votes__user=user))
    user.alert_votes.all().delete()
    now = timezone.now()
    for alert in alerts:
        _apply_votes(alert, now)


def _require_open_alert(post: Post, now: datetime) -> None:
    require_kind(post, PostKind.ALERT)
    if post.resolved_at is not None:
        raise AlertResolvedError
    if post.get_status(now) != PostStatus.ACTIVE:
        raise PostNotActiveError


def _save_sighting(post: Post, user: User, vote: str, point: GeoPoint) -> None:
    """Replace the voter's earlier sighting, so that one user cannot flood the trail."""
    if vote != Vote.SEEN or post.alert_type not in LOST_ALERT_TYPES:
        raise InvalidFieldError("lat", "not_allowed", "requires vote seen on a lost pet or item")
    lat, lng = round_to_grid(point)
    post.sightings.filter(user=user).exclude(lat=lat, lng=lng).delete()
    sighting, is_new = Sighting.objects.get_or_create(post=post, user=user, lat=lat, lng=lng)
    if is_new:
        sighting_added.send(Post, post=post, sighting=sighting)


def _apply_votes(post: Post, now: datetime) -> None:
    is_seen = Q(vote=Vote.SEEN)
    totals = post.votes.aggregate(
        seen_count=Count("id", filter=is_seen),
        gone_count=Count("id", filter=~is_seen),
        last_confirmed_at=Max("voted_at", filter=is_seen),
    )
    Post.objects.filter(id=post.id).update(**totals)
    gone_count = totals["gone_count"]
    is_gone = gone_count >= MIN_GONE_VOTES_TO_RESOLVE and gone_count > totals["seen_count"]
    if is_gone and post.get_status(now) == PostStatus.ACTIVE:
        _mark_resolved(post, now, by_author=False)


def _mark_resolved(post: Post, now: datetime, *, by_author: bool) -> None:
    post.status = PostStatus.RESOLVED
    post.resolved_at = now
    post.expires_at = now + timedelta(hours=RESOLVED_ALERT_LIFETIME_HOURS)
    post.save(update_fields=["status", "resolved_at", "expires_at"])
    alert_resolved.send(Post, post=post, by_author=by_author)
    announce_change(post)
