from uuid import UUID

from django.utils import timezone

from businesses.models import Business
from businesses.signals import business_visibility_changed


def hide_business(*, business_id: UUID) -> None:
    Business.objects.filter(id=business_id, hidden_at=None).update(hidden_at=timezone.now())
    business_visibility_changed.send(Business, business_id=business_id)


def restore_business(*, business_id: UUID) -> None:
    Business.objects.filter(id=business_id).update(hidden_at=None)
    business_visibility_changed.send(Business, business_id=business_id)
