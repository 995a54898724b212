from typing import TYPE_CHECKING

from rest_framework.permissions import SAFE_METHODS, IsAuthenticated, IsAuthenticatedOrReadOnly
from rest_framework.request import Request

from accounts.authentication import get_member
from accounts.models import User
from common.errors import AccountSuspendedError

if TYPE_CHECKING:
    # rest_framework.views imports this module while it loads.
    from rest_framework.views import APIView


def require_not_suspended(user: User) -> None:
    if user.is_suspended:
        raise AccountSuspendedError


class IsMember(IsAuthenticated):
    """The default: signed in, and not suspended if the request writes."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        user = get_member(request)
        if request.method not in SAFE_METHODS:
            require_not_suspended(user)
        return True


class IsMemberOrReadOnly(IsAuthenticatedOrReadOnly):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        if request.method not in SAFE_METHODS:
            require_not_suspended(get_member(request))
        return True


class IsModerator(IsAuthenticated):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return get_member(request).is_moderator
