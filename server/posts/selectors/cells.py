"""Selects and counts the posts in a radius by grid cell."""

import math
from typing import NamedTuple

from django.contrib.postgres.fields import ArrayField
from django.db.models import BigIntegerField, Count, F, FloatField, Q, QuerySet, Sum
from django.db.models.lookups import GreaterThanOrEqual

from common.geo import EARTH_RADIUS_METERS
from posts.expressions import EqualsAny, OpaqueIntegerArray, RowFilter
from posts.geometry import GeoPoint
from posts.grid import list_cells_in_radius
from posts.models import Post
from posts.models.post import HAS_LIVE_STATUS
from posts.selectors.area import AreaSearch, build_search_filter
from posts.selectors.compiled_query import CompiledQuery, Parameter, format_array
from posts.selectors.context import ReadContext

CELLS = Parameter("cells", ArrayField(BigIntegerField()))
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


def get_posts_in_radius() -> QuerySet[Post]:
    """Return a search's posts, for a compiled query that adds a condition with an index."""
    is_in_radius = GreaterThanOrEqual(PROXIMITY, _MIN_PROXIMITY)
    return Post.objects.filter(HAS_LIVE_STATUS, RowFilter(Q(is_in_radius) & build_search_filter()))


def get_posts_in_cells() -> QuerySet[Post]:
    return get_posts_in_radius().filter(EqualsAny(F("grid_cell"), OpaqueIntegerArray(CELLS)))


def get_search_values(context: ReadContext, search: AreaSearch) -> dict[str, object]:
    """Return the values for the parameters of `get_posts_in_radius`."""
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
    return _COUNT_QUERY.fetch_rows(**get_search_values(context, search), cells=format_array(cells))


_COUNT_QUERY = CompiledQuery(
    get_posts_in_cells()
    .values("grid_cell")
    .annotate(post_count=Count("*"), x=Sum("display_x"), y=Sum("display_y"), z=Sum("display_z"))
    .values_list("grid_cell", "post_count", "x", "y", "z"),
    CellCount,
)
