import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_asgi_application()

# These modules need the app registry that get_asgi_application() populates.
from chat.websocket.routing import socket_application  # noqa: E402
from common.asgi import BodySizeLimitMiddleware  # noqa: E402

application = ProtocolTypeRouter(
    {"http": BodySizeLimitMiddleware(django_application), "websocket": socket_application}
)
