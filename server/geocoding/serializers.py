from typing import Any

from rest_framework import serializers

from common.fields import LatitudeField, LongitudeField, TrimmedTextField
from common.geo import create_point
from common.serializers import RequestSerializer

MAX_QUERY_LENGTH = 200


class PlaceQuerySerializer(RequestSerializer):
    q = TrimmedTextField(max_length=MAX_QUERY_LENGTH)
    lat = LatitudeField(required=False)
    lng = LongitudeField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        lat, lng = attrs.get("lat"), attrs.get("lng")
        if lat is None and lng is None:
            return {"query": attrs["q"], "origin": None}
        if lat is None or lng is None:
            missing_field = "lat" if lat is None else "lng"
            raise serializers.ValidationError(
                {missing_field: "lat and lng are required together."}, code="required"
            )
        return {"query": attrs["q"], "origin": create_point(lat=lat, lng=lng)}
