from uuid import uuid4

import pytest
from django.core.management import CommandError, call_command

pytestmark = pytest.mark.django_db


def test_grant_role_makes_moderator(member):
    call_command("grant_role", str(member.id), "moderator")

    member.refresh_from_db()
    assert member.is_moderator


def test_grant_role_rejects_unknown_user():
    with pytest.raises(CommandError, match="No user has the id"):
        call_command("grant_role", str(uuid4()), "moderator")
