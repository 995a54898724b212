from celery import shared_task
from django.core.files.storage import default_storage
from django.core.mail import send_mail

MAX_RETRY_COUNT = 8


@shared_task(autoretry_for=(OSError,), retry_backoff=10, max_retries=MAX_RETRY_COUNT)
def deliver_mail(*, recipient: str, subject: str, body: str) -> None:
    send_mail(subject, body, from_email=None, recipient_list=[recipient])


@shared_task(autoretry_for=(Exception,), retry_backoff=10, max_retries=MAX_RETRY_COUNT)
def delete_files(*, names: list[str]) -> None:
    for name in names:
        default_storage.delete(name)
