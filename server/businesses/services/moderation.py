from uuid import UUID

from django.utils import timezone

from businesses.models import Business


def hide_business(*, business_id: UUID) -> None:
    Business.objects.filter(id=business_id, hidden_at=None).update(hidden_at=timezone.now())


def restore_business(*, business_id: UUID) -> None:
    Business.objects.filter(id=business_id).update(hidden_at=None)
