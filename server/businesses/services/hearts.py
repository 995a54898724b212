from django.db import transaction
from django.db.models import F

from accounts.models import User
from businesses.models import Business, BusinessHeart


@transaction.atomic
def add_heart(*, user: User, business: Business) -> None:
    _, is_created = BusinessHeart.objects.get_or_create(business=business, user=user)
    adjust_hearts_count(business, 1 if is_created else 0)


@transaction.atomic
def remove_heart(*, user: User, business: Business) -> None:
    deleted_count, _ = BusinessHeart.objects.filter(business=business, user=user).delete()
    adjust_hearts_count(business, -deleted_count)


def remove_user_hearts(*, user: User) -> None:
    hearts = BusinessHeart.objects.filter(user=user)
    business_ids = list(hearts.select_for_update().values_list("business_id", flat=True))
    Business.objects.filter(id__in=business_ids).update(hearts_count=F("hearts_count") - 1)
    hearts.delete()


def adjust_hearts_count(business: Business, difference: int) -> None:
    Business.objects.filter(id=business.id).update(hearts_count=F("hearts_count") + difference)
    business.refresh_from_db(fields=["hearts_count"])
