"""Builders for the settings that describe PostgreSQL and Redis."""

from typing import Any

from config.settings.base import env

REDIS_TIMEOUT_SECONDS = 1


REDIS_TIMEOUT_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}


def build_databases(database_url: str) -> dict[str, Any]:
    database = env.db_url_config(database_url, engine="common.database")
    database["OPTIONS"] = {
        # JIT compilation and parallel workers both displace the nearest-neighbour index scan.
        "options": "-c jit=off -c max_parallel_workers_per_gather=0",
        "pool": {
            "min_size": 1,
            "max_size": env.int("DATABASE_POOL_SIZE", default=8),
            "timeout": env.int("DATABASE_POOL_TIMEOUT_SECONDS", default=10),
        },
        **database.get("OPTIONS", {}),
    }
    return {"default": database}


def build_caches(redis_url: str) -> dict[str, Any]:
    return {
        "default": {
            "BACKEND": "django.core.cache.backends.redis.RedisCache",
            "LOCATION": redis_url,
            "OPTIONS": {
                **REDIS_TIMEOUT_OPTIONS,
                "pool_class": "common.redis_pool.SharedConnectionPool",
            },
        }
    }


def build_channel_layers(redis_url: str) -> dict[str, Any]:
    # An idle consumer blocks on a read, so a socket_timeout would disconnect it.
    host = {"address": redis_url, **REDIS_TIMEOUT_OPTIONS, "socket_timeout": None}
    # Pub/sub sends an event once for each process, and subscribes again after Redis restarts. The
    # default layer stores its groups in Redis, where a restart loses them without notice.
    backend = "channels_redis.pubsub.RedisPubSubChannelLayer"
    return {"default": {"BACKEND": backend, "CONFIG": {"hosts": [host]}}}
