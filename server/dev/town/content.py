"""The format of the sample data in data/*.toml."""

from pathlib import Path
from typing import Any, Literal

import msgspec

from posts.choices import AlertType, BalloonType, EventCategory

DATA_DIRECTORY = Path(__file__).parent / "data"

# Metres east and north of the town's centre.
Offset = tuple[float, float]
# The sender's name and the text.
SampleMessage = tuple[str, str]
Weekday = Literal["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]


class Entry(msgspec.Struct, kw_only=True, forbid_unknown_fields=True):
    pass


class SampleEvent(Entry, kw_only=True):
    title: str
    category: EventCategory
    # The event takes place on the next such day, or without one, on the next possible day.
    weekday: Weekday | None = None
    start_hour: float
    hours: float
    cost: str = "Free"
    weekly: bool = False
    going: int = 0
    interested: int = 0


class SamplePost(Entry, kw_only=True):
    author: str
    text: str
    # Posts at the name of a landmark are scattered around it, and form a heat spot.
    at: Offset | str = (0, 0)
    # Negative for a scheduled post.
    age_minutes: int
    balloon: BalloonType | None = None
    alert: AlertType | None = None
    event: SampleEvent | None = None
    anonymous: bool = False
    approximate: bool = False
    as_business: bool = False
    duration_hours: int | None = None
    circle: str | None = None
    pictures: tuple[str, ...] = ()
    hearts: int = 0
    seen_votes: int = 0
    gone_votes: int = 0
    sightings: tuple[Offset, ...] = ()
    replies: tuple[SampleMessage, ...] = ()


class SampleBusiness(Entry, kw_only=True):
    owner: str
    at: Offset
    logo: str
    hearts: int
    is_pro: bool = False
    # Values of the Business model's fields.
    profile: dict[str, Any]


class SampleCircle(Entry, kw_only=True):
    name: str
    at: Offset
    radius_km: float
    invite_code: str
    # The first member is the admin.
    members: tuple[str, ...]


class SampleDirectThread(Entry, kw_only=True):
    recipient: str
    age_minutes: int
    messages: tuple[SampleMessage, ...]
    is_read: bool = False


class SampleCity(Entry, array_like=True):
    name: str
    lat: float
    lng: float


class TownContent(Entry, kw_only=True):
    neighbours: list[str]
    businesses: list[SampleBusiness]
    circles: list[SampleCircle]
    direct_threads: list[SampleDirectThread]
    balloons: list[SamplePost]
    alerts: list[SamplePost]
    events: list[SamplePost]
    business_posts: list[SamplePost]
    circle_posts: list[SamplePost]
    cities: list[SampleCity]

    @property
    def posts(self) -> list[SamplePost]:
        return self.balloons + self.alerts + self.events + self.business_posts + self.circle_posts


def load_content() -> TownContent:
    values: dict[str, Any] = {}
    for path in DATA_DIRECTORY.glob("*.toml"):
        values |= msgspec.toml.decode(path.read_bytes())
    return msgspec.convert(values, TownContent)
