"""Users who write without pause, and repeat an unacknowledged write as the app does."""

from concurrent.futures import ThreadPoolExecutor
from itertools import cycle
from threading import Event
from uuid import uuid4

import requests
from websockets.exceptions import WebSocketException

from accounts.tests.factories import UserFactory
from tests.multiprocess.clients import ErrorFrameError, HttpClient, SocketClient
from tests.multiprocess.waiting import wait_until

WRITER_COUNT = 6
PROGRESS_MESSAGE_COUNT = 2


def is_transient(error):
    match error:
        case requests.HTTPError():
            return error.response.status_code >= 500
        case ErrorFrameError():
            return error.code == "service_unavailable"
    return True


class Writer:
    """Publishes a post, adds a photo to it and sends a message, in a loop."""

    def __init__(self, *, user, ports, position, thread_id):
        self.user, self.position, self.thread_id = user, position, thread_id
        self.ports = cycle(ports)
        self.post_ids, self.photo_ids, self.message_ids = [], [], []
        self.socket = None
        self.switch_process()

    def switch_process(self):
        self.close_socket()
        self.port = next(self.ports)
        self.client = HttpClient(self.port, self.user)

    def close_socket(self):
        if self.socket:
            self.socket.close()
        self.socket = None

    def write_until(self, stop_event):
        while not stop_event.is_set():
            self.post_ids.append(self.retry_write(self.publish_post))
            self.photo_ids.append(self.retry_write(self.upload_photo))
            self.message_ids.append(self.retry_write(self.send_message))
        self.close_socket()

    def publish_post(self, key):
        return self.client.publish_post(self.position, idempotency_key=key)

    def upload_photo(self, key):
        return self.client.upload_photo(self.post_ids[-1], idempotency_key=key)

    def send_message(self, key):
        self.socket = self.socket or SocketClient(self.port, self.user)
        return self.socket.send_message(self.thread_id, client_message_id=key)

    def retry_write(self, write):
        key = str(uuid4())

        def attempt_write():
            try:
                return write(key)
            except (OSError, WebSocketException, ErrorFrameError) as error:
                if not is_transient(error):
                    raise
                self.switch_process()
                return None

        return wait_until(attempt_write, f"the acknowledgement of {write.__name__}")


class WriteLoad:
    """Runs the writers inside a `with` block. Each completes its iteration before the exit."""

    def __init__(self, *, ports, position, thread_id):
        self.thread_id = thread_id
        self.writers = [
            Writer(user=user, ports=port_order, position=position, thread_id=thread_id)
            for user, port_order in zip(
                UserFactory.create_batch(WRITER_COUNT), cycle([ports, ports[::-1]])
            )
        ]
        self.stop_event = Event()
        self.executor = ThreadPoolExecutor(WRITER_COUNT)
        self.futures = []

    def __enter__(self):
        self.futures = [
            self.executor.submit(writer.write_until, self.stop_event) for writer in self.writers
        ]
        return self

    def __exit__(self, *exception_info):
        self.stop_event.set()
        self.executor.shutdown()
        self.raise_writer_error()

    def raise_writer_error(self):
        for future in self.futures:
            if future.done():
                future.result()

    def wait_for_progress(self):
        """Returns once every writer has completed a whole iteration that began after the call."""
        target_counts = {
            writer: len(writer.message_ids) + PROGRESS_MESSAGE_COUNT for writer in self.writers
        }

        def has_progressed():
            self.raise_writer_error()
            return all(len(writer.message_ids) >= count for writer, count in target_counts.items())

        wait_until(has_progressed, "every writer to make progress")
