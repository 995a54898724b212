import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db


def test_get_me_returns_own_account(member, member_client):
    body = member_client.get("/api/v1/me").json()

    assert (body["id"], body["email"]) == (str(member.id), member.email)


def test_get_me_rejects_guest(guest_client):
    response = guest_client.get("/api/v1/me")

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_update_me_stores_radius(member, member_client):
    member_client.patch("/api/v1/me", {"radiusKm": 5})

    member.refresh_from_db()
    assert member.radius_km == 5


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("radiusKm", 0.4, "min_value"),
        ("radiusKm", 10.1, "max_value"),
        ("radiusKm", "NaN", "invalid"),
        ("displayName", "   ", "blank"),
        ("displayName", "x" * 51, "max_length"),
        ("displayName", "a\x00b", "null_characters_not_allowed"),
        ("defaultLocMode", "nearby", "invalid_choice"),
    ],
)
def test_update_me_names_invalid_field(member_client, field, value, expected_code):
    response = member_client.patch("/api/v1/me", {field: value})

    assert (response.status_code, response.json()["fields"]) == (400, {field: [expected_code]})


def test_update_me_ignores_role(member_client):
    response = member_client.patch("/api/v1/me", {"role": "moderator"})

    assert response.json()["role"] == "member"


def test_update_me_rejects_suspended_user():
    client = create_client(UserFactory(suspended=True))

    response = client.patch("/api/v1/me", {"displayName": "Ana"})

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


def test_suspended_user_changes_radius():
    client = create_client(UserFactory(suspended=True))

    assert client.patch("/api/v1/me", {"radiusKm": 5}).json()["radiusKm"] == 5


def test_suspended_user_cannot_change_name_along_with_radius():
    client = create_client(UserFactory(suspended=True))

    response = client.patch("/api/v1/me", {"radiusKm": 5, "displayName": "Ana"})

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")
