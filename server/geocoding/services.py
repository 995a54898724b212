from collections.abc import Iterable, Iterator
from pathlib import Path

from django.db import connection, transaction

from geocoding.models import Place, PlaceKind, PlaceSource
from geocoding.normalization import list_house_number_keys, split_words
from geocoding.records import Coordinates, PlaceRecord

# Records with equal keys and equal merge distance become one place if they are chained within
# that distance. So a street absorbs its segments and its stops, and a shop keeps its branches.
MERGE_DISTANCE_METERS = {
    PlaceKind.LOCALITY: 2000,
    PlaceKind.STREET: 1000,
    PlaceKind.PARK: 1000,
    PlaceKind.WATER: 1000,
    PlaceKind.STOP: 1000,
    PlaceKind.LANDMARK: 100,
    PlaceKind.ADDRESS: 300,
}
MAX_LOCALITY_DISTANCE_METERS = 10_000

_SQL_DIRECTORY = Path(__file__).parent / "sql"


class EmptyImportError(Exception):
    pass


@transaction.atomic
def replace_places(*, source: PlaceSource, records: Iterable[PlaceRecord]) -> int:
    """Replaces the places of `source` and returns their count.

    Searches see the old rows until the commit, and an exception from `records` keeps them.
    Raises EmptyImportError if `records` holds no searchable name.
    """
    with connection.cursor() as cursor:
        # Without the lock, two concurrent imports would each keep the other's rows.
        cursor.execute("LOCK TABLE geocoding_place IN SHARE ROW EXCLUSIVE MODE")
        cursor.execute((_SQL_DIRECTORY / "create_staging_table.sql").read_text())
        with cursor.copy("COPY staged_place FROM STDIN") as copy:
            for record in records:
                for row in _build_staging_rows(record):
                    copy.write_row(row)

        Place.objects.filter(source=source).delete()
        cursor.execute((_SQL_DIRECTORY / "create_locality_table.sql").read_text())
        cursor.execute(
            (_SQL_DIRECTORY / "merge_staged_places.sql").read_text(),
            {"source": source.value, "max_locality_meters": MAX_LOCALITY_DISTANCE_METERS},
        )
        place_count: int = cursor.rowcount
        if place_count == 0:
            raise EmptyImportError("The input holds no named object and no address.")

        cursor.execute("DROP TABLE staged_place, staged_locality")
        # Until autovacuum runs, new trigram entries would sit in lists that each search scans.
        for index_name in ("place_name_trigram_index", "place_address_trigram_index"):
            cursor.execute("SELECT gin_clean_pending_list(%s::regclass)", [index_name])
        cursor.execute("ANALYZE geocoding_place")
    return place_count


def _build_staging_rows(record: PlaceRecord) -> Iterator[tuple[str | int, ...]]:
    words = split_words(record.name)
    if not words:
        return
    is_address = record.kind == PlaceKind.ADDRESS
    house_number_keys = list_house_number_keys(record.house_number) if is_address else [""]
    for key_index, house_number_key in enumerate(house_number_keys):
        # The index makes number 9 take precedence over the 9 of "9-11".
        precedence = key_index if is_address else list(PlaceKind).index(record.kind)
        yield (
            record.kind.value,
            record.name.strip(),
            record.house_number.strip(),
            " ".join(words),
            "".join(words),
            house_number_key,
            precedence,
            MERGE_DISTANCE_METERS[record.kind],
            _format_geometry(record.coordinates),
        )


def _format_geometry(coordinates: Coordinates) -> str:
    geometry_type = "POINT" if len(coordinates) == 1 else "LINESTRING"
    pairs = ",".join(f"{lng} {lat}" for lng, lat in coordinates)
    return f"SRID=4326;{geometry_type}({pairs})"
