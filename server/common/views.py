from django.http import HttpRequest
from rest_framework.views import APIView


class PublicView(APIView):
    # Answers everyone alike, so an expired access token does not cause a 401.
    authentication_classes = ()
    permission_classes = ()


def get_base_url(request: HttpRequest) -> str:
    """Scheme and host by which the caller reached the server, with no trailing slash."""
    return f"{request.scheme}://{request.get_host()}"
