from dataclasses import dataclass, field
from datetime import datetime
from typing import Self
from uuid import UUID

from django.http import HttpRequest
from django.utils import timezone

from accounts.authentication import get_viewer
from accounts.models import User
from common.views import get_base_url
from posts.selectors.access import get_viewer_id


@dataclass(frozen=True)
class ReadContext:
    """Who reads, through which host, and when."""

    viewer: User | None
    base_url: str
    now: datetime = field(default_factory=lambda: timezone.now())

    @classmethod
    def from_request(cls, request: HttpRequest) -> Self:
        return cls(viewer=get_viewer(request), base_url=get_base_url(request))

    @property
    def viewer_id(self) -> UUID | None:
        return get_viewer_id(self.viewer)
