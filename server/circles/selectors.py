from uuid import UUID

from django.db.models import Count, OuterRef, QuerySet, Subquery
from django.shortcuts import get_object_or_404

from accounts.models import User
from accounts.schemas import UserSummary
from circles import schemas
from circles.models import Circle, CircleMember
from common.errors import NotFoundError
from common.pagination import paginate_by_time


def get_joined_circle(user: User, circle_id: UUID) -> Circle:
    """Raises `NotFoundError` unless `user` is a member."""
    circle = Circle.objects.filter(id=circle_id, members__user=user).first()
    if circle is None:
        raise NotFoundError
    return circle


def get_circle_details(*, user: User, circle_id: UUID, base_url: str) -> schemas.Circle:
    membership = get_object_or_404(_get_memberships(user), circle_id=circle_id)
    return _build_circle(membership, base_url)


def list_joined_circles(
    *, user: User, cursor: str | None, limit: int, base_url: str
) -> schemas.CirclePage:
    memberships, next_cursor = paginate_by_time(
        _get_memberships(user), cursor=cursor, limit=limit, time_field="joined_at"
    )
    return schemas.CirclePage(
        results=[_build_circle(membership, base_url) for membership in memberships],
        next_cursor=next_cursor,
    )


def list_circle_members(
    *, user: User, circle_id: UUID, cursor: str | None, limit: int, base_url: str
) -> schemas.CircleMemberPage:
    circle = get_joined_circle(user, circle_id)
    memberships, next_cursor = paginate_by_time(
        circle.members.select_related("user"),
        cursor=cursor,
        limit=limit,
        time_field="joined_at",
        newest_first=False,
    )
    members = [
        schemas.CircleMember(
            user=UserSummary.from_user(membership.user, base_url),
            is_admin=membership.user_id == circle.admin_id,
            joined_at=membership.joined_at,
        )
        for membership in memberships
    ]
    return schemas.CircleMemberPage(results=members, next_cursor=next_cursor)


def _get_memberships(user: User) -> QuerySet[CircleMember]:
    member_count = (
        CircleMember.objects.filter(circle_id=OuterRef("circle_id"))
        .values("circle_id")
        .annotate(count=Count("*"))
        .values("count")
    )
    return (
        CircleMember.objects.filter(user=user)
        .select_related("circle__admin")
        .annotate(member_count=Subquery(member_count))
    )


def _build_circle(membership: CircleMember, base_url: str) -> schemas.Circle:
    circle = membership.circle
    is_admin = circle.admin_id == membership.user_id
    return schemas.Circle(
        id=circle.id,
        name=circle.name,
        lat=circle.point.y,
        lng=circle.point.x,
        radius_km=circle.radius_km,
        member_count=membership.member_count,  # type: ignore[attr-defined]
        admin=UserSummary.from_user(circle.admin, base_url),
        is_admin=is_admin,
        invite_code=circle.invite_code if is_admin else None,
        joined_at=membership.joined_at,
    )
