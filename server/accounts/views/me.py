from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from accounts.permissions import require_not_suspended
from accounts.schemas import Me
from accounts.serializers import UpdateMeSerializer
from accounts.services.deletion import delete_account
from accounts.services.profile import update_profile
from common.views import get_base_url


class MeView(APIView):
    # A suspended user can still delete the account, and change the radius to browse with.
    permission_classes = (IsAuthenticated,)

    @extend_schema(operation_id="getMe", responses=Me)
    def get(self, request: Request) -> Response:
        return Response(Me.from_user(get_member(request), get_base_url(request)))

    @extend_schema(operation_id="updateMe", request=UpdateMeSerializer, responses=Me)
    def patch(self, request: Request) -> Response:
        user = get_member(request)
        changes = UpdateMeSerializer.parse(request.data)
        if changes.keys() != {"radius_km"}:
            require_not_suspended(user)
        update_profile(user=user, changes=changes)
        return Response(Me.from_user(user, get_base_url(request)))

    @extend_schema(operation_id="deleteMe", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Erases the account and its content, and mails a confirmation."""
        delete_account(user=get_member(request))
        return Response(status=HTTPStatus.NO_CONTENT)
