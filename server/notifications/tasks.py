from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from notifications.models import Notification

NOTIFICATION_RETENTION_DAYS = 30


@shared_task
def delete_old_notifications() -> None:
    oldest_time = timezone.now() - timedelta(days=NOTIFICATION_RETENTION_DAYS)
    Notification.objects.filter(created_at__lt=oldest_time).delete()
