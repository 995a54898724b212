from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import MAX_DISPLAY_NAME_LENGTH
from accounts.views.sign_in import build_sign_in_response
from common.fields import TrimmedTextField
from common.serializers import RequestSerializer
from common.views import PublicView
from dev.logins import get_or_create_test_user


class LoginNameSerializer(RequestSerializer):
    name = TrimmedTextField(max_length=MAX_DISPLAY_NAME_LENGTH)


class LoginTokenView(PublicView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        """Signs in as a test user without a browser, for end-to-end tests."""
        user = get_or_create_test_user(**LoginNameSerializer.parse(request.data))
        return build_sign_in_response(request, user)
