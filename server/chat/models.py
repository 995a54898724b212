import uuid
from uuid import UUID

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from accounts.models import User
from posts.models import Post

MAX_MESSAGE_CODE_POINTS = 1000
MAX_CLIENT_MESSAGE_ID_LENGTH = 64


class ThreadKind(models.TextChoices):
    POST = "post"
    DIRECT = "direct"


class RequestAnswer(models.TextChoices):
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Thread(models.Model):
    """A post's thread has the id of its post, and gets its row with the first message."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    kind = models.CharField(choices=ThreadKind)
    post = models.OneToOneField(Post, models.CASCADE, null=True, related_name="thread")
    last_sequence = models.PositiveIntegerField(default=0)
    last_message_at = models.DateTimeField(null=True)

    # The two users of a direct thread, ordered by id so that a pair has one row.
    low_user = models.ForeignKey(User, models.CASCADE, null=True, related_name="+", db_index=False)
    high_user = models.ForeignKey(User, models.CASCADE, null=True, related_name="+")
    # The sender of a direct thread's first message.
    requester = models.ForeignKey(User, models.CASCADE, null=True, related_name="+")
    request_answer = models.CharField(choices=RequestAnswer, blank=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="thread_unique_pair", fields=("low_user", "high_user")),
            models.CheckConstraint(
                name="thread_columns_match_kind",
                condition=Q(kind=ThreadKind.POST, post=F("id"), low_user=None, high_user=None)
                | Q(kind=ThreadKind.DIRECT, post=None, low_user__lt=F("high_user")),
            ),
        )

    def __str__(self) -> str:
        return f"{self.kind} thread {self.id}"

    def is_anonymous_author(self, user: User) -> bool:
        return self.post is not None and self.post.anonymous and self.post.author_id == user.id

    def get_direct_user_ids(self) -> list[UUID]:
        return [user_id for user_id in (self.low_user_id, self.high_user_id) if user_id]

    def get_peer(self, viewer: User | None) -> User | None:
        """Returns the other user of a direct thread, or None for a post's thread."""
        return self.high_user if viewer and viewer.id == self.low_user_id else self.low_user


class ThreadMember(models.Model):
    """A user of a direct thread, or a user who wrote in a post's thread."""

    thread = models.ForeignKey(Thread, models.CASCADE, related_name="members", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="thread_memberships")
    last_read_sequence = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="thread_member_unique", fields=("thread", "user")),
        )

    def __str__(self) -> str:
        return f"{self.user_id} in thread {self.thread_id}"


class Message(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    thread = models.ForeignKey(Thread, models.CASCADE, related_name="messages", db_index=False)
    sender = models.ForeignKey(User, models.CASCADE, related_name="messages", db_index=False)
    # Assigned under the thread's lock, so sequence order is commit order.
    sequence = models.PositiveIntegerField()
    client_message_id = models.CharField(max_length=MAX_CLIENT_MESSAGE_ID_LENGTH)
    text = models.TextField()
    # The sender is the author of an anonymous post, writing in that post's thread.
    anonymous = models.BooleanField(default=False)
    hidden = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="message_unique_sequence", fields=("thread", "sequence")),
            models.UniqueConstraint(
                name="message_unique_client_id", fields=("sender", "thread", "client_message_id")
            ),
        )

    def __str__(self) -> str:
        return f"message {self.sequence} of thread {self.thread_id}"
