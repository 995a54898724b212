from uuid import UUID

from django.conf import settings
from django.db import transaction

from accounts.models import User
from circles.invite_codes import throttle_invite_code_attempt
from circles.models import Circle, CircleMember, CircleRemoval
from circles.services.locking import (
    get_lockable_circles,
    lock_administered_circle,
    lock_joined_circle,
)
from common.errors import ConflictError, NotFoundError, PermissionDeniedError


@transaction.atomic
def join_circle(*, user: User, invite_code: str) -> Circle:
    """Adds `user` to the circle with `invite_code`. For a member it changes nothing."""
    throttle_invite_code_attempt(user)
    circle = get_lockable_circles().filter(invite_code=invite_code).first()
    if circle is None:
        raise NotFoundError("No circle uses inviteCode.", code="invite_code_unknown")
    if circle.members.filter(user=user).exists():
        return circle
    if circle.removals.filter(user=user, invite_code=invite_code).exists():
        raise PermissionDeniedError(
            "The caller was removed while inviteCode was current.", code="removed_from_circle"
        )
    if circle.members.count() >= settings.MAX_CIRCLE_MEMBERS:
        raise ConflictError(
            f"The circle has reached its limit of {settings.MAX_CIRCLE_MEMBERS} members.",
            code="circle_full",
        )
    CircleMember.objects.create(circle=circle, user=user)
    return circle


@transaction.atomic
def leave_circle(*, user: User, circle_id: UUID) -> None:
    _delete_membership(lock_joined_circle(user, circle_id), user.id)


@transaction.atomic
def remove_member(*, user: User, circle_id: UUID, member_id: UUID) -> None:
    circle = lock_administered_circle(user, circle_id)
    _delete_membership(circle, member_id)
    CircleRemoval.objects.get_or_create(
        circle=circle, user_id=member_id, invite_code=circle.invite_code
    )


def _delete_membership(circle: Circle, user_id: UUID) -> None:
    if user_id == circle.admin_id:
        raise ConflictError(
            "The admin has to transfer or delete the circle first.", code="admin_cannot_leave"
        )
    deleted_count, _ = circle.members.filter(user_id=user_id).delete()
    if not deleted_count:
        raise NotFoundError
