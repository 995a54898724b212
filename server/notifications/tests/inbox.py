from accounts.tests.clients import create_client
from posts.models import Post
from posts.signals import post_published
from posts.tests.factories import PostFactory

INBOX_URL = "/api/v1/me/notifications"


def fetch_inbox(user):
    return create_client(user).get(INBOX_URL).json()["results"]


def fetch_types(user):
    return [entry["type"] for entry in fetch_inbox(user)]


def fetch_unread_count(user):
    return create_client(user).get(f"{INBOX_URL}/unread-count").json()["unreadCount"]


def publish_circle_post(circle, **fields):
    post = PostFactory(circle=circle, author=circle.admin, **fields)
    post_published.send(Post, post=post)
    return post
