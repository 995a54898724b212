from datetime import timedelta

import pytest
import requests
from django.conf import settings
from responses import Response

from accounts.models import User
from accounts.tests.factories import UserFactory
from accounts.tests.google_mock import IDENTITY, complete_consent, get_redirect_query

pytestmark = pytest.mark.django_db

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


def start_sign_in(client, redirect_uri="hereabouts://auth"):
    query = {"codeChallenge": CODE_CHALLENGE, "redirectUri": redirect_uri}
    return client.get("/api/v1/auth/google/start", query)


def get_app_query(client, **options):
    return get_redirect_query(complete_consent(client, start_sign_in(client), **options))


def redeem_code(client, code, code_verifier=CODE_VERIFIER):
    return client.post("/api/v1/auth/google", {"code": code, "codeVerifier": code_verifier})


def sign_in(client, **options):
    return redeem_code(client, get_app_query(client, **options)["code"]).json()


def test_sign_in_issues_working_access_token(guest_client):
    headers = {"Authorization": f"Bearer {sign_in(guest_client)['accessToken']}"}

    assert guest_client.get("/api/v1/me", headers=headers).json()["email"] == IDENTITY.email


def test_new_account_has_given_name_and_approximate_location(guest_client):
    user = sign_in(guest_client)["user"]

    assert (user["displayName"], user["defaultLocMode"]) == ("Ana", "approx")


def test_new_account_without_given_name_does_not_publish_email(guest_client):
    user = sign_in(guest_client, claim_overrides={"given_name": None})["user"]

    assert user["displayName"] == "Neighbour"


def test_returning_user_keeps_display_name_and_gets_current_email(guest_client):
    existing_user = UserFactory(google_sub=IDENTITY.sub, display_name="Annie")

    user = sign_in(guest_client)["user"]

    assert user["id"] == str(existing_user.id)
    assert (user["displayName"], user["email"]) == ("Annie", IDENTITY.email)


def test_same_email_with_other_sub_is_other_account(guest_client):
    existing_user = UserFactory(email=IDENTITY.email)

    assert sign_in(guest_client)["user"]["id"] != str(existing_user.id)


@pytest.mark.parametrize(
    "redirect_uri",
    ["https://other.example/", "hereabouts://auth.other", "http://localhost@other.example/"],
)
def test_start_rejects_unlisted_redirect_uri(guest_client, redirect_uri):
    response = start_sign_in(guest_client, redirect_uri)

    assert response.json()["fields"] == {"redirectUri": ["not_allowed"]}


@pytest.mark.parametrize(
    ("claim_overrides", "expected_error"),
    [
        ({"aud": "other-client"}, "sign_in_failed"),
        ({"iss": "https://other.example"}, "sign_in_failed"),
        ({"nonce": "other-nonce"}, "sign_in_failed"),
        ({"exp": 1}, "sign_in_failed"),
        ({"email_verified": False}, "email_not_verified"),
    ],
)
def test_callback_rejects_invalid_claim(guest_client, claim_overrides, expected_error):
    query = get_app_query(guest_client, claim_overrides=claim_overrides)

    assert query == {"error": expected_error}
    assert not User.objects.exists()


@pytest.mark.parametrize(
    ("method", "url_setting", "response_options", "expected_error"),
    [
        ("POST", "GOOGLE_TOKEN_URL", {"status": 400, "json": {}}, "sign_in_failed"),
        ("POST", "GOOGLE_TOKEN_URL", {"status": 503}, "google_unavailable"),
        ("POST", "GOOGLE_TOKEN_URL", {"body": requests.Timeout()}, "google_unavailable"),
        ("GET", "GOOGLE_CERTS_URL", {"status": 500}, "google_unavailable"),
        ("GET", "GOOGLE_CERTS_URL", {"json": {"other-key": "pem"}}, "sign_in_failed"),
    ],
)
def test_callback_reports_google_failure(
    guest_client, method, url_setting, response_options, expected_error
):
    replacement = Response(method, getattr(settings, url_setting), **response_options)

    assert get_app_query(guest_client, replacement=replacement) == {"error": expected_error}


def test_callback_passes_refused_consent_to_app(guest_client):
    state = get_redirect_query(start_sign_in(guest_client))["state"]

    response = guest_client.get(
        "/api/v1/auth/google/callback", {"state": state, "error": "access_denied"}
    )

    assert response["Location"] == "hereabouts://auth?error=access_denied"


def test_callback_with_expired_state_shows_failure_page(guest_client, clock):
    start_response = start_sign_in(guest_client)
    clock.shift(timedelta(minutes=31))

    response = complete_consent(guest_client, start_response)

    assert "took too long" in guest_client.get(response["Location"]).text


def test_code_is_single_use(guest_client):
    code = get_app_query(guest_client)["code"]

    assert [redeem_code(guest_client, code).status_code for _ in range(2)] == [200, 400]


def test_code_needs_its_verifier(guest_client):
    code = get_app_query(guest_client)["code"]

    assert redeem_code(guest_client, code, code_verifier="x" * 43).status_code == 400


def test_code_expires_after_sixty_seconds(guest_client, clock):
    code = get_app_query(guest_client)["code"]
    clock.shift(timedelta(seconds=60))

    assert redeem_code(guest_client, code).json()["code"] == "sign_in_expired"
