"""The access check of a post's thread. It runs for every message, so it is compiled once."""

from functools import cache
from typing import Any
from uuid import UUID

from django.db import DEFAULT_DB_ALIAS
from django.db.models import Exists, OuterRef, Q, UUIDField
from django.utils import timezone

from accounts.models import User
from chat.models import ThreadMember
from posts.choices import LIVE_STATUSES
from posts.models import Post
from posts.selectors.access import build_visible_filter, get_viewer_id
from posts.selectors.compiled_query import NOW, VIEWER_ID, CompiledQuery, Parameter

POST_ID = Parameter("post_id", UUIDField())

# Every column but the points, whose parsing is slow and which load on access.
POST_COLUMNS = [
    field.attname for field in Post._meta.concrete_fields if not field.name.endswith("point")
]


def build_post(*values: Any) -> Post:
    return Post.from_db(DEFAULT_DB_ALIAS, POST_COLUMNS, values)


@cache
def get_thread_post_query(*, lock: bool) -> CompiledQuery[Post]:
    is_live = Q(status__in=LIVE_STATUSES, expires_at__gt=NOW)
    has_written = Exists(ThreadMember.objects.filter(Q(user_id=VIEWER_ID), thread=OuterRef("id")))
    posts = Post.objects.filter(
        Q(id=POST_ID),
        build_visible_filter(VIEWER_ID, NOW, include_expired=True),
        is_live | Q(author_id=VIEWER_ID) | has_written,
    )
    if lock:
        posts = posts.select_for_update(no_key=True)
    return CompiledQuery(posts.values_list(*POST_COLUMNS), build_post)


def find_thread_post(viewer: User | None, post_id: UUID, *, lock: bool) -> Post | None:
    """Returns the post if the viewer can see it, or if it expired and they wrote in its thread."""
    posts = get_thread_post_query(lock=lock).fetch_rows(
        post_id=post_id, viewer_id=get_viewer_id(viewer), now=timezone.now()
    )
    return posts[0] if posts else None
