"""Socket frames. `ClientFrame` and `ServerFrame` are components of the OpenAPI file."""

from typing import Annotated
from uuid import UUID

from msgspec import Meta

from chat.models import MAX_CLIENT_MESSAGE_ID_LENGTH
from chat.schemas import ThreadMessage
from common.geo import MAX_RADIUS_KM, MIN_RADIUS_KM
from common.schemas import Schema

ClientMessageId = Annotated[
    str, Meta(min_length=1, max_length=MAX_CLIENT_MESSAGE_ID_LENGTH, pattern=r"^[ -~]+$")
]


class JoinFrame(Schema, tag="join"):
    thread_id: UUID


class LeaveFrame(Schema, tag="leave"):
    thread_id: UUID


class MessageSendFrame(Schema, tag="message:send"):
    thread_id: UUID
    client_message_id: ClientMessageId
    text: str


class MessageReportFrame(Schema, tag="message:report"):
    message_id: UUID
    reason: str


class AreaSubscribeFrame(Schema, tag="area:subscribe"):
    lat: Annotated[float, Meta(ge=-90, le=90)]
    lng: Annotated[float, Meta(ge=-180, le=180)]
    radius_km: Annotated[float, Meta(ge=MIN_RADIUS_KM, le=MAX_RADIUS_KM)]


class PingFrame(Schema, tag="ping"):
    pass


ClientFrame = (
    JoinFrame | LeaveFrame | MessageSendFrame | MessageReportFrame | AreaSubscribeFrame | PingFrame
)


class JoinedFrame(Schema, tag="joined"):
    thread_id: UUID


class MessageNewFrame(Schema, tag="message:new"):
    message: ThreadMessage


class MessageHiddenFrame(Schema, tag="message:hidden"):
    message_id: UUID
    thread_id: UUID


class MessageReportedFrame(Schema, tag="message:reported"):
    message_id: UUID


class ThreadChangedFrame(Schema, tag="thread:changed"):
    thread_id: UUID


class AreaChangedFrame(Schema, tag="area:changed"):
    pass


class NotificationNewFrame(Schema, tag="notification:new"):
    pass


class PongFrame(Schema, tag="pong"):
    pass


class ErrorFrame(Schema, tag="error"):
    """`threadId` and `clientMessageId` repeat those of the rejected frame."""

    code: str
    message: str
    fields: dict[str, list[str]] | None
    retry_after_seconds: int | None
    thread_id: UUID | None
    client_message_id: str | None


ServerFrame = (
    JoinedFrame
    | MessageNewFrame
    | MessageHiddenFrame
    | MessageReportedFrame
    | ThreadChangedFrame
    | AreaChangedFrame
    | NotificationNewFrame
    | PongFrame
    | ErrorFrame
)
