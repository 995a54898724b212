from django.conf import settings
from django.db import transaction
from django.utils import timezone

from dev.town.content import load_content
from dev.town.geography import Town
from dev.town.seeding import community
from dev.town.seeding.conversations import seed_direct_thread, seed_messages
from dev.town.seeding.gazetteer import seed_gazetteer
from dev.town.seeding.posts import delete_sample_posts, get_sample_posts, seed_post
from dev.town.seeding.reactions import seed_reactions
from posts.choices import PostKind, PostStatus


def has_active_sample_balloon() -> bool:
    """Events and the businesses' scheduled posts last longer, but make no lived-in town."""
    balloons = get_sample_posts().filter(kind=PostKind.BALLOON, business=None)
    return balloons.filter(status=PostStatus.ACTIVE, expires_at__gt=timezone.now()).exists()


@transaction.atomic
def seed_town(town: Town) -> int:
    """Replaces the earlier sample data, keeps everything else, and returns the post count."""
    content = load_content()
    seed_gazetteer(town, content.cities)
    residents = community.seed_residents(content.neighbours)
    businesses = [community.seed_business(town, residents, sample) for sample in content.businesses]
    delete_sample_posts(businesses)
    for circle in content.circles:
        community.seed_circle(town, residents, circle)

    posts = content.posts
    for index, sample in enumerate(posts):
        spot_index = sum(earlier.at == sample.at for earlier in posts[:index])
        post = seed_post(town, residents, sample, index, spot_index)
        seed_reactions(town, post, sample, community.list_supporters(residents, post.author))
        seed_messages(residents, post.id, post.publish_at, sample.replies)
    for business in businesses:
        community.recount_business_hearts(business)

    if settings.DIRECT_MESSAGES_ENABLED:
        for thread in content.direct_threads:
            seed_direct_thread(residents, thread)
    return len(posts)
