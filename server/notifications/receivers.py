from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deleting
from chat.models import Message
from chat.selectors.audience import Audience, get_circle_member_ids
from chat.signals import message_stored, messages_deleting, messages_removing, thread_read
from notifications.models import Notification, NotificationAction, NotificationType
from notifications.services import (
    create_notifications,
    detach_unread_entries,
    filter_post_viewers,
    notify_thread_members,
)
from posts import signals as post_signals
from posts.choices import Vote
from posts.models import AlertVote, Post, Rsvp, Sighting


@receiver(message_stored)
def handle_message_stored(message: Message, audience: Audience, **kwargs: Any) -> None:
    notify_thread_members(message=message, audience=audience)


@receiver(messages_removing)
def handle_messages_removing(messages: QuerySet[Message], **kwargs: Any) -> None:
    detach_unread_entries(messages=messages)


@receiver(messages_deleting)
def handle_messages_deleting(messages: QuerySet[Message], **kwargs: Any) -> None:
    Notification.objects.filter(message__in=messages).delete()


@receiver(thread_read)
def handle_thread_read(thread_id: UUID, user: User, **kwargs: Any) -> None:
    Notification.objects.filter(thread_id=thread_id, recipient=user).update(is_read=True)


@receiver(post_signals.post_published)
def handle_post_published(post: Post, **kwargs: Any) -> None:
    if member_ids := get_circle_member_ids(post):
        recipient_ids = filter_post_viewers(post, member_ids)
        create_notifications(recipient_ids, NotificationType.CIRCLE_POST, post=post)


@receiver(post_signals.sighting_added)
def handle_sighting_added(post: Post, sighting: Sighting, **kwargs: Any) -> None:
    if sighting.user_id != post.author_id:
        create_notifications([post.author_id], NotificationType.SIGHTING, post=post)


@receiver(post_signals.alert_resolved)
def handle_alert_resolved(post: Post, by_author: bool, **kwargs: Any) -> None:
    witness_votes = AlertVote.objects.filter(post=post, vote=Vote.SEEN)
    witness_ids = filter_post_viewers(post, witness_votes.values_list("user_id", flat=True))
    recipient_ids = witness_ids if by_author else [post.author_id, *witness_ids]
    create_notifications(recipient_ids, NotificationType.ALERT_RESOLVED, post=post)


def notify_attendees(event_post: Post, **fields: object) -> None:
    attendee_ids = Rsvp.objects.filter(post=event_post).values_list("user_id", flat=True)
    create_notifications(
        filter_post_viewers(event_post, attendee_ids),
        NotificationType.EVENT_CHANGE,
        event_starts_at=event_post.event.starts_at,
        **fields,
    )


@receiver(post_signals.event_rescheduled)
def handle_event_rescheduled(post: Post, **kwargs: Any) -> None:
    notify_attendees(post, action=NotificationAction.EVENT_RESCHEDULED, post=post)


@receiver(post_signals.event_cancelled)
def handle_event_cancelled(post: Post, **kwargs: Any) -> None:
    # The entry does not refer to the post, so it outlives the post's deletion.
    notify_attendees(post, action=NotificationAction.EVENT_CANCELLED)


@receiver(post_signals.post_deleted)
def handle_post_deleted(post: Post, **kwargs: Any) -> None:
    Notification.objects.filter(post=post).delete()


@receiver(account_deleting)
def handle_account_deleting(user: User, **kwargs: Any) -> None:
    # Other users' entries about this user's posts and threads cascade with those rows.
    Notification.objects.filter(recipient=user).delete()
