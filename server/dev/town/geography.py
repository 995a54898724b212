import json
import math
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from django.contrib.gis.geos import GEOSGeometry, LineString, Polygon

from common.geo import METERS_PER_DEGREE, normalize_longitude
from dev.town.content import Offset
from posts.geometry import GeoPoint

TOWN_NAME = "Wendmere"
DEFAULT_CENTER = GeoPoint(lat=48.2, lng=11.3)
DEFAULT_TIME_ZONE = "Europe/Berlin"
DEGREES_PER_HOUR = 15


@dataclass(frozen=True)
class TownFeature:
    name: str
    kind: str
    offsets: list[Offset]


@dataclass(frozen=True)
class Town:
    """The sample town, moved to `center`."""

    center: GeoPoint

    @property
    def time_zone(self) -> str:
        """Away from the default centre, this is an estimate from the longitude."""
        if self.center == DEFAULT_CENTER:
            return DEFAULT_TIME_ZONE
        # The sign of an Etc/GMT name is the opposite of its UTC offset.
        return f"Etc/GMT{-round(self.center.lng / DEGREES_PER_HOUR):+d}"

    def get_point(self, offset: Offset) -> GeoPoint:
        east_meters, north_meters = offset
        lng = self.center.lng + east_meters / _get_meters_per_longitude_degree(self.center)
        return GeoPoint(
            self.center.lat + north_meters / METERS_PER_DEGREE, normalize_longitude(lng)
        )


@cache
def load_features() -> dict[str, TownFeature]:
    """Reads the GeoJSON file from which the preview draws its street map, keyed by name."""
    collection = json.loads((Path(__file__).parent / "town.geo.json").read_bytes())
    features = (
        TownFeature(
            feature["properties"]["name"],
            feature["properties"]["kind"],
            _list_offsets(GEOSGeometry(json.dumps(feature["geometry"]))),
        )
        for feature in collection["features"]
    )
    return {feature.name: feature for feature in features}


def _list_offsets(geometry: GEOSGeometry) -> list[Offset]:
    outline = geometry.exterior_ring if isinstance(geometry, Polygon) else geometry
    coordinates = outline.coords if isinstance(outline, LineString) else [outline.centroid.coords]
    return [
        (
            (lng - DEFAULT_CENTER.lng) * _get_meters_per_longitude_degree(DEFAULT_CENTER),
            (lat - DEFAULT_CENTER.lat) * METERS_PER_DEGREE,
        )
        for lng, lat in coordinates
    ]


def _get_meters_per_longitude_degree(point: GeoPoint) -> float:
    return METERS_PER_DEGREE * math.cos(math.radians(point.lat))
