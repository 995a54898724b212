import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st
from rest_framework.test import APIClient

from posts.display_point import choose_display_point, list_display_candidates
from posts.geometry import BoundingBox, GeoPoint
from posts.grid import is_cell_in_box, list_cells_in_radius
from posts.tests.factories import (
    PostFactory,
)
from posts.tests.requests import (
    fetch_map,
    fetch_nearby_page,
)
from posts.tests.strategies import move_point, points, rolled_back_transaction

bearings = st.floats(0, 360)


@given(true_point=points, reference_point=st.none() | points)
@example(true_point=GeoPoint(85, 180), reference_point=None)
def test_display_point_lies_150_to_300_meters_away(true_point, reference_point):
    display_point = choose_display_point(true_point, reference_point)

    assert 150 <= display_point.get_distance_meters(true_point) <= 300


@given(true_point=points)
def test_candidates_are_valid_points_of_shared_grid(true_point):
    for lat, lng in list_display_candidates(true_point):
        assert (round(lat, 3), round(lng, 3)) == (lat, lng)
        assert -180 <= lng < 180


@given(true_point=points)
def test_repeated_post_from_one_point_reuses_display_point(true_point):
    first_point = choose_display_point(true_point, None)

    assert choose_display_point(true_point, first_point) == first_point


@pytest.mark.django_db
@given(center=points, radius_meters=st.floats(500, 10_000), bearing=bearings)
def test_cells_in_radius_cover_cell_that_database_assigns(center, radius_meters, bearing):
    point = move_point(center, meters=radius_meters - 0.01, bearing_degrees=bearing)
    with rolled_back_transaction():
        cell = PostFactory(**point._asdict()).grid_cell

    assert cell in list_cells_in_radius(center, radius_meters)


@pytest.mark.django_db
@given(point=points)
def test_box_touches_cell_of_point_inside_but_not_of_point_2_km_east(point):
    south_west = move_point(point, meters=100, bearing_degrees=225)
    north_east = move_point(point, meters=100, bearing_degrees=45)
    box = BoundingBox(south_west.lng, south_west.lat, north_east.lng, north_east.lat)
    outside_point = move_point(point, meters=2000, bearing_degrees=90)
    with rolled_back_transaction():
        inside_cell = PostFactory(**point._asdict()).grid_cell
        outside_cell = PostFactory(**outside_point._asdict()).grid_cell

    assert is_cell_in_box(inside_cell, box)
    assert not is_cell_in_box(outside_cell, box)


@pytest.mark.django_db
@settings(max_examples=30)
@given(
    center=points,
    radius_meters=st.integers(500, 10_000),
    offsets=st.lists(st.tuples(st.integers(0, 12_000), bearings), max_size=8),
)
def test_list_and_map_agree_with_great_circle_distance(center, radius_meters, offsets):
    # Half a meter keeps every post off the circle itself.
    distances = [meters + 0.5 for meters, _ in offsets]
    query = {**center._asdict(), "radiusKm": radius_meters / 1000}
    with rolled_back_transaction():
        for meters, (_, bearing) in zip(distances, offsets, strict=True):
            PostFactory(**move_point(center, meters=meters, bearing_degrees=bearing)._asdict())
        posts = fetch_nearby_page(APIClient(), **query)["results"]
        total_count = fetch_map(APIClient(), **query)["totalCount"]

    expected_distances = sorted(meters for meters in distances if meters < radius_meters)
    assert [post["distanceMeters"] for post in posts] == expected_distances
    assert total_count == len(expected_distances)
