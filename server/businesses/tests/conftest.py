import pytest

from businesses.tests.factories import BusinessFactory


@pytest.fixture
def business(member):
    """The business of `member`, whom `member_client` signs in."""
    return BusinessFactory(owner=member, name="Corner Bakery")


@pytest.fixture
def business_url(business):
    return f"/api/v1/businesses/{business.id}"
