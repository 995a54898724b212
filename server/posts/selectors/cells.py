"""Selects and counts the posts in a radius by grid cell."""

import math
from typing import NamedTuple

from django.contrib.postgres.fields import ArrayField
from django.db.models import BigIntegerField, Count, F, FloatField, QuerySet, Sum

from common.geo import EARTH_RADIUS_METERS
from posts.expressions import EqualsAny
from posts.geometry import GeoPoint
from posts.grid import list_cells_in_radius
from posts.models import Post
from posts.selectors.area import AreaSearch, get_matching_posts
from posts.selectors.compiled_query import CompiledQuery, Parameter
from posts.selectors.context import ReadContext

_CELLS = Parameter("cells", ArrayField(BigIntegerField()))
# The cosine of the angle between a post and the search's center: greater is nearer.
PROXIMITY = (
    F("display_x") * Parameter("center_x", FloatField())
    + F("display_y") * Parameter("center_y", FloatField())
    + F("display_z") * Parameter("center_z", FloatField())
)
_MIN_PROXIMITY = Parameter("min_proximity", FloatField())


class CellCount(NamedTuple):
    """A cell's number of posts and the sum of their unit vectors."""

    cell: int
    post_count: int
    x: float
    y: float
    z: float

    def get_mean_point(self) -> GeoPoint:
        return GeoPoint(
            lat=math.degrees(math.atan2(self.z, math.hypot(self.x, self.y))),
            lng=math.degrees(math.atan2(self.y, self.x)),
        )


def get_posts_in_cells() -> QuerySet[Post]:
    """Return a search's posts within the parameter `cells`, for a compiled query."""
    return (
        get_matching_posts()
        .alias(proximity=PROXIMITY)
        .filter(EqualsAny(F("grid_cell"), _CELLS), proximity__gte=_MIN_PROXIMITY)
    )


def get_search_values(context: ReadContext, search: AreaSearch) -> dict[str, object]:
    """Return the values for `get_posts_in_cells`, apart from `cells`."""
    lat, lng = math.radians(search.center.lat), math.radians(search.center.lng)
    return {
        **search.get_filter_values(context),
        "center_x": math.cos(lat) * math.cos(lng),
        "center_y": math.cos(lat) * math.sin(lng),
        "center_z": math.sin(lat),
        "min_proximity": math.cos(search.radius_meters / EARTH_RADIUS_METERS),
    }


def count_posts_by_cell(context: ReadContext, search: AreaSearch) -> list[CellCount]:
    cells = list_cells_in_radius(search.center, search.radius_meters)
    return _COUNT_QUERY.fetch_rows(**get_search_values(context, search), cells=cells)


_COUNT_QUERY = CompiledQuery(
    get_posts_in_cells()
    .values("grid_cell")
    .annotate(post_count=Count("*"), x=Sum("display_x"), y=Sum("display_y"), z=Sum("display_z"))
    .values_list("grid_cell", "post_count", "x", "y", "z"),
    CellCount,
)
