from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from moderation.models import TargetType
from moderation.selectors.targets import get_reportable_content
from moderation.serializers import CreateReportSerializer
from moderation.services.reports import create_report


def handle_report(request: Request, target_type: TargetType, target_id: UUID) -> Response:
    reporter = get_member(request)
    reason = CreateReportSerializer.parse(request.data)["reason"]
    content = get_reportable_content(reporter, target_type, target_id)
    create_report(reporter=reporter, content=content, reason=reason)
    return Response(status=HTTPStatus.NO_CONTENT)


class ReportPostView(APIView):
    @extend_schema(operation_id="reportPost", request=CreateReportSerializer, responses={204: None})
    def post(self, request: Request, post_id: UUID) -> Response:
        return handle_report(request, TargetType.POST, post_id)


class ReportMessageView(APIView):
    @extend_schema(
        operation_id="reportMessage", request=CreateReportSerializer, responses={204: None}
    )
    def post(self, request: Request, message_id: UUID) -> Response:
        return handle_report(request, TargetType.MESSAGE, message_id)


class ReportUserView(APIView):
    @extend_schema(operation_id="reportUser", request=CreateReportSerializer, responses={204: None})
    def post(self, request: Request, user_id: UUID) -> Response:
        return handle_report(request, TargetType.USER, user_id)


class ReportBusinessView(APIView):
    @extend_schema(
        operation_id="reportBusiness", request=CreateReportSerializer, responses={204: None}
    )
    def post(self, request: Request, business_id: UUID) -> Response:
        return handle_report(request, TargetType.BUSINESS, business_id)
