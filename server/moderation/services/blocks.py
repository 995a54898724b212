"""No block may identify an anonymous author, so anonymous content blocks its post only."""

from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import User, UserBlock
from chat.models import Message
from chat.selectors.access import get_visible_message
from common.errors import ApiError, NotFoundError
from notifications.services import detach_unread_entries
from posts.models import PostBlock
from posts.selectors.access import get_visible_post


def block_post_author(*, blocker: User, post_id: UUID) -> UserBlock | PostBlock:
    post = get_visible_post(blocker, post_id, include_expired=True)
    return _create_block(blocker, post.author_id, post.id if post.anonymous else None)


def block_message_sender(*, blocker: User, message_id: UUID) -> UserBlock | PostBlock:
    message = get_visible_message(blocker, message_id)
    return _create_block(
        blocker, message.sender_id, message.thread_id if message.anonymous else None
    )


def block_named_user(*, blocker: User, user_id: UUID) -> UserBlock | PostBlock:
    return _create_block(blocker, get_object_or_404(User, id=user_id).id, None)


def delete_block(*, blocker: User, block_id: UUID) -> None:
    user_block_count, _ = UserBlock.objects.filter(id=block_id, blocker=blocker).delete()
    post_block_count, _ = PostBlock.objects.filter(id=block_id, blocker=blocker).delete()
    if not user_block_count and not post_block_count:
        raise NotFoundError


def _create_block(
    blocker: User, author_id: UUID, anonymous_post_id: UUID | None
) -> UserBlock | PostBlock:
    if author_id == blocker.id:
        raise ApiError("The caller is the author of the target.", code="cannot_block_self")
    if anonymous_post_id:
        return PostBlock.objects.get_or_create(blocker=blocker, post_id=anonymous_post_id)[0]
    block, _ = UserBlock.objects.get_or_create(blocker=blocker, blocked_id=author_id)
    named_messages = Message.objects.filter(sender_id=author_id, anonymous=False)
    detach_unread_entries(messages=named_messages, recipient=blocker)
    return block
