import os

import django
from channels.routing import ProtocolTypeRouter

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django.setup(set_prefix=False)

# These modules need the app registry that django.setup() populates.
from chat.websocket.routing import socket_application  # noqa: E402
from common.asgi import BodySizeLimitMiddleware  # noqa: E402
from common.request_handler import SynchronousStackHandler  # noqa: E402

application = ProtocolTypeRouter(
    {"http": BodySizeLimitMiddleware(SynchronousStackHandler()), "websocket": socket_application}
)
