from django.conf import settings
from django.db import transaction
from django.template.loader import render_to_string

from accounts.models import User
from accounts.signals import access_revoked, account_deleting
from common.files import delete_files_on_commit
from common.mail import send_mail_later


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Erases the account and everything in it. A repeated call does nothing."""
    # The lock also holds back other transactions that insert rows which refer to this user.
    locked_user = User.objects.select_for_update().filter(id=user.id).first()
    if locked_user is None:
        return
    account_deleting.send(sender=User, user=locked_user)
    access_revoked.send(sender=User, user_id=locked_user.id)
    delete_files_on_commit([locked_user.avatar])
    send_mail_later(
        recipient=locked_user.email,
        subject="Your Hereabouts account is deleted",
        body=render_to_string(
            "accounts/account_deleted_mail.txt",
            {"display_name": locked_user.display_name, "contact_email": settings.CONTACT_EMAIL},
        ),
    )
    locked_user.delete()
