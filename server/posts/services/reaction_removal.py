"""Takes a deleted account's hearts, votes and RSVPs out of the counts."""

from django.db.models import Count, F, OuterRef, Subquery

from accounts.models import User
from posts.choices import RsvpState, Vote
from posts.models import AlertVote, EventInfo, Post
from posts.services.hearts import add_to_business_hearts_count
from posts.services.locking import lock_posts


def remove_user_reactions(*, user: User) -> None:
    reacted_post_ids = user.post_hearts.values("post").union(
        user.alert_votes.values("post"), user.rsvps.values("post")
    )
    # Locking in one order keeps two concurrent deletions from deadlocking.
    list(lock_posts(Post.objects.filter(id__in=reacted_post_ids)).order_by("id").values("id"))
    _remove_hearts(user)
    _remove_votes(user)
    _remove_rsvps(user)


def _remove_hearts(user: User) -> None:
    posts = Post.objects.filter(hearts__user=user)
    posts.update(hearts_count=F("hearts_count") - 1)
    business_hearts = posts.exclude(business=None).values_list("business").order_by("business")
    for business_id, hearts_count in business_hearts.annotate(total=Count("id")):
        add_to_business_hearts_count(business_id, -hearts_count)
    user.post_hearts.all().delete()


def _remove_votes(user: User) -> None:
    last_other_confirmation = (
        AlertVote.objects.filter(post=OuterRef("id"), vote=Vote.SEEN)
        .exclude(user=user)
        .order_by("-voted_at")
        .values("voted_at")[:1]
    )
    Post.objects.filter(votes__user=user, votes__vote=Vote.SEEN).update(
        seen_count=F("seen_count") - 1, last_confirmed_at=Subquery(last_other_confirmation)
    )
    Post.objects.filter(votes__user=user, votes__vote=Vote.GONE).update(
        gone_count=F("gone_count") - 1
    )
    user.alert_votes.all().delete()


def _remove_rsvps(user: User) -> None:
    EventInfo.objects.filter(
        post__rsvps__user=user, post__rsvps__state=RsvpState.INTERESTED
    ).update(interested_count=F("interested_count") - 1)
    EventInfo.objects.filter(post__rsvps__user=user, post__rsvps__state=RsvpState.GOING).update(
        going_count=F("going_count") - 1
    )
    user.rsvps.all().delete()
