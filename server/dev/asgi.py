"""Development entry point: the production application under the development settings."""

import os

from django.contrib.staticfiles.handlers import ASGIStaticFilesHandler

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")

from config.asgi import application as production_application

application = ASGIStaticFilesHandler(production_application)
