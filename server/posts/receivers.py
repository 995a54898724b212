from typing import Any

from django.dispatch import receiver

from accounts.models import User
from accounts.signals import account_deleting
from circles.models import Circle
from circles.signals import circle_deleting
from posts.services.deletion import delete_author_posts, delete_circle_posts
from posts.services.reaction_removal import remove_user_reactions


@receiver(account_deleting)
def erase_account_content(user: User, **kwargs: Any) -> None:
    remove_user_reactions(user=user)
    delete_author_posts(author=user)


@receiver(circle_deleting)
def erase_circle_content(circle: Circle, **kwargs: Any) -> None:
    delete_circle_posts(circle=circle)
