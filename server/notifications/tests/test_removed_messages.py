"""A thread has one entry, which has to outlive its newest message."""

import pytest

from accounts.services.deletion import delete_account
from accounts.tests.clients import create_client
from accounts.tests.factories import UserBlockFactory, UserFactory
from chat.services.messages import mark_thread_read
from chat.services.moderation import hide_message
from chat.tests.factories import create_message
from notifications.tests.inbox import fetch_inbox, fetch_unread_count
from posts.tests.factories import PostFactory


def hide_reply(message, recipient):
    hide_message(message_id=message.id)


def block_sender(message, recipient):
    create_client(recipient).post(f"/api/v1/users/{message.sender_id}/block")


def delete_sender(message, recipient):
    delete_account(user=message.sender)


for_each_removal = pytest.mark.parametrize(
    "remove_reply", [hide_reply, block_sender, delete_sender]
)


@pytest.fixture
def post(member):
    return PostFactory(author=member)


def create_reply(post, text):
    return create_message(sender=UserFactory(), thread_id=post.id, text=text)


def fetch_texts(user):
    return [entry["messageText"] for entry in fetch_inbox(user)]


@for_each_removal
def test_entry_falls_back_to_earlier_unread_reply(member, post, remove_reply):
    create_reply(post, "I found your dog")

    remove_reply(create_reply(post, "Spam"), member)

    assert (fetch_texts(member), fetch_unread_count(member)) == (["I found your dog"], 1)


@for_each_removal
def test_entry_does_not_fall_back_to_read_reply(member, post, remove_reply):
    read_reply = create_reply(post, "I found your dog")
    mark_thread_read(user=member, thread_id=post.id, sequence=read_reply.sequence)

    remove_reply(create_reply(post, "Spam"), member)

    assert fetch_unread_count(member) == 0


def test_fallback_skips_reply_of_blocked_sender(member, post):
    create_reply(post, "I found your dog")
    UserBlockFactory(blocker=member, blocked=create_reply(post, "Insult").sender)

    hide_reply(create_reply(post, "Spam"), member)

    assert fetch_texts(member) == ["I found your dog"]


def test_block_leaves_entry_of_other_recipient(member, post):
    earlier_writer = create_reply(post, "Where was she last?").sender
    create_reply(post, "I found your dog")

    block_sender(create_reply(post, "Spam"), member)

    assert fetch_texts(earlier_writer) == ["Spam"]


def test_block_leaves_entry_for_anonymous_reply_of_blocked_user(member):
    post = PostFactory(anonymous=True)
    create_message(sender=member, thread_id=post.id)
    create_reply(post, "Named reply")
    anonymous_reply = create_message(sender=post.author, thread_id=post.id, text="Anonymous reply")

    block_sender(anonymous_reply, member)

    assert fetch_texts(member) == ["Anonymous reply"]
