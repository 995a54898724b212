import uuid

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from posts.constants import MAX_IDEMPOTENCY_KEY_LENGTH, MAX_PHOTOS_PER_POST
from posts.models.post import Post


class Photo(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    post = models.ForeignKey(Post, models.CASCADE, related_name="photos", db_index=False)
    # Names in the default storage.
    file = models.CharField()
    thumbnail = models.CharField()
    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()
    alt_text = models.TextField(blank=True)
    order = models.PositiveSmallIntegerField()
    idempotency_key = models.CharField(max_length=MAX_IDEMPOTENCY_KEY_LENGTH, blank=True)

    class Meta:
        constraints = (
            # Deferred, so that one UPDATE can close the gap that a removed photo leaves.
            models.UniqueConstraint(
                fields=["post", "order"],
                name="photo_unique_order",
                deferrable=models.Deferrable.DEFERRED,
            ),
            models.CheckConstraint(
                condition=Q(order__lt=MAX_PHOTOS_PER_POST), name="photo_order_below_limit"
            ),
        )

    def __str__(self) -> str:
        return f"photo {self.order} of post {self.post_id}"


class PhotoView(models.Model):
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="photo_views", db_index=False
    )
    photo = models.ForeignKey(Photo, models.CASCADE, related_name="views")
    seen_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (models.UniqueConstraint(fields=["user", "photo"], name="photo_view_unique"),)

    def __str__(self) -> str:
        return f"view of photo {self.photo_id}"
