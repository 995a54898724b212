from rest_framework import serializers

from common.fields import TrimmedTextField
from common.serializers import RequestSerializer
from posts.constants import MAX_ALT_TEXT_CODE_POINTS


class UpdatePhotoSerializer(RequestSerializer):
    is_cover = serializers.BooleanField(required=False, help_text="True makes it the cover.")
    alt_text = TrimmedTextField(
        max_length=MAX_ALT_TEXT_CODE_POINTS, required=False, allow_blank=True
    )


class AddPhotoSerializer(UpdatePhotoSerializer):
    file = serializers.FileField()
