from itertools import zip_longest

from accounts.models import User
from dev.town.content import SampleEvent, SamplePost
from dev.town.geography import Town
from dev.town.seeding.clock import spread_since
from posts.choices import RsvpState, Vote
from posts.models import EventInfo, Post, PostHeart, Rsvp
from posts.services.alerts import cast_alert_vote


def seed_reactions(town: Town, post: Post, sample: SamplePost, users: list[User]) -> None:
    # Hearts and RSVPs are inserted in bulk, because a service call each would take seconds.
    hearts = PostHeart.objects.bulk_create(
        PostHeart(post=post, user=user) for user in users[: sample.hearts]
    )
    Post.objects.filter(id=post.id).update(hearts_count=len(hearts))
    if sample.event:
        _seed_rsvps(post, sample.event, users)

    votes = [Vote.SEEN] * sample.seen_votes + [Vote.GONE] * sample.gone_votes
    ballots = zip_longest(users[: len(votes)], votes, map(town.get_point, sample.sightings))
    for user, vote, sighting_point in spread_since(post.publish_at, ballots):
        cast_alert_vote(user=user, post_id=post.id, vote=vote, sighting_point=sighting_point)


def _seed_rsvps(post: Post, sample: SampleEvent, users: list[User]) -> None:
    states = [RsvpState.GOING] * sample.going + [RsvpState.INTERESTED] * sample.interested
    Rsvp.objects.bulk_create(
        Rsvp(post=post, user=user, state=state)
        for user, state in zip(users[: len(states)], states, strict=True)
    )
    EventInfo.objects.filter(post=post).update(
        going_count=sample.going, interested_count=sample.interested
    )
