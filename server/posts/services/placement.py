"""Sets the true point and the display point of a new post."""

from django.contrib.gis.measure import Distance

from accounts.models import LocationMode
from posts.display_point import MAX_LATITUDE_DEGREES, REFERENCE_RADIUS_METERS, choose_display_point
from posts.errors import InvalidFieldError
from posts.geometry import GeoPoint
from posts.models import Post


def set_location(post: Post, true_point: GeoPoint) -> None:
    """Requires the post's author, `loc_mode`, `anonymous` and circle to be set."""
    if abs(true_point.lat) > MAX_LATITUDE_DEGREES:
        raise InvalidFieldError("lat", "out_of_range", f"must be within ±{MAX_LATITUDE_DEGREES}")
    if post.circle is not None and not post.circle.contains_point(true_point.to_geos()):
        raise InvalidFieldError("circleId", "outside_zone", "has a zone that excludes lat, lng")

    display_point = true_point
    if post.loc_mode == LocationMode.APPROX:
        display_point = choose_display_point(true_point, _find_reference_point(post, true_point))
    post.point = true_point.to_geos()
    post.display_point = display_point.to_geos()


def _find_reference_point(post: Post, true_point: GeoPoint) -> GeoPoint | None:
    """Return the author's oldest approximate display point nearby, whatever its post's status.

    Sharing one between named and anonymous posts, or between audiences, would link them.
    """
    coordinates = (
        Post.objects.filter(
            author=post.author,
            loc_mode=LocationMode.APPROX,
            anonymous=post.anonymous,
            circle=post.circle,
            display_point__dwithin=(true_point.to_geos(), Distance(m=REFERENCE_RADIUS_METERS)),
        )
        .order_by("created_at", "id")
        .values_list("display_lat", "display_lng")
        .first()
    )
    return GeoPoint(*coordinates) if coordinates else None
