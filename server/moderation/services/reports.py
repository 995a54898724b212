from datetime import timedelta

from django.conf import settings
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone

from accounts.models import User
from common.errors import ApiError
from common.files import delete_files_on_commit, save_jpeg
from common.throttling import SECONDS_PER_HOUR, enforce_rate_limit
from moderation.models import EvidencePhoto, Report
from moderation.selectors.targets import Content, build_target

EVIDENCE_RETENTION_DAYS = 30


@transaction.atomic
def create_report(*, reporter: User, content: Content, reason: str) -> None:
    """Stores a report with a copy of `content`. A repeat by the same reporter changes nothing."""
    target = build_target(content)
    if target.author.id == reporter.id:
        raise ApiError("The caller is the author of the target.", code="cannot_report_self")
    enforce_rate_limit(
        scope="report",
        user_id=reporter.id,
        limit=settings.REPORTS_PER_HOUR,
        window_seconds=SECONDS_PER_HOUR,
    )
    report, is_created = Report.objects.get_or_create(
        reporter=reporter,
        target_type=target.type,
        target_id=target.id,
        defaults={
            "author": target.author,
            "reason": reason,
            "evidence_author_name": target.author.display_name,
            "evidence_is_anonymous": target.is_anonymous,
            "evidence_text": target.text,
        },
    )
    if is_created:
        photos = [_copy_photo(source_file) for source_file in target.photo_files]
        report.evidence_photos.add(*filter(None, photos))


@transaction.atomic
def delete_reports_past_retention() -> None:
    retention_start = timezone.now() - timedelta(days=EVIDENCE_RETENTION_DAYS)
    Report.objects.filter(resolved_at__lte=retention_start).delete()

    # A photo that is locked is being attached to a new report.
    is_referenced = Exists(Report.objects.filter(evidence_photos=OuterRef("id")))
    unreferenced_photos = EvidencePhoto.objects.filter(~is_referenced)
    files_by_id = dict(
        unreferenced_photos.select_for_update(skip_locked=True).values_list("id", "file")
    )
    EvidencePhoto.objects.filter(id__in=files_by_id).delete()
    delete_files_on_commit(files_by_id.values())


def _copy_photo(source_file: str) -> EvidencePhoto | None:
    """Returns None if the author deleted the image while the report was being stored."""
    photo, is_created = EvidencePhoto.objects.select_for_update().get_or_create(
        source_file=source_file
    )
    if is_created:
        try:
            with default_storage.open(source_file) as file:
                photo.file = save_jpeg(directory="evidence", content=file.read())
        except FileNotFoundError:
            photo.delete()
            return None
        photo.save(update_fields=("file",))
    return photo
