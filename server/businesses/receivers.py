from typing import Any

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deleting
from businesses.models import Business
from businesses.services.hearts import remove_user_hearts
from common.files import delete_files_on_commit


@receiver(account_deleting)
def erase_business_data(user: User, **kwargs: Any) -> None:
    """The business row itself cascades from `user`, after other apps have erased its posts."""
    remove_user_hearts(user=user)
    delete_files_on_commit(Business.objects.filter(owner=user).values_list("logo", flat=True))
