import re

from django.conf import settings
from rest_framework import serializers

from accounts.models import MAX_DISPLAY_NAME_LENGTH, LocationMode
from common.fields import RadiusKmField, TrimmedTextField
from common.serializers import RequestSerializer

MAX_REDIRECT_URI_LENGTH = 200


class UpdateMeSerializer(RequestSerializer):
    display_name = TrimmedTextField(max_length=MAX_DISPLAY_NAME_LENGTH, required=False)
    radius_km = RadiusKmField(required=False)
    default_anonymous = serializers.BooleanField(required=False)
    default_loc_mode = serializers.ChoiceField(LocationMode.choices, required=False)


class UploadAvatarSerializer(RequestSerializer):
    file = serializers.FileField()


class StartSignInSerializer(RequestSerializer):
    code_challenge = serializers.RegexField(r"^[A-Za-z0-9_-]{43}$")
    redirect_uri = serializers.CharField(max_length=MAX_REDIRECT_URI_LENGTH)

    def validate_redirect_uri(self, redirect_uri: str) -> str:
        patterns = settings.APP_REDIRECT_URI_PATTERNS
        if not any(re.fullmatch(pattern, redirect_uri) for pattern in patterns):
            raise serializers.ValidationError("This URI is not allowed.", code="not_allowed")
        return redirect_uri


class GoogleCallbackSerializer(RequestSerializer):
    state = serializers.CharField()
    code = serializers.CharField(default=None)
    error = serializers.CharField(default=None)


class SignInSerializer(RequestSerializer):
    code = serializers.CharField()
    code_verifier = serializers.RegexField(r"^[A-Za-z0-9._~-]{43,128}$")


class RefreshTokenSerializer(RequestSerializer):
    refresh_token = serializers.CharField()
