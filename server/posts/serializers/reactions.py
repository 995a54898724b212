from typing import Any

from rest_framework import serializers

from common.fields import LatitudeField, LongitudeField
from common.serializers import RequestSerializer
from posts.choices import RsvpState, Vote
from posts.serializers.points import get_optional_point


class VoteSerializer(RequestSerializer):
    vote = serializers.ChoiceField(Vote.choices)
    lat = LatitudeField(required=False, help_text="With lng, a sighting of a lost pet or item.")
    lng = LongitudeField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {"vote": attrs["vote"], "sighting_point": get_optional_point(attrs)}


class RsvpSerializer(RequestSerializer):
    state = serializers.ChoiceField(RsvpState.choices)
