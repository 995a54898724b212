"""Development entry point: the production application under the development settings."""

import os

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")

from config.asgi import application

__all__ = ["application"]
