"""No production URL calls this module, because the server verifies no store receipts."""

from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from businesses.models import Business


@transaction.atomic
def extend_pro(*, business: Business, duration: timedelta) -> None:
    """Adds `duration` to the remaining Pro time, or to the present if none remains."""
    business.refresh_from_db(from_queryset=Business.objects.select_for_update(no_key=True))
    now = timezone.now()
    business.pro_until = max(business.pro_until or now, now) + duration
    business.save(update_fields=["pro_until"])
