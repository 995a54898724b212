from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from circles.schemas import Circle, CirclePage
from circles.selectors import get_circle_details, list_joined_circles
from circles.serializers import (
    CreateCircleSerializer,
    InviteCodeSerializer,
    TransferCircleSerializer,
    UpdateCircleSerializer,
)
from circles.services.administration import (
    create_circle,
    delete_circle,
    replace_invite_code,
    transfer_circle,
    update_circle,
)
from common.pagination import PageQuerySerializer
from common.views import get_base_url


def build_circle_response(
    request: Request, circle_id: UUID, status: int = HTTPStatus.OK
) -> Response:
    circle = get_circle_details(
        user=get_member(request), circle_id=circle_id, base_url=get_base_url(request)
    )
    return Response(circle, status=status)


class CircleListView(APIView):
    @extend_schema(
        operation_id="listCircles", parameters=[PageQuerySerializer], responses=CirclePage
    )
    def get(self, request: Request) -> Response:
        """The caller's circles, most recently joined first."""
        query = PageQuerySerializer.parse(request.query_params)
        return Response(
            list_joined_circles(user=get_member(request), base_url=get_base_url(request), **query)
        )

    @extend_schema(
        operation_id="createCircle", request=CreateCircleSerializer, responses={201: Circle}
    )
    def post(self, request: Request) -> Response:
        values = CreateCircleSerializer.parse(request.data)
        circle = create_circle(admin=get_member(request), **values)
        return build_circle_response(request, circle.id, HTTPStatus.CREATED)


class CircleView(APIView):
    @extend_schema(operation_id="getCircle", responses=Circle)
    def get(self, request: Request, circle_id: UUID) -> Response:
        return build_circle_response(request, circle_id)

    @extend_schema(operation_id="updateCircle", request=UpdateCircleSerializer, responses=Circle)
    def patch(self, request: Request, circle_id: UUID) -> Response:
        changes = UpdateCircleSerializer.parse(request.data)
        update_circle(user=get_member(request), circle_id=circle_id, **changes)
        return build_circle_response(request, circle_id)

    @extend_schema(operation_id="deleteCircle", responses={204: None})
    def delete(self, request: Request, circle_id: UUID) -> Response:
        """Also deletes the circle's posts, photos and threads."""
        delete_circle(user=get_member(request), circle_id=circle_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class InviteCodeView(APIView):
    @extend_schema(
        operation_id="replaceCircleInviteCode", request=InviteCodeSerializer, responses=Circle
    )
    def put(self, request: Request, circle_id: UUID) -> Response:
        values = InviteCodeSerializer.parse(request.data)
        replace_invite_code(user=get_member(request), circle_id=circle_id, **values)
        return build_circle_response(request, circle_id)


class TransferCircleView(APIView):
    @extend_schema(
        operation_id="transferCircle", request=TransferCircleSerializer, responses=Circle
    )
    def post(self, request: Request, circle_id: UUID) -> Response:
        """Makes another member the admin. The caller stays a member."""
        new_admin_id = TransferCircleSerializer.parse(request.data)["user_id"]
        transfer_circle(user=get_member(request), circle_id=circle_id, new_admin_id=new_admin_id)
        return build_circle_response(request, circle_id)
