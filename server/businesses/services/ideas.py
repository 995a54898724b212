from django.conf import settings
from django.db import connection

from accounts.models import User
from businesses.ideas.client import request_completion
from businesses.ideas.prompt import RESPONSE_FORMAT, build_messages, parse_ideas
from businesses.permissions import require_not_hidden, require_pro
from businesses.selectors import find_own_business
from common.errors import ServiceUnavailableError
from common.throttling import SECONDS_PER_HOUR, enforce_rate_limit


def generate_ideas(*, user: User, draft: str) -> list[str]:
    business = require_pro(find_own_business(user))
    require_not_hidden(business)
    if not settings.IDEAS_API_URL:
        raise ServiceUnavailableError("IDEAS_API_URL is not set.", code="ideas_not_configured")
    enforce_rate_limit(
        scope="ideas",
        user_id=user.id,
        limit=settings.IDEAS_PER_HOUR,
        window_seconds=SECONDS_PER_HOUR,
    )
    # A model takes seconds to answer, and other requests need the pooled connection meanwhile.
    if not connection.in_atomic_block:
        connection.close()
    content = request_completion(build_messages(business, draft), RESPONSE_FORMAT)
    return parse_ideas(content)
