import logging
from typing import TYPE_CHECKING, Any

from django.db import transaction
from kombu.exceptions import OperationalError

if TYPE_CHECKING:
    from celery import Task

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: "Task[..., Any]", **arguments: Any) -> None:
    """Queues `task` after the commit. While the broker is down, it runs in this process."""

    def enqueue_task() -> None:
        try:
            task.delay(**arguments)
        except OperationalError as error:
            logger.warning("The broker is unreachable, so %s runs inline: %s", task.name, error)
            task.apply(kwargs=arguments)

    transaction.on_commit(enqueue_task)
