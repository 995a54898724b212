from contextlib import suppress

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from accounts.models import DeviceSession, User
from accounts.schemas import TokenPair
from common.errors import NotAuthenticatedError


def start_session(*, user: User) -> TokenPair:
    return issue_tokens(DeviceSession(user=user))


def refresh_session(*, refresh_token: str) -> TokenPair:
    """Rotates the tokens.

    A refresh token stays valid until its successor is used, so a client that never received the
    response can repeat the request. An older token can only be a copy, and ends the session.
    """
    session_id, generation = decode_refresh_token(refresh_token)
    sessions = DeviceSession.objects.filter(id=session_id)
    with transaction.atomic():
        session = sessions.select_for_update().first()
        if session and generation >= session.generation - 1:
            session.generation = generation + 1
            return issue_tokens(session)
    sessions.delete()
    raise NotAuthenticatedError


def end_session(*, refresh_token: str) -> None:
    with suppress(NotAuthenticatedError):
        session_id, _ = decode_refresh_token(refresh_token)
        DeviceSession.objects.filter(id=session_id).delete()


def issue_tokens(session: DeviceSession) -> TokenPair:
    session.expires_at = timezone.now() + RefreshToken.lifetime
    session.save()
    refresh_token = RefreshToken()
    refresh_token["session_id"] = str(session.id)
    refresh_token["generation"] = session.generation
    access_token = AccessToken.for_user(session.user)
    return TokenPair(access_token=str(access_token), refresh_token=str(refresh_token))


def decode_refresh_token(refresh_token: str) -> tuple[str, int]:
    try:
        token = RefreshToken(refresh_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise NotAuthenticatedError from error
    return token["session_id"], token["generation"]
