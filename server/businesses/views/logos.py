from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member, get_viewer
from accounts.permissions import IsMemberOrReadOnly
from businesses.schemas import Business
from businesses.selectors import get_editable_business, get_visible_business
from businesses.serializers import UploadLogoSerializer
from businesses.services.logos import get_logo_directory, remove_logo, set_logo
from businesses.views.responses import serialize_business
from common.files import PRIVATE_CACHE_CONTROL, build_jpeg_response


class LogoView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(operation_id="uploadLogo", request=UploadLogoSerializer, responses=Business)
    def put(self, request: Request, business_id: UUID) -> Response:
        business = get_editable_business(get_member(request), business_id)
        set_logo(business=business, **UploadLogoSerializer.parse(request.data))
        return Response(serialize_business(request, business))

    @extend_schema(operation_id="removeLogo", responses={200: Business})
    def delete(self, request: Request, business_id: UUID) -> Response:
        business = get_editable_business(get_member(request), business_id)
        remove_logo(business=business)
        return Response(serialize_business(request, business))


class LogoFileView(APIView):
    permission_classes = (IsMemberOrReadOnly,)

    @extend_schema(operation_id="getLogo", responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, business_id: UUID, logo_id: UUID) -> HttpResponse:
        business = get_visible_business(get_viewer(request), business_id)
        name = f"{get_logo_directory(business.id)}/{logo_id}.jpg"
        # A shared cache would keep serving the logo after a moderator hides the business.
        return build_jpeg_response(name, cache_control=PRIVATE_CACHE_CONTROL)
