import json
import tracemalloc

import pytest
from asgiref.testing import ApplicationCommunicator
from django.core.asgi import get_asgi_application

from common.asgi import BodySizeLimitMiddleware

RESPONSE_TIMEOUT_SECONDS = 60
MEBIBYTE = 1024 * 1024


def start_request(content_type, content_length=None):
    headers = [(b"content-type", content_type)]
    if content_length is not None:
        headers.append((b"content-length", str(content_length).encode()))
    scope = {"type": "http", "method": "POST", "path": "/api/v1/me", "headers": headers}
    return ApplicationCommunicator(BodySizeLimitMiddleware(get_asgi_application()), scope)


async def receive_error(request):
    start = await request.receive_output(RESPONSE_TIMEOUT_SECONDS)
    body = await request.receive_output(RESPONSE_TIMEOUT_SECONDS)
    await request.wait(RESPONSE_TIMEOUT_SECONDS)
    return start["status"], json.loads(body["body"])["code"]


@pytest.mark.parametrize(
    ("content_type", "content_length"),
    [(b"application/json", 64 * 1024 + 1), (b"multipart/form-data; boundary=x", 21 * MEBIBYTE)],
)
async def test_declared_length_is_refused_before_body_arrives(content_type, content_length):
    request = start_request(content_type, content_length)

    assert await receive_error(request) == (413, "payload_too_large")


async def test_chunked_body_is_refused_before_it_ends():
    request = start_request(b"application/json")

    for _ in range(2):
        await request.send_input({"type": "http.request", "body": bytes(40_000), "more_body": True})

    assert await receive_error(request) == (413, "payload_too_large")


async def test_chunked_upload_is_refused_without_buffering():
    request = start_request(b"multipart/form-data; boundary=x")
    chunk = {"type": "http.request", "body": bytes(MEBIBYTE), "more_body": True}
    tracemalloc.start()

    for _ in range(21):
        await request.send_input(chunk)
    error = await receive_error(request)

    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert error == (413, "payload_too_large")
    assert peak_bytes < 10 * MEBIBYTE
