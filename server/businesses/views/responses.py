from rest_framework.request import Request

from accounts.authentication import get_viewer
from businesses import models
from businesses.schemas import Business, build_business
from businesses.selectors import has_business_heart, is_business_owner
from common.views import get_base_url


def serialize_business(request: Request, business: models.Business) -> Business:
    viewer = get_viewer(request)
    return build_business(
        business,
        get_base_url(request),
        is_owner=is_business_owner(viewer, business),
        has_heart=has_business_heart(viewer, business),
    )
