"""Streams the named objects and addresses of an OpenStreetMap extract."""

from collections.abc import Iterable, Iterator
from pathlib import Path

import osmium
from osmium.filter import KeyFilter
from osmium.osm import Area, Node, NodeRef, TagList, Way

from geocoding.models import PlaceKind
from geocoding.records import Coordinates, PlaceRecord

# The first match decides. None matches every value of the key.
_KIND_RULES: tuple[tuple[str, frozenset[str] | None, PlaceKind], ...] = (
    ("place", frozenset({"square"}), PlaceKind.STREET),
    (
        "place",
        frozenset(
            {"city", "town", "village", "hamlet", "borough", "suburb", "quarter", "neighbourhood"}
        ),
        PlaceKind.LOCALITY,
    ),
    ("public_transport", None, PlaceKind.STOP),
    ("railway", frozenset({"station", "halt", "tram_stop", "platform", "stop"}), PlaceKind.STOP),
    ("highway", frozenset({"bus_stop", "platform"}), PlaceKind.STOP),
    ("highway", None, PlaceKind.STREET),
    ("waterway", None, PlaceKind.WATER),
    ("natural", frozenset({"water", "bay", "wetland"}), PlaceKind.WATER),
    ("natural", frozenset({"wood", "heath", "grassland"}), PlaceKind.PARK),
    ("leisure", frozenset({"park", "garden", "nature_reserve", "common"}), PlaceKind.PARK),
    ("landuse", frozenset({"forest", "meadow", "grass", "allotments", "cemetery"}), PlaceKind.PARK),
)


class InvalidExtractError(Exception):
    pass


def read_extract(path: Path) -> Iterator[PlaceRecord]:
    """Raises InvalidExtractError if `path` is missing, truncated or not in the PBF format."""
    try:
        objects = (
            osmium.FileProcessor(osmium.io.File(str(path), "pbf"))
            .with_areas(KeyFilter("name", "addr:housenumber"))
            .with_filter(KeyFilter("name", "addr:housenumber"))
        )
        for osm_object in objects:
            if coordinates := _get_coordinates(osm_object):
                yield from _build_records(osm_object.tags, coordinates)
    except RuntimeError as error:
        raise InvalidExtractError(f"Cannot read {path}: {error}") from error


def _get_coordinates(osm_object: object) -> Coordinates:
    if isinstance(osm_object, Node):
        return _list_valid_coordinates([osm_object])
    if isinstance(osm_object, Way):
        return _list_valid_coordinates(osm_object.nodes)
    # A closed way is also reported as an area, so only the areas of relations are new.
    if isinstance(osm_object, Area) and not osm_object.from_way():
        rings = [_list_valid_coordinates(ring) for ring in osm_object.outer_rings()]
        return max(rings, key=len, default=[])
    return []


def _list_valid_coordinates(nodes: Iterable[Node | NodeRef]) -> Coordinates:
    # In a clipped extract, the nodes of a way that lie outside it have no location.
    return [(node.location.lon, node.location.lat) for node in nodes if node.location.valid()]


def _build_records(tags: TagList, coordinates: Coordinates) -> Iterator[PlaceRecord]:
    if name := tags.get("name"):
        yield PlaceRecord(name, _classify_tags(tags), coordinates)
    street_name = tags.get("addr:street") or tags.get("addr:place")
    house_number = tags.get("addr:housenumber")
    if street_name and house_number:
        yield PlaceRecord(street_name, PlaceKind.ADDRESS, coordinates, house_number)


def _classify_tags(tags: TagList) -> PlaceKind:
    for key, values, kind in _KIND_RULES:
        if key in tags and (values is None or tags[key] in values):
            return kind
    return PlaceKind.LANDMARK
