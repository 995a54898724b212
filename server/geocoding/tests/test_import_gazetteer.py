import io

import pytest
from django.core.management import CommandError, call_command

from geocoding.models import Place, PlaceKind, PlaceSource
from geocoding.records import PlaceRecord
from geocoding.services import replace_places
from geocoding.tests.extracts import ExtractBuilder

pytestmark = pytest.mark.django_db

STREET_TAGS = {"highway": "residential", "name": "Mill Road"}
SQUARE_OUTLINE = [(12.0, 51.0), (12.002, 51.0), (12.002, 51.002), (12.0, 51.002), (12.0, 51.0)]


@pytest.fixture
def extract(tmp_path):
    return ExtractBuilder(tmp_path / "extract.osm.pbf")


def import_file(path):
    output = io.StringIO()
    call_command("import_gazetteer", path, stdout=output)
    return output.getvalue()


def list_places(*fields):
    return sorted(Place.objects.values_list(*fields))


@pytest.mark.parametrize(
    ("tags", "expected_kind"),
    [
        ({"place": "suburb"}, "locality"),
        ({"place": "square"}, "street"),
        ({"highway": "bus_stop"}, "stop"),
        ({"leisure": "park"}, "park"),
        ({"natural": "water"}, "water"),
        ({"amenity": "cafe"}, "landmark"),
    ],
)
def test_import_classifies_named_node(extract, tags, expected_kind):
    extract.add_node((12.0, 51.0), {"name": "Linden", **tags})

    import_file(extract.write())

    assert list_places("name", "kind") == [("Linden", expected_kind)]


def test_import_stores_name_and_address_of_one_building(extract):
    tags = {"name": "Town Hall", "addr:street": "Mill Road", "addr:housenumber": "12a"}
    extract.add_way(SQUARE_OUTLINE, tags)

    import_file(extract.write())

    assert list_places("name", "house_number") == [("Mill Road", "12a"), ("Town Hall", "")]


def test_import_locates_multipolygon_at_its_centre(extract):
    extract.add_multipolygon(SQUARE_OUTLINE, {"name": "Wend Park", "leisure": "park"})

    import_file(extract.write())

    assert Place.objects.get().point.coords == pytest.approx((12.001, 51.001))


def test_import_locates_curved_street_on_the_street(extract):
    extract.add_way([(12.0, 51.0), (12.01, 51.0), (12.01, 51.004)], STREET_TAGS)

    import_file(extract.write())

    assert Place.objects.get().point.y == pytest.approx(51.0)


def test_import_merges_segments_and_stops_of_a_street(extract):
    extract.add_way([(12.0, 51.0), (12.05, 51.0)], STREET_TAGS)
    extract.add_way([(12.051, 51.0), (12.1, 51.0)], STREET_TAGS)
    extract.add_node((12.02, 51.0001), {"highway": "bus_stop", "name": "Mill Road"})

    import_file(extract.write())

    assert list_places("name", "kind") == [("Mill Road", "street")]


def test_import_keeps_streets_of_one_name_in_different_localities(extract):
    for lng, locality in [(12.0, "Harwell"), (12.2, "Saltcote")]:
        extract.add_node((lng, 51.001), {"place": "village", "name": locality})
        extract.add_way([(lng, 51.0), (lng + 0.01, 51.0)], STREET_TAGS)

    import_file(extract.write())

    localities = Place.objects.filter(name="Mill Road").values_list("locality", flat=True)
    assert sorted(localities) == ["Harwell", "Saltcote"]


def test_import_keeps_branches_of_a_shop(extract):
    for lng in (12.0, 12.005):
        extract.add_node((lng, 51.0), {"shop": "bakery", "name": "Corner Bakery"})

    import_file(extract.write())

    assert Place.objects.count() == 2


def test_import_accepts_clipped_ways(extract):
    extract.add_way([None, (12.0, 51.0)], STREET_TAGS)
    extract.add_way([None, None], {"highway": "primary", "name": "Outside Road"})

    import_file(extract.write())

    assert list_places("name") == [("Mill Road",)]


def test_import_skips_name_without_letters_or_digits(extract):
    extract.add_node((12.0, 51.0), {"name": "???"})
    extract.add_node((12.0, 51.0), {"name": "Tab\tand \\ backslash"})

    import_file(extract.write())

    assert list_places("name") == [("Tab\tand \\ backslash",)]


def test_import_twice_creates_no_duplicates(extract):
    extract.add_way([(12.0, 51.0), (12.01, 51.0)], STREET_TAGS)

    import_file(extract.write())
    import_file(extract.path)

    assert Place.objects.count() == 1


def test_import_keeps_sample_places(extract):
    sample = PlaceRecord("Wendmere", PlaceKind.LOCALITY, [(11.3, 48.2)])
    replace_places(source=PlaceSource.SAMPLE, records=[sample])
    extract.add_node((12.0, 51.0), {"name": "Old Mill"})

    import_file(extract.write())

    assert list_places("name", "source") == [("Old Mill", "osm"), ("Wendmere", "sample")]


def test_import_reports_progress(extract, monkeypatch):
    monkeypatch.setattr(
        "geocoding.management.commands.import_gazetteer.PROGRESS_INTERVAL_RECORDS", 2
    )
    for name in ("Old Mill", "Town Hall", "Lido"):
        extract.add_node((12.0, 51.0), {"name": name})

    assert import_file(extract.write()).splitlines() == [
        "Read 2 records...",
        "Read 3 records. Merging duplicates...",
        "Imported 3 places.",
    ]


@pytest.mark.parametrize(
    "damage_file",
    [
        pytest.param(lambda path: path.unlink(), id="missing"),
        pytest.param(lambda path: path.write_bytes(b""), id="empty"),
        pytest.param(lambda path: path.write_text("<osm></osm>"), id="not PBF"),
        pytest.param(lambda path: path.write_bytes(path.read_bytes()[:-10]), id="truncated"),
        pytest.param(lambda path: ExtractBuilder(path).write(), id="no objects"),
    ],
)
def test_import_of_bad_file_keeps_old_places(extract, damage_file):
    extract.add_way([(12.0, 51.0), (12.01, 51.0)], STREET_TAGS)
    import_file(extract.write())
    damage_file(extract.path)

    with pytest.raises(CommandError, match="The gazetteer is unchanged"):
        import_file(extract.path)

    assert list_places("name") == [("Mill Road",)]
