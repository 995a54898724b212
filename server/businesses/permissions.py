from businesses.models import Business
from common.errors import PermissionDeniedError, ProRequiredError


def require_pro(business: Business | None) -> Business:
    """Returns `business`, or raises `ProRequiredError` if it is None or has no active Pro."""
    if business is None or not business.is_pro:
        raise ProRequiredError
    return business


def require_not_hidden(business: Business) -> None:
    if business.is_hidden:
        raise PermissionDeniedError("A moderator has hidden the business.", code="business_hidden")
