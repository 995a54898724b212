from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import UserBlockFactory, UserFactory
from chat.services.moderation import hide_message
from chat.tests.factories import create_message, create_thread_request
from circles.models import CircleMember
from circles.tests.factories import CircleFactory
from notifications.models import Notification
from notifications.tasks import delete_old_notifications
from notifications.tests.inbox import (
    INBOX_URL,
    fetch_inbox,
    fetch_unread_count,
    publish_circle_post,
)
from posts.services.moderation import hide_post
from posts.tests.factories import EventFactory, PostFactory

PREFERENCES_URL = "/api/v1/me/notification-preferences"


def create_reply_to(author):
    return create_message(sender=UserFactory(), thread_id=PostFactory(author=author).id)


def assert_inbox_is_empty(user):
    assert (fetch_inbox(user), fetch_unread_count(user)) == ([], 0)


def test_later_block_hides_entry(member):
    UserBlockFactory(blocker=member, blocked=create_reply_to(member).sender)

    assert_inbox_is_empty(member)


def test_later_block_keeps_anonymous_entry(member):
    circle = CircleFactory(members=[member])
    publish_circle_post(circle, anonymous=True)

    UserBlockFactory(blocker=member, blocked=circle.admin)

    assert [entry["actor"] for entry in fetch_inbox(member)] == [None]


def test_hidden_message_hides_entry(member):
    hide_message(message_id=create_reply_to(member).id)

    assert_inbox_is_empty(member)


def test_hidden_post_hides_entry(member):
    hide_post(post_id=publish_circle_post(CircleFactory(members=[member])).id)

    assert_inbox_is_empty(member)


def test_removal_from_circle_hides_entry(member):
    publish_circle_post(CircleFactory(members=[member]))

    CircleMember.objects.filter(user=member).delete()

    assert_inbox_is_empty(member)


def test_declined_request_hides_entry(member, member_client):
    thread = create_thread_request(UserFactory(), member)

    member_client.post(f"/api/v1/threads/{thread.id}/decline")

    assert_inbox_is_empty(member)


def test_expired_post_is_not_quoted(clock, member):
    publish_circle_post(CircleFactory(members=[member]))

    clock.shift(timedelta(days=2))

    assert [(entry["postId"], entry["postTitle"]) for entry in fetch_inbox(member)] == [
        (None, None)
    ]


@pytest.mark.parametrize("round_count", [1, 5])
def test_inbox_query_count_is_fixed(member, member_client, django_assert_num_queries, round_count):
    for _ in range(round_count):
        create_message(sender=UserFactory(), thread_id=EventFactory(author=member).id)
        create_thread_request(UserFactory(), member)
        publish_circle_post(CircleFactory(members=[member]))

    with django_assert_num_queries(2):
        member_client.get(INBOX_URL)


def test_marking_read_leaves_newer_entry_unread(clock, member, member_client):
    create_reply_to(member)
    shown_time = timezone.now()
    clock.shift(timedelta(seconds=1))
    create_reply_to(member)

    member_client.post(f"{INBOX_URL}/read", {"until": shown_time})

    assert [entry["isRead"] for entry in fetch_inbox(member)] == [False, True]


def test_reading_thread_reads_its_entry(member, member_client):
    message = create_reply_to(member)

    member_client.post(f"/api/v1/threads/{message.thread_id}/read", {"sequence": 1})

    assert fetch_unread_count(member) == 0


def test_every_type_is_on_by_default(member_client):
    assert list(member_client.get(PREFERENCES_URL).json().values()) == [True] * 7


def test_switch_stops_only_its_type(member, member_client):
    member_client.patch(PREFERENCES_URL, {"directMessage": False})

    create_thread_request(UserFactory(), member)
    create_reply_to(member)

    assert [entry["type"] for entry in fetch_inbox(member)] == ["reply"]


def test_switch_turns_type_back_on(member_client):
    member_client.patch(PREFERENCES_URL, {"reply": False, "sighting": False})

    preferences = member_client.patch(PREFERENCES_URL, {"reply": True}).json()

    assert (preferences["reply"], preferences["sighting"]) == (True, False)


def test_cleanup_deletes_entries_after_30_days(clock, member):
    create_reply_to(member)
    clock.shift(timedelta(days=30, seconds=1))
    recent_message = create_reply_to(member)

    delete_old_notifications()

    assert Notification.objects.get().message == recent_message
