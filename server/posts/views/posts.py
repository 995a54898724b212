from functools import partial
from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member, get_viewer
from accounts.permissions import IsMemberOrReadOnly
from posts import schemas
from posts.selectors.access import get_visible_post
from posts.selectors.context import ReadContext
from posts.selectors.details import load_post
from posts.selectors.nearby import list_nearby_posts
from posts.serializers.posts import CreatePostSerializer, UpdatePostSerializer
from posts.serializers.queries import NearbyQuerySerializer, PostQuerySerializer
from posts.services.creation import create_post, duplicate_post
from posts.services.deletion import delete_post
from posts.services.editing import update_post
from posts.services.hearts import add_heart, remove_heart
from posts.views.base import (
    IDEMPOTENCY_KEY,
    PostCreationView,
    build_post_response,
)


class PostListView(PostCreationView):
    permission_classes = (IsMemberOrReadOnly,)

    @extend_schema(
        operation_id="listNearbyPosts",
        parameters=[NearbyQuerySerializer],
        responses=schemas.PostPage,
    )
    def get(self, request: Request) -> Response:
        """Visible posts in the radius, by distance and then recency."""
        query = NearbyQuerySerializer.parse(request.query_params)
        return Response(list_nearby_posts(ReadContext.from_request(request), **query))

    @extend_schema(
        operation_id="createPost",
        parameters=[IDEMPOTENCY_KEY],
        request=CreatePostSerializer,
        responses={201: schemas.Post},
    )
    def post(self, request: Request) -> Response:
        """Answers 429 with `retryAfterSeconds` past the hourly limit."""
        values = CreatePostSerializer.parse(request.data)
        return self.create_once(request, partial(create_post, **values))


class PostView(APIView):
    permission_classes = (IsMemberOrReadOnly,)

    @extend_schema(operation_id="getPost", parameters=[PostQuerySerializer], responses=schemas.Post)
    def get(self, request: Request, post_id: UUID) -> Response:
        query = PostQuerySerializer.parse(request.query_params)
        post = get_visible_post(get_viewer(request), post_id)
        return Response(load_post(ReadContext.from_request(request), post.id, **query))

    @extend_schema(operation_id="updatePost", request=UpdatePostSerializer, responses=schemas.Post)
    def patch(self, request: Request, post_id: UUID) -> Response:
        """Never moves the post or changes its location mode or anonymity."""
        changes = UpdatePostSerializer.parse(request.data)
        update_post(author=get_member(request), post_id=post_id, **changes)
        return build_post_response(request, post_id)

    @extend_schema(operation_id="deletePost", responses={204: None})
    def delete(self, request: Request, post_id: UUID) -> Response:
        """Also cancels a scheduled post, and ends the series of an upcoming weekly event."""
        delete_post(author=get_member(request), post_id=post_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class DuplicateView(PostCreationView):
    @extend_schema(
        operation_id="duplicatePost",
        parameters=[IDEMPOTENCY_KEY],
        request=None,
        responses={201: schemas.Post},
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        """Publishes a copy of the caller's balloon, photos included. Requires Pro."""
        return self.create_once(request, partial(duplicate_post, post_id=post_id))


class HeartView(APIView):
    @extend_schema(operation_id="addPostHeart", request=None, responses=schemas.Post)
    def post(self, request: Request, post_id: UUID) -> Response:
        add_heart(user=get_member(request), post_id=post_id)
        return build_post_response(request, post_id)

    @extend_schema(operation_id="removePostHeart", responses={200: schemas.Post})
    def delete(self, request: Request, post_id: UUID) -> Response:
        remove_heart(user=get_member(request), post_id=post_id)
        return build_post_response(request, post_id)
