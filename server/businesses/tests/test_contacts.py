import pytest

from businesses.contacts import (
    FACEBOOK,
    INSTAGRAM,
    TIKTOK,
    normalize_phone_number,
    normalize_social_profile,
    normalize_website,
)


@pytest.mark.parametrize(
    ("country_code", "text", "expected"),
    [
        ("ID", "0812-3456-7890", "+6281234567890"),
        ("ID", "62 812 3456 7890", "+6281234567890"),
        ("FR", "0033 6 12 34 56 78", "+33612345678"),
        ("US", "0033 6 12 34 56 78", "+33612345678"),
        ("IT", "06 1234 5678", "+390612345678"),
        ("ES", "+44 (0)20 7946 0958", "+442079460958"),
        ("ES", "\u202a+34\u00a0612\u00a034\u00a056\u00a078\u202c", "+34612345678"),
        ("EG", "٠١٠٠١٢٣٤٥٦٧", "+201001234567"),
        ("ES", "https://wa.me/6281234567890?text=Hi", "+6281234567890"),
        ("ID", "123", None),
        ("ES", "call us", None),
        ("US", "202 555 0143 ext. 12", None),
    ],
)
def test_normalize_phone_number(country_code, text, expected):
    assert normalize_phone_number(text, country_code) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("bakery.example", "https://bakery.example"),
        ("Www.Bakery.example/Menu?day=1", "https://www.bakery.example/Menu?day=1"),
        ("HTTP://bakery.example:8080", "http://bakery.example:8080"),
        ("bäckerei.example", "https://bäckerei.example"),
        ("javascript:alert(1)", None),
        ("ftp://bakery.example", None),
        ("hello@bakery.example", None),
        ("https://bank.example@bakery.example", None),
        ("our bakery", None),
        ("https://[bakery", None),
        ("bakery.example/" + "a" * 300, None),
    ],
)
def test_normalize_website(text, expected):
    assert normalize_website(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "corner.bakery",
        "@Corner.Bakery",
        "instagram.com/corner.bakery",
        "https://www.instagram.com/corner.bakery/?igsh=abc123",
    ],
)
def test_instagram_handle_and_url_give_one_profile(text):
    assert normalize_social_profile(text, INSTAGRAM) == "https://www.instagram.com/corner.bakery"


@pytest.mark.parametrize("text", ["bakery", "@bakery", "https://www.tiktok.com/@bakery?lang=en"])
def test_tiktok_handle_and_url_give_one_profile(text):
    assert normalize_social_profile(text, TIKTOK) == "https://www.tiktok.com/@bakery"


@pytest.mark.parametrize(
    ("text", "expected_path"),
    [
        ("CornerBakery", "cornerbakery"),
        ("https://m.facebook.com/cornerbakery/about", "cornerbakery"),
        ("fb.me/cornerbakery", "cornerbakery"),
        ("facebook.com/profile.php?id=1000123&ref=share", "profile.php?id=1000123"),
        ("facebook.com/people/Corner-Bakery/1000123/", "people/Corner-Bakery/1000123"),
        ("https://www.facebook.com/share/1AbC/?mibextid=x", "share/1AbC"),
    ],
)
def test_facebook_accepts_each_form_of_page_address(text, expected_path):
    assert normalize_social_profile(text, FACEBOOK) == f"https://www.facebook.com/{expected_path}"


@pytest.mark.parametrize(
    ("network", "text"),
    [
        (INSTAGRAM, "corner bakery"),
        (INSTAGRAM, "instagram.com"),
        (INSTAGRAM, "https://instagram.com/"),
        (INSTAGRAM, "https://instagram.com/p/Cxyz"),
        (INSTAGRAM, "https://instagram.com.other.example/bakery"),
        (INSTAGRAM, "https://facebook.com/bakery"),
        (FACEBOOK, "https://l.facebook.com/l.php?u=https://other.example"),
        (TIKTOK, "https://vm.tiktok.com/ZMabc/"),
    ],
)
def test_social_profile_rejects_anything_but_a_profile(network, text):
    assert normalize_social_profile(text, network) is None
