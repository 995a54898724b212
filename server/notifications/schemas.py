from datetime import datetime
from typing import Self
from uuid import UUID

from accounts.models import User
from accounts.schemas import UserSummary
from chat.schemas import get_post_title
from common.schemas import Page, Schema
from notifications.models import Notification, NotificationAction, NotificationType
from posts.models import Post


def get_actor(notification: Notification) -> User | None:
    """Returns the user who caused the entry, unless they are anonymous or a voter."""
    if message := notification.message:
        return None if message.anonymous else message.sender
    if (post := notification.post) and notification.type == NotificationType.CIRCLE_POST:
        return None if post.anonymous else post.author
    return None


def get_disclosed_post(notification: Notification, now: datetime) -> Post | None:
    """An expired post stays readable only for its author and for those who wrote in its thread."""
    post = notification.post
    if post is None:
        return None
    is_participant = post.author_id == notification.recipient_id or bool(notification.thread_id)
    return post if is_participant or post.is_live(now) else None


class InboxEntry(Schema):
    """`postId` and `postTitle` are null once the recipient can no longer open the post."""

    id: UUID
    type: NotificationType
    action: NotificationAction | None
    actor: UserSummary | None
    post_id: UUID | None
    post_title: str | None
    thread_id: UUID | None
    message_text: str | None
    circle_id: UUID | None
    circle_name: str | None
    event_starts_at: datetime | None
    reason: str | None
    is_read: bool
    created_at: datetime

    @classmethod
    def from_notification(cls, notification: Notification, base_url: str, now: datetime) -> Self:
        actor, post = get_actor(notification), get_disclosed_post(notification, now)
        circle = notification.post.circle if notification.post else None
        return cls(
            id=notification.id,
            type=NotificationType(notification.type),
            action=NotificationAction(notification.action) if notification.action else None,
            actor=UserSummary.from_user(actor, base_url) if actor else None,
            post_id=post.id if post else None,
            post_title=get_post_title(post) if post else None,
            thread_id=notification.thread_id,
            message_text=notification.message.text if notification.message else None,
            circle_id=circle.id if circle else None,
            circle_name=circle.name if circle else None,
            event_starts_at=notification.event_starts_at,
            reason=notification.reason or None,
            is_read=notification.is_read,
            created_at=notification.created_at,
        )


class InboxEntryPage(Page[InboxEntry]):
    pass


class NotificationPreferences(Schema):
    """Whether each type reaches the inbox."""

    reply: bool
    direct_message: bool
    sighting: bool
    alert_resolved: bool
    event_change: bool
    circle_post: bool
    moderation: bool

    @classmethod
    def from_muted_types(cls, muted_types: set[str]) -> Self:
        return cls(**{value: value not in muted_types for value in NotificationType.values})
