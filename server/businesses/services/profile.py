from typing import Any

from accounts.models import User
from businesses.models import Business
from businesses.permissions import require_pro
from common.errors import ConflictError, ProRequiredError


def create_business(*, owner: User, values: dict[str, Any]) -> Business:
    if values.get("differentiator"):
        raise ProRequiredError
    business, is_created = Business.objects.get_or_create(owner=owner, defaults=values)
    if not is_created:
        raise ConflictError("The user already has a business.", code="business_exists")
    return business


def update_business(*, business: Business, changes: dict[str, Any]) -> None:
    """Writes only the fields in `changes`, so a concurrent heart or purchase survives."""
    # After Pro lapses, the owner can still keep or clear the differentiator.
    if changes.get("differentiator", "") not in ("", business.differentiator):
        require_pro(business)
    for field_name, value in changes.items():
        setattr(business, field_name, value)
    business.save(update_fields=changes.keys())
