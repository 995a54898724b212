"""Takes a deleted account's hearts, votes and RSVPs out of the counts."""

from django.db.models import Count, F

from accounts.models import User
from posts.choices import RsvpState
from posts.models import EventInfo, Post
from posts.services.alerts import remove_user_votes
from posts.services.hearts import subtract_business_hearts
from posts.services.locking import lock_posts


def remove_user_reactions(*, user: User) -> None:
    reacted_post_ids = user.post_hearts.values("post").union(
        user.alert_votes.values("post"), user.rsvps.values("post")
    )
    # Locking in one order keeps two concurrent deletions from deadlocking.
    list(lock_posts(Post.objects.filter(id__in=reacted_post_ids)).order_by("id").values("id"))
    _remove_hearts(user)
    remove_user_votes(user=user)
    _remove_rsvps(user)


def _remove_hearts(user: User) -> None:
    posts = Post.objects.filter(hearts__user=user)
    posts.update(hearts_count=F("hearts_count") - 1)
    subtract_business_hearts(posts, Count("id"))
    user.post_hearts.all().delete()


def _remove_rsvps(user: User) -> None:
    EventInfo.objects.filter(
        post__rsvps__user=user, post__rsvps__state=RsvpState.INTERESTED
    ).update(interested_count=F("interested_count") - 1)
    EventInfo.objects.filter(post__rsvps__user=user, post__rsvps__state=RsvpState.GOING).update(
        going_count=F("going_count") - 1
    )
    user.rsvps.all().delete()
