import io

import pytest
from django.core.management import call_command

from accounts.tests.google_mock import get_redirect_query
from dev.logins import get_or_create_test_user

pytestmark = pytest.mark.django_db


def test_name_matches_regardless_of_case():
    assert get_or_create_test_user(" maya") == get_or_create_test_user("Maya")


def test_create_test_token_prints_working_token(guest_client):
    output = io.StringIO()
    call_command("create_test_token", "Morgan", stdout=output)

    headers = {"Authorization": f"Bearer {output.getvalue().strip()}"}
    assert guest_client.get("/api/v1/me", headers=headers).json()["role"] == "moderator"


def test_cancel_in_account_chooser_denies_access(client):
    chooser_url = client.get("/account/sign-in")["Location"]

    assert get_redirect_query(client.post(chooser_url))["error"] == "access_denied"
