import pytest

from dev.town.content import load_content
from dev.town.geography import DEFAULT_CENTER, Town
from dev.town.seeding.gazetteer import seed_gazetteer
from geocoding.models import PlaceKind, PlaceSource
from geocoding.records import PlaceRecord
from geocoding.services import replace_places

pytestmark = pytest.mark.django_db

URL = "/api/v1/geocode"
ORIGIN = {"lat": 51.0, "lng": 12.0}


@pytest.fixture
def sample_gazetteer():
    seed_gazetteer(Town(DEFAULT_CENTER), load_content().cities)


def build_record(name, *, lng=12.0, kind=PlaceKind.STREET, house_number=""):
    kind = PlaceKind.ADDRESS if house_number else kind
    return PlaceRecord(name, kind, [(lng, 51.0)], house_number)


def store_records(*records):
    replace_places(source=PlaceSource.OPENSTREETMAP, records=records)


def search(client, query, origin=ORIGIN):
    response = client.get(URL, {"q": query, **origin})
    assert response.status_code == 200
    return response.json()["results"]


def search_names(client, query, origin=ORIGIN):
    return [result["name"] for result in search(client, query, origin)]


def test_geocode_returns_place_with_locality_and_source(guest_client):
    store_records(
        build_record("Mill Road", lng=12.01), build_record("Harwell", kind=PlaceKind.LOCALITY)
    )

    assert search(guest_client, "mill road") == [
        {
            "name": "Mill Road",
            "kind": "street",
            "locality": "Harwell",
            "lat": 51.0,
            "lng": 12.01,
            "source": "osm",
        }
    ]


@pytest.mark.usefixtures("sample_gazetteer")
@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("tromso", "Tromsø"),
        ("lodz", "Łódź"),
        ("SÃO PAULO", "São Paulo"),
        ("sa\u0303o paulo", "São Paulo"),
        ("schleussig", "Schleußig"),
        ("  st annes   church ", "St Anne's Church"),
        ("St. Anne\u2019s Church", "St Anne's Church"),
        ("highstreet", "High Street"),
    ],
)
def test_geocode_ignores_case_accents_and_punctuation(guest_client, query, expected_name):
    assert search_names(guest_client, query)[0] == expected_name


@pytest.mark.usefixtures("sample_gazetteer")
@pytest.mark.parametrize(
    ("query", "expected_name"),
    [("playh", "Playhouse Theatre"), ("libr", "Central Library"), ("hall tow", "Town Hall")],
)
def test_geocode_matches_prefixes_of_words(guest_client, query, expected_name):
    assert search_names(guest_client, query)[0] == expected_name


@pytest.mark.usefixtures("sample_gazetteer")
@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("markte street", "Market Street"),
        ("bandstnd", "The Bandstand"),
        ("zuerich", "Zürich"),
        ("orchad street 7", "Orchard Street 7"),
    ],
)
def test_geocode_tolerates_small_typos(guest_client, query, expected_name):
    assert search_names(guest_client, query)[0] == expected_name


@pytest.mark.usefixtures("sample_gazetteer")
def test_geocode_lists_street_once_without_its_addresses(guest_client):
    assert search_names(guest_client, "market street") == ["Market Street"]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("mill road 12", "Mill Road 12"),
        ("12 mill road", "12 Mill Road"),
        ("12, Mill Ro", "12 Mill Road"),
        ("mill road 12 A", "Mill Road 12a"),
        ("mill road 1-3", "Mill Road 1-3"),
        ("mill road 3", "Mill Road 1-3"),
        ("mill road 1", "Mill Road 1"),
        ("mill road 13", "Mill Road 13"),
    ],
)
def test_geocode_accepts_house_number_before_or_after_street(guest_client, query, expected_name):
    numbers = ("1", "1-3", "12", "12a", "13")
    store_records(*(build_record("Mill Road", house_number=number) for number in numbers))

    assert search_names(guest_client, query)[0] == expected_name


def test_geocode_tells_number_in_name_from_house_number(guest_client):
    store_records(build_record("Route 66"), build_record("Route 66", house_number="5"))

    assert search_names(guest_client, "route 66") == ["Route 66"]
    assert search_names(guest_client, "route 66 5") == ["Route 66 5"]


