from typing import Any
from uuid import UUID

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deleting
from businesses.signals import business_visibility_changed
from circles.models import Circle
from circles.signals import circle_deleting
from posts.models import Post
from posts.services.announcements import announce_changes
from posts.services.deletion import delete_author_posts, delete_circle_posts
from posts.services.reaction_removal import remove_user_reactions


@receiver(account_deleting)
def erase_account_content(user: User, **kwargs: Any) -> None:
    remove_user_reactions(user=user)
    delete_author_posts(author=user)


@receiver(circle_deleting)
def erase_circle_content(circle: Circle, **kwargs: Any) -> None:
    delete_circle_posts(circle=circle)


@receiver(business_visibility_changed)
def announce_business_visibility(business_id: UUID, **kwargs: Any) -> None:
    announce_changes(Post.objects.filter(business_id=business_id))
