from typing import Any

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deleting
from chat.models import Message
from chat.signals import message_reported
from moderation.models import AuditEntry, Report
from moderation.serializers import CreateReportSerializer
from moderation.services.reports import create_report


@receiver(message_reported)
def store_message_report(message: Message, reporter: User, reason: str, **kwargs: Any) -> None:
    values = CreateReportSerializer.parse({"reason": reason})
    create_report(reporter=reporter, content=message, **values)


@receiver(account_deleting)
def erase_account_from_records(user: User, **kwargs: Any) -> None:
    """Reports about the user's content keep their evidence until its retention ends."""
    AuditEntry.objects.filter(author=user).update(target_id=None, reason="")
    Report.objects.filter(reporter=user).update(reason="")
