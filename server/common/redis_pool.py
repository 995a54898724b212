from functools import cache
from typing import Any

from redis import ConnectionPool


class SharedConnectionPool:
    """The cache's `pool_class`. It returns one pool for the whole process.

    Under ASGI, Django builds a cache backend for each request and each socket. With the default
    class, each of those opens a Redis connection of its own, and a socket keeps it until it closes.
    """

    @staticmethod
    @cache
    def from_url(url: str, **options: Any) -> ConnectionPool:
        return ConnectionPool.from_url(url, **options)
