from datetime import datetime
from typing import Self
from uuid import UUID

from accounts.models import LocationMode, Role, User
from common.schemas import Schema


def build_avatar_url(base_url: str, avatar: str | None) -> str | None:
    """`avatar` is the value of `User.avatar`, which is also the path below the API root."""
    return f"{base_url}/api/v1/{avatar}" if avatar else None


class UserSummary(Schema):
    """What other users may know about a named user."""

    id: UUID
    display_name: str
    avatar_url: str | None

    @classmethod
    def from_user(cls, user: User, base_url: str) -> Self:
        return cls(
            id=user.id,
            display_name=user.display_name,
            avatar_url=build_avatar_url(base_url, user.avatar),
        )


class Me(Schema):
    """The caller's own account."""

    id: UUID
    display_name: str
    email: str
    avatar_url: str | None
    role: Role
    radius_km: float
    default_anonymous: bool
    default_loc_mode: LocationMode
    is_suspended: bool
    created_at: datetime

    @classmethod
    def from_user(cls, user: User, base_url: str) -> Self:
        return cls(
            id=user.id,
            display_name=user.display_name,
            email=user.email,
            avatar_url=build_avatar_url(base_url, user.avatar),
            role=Role(user.role),
            radius_km=user.radius_km,
            default_anonymous=user.default_anonymous,
            default_loc_mode=LocationMode(user.default_loc_mode),
            is_suspended=user.is_suspended,
            created_at=user.created_at,
        )


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class SignInResult(TokenPair):
    user: Me
