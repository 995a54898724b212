"""Settings for pytest. Django names the test database after the one in DATABASE_URL."""

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES

DEBUG = False

# Concurrency tests hold one connection for each thread.
del DATABASES["default"]["OPTIONS"]["pool"]

CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
