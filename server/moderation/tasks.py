from celery import shared_task

from moderation.services.reports import delete_reports_past_retention


@shared_task
def delete_expired_reports() -> None:
    delete_reports_past_retention()
