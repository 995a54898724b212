"""The OAuth `state` parameter. It is signed, so an abandoned sign-in leaves no row behind."""

import secrets
from datetime import timedelta

import msgspec
from django.core import signing

from accounts.google import SignInError

STATE_LIFETIME = timedelta(minutes=30)
SIGNING_SALT = "accounts.sign_in_state"


class BaseState(msgspec.Struct, tag=True, kw_only=True):
    nonce: str = msgspec.field(default_factory=secrets.token_urlsafe)


class AppState(BaseState):
    redirect_uri: str
    code_challenge: str


class WebState(BaseState):
    next_path: str


def encode_state(state: AppState | WebState) -> str:
    return signing.dumps(msgspec.to_builtins(state), salt=SIGNING_SALT)


def decode_state(encoded_state: str) -> AppState | WebState:
    try:
        values = signing.loads(encoded_state, salt=SIGNING_SALT, max_age=STATE_LIFETIME)
    except signing.BadSignature as error:
        raise SignInError("state is invalid or expired.", code="sign_in_expired") from error
    state: AppState | WebState = msgspec.convert(values, AppState | WebState)
    return state
