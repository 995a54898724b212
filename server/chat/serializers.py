from rest_framework import serializers

from chat.models import MAX_MESSAGE_CODE_POINTS
from common.fields import TrimmedTextField
from common.serializers import RequestSerializer

MAX_SEQUENCE = 2**31 - 1


class MessageTextSerializer(RequestSerializer):
    text = TrimmedTextField(max_length=MAX_MESSAGE_CODE_POINTS)


class OpenDirectThreadSerializer(RequestSerializer):
    user_id = serializers.UUIDField()


class MarkThreadReadSerializer(RequestSerializer):
    sequence = serializers.IntegerField(min_value=0, max_value=MAX_SEQUENCE)
