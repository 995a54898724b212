import math

from django.contrib.gis.geos import Point

WGS84_SRID = 4326
# The mean radius, which PostGIS also uses for `<->` on geography.
EARTH_RADIUS_METERS = 6_371_008.7714
METERS_PER_KM = 1000
METERS_PER_DEGREE = EARTH_RADIUS_METERS * math.pi / 180

MIN_RADIUS_KM = 0.5
MAX_RADIUS_KM = 10.0
DEFAULT_RADIUS_KM = 2.0


def create_point(*, lat: float, lng: float) -> Point:
    return Point(lng, lat, srid=WGS84_SRID)


def normalize_longitude(lng: float) -> float:
    return (lng + 180) % 360 - 180


def get_distance_meters(lat_a: float, lng_a: float, lat_b: float, lng_b: float) -> float:
    """Great-circle distance by the haversine formula."""
    haversine = (
        math.sin(math.radians(lat_b - lat_a) / 2) ** 2
        + math.cos(math.radians(lat_a))
        * math.cos(math.radians(lat_b))
        * math.sin(math.radians(lng_b - lng_a) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * math.asin(min(1.0, math.sqrt(haversine)))


def get_point_distance_meters(point_a: Point, point_b: Point) -> float:
    return get_distance_meters(point_a.y, point_a.x, point_b.y, point_b.x)
