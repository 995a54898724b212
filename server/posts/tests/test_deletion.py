from datetime import timedelta

import pytest

from accounts.services.deletion import delete_account
from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from businesses.tests.factories import BusinessFactory
from circles.tests.factories import CircleFactory
from posts.models import EventInfo, Photo, Post
from posts.tests.factories import AlertFactory, EventFactory, PhotoFactory, PostFactory
from posts.tests.requests import cast_vote, fetch_post, get_ids, get_post_url


def test_deleted_post_is_gone_for_its_owner_too(member, member_client):
    post = PostFactory(author=member)

    assert member_client.delete(get_post_url(post.id)).status_code == 204
    assert member_client.get(get_post_url(post.id)).status_code == 404


def test_other_user_cannot_delete(other_client):
    assert other_client.delete(get_post_url(PostFactory().id)).status_code == 403


def test_deletion_erases_text_and_every_form_of_exact_point(member, member_client):
    post = PostFactory(author=member, loc_mode="exact")

    member_client.delete(get_post_url(post.id))

    post.refresh_from_db()
    assert (post.text, post.point, post.display_point, post.display_lat) == ("", None, None, None)


def test_deletion_erases_event_details_photos_and_files(
    member, member_client, list_stored_files, django_capture_on_commit_callbacks
):
    post = PhotoFactory(post=EventFactory(author=member)).post

    with django_capture_on_commit_callbacks(execute=True):
        member_client.delete(get_post_url(post.id))

    assert (EventInfo.objects.count(), Photo.objects.count(), list_stored_files()) == (0, 0, [])


def test_deletion_sends_signals(member, member_client, record_signal):
    post = PostFactory(author=member)
    deleted_ids, changed_ids = record_signal("post_deleted"), record_signal("post_changed")

    member_client.delete(get_post_url(post.id))

    assert deleted_ids == changed_ids == get_ids(post)


def test_former_member_can_delete_own_circle_post(member, member_client):
    post = PostFactory(author=member, circle=CircleFactory())

    assert member_client.delete(get_post_url(post.id)).status_code == 204


def test_circle_deletion_erases_its_posts_and_files(
    member, member_client, list_stored_files, django_capture_on_commit_callbacks
):
    circle = CircleFactory(admin=member)
    PhotoFactory(post=PostFactory(circle=circle, expired=True))
    PhotoFactory(post=PostFactory(circle=circle, loc_mode="approx"))

    with django_capture_on_commit_callbacks(execute=True):
        member_client.delete(f"/api/v1/circles/{circle.id}")

    remaining = Post.objects.values_list("status", "text", "point", "display_point")
    assert list(remaining) == [("deleted", "", None, None)]
    assert list_stored_files() == []


def test_account_deletion_removes_posts_and_files(
    member, business, list_stored_files, django_capture_on_commit_callbacks
):
    PhotoFactory(post=EventFactory(business=business))
    PhotoFactory(post=PostFactory(author=member, anonymous=True, expired=True))

    with django_capture_on_commit_callbacks(execute=True):
        delete_account(user=member)

    assert (Post.objects.count(), list_stored_files()) == (0, [])


def test_account_deletion_signals_change_for_live_posts_only(member, record_signal):
    live_post = PostFactory(author=member)
    PostFactory(author=member, scheduled=True)
    changed_ids = record_signal("post_changed")

    delete_account(user=member)

    assert changed_ids == get_ids(live_post)


def test_account_deletion_corrects_heart_counts(member, member_client, other_client):
    posts = PostFactory.create_batch(2, business=BusinessFactory())
    for post in posts:
        member_client.post(get_post_url(post.id, "heart"))
    other_client.post(get_post_url(posts[0].id, "heart"))

    delete_account(user=member)

    assert [fetch_post(other_client, post.id)["heartsCount"] for post in posts] == [1, 0]
    assert Post.objects.first().business.hearts_count == 1


@pytest.mark.parametrize("vote", ["seen", "gone"])
def test_account_deletion_corrects_vote_counts(member, member_client, other_client, clock, vote):
    alert = AlertFactory()
    expected_alert = cast_vote(other_client, alert.id, "seen").json()["alert"]
    clock.shift(timedelta(minutes=5))
    cast_vote(member_client, alert.id, vote)

    delete_account(user=member)

    assert fetch_post(other_client, alert.id)["alert"] == expected_alert


@pytest.mark.parametrize("state", ["interested", "going"])
def test_account_deletion_corrects_rsvp_counts(member, member_client, other_client, state):
    post = EventFactory()
    url = get_post_url(post.id, "rsvp")
    expected_event = other_client.post(url, {"state": "going"}).json()["event"]
    member_client.post(url, {"state": state})

    delete_account(user=member)

    assert fetch_post(other_client, post.id)["event"] == expected_event


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(1, "resolved"), (13, "expired")])
def test_deleting_voter_who_held_tie_resolves_alert_only_while_active(
    member, member_client, clock, elapsed_hours, expected_status
):
    alert = AlertFactory()
    cast_vote(member_client, alert.id, "seen")
    for vote in ("seen", "seen", "gone", "gone", "gone"):
        cast_vote(create_client(UserFactory()), alert.id, vote)
    clock.shift(timedelta(hours=elapsed_hours))

    delete_account(user=member)

    assert fetch_post(create_client(alert.author), alert.id)["status"] == expected_status
