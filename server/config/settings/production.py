"""Production settings. A missing secret or service address stops the process at import."""

from typing import Any

from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *  # noqa: F403
from config.settings.base import MIDDLEWARE, env
from config.settings.services import (
    REDIS_TIMEOUT_OPTIONS,
    build_caches,
    build_channel_layers,
    build_databases,
)

MIN_SECRET_KEY_LENGTH = 50


def get_required_variable(name: str) -> str:
    value: str = env.str(name, default="").strip()
    if not value:
        raise ImproperlyConfigured(f"The environment variable {name} is missing or empty.")
    return value


SECRET_KEY = get_required_variable("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY needs {MIN_SECRET_KEY_LENGTH} characters or more.")

ALLOWED_HOSTS = [host.strip() for host in get_required_variable("ALLOWED_HOSTS").split(",")]
DATABASES = build_databases(get_required_variable("DATABASE_URL"))

REDIS_URL = get_required_variable("REDIS_URL")
CACHES = build_caches(REDIS_URL)
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_TIMEOUT_OPTIONS, "max_retries": 0}

GOOGLE_CLIENT_ID = get_required_variable("GOOGLE_CLIENT_ID")
GOOGLE_CLIENT_SECRET = get_required_variable("GOOGLE_CLIENT_SECRET")

TERMS_URL = get_required_variable("TERMS_URL")
PRIVACY_URL = get_required_variable("PRIVACY_URL")
CONTACT_EMAIL = get_required_variable("CONTACT_EMAIL")

vars().update(env.email_url_config(get_required_variable("EMAIL_URL")))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default=f"Hereabouts <{CONTACT_EMAIL}>")
EMAIL_TIMEOUT = 10

STORAGES: dict[str, Any] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}
if bucket_name := env.str("S3_BUCKET_NAME", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": bucket_name,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
        },
    }

MIDDLEWARE = [MIDDLEWARE[0], "whitenoise.middleware.WhiteNoiseMiddleware", *MIDDLEWARE[1:]]

SECURE_SSL_REDIRECT = True
# Load balancers probe readiness over plain HTTP.
SECURE_REDIRECT_EXEMPT = [r"^api/v1/health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
