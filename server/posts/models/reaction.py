import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

from posts.choices import Vote
from posts.models.post import Post


class PostHeart(models.Model):
    post = models.ForeignKey(Post, models.CASCADE, related_name="hearts")
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="post_hearts", db_index=False
    )

    class Meta:
        constraints = (models.UniqueConstraint(fields=["user", "post"], name="post_heart_unique"),)

    def __str__(self) -> str:
        return f"heart on post {self.post_id}"


class AlertVote(models.Model):
    post = models.ForeignKey(Post, models.CASCADE, related_name="votes")
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="alert_votes", db_index=False
    )
    vote = models.CharField(choices=Vote)
    voted_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (models.UniqueConstraint(fields=["user", "post"], name="alert_vote_unique"),)

    def __str__(self) -> str:
        return f"{self.vote} vote on post {self.post_id}"


class Sighting(models.Model):
    """Where one voter last saw a lost pet or item, rounded to 0.001 degrees."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    post = models.ForeignKey(Post, models.CASCADE, related_name="sightings")
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="sightings", db_index=False
    )
    lat = models.FloatField()
    lng = models.FloatField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (models.UniqueConstraint(fields=["user", "post"], name="sighting_unique"),)

    def __str__(self) -> str:
        return f"sighting for post {self.post_id}"
