"""The database half of each client frame. The user is read anew, as the socket outlives changes."""

from uuid import UUID

from rest_framework.exceptions import ValidationError

from accounts.models import User
from chat import frames
from chat.schemas import ThreadMessage
from chat.selectors.access import get_visible_thread
from chat.serializers import MessageTextSerializer
from chat.services.messages import report_message, send_message
from common.errors import NotAuthenticatedError
from common.exception_handler import convert_validation_error


def load_member(user_id: UUID | None) -> User:
    user = User.objects.filter(id=user_id).first() if user_id else None
    if user is None:
        raise NotAuthenticatedError
    return user


def check_thread_access(user_id: UUID | None, thread_id: UUID) -> None:
    get_visible_thread(load_member(user_id) if user_id else None, thread_id)


def execute_send(
    frame: frames.MessageSendFrame, *, user_id: UUID | None, channel_name: str, base_url: str
) -> list[frames.ServerFrame]:
    sender = load_member(user_id)
    try:
        text = MessageTextSerializer.parse({"text": frame.text})["text"]
    except ValidationError as error:
        raise convert_validation_error(error) from error
    message = send_message(
        sender=sender,
        thread_id=frame.thread_id,
        client_message_id=frame.client_message_id,
        text=text,
        origin_channel=channel_name,
    )
    echo = frames.MessageNewFrame(message=ThreadMessage.from_message(message, user_id, base_url))
    if message.hidden:
        # A moderator hid the message between its first delivery and this repeat.
        return [echo, frames.MessageHiddenFrame(message_id=message.id, thread_id=message.thread_id)]
    return [echo]


def execute_report(frame: frames.MessageReportFrame, *, user_id: UUID | None) -> None:
    reporter = load_member(user_id)
    try:
        report_message(reporter=reporter, message_id=frame.message_id, reason=frame.reason)
    except ValidationError as error:
        raise convert_validation_error(error) from error
