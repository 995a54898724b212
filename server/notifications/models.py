import uuid

from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from chat.models import Message, Thread
from posts.models import Post


class NotificationType(models.TextChoices):
    REPLY = "reply"
    DIRECT_MESSAGE = "direct_message"
    SIGHTING = "sighting"
    ALERT_RESOLVED = "alert_resolved"
    EVENT_CHANGE = "event_change"
    CIRCLE_POST = "circle_post"
    MODERATION = "moderation"


class NotificationAction(models.TextChoices):
    """What happened, for the types `event_change` and `moderation`."""

    EVENT_RESCHEDULED = "event_rescheduled"
    EVENT_CANCELLED = "event_cancelled"
    POST_HIDDEN = "post_hidden"
    POST_RESTORED = "post_restored"
    MESSAGE_HIDDEN = "message_hidden"
    MESSAGE_RESTORED = "message_restored"
    BUSINESS_HIDDEN = "business_hidden"
    BUSINESS_RESTORED = "business_restored"
    ACCOUNT_SUSPENDED = "account_suspended"
    ACCOUNT_RESTORED = "account_restored"


class Notification(models.Model):
    """Refers to content by id, so it shows only what its recipient may see when reading it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    recipient = models.ForeignKey(
        User, models.CASCADE, related_name="notifications", db_index=False
    )
    type = models.CharField(choices=NotificationType)
    action = models.CharField(choices=NotificationAction, blank=True)
    post = models.ForeignKey(Post, models.CASCADE, null=True, related_name="+")
    # A thread has one entry for each recipient, which points to its newest message.
    thread = models.ForeignKey(Thread, models.CASCADE, null=True, related_name="+", db_index=False)
    # With CASCADE, Django would load a thread's messages and delete them 100 at a time. The entry
    # is deleted with its thread, or on `messages_deleting`.
    message = models.ForeignKey(Message, models.DO_NOTHING, null=True, related_name="+")
    # The sequence number of the oldest message that an unread thread entry stands for.
    first_unread_sequence = models.PositiveIntegerField(null=True)
    # The moderator's explanation.
    reason = models.TextField(blank=True)
    # Identifies a cancelled event, whose post is erased.
    event_starts_at = models.DateTimeField(null=True)
    is_read = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        indexes = (
            models.Index(name="notification_inbox", fields=("recipient", "created_at")),
            models.Index(
                name="notification_unread", fields=("recipient",), condition=Q(is_read=False)
            ),
        )
        constraints = (
            models.UniqueConstraint(name="notification_per_thread", fields=("thread", "recipient")),
        )

    def __str__(self) -> str:
        return f"{self.type} notification for {self.recipient_id}"


class NotificationMute(models.Model):
    """A type that the user switched off."""

    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    type = models.CharField(choices=NotificationType)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="notification_mute_unique", fields=("user", "type")),
        )

    def __str__(self) -> str:
        return f"{self.user_id} muted {self.type}"
