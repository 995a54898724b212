import time

import msgspec
from django.conf import settings

from chat.frames import ClientFrame, ErrorFrame
from common.errors import ApiError, PayloadTooLargeError, RateLimitedError
from common.throttling import SECONDS_PER_MINUTE

frame_decoder: msgspec.json.Decoder[ClientFrame] = msgspec.json.Decoder(ClientFrame)


def parse_frame(data: bytes) -> ClientFrame:
    if len(data) > settings.MAX_SOCKET_FRAME_BYTES:
        raise PayloadTooLargeError(f"The frame exceeds {settings.MAX_SOCKET_FRAME_BYTES} bytes.")
    try:
        return frame_decoder.decode(data)
    except (msgspec.DecodeError, UnicodeDecodeError, RecursionError) as error:
        raise ApiError(f"The frame is invalid: {error}", code="invalid_frame") from error


def build_error_frame(error: ApiError, rejected_frame: ClientFrame | None = None) -> ErrorFrame:
    return ErrorFrame(
        code=error.code,
        message=error.message,
        fields=error.fields,
        retry_after_seconds=error.retry_after_seconds,
        thread_id=getattr(rejected_frame, "thread_id", None),
        client_message_id=getattr(rejected_frame, "client_message_id", None),
    )


class FrameRateLimiter:
    """Limits one connection, so it also covers guests, who have no id to count by."""

    def __init__(self) -> None:
        self.window_end = 0.0
        self.frame_count = 0

    def count_frame(self) -> None:
        now = time.time()
        if now >= self.window_end:
            self.window_end, self.frame_count = now + SECONDS_PER_MINUTE, 0
        self.frame_count += 1
        if self.frame_count > settings.SOCKET_FRAMES_PER_MINUTE:
            raise RateLimitedError(
                f"The limit is {settings.SOCKET_FRAMES_PER_MINUTE} frames a minute.",
                retry_after_seconds=self.window_end - now,
            )
