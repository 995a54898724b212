"""Both functions are idempotent, and do nothing for a message that no longer exists."""

from uuid import UUID

from django.db import transaction

from chat.events import publish_thread_frame
from chat.frames import MessageHiddenFrame, ThreadChangedFrame
from chat.models import Message
from chat.selectors.audience import get_message_audience
from chat.services.messages import adjust_reply_count
from chat.signals import messages_removing


@transaction.atomic
def hide_message(*, message_id: UUID) -> None:
    if message := update_hidden_flag(message_id, hidden=True):
        messages_removing.send(Message, messages=Message.objects.filter(id=message_id))
        frame = MessageHiddenFrame(message_id=message.id, thread_id=message.thread_id)
        publish_thread_frame(message.thread, frame, get_message_audience(message))


@transaction.atomic
def restore_message(*, message_id: UUID) -> None:
    if message := update_hidden_flag(message_id, hidden=False):
        frame = ThreadChangedFrame(thread_id=message.thread_id)
        publish_thread_frame(message.thread, frame, get_message_audience(message))


def update_hidden_flag(message_id: UUID, *, hidden: bool) -> Message | None:
    """Returns the message if its flag changed."""
    if not Message.objects.filter(id=message_id, hidden=not hidden).update(hidden=hidden):
        return None
    message = Message.objects.select_related("thread__post").get(id=message_id)
    adjust_reply_count(message.thread, -1 if hidden else 1)
    return message
