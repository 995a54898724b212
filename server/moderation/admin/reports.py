from collections.abc import Iterator
from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import URLPattern, path
from django.utils.text import Truncator

from accounts.models import User
from moderation.admin.decision_page import DecisionAdmin
from moderation.models import Report, ReportState
from moderation.services.decisions import resolve_report
from moderation.views.review import serve_evidence_photo

EXCERPT_CODE_POINTS = 80


class ReportStateFilter(admin.SimpleListFilter):
    """Selects the open reports by default, and has no "All" choice."""

    title = "state"
    parameter_name = "state"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [(state.value, str(state.label)) for state in ReportState]

    def value(self) -> str:
        return super().value() or ReportState.OPEN

    def choices(self, changelist: Any) -> Iterator[Any]:
        _, *state_choices = super().choices(changelist)
        return iter(state_choices)

    def queryset(self, request: HttpRequest, queryset: QuerySet[Report]) -> QuerySet[Report]:
        return queryset.filter(state=self.value())


class ReportAdmin(DecisionAdmin[Report]):
    list_display = ("get_content", "target_type", "get_author_name", "get_reason", "created_at")
    list_filter = (ReportStateFilter, "target_type")
    ordering = ("created_at", "id")
    sortable_by = ("created_at",)
    page_template = "moderation/report.html"

    @admin.display(description="content")
    def get_content(self, report: Report) -> str:
        return Truncator(report.evidence_text).chars(EXCERPT_CODE_POINTS)

    @admin.display(description="author")
    def get_author_name(self, report: Report) -> str:
        return report.evidence_author_name

    @admin.display(description="reason")
    def get_reason(self, report: Report) -> str:
        return Truncator(report.reason).chars(EXCERPT_CODE_POINTS)

    def apply_decision(self, moderator: User, record: Report, action: str, reason: str) -> None:
        resolve_report(moderator=moderator, report_id=record.id, action=action, reason=reason)

    def get_urls(self) -> list[URLPattern]:
        photo_view = self.admin_site.admin_view(serve_evidence_photo)
        photo_url = path("photos/<uuid:photo_id>", photo_view, name="moderation_evidence_photo")
        return [photo_url, *super().get_urls()]
