from datetime import timedelta

import pytest

from accounts.models import DeviceSession
from accounts.services.sessions import start_session
from accounts.tasks import delete_expired_credentials

pytestmark = pytest.mark.django_db


@pytest.fixture
def tokens(member, clock):
    return start_session(user=member)


def post_refresh(client, refresh_token):
    return client.post("/api/v1/auth/refresh", {"refreshToken": refresh_token})


def rotate_token(client, refresh_token):
    return post_refresh(client, refresh_token).json()["refreshToken"]


def get_me_status(client, access_token):
    return client.get("/api/v1/me", headers={"Authorization": f"Bearer {access_token}"}).status_code


def test_access_token_expires(guest_client, tokens, clock):
    clock.shift(timedelta(minutes=31))

    assert get_me_status(guest_client, tokens.access_token) == 401


def test_refresh_token_is_not_access_token(guest_client, tokens):
    assert get_me_status(guest_client, tokens.refresh_token) == 401


def test_access_token_is_not_refresh_token(guest_client, tokens):
    assert post_refresh(guest_client, tokens.access_token).status_code == 401


def test_refresh_replaces_expired_access_token(guest_client, tokens, clock):
    clock.shift(timedelta(days=59))

    access_token = post_refresh(guest_client, tokens.refresh_token).json()["accessToken"]

    assert get_me_status(guest_client, access_token) == 200


def test_refresh_can_be_repeated_after_lost_response(guest_client, tokens, clock):
    rotate_token(guest_client, tokens.refresh_token)
    clock.shift(timedelta(days=1))

    refresh_token = rotate_token(guest_client, tokens.refresh_token)

    assert post_refresh(guest_client, refresh_token).status_code == 200


def test_delayed_duplicate_request_leaves_received_token_valid(guest_client, tokens):
    received_token = rotate_token(guest_client, tokens.refresh_token)
    rotate_token(guest_client, tokens.refresh_token)

    assert post_refresh(guest_client, received_token).status_code == 200


def test_superseded_token_ends_session(guest_client, tokens):
    latest_token = rotate_token(guest_client, rotate_token(guest_client, tokens.refresh_token))

    assert post_refresh(guest_client, tokens.refresh_token).status_code == 401
    assert post_refresh(guest_client, latest_token).status_code == 401


def test_logout_ends_session(guest_client, tokens):
    guest_client.post("/api/v1/auth/logout", {"refreshToken": tokens.refresh_token})

    assert post_refresh(guest_client, tokens.refresh_token).status_code == 401


def test_logout_keeps_other_device_signed_in(guest_client, member, tokens):
    other_tokens = start_session(user=member)

    guest_client.post("/api/v1/auth/logout", {"refreshToken": tokens.refresh_token})

    assert post_refresh(guest_client, other_tokens.refresh_token).status_code == 200


def test_logout_accepts_invalid_token(guest_client):
    assert guest_client.post("/api/v1/auth/logout", {"refreshToken": "x"}).status_code == 204


def test_cleanup_deletes_only_expired_sessions(member, tokens, clock):
    clock.shift(timedelta(days=60))
    start_session(user=member)

    delete_expired_credentials()

    assert DeviceSession.objects.count() == 1
