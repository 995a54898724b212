import uuid
from datetime import datetime

from django.conf import settings
from django.contrib.gis.db.models import PointField
from django.contrib.postgres.indexes import GistIndex
from django.db import models
from django.db.models import Case, Expression, F, Q, Value, When
from django.db.models.functions import Cos, Radians, Sin
from django.utils import timezone

from accounts.models import LocationMode
from posts.choices import (
    LIVE_STATUSES,
    URGENT_ALERT_TYPES,
    AlertType,
    BalloonType,
    Layer,
    PostKind,
    PostStatus,
)
from posts.constants import MAX_IDEMPOTENCY_KEY_LENGTH
from posts.expressions import Latitude, Longitude
from posts.grid import build_cell_expression
from posts.lifecycle import get_effective_status

# The predicate of the partial indexes. A query has to state it in order to use them.
HAS_LIVE_STATUS = Q(status__in=LIVE_STATUSES)


def _build_generated_float(expression: Expression) -> models.GeneratedField:
    return models.GeneratedField(
        expression=expression, output_field=models.FloatField(), db_persist=True
    )


_DISPLAY_LAT = Latitude("display_point")
_DISPLAY_LNG = Longitude("display_point")


class Post(models.Model):
    """A balloon, an alert or an event.

    Deletion erases the content and keeps the row, which still counts toward the hourly limit and
    still anchors the author's approximate location.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    author = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="posts", db_index=False
    )
    business = models.ForeignKey(
        "businesses.Business", models.CASCADE, null=True, related_name="posts", db_index=False
    )
    circle = models.ForeignKey(
        "circles.Circle", models.CASCADE, null=True, related_name="posts", db_index=False
    )
    kind = models.CharField(choices=PostKind)
    balloon_type = models.CharField(choices=BalloonType, null=True)  # noqa: DJ001
    alert_type = models.CharField(choices=AlertType, null=True)  # noqa: DJ001
    text = models.TextField()
    anonymous = models.BooleanField(default=False)
    cover_photo_id = models.UUIDField(null=True)

    loc_mode = models.CharField(choices=LocationMode)
    # The true point. Only the owner's response reads it.
    point = PointField(geography=True, null=True, spatial_index=False)
    display_point = PointField(geography=True, null=True, spatial_index=False)

    status = models.CharField(choices=PostStatus, default=PostStatus.ACTIVE)
    publish_at = models.DateTimeField()
    expires_at = models.DateTimeField()
    edited_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    idempotency_key = models.CharField(max_length=MAX_IDEMPOTENCY_KEY_LENGTH, blank=True)
    # A weekly occurrence that the server created. It is exempt from the hourly limit.
    is_generated = models.BooleanField(default=False)

    hearts_count = models.PositiveIntegerField(default=0)
    reply_count = models.PositiveIntegerField(default=0)
    seen_count = models.PositiveIntegerField(default=0)
    gone_count = models.PositiveIntegerField(default=0)
    last_confirmed_at = models.DateTimeField(null=True)
    resolved_at = models.DateTimeField(null=True)

    layer = models.GeneratedField(
        expression=Case(
            When(circle__isnull=False, then=Value(Layer.CIRCLES.value)),
            When(kind=PostKind.EVENT, then=Value(Layer.EVENTS.value)),
            When(kind=PostKind.ALERT, then=Value(Layer.ALERTS.value)),
            When(business__isnull=False, then=Value(Layer.BUSINESSES.value)),
            default=Value(Layer.POSTS.value),
        ),
        output_field=models.CharField(),
        db_persist=True,
    )
    display_lat = _build_generated_float(_DISPLAY_LAT)
    display_lng = _build_generated_float(_DISPLAY_LNG)
    # The display point as a unit vector. A dot product tests the radius many times faster than a
    # geography function, which matters when the map counts tens of thousands of posts.
    display_x = _build_generated_float(Cos(Radians(_DISPLAY_LAT)) * Cos(Radians(_DISPLAY_LNG)))
    display_y = _build_generated_float(Cos(Radians(_DISPLAY_LAT)) * Sin(Radians(_DISPLAY_LNG)))
    display_z = _build_generated_float(Sin(Radians(_DISPLAY_LAT)))
    grid_cell = models.GeneratedField(
        expression=build_cell_expression(_DISPLAY_LAT, _DISPLAY_LNG),
        output_field=models.BigIntegerField(),
        db_persist=True,
    )

    class Meta:
        indexes = (
            # Given `fields`, GeoDjango creates the index without its condition.
            GistIndex(F("display_point"), condition=HAS_LIVE_STATUS, name="post_live_point"),
            # Covers every column that counting heat spots reads.
            models.Index(
                fields=["grid_cell"],
                include=[
                    "display_x",
                    "display_y",
                    "display_z",
                    "publish_at",
                    "expires_at",
                    "id",
                    "author",
                    "anonymous",
                    "kind",
                    "layer",
                    "circle",
                    "business",
                ],
                condition=HAS_LIVE_STATUS,
                name="post_live_cell",
            ),
            models.Index(
                fields=["grid_cell"],
                condition=HAS_LIVE_STATUS & Q(alert_type__in=URGENT_ALERT_TYPES),
                name="post_live_urgent_cell",
            ),
            models.Index(fields=["expires_at"], condition=HAS_LIVE_STATUS, name="post_live_expiry"),
            models.Index(
                fields=["publish_at"],
                condition=Q(status=PostStatus.SCHEDULED),
                name="post_scheduled_time",
            ),
            models.Index(fields=["author"], condition=HAS_LIVE_STATUS, name="post_live_author"),
            models.Index(fields=["author", "publish_at"], name="post_author_time"),
            models.Index(
                fields=["business", "publish_at"],
                condition=Q(business__isnull=False),
                name="post_business_time",
            ),
            models.Index(
                fields=["circle", "expires_at"],
                condition=Q(circle__isnull=False),
                name="post_circle_expiry",
            ),
        )
        constraints = (
            models.UniqueConstraint(
                fields=["author", "idempotency_key"],
                condition=~Q(idempotency_key=""),
                name="post_unique_idempotency_key",
            ),
            models.CheckConstraint(
                condition=Q(status=PostStatus.DELETED)
                | Q(point__isnull=False, display_point__isnull=False),
                name="post_has_points",
            ),
            models.CheckConstraint(
                condition=Q(kind=PostKind.ALERT, alert_type__isnull=False)
                | (~Q(kind=PostKind.ALERT) & Q(alert_type__isnull=True)),
                name="post_alert_type_matches_kind",
            ),
            models.CheckConstraint(
                condition=Q(anonymous=False) | (Q(business__isnull=True) & ~Q(kind=PostKind.EVENT)),
                name="post_anonymity_allowed",
            ),
        )

    def __str__(self) -> str:
        return f"{self.kind} {self.id}"

    def get_status(self, now: datetime) -> PostStatus:
        return get_effective_status(self, now)

    def is_live(self, now: datetime) -> bool:
        """Return whether the post is on the map at `now`."""
        return self.get_status(now) in (PostStatus.ACTIVE, PostStatus.RESOLVED)


class PostBlock(models.Model):
    """Hides one anonymous post. Hiding more of its author's posts would link them."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    blocker = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="post_blocks", db_index=False
    )
    post = models.ForeignKey(Post, models.CASCADE, related_name="blocks")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["blocker", "post"], name="post_block_unique"),
        )

    def __str__(self) -> str:
        return f"block of post {self.post_id}"
