"""One private circle, and a user for each role. Every object is created on first use."""

from datetime import timedelta
from functools import cached_property
from pathlib import PurePath

from django.utils import timezone
from rest_framework.test import APIClient

from accounts.services.profile import set_avatar
from accounts.tests.clients import create_client
from accounts.tests.factories import UserBlockFactory, UserFactory
from businesses.services.logos import set_logo
from businesses.tests.factories import BusinessFactory
from chat.tests.factories import create_message, create_thread_request
from circles.services.membership import remove_member
from circles.tests.factories import CircleFactory
from common.geo import create_point
from common.tests.images import create_image_upload
from moderation.tests.factories import file_report
from posts.models import Sighting
from posts.tests.factories import AlertFactory, EventFactory, PhotoFactory, PostFactory
from posts.tests.requests import CENTER

ROLES = ("guest", "non_member", "member", "removed_member", "owner", "suspended", "moderator")


class AccessScenario:
    """`owner` administers the circle and owns all content. `suspended` is a member of the circle,
    and `moderator` is not. `peer` is a member who is never the caller."""

    def __init__(self):
        self.guest = None
        self.owner, self.member, self.removed_member, self.non_member, self.peer = (
            UserFactory.create_batch(5)
        )
        self.suspended = UserFactory(suspended=True)
        self.moderator = UserFactory(moderator=True)
        self.circle = CircleFactory(
            admin=self.owner,
            point=create_point(**CENTER),
            members=[self.member, self.removed_member, self.suspended, self.peer],
        )
        remove_member(user=self.owner, circle_id=self.circle.id, member_id=self.removed_member.id)

    def create_client(self, role):
        user = getattr(self, role)
        return create_client(user) if user else APIClient()

    @cached_property
    def post(self):
        return PostFactory(author=self.owner, circle=self.circle)

    @cached_property
    def public_post(self):
        return PostFactory(author=self.owner)

    @cached_property
    def alert(self):
        return AlertFactory(
            author=self.owner,
            circle=self.circle,
            alert_type="lost_pet",
            publish_at=timezone.now() - timedelta(hours=11),
        )

    @cached_property
    def event(self):
        return EventFactory(business=self.business, circle=self.circle, event__repeat_weekly=True)

    @cached_property
    def business_post(self):
        return PostFactory(business=self.business, circle=self.circle)

    @cached_property
    def photo(self):
        return PhotoFactory(post=self.post)

    @cached_property
    def public_photo(self):
        return PhotoFactory(post=self.public_post)

    @cached_property
    def sighting(self):
        return Sighting.objects.create(post=self.alert, user=self.peer, **CENTER)

    @cached_property
    def message(self):
        return create_message(sender=self.owner, thread_id=self.post.id)

    @cached_property
    def direct_message(self):
        return self.direct_thread.messages.get()

    @cached_property
    def direct_thread(self):
        """A request from `member` that `owner` has not answered."""
        return create_thread_request(self.member, self.owner)

    @cached_property
    def business(self):
        return BusinessFactory(owner=self.owner, pro=True)

    @cached_property
    def block(self):
        return UserBlockFactory(blocker=self.owner)

    @cached_property
    def report(self):
        return file_report(self.photo.post, reporter=self.peer)

    @cached_property
    def evidence_photo(self):
        return self.report.evidence_photos.get()

    @cached_property
    def avatar(self):
        set_avatar(user=self.owner, file=create_image_upload())
        return PurePath(self.owner.avatar).stem

    @cached_property
    def logo(self):
        set_logo(business=self.business, file=create_image_upload())
        return PurePath(self.business.logo).stem
