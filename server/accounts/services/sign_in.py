import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone
from django.utils.http import urlsafe_base64_encode

from accounts.google import GoogleIdentity, SignInError
from accounts.models import MAX_DISPLAY_NAME_LENGTH, SignInCode, User

SIGN_IN_CODE_LIFETIME = timedelta(seconds=60)
# Any other default, such as the email's local part, would publish what the user did not choose.
FALLBACK_DISPLAY_NAME = "Neighbour"


def compute_s256(value: str) -> str:
    """The PKCE S256 transformation of RFC 7636."""
    return urlsafe_base64_encode(hashlib.sha256(value.encode()).digest())


def upsert_user(identity: GoogleIdentity) -> User:
    """Finds or creates the user. The email follows Google, and the display name is the user's."""
    display_name = identity.given_name.strip()[:MAX_DISPLAY_NAME_LENGTH] or FALLBACK_DISPLAY_NAME
    user, _ = User.objects.update_or_create(
        google_sub=identity.sub,
        defaults={"email": identity.email},
        create_defaults={"email": identity.email, "display_name": display_name},
    )
    return user


def create_sign_in_code(*, user: User, code_challenge: str) -> str:
    code = secrets.token_urlsafe()
    SignInCode.objects.create(
        code_hash=compute_s256(code),
        code_challenge=code_challenge,
        user=user,
        expires_at=timezone.now() + SIGN_IN_CODE_LIFETIME,
    )
    return code


def redeem_sign_in_code(*, code: str, code_verifier: str) -> User:
    matching_codes = SignInCode.objects.filter(
        code_hash=compute_s256(code),
        code_challenge=compute_s256(code_verifier),
        expires_at__gt=timezone.now(),
    )
    sign_in_code = matching_codes.select_related("user").first()
    # Of concurrent requests with one code, only one deletes the row.
    deleted_count, _ = matching_codes.delete()
    if sign_in_code is None or deleted_count == 0:
        raise SignInError(
            "code is unknown, used or expired, or does not match codeVerifier.",
            code="sign_in_expired",
        )
    return sign_in_code.user
