from collections.abc import Callable
from functools import partial
from typing import Any

import phonenumbers
from rest_framework import serializers
from rest_framework.exceptions import ErrorDetail

from businesses import contacts
from businesses.hours import MAX_INTERVALS_PER_DAY, WEEKDAYS, Interval, has_overlap
from businesses.ideas.prompt import MAX_IDEA_LENGTH
from businesses.models import MAX_ADDRESS_LENGTH, MAX_DIFFERENTIATOR_LENGTH, MAX_NAME_LENGTH
from common.fields import LatitudeField, LongitudeField, TimeZoneField, TrimmedTextField
from common.geo import create_point
from common.serializers import RequestSerializer

# A pasted link can carry long tracking parameters, which are not stored.
MAX_CONTACT_INPUT_LENGTH = 1000


class OptionalTextField(TrimmedTextField):
    """Null and the empty string both clear the value."""

    def __init__(self, **options: Any) -> None:
        super().__init__(required=False, allow_blank=True, allow_null=True, **options)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(data) or ""


class LinkField(OptionalTextField):
    def __init__(self, *, normalize: Callable[[str], str | None], error_code: str) -> None:
        super().__init__(max_length=MAX_CONTACT_INPUT_LENGTH)
        self.normalize = normalize
        self.error_code = error_code

    def run_validation(self, data: Any = serializers.empty) -> Any:
        text = super().run_validation(data)
        url = self.normalize(text) if text else ""
        if url is None:
            raise serializers.ValidationError("The value is not a valid link.", self.error_code)
        return url


def create_profile_field(network: contacts.SocialNetwork) -> LinkField:
    normalize = partial(contacts.normalize_social_profile, network=network)
    return LinkField(normalize=normalize, error_code="invalid_social_profile")


class ClockTimeField(serializers.RegexField):
    """Accepts "7:00" and "24:00", and returns "07:00" and "00:00"."""

    def __init__(self) -> None:
        super().__init__(r"^(([01]?[0-9]|2[0-3]):[0-5][0-9]|24:00)$")

    def run_validation(self, data: Any = serializers.empty) -> str:
        return str(super().run_validation(data)).zfill(5).replace("24:", "00:")


class OpeningIntervalSerializer(RequestSerializer):
    open = ClockTimeField()
    close = ClockTimeField()


class DayHoursField(serializers.ListField):
    child = OpeningIntervalSerializer()

    def to_internal_value(self, data: Any) -> list[Interval]:
        intervals = sorted(super().to_internal_value(data), key=lambda interval: interval["open"])
        if has_overlap(intervals):
            raise serializers.ValidationError("Two intervals overlap.", "hours_overlap")
        return intervals


class OpeningHoursSerializer(RequestSerializer):
    """Replaces the whole week. A missing weekday is closed."""

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        return {
            weekday: DayHoursField(max_length=MAX_INTERVALS_PER_DAY, required=False)
            for weekday in WEEKDAYS
        }

    def to_internal_value(self, data: Any) -> Any:
        # Ignoring a misspelt weekday would mark that day as closed.
        if isinstance(data, dict) and not data.keys() <= set(WEEKDAYS):
            message = f"The keys must be among {', '.join(WEEKDAYS)}."
            raise serializers.ValidationError({"non_field_errors": [message]})
        return super().to_internal_value(data)


class CreateBusinessSerializer(RequestSerializer):
    name = TrimmedTextField(max_length=MAX_NAME_LENGTH)
    address = TrimmedTextField(max_length=MAX_ADDRESS_LENGTH)
    lat = LatitudeField()
    lng = LongitudeField()
    country_code = TrimmedTextField(max_length=2, help_text="ISO 3166-1 alpha-2.")
    time_zone = TimeZoneField()
    hours = OpeningHoursSerializer(required=False)
    whatsapp = OptionalTextField(max_length=MAX_CONTACT_INPUT_LENGTH)
    phone = OptionalTextField(max_length=MAX_CONTACT_INPUT_LENGTH)
    facebook = create_profile_field(contacts.FACEBOOK)
    instagram = create_profile_field(contacts.INSTAGRAM)
    tiktok = create_profile_field(contacts.TIKTOK)
    website = LinkField(normalize=contacts.normalize_website, error_code="invalid_website")
    differentiator = OptionalTextField(max_length=MAX_DIFFERENTIATOR_LENGTH)

    def validate_country_code(self, country_code: str) -> str:
        if country_code.upper() not in phonenumbers.SUPPORTED_REGIONS:
            raise serializers.ValidationError("The country is unknown.", "invalid_country")
        return country_code.upper()

    # These run with the other fields, not in validate(), so one response names every bad field.

    def validate_whatsapp(self, text: str) -> str:
        return self.parse_phone_number(text)

    def validate_phone(self, text: str) -> str:
        return self.parse_phone_number(text)

    def parse_phone_number(self, text: str) -> str:
        if not text:
            return ""
        country_code = self.initial_data.get("countryCode", self.context.get("country_code"))
        number = contacts.normalize_phone_number(text, str(country_code).strip().upper())
        if number is None:
            raise serializers.ValidationError(
                "The value is not a valid phone number.", "invalid_phone_number"
            )
        return number

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lat" in attrs) != ("lng" in attrs):
            missing_field = "lng" if "lat" in attrs else "lat"
            detail = ErrorDetail("lat and lng are only valid together.", "required")
            raise serializers.ValidationError({missing_field: [detail]})
        if "lat" in attrs:
            attrs["point"] = create_point(lat=attrs.pop("lat"), lng=attrs.pop("lng"))
        return attrs


class UpdateBusinessSerializer(CreateBusinessSerializer):
    # `context["country_code"]` is the stored country, for a request with no `countryCode`.
    # DRF's `partial` would also make the `open` and `close` of an interval optional.

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return fields


class UploadLogoSerializer(RequestSerializer):
    file = serializers.FileField()


class IdeasSerializer(RequestSerializer):
    draft = OptionalTextField(max_length=MAX_IDEA_LENGTH)
