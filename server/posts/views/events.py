from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from posts import schemas
from posts.serializers.reactions import RsvpSerializer
from posts.services.rsvps import remove_rsvp, set_rsvp
from posts.services.series import end_series
from posts.views.base import build_post_response


class RsvpView(APIView):
    @extend_schema(operation_id="setRsvp", request=RsvpSerializer, responses=schemas.Post)
    def post(self, request: Request, post_id: UUID) -> Response:
        set_rsvp(user=get_member(request), post_id=post_id, **RsvpSerializer.parse(request.data))
        return build_post_response(request, post_id)

    @extend_schema(operation_id="removeRsvp", responses={200: schemas.Post})
    def delete(self, request: Request, post_id: UUID) -> Response:
        remove_rsvp(user=get_member(request), post_id=post_id)
        return build_post_response(request, post_id)


class EndSeriesView(APIView):
    @extend_schema(operation_id="endSeries", request=None, responses=schemas.Post)
    def post(self, request: Request, post_id: UUID) -> Response:
        """Stops the weekly repeat. The upcoming occurrence still takes place."""
        end_series(author=get_member(request), post_id=post_id)
        return build_post_response(request, post_id)
