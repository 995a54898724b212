from datetime import timedelta

import pytest

from accounts.models import User
from accounts.signals import account_deleting
from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from circles.models import Circle
from circles.tests.factories import CircleFactory, CircleMemberFactory

pytestmark = pytest.mark.django_db

NEW_CIRCLE = {
    "name": "Linden Street 12",
    "lat": 51.34,
    "lng": 12.375,
    "radiusKm": 0.5,
    "inviteCode": "K7MQ2XWP",
}


def test_create_circle_makes_caller_admin_and_only_member(member_client):
    response = member_client.post("/api/v1/circles", NEW_CIRCLE)

    assert response.status_code == 201
    assert response.json().items() >= {**NEW_CIRCLE, "isAdmin": True, "memberCount": 1}.items()


def test_create_circle_repeated_creates_one_circle(member_client):
    ids = {member_client.post("/api/v1/circles", NEW_CIRCLE).json()["id"] for _ in range(2)}

    assert (len(ids), Circle.objects.count()) == (1, 1)


def test_create_circle_rejects_code_of_other_circle(member_client):
    CircleFactory(name=NEW_CIRCLE["name"], invite_code=NEW_CIRCLE["inviteCode"])

    response = member_client.post("/api/v1/circles", NEW_CIRCLE)

    assert (response.status_code, response.json()["code"]) == (409, "invite_code_taken")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", "  ", "blank"),
        ("name", "x" * 61, "max_length"),
        ("name", "a\x00b", "null_characters_not_allowed"),
        ("radiusKm", 0.4, "min_value"),
        ("radiusKm", 10.1, "max_value"),
        ("lat", 91, "max_value"),
        ("inviteCode", "K7MQ2XW", "invalid_invite_code"),
        ("inviteCode", "K7MQ2XW0", "invalid_invite_code"),
    ],
)
def test_create_circle_names_invalid_field(member_client, field, value, expected_code):
    response = member_client.post("/api/v1/circles", {**NEW_CIRCLE, field: value})

    assert (response.status_code, response.json()["fields"]) == (400, {field: [expected_code]})


def test_create_circle_keeps_name_as_typed(member_client):
    name = "<script> 100% 'الجيران'"

    response = member_client.post("/api/v1/circles", {**NEW_CIRCLE, "name": name})

    assert response.json()["name"] == name


def test_list_circles_returns_joined_circles_only(member, member_client):
    joined_circle = CircleFactory(members=[member])
    CircleFactory()

    results = member_client.get("/api/v1/circles").json()["results"]

    assert [circle["id"] for circle in results] == [str(joined_circle.id)]


def test_list_circles_has_fixed_query_count(member, member_client, django_assert_num_queries):
    CircleFactory.create_batch(5, members=[member])

    with django_assert_num_queries(2):
        member_client.get("/api/v1/circles")


def test_get_circle_withholds_invite_code_from_non_admin(member, member_client):
    circle = CircleFactory(members=[member])

    assert member_client.get(f"/api/v1/circles/{circle.id}").json()["inviteCode"] is None


def test_update_circle_changes_name_and_zone(member, member_client):
    circle = CircleFactory(admin=member)
    changes = {"name": "Allotments", "lat": 0, "lng": 0, "radiusKm": 3}

    response = member_client.patch(f"/api/v1/circles/{circle.id}", changes)

    assert response.json().items() >= changes.items()


def test_update_circle_requires_lng_with_lat(member, member_client):
    circle = CircleFactory(admin=member)

    response = member_client.patch(f"/api/v1/circles/{circle.id}", {"lat": 10})

    assert response.json()["fields"] == {"lng": ["required"]}


def test_replace_invite_code_invalidates_previous_code(member, member_client):
    circle = CircleFactory(admin=member)

    member_client.put(f"/api/v1/circles/{circle.id}/invite-code", {"inviteCode": "K7MQ2XWP"})

    response = create_client(UserFactory()).post(
        "/api/v1/circles/join", {"inviteCode": circle.invite_code}
    )
    assert (response.status_code, response.json()["code"]) == (404, "invite_code_unknown")


def test_replace_invite_code_rejects_code_of_other_circle(member, member_client):
    circle, other_circle = CircleFactory(admin=member), CircleFactory()

    response = member_client.put(
        f"/api/v1/circles/{circle.id}/invite-code", {"inviteCode": other_circle.invite_code}
    )

    assert (response.status_code, response.json()["code"]) == (409, "invite_code_taken")


def test_transfer_circle_leaves_caller_as_plain_member(member, member_client):
    successor = UserFactory()
    circle = CircleFactory(admin=member, members=[successor])

    body = member_client.post(
        f"/api/v1/circles/{circle.id}/transfer", {"userId": successor.id}
    ).json()

    assert (body["admin"]["id"], body["isAdmin"]) == (str(successor.id), False)


def test_transfer_circle_rejects_non_member(member, member_client):
    circle = CircleFactory(admin=member)

    response = member_client.post(
        f"/api/v1/circles/{circle.id}/transfer", {"userId": UserFactory().id}
    )

    assert response.json()["fields"] == {"userId": ["not_a_member"]}


def test_delete_circle_removes_it(member, member_client):
    circle = CircleFactory(admin=member, members=[UserFactory()])

    response = member_client.delete(f"/api/v1/circles/{circle.id}")

    assert (response.status_code, Circle.objects.count()) == (204, 0)


def test_account_deletion_transfers_circle_to_longest_standing_member(member, clock):
    circle = CircleFactory(admin=member)
    recent_membership = CircleMemberFactory(circle=circle)
    oldest_membership = CircleMemberFactory(
        circle=circle, joined_at=recent_membership.joined_at - timedelta(days=1)
    )

    account_deleting.send(User, user=member)

    assert Circle.objects.get().admin == oldest_membership.user


def test_account_deletion_deletes_circle_without_other_members(member):
    CircleFactory(admin=member)

    account_deleting.send(User, user=member)

    assert not Circle.objects.exists()
