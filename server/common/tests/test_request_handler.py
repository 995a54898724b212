import pytest
from asgiref.testing import ApplicationCommunicator
from django.db import connections

from common.request_handler import SynchronousStackHandler

pytestmark = pytest.mark.django_db(transaction=True)

RESPONSE_TIMEOUT_SECONDS = 60


async def test_request_passes_through_middleware():
    scope = {"type": "http", "method": "GET", "path": "/api/v1/health", "headers": []}
    request = ApplicationCommunicator(SynchronousStackHandler(), scope)

    await request.send_input({"type": "http.request"})
    response_start = await request.receive_output(RESPONSE_TIMEOUT_SECONDS)
    await request.wait(RESPONSE_TIMEOUT_SECONDS)

    assert response_start["status"] == 200
    assert (b"X-Content-Type-Options", b"nosniff") in response_start["headers"]


def test_connection_is_released_before_response_is_sent(rf):
    SynchronousStackHandler().get_response_and_release_connection(rf.get("/api/v1/health"))

    assert connections["default"].connection is None
