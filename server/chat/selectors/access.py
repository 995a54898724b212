"""Decides who reads and writes a thread. HTTP, the socket and the inbox all use these."""

from enum import StrEnum
from uuid import UUID

from django.conf import settings
from django.db.models import Q, QuerySet
from django.utils import timezone

from accounts.models import User, UserBlock
from businesses.models import Business
from chat.models import Message, RequestAnswer, Thread, ThreadKind
from chat.selectors.thread_post import find_thread_post
from common.errors import NotFoundError
from posts.models import Post
from posts.selectors.access import get_viewer_id


class ThreadState(StrEnum):
    """What the viewer can do in a thread."""

    OPEN = "open"
    CLOSED = "closed"
    REQUEST_UNSENT = "request_unsent"
    REQUEST_SENT = "request_sent"
    REQUEST_RECEIVED = "request_received"


def get_visible_direct_threads(viewer: User | None) -> QuerySet[Thread]:
    if viewer is None or not settings.DIRECT_MESSAGES_ENABLED:
        return Thread.objects.none()
    blocked_ids = UserBlock.objects.filter(blocker=viewer).values("blocked_id")
    return Thread.objects.filter(
        (Q(low_user=viewer) & ~Q(high_user__in=blocked_ids))
        | (Q(high_user=viewer) & ~Q(low_user__in=blocked_ids))
    )


def get_visible_thread(viewer: User | None, thread_id: UUID, *, lock: bool = False) -> Thread:
    """Returns the thread, which is unsaved for a post without messages, or raises 404.

    `lock` serializes the thread's writers. A post's thread is locked through the post's row, which
    exists before the thread's and which deleting the post also locks first.
    """
    if post := find_thread_post(viewer, thread_id, lock=lock):
        thread = Thread.objects.filter(id=post.id).first()
        thread = thread or Thread(id=post.id, kind=ThreadKind.POST)
        thread.post = post
        return thread

    direct_threads = get_visible_direct_threads(viewer).select_related("low_user", "high_user")
    if lock:
        direct_threads = direct_threads.select_for_update(of=("self",), no_key=True)
    if thread := direct_threads.filter(id=thread_id).first():
        return thread
    raise NotFoundError(f"Thread {thread_id} does not exist or is not visible.")


def get_unblocked_messages(viewer: User | None) -> QuerySet[Message]:
    """Applies moderation and blocks. The caller checks access to the thread."""
    blocked_ids = UserBlock.objects.filter(blocker_id=get_viewer_id(viewer)).values("blocked_id")
    # Hiding a blocked user's anonymous messages would reveal who wrote them.
    return Message.objects.filter(Q(anonymous=True) | ~Q(sender_id__in=blocked_ids), hidden=False)


def get_visible_message(viewer: User | None, message_id: UUID) -> Message:
    messages = get_unblocked_messages(viewer).select_related("sender")
    message = messages.filter(id=message_id).first()
    not_found = NotFoundError(f"Message {message_id} does not exist or is not visible.")
    if message is None:
        raise not_found
    try:
        message.thread = get_visible_thread(viewer, message.thread_id)
    except NotFoundError:
        # The thread's own error would disclose the thread's id.
        raise not_found from None
    return message


def has_block_between(user_ids: list[UUID]) -> bool:
    return UserBlock.objects.filter(blocker_id__in=user_ids, blocked_id__in=user_ids).exists()


def accepts_replies(post: Post) -> bool:
    if not post.is_live(timezone.now()):
        return False
    # The owner of a hidden business still sees its posts, and other users may still be joined.
    return (
        post.business_id is None
        or Business.objects.filter(id=post.business_id, hidden_at=None).exists()
    )


def get_thread_state(thread: Thread, viewer: User | None) -> ThreadState:
    if thread.post:
        return ThreadState.OPEN if accepts_replies(thread.post) else ThreadState.CLOSED
    if has_block_between(thread.get_direct_user_ids()):
        return ThreadState.CLOSED
    return get_request_state(thread, viewer)


def get_request_state(thread: Thread, viewer: User | None) -> ThreadState:
    """A declined request still reads as sent, so the requester does not learn the answer."""
    if thread.request_answer == RequestAnswer.ACCEPTED:
        return ThreadState.OPEN
    if thread.requester_id is None:
        return ThreadState.REQUEST_UNSENT
    if thread.requester_id == get_viewer_id(viewer):
        return ThreadState.REQUEST_SENT
    return ThreadState.REQUEST_RECEIVED
