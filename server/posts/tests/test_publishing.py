import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from posts.models import Post
from posts.tests.requests import fetch_nearby_page, get_ids, publish_post


def test_published_balloon_appears_for_another_user(member, member_client, other_client):
    post = publish_post(member_client, text="Any good bakery?", balloonType="question").json()

    [listed] = fetch_nearby_page(other_client)["results"]

    assert (listed["id"], listed["threadId"]) == (post["id"], post["id"])
    assert (listed["text"], listed["balloonType"]) == ("Any good bakery?", "question")
    assert listed["author"]["displayName"] == member.display_name
    assert listed["isOwner"] is False


def test_balloon_type_defaults_to_notice(member_client):
    assert publish_post(member_client).json()["balloonType"] == "notice"


def test_balloon_expires_after_24_hours(member_client, clock):
    assert publish_post(member_client).json()["expiresAt"] == "2027-03-11T12:00:00Z"


def test_guest_cannot_publish(guest_client):
    assert publish_post(guest_client).status_code == 401


def test_suspended_user_cannot_publish(db):
    response = publish_post(create_client(UserFactory(suspended=True)))

    assert response.json()["code"] == "account_suspended"


@pytest.mark.parametrize(
    "text",
    ["\U0001f600" * 500, "<script>alert(1)</script>", "100%s", "it's", "a\nb", "שלום"],
    ids=["emoji", "markup", "percent", "quote", "line_break", "right_to_left"],
)
def test_text_is_returned_as_typed(member_client, text):
    assert publish_post(member_client, text=f" {text}\n").json()["text"] == text


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"text": "\U0001f600" * 501}, {"text": ["max_length"]}),
        ({"text": "   "}, {"text": ["blank"]}),
        ({"text": "a\0"}, {"text": ["null_characters_not_allowed"]}),
        ({"lat": 85.001}, {"lat": ["out_of_range"]}),
        ({"lng": 181}, {"lng": ["max_value"]}),
        ({"kind": "alert"}, {"alertType": ["required"]}),
        ({"kind": "event"}, {"event": ["required"]}),
        ({"alertType": "danger"}, {"alertType": ["not_allowed"]}),
        ({"durationHours": 3}, {"durationHours": ["not_allowed"]}),
    ],
)
def test_invalid_field_is_named(member_client, fields, expected_errors):
    response = publish_post(member_client, **fields)

    assert (response.status_code, response.json()["fields"]) == (400, expected_errors)


def test_null_counts_as_absent_for_fields_of_other_kinds(member_client):
    response = publish_post(member_client, alertType=None, circleId=None, event=None)

    assert response.status_code == 201


def test_account_defaults_apply_when_fields_are_absent(db):
    client = create_client(UserFactory(default_loc_mode="exact", default_anonymous=False))

    post = publish_post(client).json()

    assert (post["locMode"], post["anonymous"]) == ("exact", False)


def test_anonymous_post_defaults_to_approximate_location(db):
    client = create_client(UserFactory(default_loc_mode="exact", default_anonymous=True))

    post = publish_post(client).json()

    assert (post["locMode"], post["anonymous"]) == ("approx", True)


def test_publishing_sends_signals(member_client, record_signal):
    published_ids, changed_ids = record_signal("post_published"), record_signal("post_changed")

    post = publish_post(member_client).json()

    assert published_ids == changed_ids == [post["id"]]


def test_repeated_idempotency_key_returns_first_post(member_client):
    responses = [publish_post(member_client, idempotency_key="draft-1") for _ in range(3)]

    assert [response.json()["id"] for response in responses] == get_ids(Post.objects.get()) * 3


def test_idempotency_keys_of_two_authors_do_not_collide(member_client, other_client):
    publish_post(member_client, idempotency_key="draft-1")
    publish_post(other_client, idempotency_key="draft-1")

    assert Post.objects.count() == 2


def test_overlong_idempotency_key_is_rejected(member_client):
    response = publish_post(member_client, idempotency_key="k" * 129)

    assert response.json()["fields"] == {"Idempotency-Key": ["invalid"]}
