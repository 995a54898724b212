"""Decides which grid cells the map draws as heat spots and which as markers."""

from posts import schemas
from posts.constants import (
    MAX_CELL_MARKERS,
    MAX_PRIORITY_MARKERS,
    MAX_STREET_ZOOM_WIDTH_METERS,
    MIN_HEAT_SPOT_POSTS,
)
from posts.geometry import BoundingBox, GeoPoint
from posts.grid import is_cell_in_box
from posts.selectors.area import AreaSearch
from posts.selectors.cells import CellCount, count_posts_by_cell
from posts.selectors.context import ReadContext
from posts.selectors.markers import build_marker, fetch_cell_markers, fetch_priority_markers


def get_post_map(
    context: ReadContext, search: AreaSearch, bbox: BoundingBox | None = None
) -> schemas.PostMap:
    """Return the heat spots of the whole radius and the markers in `bbox`."""
    counts = count_posts_by_cell(context, search)
    in_view = [count for count in counts if not bbox or is_cell_in_box(count.cell, bbox)]
    is_street_zoom = bbox is not None and bbox.width_meters <= MAX_STREET_ZOOM_WIDTH_METERS
    openable = [count for count in in_view if is_street_zoom or not _is_dense(count)]
    open_cells = _select_nearest_cells(openable, bbox.center if bbox else search.center)
    heat_spots = {
        count.cell: _build_heat_spot(count)
        for count in counts
        if _is_dense(count) and count.cell not in open_cells
    }

    closed_cells = [count.cell for count in in_view if count.cell not in open_cells]
    cell_rows = fetch_cell_markers(context, search, list(open_cells))
    priority_rows = fetch_priority_markers(context, search, closed_cells)
    return schemas.PostMap(
        markers=[
            build_marker(context, row, is_in_heat_spot=row.grid_cell in heat_spots)
            for row in (*priority_rows[:MAX_PRIORITY_MARKERS], *cell_rows)
        ],
        heat_spots=list(heat_spots.values()),
        total_count=sum(count.post_count for count in counts),
        is_truncated=len(open_cells) < len(openable) or len(priority_rows) > MAX_PRIORITY_MARKERS,
    )


def _is_dense(count: CellCount) -> bool:
    return count.post_count >= MIN_HEAT_SPOT_POSTS


def _select_nearest_cells(counts: list[CellCount], focus: GeoPoint) -> set[int]:
    """Return the cells nearest `focus` whose posts together fit the marker limit."""
    cells = set()
    remaining_markers = MAX_CELL_MARKERS
    for count in sorted(counts, key=lambda cell: focus.get_distance_meters(cell.get_mean_point())):
        if count.post_count <= remaining_markers:
            cells.add(count.cell)
            remaining_markers -= count.post_count
    return cells


def _build_heat_spot(count: CellCount) -> schemas.HeatSpot:
    point = count.get_mean_point()
    return schemas.HeatSpot(id=count.cell, lat=point.lat, lng=point.lng, count=count.post_count)
