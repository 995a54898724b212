from accounts.models import User
from moderation.admin.decision_page import DecisionAdmin
from moderation.models import CONTENT_ACTIONS, AuditEntry, TargetType
from moderation.services.decisions import moderate_target


class AuditEntryAdmin(DecisionAdmin[AuditEntry]):
    list_display = ("created_at", "action", "target_type", "author", "moderator", "reason")
    list_filter = ("action", "target_type")
    list_select_related = ("author", "moderator")
    ordering = ("-created_at", "-id")
    sortable_by = ("created_at",)
    page_template = "moderation/audit_entry.html"

    def apply_decision(self, moderator: User, record: AuditEntry, action: str, reason: str) -> None:
        # The author's account outlives content that the author has deleted.
        is_about_content = action in CONTENT_ACTIONS
        moderate_target(
            moderator=moderator,
            target_type=record.target_type if is_about_content else TargetType.USER,
            target_id=record.target_id if is_about_content else record.author_id,
            action=action,
            reason=reason,
        )
