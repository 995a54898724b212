"""Pages through the posts around a point, by distance and then recency."""

from datetime import datetime
from functools import cache
from typing import NamedTuple
from uuid import UUID

from django.db.models import DateTimeField, FloatField, Q, UUIDField
from django.db.models.lookups import IsNull

from common.pagination import decode_cursor, encode_cursor
from posts import schemas
from posts.expressions import (
    CircleBounds,
    FirstRowsWithTies,
    MakeGeography,
    RowFilter,
    SphereDistance,
)
from posts.models import Post
from posts.models.post import HAS_LIVE_STATUS
from posts.selectors.area import AreaSearch, build_search_filter
from posts.selectors.compiled_query import CompiledQuery, Parameter
from posts.selectors.context import ReadContext
from posts.selectors.details import load_posts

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
    a tie-break. So a subquery orders by distance alone, and only its rows are fully sorted.
    """
    posts = Post.objects.annotate(distance=SphereDistance("display_point", _CENTER))
    is_match = build_search_filter() & _build_cursor_filter()
    nearest_ids = (
        posts.filter(
            HAS_LIVE_STATUS,
            RowFilter(is_match),
            display_point__bboverlaps=CircleBounds(_CENTER, _RADIUS),
        )
        .order_by("distance")
        .values("id")
    )
    keys = (
        posts.filter(
            id__in=FirstRowsWithTies(nearest_ids, row_count=limit + 1), distance__lte=_RADIUS
        )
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
