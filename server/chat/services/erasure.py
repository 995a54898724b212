from django.db.models import Count, F, OuterRef, Q, Subquery

from accounts.models import User
from chat.models import Message, Thread
from chat.signals import messages_deleting, messages_removing
from posts.models import Post


def erase_post_thread(post: Post) -> None:
    Thread.objects.filter(post=post).delete()


def erase_user_messages(user: User) -> None:
    """Deletes the user's direct threads and replies, and corrects the reply counts."""
    Thread.objects.filter(Q(low_user=user) | Q(high_user=user)).delete()
    counted_replies = Message.objects.filter(sender=user, hidden=False)
    reply_count = (
        counted_replies.filter(thread_id=OuterRef("id"))
        .values("thread_id")
        .annotate(count=Count("id"))
        .values("count")
    )
    posts = Post.objects.filter(id__in=counted_replies.values("thread_id"))
    posts.update(reply_count=F("reply_count") - Subquery(reply_count))
    messages = Message.objects.filter(sender=user)
    messages_removing.send(Message, messages=messages)
    messages_deleting.send(Message, messages=messages)
    messages.delete()
