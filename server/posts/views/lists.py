from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member, get_viewer
from accounts.permissions import IsMemberOrReadOnly
from businesses.selectors import get_visible_business
from circles.selectors import get_joined_circle
from common.pagination import PageQuerySerializer
from posts import schemas
from posts.selectors.context import ReadContext
from posts.selectors.lists import list_business_posts, list_circle_posts, list_own_posts
from posts.selectors.map import get_post_map
from posts.serializers.queries import MapQuerySerializer


class MapView(APIView):
    permission_classes = (IsMemberOrReadOnly,)

    @extend_schema(
        operation_id="getMap", parameters=[MapQuerySerializer], responses=schemas.PostMap
    )
    def get(self, request: Request) -> Response:
        """Heat spots for the whole radius, and at most 300 markers.

        `bbox` limits the markers to the grid cells that it touches. Up to about 1.5 km wide, it
        also opens their heat spots into markers.
        """
        query = MapQuerySerializer.parse(request.query_params)
        return Response(get_post_map(ReadContext.from_request(request), **query))


class OwnPostListView(APIView):
    @extend_schema(
        operation_id="listOwnPosts", parameters=[PageQuerySerializer], responses=schemas.PostPage
    )
    def get(self, request: Request) -> Response:
        """The caller's posts of every status, latest `publishAt` first."""
        page = PageQuerySerializer.parse(request.query_params)
        return Response(list_own_posts(ReadContext.from_request(request), **page))


class BusinessPostListView(APIView):
    permission_classes = (IsMemberOrReadOnly,)

    @extend_schema(
        operation_id="listBusinessPosts",
        parameters=[PageQuerySerializer],
        responses=schemas.PostPage,
    )
    def get(self, request: Request, business_id: UUID) -> Response:
        """The visible posts published today in the business's time zone, newest first."""
        page = PageQuerySerializer.parse(request.query_params)
        business = get_visible_business(get_viewer(request), business_id)
        return Response(list_business_posts(ReadContext.from_request(request), business, **page))


class CirclePostListView(APIView):
    @extend_schema(
        operation_id="listCirclePosts", parameters=[PageQuerySerializer], responses=schemas.PostPage
    )
    def get(self, request: Request, circle_id: UUID) -> Response:
        """The circle's active posts, newest first, wherever the caller is."""
        page = PageQuerySerializer.parse(request.query_params)
        circle = get_joined_circle(get_member(request), circle_id)
        return Response(list_circle_posts(ReadContext.from_request(request), circle, **page))
