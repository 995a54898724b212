"""The test logins. Any other name works too, and gets an account of its own."""

from dataclasses import dataclass

from django.utils.text import slugify

from accounts.google import GoogleIdentity
from accounts.models import Role, User
from accounts.services.profile import update_profile
from accounts.services.sign_in import upsert_user


@dataclass(frozen=True)
class Login:
    name: str
    role: Role = Role.MEMBER

    @property
    def identity(self) -> GoogleIdentity:
        slug = slugify(self.name, allow_unicode=True) or self.name.encode().hex()
        return GoogleIdentity(sub=f"test-{slug}", email=f"{slug}@example.com", given_name=self.name)


TEST_LOGINS = (
    Login("Maya"),
    Login("Lena"),
    Login("Jonas"),
    Login("Priya"),
    Login("Tom"),
    Login("Sofia"),
    Login("Omar"),
    Login("Grace"),
    Login("Morgan", Role.MODERATOR),
)


def get_login(name: str) -> Login:
    other_login = Login(name.strip())
    sub = other_login.identity.sub
    return next((login for login in TEST_LOGINS if login.identity.sub == sub), other_login)


def get_or_create_test_user(name: str) -> User:
    login = get_login(name)
    user = upsert_user(login.identity)
    if login.role == Role.MODERATOR:
        update_profile(user=user, changes={"role": login.role})
    return user
