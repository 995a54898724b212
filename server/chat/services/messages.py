from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.utils import timezone

from accounts.models import User
from accounts.permissions import require_not_suspended
from chat.events import MessageEvent, publish_thread_event
from chat.models import Message, RequestAnswer, Thread, ThreadMember
from chat.schemas import MessageRecord
from chat.selectors.access import (
    ThreadState,
    get_thread_state,
    get_visible_message,
    get_visible_thread,
)
from chat.selectors.audience import get_message_audience
from chat.signals import message_reported, message_stored, thread_read
from common.errors import PermissionDeniedError
from common.throttling import SECONDS_PER_MINUTE, enforce_rate_limit
from posts.models import Post


@transaction.atomic
def send_message(
    *,
    sender: User,
    thread_id: UUID,
    client_message_id: str,
    text: str,
    origin_channel: str | None = None,
) -> Message:
    """Stores and broadcasts a message. A repeated `client_message_id` returns the stored one."""
    require_not_suspended(sender)
    thread = get_visible_thread(sender, thread_id, lock=True)
    own_messages = Message.objects.filter(thread_id=thread.id, sender=sender)
    if stored_message := own_messages.filter(client_message_id=client_message_id).first():
        stored_message.thread, stored_message.sender = thread, sender
        return stored_message

    advance_thread(thread, sender)
    enforce_rate_limit(
        scope="message",
        user_id=sender.id,
        limit=settings.MESSAGES_PER_MINUTE,
        window_seconds=SECONDS_PER_MINUTE,
    )
    message = Message.objects.create(
        thread=thread,
        sender=sender,
        sequence=thread.last_sequence,
        client_message_id=client_message_id,
        text=text,
        anonymous=thread.is_anonymous_author(sender),
    )
    ThreadMember.objects.bulk_create(
        [ThreadMember(thread=thread, user=sender, last_read_sequence=message.sequence)],
        update_conflicts=True,
        unique_fields=["thread", "user"],
        update_fields=["last_read_sequence"],
    )
    adjust_reply_count(thread, 1)

    audience = get_message_audience(message)
    event = MessageEvent(audience, MessageRecord.from_message(message), origin_channel)
    publish_thread_event(thread, event)
    message_stored.send(sender=Message, message=message, audience=audience)
    return message


def advance_thread(thread: Thread, sender: User) -> None:
    """Reserves the next sequence number, or raises if `sender` may not write in `thread`."""
    match get_thread_state(thread, sender):
        case ThreadState.CLOSED:
            raise PermissionDeniedError("The thread takes no more messages.", code="thread_closed")
        case ThreadState.REQUEST_SENT:
            raise PermissionDeniedError(
                "A request is limited to one message until it is accepted.", code="request_pending"
            )
        case ThreadState.REQUEST_UNSENT:
            thread.requester = sender
        case ThreadState.REQUEST_RECEIVED:
            thread.request_answer = RequestAnswer.ACCEPTED
    thread.last_sequence += 1
    thread.last_message_at = timezone.now()
    thread.save()


def adjust_reply_count(thread: Thread, difference: int) -> None:
    if thread.post_id:
        Post.objects.filter(id=thread.post_id).update(reply_count=F("reply_count") + difference)


@transaction.atomic
def mark_thread_read(*, user: User, thread_id: UUID, sequence: int) -> None:
    thread = get_visible_thread(user, thread_id)
    sequence = min(sequence, thread.last_sequence)
    members = ThreadMember.objects.filter(thread_id=thread.id, user=user)
    members.filter(last_read_sequence__lt=sequence).update(last_read_sequence=sequence)
    thread_read.send(sender=Thread, thread_id=thread.id, user=user)


@transaction.atomic
def report_message(*, reporter: User, message_id: UUID, reason: str) -> None:
    require_not_suspended(reporter)
    message = get_visible_message(reporter, message_id)
    message_reported.send(sender=Message, message=message, reporter=reporter, reason=reason)
