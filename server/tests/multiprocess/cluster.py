"""The processes of docs/deployment.md, under the production settings, on loopback."""

import os
import shlex
import sys

from django.conf import settings
from django.db import connection

from tests.multiprocess.processes import HOST, ManagedProcess, find_free_ports
from tests.multiprocess.waiting import TIMEOUT_SECONDS

UNREACHABLE_RATE = "1000000"


def build_environment(*, database_url, redis_port, media_root):
    return {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "PYTHONUNBUFFERED": "1",
        # The tests sign their access tokens with this key.
        "SECRET_KEY": settings.SECRET_KEY,
        "ALLOWED_HOSTS": HOST,
        "DATABASE_URL": database_url,
        # How long a queued request waits for a connection depends on the machine's speed.
        "DATABASE_POOL_TIMEOUT_SECONDS": str(TIMEOUT_SECONDS),
        "REDIS_URL": f"redis://{HOST}:{redis_port}/0",
        "MEDIA_ROOT": str(media_root),
        "S3_BUCKET_NAME": "",
        "EMAIL_URL": "consolemail://",
        "LOG_LEVEL": "INFO",
        "GOOGLE_CLIENT_ID": settings.GOOGLE_CLIENT_ID,
        "GOOGLE_CLIENT_SECRET": settings.GOOGLE_CLIENT_SECRET,
        "TERMS_URL": settings.TERMS_URL,
        "PRIVACY_URL": settings.PRIVACY_URL,
        "CONTACT_EMAIL": settings.CONTACT_EMAIL,
        "POSTS_PER_HOUR": UNREACHABLE_RATE,
        "MESSAGES_PER_MINUTE": UNREACHABLE_RATE,
        "SOCKET_FRAMES_PER_MINUTE": UNREACHABLE_RATE,
    }


class Cluster:
    def __init__(self, *, database_url, directory):
        redis_port, *self.asgi_ports = find_free_ports(3)
        self.directory = directory
        self.media_root = directory / "media"
        self.environment = build_environment(
            database_url=database_url, redis_port=redis_port, media_root=self.media_root
        )
        self.processes = []

        # Without persistence, so a restart loses every queue, counter and subscription.
        redis_options = shlex.split(f"--bind {HOST} --port {redis_port} --save '' --appendonly no")
        self.redis = self.add_process(
            "redis", ["redis-server", *redis_options, "--dir", directory], "Ready to accept"
        )
        self.asgi_processes = [self.add_asgi_process(port) for port in self.asgi_ports]
        celery = [sys.executable, "-m", "celery", "--app", "config"]
        worker_options = ["--without-gossip", "--without-mingle", "--concurrency=2"]
        self.worker = self.add_process(
            "worker", [*celery, "worker", *worker_options, "--loglevel=INFO"], " ready."
        )
        self.beat = self.add_process(
            "beat",
            [*celery, "beat", "--schedule", directory / "schedule", "--loglevel=INFO"],
            "beat: Starting",
        )

    def add_asgi_process(self, port):
        options = f"--host {HOST} --port {port} --lifespan off --ws-max-size 1048576"
        command = [sys.executable, "-m", "uvicorn", "config.asgi:application", *options.split()]
        return self.add_process(f"asgi-{port}", command, "Uvicorn running")

    def add_process(self, name, command, ready_text):
        process = ManagedProcess(
            command,
            environment=self.environment,
            log_path=self.directory / f"{name}.log",
            ready_text=ready_text,
        )
        self.processes.append(process)
        return process

    def start_stopped_processes(self):
        """Does what a process supervisor does."""
        stopped_processes = [process for process in self.processes if not process.is_running()]
        for process in stopped_processes:
            process.start()
        for process in stopped_processes:
            process.wait_until_ready()

    def kill_processes(self):
        for process in reversed(self.processes):
            process.kill()

    def drop_database_connections(self):
        """Terminates the other sessions of the cluster's database, and returns their count."""
        with connection.cursor() as cursor:
            cursor.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND pid <> pg_backend_pid()"
                " AND backend_type = 'client backend'"
            )
            return cursor.rowcount
