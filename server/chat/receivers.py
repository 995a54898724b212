from typing import Any
from uuid import UUID

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import access_revoked, account_deleting
from chat.events import close_user_sockets, publish_area_change, publish_thread_frame
from chat.frames import ThreadChangedFrame
from chat.models import Thread
from chat.selectors.audience import Audience, get_circle_member_ids, get_post_audience
from chat.services.erasure import erase_post_thread, erase_user_messages
from posts.models import Post
from posts.signals import post_changed, post_deleted, post_hidden


@receiver(post_changed)
def handle_post_changed(post: Post, **kwargs: Any) -> None:
    if point := post.display_point:
        audience = Audience(member_ids=get_circle_member_ids(post))
        publish_area_change(lat=point.y, lng=point.x, audience=audience)


def announce_thread_removal(post: Post) -> None:
    if thread := Thread.objects.filter(post=post).first():
        frame = ThreadChangedFrame(thread_id=thread.id)
        publish_thread_frame(thread, frame, get_post_audience(post))


@receiver(post_hidden)
def handle_post_hidden(post: Post, **kwargs: Any) -> None:
    announce_thread_removal(post)


@receiver(post_deleted)
def handle_post_deleted(post: Post, **kwargs: Any) -> None:
    announce_thread_removal(post)
    erase_post_thread(post)


@receiver(account_deleting)
def handle_account_deleting(user: User, **kwargs: Any) -> None:
    erase_user_messages(user)


@receiver(access_revoked)
def handle_access_revoked(user_id: UUID, **kwargs: Any) -> None:
    close_user_sockets(user_id)
