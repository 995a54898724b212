import asyncio
import logging
import time
from typing import Any
from uuid import UUID

import msgspec
from channels.consumer import get_handler_name
from channels.generic.websocket import AsyncWebsocketConsumer
from redis import RedisError

from chat import frames
from chat.area_cells import get_area_groups
from chat.events import AreaEvent, FrameEvent, MessageEvent, event_decoder, get_thread_group
from chat.schemas import ThreadMessage
from chat.websocket.commands import check_thread_access, execute_report, execute_send
from chat.websocket.database import run_database_call
from chat.websocket.handshake import (
    BEARER_SUBPROTOCOL,
    authenticate_subprotocols,
    get_socket_base_url,
)
from chat.websocket.parsing import FrameRateLimiter, build_error_frame, parse_frame
from common.errors import ApiError, NotAuthenticatedError, ServiceUnavailableError
from common.geo import METERS_PER_KM, get_distance_meters
from common.realtime import get_user_group

logger = logging.getLogger(__name__)

MAX_JOINED_THREADS = 50
# A close code is this plus the HTTP status of the error: 4401 asks for a new access token.
CLOSE_CODE_BASE = 4000
CLOSE_CODE_TRY_AGAIN_LATER = 1013


class SocketConsumer(AsyncWebsocketConsumer):
    """One app's connection: its threads, its map area and its user's own frames."""

    channel_layer: Any

    def __init__(self) -> None:
        super().__init__()
        self.user_id: UUID | None = None
        self.base_url = ""
        self.thread_ids: set[UUID] = set()
        self.area: frames.AreaSubscribeFrame | None = None
        self.subscribed_groups: set[str] = set()
        self.rate_limiter = FrameRateLimiter()
        self.expiry_task: asyncio.Task[None] | None = None
        self.is_closed = False

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except RedisError as error:
            # Without its subscriptions the socket would miss frames. The app reconnects.
            logger.warning("Closed a socket, as the channel layer is unavailable: %r", error)
            if not self.is_closed:
                await send({"type": "websocket.close", "code": CLOSE_CODE_TRY_AGAIN_LATER})
        finally:
            await self.release_resources()

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base method switches to the database thread for every event, once per recipient.
        if not self.is_closed or message["type"] == "websocket.disconnect":
            await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        subprotocols = list(self.scope.get("subprotocols") or [])
        subprotocol = BEARER_SUBPROTOCOL if BEARER_SUBPROTOCOL in subprotocols else None
        identity = None
        try:
            self.base_url = get_socket_base_url(self.scope)
            if subprotocol:
                identity = await run_database_call(authenticate_subprotocols, subprotocols)
                self.user_id = identity.user_id
        except ApiError as error:
            # A client cannot read the status of a refused handshake, but it can read a close code.
            await self.accept(subprotocol)
            await self.close_with_error(error)
            return
        await self.update_groups()
        await self.accept(subprotocol)
        if identity:
            self.expiry_task = asyncio.create_task(self.close_at(identity.token_expiry_timestamp))

    async def close_at(self, timestamp: float) -> None:
        await asyncio.sleep(timestamp - time.time())
        await self.close_with_error(NotAuthenticatedError("The access token has expired."))

    async def close_with_error(self, error: ApiError) -> None:
        if not self.is_closed:
            await self.write_frame(build_error_frame(error))
            self.is_closed = True
            await self.close(CLOSE_CODE_BASE + error.status_code)

    async def release_resources(self) -> None:
        if self.expiry_task:
            self.expiry_task.cancel()
        for group in self.subscribed_groups:
            try:
                await self.channel_layer.group_discard(group, self.channel_name)
            except RedisError as error:
                logger.debug("Could not unsubscribe from %s: %r", group, error)

    async def write_frame(self, frame: frames.ServerFrame) -> None:
        if not self.is_closed:
            await self.send(msgspec.json.encode(frame).decode())

    async def update_groups(self) -> None:
        groups = {get_thread_group(thread_id) for thread_id in self.thread_ids}
        if self.user_id:
            groups.add(get_user_group(self.user_id))
        if self.area:
            groups |= get_area_groups(self.area.lat, self.area.lng, self.area.radius_km)
        for group in groups - self.subscribed_groups:
            self.subscribed_groups.add(group)
            await self.channel_layer.group_add(group, self.channel_name)
        for group in self.subscribed_groups - groups:
            await self.channel_layer.group_discard(group, self.channel_name)
            self.subscribed_groups.remove(group)

    # Frames from the client.

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        frame = None
        try:
            frame = parse_frame(bytes_data or (text_data or "").encode())
            self.rate_limiter.count_frame()
            await self.handle_frame(frame)
        except ApiError as error:
            await self.write_frame(build_error_frame(error, frame))

    async def handle_frame(self, frame: frames.ClientFrame) -> None:
        match frame:
            case frames.JoinFrame():
                await self.join_thread(frame.thread_id)
            case frames.LeaveFrame():
                self.thread_ids.discard(frame.thread_id)
                await self.update_groups()
            case frames.MessageSendFrame():
                await self.store_message(frame)
            case frames.MessageReportFrame():
                await run_database_call(execute_report, frame, user_id=self.user_id)
                await self.write_frame(frames.MessageReportedFrame(message_id=frame.message_id))
            case frames.AreaSubscribeFrame():
                self.area = frame
                await self.update_groups()
            case frames.PingFrame():
                await self.write_frame(frames.PongFrame())

    async def join_thread(self, thread_id: UUID) -> None:
        if len(self.thread_ids | {thread_id}) > MAX_JOINED_THREADS:
            raise ApiError(
                f"A socket can join {MAX_JOINED_THREADS} threads.", code="too_many_threads"
            )
        try:
            await run_database_call(check_thread_access, self.user_id, thread_id)
        except ServiceUnavailableError as error:
            # Reconnecting is how the app retries its subscriptions.
            await self.close_with_error(error)
            return
        self.thread_ids.add(thread_id)
        await self.update_groups()
        await self.write_frame(frames.JoinedFrame(thread_id=thread_id))

    async def store_message(self, frame: frames.MessageSendFrame) -> None:
        replies = await run_database_call(
            execute_send,
            frame,
            user_id=self.user_id,
            channel_name=self.channel_name,
            base_url=self.base_url,
        )
        for reply in replies:
            await self.write_frame(reply)

    # Events from the channel layer. None of them reads the database.

    async def send_frame(self, event: dict[str, Any]) -> None:
        await self.send(event["text"])

    async def revoke_access(self, event: dict[str, Any]) -> None:
        await self.close_with_error(NotAuthenticatedError("The account's access was revoked."))

    async def deliver_event(self, message: dict[str, Any]) -> None:
        event = event_decoder.decode(message["payload"])
        if not event.audience.includes(self.user_id):
            return
        match event:
            case MessageEvent() if event.origin_channel != self.channel_name:
                rendered = ThreadMessage.from_record(event.record, self.user_id, self.base_url)
                await self.write_frame(frames.MessageNewFrame(message=rendered))
            case FrameEvent():
                await self.send(event.text)
            case AreaEvent() if self.is_in_area(event.lat, event.lng):
                await self.write_frame(frames.AreaChangedFrame())

    def is_in_area(self, lat: float, lng: float) -> bool:
        if self.area is None:
            return False
        distance_meters = get_distance_meters(self.area.lat, self.area.lng, lat, lng)
        return distance_meters <= self.area.radius_km * METERS_PER_KM
