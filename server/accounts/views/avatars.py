from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from accounts.schemas import Me
from accounts.serializers import UploadAvatarSerializer
from accounts.services.profile import AVATAR_DIRECTORY, replace_avatar, set_avatar
from common.files import PUBLIC_CACHE_CONTROL, build_jpeg_response
from common.views import PublicView, get_base_url


class OwnAvatarView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(operation_id="uploadAvatar", request=UploadAvatarSerializer, responses=Me)
    def put(self, request: Request) -> Response:
        user = get_member(request)
        set_avatar(user=user, **UploadAvatarSerializer.parse(request.data))
        return Response(Me.from_user(user, get_base_url(request)))

    @extend_schema(operation_id="removeAvatar", responses={200: Me})
    def delete(self, request: Request) -> Response:
        user = get_member(request)
        replace_avatar(user=user, avatar="")
        return Response(Me.from_user(user, get_base_url(request)))


class AvatarFileView(PublicView):
    @extend_schema(operation_id="getAvatar", responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, avatar_id: UUID) -> HttpResponse:
        name = f"{AVATAR_DIRECTORY}/{avatar_id}.jpg"
        return build_jpeg_response(name, cache_control=PUBLIC_CACHE_CONTROL)
