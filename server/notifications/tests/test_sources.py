from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.models import User
from accounts.tests.clients import create_client
from accounts.tests.factories import UserBlockFactory, UserFactory
from chat.tests.factories import create_message, create_thread_request
from chat.tests.sockets import run_sync
from circles.models import CircleMember
from circles.tests.factories import CircleFactory
from notifications.models import Notification, NotificationAction
from notifications.services import send_moderation_notice
from notifications.tests.inbox import fetch_inbox, fetch_types, publish_circle_post
from posts.models import Post, Rsvp
from posts.signals import post_published
from posts.tests.factories import AlertFactory, EventFactory, PostFactory
from posts.tests.requests import CENTER, cast_vote, get_post_url

pytestmark = pytest.mark.django_db


def test_reply_notifies_post_author(member):
    post = PostFactory(text="Question")

    create_message(sender=member, thread_id=post.id, text="Answer")

    [entry] = fetch_inbox(post.author)
    assert (entry["type"], entry["threadId"]) == ("reply", str(post.id))
    assert (entry["postTitle"], entry["messageText"]) == ("Question", "Answer")
    assert entry["actor"]["displayName"] == member.display_name


def test_reply_notifies_earlier_writer_but_not_sender(member):
    post, sender = PostFactory(), UserFactory()
    create_message(sender=member, thread_id=post.id)

    create_message(sender=sender, thread_id=post.id)

    assert (fetch_types(member), fetch_types(sender)) == (["reply"], [])


def test_thread_keeps_one_entry_with_newest_message(member):
    post = PostFactory()

    create_message(sender=member, thread_id=post.id, text="First")
    create_message(sender=member, thread_id=post.id, text="Second")

    assert [entry["messageText"] for entry in fetch_inbox(post.author)] == ["Second"]


def test_blocked_sender_does_not_replace_entry(member):
    post = PostFactory()
    create_message(sender=member, thread_id=post.id, text="Visible")

    create_message(sender=UserBlockFactory(blocker=post.author).blocked, thread_id=post.id)

    assert [entry["messageText"] for entry in fetch_inbox(post.author)] == ["Visible"]


def test_direct_message_notifies_recipient(member):
    create_thread_request(UserFactory(), member)

    assert fetch_types(member) == ["direct_message"]


def test_sighting_notifies_author_without_naming_voter(member_client):
    alert = AlertFactory(alert_type="lost_pet")

    cast_vote(member_client, alert.id, "seen", **CENTER)

    assert [(entry["type"], entry["actor"]) for entry in fetch_inbox(alert.author)] == [
        ("sighting", None)
    ]


def test_alert_resolved_by_votes_notifies_author(member):
    alert = AlertFactory()

    for voter in UserFactory.create_batch(3):
        cast_vote(create_client(voter), alert.id, "gone")

    assert fetch_types(alert.author) == ["alert_resolved"]


def test_alert_resolved_by_author_notifies_only_witnesses(member, member_client):
    alert = AlertFactory()
    cast_vote(member_client, alert.id, "seen")

    create_client(alert.author).post(get_post_url(alert.id, "resolve"))

    assert (fetch_types(member), fetch_types(alert.author)) == (["alert_resolved"], [])


def test_new_event_time_notifies_attendee(member):
    post = EventFactory()
    Rsvp.objects.create(post=post, user=member, state="interested")
    changes = {"event": {"startsAt": post.event.starts_at - timedelta(hours=1)}}

    create_client(post.author).patch(get_post_url(post.id), changes)

    assert [entry["action"] for entry in fetch_inbox(member)] == ["event_rescheduled"]


def test_cancellation_outlives_deleted_event(member):
    post = EventFactory()
    Rsvp.objects.create(post=post, user=member, state="going")

    create_client(post.author).delete(get_post_url(post.id))

    [entry] = fetch_inbox(member)
    assert (entry["action"], entry["postId"]) == ("event_cancelled", None)
    assert entry["eventStartsAt"] is not None


def test_circle_post_notifies_other_members(member):
    circle = CircleFactory(members=[member], name="Weaver Street")

    publish_circle_post(circle)

    assert [entry["circleName"] for entry in fetch_inbox(member)] == ["Weaver Street"]
    assert fetch_types(circle.admin) == []


def test_circle_post_to_1000_members_takes_fixed_queries():
    circle = CircleFactory()
    users = User.objects.bulk_create(UserFactory.build_batch(999))
    CircleMember.objects.bulk_create(CircleMember(circle=circle, user=user) for user in users)
    post = PostFactory(circle=circle, author=circle.admin)

    with CaptureQueriesContext(connection) as queries:
        post_published.send(Post, post=post)

    assert (len(queries), Notification.objects.count()) == (5, 999)


def test_moderation_notice_carries_reason(member):
    send_moderation_notice(user_id=member.id, action=NotificationAction.POST_HIDDEN, reason="Spam")

    [entry] = fetch_inbox(member)
    assert (entry["type"], entry["action"], entry["reason"]) == (
        "moderation",
        "post_hidden",
        "Spam",
    )


@pytest.mark.django_db(transaction=True)
async def test_frame_is_sent_once_while_entry_stays_unread(connect_socket, member):
    post = await run_sync(PostFactory)
    socket = await connect_socket(post.author)

    await run_sync(create_message, sender=member, thread_id=post.id)
    await run_sync(create_message, sender=member, thread_id=post.id)

    assert await socket.drain() == [{"type": "notification:new"}]
