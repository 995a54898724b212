"""Normalizes contact details as people type or paste them. Each function returns None to reject."""

import re
from typing import NamedTuple
from urllib.parse import SplitResult, parse_qs, urlsplit

import phonenumbers
from django.core.exceptions import ValidationError
from django.core.validators import URLValidator

from businesses.models import MAX_URL_LENGTH

# Contact apps wrap copied text in direction marks and zero-width characters.
INVISIBLE_CHARACTER_PATTERN = re.compile("[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]")
WHATSAPP_LINK_PATTERN = re.compile(
    r"^(https?://)?(wa\.me/|api\.whatsapp\.com/send/?\?phone=)\+?(?P<digits>\d+).*", re.IGNORECASE
)
SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*://", re.IGNORECASE)

validate_web_url = URLValidator(schemes=["http", "https"])


class SocialNetwork(NamedTuple):
    # The first domain is the canonical one.
    domains: tuple[str, ...]
    handle_pattern: str
    handle_prefix: str = ""
    # First path segments that name a section of the site, not a profile.
    reserved_segments: tuple[str, ...] = ()


FACEBOOK = SocialNetwork(
    domains=("facebook.com", "fb.com", "fb.me"),
    handle_pattern=r"[a-z0-9.-]{1,75}(?<!\.php)",
    reserved_segments=("p", "pages", "people", "share", "groups", "events", "watch", "reel"),
)
INSTAGRAM = SocialNetwork(
    domains=("instagram.com", "instagr.am"),
    handle_pattern=r"[a-z0-9._]{1,30}",
    reserved_segments=("p", "reel", "reels", "stories", "explore", "accounts"),
)
TIKTOK = SocialNetwork(
    domains=("tiktok.com",),
    handle_pattern=r"[a-z0-9._]{2,24}",
    handle_prefix="@",
)

# A Facebook page with no username has only these addresses.
FACEBOOK_PAGE_PATH_PATTERN = re.compile(r"/(p|pages|people|share)(/[\w%-][\w%.-]*){1,4}/?")


def normalize_phone_number(text: str, country_code: str) -> str | None:
    """Returns E.164. `country_code` applies to a number with no international prefix."""
    text = WHATSAPP_LINK_PATTERN.sub(r"+\g<digits>", remove_invisible_characters(text))
    # "00" is not the international prefix of every country, but people use it everywhere.
    for candidate in (text, re.sub("^00", "+", text)):
        try:
            number = phonenumbers.parse(candidate, country_code)
        except phonenumbers.NumberParseException:
            continue
        # E.164 cannot hold an extension.
        if phonenumbers.is_valid_number(number) and not number.extension:
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    return None


def normalize_website(text: str) -> str | None:
    url = parse_web_url(remove_invisible_characters(text))
    return url.geturl() if url else None


def normalize_social_profile(text: str, network: SocialNetwork) -> str | None:
    """Returns the profile's URL, with no tracking parameters, from a handle or a URL."""
    text = remove_invisible_characters(text)
    if "/" not in text:
        return build_profile_url(text, network)
    url = parse_web_url(text)
    if url is None or not is_network_host(url.hostname or "", network):
        return None
    if network is FACEBOOK and (page_url := build_facebook_page_url(url)):
        return page_url
    first_segment = url.path.strip("/").split("/")[0]
    if not first_segment.startswith(network.handle_prefix):
        return None
    return build_profile_url(first_segment, network)


def build_profile_url(handle: str, network: SocialNetwork) -> str | None:
    handle = handle.removeprefix("@").lower()
    if (
        not re.fullmatch(network.handle_pattern, handle)
        or not handle.strip(".")
        or handle in network.reserved_segments
        or is_network_host(handle, network)
    ):
        return None
    return f"https://www.{network.domains[0]}/{network.handle_prefix}{handle}"


def build_facebook_page_url(url: SplitResult) -> str | None:
    page_id = parse_qs(url.query).get("id", [""])[0]
    if url.path == "/profile.php" and re.fullmatch(r"[0-9]{1,20}", page_id):
        return f"https://www.facebook.com/profile.php?id={page_id}"
    page_url = f"https://www.facebook.com{url.path.rstrip('/')}"
    is_page = FACEBOOK_PAGE_PATH_PATTERN.fullmatch(url.path) and len(page_url) <= MAX_URL_LENGTH
    return page_url if is_page else None


def is_network_host(host: str, network: SocialNetwork) -> bool:
    return any(host == domain or host.endswith(f".{domain}") for domain in network.domains)


def parse_web_url(text: str) -> SplitResult | None:
    if not SCHEME_PATTERN.match(text):
        text = f"https://{text}"
    try:
        validate_web_url(text)
    except ValidationError:
        return None
    url = urlsplit(text)
    # User information disguises the host: "https://bank.example@other.example".
    if "@" in url.netloc or len(text) > MAX_URL_LENGTH:
        return None
    return url._replace(netloc=url.netloc.lower())


def remove_invisible_characters(text: str) -> str:
    return INVISIBLE_CHARACTER_PATTERN.sub("", text).strip()
