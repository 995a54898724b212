from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.conf import settings
from django.http.request import split_domain_port, validate_host
from rest_framework_simplejwt.tokens import AccessToken

from accounts.authentication import authenticate_access_token
from common.errors import ApiError

BEARER_SUBPROTOCOL = "bearer"


@dataclass(frozen=True)
class SocketIdentity:
    user_id: UUID
    token_expiry_timestamp: float


def authenticate_subprotocols(subprotocols: list[str]) -> SocketIdentity:
    """A member offers two subprotocols: `bearer` and the access token."""
    access_token = next((name for name in subprotocols if name != BEARER_SUBPROTOCOL), "")
    user = authenticate_access_token(access_token)
    claims = AccessToken(access_token, verify=False)  # type: ignore[arg-type]
    return SocketIdentity(user.id, claims["exp"])


def get_socket_base_url(scope: Mapping[str, Any]) -> str:
    """The socket's counterpart of `common.views.get_base_url`."""
    headers = dict(scope["headers"])
    host = headers.get(b"host", b"").decode("latin-1")
    if not validate_host(split_domain_port(host)[0], settings.ALLOWED_HOSTS):
        raise ApiError("The Host header is not in ALLOWED_HOSTS.")
    is_secure = scope.get("scheme") == "wss" or headers.get(b"x-forwarded-proto") == b"https"
    return f"{'https' if is_secure else 'http'}://{host}"
