from uuid import UUID

from django.conf import settings
from django.db import transaction

from accounts.models import User
from chat.events import publish_thread_frame
from chat.frames import ThreadChangedFrame
from chat.models import RequestAnswer, Thread, ThreadKind, ThreadMember
from chat.selectors.access import (
    ThreadState,
    get_thread_state,
    get_visible_thread,
    has_block_between,
)
from chat.selectors.audience import Audience
from chat.signals import thread_read
from common.errors import ConflictError, NotFoundError, PermissionDeniedError, ValidationFailedError


def require_direct_messages() -> None:
    if not settings.DIRECT_MESSAGES_ENABLED:
        raise PermissionDeniedError(
            "DIRECT_MESSAGES_ENABLED is false.", code="direct_messages_disabled"
        )


@transaction.atomic
def open_direct_thread(*, user: User, peer_id: UUID) -> tuple[Thread, bool]:
    """Returns the pair's thread and whether it is new. The peer sees it from its first message."""
    require_direct_messages()
    if peer_id == user.id:
        raise ValidationFailedError(
            "userId is the caller's own id.", fields={"userId": ["invalid"]}
        )
    if not User.objects.filter(id=peer_id).exists():
        raise NotFoundError(f"User {peer_id} does not exist.")
    user_ids = sorted([user.id, peer_id])
    if has_block_between(user_ids):
        raise PermissionDeniedError(
            f"User {peer_id} cannot be messaged.", code="recipient_unavailable"
        )
    thread, is_new = Thread.objects.get_or_create(
        kind=ThreadKind.DIRECT, low_user_id=user_ids[0], high_user_id=user_ids[1]
    )
    if is_new:
        ThreadMember.objects.bulk_create(
            ThreadMember(thread=thread, user_id=user_id) for user_id in user_ids
        )
    return thread, is_new


@transaction.atomic
def answer_request(*, user: User, thread_id: UUID, answer: RequestAnswer) -> Thread:
    thread = get_visible_thread(user, thread_id, lock=True)
    if thread.request_answer == answer and thread.requester_id != user.id:
        return thread
    if get_thread_state(thread, user) != ThreadState.REQUEST_RECEIVED:
        raise ConflictError(f"Thread {thread_id} has no request for the caller to answer.")
    thread.request_answer = answer
    thread.save(update_fields=["request_answer"])
    thread_read.send(sender=Thread, thread_id=thread.id, user=user)
    # The requester is not told about a refusal.
    audience = Audience() if answer == RequestAnswer.ACCEPTED else Audience(frozenset([user.id]))
    publish_thread_frame(thread, ThreadChangedFrame(thread_id=thread.id), audience)
    return thread
