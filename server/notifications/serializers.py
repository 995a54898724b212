from rest_framework import serializers

from common.serializers import RequestSerializer


class MarkNotificationsReadSerializer(RequestSerializer):
    until = serializers.DateTimeField(help_text="The createdAt of the newest entry that was shown.")


class UpdateNotificationPreferencesSerializer(RequestSerializer):
    reply = serializers.BooleanField(required=False)
    direct_message = serializers.BooleanField(required=False)
    sighting = serializers.BooleanField(required=False)
    alert_resolved = serializers.BooleanField(required=False)
    event_change = serializers.BooleanField(required=False)
    circle_post = serializers.BooleanField(required=False)
    moderation = serializers.BooleanField(required=False)
