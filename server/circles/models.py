import uuid

from django.contrib.gis.db import models
from django.contrib.gis.geos import Point
from django.utils import timezone

from accounts.models import User
from common.geo import (
    MAX_RADIUS_KM,
    METERS_PER_KM,
    MIN_RADIUS_KM,
    WGS84_SRID,
    get_point_distance_meters,
)

MAX_CIRCLE_NAME_LENGTH = 60
INVITE_CODE_LENGTH = 8


class Circle(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # The admin also has a CircleMember row. Account deletion transfers the circle first.
    admin = models.ForeignKey(User, models.PROTECT, related_name="administered_circles")
    name = models.CharField(max_length=MAX_CIRCLE_NAME_LENGTH)
    point = models.PointField(geography=True, srid=WGS84_SRID, spatial_index=False)
    radius_km = models.FloatField()
    invite_code = models.CharField(max_length=INVITE_CODE_LENGTH, unique=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="circle_radius_in_range",
                condition=models.Q(radius_km__range=(MIN_RADIUS_KM, MAX_RADIUS_KM)),
            ),
        )

    def __str__(self) -> str:
        return self.name

    def contains_point(self, point: Point) -> bool:
        return get_point_distance_meters(self.point, point) <= self.radius_km * METERS_PER_KM


class CircleMember(models.Model):
    circle = models.ForeignKey(Circle, models.CASCADE, related_name="members", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="circle_memberships")
    joined_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="circle_member_unique", fields=("circle", "user")),
        )
        indexes = (
            models.Index(name="circle_member_by_time", fields=("circle", "joined_at", "id")),
        )

    def __str__(self) -> str:
        return f"{self.user_id} in {self.circle_id}"


class CircleRemoval(models.Model):
    """Bars `user` from joining with a code that they knew when the admin removed them."""

    circle = models.ForeignKey(Circle, models.CASCADE, related_name="removals", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    invite_code = models.CharField(max_length=INVITE_CODE_LENGTH)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="circle_removal_unique", fields=("circle", "user", "invite_code")
            ),
        )

    def __str__(self) -> str:
        return f"{self.user_id} removed from {self.circle_id}"
