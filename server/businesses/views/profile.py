from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member, get_viewer
from accounts.permissions import IsMemberOrReadOnly
from businesses.regions import list_regions
from businesses.schemas import Business, OwnBusiness, RegionList
from businesses.selectors import find_own_business, get_editable_business, get_visible_business
from businesses.serializers import CreateBusinessSerializer, UpdateBusinessSerializer
from businesses.services.profile import create_business, update_business
from businesses.views.responses import serialize_business
from common.views import PublicView


class BusinessListView(APIView):
    @extend_schema(
        operation_id="createBusiness",
        request=CreateBusinessSerializer,
        responses={HTTPStatus.CREATED.value: Business},
    )
    def post(self, request: Request) -> Response:
        """Answers 409 `business_exists` if the caller already has a business."""
        values = CreateBusinessSerializer.parse(request.data)
        business = create_business(owner=get_member(request), values=values)
        return Response(serialize_business(request, business), status=HTTPStatus.CREATED)


class BusinessView(APIView):
    permission_classes = (IsMemberOrReadOnly,)

    @extend_schema(operation_id="getBusiness", responses=Business)
    def get(self, request: Request, business_id: UUID) -> Response:
        business = get_visible_business(get_viewer(request), business_id)
        return Response(serialize_business(request, business))

    @extend_schema(
        operation_id="updateBusiness", request=UpdateBusinessSerializer, responses=Business
    )
    def patch(self, request: Request, business_id: UUID) -> Response:
        """A new `differentiator` requires Pro."""
        business = get_editable_business(get_member(request), business_id)
        changes = UpdateBusinessSerializer.parse(
            request.data, context={"country_code": business.country_code}
        )
        update_business(business=business, changes=changes)
        return Response(serialize_business(request, business))


class OwnBusinessView(APIView):
    @extend_schema(operation_id="getOwnBusiness", responses=OwnBusiness)
    def get(self, request: Request) -> Response:
        business = find_own_business(get_member(request))
        body = serialize_business(request, business) if business else None
        return Response(OwnBusiness(business=body))


class RegionListView(PublicView):
    @extend_schema(operation_id="listRegions", responses=RegionList)
    def get(self, request: Request) -> Response:
        """Every pair of country and time zone, for a business's `countryCode` and `timeZone`."""
        return Response(RegionList(results=list_regions()))
