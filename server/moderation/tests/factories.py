from accounts.tests.factories import UserFactory
from moderation.models import Report
from moderation.services.reports import create_report


def file_report(content, *, reporter=None, reason="spam"):
    """Reports a post, message, user or business, without an access check."""
    reporter = reporter or UserFactory()
    create_report(reporter=reporter, content=content, reason=reason)
    return Report.objects.get(reporter=reporter, target_id=content.id)
