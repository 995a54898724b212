from django.http import HttpRequest
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import User
from common.errors import NotAuthenticatedError


def authenticate_access_token(access_token: str) -> User:
    """Returns the token's user, for HTTP and socket alike, or raises `NotAuthenticatedError`."""
    try:
        return User.objects.get(id=AccessToken(access_token)["user_id"])  # type: ignore[arg-type]
    except (TokenError, User.DoesNotExist) as error:
        raise NotAuthenticatedError from error


def get_viewer(request: HttpRequest) -> User | None:
    """Returns the signed-in user, or None for a guest."""
    return request.user if isinstance(request.user, User) else None


def get_member(request: HttpRequest) -> User:
    user = get_viewer(request)
    if user is None:
        raise NotAuthenticatedError
    return user


class AccessTokenAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, str] | None:
        scheme, _, access_token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        return authenticate_access_token(access_token.strip()), access_token

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"
