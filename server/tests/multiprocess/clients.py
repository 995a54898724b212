"""Clients of one ASGI process, which reach it as the TLS proxy does."""

import json
from contextlib import ExitStack, suppress
from uuid import uuid4

import requests
from websockets.sync.client import connect

from accounts.tests.clients import create_access_token
from common.tests.images import create_image_upload
from tests.multiprocess.processes import HOST
from tests.multiprocess.waiting import TIMEOUT_SECONDS

PROXY_HEADERS = {"X-Forwarded-Proto": "https"}
FRAME_POLL_TIMEOUT_SECONDS = 0.5


class ErrorFrameError(Exception):
    def __init__(self, frame):
        super().__init__(frame)
        self.code = frame["code"]


class HttpClient:
    """Raises `requests.HTTPError` for a 4xx or 5xx response."""

    def __init__(self, port, user):
        self.base_url = f"http://{HOST}:{port}/api/v1"
        self.headers = {**PROXY_HEADERS, "Authorization": f"Bearer {create_access_token(user)}"}

    def send_request(self, method, path, *, idempotency_key=None, **options):
        headers = {**self.headers, "Idempotency-Key": idempotency_key}
        # A session for each request, because uvicorn closes a connection that has been idle.
        with requests.Session() as session:
            session.trust_env = False
            response = session.request(
                method, self.base_url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
            )
        response.raise_for_status()
        return response

    def publish_post(self, position, *, idempotency_key=None, **fields):
        body = {"kind": "balloon", "text": "Hello", "locMode": "exact", **position, **fields}
        response = self.send_request("POST", "/posts", json=body, idempotency_key=idempotency_key)
        return response.json()["id"]

    def upload_photo(self, post_id, *, idempotency_key=None):
        files = {"file": create_image_upload()}
        path = f"/posts/{post_id}/photos"
        response = self.send_request("POST", path, files=files, idempotency_key=idempotency_key)
        return response.json()["id"]

    def fetch_nearby_ids(self, position):
        page = self.send_request("GET", "/posts", params=position).json()
        return [post["id"] for post in page["results"]]


class SocketClient:
    """Raises `ErrorFrameError` for an `error` frame."""

    def __init__(self, port, user):
        connection = connect(
            f"ws://{HOST}:{port}/ws",
            subprotocols=["bearer", create_access_token(user)],
            additional_headers=PROXY_HEADERS,
            proxy=None,
            open_timeout=TIMEOUT_SECONDS,
            ping_interval=None,
            max_queue=None,
        )
        self.exit_stack = ExitStack()
        self.connection = self.exit_stack.enter_context(connection)

    def close(self):
        self.exit_stack.close()

    def send_frame(self, frame_type, **fields):
        self.connection.send(json.dumps({"type": frame_type, **fields}))

    def receive_frame(self, frame_type, timeout_seconds=TIMEOUT_SECONDS):
        """Returns the next frame of `frame_type`, and discards those before it."""
        while True:
            frame = json.loads(self.connection.recv(timeout_seconds))
            if frame["type"] == "error":
                raise ErrorFrameError(frame)
            if frame["type"] == frame_type:
                return frame

    def poll_frame(self, frame_type):
        with suppress(TimeoutError):
            return self.receive_frame(frame_type, FRAME_POLL_TIMEOUT_SECONDS)
        return None

    def join_thread(self, thread_id):
        self.send_frame("join", threadId=thread_id)
        self.receive_frame("joined")

    def subscribe_to_area(self, position):
        self.send_frame("area:subscribe", radiusKm=1, **position)
        # A socket handles frames in order, so the pong confirms the subscription.
        self.send_frame("ping")
        self.receive_frame("pong")

    def send_message(self, thread_id, *, client_message_id=None):
        """Returns the id in the acknowledgement. The socket must not have joined the thread."""
        client_message_id = client_message_id or str(uuid4())
        self.send_frame(
            "message:send", threadId=thread_id, clientMessageId=client_message_id, text="Hello"
        )
        return self.receive_frame("message:new")["message"]["id"]
