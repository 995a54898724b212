from uuid import UUID

from accounts.models import User
from businesses.models import Business, BusinessHeart
from common.errors import NotFoundError, PermissionDeniedError


def is_business_owner(viewer: User | None, business: Business) -> bool:
    return viewer is not None and business.owner_id == viewer.id


def find_own_business(user: User) -> Business | None:
    return Business.objects.filter(owner=user).first()


def get_visible_business(viewer: User | None, business_id: UUID) -> Business:
    """Raises `NotFoundError` for an unknown id, and for a hidden business of another owner."""
    business = Business.objects.filter(id=business_id).first()
    if business is None or (business.is_hidden and not is_business_owner(viewer, business)):
        raise NotFoundError
    return business


def get_editable_business(user: User, business_id: UUID) -> Business:
    business = get_visible_business(user, business_id)
    if not is_business_owner(user, business):
        raise PermissionDeniedError("Only the owner may change the business.")
    return business


def has_business_heart(viewer: User | None, business: Business) -> bool:
    if viewer is None:
        return False
    return BusinessHeart.objects.filter(business=business, user=viewer).exists()
