"""Creates posts through the production services, with the clock set back to each post's time."""

import io
import math
from datetime import datetime, timedelta
from typing import Any, get_args
from zoneinfo import ZoneInfo

import time_machine
from django.db.models import Q, QuerySet
from django.utils import timezone

from accounts.models import LocationMode
from businesses.models import Business
from dev.town.content import Offset, SampleEvent, SamplePost, Weekday
from dev.town.geography import Town, load_features
from dev.town.pictures import get_alt_text, render_picture
from dev.town.seeding.community import Residents, get_circle_id
from posts.choices import PostKind, PostStatus
from posts.grid import list_cells_in_radius
from posts.models import Post
from posts.services.creation import create_post
from posts.services.deletion import delete_post
from posts.services.photos import add_photo

IDEMPOTENCY_KEY_PREFIX = "sample:"
SCATTER_SPACING_METERS = 42
SCATTER_SHRINK_FACTOR = 0.8
TRUE_POINT_OFFSET_METERS = 200
# Successive multiples of this angle spread points evenly over a disc, without a random generator.
GOLDEN_ANGLE_RADIANS = math.pi * (3 - math.sqrt(5))

_IS_SAMPLE = Q(idempotency_key__startswith=IDEMPOTENCY_KEY_PREFIX)


def get_sample_posts() -> QuerySet[Post]:
    return Post.objects.filter(_IS_SAMPLE)


def delete_sample_posts(businesses: list[Business]) -> None:
    posts = Post.objects.filter(_IS_SAMPLE | Q(is_generated=True, business__in=businesses))
    for post in posts.exclude(status=PostStatus.DELETED).select_related("author"):
        delete_post(author=post.author, post_id=post.id)
    posts.delete()


def seed_post(
    town: Town, residents: Residents, sample: SamplePost, index: int, spot_index: int
) -> Post:
    """`spot_index` counts the earlier posts that have the same `at`."""
    now = timezone.now()
    author = residents[sample.author]
    publish_time = now - timedelta(minutes=sample.age_minutes)
    east_meters, north_meters = _get_offset(town, sample, spot_index)
    point = town.get_point((east_meters, north_meters))
    kind = PostKind.EVENT if sample.event else PostKind.ALERT if sample.alert else PostKind.BALLOON

    with time_machine.travel(min(publish_time, now), tick=False):
        post = create_post(
            author=author,
            kind=kind,
            text=sample.text,
            lat=point.lat,
            lng=point.lng,
            loc_mode=LocationMode.EXACT,
            anonymous=sample.anonymous,
            balloon_type=sample.balloon,
            alert_type=sample.alert,
            circle_id=get_circle_id(sample.circle) if sample.circle else None,
            business_id=Business.objects.get(owner=author).id if sample.as_business else None,
            duration_hours=sample.duration_hours,
            publish_at=publish_time if publish_time > now else None,
            event=_build_event(town, sample.event, now) if sample.event else None,
            idempotency_key=f"{IDEMPOTENCY_KEY_PREFIX}{index}",
        )
        for name in sample.pictures:
            file = io.BytesIO(render_picture(name))
            add_photo(author=author, post_id=post.id, file=file, alt_text=get_alt_text(name))

    if sample.approximate or sample.anonymous:
        # The service would choose a random display point, so the true point moves instead.
        post.point = town.get_point(
            (east_meters, north_meters + TRUE_POINT_OFFSET_METERS)
        ).to_geos()
        post.loc_mode = LocationMode.APPROX
        post.save(update_fields=["point", "loc_mode"])
    return post


def _get_offset(town: Town, sample: SamplePost, spot_index: int) -> Offset:
    """Scatters the posts of a landmark on a spiral, within the landmark's heat spot cell."""
    if not isinstance(sample.at, str):
        return sample.at
    east_meters, north_meters = load_features()[sample.at].offsets[0]
    landmark_cells = list_cells_in_radius(town.get_point((east_meters, north_meters)), 0)
    radius = SCATTER_SPACING_METERS * math.sqrt(spot_index)
    angle = spot_index * GOLDEN_ANGLE_RADIANS
    while True:
        offset = east_meters + radius * math.cos(angle), north_meters + radius * math.sin(angle)
        if list_cells_in_radius(town.get_point(offset), 0) == landmark_cells:
            return offset
        radius *= SCATTER_SHRINK_FACTOR


def _build_event(town: Town, sample: SampleEvent, now: datetime) -> dict[str, Any]:
    local_now = now.astimezone(ZoneInfo(town.time_zone))
    midnight = local_now.replace(hour=0, minute=0, second=0, microsecond=0)
    duration = timedelta(hours=sample.hours)
    start_time = midnight + timedelta(hours=sample.start_hour)
    weekdays = get_args(Weekday)
    while start_time + duration <= now or sample.weekday not in (
        None,
        weekdays[start_time.weekday()],
    ):
        start_time += timedelta(days=1)
    return {
        "title": sample.title,
        "category": sample.category,
        "starts_at": start_time,
        "ends_at": start_time + duration,
        "time_zone": town.time_zone,
        "cost": sample.cost,
        "repeat_weekly": sample.weekly,
    }
