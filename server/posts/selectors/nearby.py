"""Pages through the posts around a point, by distance and then recency."""

from datetime import datetime
from functools import cache
from typing import NamedTuple
from uuid import UUID

from django.db.models import DateTimeField, FloatField, Q, Subquery, UUIDField
from django.db.models.functions import Coalesce
from django.db.models.lookups import IsNull

from common.pagination import decode_cursor, encode_cursor
from posts import schemas
from posts.expressions import IsWithinSphereDistance, MakeGeography, SphereDistance
from posts.selectors.area import AreaSearch, get_matching_posts
from posts.selectors.compiled_query import CompiledQuery, Parameter
from posts.selectors.context import ReadContext
from posts.selectors.details import load_posts

# Absorbs the rounding difference between PostGIS's distance operator and its radius test.
_TOLERANCE_METERS = 0.001

_CENTER = MakeGeography(Parameter("lng", FloatField()), Parameter("lat", FloatField()))
_RADIUS = Parameter("radius_meters", FloatField())
_AFTER_DISTANCE = Parameter("after_distance", FloatField())
_AFTER_PUBLISH_AT = Parameter("after_publish_at", DateTimeField())
_AFTER_ID = Parameter("after_id", UUIDField())


class SortKey(NamedTuple):
    distance: float
    publish_at: datetime
    id: UUID


def list_nearby_posts(
    context: ReadContext, search: AreaSearch, *, limit: int, cursor: str | None = None
) -> schemas.PostPage:
    after = decode_cursor(cursor, SortKey) if cursor else None
    keys = _compile_page_query(limit).fetch_rows(
        **search.get_filter_values(context),
        lat=search.center.lat,
        lng=search.center.lng,
        radius_meters=search.radius_meters,
        after_distance=after and after.distance,
        after_publish_at=after and after.publish_at,
        after_id=after and after.id,
    )
    page_keys = keys[:limit]
    return schemas.PostPage(
        results=load_posts(context, [key.id for key in page_keys], origin=search.center),
        next_cursor=encode_cursor(page_keys[-1]) if len(keys) > limit else None,
    )


@cache
def _compile_page_query(limit: int) -> CompiledQuery[SortKey]:
    """Select the sort keys of `limit` + 1 posts.

    Before version 17, PostgreSQL stops walking the index in distance order as soon as the sort has
    a tie-break. So a subquery walks it to the last row's distance, and only the rows within that
    distance are sorted.
    """
    candidates = (
        get_matching_posts()
        .annotate(distance=SphereDistance("display_point", _CENTER))
        .filter(_build_cursor_filter())
    )
    last_distance = (
        candidates.filter(IsWithinSphereDistance("display_point", _CENTER, _RADIUS))
        .order_by("distance")
        .values("distance")[limit : limit + 1]
    )
    page_radius = Coalesce(Subquery(last_distance) + _TOLERANCE_METERS, _RADIUS)
    keys = (
        candidates.filter(IsWithinSphereDistance("display_point", _CENTER, page_radius))
        .order_by("distance", "-publish_at", "id")
        .values_list(*SortKey._fields)[: limit + 1]
    )
    return CompiledQuery(keys, SortKey)


def _build_cursor_filter() -> Q:
    return (
        Q(IsNull(_AFTER_ID, True))
        | Q(distance__gt=_AFTER_DISTANCE)
        | Q(distance=_AFTER_DISTANCE, publish_at__lt=_AFTER_PUBLISH_AT)
        | Q(distance=_AFTER_DISTANCE, publish_at=_AFTER_PUBLISH_AT, id__gt=_AFTER_ID)
    )
