from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from circles.schemas import Circle, CircleMemberPage
from circles.selectors import list_circle_members
from circles.serializers import InviteCodeSerializer
from circles.services.membership import join_circle, leave_circle, remove_member
from circles.views.circles import build_circle_response
from common.pagination import PageQuerySerializer
from common.views import get_base_url


class JoinCircleView(APIView):
    @extend_schema(operation_id="joinCircle", request=InviteCodeSerializer, responses=Circle)
    def post(self, request: Request) -> Response:
        circle = join_circle(user=get_member(request), **InviteCodeSerializer.parse(request.data))
        return build_circle_response(request, circle.id)


class LeaveCircleView(APIView):
    @extend_schema(operation_id="leaveCircle", request=None, responses={204: None})
    def post(self, request: Request, circle_id: UUID) -> Response:
        leave_circle(user=get_member(request), circle_id=circle_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class CircleMemberListView(APIView):
    @extend_schema(
        operation_id="listCircleMembers",
        parameters=[PageQuerySerializer],
        responses=CircleMemberPage,
    )
    def get(self, request: Request, circle_id: UUID) -> Response:
        """The longest-standing member first."""
        page = list_circle_members(
            user=get_member(request),
            circle_id=circle_id,
            base_url=get_base_url(request),
            **PageQuerySerializer.parse(request.query_params),
        )
        return Response(page)


class CircleMemberView(APIView):
    @extend_schema(operation_id="removeCircleMember", responses={204: None})
    def delete(self, request: Request, circle_id: UUID, user_id: UUID) -> Response:
        """The removed user cannot rejoin with the current invite code."""
        remove_member(user=get_member(request), circle_id=circle_id, member_id=user_id)
        return Response(status=HTTPStatus.NO_CONTENT)
