from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from businesses.schemas import Ideas
from businesses.serializers import IdeasSerializer
from businesses.services.ideas import generate_ideas


class IdeasView(APIView):
    @extend_schema(operation_id="generateIdeas", request=IdeasSerializer, responses=Ideas)
    def post(self, request: Request) -> Response:
        """Suggests post texts for the caller's business. Requires Pro, and publishes nothing."""
        draft = IdeasSerializer.parse(request.data).get("draft", "")
        return Response(Ideas(ideas=generate_ideas(user=get_member(request), draft=draft)))
