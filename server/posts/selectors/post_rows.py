"""The columns that a post's response is built from."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models import Case, Exists, F, OuterRef, Q, Subquery, When

from accounts.models import LocationMode
from posts.choices import (
    AlertType,
    BalloonType,
    EventCategory,
    Layer,
    PostKind,
    PostStatus,
    RsvpState,
    Vote,
)
from posts.expressions import EqualsAny, Latitude, Longitude
from posts.models import AlertVote, Post, PostHeart, Rsvp
from posts.selectors.compiled_query import POST_IDS, VIEWER_ID, CompiledQuery, format_array


class PostRow(NamedTuple):
    """Each name is an ORM lookup. `event__*` are null unless the post is an event."""

    id: UUID
    kind: PostKind
    layer: Layer
    balloon_type: BalloonType | None
    alert_type: AlertType | None
    text: str
    display_lat: float
    display_lng: float
    owner_lat: float | None
    owner_lng: float | None
    loc_mode: LocationMode
    anonymous: bool
    status: PostStatus
    publish_at: datetime
    expires_at: datetime
    edited_at: datetime | None
    reply_count: int
    hearts_count: int
    has_heart: bool
    cover_photo_id: UUID | None
    author_id: UUID
    author__display_name: str
    author__avatar: str
    business_id: UUID | None
    business__name: str
    business__logo: str
    circle_id: UUID | None
    circle__name: str
    seen_count: int
    gone_count: int
    viewer_vote: Vote | None
    last_confirmed_at: datetime | None
    resolved_at: datetime | None
    event__title: str
    event__category: EventCategory
    event__starts_at: datetime
    event__ends_at: datetime
    event__time_zone: str
    event__cost: str
    event__repeat_weekly: bool
    event__interested_count: int
    event__going_count: int
    viewer_rsvp: RsvpState | None


def fetch_post_rows(viewer_id: UUID | None, post_ids: list[UUID]) -> list[PostRow]:
    """Return the rows in no particular order, without those of deleted posts."""
    return _ROW_QUERY.fetch_rows(viewer_id=viewer_id, post_ids=format_array(post_ids))


_IS_OWNER = Q(author_id=VIEWER_ID)
_IS_VIEWER_REACTION = Q(user_id=VIEWER_ID, post_id=OuterRef("id"))
_VIEWER_VOTE = Subquery(AlertVote.objects.filter(_IS_VIEWER_REACTION).values("vote"))
_VIEWER_RSVP = Subquery(Rsvp.objects.filter(_IS_VIEWER_REACTION).values("state"))

_ROW_QUERY = CompiledQuery(
    Post.objects.filter(EqualsAny(F("id"), POST_IDS))
    .exclude(status=PostStatus.DELETED)
    .annotate(
        owner_lat=Case(When(_IS_OWNER, then=Latitude("point"))),
        owner_lng=Case(When(_IS_OWNER, then=Longitude("point"))),
        has_heart=Exists(PostHeart.objects.filter(_IS_VIEWER_REACTION)),
        viewer_vote=Case(When(kind=PostKind.ALERT, then=_VIEWER_VOTE)),
        viewer_rsvp=Case(When(kind=PostKind.EVENT, then=_VIEWER_RSVP)),
    )
    .values_list(*PostRow._fields),
    PostRow,
)
