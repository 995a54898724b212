from unittest import mock

import pytest

from accounts.models import User
from accounts.services.deletion import delete_account
from accounts.services.sessions import start_session
from accounts.signals import account_deleting
from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db


def test_access_token_answers_401_after_deletion(member_client):
    member_client.delete("/api/v1/me")

    assert member_client.get("/api/v1/me").status_code == 401


def test_refresh_token_answers_401_after_deletion(member, member_client, guest_client):
    body = {"refreshToken": start_session(user=member).refresh_token}

    member_client.delete("/api/v1/me")

    assert guest_client.post("/api/v1/auth/refresh", body).status_code == 401


def test_suspended_user_can_delete_account():
    assert create_client(UserFactory(suspended=True)).delete("/api/v1/me").status_code == 204


def test_confirmation_mail_shows_name_as_typed(mailoutbox, django_capture_on_commit_callbacks):
    user = UserFactory(display_name="<b>O'Neil</b> שלום")

    with django_capture_on_commit_callbacks(execute=True):
        delete_account(user=user)

    [mail] = mailoutbox
    assert mail.to == [user.email]
    assert user.display_name in mail.body


def test_repeated_deletion_sends_one_mail(member, mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        delete_account(user=member)
        delete_account(user=member)

    assert len(mailoutbox) == 1


def test_failed_deletion_keeps_account(member):
    with (
        mock.patch.object(account_deleting, "send", side_effect=RuntimeError),
        pytest.raises(RuntimeError),
    ):
        delete_account(user=member)

    assert User.objects.filter(id=member.id).exists()
