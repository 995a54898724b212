from common.jobs import enqueue_on_commit
from common.tasks import deliver_mail


def send_mail_later(*, recipient: str, subject: str, body: str) -> None:
    """Sends a plain-text mail from a Celery worker, once the current transaction commits."""
    single_line_subject = " ".join(subject.split())
    enqueue_on_commit(deliver_mail, recipient=recipient, subject=single_line_subject, body=body)
