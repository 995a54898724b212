import math
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from common.geo import MAX_RADIUS_KM, MIN_RADIUS_KM

# The set that JavaScript's String.prototype.trim removes, so app and server count alike.
WHITESPACE_CHARACTERS = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)

# PostgreSQL raises an error when a product of smaller numbers underflows.
MIN_FLOAT_MAGNITUDE = 1e-50

_get_time_zone_names = cache(available_timezones)


class TrimmedTextField(serializers.CharField):
    """User text, measured in code points after trimming. Rejects U+0000 and lone surrogates."""

    def __init__(self, **options: Any) -> None:
        super().__init__(trim_whitespace=False, **options)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        if isinstance(data, str):
            data = data.strip(WHITESPACE_CHARACTERS)
        return super().run_validation(data)

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return data


class FiniteFloatField(serializers.FloatField):
    """Rejects NaN, which passes every `min_value` and `max_value` comparison."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if isinstance(data, bool) or not math.isfinite(value):
            self.fail("invalid")
        return value if abs(value) >= MIN_FLOAT_MAGNITUDE else 0.0


class LatitudeField(FiniteFloatField):
    def __init__(self, **options: Any) -> None:
        super().__init__(**{"min_value": -90, "max_value": 90, **options})


class LongitudeField(FiniteFloatField):
    def __init__(self, **options: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **options)


class RadiusKmField(FiniteFloatField):
    def __init__(self, **options: Any) -> None:
        super().__init__(min_value=MIN_RADIUS_KM, max_value=MAX_RADIUS_KM, **options)


class TimeZoneField(serializers.CharField):
    default_error_messages = {"invalid": "Expected an IANA time zone, such as Europe/Madrid."}

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in _get_time_zone_names():
            self.fail("invalid")
        return name
