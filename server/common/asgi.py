from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings

from common.errors import PayloadTooLargeError
from common.exception_handler import render_error
from common.images import MAX_IMAGE_BYTES

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]

MULTIPART_OVERHEAD_BYTES = 64 * 1024


class BodySizeLimitMiddleware:
    """Answers 413 as soon as a body is known to be too large.

    Django's ASGI handler spools the whole body before any Django middleware or parser runs.
    """

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Mapping[str, Any], receive: Receive, send: Send) -> None:
        headers = dict(scope["headers"])
        max_bytes = get_max_body_bytes(headers.get(b"content-type", b""))
        if int(headers.get(b"content-length", 0)) > max_bytes:
            await send_rejection(send, max_bytes)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes <= max_bytes:
                return message
            await send_rejection(send, max_bytes)
            # Django abandons the request without a response of its own on a disconnect.
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


def get_max_body_bytes(content_type: bytes) -> int:
    if content_type.lower().startswith(b"multipart/form-data"):
        return MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES
    return settings.MAX_JSON_BODY_BYTES


async def send_rejection(send: Send, max_bytes: int) -> None:
    response = render_error(PayloadTooLargeError(f"The request body exceeds {max_bytes} bytes."))
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": response.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})
