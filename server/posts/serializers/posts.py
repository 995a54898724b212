from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import ErrorDetail

from accounts.models import LocationMode
from common.fields import LatitudeField, LongitudeField, TimeZoneField, TrimmedTextField
from common.serializers import RequestSerializer
from posts.choices import AlertType, BalloonType, EventCategory, PostKind
from posts.constants import (
    MAX_BUSINESS_DURATION_HOURS,
    MAX_EVENT_COST_CODE_POINTS,
    MAX_EVENT_TITLE_CODE_POINTS,
    MAX_TEXT_CODE_POINTS,
    MIN_BUSINESS_DURATION_HOURS,
)
from posts.serializers.fields import InstantField


class CreateEventSerializer(RequestSerializer):
    title = TrimmedTextField(max_length=MAX_EVENT_TITLE_CODE_POINTS)
    category = serializers.ChoiceField(EventCategory.choices)
    starts_at = InstantField()
    ends_at = InstantField()
    time_zone = TimeZoneField()
    cost = TrimmedTextField(max_length=MAX_EVENT_COST_CODE_POINTS, required=False, allow_blank=True)
    repeat_weekly = serializers.BooleanField(required=False)


class UpdateEventSerializer(CreateEventSerializer):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return fields


class DurationHoursField(serializers.IntegerField):
    def __init__(self, **options: Any) -> None:
        super().__init__(
            min_value=MIN_BUSINESS_DURATION_HOURS, max_value=MAX_BUSINESS_DURATION_HOURS, **options
        )


class CreatePostSerializer(RequestSerializer):
    kind = serializers.ChoiceField(PostKind.choices)
    text = TrimmedTextField(max_length=MAX_TEXT_CODE_POINTS)
    lat = LatitudeField(help_text="A business balloon sits at its business's address instead.")
    lng = LongitudeField()
    loc_mode = serializers.ChoiceField(
        LocationMode.choices,
        required=False,
        help_text="Defaults to approx when anonymous, otherwise to the account's default.",
    )
    anonymous = serializers.BooleanField(
        required=False, help_text="Defaults to the account's default where anonymity is allowed."
    )
    balloon_type = serializers.ChoiceField(BalloonType.choices, required=False, allow_null=True)
    alert_type = serializers.ChoiceField(AlertType.choices, required=False, allow_null=True)
    circle_id = serializers.UUIDField(required=False, allow_null=True)
    business_id = serializers.UUIDField(required=False, allow_null=True)
    duration_hours = DurationHoursField(required=False, allow_null=True)
    publish_at = InstantField(
        required=False, allow_null=True, help_text="Requires businessId and Pro."
    )
    event = CreateEventSerializer(required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        kind = attrs["kind"]
        is_business = attrs.get("business_id") is not None
        is_allowed = {
            "balloon_type": kind == PostKind.BALLOON,
            "alert_type": kind == PostKind.ALERT,
            "event": kind == PostKind.EVENT,
            "business_id": kind != PostKind.ALERT,
            "duration_hours": kind == PostKind.BALLOON and is_business,
            "anonymous": kind != PostKind.EVENT and not is_business,
        }
        errors = {
            name: ErrorDetail("This field does not apply to such a post.", code="not_allowed")
            for name, allowed in is_allowed.items()
            if attrs.get(name) and not allowed
        }
        for name in ("alert_type", "event"):
            if is_allowed[name] and not attrs.get(name):
                errors[name] = ErrorDetail(f"Kind {kind} requires this field.", code="required")
        if errors:
            raise serializers.ValidationError(errors)
        return attrs


class UpdatePostSerializer(RequestSerializer):
    text = TrimmedTextField(max_length=MAX_TEXT_CODE_POINTS, required=False)
    balloon_type = serializers.ChoiceField(BalloonType.choices, required=False)
    cover_photo_id = serializers.UUIDField(required=False)
    duration_hours = DurationHoursField(required=False, help_text="Only while scheduled.")
    publish_at = InstantField(required=False, help_text="Only while scheduled.")
    event = UpdateEventSerializer(required=False)
