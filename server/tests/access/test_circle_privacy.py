"""Someone outside a circle receives the same responses whether or not it has posts."""

import json
from uuid import uuid4

import pytest

from chat.tests.factories import create_message
from posts.services.creation import create_post
from posts.tests.factories import AlertFactory, PhotoFactory, PostFactory
from posts.tests.requests import CENTER, fetch_map, fetch_nearby_ids, get_post_url

OUTSIDERS = ("guest", "non_member", "removed_member", "moderator")
STREET_BBOX = "-3.705,40.396,-3.695,40.404"


def fill_circle(scenario):
    circle = scenario.circle
    PostFactory.create_batch(6, author=scenario.owner, circle=circle)
    AlertFactory(author=scenario.owner, circle=circle, alert_type="emergency")
    business_post = PostFactory(business=scenario.business, circle=circle)
    PhotoFactory(post=business_post)
    create_message(sender=scenario.peer, thread_id=business_post.id)
    create_post(author=scenario.peer, kind="balloon", text="Hi", circle_id=circle.id, **CENTER)
    return business_post


@pytest.mark.parametrize("role", OUTSIDERS)
def test_acceptance_11_map_over_zone_shows_outsider_no_circle_post(scenario, role):
    fill_circle(scenario)

    area = fetch_map(scenario.create_client(role))

    assert (area["markers"], area["heatSpots"]) == ([], [])


def test_member_sees_circle_posts(scenario):
    fill_circle(scenario)

    assert len(fetch_nearby_ids(scenario.create_client("member"))) == 9


@pytest.mark.parametrize("role", OUTSIDERS)
@pytest.mark.parametrize(
    ("path", "query"),
    [
        ("posts", CENTER),
        ("posts", {**CENTER, "limit": 4}),
        ("posts", {**CENTER, "layers": "circles"}),
        ("map", CENTER),
        ("map", {**CENTER, "bbox": STREET_BBOX}),
        ("businesses/{business_id}", {}),
        ("businesses/{business_id}/posts", {}),
    ],
)
def test_circle_posts_change_no_response_to_outsider(scenario, role, path, query):
    # One more post in this cell would turn these markers into a heat spot.
    PostFactory.create_batch(4)
    client = scenario.create_client(role)
    url = "/api/v1/" + path.format(business_id=scenario.business.id)
    expected_body = client.get(url, query).json()

    fill_circle(scenario)

    response = client.get(url, query)
    assert (response.status_code, response.json()) == (200, expected_body)


def test_heat_spot_count_omits_circle_posts(scenario):
    PostFactory.create_batch(5)
    fill_circle(scenario)

    heat_spots = fetch_map(scenario.create_client("non_member"))["heatSpots"]

    assert [heat_spot["count"] for heat_spot in heat_spots] == [5]


@pytest.mark.parametrize(
    ("method", "path", "resource_name"),
    [
        ("get", "posts/{}", "post"),
        ("post", "posts/{}/heart", "post"),
        ("get", "posts/{}/sightings", "alert"),
        ("get", "photos/{}", "photo"),
        ("get", "threads/{}/messages", "post"),
        ("post", "messages/{}/block", "message"),
        ("get", "circles/{}", "circle"),
        ("get", "circles/{}/posts", "circle"),
    ],
)
def test_circle_content_answers_outsider_like_unknown_id(scenario, method, path, resource_name):
    send_request = getattr(scenario.create_client("non_member"), method)

    def get_error(resource_id):
        response = send_request("/api/v1/" + path.format(resource_id))
        return response.status_code, response.content.decode().replace(str(resource_id), "")

    assert get_error(getattr(scenario, resource_name).id) == get_error(uuid4())


def test_removed_member_loses_inbox_entries_of_circle(scenario):
    create_post(
        author=scenario.peer, kind="balloon", text="Secret", circle_id=scenario.circle.id, **CENTER
    )
    member_client = scenario.create_client("member")
    assert "Secret" in json.dumps(member_client.get("/api/v1/me/notifications").json())

    scenario.create_client("owner").delete(
        f"/api/v1/circles/{scenario.circle.id}/members/{scenario.member.id}"
    )

    assert member_client.get("/api/v1/me/notifications").json()["results"] == []


def test_removal_does_not_reveal_anonymous_author_to_admin(scenario):
    post = PostFactory(author=scenario.member, circle=scenario.circle, anonymous=True)
    admin_client = scenario.create_client("owner")
    expected_body = admin_client.get(get_post_url(post.id)).json()

    admin_client.delete(f"/api/v1/circles/{scenario.circle.id}/members/{scenario.member.id}")

    assert admin_client.get(get_post_url(post.id)).json() == expected_body
