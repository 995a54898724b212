"""Each text field that users fill in returns its text as typed, and refuses U+0000."""

import pytest

from businesses.tests.factories import BusinessFactory
from circles.tests.factories import CircleFactory
from posts.tests.factories import EventFactory, PostFactory
from posts.tests.requests import get_post_url, publish_event, publish_post, upload_photo

TYPED_TEXT = "<script>alert('100%')</script>\nمرحبا"


def send_post_field(client, user, values):
    return publish_post(client, **values)


def send_edited_post_field(client, user, values):
    return client.patch(get_post_url(PostFactory(author=user).id), values)


def send_event_field(client, user, values):
    return publish_event(client, event=values)


def send_edited_event_field(client, user, values):
    return client.patch(get_post_url(EventFactory(author=user).id), {"event": values})


def send_photo_field(client, user, values):
    return upload_photo(client, PostFactory(author=user).id, **values)


def send_account_field(client, user, values):
    return client.patch("/api/v1/me", values)


def send_business_field(client, user, values):
    return client.patch(f"/api/v1/businesses/{BusinessFactory(owner=user, pro=True).id}", values)


def send_circle_field(client, user, values):
    return client.patch(f"/api/v1/circles/{CircleFactory(admin=user).id}", values)


for_each_field = pytest.mark.parametrize(
    ("send_field", "field_name"),
    [
        (send_post_field, "text"),
        (send_edited_post_field, "text"),
        (send_event_field, "title"),
        (send_event_field, "cost"),
        (send_edited_event_field, "title"),
        (send_photo_field, "altText"),
        (send_account_field, "displayName"),
        (send_business_field, "name"),
        (send_business_field, "address"),
        (send_business_field, "differentiator"),
        (send_circle_field, "name"),
    ],
)


@for_each_field
def test_text_is_returned_as_typed(member, member_client, send_field, field_name):
    body = send_field(member_client, member, {field_name: TYPED_TEXT}).json()

    assert (body.get("event") or body)[field_name] == TYPED_TEXT


@for_each_field
def test_null_character_is_field_error(member, member_client, send_field, field_name):
    response = send_field(member_client, member, {field_name: "a\x00b"})

    assert response.status_code == 400
    assert [path.removeprefix("event.") for path in response.json()["fields"]] == [field_name]
