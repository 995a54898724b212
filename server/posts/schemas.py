from datetime import datetime
from typing import Annotated
from uuid import UUID

from msgspec import UNSET, Meta, UnsetType

from accounts.models import LocationMode
from accounts.schemas import UserSummary
from businesses.schemas import BusinessSummary
from common.schemas import Page, Schema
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


class Photo(Schema):
    id: UUID
    url: str
    thumbnail_url: str
    width: int
    height: int
    alt_text: str
    is_seen: bool


class PostCircle(Schema):
    id: UUID
    name: str


class PostAlert(Schema):
    seen_count: int
    gone_count: int
    viewer_vote: Vote | None
    last_confirmed_at: datetime | None
    resolved_at: datetime | None
    can_renew: bool


class PostEvent(Schema):
    title: str
    category: EventCategory
    starts_at: datetime
    ends_at: datetime
    time_zone: str
    cost: str
    repeat_weekly: bool
    interested_count: int
    going_count: int
    viewer_rsvp: RsvpState | None


class Post(Schema, kw_only=True):
    """A balloon, an alert or an event. Only its owner gets the true point, `lat` and `lng`."""

    id: UUID
    kind: PostKind
    layer: Layer
    balloon_type: BalloonType | None
    alert_type: AlertType | None
    text: str
    display_lat: float
    display_lng: float
    lat: float | UnsetType = UNSET
    lng: float | UnsetType = UNSET
    loc_mode: LocationMode
    anonymous: bool
    status: PostStatus
    publish_at: datetime
    expires_at: datetime
    edited_at: datetime | None
    author: UserSummary | None
    is_owner: bool
    thread_id: UUID
    reply_count: int
    hearts_count: int
    has_heart: bool
    distance_meters: float | None
    cover_photo_id: UUID | None
    photos: list[Photo]
    business: BusinessSummary | None
    circle: PostCircle | None
    alert: PostAlert | None
    event: PostEvent | None


class PostPage(Page[Post]):
    """A page of posts. It has no total: `totalCount` of `GET /map` counts the same radius."""


class Sighting(Schema):
    id: UUID
    lat: float
    lng: float
    created_at: datetime


class SightingPage(Page[Sighting]):
    """The trail of a lost pet or item, oldest first."""


class MarkerCover(Schema):
    id: UUID
    thumbnail_url: str
    is_seen: bool


class MapMarker(Schema):
    id: UUID
    kind: PostKind
    layer: Layer
    balloon_type: BalloonType | None
    alert_type: AlertType | None
    event_category: EventCategory | None
    label: Annotated[str, Meta(description="The start of the event's title or the post's text.")]
    display_lat: float
    display_lng: float
    status: PostStatus
    expires_at: datetime
    is_owner: bool
    is_in_heat_spot: Annotated[bool, Meta(description="A heat spot also counts this post.")]
    cover: MarkerCover | None
    event_starts_at: datetime | None
    business_logo_url: str | None


class HeatSpot(Schema):
    """A grid cell with 5 or more posts, drawn at the mean of their display points."""

    id: int
    lat: float
    lng: float
    count: int


class PostMap(Schema):
    markers: list[MapMarker]
    heat_spots: list[HeatSpot]
    total_count: Annotated[int, Meta(description="Visible posts in the radius, whatever `bbox`.")]
    is_truncated: Annotated[
        bool, Meta(description="The farthest markers were left out. A smaller `bbox` returns them.")
    ]
