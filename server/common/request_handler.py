from asgiref.sync import sync_to_async
from django.core.handlers.asgi import ASGIHandler
from django.db import close_old_connections
from django.http import HttpRequest
from django.http.response import HttpResponseBase


class SynchronousStackHandler(ASGIHandler):
    """Runs the middleware and the view, which are all synchronous, in one call to a thread.

    Django's own handler switches between event loop and thread twice for each middleware, which
    costs more CPU time than most views do.
    """

    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self.get_response_and_release_connection)(request)

    def get_response_and_release_connection(self, request: HttpRequest) -> HttpResponseBase:
        try:
            return self.get_response(request)
        finally:
            # Otherwise a slow download holds a pooled connection until its last byte is sent.
            close_old_connections()
