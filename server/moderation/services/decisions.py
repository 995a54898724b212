"""Moderators' decisions. The API and the admin pages both call these services."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from accounts.signals import access_revoked
from businesses.services.moderation import hide_business, restore_business
from chat.services.moderation import hide_message, restore_message
from common.errors import ConflictError, NotFoundError, ValidationFailedError
from moderation.models import (
    CONTENT_ACTIONS,
    AuditEntry,
    ModerationAction,
    Report,
    ReportState,
    TargetType,
)
from moderation.selectors.targets import Target, find_target
from moderation.services.notices import notify_author
from posts.services.moderation import hide_post, restore_post

SANCTIONS = (ModerationAction.HIDE, ModerationAction.SUSPEND)


def list_available_actions(
    *, moderator: User, target: Target | None, author: User | None, report: Report | None
) -> list[ModerationAction]:
    """`target` is None for deleted content, and `author` for a deleted account."""
    actions = []
    if target and target.type != TargetType.USER:
        actions.append(ModerationAction.RESTORE if target.is_hidden else ModerationAction.HIDE)
    if author and author.id != moderator.id:
        is_suspended = author.is_suspended
        actions.append(ModerationAction.UNSUSPEND if is_suspended else ModerationAction.SUSPEND)
    if report and report.state == ReportState.OPEN:
        actions.append(ModerationAction.DISMISS)
    return actions


@transaction.atomic
def resolve_report(*, moderator: User, report_id: UUID, action: str, reason: str = "") -> None:
    """Also acts on a resolved report, to add a suspension or to reverse a decision."""
    report = get_object_or_404(Report, id=report_id)
    _apply_decision(
        moderator,
        AuditEntry(
            moderator=moderator,
            action=action,
            reason=reason,
            target_type=report.target_type,
            target_id=report.target_id,
            author_id=report.author_id,
            report=report,
        ),
    )


@transaction.atomic
def moderate_target(
    *, moderator: User, target_type: str, target_id: UUID | None, action: str, reason: str = ""
) -> None:
    """Acts without a report: on unreported content, or after its reports have been deleted."""
    target = find_target(target_type, target_id)
    if target is None:
        raise NotFoundError(f"No {target_type} has the id {target_id}.")
    _apply_decision(
        moderator,
        AuditEntry(
            moderator=moderator,
            action=action,
            reason=reason,
            target_type=target_type,
            target_id=target_id,
            author=target.author,
        ),
    )


def _apply_decision(moderator: User, entry: AuditEntry) -> None:
    """Validates and applies the action that the unsaved `entry` describes, then saves it."""
    if entry.action in SANCTIONS and not entry.reason:
        raise ValidationFailedError(
            f"reason is required for {entry.action}.", fields={"reason": ["required"]}
        )
    # The author's row lock serializes moderators who decide on the same content.
    users = User.objects.select_for_update(no_key=True)
    author = users.filter(id=entry.author_id).first() if entry.author_id else None
    if entry.report:
        entry.report.refresh_from_db()
    target = find_target(entry.target_type, entry.target_id)
    if entry.action not in list_available_actions(
        moderator=moderator, target=target, author=author, report=entry.report
    ):
        raise ConflictError(
            f"The action {entry.action} does not apply to this {entry.target_type} now.",
            code="action_not_available",
        )

    if target and entry.action in CONTENT_ACTIONS:
        _set_hidden(target, is_hidden=entry.action == ModerationAction.HIDE)
    if author and entry.action in (ModerationAction.SUSPEND, ModerationAction.UNSUSPEND):
        _set_suspended(author, is_suspended=entry.action == ModerationAction.SUSPEND)
    _close_reports(entry)

    if author is None:
        # Nothing in the audit log may refer to a deleted account.
        entry.target_id, entry.reason = None, ""
    elif entry.action != ModerationAction.DISMISS:
        notify_author(entry=entry, recipient=author, target=target)
    entry.save()


def _set_hidden(target: Target, *, is_hidden: bool) -> None:
    match target.type:
        case TargetType.POST:
            (hide_post if is_hidden else restore_post)(post_id=target.id)
        case TargetType.MESSAGE:
            (hide_message if is_hidden else restore_message)(message_id=target.id)
        case TargetType.BUSINESS:
            (hide_business if is_hidden else restore_business)(business_id=target.id)


def _set_suspended(user: User, *, is_suspended: bool) -> None:
    user.suspended_at = timezone.now() if is_suspended else None
    user.save(update_fields=("suspended_at",))
    if is_suspended:
        access_revoked.send(User, user_id=user.id)


def _close_reports(entry: AuditEntry) -> None:
    open_reports = Report.objects.filter(state=ReportState.OPEN, target_type=entry.target_type)
    if entry.action in SANCTIONS and entry.target_id:
        open_reports.filter(target_id=entry.target_id).update(
            state=ReportState.ACTIONED, resolved_at=entry.created_at
        )
    elif entry.action == ModerationAction.DISMISS and entry.report_id:
        open_reports.filter(id=entry.report_id).update(
            state=ReportState.DISMISSED, resolved_at=entry.created_at
        )
