from urllib.parse import parse_qsl, urlsplit

import responses
from django.conf import settings

from accounts.google import GoogleIdentity
from dev.openid.id_tokens import build_claims, get_certificates, sign_id_token

IDENTITY = GoogleIdentity(sub="10769150350006150715", email="ana@example.com", given_name="Ana")


def get_redirect_query(response):
    return dict(parse_qsl(urlsplit(response["Location"]).query))


def mock_google(mock, nonce, claim_overrides=None):
    """Answers the token and certificate requests. An override of None removes that claim."""
    claims = {**build_claims(IDENTITY, nonce), **(claim_overrides or {})}
    id_token = sign_id_token({name: value for name, value in claims.items() if value is not None})
    mock.post(settings.GOOGLE_TOKEN_URL, json={"id_token": id_token})
    mock.get(settings.GOOGLE_CERTS_URL, json=get_certificates())


def complete_consent(client, start_response, claim_overrides=None, replacement=None):
    """Follows the redirect to Google and back. `replacement` overrides one of Google's answers."""
    query = get_redirect_query(start_response)
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        mock_google(mock, query["nonce"], claim_overrides)
        if replacement:
            mock.replace(replacement)
        return client.get(
            "/api/v1/auth/google/callback", {"state": query["state"], "code": "google-code"}
        )
