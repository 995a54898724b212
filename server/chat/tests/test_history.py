from datetime import timedelta
from uuid import uuid4

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import UserBlockFactory, UserFactory
from chat.models import Message
from chat.services.moderation import hide_message
from chat.tests.factories import create_message
from circles.tests.factories import CircleFactory
from posts.tests.factories import EventFactory, PostBlockFactory, PostFactory


def get_history(client, thread_id, **query):
    return client.get(f"/api/v1/threads/{thread_id}/messages", query)


def get_texts(client, thread_id):
    return [message["text"] for message in get_history(client, thread_id).json()["results"]]


def test_post_without_messages_has_empty_history(guest_client, post):
    assert get_history(guest_client, post.id).json() == {"results": [], "nextCursor": None}


def test_paging_returns_each_message_once_while_new_ones_arrive(clock, guest_client, member, post):
    for index in range(5):
        create_message(sender=member, thread_id=post.id, text=str(index))
    first_page = get_history(guest_client, post.id, limit=3).json()
    create_message(sender=member, thread_id=post.id, text="later")

    last_page = get_history(guest_client, post.id, limit=3, cursor=first_page["nextCursor"]).json()

    texts = [message["text"] for message in first_page["results"] + last_page["results"]]
    assert (texts, last_page["nextCursor"]) == (["4", "3", "2", "1", "0"], None)


@pytest.mark.parametrize("message_count", [1, 20])
def test_history_query_count_is_fixed(
    member_client, post, django_assert_num_queries, message_count
):
    for sender in UserFactory.create_batch(message_count):
        create_message(sender=sender, thread_id=post.id)

    with django_assert_num_queries(4):
        get_history(member_client, post.id)


def test_history_rejects_malformed_cursor(guest_client, post):
    assert get_history(guest_client, post.id, cursor="x").json()["fields"] == {
        "cursor": ["invalid"]
    }


def test_history_omits_hidden_message(member_client, member, post):
    hide_message(message_id=create_message(sender=member, thread_id=post.id).id)

    assert get_texts(member_client, post.id) == []


def test_history_omits_messages_of_blocked_sender(member_client, member, post):
    block = UserBlockFactory(blocker=member)
    create_message(sender=block.blocked, thread_id=post.id, text="Blocked")
    create_message(sender=post.author, thread_id=post.id, text="Visible")

    assert get_texts(member_client, post.id) == ["Visible"]


def test_history_keeps_anonymous_messages_of_blocked_user(member_client, member):
    post = PostFactory(anonymous=True, author=UserBlockFactory(blocker=member).blocked)
    create_message(sender=post.author, thread_id=post.id, text="Visible")

    assert get_texts(member_client, post.id) == ["Visible"]


def test_blocked_anonymous_post_has_no_thread(member_client, member):
    post = PostBlockFactory(blocker=member).post

    assert get_history(member_client, post.id).status_code == 404


def test_circle_thread_is_not_found_for_non_member(member_client):
    circle = CircleFactory()
    post = PostFactory(circle=circle, author=circle.admin)

    assert get_history(member_client, post.id).status_code == 404


def test_unknown_thread_is_not_found(member_client):
    assert get_history(member_client, uuid4()).status_code == 404


def test_expired_thread_stays_readable_for_those_who_wrote(clock, member_client, member, post):
    create_message(sender=member, thread_id=post.id, text="Mine")
    clock.shift(timedelta(days=2))

    assert get_texts(member_client, post.id) == ["Mine"]
    assert member_client.get(f"/api/v1/threads/{post.id}").json()["state"] == "closed"


def test_expired_thread_is_not_found_for_others(clock, member_client, post):
    create_message(sender=post.author, thread_id=post.id)
    clock.shift(timedelta(days=2))

    assert get_history(member_client, post.id).status_code == 404


def test_event_thread_has_event_title(guest_client):
    post = EventFactory(event__title="Jazz night")

    assert guest_client.get(f"/api/v1/threads/{post.id}").json()["postTitle"] == "Jazz night"


def test_only_anonymous_author_writes_anonymously(member_client):
    post = PostFactory(anonymous=True)
    url = f"/api/v1/threads/{post.id}"

    assert create_client(post.author).get(url).json()["writesAnonymously"] is True
    assert member_client.get(url).json()["writesAnonymously"] is False


def test_deleting_post_erases_its_messages(member, post):
    create_message(sender=member, thread_id=post.id)

    create_client(post.author).delete(f"/api/v1/posts/{post.id}")

    assert not Message.objects.exists()


def test_deleting_account_corrects_reply_count(member_client, member, post):
    create_message(sender=post.author, thread_id=post.id)
    create_message(sender=member, thread_id=post.id)
    hide_message(message_id=create_message(sender=member, thread_id=post.id).id)

    member_client.delete("/api/v1/me")

    post.refresh_from_db()
    assert (post.reply_count, Message.objects.count()) == (1, 1)
