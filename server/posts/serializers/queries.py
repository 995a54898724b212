from typing import Any

from common.fields import LatitudeField, LongitudeField, RadiusKmField
from common.geo import DEFAULT_RADIUS_KM, METERS_PER_KM
from common.pagination import PageQuerySerializer
from common.serializers import RequestSerializer
from posts.geometry import GeoPoint
from posts.selectors.area import AreaSearch
from posts.serializers.fields import BoundingBoxField, InstantField, LayersField
from posts.serializers.points import get_optional_point


class AreaQuerySerializer(RequestSerializer):
    lat = LatitudeField()
    lng = LongitudeField()
    radius_km = RadiusKmField(default=DEFAULT_RADIUS_KM)
    layers = LayersField(required=False, help_text="Comma-separated. All layers when absent.")
    events_from = InstantField(
        required=False, help_text="Leaves out events that end at or before this time."
    )
    events_until = InstantField(
        required=False, help_text="Leaves out events that start at or after this time."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        search = AreaSearch(
            center=GeoPoint(lat=attrs.pop("lat"), lng=attrs.pop("lng")),
            radius_meters=attrs.pop("radius_km") * METERS_PER_KM,
            layers=attrs.pop("layers", None),
            events_from=attrs.pop("events_from", None),
            events_until=attrs.pop("events_until", None),
        )
        return {"search": search, **attrs}


class NearbyQuerySerializer(AreaQuerySerializer, PageQuerySerializer):
    pass


class MapQuerySerializer(AreaQuerySerializer):
    bbox = BoundingBoxField(required=False, help_text="The viewport, as west,south,east,north.")


class PostQuerySerializer(RequestSerializer):
    lat = LatitudeField(required=False, help_text="With lng, the origin of distanceMeters.")
    lng = LongitudeField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {"origin": get_optional_point(attrs)}
