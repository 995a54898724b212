from uuid import UUID

from django.db.models import Prefetch, QuerySet

from accounts.models import User
from accounts.schemas import UserSummary
from common.pagination import paginate_by_time
from moderation import schemas
from moderation.models import (
    AuditEntry,
    EvidencePhoto,
    ModerationAction,
    Report,
    ReportState,
    TargetType,
)


def list_reports(
    *, state: str, cursor: str | None, limit: int, base_url: str
) -> schemas.ReportPage:
    """Open reports come oldest first, and resolved ones newest first."""
    reports, next_cursor = paginate_by_time(
        _get_reports().filter(state=state),
        cursor=cursor,
        limit=limit,
        newest_first=state != ReportState.OPEN,
    )
    return schemas.ReportPage(
        results=[_build_report(report, base_url) for report in reports], next_cursor=next_cursor
    )


def get_report_details(*, report_id: UUID, base_url: str) -> schemas.Report:
    return _build_report(_get_reports().get(id=report_id), base_url)


def list_audit_entries(*, cursor: str | None, limit: int, base_url: str) -> schemas.AuditEntryPage:
    entries, next_cursor = paginate_by_time(
        AuditEntry.objects.select_related("moderator", "author"), cursor=cursor, limit=limit
    )
    return schemas.AuditEntryPage(
        results=[_build_audit_entry(entry, base_url) for entry in entries], next_cursor=next_cursor
    )


def _get_reports() -> QuerySet[Report]:
    photos = Prefetch("evidence_photos", EvidencePhoto.objects.order_by("created_at"))
    return Report.objects.select_related("reporter", "author").prefetch_related(photos)


def _build_report(report: Report, base_url: str) -> schemas.Report:
    return schemas.Report(
        id=report.id,
        target_type=TargetType(report.target_type),
        target_id=report.target_id,
        reason=report.reason,
        state=ReportState(report.state),
        reporter=_build_user_summary(report.reporter, base_url),
        author=_build_user_summary(report.author, base_url),
        evidence=schemas.ReportEvidence(
            author_name=report.evidence_author_name,
            is_anonymous=report.evidence_is_anonymous,
            text=report.evidence_text,
            photo_urls=[
                f"{base_url}/api/v1/moderation/evidence-photos/{photo.id}"
                for photo in report.evidence_photos.all()
            ],
        ),
        created_at=report.created_at,
        resolved_at=report.resolved_at,
    )


def _build_audit_entry(entry: AuditEntry, base_url: str) -> schemas.AuditEntry:
    return schemas.AuditEntry(
        id=entry.id,
        action=ModerationAction(entry.action),
        target_type=TargetType(entry.target_type),
        target_id=entry.target_id,
        report_id=entry.report_id,
        moderator=_build_user_summary(entry.moderator, base_url),
        author=_build_user_summary(entry.author, base_url),
        reason=entry.reason,
        created_at=entry.created_at,
    )


def _build_user_summary(user: User | None, base_url: str) -> UserSummary | None:
    return UserSummary.from_user(user, base_url) if user else None
