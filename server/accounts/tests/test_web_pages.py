import pytest
from django.test import Client

from accounts.models import User
from accounts.tests.factories import UserFactory
from accounts.tests.google_mock import IDENTITY, complete_consent

pytestmark = pytest.mark.django_db


def sign_in(client, next_path):
    return complete_consent(client, client.get("/account/sign-in", {"next": next_path}))


def create_google_user(**fields):
    return UserFactory(google_sub=IDENTITY.sub, **fields)


def test_moderator_reaches_admin_through_google(client):
    create_google_user(moderator=True)

    response = sign_in(client, "/admin/")

    assert client.get(response["Location"]).status_code == 200


@pytest.mark.parametrize("fields", [{}, {"moderator": True, "suspended": True}])
def test_admin_refuses_other_users(client, fields):
    create_google_user(**fields)
    sign_in(client, "/admin/")

    assert "is not a moderator" in client.get("/admin/", follow=True).text


def test_admin_offers_google_instead_of_password(client):
    page = client.get("/admin/", follow=True).text

    assert "Continue with Google" in page
    assert "password" not in page


def test_web_sign_in_creates_no_account(client):
    response = sign_in(client, "/account/delete")

    assert "has no Hereabouts account" in client.get(response["Location"]).text
    assert not User.objects.exists()


def test_callback_in_other_browser_is_refused(client):
    create_google_user()

    response = complete_consent(Client(), client.get("/account/sign-in"))

    assert "error=sign_in_expired" in response["Location"]


def test_next_path_on_other_host_is_ignored(client):
    create_google_user()

    assert sign_in(client, "//other.example/")["Location"] == "/account/delete"


def test_web_session_does_not_authenticate_api(client, member):
    client.force_login(member)

    assert client.get("/api/v1/me").status_code == 401


def test_deletion_page_deletes_confirmed_account(client):
    user = create_google_user()
    sign_in(client, "/account/delete")

    response = client.post("/account/delete", {"confirmed_user_id": user.id}, follow=True)

    assert "Your account is deleted" in response.text
    assert not User.objects.exists()


def test_deletion_page_needs_confirmation(client, member):
    client.force_login(member)

    client.post("/account/delete")

    assert User.objects.exists()


def test_deletion_page_needs_sign_in(client, member):
    client.post("/account/delete", {"confirmed_user_id": member.id})

    assert User.objects.exists()


def test_deletion_page_needs_csrf_token(member):
    client = Client(enforce_csrf_checks=True)
    client.force_login(member)

    assert client.post("/account/delete", {"confirmed_user_id": member.id}).status_code == 403


def test_deletion_page_escapes_name(client):
    client.force_login(UserFactory(display_name="<script>"))

    assert "&lt;script&gt;" in client.get("/account/delete").text
