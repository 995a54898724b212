"""Support for the Hypothesis tests."""

from contextlib import contextmanager
from math import asin, atan2, cos, degrees, radians, sin

from django.db import transaction
from hypothesis import strategies as st

from common.geo import EARTH_RADIUS_METERS, normalize_longitude
from posts.geometry import GeoPoint

points = st.builds(
    GeoPoint,
    lat=st.floats(-85, 85),
    lng=st.floats(-180, 180) | st.sampled_from([-180, -179.999, 179.999, 180]),
)


def move_point(start, *, meters, bearing_degrees):
    """Return the destination along a great circle."""
    lat, bearing, angle = radians(start.lat), radians(bearing_degrees), meters / EARTH_RADIUS_METERS
    end_lat = asin(sin(lat) * cos(angle) + cos(lat) * sin(angle) * cos(bearing))
    turn = atan2(sin(bearing) * sin(angle) * cos(lat), cos(angle) - sin(lat) * sin(end_lat))
    return GeoPoint(lat=degrees(end_lat), lng=normalize_longitude(start.lng + degrees(turn)))


@contextmanager
def rolled_back_transaction():
    """Isolates one example. pytest-django only rolls back after the last one."""
    with transaction.atomic():
        yield
        transaction.set_rollback(True)
