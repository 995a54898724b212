from django.conf import settings
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.images import MAX_IMAGE_BYTES
from common.views import PublicView
from config.schemas import ClientConfig, Health, Limits


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses=Health)
    def get(self, request: Request) -> Response:
        """Readiness probe. Answers 503 while PostgreSQL is unreachable."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response(Health(status="ok"))


class ClientConfigView(PublicView):
    @extend_schema(operation_id="getConfig", responses=ClientConfig)
    def get(self, request: Request) -> Response:
        """Feature flags, limits and the operator's links."""
        return Response(
            ClientConfig(
                direct_messages_enabled=settings.DIRECT_MESSAGES_ENABLED,
                ideas_enabled=bool(settings.IDEAS_API_URL),
                terms_url=settings.TERMS_URL,
                privacy_url=settings.PRIVACY_URL,
                contact_email=settings.CONTACT_EMAIL,
                limits=Limits(
                    posts_per_hour=settings.POSTS_PER_HOUR,
                    messages_per_minute=settings.MESSAGES_PER_MINUTE,
                    ideas_per_hour=settings.IDEAS_PER_HOUR,
                    max_circle_members=settings.MAX_CIRCLE_MEMBERS,
                    max_photo_bytes=MAX_IMAGE_BYTES,
                ),
            )
        )
