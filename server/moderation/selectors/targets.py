"""Presents posts, messages, users and businesses to moderation in one shape."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User
from businesses.models import Business
from businesses.selectors import get_visible_business
from chat.models import Message
from chat.selectors.access import get_visible_message
from moderation.models import TargetType
from posts.choices import PostKind, PostStatus
from posts.models import Post, PostBlock
from posts.selectors.access import get_post_from, get_visible_posts

Content = Post | Message | User | Business


@dataclass(frozen=True, kw_only=True)
class Target:
    type: TargetType
    id: UUID
    author: User
    text: str
    # Storage names.
    photo_files: tuple[str, ...] = ()
    is_anonymous: bool = False
    is_hidden: bool = False


def get_reportable_content(reporter: User, target_type: TargetType, target_id: UUID) -> Content:
    """Returns content that `reporter` can see, or saw before blocking its anonymous post."""
    blocked_post_ids = PostBlock.objects.filter(blocker=reporter).values("post_id")
    match target_type:
        case TargetType.POST:
            visible_post = get_visible_posts(reporter, include_expired=True).filter(id=target_id)
            is_reportable = Q(id__in=visible_post) | Q(id__in=blocked_post_ids)
            return get_post_from(_get_undeleted_posts().filter(is_reportable), target_id)
        case TargetType.MESSAGE:
            blocked_messages = Message.objects.filter(thread_id__in=blocked_post_ids, hidden=False)
            blocked_message = blocked_messages.filter(id=target_id).first()
            return blocked_message or get_visible_message(reporter, target_id)
        case TargetType.BUSINESS:
            return get_visible_business(reporter, target_id)
        case TargetType.USER:
            return get_object_or_404(User, id=target_id)


def find_target(target_type: str, target_id: UUID | None) -> Target | None:
    """Looks up a target without an access check. Returns None once it is deleted."""
    querysets: dict[str, QuerySet[Content]] = {
        TargetType.POST: _get_undeleted_posts(),
        TargetType.MESSAGE: Message.objects.all(),
        TargetType.BUSINESS: Business.objects.all(),
        TargetType.USER: User.objects.all(),
    }
    content = querysets[target_type].filter(pk=target_id).first()
    return build_target(content) if content else None


def build_target(content: Content) -> Target:
    match content:
        case Post():
            return _build_post_target(content)
        case Message():
            return Target(
                type=TargetType.MESSAGE,
                id=content.id,
                author=content.sender,
                text=content.text,
                is_anonymous=content.anonymous,
                is_hidden=content.hidden,
            )
        case Business():
            return _build_business_target(content)
        case User():
            return Target(
                type=TargetType.USER,
                id=content.id,
                author=content,
                text=content.display_name,
                photo_files=(content.avatar,) if content.avatar else (),
            )


def _get_undeleted_posts() -> QuerySet[Post]:
    return Post.objects.exclude(status=PostStatus.DELETED)


def _build_post_target(post: Post) -> Target:
    photos = list(post.photos.order_by("order"))
    event_lines = (post.event.title, post.event.cost) if post.kind == PostKind.EVENT else ()
    return Target(
        type=TargetType.POST,
        id=post.id,
        author=post.author,
        text=_join_lines(*event_lines, post.text, *(photo.alt_text for photo in photos)),
        photo_files=tuple(photo.file for photo in photos),
        is_anonymous=post.anonymous,
        is_hidden=post.status == PostStatus.HIDDEN,
    )


def _build_business_target(business: Business) -> Target:
    return Target(
        type=TargetType.BUSINESS,
        id=business.id,
        author=business.owner,
        text=_join_lines(
            business.name,
            business.address,
            business.phone,
            business.whatsapp,
            business.website,
            business.facebook,
            business.instagram,
            business.tiktok,
        ),
        photo_files=(business.logo,) if business.logo else (),
        is_hidden=business.is_hidden,
    )


def _join_lines(*lines: str | None) -> str:
    return "\n".join(line for line in lines if line)
