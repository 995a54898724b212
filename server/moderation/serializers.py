from rest_framework import serializers

from common.fields import TrimmedTextField
from common.pagination import PageQuerySerializer
from common.serializers import RequestSerializer
from moderation.models import MAX_REASON_CODE_POINTS, ModerationAction, ReportState, TargetType


class CreateReportSerializer(RequestSerializer):
    reason = TrimmedTextField(max_length=MAX_REASON_CODE_POINTS)


class ReportQuerySerializer(PageQuerySerializer):
    state = serializers.ChoiceField(ReportState.values, default=ReportState.OPEN.value)


class ResolveReportSerializer(RequestSerializer):
    action = serializers.ChoiceField(ModerationAction.values)
    reason = TrimmedTextField(
        max_length=MAX_REASON_CODE_POINTS,
        allow_blank=True,
        required=False,
        help_text="The author reads it. Required to hide and to suspend.",
    )


class ModerateTargetSerializer(ResolveReportSerializer):
    target_type = serializers.ChoiceField(TargetType.values)
    target_id = serializers.UUIDField()
