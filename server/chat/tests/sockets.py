from uuid import uuid4

from asgiref.sync import sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from accounts.tests.clients import create_access_token
from chat.websocket.consumer import SocketConsumer

RESPONSE_TIMEOUT_SECONDS = 60
DRAIN_MARKER = {"type": "drain-marker"}


async def run_sync(function, *args, **kwargs):
    """Calls a factory, a service or an API client from an async test."""
    return await sync_to_async(function)(*args, **kwargs)


class SocketClient:
    def __init__(self, user, *, access_token=None, host="testserver"):
        access_token = access_token or (user and create_access_token(user))
        self.consumer = SocketConsumer()
        self.communicator = WebsocketCommunicator(
            self.consumer,
            "/ws",
            headers=[(b"host", host.encode())],
            subprotocols=["bearer", access_token] if access_token else [],
        )
        self.subprotocol = None
        self.skipped_frames = []

    async def connect(self):
        is_connected, self.subprotocol = await self.communicator.connect(RESPONSE_TIMEOUT_SECONDS)
        assert is_connected

    async def disconnect(self):
        if not self.communicator.future.done():
            await self.communicator.disconnect(timeout=RESPONSE_TIMEOUT_SECONDS)

    async def send(self, **frame):
        await self.communicator.send_json_to({key: to_json(value) for key, value in frame.items()})

    async def receive(self):
        return await self.communicator.receive_json_from(RESPONSE_TIMEOUT_SECONDS)

    async def request(self, **frame):
        await self.send(**frame)
        return await self.receive()

    async def receive_close_code(self):
        event = await self.communicator.receive_output(RESPONSE_TIMEOUT_SECONDS)
        assert event["type"] == "websocket.close"
        return event["code"]

    async def join(self, thread_id):
        assert (await self.request(type="join", threadId=thread_id))["type"] == "joined"

    async def subscribe(self, *, lat=40.4, lng=-3.7, radius_km=2):
        await self.send(type="area:subscribe", lat=lat, lng=lng, radiusKm=radius_km)
        assert await self.request(type="ping") == {"type": "pong"}

    async def send_message(self, thread_id, text="Hello", client_message_id=None):
        """Returns the echo or the error. Other frames that arrive first are kept for `drain`."""
        client_message_id = client_message_id or str(uuid4())
        await self.send(
            type="message:send", threadId=thread_id, clientMessageId=client_message_id, text=text
        )
        while not is_answer(frame := await self.receive(), client_message_id):
            self.skipped_frames.append(frame)
        return frame

    async def drain(self):
        """Returns the frames of every event published so far, without waiting on a timer."""
        marker_event = {"type": "send.frame", "text": '{"type": "drain-marker"}'}
        await get_channel_layer().send(self.consumer.channel_name, marker_event)
        frames, self.skipped_frames = self.skipped_frames, []
        while (frame := await self.receive()) != DRAIN_MARKER:
            frames.append(frame)
        return frames


def to_json(value):
    return value if isinstance(value, str | int | float | list | dict | None) else str(value)


def is_answer(frame, client_message_id):
    if frame["type"] == "message:new":
        return frame["message"]["clientMessageId"] == client_message_id
    return frame["type"] == "error"
