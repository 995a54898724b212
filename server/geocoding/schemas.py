from typing import Self

from common.schemas import Page, Schema
from geocoding.matching import PlaceMatch
from geocoding.models import PlaceKind, PlaceSource

COORDINATE_DECIMAL_PLACES = 6


class Place(Schema):
    """A place whose `source` is `osm` has to be shown with the OpenStreetMap attribution."""

    name: str
    kind: PlaceKind
    locality: str | None
    lat: float
    lng: float
    source: PlaceSource

    @classmethod
    def from_match(cls, match: PlaceMatch) -> Self:
        place = match.place
        # The position of a house number differs by country, so it follows the query.
        name_parts = [place.name, place.house_number]
        if match.term.is_number_first:
            name_parts.reverse()
        return cls(
            name=" ".join(filter(None, name_parts)),
            kind=PlaceKind(place.kind),
            locality=place.locality or None,
            lat=round(place.point.y, COORDINATE_DECIMAL_PLACES),
            lng=round(place.point.x, COORDINATE_DECIMAL_PLACES),
            source=PlaceSource(place.source),
        )


class PlacePage(Page[Place]):
    """The best matches. There is no further page, so `nextCursor` is null."""
