import os
import random
import signal
import socket
import subprocess
from contextlib import suppress

from django.conf import settings

from tests.multiprocess.waiting import wait_until

HOST = "127.0.0.1"
# Below the ephemeral range, so no outgoing connection takes the port of a killed process.
PORT_RANGE = range(20_000, 32_000)


def is_port_free(port):
    with socket.socket() as probe, suppress(OSError):
        probe.bind((HOST, port))
        return True
    return False


def find_free_ports(port_count):
    ports = filter(is_port_free, random.sample(PORT_RANGE, len(PORT_RANGE)))
    return [next(ports) for _ in range(port_count)]


class ManagedProcess:
    """A command in a process group of its own, so that a signal also reaches its children."""

    def __init__(self, command, *, environment, log_path, ready_text):
        self.command = [str(argument) for argument in command]
        self.environment = environment
        self.log_path = log_path
        self.ready_text = ready_text
        self.popen = None

    def is_running(self):
        return self.popen is not None and self.popen.poll() is None

    def start(self):
        with self.log_path.open("w") as log_file:
            self.popen = subprocess.Popen(
                self.command,
                cwd=settings.BASE_DIR,
                env=self.environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def wait_until_ready(self):
        def is_ready():
            assert self.is_running(), f"{self.log_path.stem} exited:\n{self.read_log()}"
            return self.ready_text in self.read_log()

        wait_until(is_ready, f"{self.ready_text!r} in {self.log_path}")

    def send_signal(self, signal_number):
        if self.is_running():
            os.killpg(self.popen.pid, signal_number)

    def kill(self):
        self.send_signal(signal.SIGKILL)
        if self.popen:
            self.popen.wait()

    def read_log(self):
        return self.log_path.read_text(errors="replace")
