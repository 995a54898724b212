from rest_framework import serializers

from accounts.models import MAX_DISPLAY_NAME_LENGTH, LocationMode
from common.fields import RadiusKmField, TrimmedTextField
from common.serializers import RequestSerializer


class UpdateMeSerializer(RequestSerializer):
    display_name = TrimmedTextField(max_length=MAX_DISPLAY_NAME_LENGTH, required=False)
    radius_km = RadiusKmField(required=False)
    default_anonymous = serializers.BooleanField(required=False)
    default_loc_mode = serializers.ChoiceField(LocationMode.choices, required=False)
