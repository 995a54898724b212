from http import HTTPStatus
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_member
from accounts.permissions import IsModerator
from common.files import build_jpeg_response
from common.pagination import PageQuerySerializer
from common.views import get_base_url
from moderation.models import EvidencePhoto
from moderation.schemas import AuditEntryPage, Report, ReportPage
from moderation.selectors.review import get_report_details, list_audit_entries, list_reports
from moderation.serializers import (
    ModerateTargetSerializer,
    ReportQuerySerializer,
    ResolveReportSerializer,
)
from moderation.services.decisions import moderate_target, resolve_report


def serve_evidence_photo(request: HttpRequest, photo_id: UUID) -> HttpResponse:
    """The caller checks that the request comes from a moderator."""
    photo = get_object_or_404(EvidencePhoto, id=photo_id)
    return build_jpeg_response(photo.file, cache_control="no-store")


class ModeratorView(APIView):
    permission_classes = (IsModerator,)


class ReportListView(ModeratorView):
    @extend_schema(
        operation_id="listReports", parameters=[ReportQuerySerializer], responses=ReportPage
    )
    def get(self, request: Request) -> Response:
        """Open reports come oldest first, and resolved ones newest first."""
        query = ReportQuerySerializer.parse(request.query_params)
        return Response(list_reports(base_url=get_base_url(request), **query))


class ResolveReportView(ModeratorView):
    @extend_schema(operation_id="resolveReport", request=ResolveReportSerializer, responses=Report)
    def post(self, request: Request, report_id: UUID) -> Response:
        """`hide` and `suspend` close every open report of the target, `dismiss` only this one."""
        decision = ResolveReportSerializer.parse(request.data)
        resolve_report(moderator=get_member(request), report_id=report_id, **decision)
        return Response(get_report_details(report_id=report_id, base_url=get_base_url(request)))


class ActionListView(ModeratorView):
    @extend_schema(
        operation_id="listModerationActions",
        parameters=[PageQuerySerializer],
        responses=AuditEntryPage,
    )
    def get(self, request: Request) -> Response:
        """The audit log, newest first."""
        query = PageQuerySerializer.parse(request.query_params)
        return Response(list_audit_entries(base_url=get_base_url(request), **query))

    @extend_schema(
        operation_id="moderateTarget", request=ModerateTargetSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Hides or restores content, or suspends or reinstates its author, without a report."""
        decision = ModerateTargetSerializer.parse(request.data)
        moderate_target(moderator=get_member(request), **decision)
        return Response(status=HTTPStatus.NO_CONTENT)


class EvidencePhotoView(ModeratorView):
    @extend_schema(
        operation_id="getEvidencePhoto", responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, photo_id: UUID) -> HttpResponse:
        return serve_evidence_photo(request, photo_id)
