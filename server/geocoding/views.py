from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.views import PublicView
from geocoding.schemas import Place, PlacePage
from geocoding.selectors import search_places
from geocoding.serializers import PlaceQuerySerializer


class GeocodeView(PublicView):
    @extend_schema(
        operation_id="searchPlaces", parameters=[PlaceQuerySerializer], responses=PlacePage
    )
    def get(self, request: Request) -> Response:
        matches = search_places(**PlaceQuerySerializer.parse(request.query_params))
        places = [Place.from_match(match) for match in matches]
        return Response(PlacePage(results=places, next_cursor=None))
