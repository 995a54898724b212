from datetime import datetime
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.fields import LatitudeField, LongitudeField
from posts.choices import Layer
from posts.geometry import BoundingBox


class InstantField(serializers.DateTimeField):
    """Rejects a time without an offset, which DRF would silently read as UTC."""

    default_error_messages = {"offset_required": "Expected a time with a UTC offset."}

    def enforce_timezone(self, value: datetime) -> datetime:
        if value.tzinfo is None:
            self.fail("offset_required")
        return super().enforce_timezone(value)


@extend_schema_field({"type": "string", "examples": ["posts,alerts"]})
class LayersField(serializers.Field[list[str] | None, str, str, Any]):
    default_error_messages = {"invalid_choice": f"Expected any of {', '.join(Layer.values)}."}

    def to_internal_value(self, data: str) -> list[str] | None:
        """Return None for all layers, which need no filter."""
        layers = {name.strip() for name in data.split(",")} - {""}
        if not layers.issubset(Layer.values):
            self.fail("invalid_choice")
        return None if len(layers) == len(Layer) else list(layers)

    def get_value(self, dictionary: Any) -> Any:
        # DRF reads an empty query value as an absent one, but here it means no layer at all.
        return dictionary.get(self.field_name, serializers.empty)


@extend_schema_field({"type": "string", "examples": ["-3.71,40.39,-3.69,40.41"]})
class BoundingBoxField(serializers.Field[BoundingBox, str, str, Any]):
    default_error_messages = {"invalid": "Expected west,south,east,north with south below north."}

    def to_internal_value(self, data: str) -> BoundingBox:
        values = data.split(",")
        if len(values) != len(BoundingBox._fields):
            self.fail("invalid")
        west, east = map(LongitudeField().run_validation, values[0::2])
        south, north = map(LatitudeField().run_validation, values[1::2])
        if south > north:
            self.fail("invalid")
        return BoundingBox(west=west, south=south, east=east, north=north)
