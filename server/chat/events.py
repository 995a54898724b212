"""Channel layer events. They are published after the commit and handled by `SocketConsumer`."""

from uuid import UUID

import msgspec

from chat.area_cells import get_area_groups
from chat.models import Thread
from chat.schemas import MessageRecord
from chat.selectors.audience import Audience
from common.realtime import get_user_group, publish_event
from common.schemas import Schema


class MessageEvent(msgspec.Struct, tag=True):
    audience: Audience
    record: MessageRecord
    # The sender's socket, which gets its copy without the channel layer.
    origin_channel: str | None


class FrameEvent(msgspec.Struct, tag=True):
    audience: Audience
    text: str


class AreaEvent(msgspec.Struct, tag=True):
    audience: Audience
    lat: float
    lng: float


RestrictedEvent = MessageEvent | FrameEvent | AreaEvent

event_decoder: msgspec.msgpack.Decoder[RestrictedEvent] = msgspec.msgpack.Decoder(RestrictedEvent)


def get_thread_group(thread_id: UUID) -> str:
    return f"thread.{thread_id}"


def publish_restricted_event(groups: list[str], event: RestrictedEvent) -> None:
    publish_event(groups, {"type": "deliver.event", "payload": msgspec.msgpack.encode(event)})


def publish_thread_event(thread: Thread, event: RestrictedEvent) -> None:
    """A direct thread's events reach every socket of its two users, joined or not."""
    user_groups = [get_user_group(user_id) for user_id in thread.get_direct_user_ids()]
    publish_restricted_event(user_groups or [get_thread_group(thread.id)], event)


def publish_thread_frame(thread: Thread, frame: Schema, audience: Audience) -> None:
    publish_thread_event(thread, FrameEvent(audience, msgspec.json.encode(frame).decode()))


def publish_area_change(*, lat: float, lng: float, audience: Audience) -> None:
    publish_restricted_event(list(get_area_groups(lat, lng)), AreaEvent(audience, lat, lng))


def close_user_sockets(user_id: UUID) -> None:
    publish_event([get_user_group(user_id)], {"type": "revoke.access"})
