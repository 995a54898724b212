from datetime import UTC, datetime

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from businesses.models import Business
from businesses.services.moderation import hide_business, restore_business
from businesses.tests.factories import BusinessFactory

REQUIRED_FIELDS = {
    "name": "Corner Bakery",
    "address": "12 Market Street",
    "lat": 40.4,
    "lng": -3.7,
    "countryCode": "ES",
    "timeZone": "Europe/Madrid",
}


def create_business(client, **fields):
    return client.post("/api/v1/businesses", {**REQUIRED_FIELDS, **fields})


def test_create_business_needs_only_name_address_and_region(member_client):
    response = create_business(member_client)

    assert response.status_code == 201
    assert REQUIRED_FIELDS.items() <= response.json().items()


def test_create_business_normalizes_typed_contacts(member_client):
    body = create_business(
        member_client,
        countryCode="id",
        whatsapp="0812-3456-7890",
        instagram="@Corner.Bakery",
        website=" cornerbakery.example ",
    ).json()

    assert body["whatsapp"] == "+6281234567890"
    assert body["instagram"] == "https://www.instagram.com/corner.bakery"
    assert body["website"] == "https://cornerbakery.example"


def test_create_business_names_every_invalid_field_at_once(member_client):
    response = create_business(
        member_client, name="  ", phone="123", tiktok="my shop", website="javascript:alert(1)"
    )

    assert response.status_code == 400
    assert response.json()["fields"] == {
        "name": ["blank"],
        "phone": ["invalid_phone_number"],
        "tiktok": ["invalid_social_profile"],
        "website": ["invalid_website"],
    }


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("countryCode", "XX"),
        ("countryCode", None),
        ("timeZone", "Mars/Olympus"),
        ("timeZone", "../../etc/passwd"),
        ("lat", 91),
        ("name", "x" * 81),
        ("name", "a\0b"),
        ("website", "a\0b.example"),
    ],
)
def test_create_business_rejects_invalid_value(member_client, field, value):
    response = create_business(member_client, phone="+34612345678", **{field: value})

    assert list(response.json()["fields"]) == [field]


def test_create_business_keeps_text_as_typed(member_client):
    name = "<script>100% l'été\nمخبز"

    assert create_business(member_client, name=name).json()["name"] == name


def test_create_business_rejects_second_business(member_client, business):
    response = create_business(member_client)

    assert (response.status_code, response.json()["code"]) == (409, "business_exists")


def test_create_business_rejects_guest(guest_client):
    assert create_business(guest_client).status_code == 401


def test_own_business_is_null_before_activation(member_client):
    assert member_client.get("/api/v1/me/business").json() == {"business": None}


def test_own_business_includes_owner_only_fields(member, member_client):
    BusinessFactory(
        owner=member, differentiator="Wood oven", pro_until=datetime(2031, 1, 1, tzinfo=UTC)
    )

    body = member_client.get("/api/v1/me/business").json()["business"]

    assert (body["differentiator"], body["proUntil"]) == ("Wood oven", "2031-01-01T00:00:00Z")


def test_get_business_omits_owner_only_fields_for_others(member_client):
    business = BusinessFactory(pro=True, differentiator="Wood oven")

    body = member_client.get(f"/api/v1/businesses/{business.id}").json()

    assert (body["differentiator"], body["proUntil"], body["isOwner"]) == (None, None, False)


def test_get_business_never_identifies_its_owner(guest_client, business_url, member):
    response = guest_client.get(business_url)

    assert response.json()["name"] == "Corner Bakery"
    assert str(member.id) not in response.text
    assert member.display_name not in response.text


def test_update_business_keeps_omitted_fields(member_client, business_url):
    member_client.patch(business_url, {"website": "cornerbakery.example"})

    body = member_client.patch(business_url, {"name": "Bakehouse"}).json()

    assert (body["name"], body["website"]) == ("Bakehouse", "https://cornerbakery.example")


@pytest.mark.parametrize("empty_value", ["", "  ", None])
def test_update_business_clears_contact(member_client, business_url, empty_value):
    member_client.patch(business_url, {"phone": "612 34 56 78"})

    assert member_client.patch(business_url, {"phone": empty_value}).json()["phone"] is None


def test_update_business_reads_number_with_stored_country(member_client, business_url):
    response = member_client.patch(business_url, {"phone": "612 34 56 78"})

    assert response.json()["phone"] == "+34612345678"


def test_update_business_reads_number_with_new_country(member_client, business_url):
    response = member_client.patch(business_url, {"countryCode": "IT", "phone": "06 1234 5678"})

    assert response.json()["phone"] == "+390612345678"


def test_update_business_rejects_lat_without_lng(member_client, business_url):
    assert member_client.patch(business_url, {"lat": 41}).json()["fields"] == {"lng": ["required"]}


def test_update_business_rejects_other_member(business_url):
    response = create_client(UserFactory()).patch(business_url, {"name": "Mine"})

    assert response.status_code == 403
    assert Business.objects.get().name == "Corner Bakery"


def test_hidden_business_is_not_found_for_others(guest_client, business, business_url):
    hide_business(business_id=business.id)

    assert guest_client.get(business_url).status_code == 404


def test_hidden_business_is_marked_for_its_owner(member_client, business, business_url):
    hide_business(business_id=business.id)

    assert member_client.get(business_url).json()["isHidden"] is True


def test_restored_business_is_visible_again(guest_client, business, business_url):
    hide_business(business_id=business.id)
    restore_business(business_id=business.id)

    assert guest_client.get(business_url).status_code == 200


def test_regions_pair_each_time_zone_with_its_country(guest_client):
    regions = guest_client.get("/api/v1/regions").json()["results"]

    assert {
        "countryCode": "ID",
        "countryName": "Indonesia",
        "callingCode": 62,
        "timeZone": "Asia/Jakarta",
    } in regions
