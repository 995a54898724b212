import re
from datetime import timedelta
from io import StringIO
from uuid import uuid4

import pytest
from django.core.management import CommandError, call_command
from django.urls import URLResolver, get_resolver
from django.utils import timezone

from accounts.tests.clients import create_client
from businesses.models import Business
from businesses.permissions import require_pro
from businesses.tests.factories import BusinessFactory
from businesses.tests.test_profile import REQUIRED_FIELDS, create_business
from common.errors import ProRequiredError

FUTURE = "2099-01-01T00:00:00Z"
PRO_FIELDS = {"proUntil": FUTURE, "pro_until": FUTURE, "expiresAt": FUTURE, "isPro": True}


def grant_pro(user_id, days):
    call_command("grant_pro", str(user_id), "--days", str(days), stdout=StringIO())


def list_routes(resolver):
    for entry in resolver.url_patterns:
        suffixes = list_routes(entry) if isinstance(entry, URLResolver) else [""]
        yield from (f"{entry.pattern}{suffix}" for suffix in suffixes)


@pytest.mark.urls("config.urls")
def test_no_production_url_grants_pro(member_client, business):
    routes = [route for route in list_routes(get_resolver()) if route.startswith("api/")]
    assert "api/v1/businesses/<uuid:business_id>" in routes

    for route in routes:
        url = "/" + re.sub(r"<[^>]+>", str(business.id), route)
        for send in (member_client.post, member_client.put, member_client.patch):
            send(url, {**REQUIRED_FIELDS, **PRO_FIELDS})

    business.refresh_from_db()
    assert business.pro_until is None


@pytest.mark.urls("config.urls")
def test_production_has_no_billing_endpoint(member_client, business):
    assert member_client.put("/dev/billing/subscription", PRO_FIELDS).status_code == 404


def test_create_business_ignores_pro_until(member_client):
    assert create_business(member_client, **PRO_FIELDS).json()["proUntil"] is None


def test_pro_ends_at_pro_until(db, clock):
    with pytest.raises(ProRequiredError):
        require_pro(BusinessFactory(pro_until=timezone.now()))


def test_differentiator_is_saved_with_pro(db):
    business = BusinessFactory(pro=True)

    response = create_client(business.owner).patch(
        f"/api/v1/businesses/{business.id}", {"differentiator": "Wood oven"}
    )

    assert response.json()["differentiator"] == "Wood oven"


def test_new_differentiator_requires_pro(member_client, business_url):
    response = member_client.patch(business_url, {"differentiator": "Wood oven"})

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


def test_create_business_rejects_differentiator(member_client):
    assert create_business(member_client, differentiator="Wood oven").status_code == 403


@pytest.mark.parametrize("differentiator", ["Wood oven", ""])
def test_differentiator_can_be_kept_or_cleared_after_pro_lapses(
    member_client, business_url, differentiator
):
    Business.objects.update(differentiator="Wood oven")

    assert member_client.patch(business_url, {"differentiator": differentiator}).status_code == 200


def test_grant_pro_counts_from_now_after_pro_lapsed(db, clock):
    business = BusinessFactory(pro_until=timezone.now() - timedelta(days=90))

    grant_pro(business.owner_id, days=7)

    assert Business.objects.get().pro_until == timezone.now() + timedelta(days=7)


def test_grant_pro_adds_to_remaining_time(db, clock):
    business = BusinessFactory(pro_until=timezone.now() + timedelta(days=3))

    grant_pro(business.owner_id, days=7)

    assert Business.objects.get().pro_until == timezone.now() + timedelta(days=10)


def test_grant_pro_rejects_user_without_business(db):
    with pytest.raises(CommandError, match="No business"):
        grant_pro(uuid4(), days=7)


def test_grant_pro_rejects_days_out_of_range(business):
    with pytest.raises(CommandError, match="--days"):
        grant_pro(business.owner_id, days=0)
