from datetime import datetime
from uuid import UUID

from accounts.schemas import UserSummary
from common.schemas import Page, Schema
from moderation.models import ModerationAction, ReportState, TargetType


class Block(Schema):
    """`user` is null for a block through an anonymous post, which hides only that post."""

    id: UUID
    user: UserSummary | None
    created_at: datetime


class BlockPage(Page[Block]):
    pass


class ReportEvidence(Schema):
    """The content at the time of the report."""

    author_name: str
    is_anonymous: bool
    text: str
    photo_urls: list[str]


class Report(Schema):
    """`reporter` and `author` are null once their accounts are deleted."""

    id: UUID
    target_type: TargetType
    target_id: UUID
    reason: str
    state: ReportState
    reporter: UserSummary | None
    author: UserSummary | None
    evidence: ReportEvidence
    created_at: datetime
    resolved_at: datetime | None


class ReportPage(Page[Report]):
    pass


class AuditEntry(Schema):
    id: UUID
    action: ModerationAction
    target_type: TargetType
    target_id: UUID | None
    report_id: UUID | None
    moderator: UserSummary | None
    author: UserSummary | None
    reason: str
    created_at: datetime


class AuditEntryPage(Page[AuditEntry]):
    pass
