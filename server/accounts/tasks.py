from celery import shared_task
from django.utils import timezone

from accounts.models import DeviceSession, SignInCode


@shared_task
def delete_expired_credentials() -> None:
    DeviceSession.objects.filter(expires_at__lte=timezone.now()).delete()
    SignInCode.objects.filter(expires_at__lte=timezone.now()).delete()
