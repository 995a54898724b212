import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User

MAX_REASON_CODE_POINTS = 500


class TargetType(models.TextChoices):
    POST = "post"
    MESSAGE = "message"
    USER = "user"
    BUSINESS = "business"


class ReportState(models.TextChoices):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class ModerationAction(models.TextChoices):
    HIDE = "hide", "Hide content"
    RESTORE = "restore", "Restore content"
    SUSPEND = "suspend", "Suspend author"
    UNSUSPEND = "unsuspend", "Lift suspension"
    DISMISS = "dismiss", "Dismiss report"


CONTENT_ACTIONS = (ModerationAction.HIDE, ModerationAction.RESTORE)


class EvidencePhoto(models.Model):
    """The copy of a reported image. Reports of the same image share one copy."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # Storage names. A stored image never changes, so its name identifies its content.
    source_file = models.CharField(unique=True)
    file = models.CharField()
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"evidence photo {self.id}"


class Report(models.Model):
    """`target_id` is not a foreign key, and the evidence is a copy: both outlive the content."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    reporter = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+", db_index=False)
    target_type = models.CharField(choices=TargetType)
    target_id = models.UUIDField()
    # The post's author, the message's sender, the business's owner, or the reported user.
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    reason = models.TextField()
    state = models.CharField(choices=ReportState, default=ReportState.OPEN)
    created_at = models.DateTimeField(default=timezone.now)
    resolved_at = models.DateTimeField(null=True)

    evidence_author_name = models.TextField()
    evidence_is_anonymous = models.BooleanField(default=False)
    evidence_text = models.TextField()
    evidence_photos = models.ManyToManyField(EvidencePhoto, related_name="reports")

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="report_once_per_reporter", fields=("reporter", "target_type", "target_id")
            ),
            models.CheckConstraint(
                name="report_resolved_at_matches_state",
                condition=models.Q(state=ReportState.OPEN, resolved_at__isnull=True)
                | (~models.Q(state=ReportState.OPEN) & models.Q(resolved_at__isnull=False)),
            ),
        )
        indexes = (
            models.Index(name="report_queue", fields=("state", "created_at", "id")),
            models.Index(name="report_by_target", fields=("target_id",)),
            models.Index(name="report_by_resolution", fields=("resolved_at",)),
        )

    def __str__(self) -> str:
        return f"Reported {self.target_type}"


class AuditEntry(models.Model):
    """One moderator action. Deleting the author's account erases `target_id` and `reason`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    moderator = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    action = models.CharField(choices=ModerationAction)
    target_type = models.CharField(choices=TargetType)
    target_id = models.UUIDField(null=True, db_index=True)
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    report = models.ForeignKey(Report, models.SET_NULL, null=True, related_name="+")
    reason = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name_plural = "audit log"
        indexes = (models.Index(name="audit_entry_by_time", fields=("created_at", "id")),)

    def __str__(self) -> str:
        return f"{self.get_action_display()} ({self.target_type})"
