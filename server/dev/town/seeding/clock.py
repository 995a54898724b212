from collections.abc import Iterable, Iterator
from datetime import datetime
from typing import TypeVar

import time_machine
from django.utils import timezone

ItemT = TypeVar("ItemT")


def spread_since(start_time: datetime, items: Iterable[ItemT]) -> Iterator[ItemT]:
    """Yields each item with the clock stopped at even intervals between `start_time` and now."""
    item_list = list(items)
    interval = (timezone.now() - start_time) / (len(item_list) + 1)
    for position, item in enumerate(item_list, start=1):
        with time_machine.travel(start_time + position * interval, tick=False):
            yield item
