import re
import unicodedata

from circles.models import INVITE_CODE_LENGTH

# Omits the look-alikes 0, 1, I, L and O.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_PATTERN = re.compile(f"[{INVITE_CODE_ALPHABET}]{{{INVITE_CODE_LENGTH}}}")
# Whitespace, zero-width characters, and the dashes that keyboards substitute for a hyphen.
SEPARATOR_PATTERN = re.compile(r"[\s\-\u200b-\u2015\u2212\ufeff]")


def normalize_invite_code(typed_code: str) -> str:
    return SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", typed_code)).upper()
