from django.conf import settings
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from accounts.authentication import get_member
from posts.constants import RATE_LIMIT_WINDOW


class PostCreationThrottle(BaseThrottle):
    """Allows `POSTS_PER_HOUR` stored posts in any hour, so a rejected attempt costs nothing.

    The count is exact only while the author's row stays locked until the new post is committed,
    so `PostCreationView` runs this inside its transaction instead of through `throttle_classes`.
    """

    wait_seconds = 0.0

    def allow_request(self, request: Request, view: APIView) -> bool:
        window_start = timezone.now() - RATE_LIMIT_WINDOW
        # No post is published before it is created, and `publish_at` is indexed.
        recent_posts = get_member(request).posts.filter(
            created_at__gt=window_start, publish_at__gt=window_start, is_generated=False
        )
        creation_times = recent_posts.order_by("-created_at").values_list("created_at", flat=True)
        limiting_time = creation_times[settings.POSTS_PER_HOUR - 1 :].first()
        if limiting_time is None:
            return True
        self.wait_seconds = (limiting_time - window_start).total_seconds()
        return False

    def wait(self) -> float:
        return self.wait_seconds
