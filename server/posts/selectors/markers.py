"""Selects the posts that the map draws one by one."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import BigIntegerField, Case, F, Q, QuerySet, When
from django.db.models.functions import Coalesce, Left

from businesses.schemas import build_logo_url
from posts import schemas
from posts.choices import (
    URGENT_ALERT_TYPES,
    AlertType,
    BalloonType,
    EventCategory,
    Layer,
    PostKind,
    PostStatus,
)
from posts.constants import MAX_MARKER_LABEL_CODE_POINTS, MAX_PRIORITY_MARKERS
from posts.expressions import EqualsAny, RowFilter
from posts.lifecycle import get_effective_status
from posts.models import Post
from posts.selectors.area import AreaSearch
from posts.selectors.cells import (
    CELLS,
    PROXIMITY,
    get_posts_in_cells,
    get_posts_in_radius,
    get_search_values,
)
from posts.selectors.compiled_query import VIEWER_ID, CompiledQuery, Parameter, format_array
from posts.selectors.context import ReadContext
from posts.selectors.photos import build_is_seen_expression, build_photo_url, build_thumbnail_url


class MarkerRow(NamedTuple):
    id: UUID
    kind: PostKind
    layer: Layer
    balloon_type: BalloonType | None
    alert_type: AlertType | None
    label: str
    display_lat: float
    display_lng: float
    grid_cell: int
    status: PostStatus
    publish_at: datetime
    expires_at: datetime
    is_owner: bool
    cover_photo_id: UUID | None
    is_cover_seen: bool
    event__category: EventCategory | None
    event__starts_at: datetime | None
    business__logo: str | None


def fetch_cell_markers(
    context: ReadContext, search: AreaSearch, cells: list[int]
) -> list[MarkerRow]:
    """Return every matching post in `cells`."""
    return _CELL_QUERY.fetch_rows(**get_search_values(context, search), cells=format_array(cells))


def fetch_priority_markers(
    context: ReadContext, search: AreaSearch, cells: list[int]
) -> list[MarkerRow]:
    """Return the viewer's own posts and then the urgent alerts in `cells`, nearest first.

    One row more than `MAX_PRIORITY_MARKERS` signals that others were left out.
    """
    return _PRIORITY_QUERY.fetch_rows(
        **get_search_values(context, search),
        cells=format_array(cells),
        first_cell=min(cells, default=0),
        last_cell=max(cells, default=0),
    )


def build_marker(
    context: ReadContext, row: MarkerRow, *, is_in_heat_spot: bool
) -> schemas.MapMarker:
    return schemas.MapMarker(
        id=row.id,
        kind=row.kind,
        layer=row.layer,
        balloon_type=row.balloon_type,
        alert_type=row.alert_type,
        event_category=row.event__category,
        label=row.label,
        display_lat=row.display_lat,
        display_lng=row.display_lng,
        status=get_effective_status(row, context.now),
        expires_at=row.expires_at,
        is_owner=row.is_owner,
        is_in_heat_spot=is_in_heat_spot,
        cover=_build_cover(context, row),
        event_starts_at=row.event__starts_at,
        business_logo_url=build_logo_url(context.base_url, row.business__logo),
    )


def _build_cover(context: ReadContext, row: MarkerRow) -> schemas.MarkerCover | None:
    if row.cover_photo_id is None:
        return None
    return schemas.MarkerCover(
        id=row.cover_photo_id,
        thumbnail_url=build_thumbnail_url(build_photo_url(context.base_url, row.cover_photo_id)),
        is_seen=row.is_cover_seen,
    )


_IS_OWNER = Case(When(author_id=VIEWER_ID, then=True), default=False)


def _select_marker_columns(posts: QuerySet[Post]) -> QuerySet[Post, Any]:
    return posts.annotate(
        label=Left(Coalesce("event__title", "text"), MAX_MARKER_LABEL_CODE_POINTS),
        is_owner=_IS_OWNER,
        is_cover_seen=build_is_seen_expression("cover_photo_id"),
    ).values_list(*MarkerRow._fields)


def _compile_priority_query() -> CompiledQuery[MarkerRow]:
    ordering = (_IS_OWNER.desc(), PROXIMITY.desc(), "id")
    is_urgent = Q(
        alert_type__in=URGENT_ALERT_TYPES,
        grid_cell__gte=Parameter("first_cell", BigIntegerField()),
        grid_cell__lte=Parameter("last_cell", BigIntegerField()),
    )
    post_ids = (
        get_posts_in_radius()
        .filter(Q(author_id=VIEWER_ID) | is_urgent, RowFilter(EqualsAny(F("grid_cell"), CELLS)))
        .order_by(*ordering)
        .values("id")[: MAX_PRIORITY_MARKERS + 1]
    )
    posts = Post.objects.filter(id__in=post_ids).order_by(*ordering)
    return CompiledQuery(_select_marker_columns(posts), MarkerRow)


_CELL_QUERY = CompiledQuery(_select_marker_columns(get_posts_in_cells()), MarkerRow)
_PRIORITY_QUERY = _compile_priority_query()
