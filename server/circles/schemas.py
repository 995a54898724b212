from datetime import datetime
from uuid import UUID

from accounts.schemas import UserSummary
from common.schemas import Page, Schema


class CircleSummary(Schema):
    id: UUID
    name: str


class Circle(CircleSummary):
    """A circle as one of its members sees it. Only the admin receives `inviteCode`."""

    lat: float
    lng: float
    radius_km: float
    member_count: int
    admin: UserSummary
    is_admin: bool
    invite_code: str | None
    joined_at: datetime


class CirclePage(Page[Circle]):
    pass


class CircleMember(Schema):
    user: UserSummary
    is_admin: bool
    joined_at: datetime


class CircleMemberPage(Page[CircleMember]):
    pass
