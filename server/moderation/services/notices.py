from django.conf import settings
from django.template.loader import render_to_string

from accounts.models import User
from common.mail import send_mail_later
from moderation.models import CONTENT_ACTIONS, AuditEntry, ModerationAction, TargetType
from moderation.selectors.targets import Target
from notifications.models import NotificationAction
from notifications.services import send_moderation_notice

OUTCOMES: dict[str, str] = {
    ModerationAction.HIDE: "hidden",
    ModerationAction.RESTORE: "restored",
    ModerationAction.SUSPEND: "suspended",
    ModerationAction.UNSUSPEND: "restored",
}
MAIL_SUBJECTS: dict[str, str] = {
    ModerationAction.HIDE: "Your {target_type} on Hereabouts was hidden",
    ModerationAction.RESTORE: "Your {target_type} on Hereabouts is visible again",
    ModerationAction.SUSPEND: "Your Hereabouts account was suspended",
    ModerationAction.UNSUSPEND: "Your Hereabouts account is active again",
}


def notify_author(*, entry: AuditEntry, recipient: User, target: Target | None) -> None:
    """Tells the author in the inbox and by mail. Neither names the reporter or the moderator."""
    is_about_post = entry.target_type == TargetType.POST and entry.action in CONTENT_ACTIONS
    send_moderation_notice(
        user_id=recipient.id,
        action=_get_notification_action(entry),
        reason=entry.reason,
        post_id=entry.target_id if is_about_post else None,
    )
    context = {
        "entry": entry,
        "recipient": recipient,
        "target": target,
        "contact_email": settings.CONTACT_EMAIL,
    }
    send_mail_later(
        recipient=recipient.email,
        subject=MAIL_SUBJECTS[entry.action].format(target_type=entry.target_type),
        body=render_to_string("moderation/notice_mail.txt", context),
    )


def _get_notification_action(entry: AuditEntry) -> NotificationAction:
    subject = entry.target_type if entry.action in CONTENT_ACTIONS else "account"
    return NotificationAction(f"{subject}_{OUTCOMES[entry.action]}")
