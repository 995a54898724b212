import re
import unicodedata

from django.conf import settings

from accounts.models import User
from circles.models import INVITE_CODE_LENGTH
from common.throttling import SECONDS_PER_MINUTE, enforce_rate_limit

# Omits the look-alikes 0, 1, I, L and O.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_PATTERN = re.compile(f"[{INVITE_CODE_ALPHABET}]{{{INVITE_CODE_LENGTH}}}")
# Whitespace, zero-width characters, and the dashes that keyboards substitute for a hyphen.
SEPARATOR_PATTERN = re.compile(r"[\s\-\u200b-\u2015\u2212\ufeff]")


def normalize_invite_code(typed_code: str) -> str:
    return SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", typed_code)).upper()


def throttle_invite_code_attempt(user: User) -> None:
    """Creating a circle and replacing a code count too: a conflict reveals a code in use."""
    enforce_rate_limit(
        scope="circle-join",
        user_id=user.id,
        limit=settings.CIRCLE_JOINS_PER_MINUTE,
        window_seconds=SECONDS_PER_MINUTE,
    )
