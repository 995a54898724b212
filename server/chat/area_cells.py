"""Names the channel groups that carry area updates.

Cells are cubes in Earth-centred coordinates. Unlike a latitude and longitude grid, they need no
special case for the antimeridian or the poles, and any area touches at most eight.
"""

import itertools
import math

from common.geo import EARTH_RADIUS_METERS, MAX_RADIUS_KM, METERS_PER_KM

CELL_EDGE_METERS = 2 * MAX_RADIUS_KM * METERS_PER_KM


def convert_to_cartesian(lat: float, lng: float) -> tuple[float, float, float]:
    lat_radians, lng_radians = math.radians(lat), math.radians(lng)
    return (
        EARTH_RADIUS_METERS * math.cos(lat_radians) * math.cos(lng_radians),
        EARTH_RADIUS_METERS * math.cos(lat_radians) * math.sin(lng_radians),
        EARTH_RADIUS_METERS * math.sin(lat_radians),
    )


def get_area_groups(lat: float, lng: float, radius_km: float = 0) -> set[str]:
    """Returns the group of each cell within `radius_km` of the point."""
    radius_meters = radius_km * METERS_PER_KM
    indexes_by_axis = [
        {int((value + offset) // CELL_EDGE_METERS) for offset in (-radius_meters, 0, radius_meters)}
        for value in convert_to_cartesian(lat, lng)
    ]
    return {f"area.{x}.{y}.{z}" for x, y, z in itertools.product(*indexes_by_axis)}
