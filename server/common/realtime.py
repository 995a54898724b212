import asyncio
import logging
from functools import partial
from typing import Any
from uuid import UUID

import msgspec
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

from common.schemas import Schema

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 2


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_frame(groups: list[str], frame: Schema) -> None:
    """Sends `frame` to the sockets in `groups`, through their consumers' `send_frame` handler."""
    publish_event(groups, {"type": "send.frame", "text": msgspec.json.encode(frame).decode()})


def publish_event(groups: list[str], event: dict[str, Any]) -> None:
    """Sends a channel layer event after the commit. While Redis is down, the event is dropped."""
    if groups:
        transaction.on_commit(partial(async_to_sync(send_to_groups), groups, event))


async def send_to_groups(groups: list[str], event: dict[str, Any]) -> None:
    channel_layer: Any = get_channel_layer()
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            for group in groups:
                await channel_layer.group_send(group, event)
    except (RedisError, OSError) as error:
        logger.warning("Dropped a %s event: %r", event["type"], error)
