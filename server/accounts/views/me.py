from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from accounts.schemas import Me
from accounts.serializers import UpdateMeSerializer
from accounts.services.profile import update_profile
from common.views import get_base_url


class MeView(APIView):
    @extend_schema(operation_id="getMe", responses=Me)
    def get(self, request: Request) -> Response:
        return Response(Me.from_user(get_member(request), get_base_url(request)))

    @extend_schema(operation_id="updateMe", request=UpdateMeSerializer, responses=Me)
    def patch(self, request: Request) -> Response:
        user = get_member(request)
        update_profile(user=user, changes=UpdateMeSerializer.parse(request.data))
        return Response(Me.from_user(user, get_base_url(request)))
