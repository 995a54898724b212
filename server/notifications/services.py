from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import (
    Case,
    Exists,
    F,
    OuterRef,
    PositiveIntegerField,
    Q,
    QuerySet,
    Subquery,
    When,
)

from accounts.models import User, UserBlock
from chat.frames import NotificationNewFrame
from chat.models import Message, ThreadMember
from chat.selectors.audience import Audience, get_post_audience
from common.realtime import get_user_group, publish_frame
from notifications.models import (
    Notification,
    NotificationAction,
    NotificationMute,
    NotificationType,
)
from posts.models import Post


def exclude_muted_users(user_ids: Iterable[UUID], notification_type: NotificationType) -> set[UUID]:
    candidate_ids = set(user_ids)
    mutes = NotificationMute.objects.filter(user_id__in=candidate_ids, type=notification_type)
    return candidate_ids - set(mutes.values_list("user_id", flat=True))


def announce_notifications(user_ids: Iterable[UUID]) -> None:
    publish_frame([get_user_group(user_id) for user_id in user_ids], NotificationNewFrame())


def create_notifications(
    user_ids: Iterable[UUID], notification_type: NotificationType, **fields: object
) -> None:
    recipient_ids = exclude_muted_users(user_ids, notification_type)
    Notification.objects.bulk_create(
        Notification(recipient_id=recipient_id, type=notification_type, **fields)
        for recipient_id in recipient_ids
    )
    announce_notifications(recipient_ids)


def filter_post_viewers(post: Post, user_ids: Iterable[UUID]) -> list[UUID]:
    """Keeps the users who can see `post`, other than its author."""
    audience = get_post_audience(post)
    return [
        user_id for user_id in user_ids if user_id != post.author_id and audience.includes(user_id)
    ]


def notify_thread_members(*, message: Message, audience: Audience) -> None:
    """Points each member's entry to `message`. The caller holds the thread's lock."""
    thread = message.thread
    notification_type = NotificationType.REPLY if thread.post else NotificationType.DIRECT_MESSAGE
    member_ids = set(ThreadMember.objects.filter(thread=thread).values_list("user_id", flat=True))
    if thread.post:
        member_ids.add(thread.post.author_id)
    recipient_ids = exclude_muted_users(
        filter(audience.includes, member_ids - {message.sender_id}), notification_type
    )

    entries = Notification.objects.filter(thread=thread)
    read_flags = dict(entries.values_list("recipient_id", "is_read"))
    changes = {"message": message, "is_read": False, "created_at": message.created_at}
    entries.filter(recipient_id__in=recipient_ids).update(
        first_unread_sequence=Case(
            When(is_read=False, then=F("first_unread_sequence")),
            default=message.sequence,
            output_field=PositiveIntegerField(),
        ),
        **changes,
    )
    Notification.objects.bulk_create(
        Notification(
            recipient_id=user_id,
            type=notification_type,
            post=thread.post,
            thread=thread,
            first_unread_sequence=message.sequence,
            **changes,
        )
        for user_id in recipient_ids - read_flags.keys()
    )
    # An entry that was already unread leaves the badge as it is.
    announce_notifications(user_id for user_id in recipient_ids if read_flags.get(user_id, True))


def detach_unread_entries(*, messages: QuerySet[Message], recipient: User | None = None) -> None:
    """Points each unread entry for one of `messages` to the newest other message that is unread.

    Hiding a thread's newest message would otherwise hide the unread ones before it too.
    """
    blocks = UserBlock.objects.filter(blocker_id=OuterRef(OuterRef("recipient_id")))
    replacements = (
        Message.objects.filter(
            Q(anonymous=True) | ~Q(sender_id__in=blocks.values("blocked_id")),
            ~Q(sender_id=OuterRef("recipient_id")),
            ~Q(id__in=messages.values("id")),
            thread_id=OuterRef("thread_id"),
            sequence__gte=OuterRef("first_unread_sequence"),
            hidden=False,
        )
        .order_by("-sequence")
        .values("id")
    )
    entries = Notification.objects.filter(Exists(replacements), message__in=messages, is_read=False)
    if recipient:
        entries = entries.filter(recipient=recipient)
    entries.update(message_id=Subquery(replacements[:1]))


def send_moderation_notice(
    *, user_id: UUID, action: NotificationAction, reason: str = "", post_id: UUID | None = None
) -> None:
    """Tells a user what a moderator did. Pass `post_id` only for the user's own post."""
    create_notifications(
        [user_id], NotificationType.MODERATION, action=action, reason=reason, post_id=post_id
    )


def mark_notifications_read(*, user: User, until: datetime) -> None:
    unread = Notification.objects.filter(recipient=user, is_read=False)
    unread.filter(created_at__lte=until).update(is_read=True)


@transaction.atomic
def update_preferences(*, user: User, changes: dict[str, bool]) -> None:
    enabled_types = [name for name, is_enabled in changes.items() if is_enabled]
    NotificationMute.objects.filter(user=user, type__in=enabled_types).delete()
    NotificationMute.objects.bulk_create(
        (NotificationMute(user=user, type=name) for name in changes if name not in enabled_types),
        ignore_conflicts=True,
    )
