"""Settings that every environment shares. Secrets and service addresses are set elsewhere."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ

django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parents[2]

env = environ.Env()
env.read_env(BASE_DIR / ".env")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.staticfiles",
    "django.contrib.gis",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "common",
    "accounts",
    "geocoding",
    "businesses",
    "circles",
    "posts",
    "chat",
    "notifications",
    "moderation",
    # After moderation, whose admin/base_site.html has to take precedence.
    "django.contrib.admin",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

# The warning is about spatial references from untrusted input. Points are only ever built from
# validated numbers, in WGS 84.
SILENCED_SYSTEM_CHECKS = ["gis.W001"]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

# Only the admin and the account deletion page use sessions. A cookie leaves no row to erase.
SESSION_ENGINE = "django.contrib.sessions.backends.signed_cookies"
SESSION_COOKIE_AGE = 8 * 60 * 60

STATIC_URL = "/static/"
STATIC_ROOT = BASE_DIR / "staticfiles"
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

MAX_JSON_BODY_BYTES = 64 * 1024
MAX_SOCKET_FRAME_BYTES = 64 * 1024
DATA_UPLOAD_MAX_MEMORY_SIZE = MAX_JSON_BODY_BYTES
DATA_UPLOAD_MAX_NUMBER_FILES = 1

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.AccessTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["accounts.permissions.IsMember"],
    "DEFAULT_RENDERER_CLASSES": ["common.renderers.MsgspecRenderer"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.BoundedJSONParser"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.renderers.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "common.openapi.ApiSchema",
    "EXCEPTION_HANDLER": "common.exception_handler.handle_api_exception",
    "URL_FORMAT_OVERRIDE": None,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Hereabouts API",
    "VERSION": "1",
    "OAS_VERSION": "3.1.0",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "SERVERS": [{"url": "/api/v1"}],
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "COMPONENT_SPLIT_PATCH": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "common.openapi.add_extra_schemas",
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
    ],
}

# Dotted paths of msgspec types (or unions of them) that no HTTP operation refers to.
OPENAPI_EXTRA_SCHEMAS = ["chat.frames.ClientFrame", "chat.frames.ServerFrame"]

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=env.int("ACCESS_TOKEN_MINUTES", default=30)),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=env.int("REFRESH_TOKEN_DAYS", default=60)),
}

GOOGLE_AUTHORIZATION_URL = "https://accounts.google.com/o/oauth2/v2/auth"
GOOGLE_TOKEN_URL = "https://oauth2.googleapis.com/token"  # noqa: S105
GOOGLE_CERTS_URL = "https://www.googleapis.com/oauth2/v1/certs"
GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
# Regular expressions. The app's redirect URI has to match one of them in full.
APP_REDIRECT_URI_PATTERNS = [r"hereabouts://auth"]

CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_CONNECTION_MAX_RETRIES = None

DIRECT_MESSAGES_ENABLED = env.bool("DIRECT_MESSAGES_ENABLED", default=True)
IDEAS_API_URL = env.str("IDEAS_API_URL", default="")
IDEAS_API_KEY = env.str("IDEAS_API_KEY", default="")
IDEAS_MODEL = env.str("IDEAS_MODEL", default="")

POSTS_PER_HOUR = env.int("POSTS_PER_HOUR", default=10)
MESSAGES_PER_MINUTE = env.int("MESSAGES_PER_MINUTE", default=60)
SOCKET_FRAMES_PER_MINUTE = env.int("SOCKET_FRAMES_PER_MINUTE", default=600)
CIRCLE_JOINS_PER_MINUTE = env.int("CIRCLE_JOINS_PER_MINUTE", default=10)
REPORTS_PER_HOUR = env.int("REPORTS_PER_HOUR", default=60)
IDEAS_PER_HOUR = env.int("IDEAS_PER_HOUR", default=30)
MAX_CIRCLE_MEMBERS = env.int("MAX_CIRCLE_MEMBERS", default=1000)

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        "django": {"handlers": []},
        # The access log already has a line for each 4xx response.
        "django.request": {"level": "ERROR"},
        # At INFO, it logs every successful run of every periodic job.
        "celery.app.trace": {"level": "WARNING"},
    },
}
