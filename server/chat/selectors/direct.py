from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, F, OuterRef, QuerySet, Subquery

from accounts.models import User
from chat.models import Message, RequestAnswer, Thread
from chat.selectors.access import get_visible_direct_threads
from common.pagination import paginate_by_time


@dataclass(frozen=True)
class ListedThread:
    thread: Thread
    last_message: Message | None
    unread_count: int


def get_listed_threads(viewer: User) -> QuerySet[Thread]:
    """Returns the direct threads that have a message, except requests that the viewer declined."""
    threads = get_visible_direct_threads(viewer).filter(last_message_at__isnull=False)
    return threads.filter(requester=viewer) | threads.exclude(request_answer=RequestAnswer.DECLINED)


def get_unread_messages(viewer: User) -> QuerySet[Message]:
    return Message.objects.filter(
        thread__in=get_listed_threads(viewer),
        thread__members__user=viewer,
        sequence__gt=F("thread__members__last_read_sequence"),
        hidden=False,
    )


def list_direct_threads(
    *, viewer: User, cursor: str | None, limit: int
) -> tuple[list[ListedThread], str | None]:
    threads, next_cursor = paginate_by_time(
        get_listed_threads(viewer).select_related("low_user", "high_user"),
        cursor=cursor,
        limit=limit,
        time_field="last_message_at",
    )
    thread_ids = [thread.id for thread in threads]
    last_messages = get_last_messages(thread_ids)
    unread_messages = get_unread_messages(viewer).filter(thread_id__in=thread_ids)
    unread_counts = dict(unread_messages.values_list("thread_id").annotate(Count("id")))
    listed_threads = [
        ListedThread(thread, last_messages.get(thread.id), unread_counts.get(thread.id, 0))
        for thread in threads
    ]
    return listed_threads, next_cursor


def get_last_messages(thread_ids: list[UUID]) -> dict[UUID, Message]:
    newest_first = Message.objects.filter(thread=OuterRef("id"), hidden=False).order_by("-sequence")
    message_ids = Thread.objects.filter(id__in=thread_ids).values(
        message_id=Subquery(newest_first.values("id")[:1])
    )
    messages = Message.objects.filter(id__in=message_ids).select_related("sender", "thread")
    return {message.thread_id: message for message in messages}
