from typing import Any

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deleting
from circles.services.administration import release_administered_circles


@receiver(account_deleting)
def release_circles_of_deleted_account(user: User, **kwargs: Any) -> None:
    release_administered_circles(user=user)
