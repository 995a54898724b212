from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from accounts.permissions import IsMemberOrReadOnly
from common.pagination import PageQuerySerializer
from posts import schemas
from posts.selectors.context import ReadContext
from posts.selectors.lists import (
    list_sightings,
)
from posts.serializers.reactions import VoteSerializer
from posts.services.alerts import (
    cast_alert_vote,
    remove_sighting,
    renew_alert,
    resolve_alert,
    retract_alert_vote,
)
from posts.views.base import (
    build_post_response,
)


class VoteView(APIView):
    @extend_schema(operation_id="castAlertVote", request=VoteSerializer, responses=schemas.Post)
    def post(self, request: Request, post_id: UUID) -> Response:
        values = VoteSerializer.parse(request.data)
        cast_alert_vote(user=get_member(request), post_id=post_id, **values)
        return build_post_response(request, post_id)

    @extend_schema(operation_id="retractAlertVote", responses={200: schemas.Post})
    def delete(self, request: Request, post_id: UUID) -> Response:
        """Also removes the caller's sighting."""
        retract_alert_vote(user=get_member(request), post_id=post_id)
        return build_post_response(request, post_id)


class ResolveView(APIView):
    @extend_schema(operation_id="resolveAlert", request=None, responses=schemas.Post)
    def post(self, request: Request, post_id: UUID) -> Response:
        resolve_alert(author=get_member(request), post_id=post_id)
        return build_post_response(request, post_id)


class RenewView(APIView):
    @extend_schema(operation_id="renewAlert", request=None, responses=schemas.Post)
    def post(self, request: Request, post_id: UUID) -> Response:
        """Adds 12 hours to a lost pet or item, up to 14 days after its publication."""
        renew_alert(author=get_member(request), post_id=post_id)
        return build_post_response(request, post_id)


class SightingListView(APIView):
    permission_classes = (IsMemberOrReadOnly,)

    @extend_schema(
        operation_id="listSightings",
        parameters=[PageQuerySerializer],
        responses=schemas.SightingPage,
    )
    def get(self, request: Request, post_id: UUID) -> Response:
        page = PageQuerySerializer.parse(request.query_params)
        return Response(list_sightings(ReadContext.from_request(request), post_id, **page))


class SightingView(APIView):
    @extend_schema(operation_id="removeSighting", responses={204: None})
    def delete(self, request: Request, post_id: UUID, sighting_id: UUID) -> Response:
        remove_sighting(author=get_member(request), post_id=post_id, sighting_id=sighting_id)
        return Response(status=HTTPStatus.NO_CONTENT)
