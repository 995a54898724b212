from http import HTTPStatus

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from chat.schemas import UnreadCount
from common.pagination import PageQuerySerializer
from common.views import get_base_url
from notifications.schemas import InboxEntry, InboxEntryPage, NotificationPreferences
from notifications.selectors import count_unread_notifications, get_muted_types, list_notifications
from notifications.serializers import (
    MarkNotificationsReadSerializer,
    UpdateNotificationPreferencesSerializer,
)
from notifications.services import mark_notifications_read, update_preferences


class NotificationListView(APIView):
    @extend_schema(
        operation_id="listNotifications", parameters=[PageQuerySerializer], responses=InboxEntryPage
    )
    def get(self, request: Request) -> Response:
        query = PageQuerySerializer.parse(request.query_params)
        notifications, next_cursor = list_notifications(viewer=get_member(request), **query)
        base_url, now = get_base_url(request), timezone.now()
        results = [InboxEntry.from_notification(row, base_url, now) for row in notifications]
        return Response(InboxEntryPage(results=results, next_cursor=next_cursor))


class UnreadNotificationCountView(APIView):
    @extend_schema(operation_id="getUnreadNotificationCount", responses=UnreadCount)
    def get(self, request: Request) -> Response:
        return Response(UnreadCount(unread_count=count_unread_notifications(get_member(request))))


class NotificationsReadView(APIView):
    # A suspended user can read, and so can clear their badge.
    permission_classes = (IsAuthenticated,)

    @extend_schema(
        operation_id="markNotificationsRead",
        request=MarkNotificationsReadSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        values = MarkNotificationsReadSerializer.parse(request.data)
        mark_notifications_read(user=get_member(request), **values)
        return Response(status=HTTPStatus.NO_CONTENT)


class NotificationPreferencesView(APIView):
    @extend_schema(operation_id="getNotificationPreferences", responses=NotificationPreferences)
    def get(self, request: Request) -> Response:
        muted_types = get_muted_types(get_member(request))
        return Response(NotificationPreferences.from_muted_types(muted_types))

    @extend_schema(
        operation_id="updateNotificationPreferences",
        request=UpdateNotificationPreferencesSerializer,
        responses=NotificationPreferences,
    )
    def patch(self, request: Request) -> Response:
        changes = UpdateNotificationPreferencesSerializer.parse(request.data)
        update_preferences(user=get_member(request), changes=changes)
        return self.get(request)
