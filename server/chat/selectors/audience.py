"""The access rules of `selectors.access`, evaluated once for all recipients of an event.

The audience travels with the event, so a socket needs no query and caches no permission that a
lost event could leave stale.
"""

from uuid import UUID

import msgspec

from accounts.models import UserBlock
from chat.models import Message
from circles.models import CircleMember
from posts.models import Post, PostBlock


class Audience(msgspec.Struct, frozen=True):
    # None admits everyone, guests too.
    member_ids: frozenset[UUID] | None = None
    excluded_ids: frozenset[UUID] = frozenset()

    def includes(self, user_id: UUID | None) -> bool:
        is_admitted = self.member_ids is None or user_id in self.member_ids
        return is_admitted and user_id not in self.excluded_ids


def get_circle_member_ids(post: Post) -> frozenset[UUID] | None:
    if post.circle_id is None:
        return None
    members = CircleMember.objects.filter(circle_id=post.circle_id)
    return frozenset(members.values_list("user_id", flat=True))


def get_post_audience(post: Post, *, named_sender_id: UUID | None = None) -> Audience:
    named_ids = [named_sender_id, None if post.anonymous else post.author_id]
    user_blockers = UserBlock.objects.filter(blocked_id__in=named_ids).values_list("blocker_id")
    post_blockers = PostBlock.objects.filter(post=post).values_list("blocker_id")
    return Audience(
        member_ids=get_circle_member_ids(post),
        excluded_ids=frozenset(row[0] for row in user_blockers.union(post_blockers)),
    )


def get_message_audience(message: Message) -> Audience:
    thread = message.thread
    if thread.post is None:
        return Audience(member_ids=frozenset(thread.get_direct_user_ids()))
    named_sender_id = None if message.anonymous else message.sender_id
    return get_post_audience(thread.post, named_sender_id=named_sender_id)
