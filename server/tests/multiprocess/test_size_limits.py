"""The client sends only a header, so an answer proves that the server awaited no payload."""

import struct
from contextlib import closing
from http.client import HTTPConnection

import pytest
from websockets.exceptions import ConnectionClosedError

from tests.multiprocess.processes import HOST
from tests.multiprocess.waiting import TIMEOUT_SECONDS

DECLARED_BYTES = 100 * 1024 * 1024


@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=x"])
def test_oversized_body_is_refused_before_it_is_sent(cluster, clients, content_type):
    headers = {**clients[0].headers, "Content-Type": content_type, "Content-Length": DECLARED_BYTES}

    with closing(HTTPConnection(HOST, cluster.asgi_ports[0], TIMEOUT_SECONDS)) as connection:
        connection.request("POST", "/api/v1/posts", headers=headers)

        assert connection.getresponse().status == 413


def test_oversized_frame_is_refused_before_it_is_sent(open_socket):
    connection = open_socket(0).connection
    # RFC 6455: a final text frame, masked, with a 64-bit length and then the masking key.
    frame_header = struct.pack("!BBQI", 0x81, 0xFF, DECLARED_BYTES, 0)

    connection.socket.sendall(frame_header)

    with pytest.raises(ConnectionClosedError, match="1009"):
        connection.recv(TIMEOUT_SECONDS)
