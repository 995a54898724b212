from collections.abc import Callable
from http import HTTPStatus
from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import OpenApiParameter
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from accounts.models import User
from common.errors import NotAuthenticatedError
from posts.constants import MAX_IDEMPOTENCY_KEY_LENGTH
from posts.errors import InvalidFieldError
from posts.models import Post
from posts.selectors.access import get_visible_post
from posts.selectors.context import ReadContext
from posts.selectors.details import load_post
from posts.throttling import PostCreationThrottle

IDEMPOTENCY_KEY = OpenApiParameter(
    "Idempotency-Key",
    {"type": "string", "maxLength": MAX_IDEMPOTENCY_KEY_LENGTH},
    OpenApiParameter.HEADER,
    description="A repeated key returns what its first request created.",
)


def get_idempotency_key(request: Request) -> str:
    key = request.headers.get(IDEMPOTENCY_KEY.name, "")
    if len(key) > MAX_IDEMPOTENCY_KEY_LENGTH or not key.isprintable():
        reason = f"must be at most {MAX_IDEMPOTENCY_KEY_LENGTH} printable characters"
        raise InvalidFieldError(IDEMPOTENCY_KEY.name, "invalid", reason)
    return key


def build_post_response(request: Request, post_id: UUID, status: int = HTTPStatus.OK) -> Response:
    """Answer with a post that the caller has just been allowed to change or react to."""
    return Response(load_post(ReadContext.from_request(request), post_id), status=status)


class PostCreationView(APIView):
    def create_once(self, request: Request, create: Callable[..., Post]) -> Response:
        """Call `create(author=, idempotency_key=)` within the hourly limit, once for each key."""
        author = get_member(request)
        key = get_idempotency_key(request)
        with transaction.atomic():
            # The lock serializes one author's requests, in every server process.
            if not User.objects.select_for_update(no_key=True).filter(id=author.id).exists():
                raise NotAuthenticatedError
            if key and (earlier_post := author.posts.filter(idempotency_key=key).first()):
                post = get_visible_post(author, earlier_post.id)
            else:
                throttle = PostCreationThrottle()
                if not throttle.allow_request(request, self):
                    self.throttled(request, throttle.wait())
                post = create(author=author, idempotency_key=key)
        return build_post_response(request, post.id, HTTPStatus.CREATED)
