from uuid import UUID

from django.db import IntegrityError, transaction

from accounts.models import User
from circles.invite_codes import throttle_invite_code_attempt
from circles.models import Circle, CircleMember
from circles.services.locking import get_lockable_circles, lock_administered_circle
from circles.signals import circle_deleting
from common.errors import ConflictError, ValidationFailedError
from common.geo import create_point


class InviteCodeTakenError(ConflictError):
    code = "invite_code_taken"
    message = "Another circle uses inviteCode."


@transaction.atomic
def create_circle(
    *, admin: User, name: str, lat: float, lng: float, radius_km: float, invite_code: str
) -> Circle:
    """Repeating a request returns the same circle, so a retry after a lost response is safe."""
    throttle_invite_code_attempt(admin)
    circle, is_created = Circle.objects.get_or_create(
        invite_code=invite_code,
        defaults={
            "admin": admin,
            "name": name,
            "point": create_point(lat=lat, lng=lng),
            "radius_km": radius_km,
        },
    )
    if is_created:
        CircleMember.objects.create(circle=circle, user=admin)
    elif (circle.admin_id, circle.name) != (admin.id, name):
        raise InviteCodeTakenError
    return circle


@transaction.atomic
def update_circle(
    *,
    user: User,
    circle_id: UUID,
    name: str | None = None,
    lat: float | None = None,
    lng: float | None = None,
    radius_km: float | None = None,
) -> None:
    # Posts outside the new zone stay. Dropping them would let the admin probe their true points.
    circle = lock_administered_circle(user, circle_id)
    circle.name = name or circle.name
    circle.radius_km = radius_km or circle.radius_km
    if lat is not None and lng is not None:
        circle.point = create_point(lat=lat, lng=lng)
    circle.save(update_fields=("name", "radius_km", "point"))


@transaction.atomic
def replace_invite_code(*, user: User, circle_id: UUID, invite_code: str) -> None:
    circle = lock_administered_circle(user, circle_id)
    throttle_invite_code_attempt(user)
    circle.invite_code = invite_code
    try:
        circle.save(update_fields=("invite_code",))
    except IntegrityError as error:
        raise InviteCodeTakenError from error


@transaction.atomic
def transfer_circle(*, user: User, circle_id: UUID, new_admin_id: UUID) -> None:
    circle = lock_administered_circle(user, circle_id)
    if not circle.members.filter(user_id=new_admin_id).exists():
        raise ValidationFailedError(
            f"userId {new_admin_id} is not a member.", fields={"userId": ["not_a_member"]}
        )
    circle.admin_id = new_admin_id
    circle.save(update_fields=("admin",))


@transaction.atomic
def delete_circle(*, user: User, circle_id: UUID) -> None:
    _erase_circle(lock_administered_circle(user, circle_id))


@transaction.atomic
def release_administered_circles(*, user: User) -> None:
    """Transfers each circle of `user` to its longest-standing member, or deletes an empty one."""
    for circle in get_lockable_circles().filter(admin=user).order_by("id"):
        successor = circle.members.exclude(user=user).order_by("joined_at", "id").first()
        if successor is None:
            _erase_circle(circle)
        else:
            circle.admin_id = successor.user_id
            circle.save(update_fields=("admin",))


def _erase_circle(circle: Circle) -> None:
    circle_deleting.send(Circle, circle=circle)
    circle.delete()
