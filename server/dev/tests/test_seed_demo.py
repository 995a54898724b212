import io
from datetime import timedelta

import pytest
from django.core.management import CommandError, call_command

from accounts.tests.clients import create_client
from businesses.models import Business
from dev.logins import get_or_create_test_user
from dev.town.seeding.posts import get_sample_posts
from posts.choices import AlertType, BalloonType, EventCategory
from posts.models import EventInfo, Post
from posts.tests.factories import PostFactory

pytestmark = pytest.mark.usefixtures("db", "clock")

TOWN_AREA = {"lat": 48.2, "lng": 11.3, "radiusKm": 2}
CONTACT_FIELDS = ("whatsapp", "phone", "website", "instagram", "facebook", "tiktok")


def seed_demo(*arguments):
    call_command("seed_demo", *arguments, stdout=io.StringIO())


def get_sample_post_ids():
    return set(get_sample_posts().values_list("id", flat=True))


def test_seed_demo_creates_every_type_of_post():
    seed_demo()

    assert set(Post.objects.values_list("balloon_type", flat=True)) == {None, *BalloonType}
    assert set(Post.objects.values_list("alert_type", flat=True)) == {None, *AlertType}
    assert set(EventInfo.objects.values_list("category", flat=True)) == set(EventCategory)


def test_seed_demo_shows_guest_heat_spots_and_markers_of_each_public_layer(guest_client):
    seed_demo()

    content = guest_client.get("/api/v1/map", TOWN_AREA).json()

    assert sorted(spot["count"] for spot in content["heatSpots"]) == [7, 10, 23]
    layers = {marker["layer"] for marker in content["markers"]}
    assert layers == {"posts", "alerts", "events", "businesses"}


def test_seed_demo_gives_first_test_login_threads_circles_and_notifications():
    seed_demo()
    client = create_client(get_or_create_test_user("Maya"))

    for path in ("threads", "circles", "me/notifications", "me/posts"):
        assert client.get(f"/api/v1/{path}").json()["results"], path


def test_seed_demo_creates_business_contacts_that_pass_validation_unchanged():
    seed_demo()

    for business in Business.objects.all():
        contacts = {name: getattr(business, name) or None for name in CONTACT_FIELDS}
        client = create_client(business.owner)
        response = client.patch(f"/api/v1/businesses/{business.id}", contacts, format="json")

        assert response.status_code == 200, response.json()
        assert {name: response.json()[name] for name in CONTACT_FIELDS} == contacts


def test_seed_demo_keeps_active_sample_posts():
    seed_demo()
    post_ids = get_sample_post_ids()

    seed_demo()

    assert get_sample_post_ids() == post_ids


def test_seed_demo_replaces_only_sample_posts_after_balloons_expire(clock):
    seed_demo()
    old_post_ids = get_sample_post_ids()
    own_post = PostFactory(author=get_or_create_test_user("Maya"))
    clock.shift(timedelta(days=1))

    seed_demo()

    assert len(get_sample_post_ids() - old_post_ids) == len(old_post_ids)
    assert list(Post.objects.exclude(id__in=get_sample_post_ids())) == [own_post]


def test_seed_demo_moves_town_and_leaves_it_there(guest_client):
    seed_demo()
    seed_demo("--lat", "-16.8", "--lng", "179.995")

    seed_demo()

    new_area = {**TOWN_AREA, "lat": -16.8, "lng": 179.995}
    assert guest_client.get("/api/v1/posts", TOWN_AREA).json()["results"] == []
    assert len(guest_client.get("/api/v1/posts", new_area).json()["results"]) == 30


@pytest.mark.parametrize(
    "arguments", [["--lat", "48"], ["--lat", "89", "--lng", "0"], ["--lat", "nan", "--lng", "0"]]
)
def test_seed_demo_rejects_invalid_centre(arguments):
    with pytest.raises(CommandError, match="--lat"):
        seed_demo(*arguments)
