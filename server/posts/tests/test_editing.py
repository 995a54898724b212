from datetime import timedelta

import pytest
from django.utils import timezone

from posts.tests.factories import PhotoFactory, PostFactory
from posts.tests.requests import fetch_list_ids, get_ids, get_post_url

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def post(member, clock):
    return PostFactory(author=member, text="Before")


def test_edit_changes_text_and_marks_post_edited(member_client, post):
    edited = member_client.patch(get_post_url(post.id), {"text": "After"}).json()

    assert (edited["text"], edited["editedAt"]) == ("After", "2027-03-10T12:00:00Z")


def test_edit_does_not_extend_balloon(member_client, post, clock):
    clock.shift(timedelta(hours=5))

    edited = member_client.patch(get_post_url(post.id), {"text": "After"}).json()

    assert edited["expiresAt"] == "2027-03-11T12:00:00Z"


def test_unchanged_text_is_not_an_edit(member_client, post):
    assert member_client.patch(get_post_url(post.id), {"text": "Before"}).json()["editedAt"] is None


def test_edit_signals_change(member_client, post, record_signal):
    changed_ids = record_signal("post_changed")

    member_client.patch(get_post_url(post.id), {"text": "After"})

    assert changed_ids == get_ids(post)


def test_edit_changes_cover(member_client, post):
    _, second = PhotoFactory.create_batch(2, post=post)

    edited = member_client.patch(get_post_url(post.id), {"coverPhotoId": second.id}).json()

    assert edited["coverPhotoId"] == str(second.id)


def test_photo_of_another_post_cannot_be_cover(member_client, post):
    response = member_client.patch(get_post_url(post.id), {"coverPhotoId": PhotoFactory().id})

    assert response.json()["fields"] == {"coverPhotoId": ["invalid"]}


def test_event_details_are_rejected_for_balloon(member_client, post):
    response = member_client.patch(get_post_url(post.id), {"event": {"title": "Fair"}})

    assert response.json()["code"] == "wrong_post_kind"


def test_other_user_cannot_edit(other_client, post):
    assert other_client.patch(get_post_url(post.id), {"text": "After"}).status_code == 403


@pytest.mark.parametrize("fields", [{"expired": True}, {"status": "hidden"}])
def test_expired_or_hidden_post_cannot_be_edited(member, member_client, fields):
    post = PostFactory(author=member, **fields)

    response = member_client.patch(get_post_url(post.id), {"text": "After"})

    assert (response.status_code, response.json()["code"]) == (409, "post_not_editable")


def test_own_list_holds_every_status_but_deleted(member, member_client):
    PostFactory()
    PostFactory(author=member, scheduled=True)
    PostFactory(author=member)
    PostFactory(author=member, status="hidden", publish_at=timezone.now() - timedelta(hours=1))
    PostFactory(author=member, expired=True)
    PostFactory(author=member, status="deleted")

    posts = member_client.get("/api/v1/me/posts").json()["results"]

    assert [post["status"] for post in posts] == ["scheduled", "active", "hidden", "expired"]


def test_own_list_continues_at_cursor(member, member_client):
    older, _ = PostFactory(author=member, expired=True), PostFactory(author=member)

    cursor = member_client.get("/api/v1/me/posts", {"limit": 1}).json()["nextCursor"]

    assert fetch_list_ids(member_client, "me/posts", cursor=cursor) == get_ids(older)
