"""Builds the response for posts that have passed the access check."""

from uuid import UUID

from msgspec import UNSET

from accounts.schemas import UserSummary, build_avatar_url
from businesses.schemas import BusinessSummary, build_logo_url
from common.errors import NotFoundError
from common.geo import get_distance_meters
from posts import schemas
from posts.choices import PostKind
from posts.geometry import GeoPoint
from posts.lifecycle import get_effective_status, get_renewed_expiry
from posts.selectors.context import ReadContext
from posts.selectors.photos import load_photos
from posts.selectors.post_rows import PostRow, fetch_post_rows


def load_posts(
    context: ReadContext, post_ids: list[UUID], *, origin: GeoPoint | None = None
) -> list[schemas.Post]:
    """Return the posts in the order of `post_ids`, in two queries.

    `distanceMeters` is measured from `origin`.
    """
    rows = {row.id: row for row in fetch_post_rows(context.viewer_id, post_ids)}
    photos = load_photos(context, post_ids)
    return [
        _build_post(context, row, photos.get(post_id, []), origin)
        for post_id in post_ids
        if (row := rows.get(post_id))
    ]


def load_post(
    context: ReadContext, post_id: UUID, *, origin: GeoPoint | None = None
) -> schemas.Post:
    posts = load_posts(context, [post_id], origin=origin)
    if not posts:
        raise NotFoundError(f"Post {post_id} was deleted.")
    return posts[0]


def _build_post(
    context: ReadContext, row: PostRow, photos: list[schemas.Photo], origin: GeoPoint | None
) -> schemas.Post:
    is_owner = row.author_id == context.viewer_id
    return schemas.Post(
        id=row.id,
        kind=row.kind,
        layer=row.layer,
        balloon_type=row.balloon_type,
        alert_type=row.alert_type,
        text=row.text,
        display_lat=row.display_lat,
        display_lng=row.display_lng,
        lat=UNSET if row.owner_lat is None else row.owner_lat,
        lng=UNSET if row.owner_lng is None else row.owner_lng,
        loc_mode=row.loc_mode,
        anonymous=row.anonymous,
        status=get_effective_status(row, context.now),
        publish_at=row.publish_at,
        expires_at=row.expires_at,
        edited_at=row.edited_at,
        author=None if row.anonymous else _build_author(context, row),
        is_owner=is_owner,
        thread_id=row.id,
        reply_count=row.reply_count,
        hearts_count=row.hearts_count,
        has_heart=row.has_heart,
        distance_meters=_get_distance(row, origin) if origin else None,
        cover_photo_id=row.cover_photo_id,
        photos=photos,
        business=_build_business(context, row),
        circle=_build_circle(row),
        alert=_build_alert(context, row, is_owner=is_owner) if row.kind == PostKind.ALERT else None,
        event=_build_event(row) if row.kind == PostKind.EVENT else None,
    )


def _get_distance(row: PostRow, origin: GeoPoint) -> float:
    return round(get_distance_meters(origin.lat, origin.lng, row.display_lat, row.display_lng), 1)


def _build_author(context: ReadContext, row: PostRow) -> UserSummary:
    return UserSummary(
        id=row.author_id,
        display_name=row.author__display_name,
        avatar_url=build_avatar_url(context.base_url, row.author__avatar),
    )


def _build_business(context: ReadContext, row: PostRow) -> BusinessSummary | None:
    if row.business_id is None:
        return None
    return BusinessSummary(
        id=row.business_id,
        name=row.business__name,
        logo_url=build_logo_url(context.base_url, row.business__logo),
    )


def _build_circle(row: PostRow) -> schemas.PostCircle | None:
    if row.circle_id is None:
        return None
    return schemas.PostCircle(id=row.circle_id, name=row.circle__name)


def _build_alert(context: ReadContext, row: PostRow, *, is_owner: bool) -> schemas.PostAlert:
    return schemas.PostAlert(
        seen_count=row.seen_count,
        gone_count=row.gone_count,
        viewer_vote=row.viewer_vote,
        last_confirmed_at=row.last_confirmed_at,
        resolved_at=row.resolved_at,
        can_renew=is_owner and get_renewed_expiry(row, context.now) is not None,
    )


def _build_event(row: PostRow) -> schemas.PostEvent:
    return schemas.PostEvent(
        title=row.event__title,
        category=row.event__category,
        starts_at=row.event__starts_at,
        ends_at=row.event__ends_at,
        time_zone=row.event__time_zone,
        cost=row.event__cost,
        repeat_weekly=row.event__repeat_weekly,
        interested_count=row.event__interested_count,
        going_count=row.event__going_count,
        viewer_rsvp=row.viewer_rsvp,
    )
