import pytest

from businesses.tests.factories import BusinessFactory


@pytest.fixture
def other_business(db):
    return BusinessFactory(hearts_count=5)


@pytest.fixture
def heart_url(other_business):
    return f"/api/v1/businesses/{other_business.id}/heart"


def test_heart_counts_once_for_each_user(member_client, heart_url):
    member_client.post(heart_url)

    body = member_client.post(heart_url).json()

    assert (body["heartsCount"], body["hasHeart"]) == (6, True)


def test_removing_heart_twice_subtracts_once(member_client, heart_url):
    member_client.post(heart_url)
    member_client.delete(heart_url)

    body = member_client.delete(heart_url).json()

    assert (body["heartsCount"], body["hasHeart"]) == (5, False)


def test_heart_rejects_guest(guest_client, heart_url):
    assert guest_client.post(heart_url).status_code == 401


def test_heart_on_hidden_business_is_not_found(member_client):
    hidden_business = BusinessFactory(hidden=True)

    assert member_client.post(f"/api/v1/businesses/{hidden_business.id}/heart").status_code == 404


def test_account_deletion_takes_back_hearts(member_client, other_business, heart_url):
    member_client.post(heart_url)

    member_client.delete("/api/v1/me")

    other_business.refresh_from_db()
    assert other_business.hearts_count == 5
