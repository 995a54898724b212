"""The fixed grid on which heat spots are counted.

Rows are bands of latitude. Each row is divided into columns of the same width in meters, so cells
are about square everywhere. A cell's id is `row * ROW_STRIDE + column`.
"""

import math
from collections.abc import Iterator

from django.db.models import BigIntegerField, Expression
from django.db.models.functions import Cast, Cos, Floor, Radians

from common.geo import EARTH_RADIUS_METERS, METERS_PER_DEGREE
from posts.geometry import BoundingBox, GeoPoint

CELL_SIZE_METERS = 500
CELL_SIZE_DEGREES = CELL_SIZE_METERS / METERS_PER_DEGREE
# More than the 80,061 columns of a row at the equator.
ROW_STRIDE = 100_000


def build_cell_expression(lat: Expression, lng: Expression) -> Expression:
    """Return the SQL for the id of the cell that contains a point."""
    row = Floor((lat + 90) / CELL_SIZE_DEGREES)
    row_scale = Cos(Radians((row + 0.5) * CELL_SIZE_DEGREES - 90))
    column = Floor((lng + 180) * row_scale / CELL_SIZE_DEGREES)
    return Cast(row * ROW_STRIDE + column, BigIntegerField())


def list_cells_in_radius(center: GeoPoint, radius_meters: float) -> list[int]:
    """Return the ids of the cells that the circle's bounding box touches."""
    latitude_span = radius_meters / METERS_PER_DEGREE
    longitude_span = 180.0
    if abs(center.lat) + latitude_span < 90:
        sine = math.sin(radius_meters / EARTH_RADIUS_METERS) / math.cos(math.radians(center.lat))
        longitude_span = math.degrees(math.asin(sine))
    cells: list[int] = []
    for row in range(
        _get_row(center.lat - latitude_span), _get_row(center.lat + latitude_span) + 1
    ):
        for columns in _get_column_ranges(row, center.lng - longitude_span, 2 * longitude_span):
            cells.extend(range(row * ROW_STRIDE + columns.start, row * ROW_STRIDE + columns.stop))
    return cells


def is_cell_in_box(cell: int, box: BoundingBox) -> bool:
    """Return whether the cell and the box overlap."""
    row, column = divmod(cell, ROW_STRIDE)
    return _get_row(box.south) <= row <= _get_row(box.north) and any(
        column in columns for columns in _get_column_ranges(row, box.west, box.width_degrees)
    )


def _get_row(lat: float) -> int:
    return math.floor((min(max(lat, -90), 90) + 90) / CELL_SIZE_DEGREES)


def _get_column_ranges(row: int, west: float, width_degrees: float) -> Iterator[range]:
    """Yield the row's columns east of `west`: two ranges if they cross the antimeridian."""
    row_scale = math.cos(math.radians((row + 0.5) * CELL_SIZE_DEGREES - 90))
    columns_per_degree = max(row_scale, 0) / CELL_SIZE_DEGREES
    start = (west + 180) % 360
    end = start + width_degrees
    yield range(int(start * columns_per_degree), int(min(end, 360) * columns_per_degree) + 1)
    if end >= 360:
        yield range(int((end - 360) * columns_per_degree) + 1)
