import pytest

from accounts.tests.factories import UserFactory
from businesses.tests.factories import BusinessFactory
from posts.constants import MAX_CELL_MARKERS, MAX_PRIORITY_MARKERS
from posts.models import Post
from posts.tests.factories import AlertFactory, EventFactory, PostFactory
from posts.tests.requests import CENTER, fetch_map, get_ids, get_latitude_north_by, publish_post

STREET_BOX = "-3.705,40.395,-3.695,40.405"
DISTRICT_BOX = "-3.715,40.39,-3.685,40.41"


def create_stack(count, factory=PostFactory, **fields):
    return Post.objects.bulk_create(factory.build_batch(count, author=UserFactory(), **fields))


def get_marker_ids(post_map):
    return [marker["id"] for marker in post_map["markers"]]


def test_cell_with_4_posts_is_returned_as_markers(guest_client):
    posts = create_stack(4)

    post_map = fetch_map(guest_client)

    assert sorted(get_marker_ids(post_map)) == sorted(get_ids(*posts))
    assert post_map["heatSpots"] == []


def test_cell_with_5_posts_is_returned_as_heat_spot(guest_client):
    create_stack(5)

    post_map = fetch_map(guest_client)

    assert [spot["count"] for spot in post_map["heatSpots"]] == [5]
    assert post_map["markers"] == []


def test_heat_spot_is_drawn_at_mean_of_its_posts(guest_client):
    create_stack(3, lat=40.4)
    create_stack(3, lat=40.4002)

    [spot] = fetch_map(guest_client)["heatSpots"]

    assert (spot["lat"], spot["lng"]) == pytest.approx((40.4001, -3.7), abs=1e-7)


def test_heat_spots_do_not_depend_on_viewer_position(guest_client):
    for meters in range(0, 1000, 100):
        create_stack(3, lat=get_latitude_north_by(meters))

    from_center = fetch_map(guest_client, radiusKm=5)["heatSpots"]
    from_elsewhere = fetch_map(guest_client, radiusKm=5, lat=40.4123, lng=-3.7234)["heatSpots"]

    assert len(from_center) >= 2
    assert {spot["id"]: spot["count"] for spot in from_center} == {
        spot["id"]: spot["count"] for spot in from_elsewhere
    }


def test_total_count_covers_heat_spots_and_markers_in_radius(guest_client):
    create_stack(120)
    create_stack(2, lat=get_latitude_north_by(1990))
    create_stack(7, lat=get_latitude_north_by(2010))

    assert fetch_map(guest_client)["totalCount"] == 122


def test_street_zoom_opens_heat_spot_with_250_stacked_posts(guest_client):
    create_stack(250)

    post_map = fetch_map(guest_client, bbox=STREET_BOX)

    assert len(set(get_marker_ids(post_map))) == 250
    assert (post_map["heatSpots"], post_map["isTruncated"]) == ([], False)


def test_wider_box_keeps_heat_spot_closed(guest_client):
    create_stack(5)

    assert len(fetch_map(guest_client, bbox=DISTRICT_BOX)["heatSpots"]) == 1


def test_box_limits_markers_but_not_heat_spots_or_count(guest_client):
    PostFactory(lat=get_latitude_north_by(-1800))
    create_stack(5, lat=get_latitude_north_by(1800))

    post_map = fetch_map(guest_client, bbox=STREET_BOX)

    assert (post_map["markers"], len(post_map["heatSpots"]), post_map["totalCount"]) == ([], 1, 6)


def test_box_across_antimeridian_opens_heat_spot(guest_client):
    create_stack(5, lat=-16.8, lng=-179.999)

    post_map = fetch_map(
        guest_client, lat=-16.8, lng=179.995, bbox="179.995,-16.81,-179.995,-16.79"
    )

    assert len(post_map["markers"]) == 5


def test_cell_beyond_marker_limit_stays_heat_spot_at_street_zoom(guest_client):
    create_stack(MAX_CELL_MARKERS + 1)

    post_map = fetch_map(guest_client, bbox=STREET_BOX)

    assert [spot["count"] for spot in post_map["heatSpots"]] == [MAX_CELL_MARKERS + 1]


def test_marker_limit_keeps_nearest_cells(guest_client, monkeypatch):
    monkeypatch.setattr("posts.selectors.map.MAX_CELL_MARKERS", 2)
    posts = [PostFactory(lat=get_latitude_north_by(meters)) for meters in (0, 700, 1400)]

    post_map = fetch_map(guest_client)

    assert sorted(get_marker_ids(post_map)) == sorted(get_ids(*posts[:2]))
    assert post_map["isTruncated"] is True


@pytest.mark.parametrize(
    ("alert_type", "expected_marker_count"), [("emergency", 1), ("danger", 1), ("traffic", 0)]
)
def test_only_urgent_alert_keeps_marker_over_heat_spot(
    guest_client, alert_type, expected_marker_count
):
    create_stack(5)
    AlertFactory(alert_type=alert_type)

    post_map = fetch_map(guest_client)

    assert [marker["isInHeatSpot"] for marker in post_map["markers"]] == [
        True
    ] * expected_marker_count
    assert post_map["heatSpots"][0]["count"] == 6


def test_own_post_keeps_marker_among_too_many_urgent_alerts(member, member_client):
    create_stack(MAX_PRIORITY_MARKERS + 5, AlertFactory, alert_type="danger")
    own_post = PostFactory(author=member, lat=40.4001)

    post_map = fetch_map(member_client)

    assert str(own_post.id) in get_marker_ids(post_map)
    assert (len(post_map["markers"]), post_map["isTruncated"]) == (MAX_PRIORITY_MARKERS, True)


def test_heat_spot_counts_selected_layers_only(guest_client):
    create_stack(5)
    create_stack(6, AlertFactory)

    assert fetch_map(guest_client, layers="alerts")["heatSpots"][0]["count"] == 6


def test_marker_label_is_start_of_text(guest_client):
    PostFactory(text="\U0001f600" * 500)

    assert fetch_map(guest_client)["markers"][0]["label"] == "\U0001f600" * 80


def test_event_marker_has_title_start_and_logo(guest_client, clock):
    EventFactory(business=BusinessFactory(logo="logos/a.jpg"), event__title="Jazz night")

    [marker] = fetch_map(guest_client)["markers"]

    assert (marker["label"], marker["eventStartsAt"]) == ("Jazz night", "2027-03-11T10:00:00Z")
    assert marker["businessLogoUrl"] == "http://testserver/api/v1/logos/a.jpg"


@pytest.mark.parametrize("lat", [-90, 90])
def test_map_at_pole_is_empty(guest_client, lat):
    assert fetch_map(guest_client, lat=lat, radiusKm=10)["totalCount"] == 0


@pytest.mark.parametrize("bbox", ["1,2,3", "a,b,c,d", "0,5,1,4", "0,0,1,nan", "0,0,181,1"])
def test_invalid_box_is_rejected(guest_client, bbox):
    response = guest_client.get("/api/v1/map", {**CENTER, "bbox": bbox})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["bbox"])


@pytest.mark.parametrize("degrees", [5e-324, 1e-200])
def test_coordinates_near_zero_do_not_underflow(member_client, degrees):
    publish_post(member_client, lat=degrees, lng=degrees, locMode="exact")

    assert fetch_map(member_client, lat=degrees, lng=degrees)["totalCount"] == 1
