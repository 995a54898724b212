"""The OpenID Connect authorization code flow with Google."""

import logging
from dataclasses import dataclass
from functools import partial
from http import HTTPStatus
from typing import Any
from urllib.parse import urlencode

import requests
from django.conf import settings
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request as GoogleRequest
from google.oauth2.id_token import verify_token

from common.errors import ApiError

logger = logging.getLogger(__name__)

REQUEST_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30


class SignInError(ApiError):
    code = "sign_in_failed"
    message = "Google did not confirm the sign-in."


class GoogleUnavailableError(SignInError):
    code = "google_unavailable"


@dataclass(frozen=True)
class GoogleIdentity:
    sub: str
    email: str
    given_name: str


def build_authorization_url(*, callback_url: str, state: str, nonce: str) -> str:
    query = {
        "client_id": settings.GOOGLE_CLIENT_ID,
        "redirect_uri": callback_url,
        "response_type": "code",
        "scope": "openid email profile",
        "prompt": "select_account",
        "state": state,
        "nonce": nonce,
    }
    return f"{settings.GOOGLE_AUTHORIZATION_URL}?{urlencode(query)}"


def fetch_identity(*, authorization_code: str, callback_url: str, nonce: str) -> GoogleIdentity:
    claims = verify_id_token(fetch_id_token(authorization_code, callback_url))
    # verify_token() checks the signature, the lifetime and `aud`, and no other claim.
    if claims.get("iss") not in settings.GOOGLE_ISSUERS or claims.get("nonce") != nonce:
        raise SignInError("The ID token has an unexpected iss or nonce.")
    if claims.get("email_verified") is not True:
        raise SignInError("The ID token's email is not verified.", code="email_not_verified")
    return GoogleIdentity(
        sub=claims["sub"], email=claims["email"], given_name=claims.get("given_name", "")
    )


def fetch_id_token(authorization_code: str, callback_url: str) -> str:
    form = {
        "grant_type": "authorization_code",
        "code": authorization_code,
        "redirect_uri": callback_url,
        "client_id": settings.GOOGLE_CLIENT_ID,
        "client_secret": settings.GOOGLE_CLIENT_SECRET,
    }
    try:
        response = requests.post(settings.GOOGLE_TOKEN_URL, form, timeout=REQUEST_TIMEOUT_SECONDS)
        if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.UNAUTHORIZED):
            logger.warning("Google's token endpoint answered %s.", response.json().get("error"))
            raise SignInError("Google rejected the authorization code or the client credentials.")
        response.raise_for_status()
        return str(response.json()["id_token"])
    except (requests.RequestException, KeyError) as error:
        logger.warning("The request to Google's token endpoint failed: %r", error)
        raise GoogleUnavailableError from error


def verify_id_token(id_token: str) -> dict[str, Any]:
    # google-auth's own timeout is 120 seconds.
    send_request: Any = partial(GoogleRequest(), timeout=REQUEST_TIMEOUT_SECONDS)
    try:
        claims = verify_token(
            id_token,
            send_request,
            audience=settings.GOOGLE_CLIENT_ID,
            certs_url=settings.GOOGLE_CERTS_URL,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
    except TransportError as error:
        raise GoogleUnavailableError from error
    except (GoogleAuthError, ValueError) as error:
        raise SignInError("The ID token is invalid.") from error
    return dict(claims)
