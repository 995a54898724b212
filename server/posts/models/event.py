import uuid

from django.conf import settings
from django.db import models
from django.db.models import F, Q

from posts.choices import EventCategory, RsvpState
from posts.models.post import Post

# The latest occurrence of a running series, from which the next one is created.
IS_SERIES_HEAD = Q(repeat_weekly=True, has_successor=False)


class EventInfo(models.Model):
    """The details of an event. Its description is `Post.text`."""

    post = models.OneToOneField(Post, models.CASCADE, primary_key=True, related_name="event")
    title = models.TextField()
    category = models.CharField(choices=EventCategory)
    starts_at = models.DateTimeField(db_index=True)
    ends_at = models.DateTimeField()
    time_zone = models.CharField()
    cost = models.TextField(blank=True)
    interested_count = models.PositiveIntegerField(default=0)
    going_count = models.PositiveIntegerField(default=0)

    repeat_weekly = models.BooleanField(default=False)
    series_id = models.UUIDField(default=uuid.uuid4, db_index=True)
    has_successor = models.BooleanField(default=False)
    # The times that the owner last entered. Null on that occurrence itself.
    anchor_starts_at = models.DateTimeField(null=True)
    anchor_ends_at = models.DateTimeField(null=True)

    class Meta:
        indexes = (
            models.Index(
                fields=["ends_at"], condition=IS_SERIES_HEAD, name="event_series_head_end"
            ),
        )
        constraints = (
            models.CheckConstraint(
                condition=Q(ends_at__gt=F("starts_at")), name="event_ends_after_start"
            ),
            models.UniqueConstraint(
                fields=["series_id"], condition=IS_SERIES_HEAD, name="event_one_series_head"
            ),
        )

    def __str__(self) -> str:
        return self.title


class Rsvp(models.Model):
    post = models.ForeignKey(Post, models.CASCADE, related_name="rsvps")
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="rsvps", db_index=False
    )
    state = models.CharField(choices=RsvpState)

    class Meta:
        constraints = (models.UniqueConstraint(fields=["user", "post"], name="rsvp_unique"),)

    def __str__(self) -> str:
        return f"{self.state} RSVP to post {self.post_id}"
