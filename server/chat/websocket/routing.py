from typing import Any

from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from chat.websocket.consumer import SocketConsumer

# Django's stubs accept only HTTP views in a route.
socket_consumer: Any = SocketConsumer.as_asgi()
denying_consumer: Any = WebsocketDenier.as_asgi()
routes: list[Any] = [path("ws", socket_consumer), re_path("", denying_consumer)]

# There is no Origin check, as the socket authenticates by token and never by cookie.
socket_application = URLRouter(routes)