def test_geocode_falls_back_to_street_for_unknown_house_number(guest_client):
    store_records(build_record("Mill Road"), build_record("Hill Road", house_number="99"))

    assert search_names(guest_client, "mill road 99") == ["Mill Road"]


@pytest.mark.parametrize("query", ["Mill Road 5, 04229 Leipzig", "5 Mill Road, Saxony, Germany"])
def test_geocode_ignores_postcode_and_region(guest_client, query):
    store_records(build_record("Mill Road", house_number="5"))

    assert [result["kind"] for result in search(guest_client, query)] == ["address"]


def test_geocode_ranks_by_nearness_to_locality_in_query(guest_client):
    store_records(
        build_record("Mill Road"),
        build_record("Mill Road", lng=13.0),
        build_record("Drovers Green", lng=13.01, kind=PlaceKind.LOCALITY),
    )

    assert search(guest_client, "mill road drovers green")[0]["lng"] == 13.0


def test_geocode_ranks_by_match_before_nearness(guest_client):
    store_records(
        build_record("Old Mill"),
        build_record("Mill Road", lng=12.1),
        build_record("Mill", lng=12.2),
    )

    assert search_names(guest_client, "mill") == ["Mill", "Mill Road", "Old Mill"]


def test_geocode_ranks_equal_matches_by_nearness(guest_client):
    store_records(*(build_record("Mill Road", lng=lng) for lng in (12.0, 12.5, 13.0)))

    results = search(guest_client, "mill road", {"lat": 51.0, "lng": 12.9})

    assert [result["lng"] for result in results] == [13.0, 12.5, 12.0]


def test_geocode_measures_nearness_across_antimeridian(guest_client):
    store_records(build_record("Mill Road", lng=179.0), build_record("Mill Road", lng=-179.9))

    assert search(guest_client, "mill road", {"lat": 51.0, "lng": 179.9})[0]["lng"] == -179.9


def test_geocode_ranks_locality_above_nearer_namesake(guest_client):
    store_records(
        build_record("Paris", kind=PlaceKind.LANDMARK),
        build_record("Paris", lng=2.35, kind=PlaceKind.LOCALITY),
    )

    assert [result["kind"] for result in search(guest_client, "paris")] == ["locality", "landmark"]


def test_geocode_keeps_exact_match_among_many_nearer_prefixes(guest_client):
    store_records(build_record("Mill", lng=13.0), *(build_record(f"Mill {n}") for n in range(15)))

    names = search_names(guest_client, "mill")

    assert (names[0], len(names)) == ("Mill", 10)


@pytest.mark.usefixtures("sample_gazetteer")
def test_geocode_works_without_origin(guest_client):
    assert search_names(guest_client, "old town", {}) == ["Old Town"]


@pytest.mark.usefixtures("sample_gazetteer")
def test_geocode_makes_two_queries_for_a_name(guest_client, django_assert_num_queries):
    with django_assert_num_queries(2):
        search(guest_client, "castle")


@pytest.mark.usefixtures("sample_gazetteer")
@pytest.mark.parametrize(
    "query", ["%", "_", "'", "\\", ".*", "<script>", "\U0001f600", "שלום\nעולם", "xyzzy"]
)
def test_geocode_treats_query_as_text(guest_client, query):
    assert search(guest_client, query) == []


@pytest.mark.parametrize(
    ("parameters", "expected_fields"),
    [
        ({}, {"q": ["required"]}),
        ({"q": "   "}, {"q": ["blank"]}),
        ({"q": "a" * 201}, {"q": ["max_length"]}),
        ({"q": "mill\x00"}, {"q": ["null_characters_not_allowed"]}),
        ({"q": "mill", "lat": 51}, {"lng": ["required"]}),
        ({"q": "mill", "lat": 91, "lng": 12}, {"lat": ["max_value"]}),
    ],
)
def test_geocode_rejects_invalid_parameters(guest_client, parameters, expected_fields):
    response = guest_client.get(URL, parameters)

    assert (response.status_code, response.json()["fields"]) == (400, expected_fields)
