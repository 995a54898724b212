from collections.abc import Iterator

from django.contrib.gis.geos import LineString

from dev.town.content import Offset, SampleCity
from dev.town.geography import TOWN_NAME, Town, TownFeature, load_features
from geocoding.models import Place, PlaceKind, PlaceSource
from geocoding.records import PlaceRecord
from geocoding.services import replace_places
from posts.geometry import GeoPoint

HOUSES_PER_STREET = 30

_PLACE_KINDS = {
    "town": PlaceKind.LOCALITY,
    "district": PlaceKind.LOCALITY,
    "street": PlaceKind.STREET,
    "ring_road": PlaceKind.STREET,
    "square": PlaceKind.STREET,
    "park": PlaceKind.PARK,
    "river": PlaceKind.WATER,
    "lake": PlaceKind.WATER,
    "landmark": PlaceKind.LANDMARK,
}


def seed_gazetteer(town: Town, cities: list[SampleCity]) -> None:
    records = [
        PlaceRecord(city.name, PlaceKind.LOCALITY, [(city.lng, city.lat)]) for city in cities
    ]
    for feature in load_features().values():
        if feature.kind in _PLACE_KINDS:
            records.extend(_build_records(town, feature))
    replace_places(source=PlaceSource.SAMPLE, records=records)


def find_seeded_center() -> GeoPoint | None:
    place = Place.objects.filter(source=PlaceSource.SAMPLE, name=TOWN_NAME).first()
    return GeoPoint(round(place.point.y, 6), round(place.point.x, 6)) if place else None


def _build_records(town: Town, feature: TownFeature) -> Iterator[PlaceRecord]:
    def get_coordinates(offsets: list[Offset]) -> list[tuple[float, float]]:
        return [(point.lng, point.lat) for point in map(town.get_point, offsets)]

    yield PlaceRecord(feature.name, _PLACE_KINDS[feature.kind], get_coordinates(feature.offsets))
    if feature.kind == "street":
        street = LineString(feature.offsets)
        for number in range(1, HOUSES_PER_STREET + 1):
            house = street.interpolate_normalized(number / (HOUSES_PER_STREET + 1))
            coordinates = get_coordinates([(house.x, house.y)])
            yield PlaceRecord(feature.name, PlaceKind.ADDRESS, coordinates, str(number))
