"""Every write locks the circle's row, which serializes joins, removals and transfers."""

from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from circles.models import Circle
from common.errors import NotFoundError, PermissionDeniedError


def get_lockable_circles() -> QuerySet[Circle]:
    # FOR NO KEY UPDATE does not block the foreign key checks of new posts.
    return Circle.objects.select_for_update(of=("self",), no_key=True)


def lock_joined_circle(user: User, circle_id: UUID) -> Circle:
    circle = get_lockable_circles().filter(id=circle_id).first()
    # A separate statement sees a removal that committed while this one waited for the lock.
    if circle is None or not circle.members.filter(user=user).exists():
        raise NotFoundError
    return circle


def lock_administered_circle(user: User, circle_id: UUID) -> Circle:
    circle = lock_joined_circle(user, circle_id)
    if circle.admin_id != user.id:
        raise PermissionDeniedError("Only the circle's admin may do this.", code="admin_required")
    return circle
