from typing import Any

from posts.errors import InvalidFieldError
from posts.geometry import GeoPoint


def get_optional_point(values: dict[str, Any]) -> GeoPoint | None:
    """Read `lat` and `lng`, which come together or not at all."""
    if "lat" not in values and "lng" not in values:
        return None
    for name in GeoPoint._fields:
        if name not in values:
            raise InvalidFieldError(name, "required", "is required with the other coordinate")
    return GeoPoint(lat=values["lat"], lng=values["lng"])
