from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from businesses.models import Business
from common.errors import NotFoundError
from common.serializers import RequestSerializer


class SubscriptionSerializer(RequestSerializer):
    expires_at = serializers.DateTimeField()


class SubscriptionView(APIView):
    """Stands in for a store's verified receipt: it trusts the billing fake in dev/fakes."""

    @extend_schema(exclude=True)
    def put(self, request: Request) -> Response:
        expires_at = SubscriptionSerializer.parse(request.data)["expires_at"]
        if not Business.objects.filter(owner=get_member(request)).update(pro_until=expires_at):
            raise NotFoundError("The caller has no business.")
        return Response(status=HTTPStatus.NO_CONTENT)
