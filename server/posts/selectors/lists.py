"""Lists that are ordered by time."""

from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import QuerySet

from businesses.models import Business
from circles.models import Circle
from common.pagination import paginate_by_time
from posts import schemas
from posts.models import Post
from posts.models.post import HAS_LIVE_STATUS
from posts.selectors.access import build_live_filter, get_visible_post, get_visible_posts
from posts.selectors.context import ReadContext
from posts.selectors.details import load_posts


def list_own_posts(context: ReadContext, *, cursor: str | None, limit: int) -> schemas.PostPage:
    posts = get_visible_posts(context.viewer).filter(author=context.viewer)
    return _load_page(context, posts, cursor, limit)


def list_business_posts(
    context: ReadContext, business: Business, *, cursor: str | None, limit: int
) -> schemas.PostPage:
    """Return the live posts that were published today, in the business's time zone."""
    local_now = context.now.astimezone(ZoneInfo(business.time_zone))
    midnight = local_now.replace(hour=0, minute=0, second=0, microsecond=0, fold=0)
    posts = _get_live_posts(context).filter(business=business, publish_at__gte=midnight)
    return _load_page(context, posts, cursor, limit)


def list_circle_posts(
    context: ReadContext, circle: Circle, *, cursor: str | None, limit: int
) -> schemas.PostPage:
    return _load_page(context, _get_live_posts(context).filter(circle=circle), cursor, limit)


def list_sightings(
    context: ReadContext, post_id: UUID, *, cursor: str | None, limit: int
) -> schemas.SightingPage:
    post = get_visible_post(context.viewer, post_id)
    sightings, next_cursor = paginate_by_time(
        post.sightings.all(), cursor=cursor, limit=limit, newest_first=False
    )
    return schemas.SightingPage(
        results=[
            schemas.Sighting(id=item.id, lat=item.lat, lng=item.lng, created_at=item.created_at)
            for item in sightings
        ],
        next_cursor=next_cursor,
    )


def _get_live_posts(context: ReadContext) -> QuerySet[Post]:
    return Post.objects.filter(HAS_LIVE_STATUS, build_live_filter(context.viewer_id, context.now))


def _load_page(
    context: ReadContext, posts: QuerySet[Post], cursor: str | None, limit: int
) -> schemas.PostPage:
    page, next_cursor = paginate_by_time(
        posts.only("publish_at"), cursor=cursor, limit=limit, time_field="publish_at"
    )
    return schemas.PostPage(
        results=load_posts(context, [post.id for post in page]), next_cursor=next_cursor
    )
