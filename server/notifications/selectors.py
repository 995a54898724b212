from django.db.models import Exists, OuterRef, Q, QuerySet

from accounts.models import User
from chat.selectors.access import get_unblocked_messages
from chat.selectors.direct import get_listed_threads
from common.pagination import paginate_by_time
from notifications.models import Notification, NotificationMute, NotificationType
from posts.selectors.access import get_visible_posts


def get_visible_notifications(viewer: User) -> QuerySet[Notification]:
    posts = get_visible_posts(viewer, include_expired=True).filter(id=OuterRef("post_id"))
    messages = get_unblocked_messages(viewer).filter(id=OuterRef("message_id"))
    direct_threads = get_listed_threads(viewer).filter(id=OuterRef("thread_id"))
    return Notification.objects.filter(
        Q(post=None) | Exists(posts),
        Q(message=None) | Exists(messages),
        ~Q(type=NotificationType.DIRECT_MESSAGE) | Exists(direct_threads),
        recipient=viewer,
    )


def list_notifications(
    *, viewer: User, cursor: str | None, limit: int
) -> tuple[list[Notification], str | None]:
    notifications = get_visible_notifications(viewer).select_related(
        "post__author", "post__event", "post__circle", "message__sender"
    )
    return paginate_by_time(notifications, cursor=cursor, limit=limit)


def count_unread_notifications(viewer: User) -> int:
    return get_visible_notifications(viewer).filter(is_read=False).count()


def get_muted_types(user: User) -> set[str]:
    return set(NotificationMute.objects.filter(user=user).values_list("type", flat=True))
