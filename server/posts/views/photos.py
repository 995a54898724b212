from http import HTTPStatus
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member, get_viewer
from accounts.permissions import IsMemberOrReadOnly
from common.files import build_jpeg_response
from posts import schemas
from posts.selectors.access import get_visible_photo
from posts.selectors.context import ReadContext
from posts.selectors.photos import load_photo
from posts.serializers.photos import AddPhotoSerializer, UpdatePhotoSerializer
from posts.services.photos import add_photo, mark_photo_seen, remove_photo, update_photo
from posts.views.base import IDEMPOTENCY_KEY, get_idempotency_key

# Every request passes the post's access check, so no HTTP cache may answer for the server.
PHOTO_CACHE_CONTROL = "private, no-cache"
JPEG_RESPONSE = {(200, "image/jpeg"): OpenApiTypes.BINARY}


class PostPhotoListView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="addPhoto",
        parameters=[IDEMPOTENCY_KEY],
        request=AddPhotoSerializer,
        responses={201: schemas.Photo},
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        """The first photo is the cover until another is chosen."""
        photo = add_photo(
            author=get_member(request),
            post_id=post_id,
            idempotency_key=get_idempotency_key(request),
            **AddPhotoSerializer.parse(request.data),
        )
        context = ReadContext.from_request(request)
        return Response(load_photo(context, photo), status=HTTPStatus.CREATED)


class PostPhotoView(APIView):
    @extend_schema(
        operation_id="updatePhoto", request=UpdatePhotoSerializer, responses=schemas.Photo
    )
    def patch(self, request: Request, post_id: UUID, photo_id: UUID) -> Response:
        changes = UpdatePhotoSerializer.parse(request.data)
        photo = update_photo(
            author=get_member(request), post_id=post_id, photo_id=photo_id, **changes
        )
        return Response(load_photo(ReadContext.from_request(request), photo))

    @extend_schema(operation_id="removePhoto", responses={204: None})
    def delete(self, request: Request, post_id: UUID, photo_id: UUID) -> Response:
        """Removing the cover promotes the first photo."""
        remove_photo(author=get_member(request), post_id=post_id, photo_id=photo_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class PhotoFileView(APIView):
    permission_classes = (IsMemberOrReadOnly,)

    @extend_schema(operation_id="getPhoto", responses=JPEG_RESPONSE)
    def get(self, request: Request, photo_id: UUID) -> HttpResponse:
        photo = get_visible_photo(get_viewer(request), photo_id)
        return build_jpeg_response(photo.file, cache_control=PHOTO_CACHE_CONTROL)


class ThumbnailFileView(APIView):
    permission_classes = (IsMemberOrReadOnly,)

    @extend_schema(operation_id="getPhotoThumbnail", responses=JPEG_RESPONSE)
    def get(self, request: Request, photo_id: UUID) -> HttpResponse:
        photo = get_visible_photo(get_viewer(request), photo_id)
        return build_jpeg_response(photo.thumbnail, cache_control=PHOTO_CACHE_CONTROL)


class SeenPhotoView(APIView):
    @extend_schema(operation_id="markPhotoSeen", request=None, responses={204: None})
    def post(self, request: Request, photo_id: UUID) -> Response:
        mark_photo_seen(viewer=get_member(request), photo_id=photo_id)
        return Response(status=HTTPStatus.NO_CONTENT)
