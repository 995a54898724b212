import math
from typing import NamedTuple, Self

from django.contrib.gis.geos import Point

from common.geo import METERS_PER_DEGREE, create_point, get_distance_meters, normalize_longitude


class GeoPoint(NamedTuple):
    """A plain point, which is far cheaper to create and read than a GEOS one."""

    lat: float
    lng: float

    @classmethod
    def from_geos(cls, point: Point) -> Self:
        return cls(lat=point.y, lng=point.x)

    def to_geos(self) -> Point:
        return create_point(lat=self.lat, lng=self.lng)

    def get_distance_meters(self, other: "GeoPoint") -> float:
        return get_distance_meters(*self, *other)


class BoundingBox(NamedTuple):
    """A viewport. `west` is greater than `east` when it crosses the antimeridian."""

    west: float
    south: float
    east: float
    north: float

    @property
    def width_degrees(self) -> float:
        width = self.east - self.west
        return width if width >= 0 else width + 360

    @property
    def width_meters(self) -> float:
        return self.width_degrees * METERS_PER_DEGREE * math.cos(math.radians(self.center.lat))

    @property
    def center(self) -> GeoPoint:
        lng = normalize_longitude(self.west + self.width_degrees / 2)
        return GeoPoint(lat=(self.south + self.north) / 2, lng=lng)
