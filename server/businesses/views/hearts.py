from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from businesses.schemas import Business
from businesses.selectors import get_visible_business
from businesses.services.hearts import add_heart, remove_heart
from businesses.views.responses import serialize_business


class BusinessHeartView(APIView):
    @extend_schema(operation_id="addBusinessHeart", request=None, responses=Business)
    def post(self, request: Request, business_id: UUID) -> Response:
        user = get_member(request)
        business = get_visible_business(user, business_id)
        add_heart(user=user, business=business)
        return Response(serialize_business(request, business))

    @extend_schema(operation_id="removeBusinessHeart", responses={200: Business})
    def delete(self, request: Request, business_id: UUID) -> Response:
        user = get_member(request)
        business = get_visible_business(user, business_id)
        remove_heart(user=user, business=business)
        return Response(serialize_business(request, business))
