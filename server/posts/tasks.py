from celery import shared_task

from posts.services.scheduling import expire_due_posts, publish_due_posts
from posts.services.series import continue_ended_series


@shared_task
def publish_scheduled_posts() -> None:
    publish_due_posts()


@shared_task
def expire_posts() -> None:
    expire_due_posts()


@shared_task
def create_next_occurrences() -> None:
    continue_ended_series()
