from datetime import datetime
from typing import Self
from uuid import UUID

import msgspec

from accounts.models import User
from accounts.schemas import UserSummary, build_avatar_url
from chat.models import Message, Thread, ThreadKind
from chat.selectors.access import ThreadState, get_request_state, get_thread_state
from chat.selectors.direct import ListedThread
from common.schemas import Page, Schema
from posts.choices import PostKind
from posts.models import Post


class MessageRecord(msgspec.Struct, frozen=True, kw_only=True):
    """A message before it is rendered for a viewer. It names the sender, so no client gets it."""

    id: UUID
    thread_id: UUID
    sequence: int
    client_message_id: str
    text: str
    created_at: datetime
    anonymous: bool
    is_post_author: bool
    sender_id: UUID
    sender_name: str
    sender_avatar: str

    @classmethod
    def from_message(cls, message: Message) -> Self:
        post = message.thread.post
        return cls(
            id=message.id,
            thread_id=message.thread_id,
            sequence=message.sequence,
            client_message_id=message.client_message_id,
            text=message.text,
            created_at=message.created_at,
            anonymous=message.anonymous,
            is_post_author=post is not None and post.author_id == message.sender_id,
            sender_id=message.sender_id,
            sender_name=message.sender.display_name,
            sender_avatar=message.sender.avatar,
        )


class ThreadMessage(Schema):
    """`sender` is null for an anonymous author. Only the sender gets `clientMessageId`."""

    id: UUID
    thread_id: UUID
    sequence: int
    client_message_id: str | None
    text: str
    created_at: datetime
    sender: UserSummary | None
    is_post_author: bool
    is_own: bool

    @classmethod
    def from_record(cls, record: MessageRecord, viewer_id: UUID | None, base_url: str) -> Self:
        is_own = record.sender_id == viewer_id
        sender = UserSummary(
            id=record.sender_id,
            display_name=record.sender_name,
            avatar_url=build_avatar_url(base_url, record.sender_avatar),
        )
        return cls(
            id=record.id,
            thread_id=record.thread_id,
            sequence=record.sequence,
            client_message_id=record.client_message_id if is_own else None,
            text=record.text,
            created_at=record.created_at,
            sender=None if record.anonymous else sender,
            is_post_author=record.is_post_author,
            is_own=is_own,
        )

    @classmethod
    def from_message(cls, message: Message, viewer_id: UUID | None, base_url: str) -> Self:
        return cls.from_record(MessageRecord.from_message(message), viewer_id, base_url)


class ThreadMessagePage(Page[ThreadMessage]):
    pass


def get_post_title(post: Post) -> str:
    return post.event.title if post.kind == PostKind.EVENT else post.text


class ThreadDetail(Schema):
    """A post's thread has the post's id and `postTitle`. A direct thread has `peer`."""

    id: UUID
    kind: ThreadKind
    state: ThreadState
    post_title: str | None
    peer: UserSummary | None
    writes_anonymously: bool

    @classmethod
    def from_thread(cls, thread: Thread, viewer: User | None, base_url: str) -> Self:
        post, peer = thread.post, thread.get_peer(viewer)
        return cls(
            id=thread.id,
            kind=ThreadKind(thread.kind),
            state=get_thread_state(thread, viewer),
            post_title=get_post_title(post) if post else None,
            peer=UserSummary.from_user(peer, base_url) if peer else None,
            writes_anonymously=viewer is not None and thread.is_anonymous_author(viewer),
        )


class DirectThread(Schema):
    id: UUID
    state: ThreadState
    peer: UserSummary
    last_message: ThreadMessage | None
    unread_count: int

    @classmethod
    def from_listed_thread(cls, listed: ListedThread, viewer: User, base_url: str) -> Self:
        message = listed.last_message
        peer = listed.thread.get_peer(viewer)
        if peer is None:
            raise ValueError(f"Thread {listed.thread.id} is not a direct thread.")
        return cls(
            id=listed.thread.id,
            state=get_request_state(listed.thread, viewer),
            peer=UserSummary.from_user(peer, base_url),
            last_message=ThreadMessage.from_message(message, viewer.id, base_url)
            if message
            else None,
            unread_count=listed.unread_count,
        )


class DirectThreadPage(Page[DirectThread]):
    pass


class UnreadCount(Schema):
    unread_count: int
