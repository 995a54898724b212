"""Chooses the point that other users see for an approximate post. See docs/privacy.md."""

import math
import secrets

from common.geo import METERS_PER_DEGREE, normalize_longitude
from posts.geometry import GeoPoint

GRID_STEPS_PER_DEGREE = 1000
# 5 m inside the promised 150-300 m, so that any model of the Earth's shape agrees.
MIN_OFFSET_METERS = 155
MAX_OFFSET_METERS = 295
REFERENCE_RADIUS_METERS = 600
# Towards the poles the number of grid points within the offset grows without bound.
MAX_LATITUDE_DEGREES = 85


def choose_display_point(true_point: GeoPoint, reference_point: GeoPoint | None) -> GeoPoint:
    """Return the candidate nearest `reference_point`, or a random one if there is none.

    Independent offsets would average out to the true point over repeated posts.
    """
    candidates = list_display_candidates(true_point)
    if reference_point is None:
        return secrets.choice(candidates)
    return min(candidates, key=reference_point.get_distance_meters)


def list_display_candidates(true_point: GeoPoint) -> list[GeoPoint]:
    latitude_span = MAX_OFFSET_METERS / METERS_PER_DEGREE
    longitude_span = latitude_span / math.cos(math.radians(true_point.lat))
    grid_points = (
        round_to_grid(GeoPoint(lat=lat, lng=lng))
        for lat in _list_grid_lines(true_point.lat, latitude_span)
        for lng in _list_grid_lines(true_point.lng, longitude_span)
    )
    return [
        point
        for point in grid_points
        if MIN_OFFSET_METERS <= true_point.get_distance_meters(point) <= MAX_OFFSET_METERS
    ]


def round_to_grid(point: GeoPoint) -> GeoPoint:
    return GeoPoint(
        lat=_round_degrees(point.lat),
        lng=_round_degrees(normalize_longitude(_round_degrees(point.lng))),
    )


def _round_degrees(degrees: float) -> float:
    return round(degrees * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE


def _list_grid_lines(center_degrees: float, span_degrees: float) -> list[float]:
    first_step = math.floor((center_degrees - span_degrees) * GRID_STEPS_PER_DEGREE)
    last_step = math.ceil((center_degrees + span_degrees) * GRID_STEPS_PER_DEGREE)
    return [step / GRID_STEPS_PER_DEGREE for step in range(first_step, last_step + 1)]
