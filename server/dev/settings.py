"""Development settings: production code with local stand-ins for Google, Redis and mail."""

from config.settings.base import *  # noqa: F403
from config.settings.base import INSTALLED_APPS, MIDDLEWARE, env
from config.settings.services import (
    REDIS_TIMEOUT_OPTIONS,
    build_caches,
    build_channel_layers,
    build_databases,
)

DEBUG = env.bool("DEBUG", default=True)
SECRET_KEY = "development-only-key-that-protects-nothing-0123456789"
# A phone reaches this server by whichever address the computer has on the local network.
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.urls"
DATABASES = build_databases(env.str("DATABASE_URL", default="postgres:///hereabouts"))

API_PORT = env.int("API_PORT", default=8000)
LOOPBACK_URL = f"http://127.0.0.1:{API_PORT}"

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"
CORS_ALLOWED_ORIGIN_REGEXES = [f"^{PREVIEW_ORIGIN_PATTERN}$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]
# The preview watches its sign-in popup, which an opener policy would detach from it.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None

GOOGLE_CLIENT_ID = "hereabouts-development"
GOOGLE_CLIENT_SECRET = "development-only-secret"
# The browser resolves this relative URL against the host by which it reached the API.
GOOGLE_AUTHORIZATION_URL = "/dev/openid/authorize"
GOOGLE_TOKEN_URL = f"{LOOPBACK_URL}/dev/openid/token"
GOOGLE_CERTS_URL = f"{LOOPBACK_URL}/dev/openid/certs"
GOOGLE_ISSUERS = ["https://openid.hereabouts.test"]
APP_REDIRECT_URI_PATTERNS = [r"hereabouts://auth", rf"{PREVIEW_ORIGIN_PATTERN}/[\w/.-]*"]

IDEAS_API_URL = env.str("IDEAS_API_URL", default=f"{LOOPBACK_URL}/dev/ideas/v1/chat/completions")

TERMS_URL = "https://hereabouts.example/terms"
PRIVACY_URL = "https://hereabouts.example/privacy"
CONTACT_EMAIL = "hello@hereabouts.example"
DEFAULT_FROM_EMAIL = f"Hereabouts <{CONTACT_EMAIL}>"
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"

if REDIS_URL := env.str("REDIS_URL", default=""):
    CACHES = build_caches(REDIS_URL)
    CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
    CELERY_BROKER_URL = REDIS_URL
    CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_TIMEOUT_OPTIONS, "max_retries": 0}
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    CELERY_BROKER_URL = "memory://localhost"
    CELERY_TASK_ALWAYS_EAGER = True
