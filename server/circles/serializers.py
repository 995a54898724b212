from typing import Any

from rest_framework import serializers

from circles.invite_codes import INVITE_CODE_ALPHABET, INVITE_CODE_PATTERN, normalize_invite_code
from circles.models import INVITE_CODE_LENGTH, MAX_CIRCLE_NAME_LENGTH
from common.fields import LatitudeField, LongitudeField, RadiusKmField, TrimmedTextField
from common.serializers import RequestSerializer


class InviteCodeField(TrimmedTextField):
    """Ignores case, spaces and hyphens."""

    default_error_messages = {
        "invalid_invite_code": f"Expected {INVITE_CODE_LENGTH} of {INVITE_CODE_ALPHABET}."
    }

    def to_internal_value(self, data: Any) -> str:
        invite_code = normalize_invite_code(super().to_internal_value(data))
        if not INVITE_CODE_PATTERN.fullmatch(invite_code):
            self.fail("invalid_invite_code")
        return invite_code


class InviteCodeSerializer(RequestSerializer):
    invite_code = InviteCodeField()


class CreateCircleSerializer(InviteCodeSerializer):
    name = TrimmedTextField(max_length=MAX_CIRCLE_NAME_LENGTH)
    lat = LatitudeField()
    lng = LongitudeField()
    radius_km = RadiusKmField()


class UpdateCircleSerializer(RequestSerializer):
    name = TrimmedTextField(max_length=MAX_CIRCLE_NAME_LENGTH, required=False)
    lat = LatitudeField(required=False)
    lng = LongitudeField(required=False)
    radius_km = RadiusKmField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lat" in attrs) != ("lng" in attrs):
            missing_field = "lng" if "lat" in attrs else "lat"
            raise serializers.ValidationError(
                {missing_field: "lat and lng are required together."}, code="required"
            )
        return attrs


class TransferCircleSerializer(RequestSerializer):
    user_id = serializers.UUIDField()
