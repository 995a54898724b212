from dataclasses import dataclass

from geocoding.models import PlaceKind

Coordinates = list[tuple[float, float]]


@dataclass(frozen=True)
class PlaceRecord:
    """An object of a data source. Records that describe one place are merged on import."""

    name: str
    kind: PlaceKind
    coordinates: Coordinates
    """(longitude, latitude) pairs: a point, a line, or the closed outline of an area."""
    house_number: str = ""
