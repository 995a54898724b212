from django.core.cache.backends.redis import RedisCache

from config.settings.services import build_caches


def get_pool_of_new_backend():
    # A pool connects on its first command, and this sends none.
    options = build_caches("redis://redis.invalid")["default"]
    return RedisCache(options["LOCATION"], options)._cache.get_client().connection_pool


def test_cache_backends_share_one_connection_pool():
    assert get_pool_of_new_backend() is get_pool_of_new_backend()
