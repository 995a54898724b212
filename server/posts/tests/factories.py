from datetime import timedelta

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from common.files import save_jpeg
from common.geo import create_point
from common.tests.images import create_image_upload
from posts.models import EventInfo, Photo, Post, PostBlock


class PostFactory(factory.django.DjangoModelFactory):
    """An active public balloon, displayed at its true point (`lat`, `lng`)."""

    class Meta:
        model = Post
        skip_postgeneration_save = True

    class Params:
        lat = 40.4
        lng = -3.7
        lifetime = timedelta(hours=24)
        expired = factory.Trait(
            publish_at=factory.LazyAttribute(lambda post: timezone.now() - 2 * post.lifetime)
        )
        scheduled = factory.Trait(
            status="scheduled",
            publish_at=factory.LazyFunction(lambda: timezone.now() + timedelta(hours=1)),
        )

    author = factory.Maybe(
        "business", factory.SelfAttribute("business.owner"), factory.SubFactory(UserFactory)
    )
    business = None
    kind = "balloon"
    balloon_type = "notice"
    text = factory.Sequence(lambda index: f"Post {index}")
    loc_mode = "exact"
    point = factory.LazyAttribute(lambda post: create_point(lat=post.lat, lng=post.lng))
    display_point = factory.SelfAttribute("point")
    status = "active"
    publish_at = factory.LazyFunction(timezone.now)
    expires_at = factory.LazyAttribute(lambda post: post.publish_at + post.lifetime)
    created_at = factory.LazyAttribute(lambda post: min(post.publish_at, timezone.now()))


class AlertFactory(PostFactory):
    class Params:
        lifetime = timedelta(hours=12)

    kind = "alert"
    balloon_type = None
    alert_type = "traffic"


class EventInfoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = EventInfo

    title = factory.Sequence(lambda index: f"Event {index}")
    category = "music"
    ends_at = factory.SelfAttribute("post.expires_at")
    starts_at = factory.LazyAttribute(lambda event: event.ends_at - timedelta(hours=2))
    time_zone = "Europe/Madrid"


class EventFactory(PostFactory):
    """A post that ends at `expires_at`. Set its details with `event__title` and the like."""

    kind = "event"
    balloon_type = None
    event = factory.RelatedFactory(EventInfoFactory, "post")


def save_sample_jpeg():
    return save_jpeg(directory="photos", content=create_image_upload().read())


class PhotoFactory(factory.django.DjangoModelFactory):
    """A photo with stored files. A post's first photo becomes its cover."""

    class Meta:
        model = Photo
        skip_postgeneration_save = True

    post = factory.SubFactory(PostFactory)
    file = factory.LazyFunction(save_sample_jpeg)
    thumbnail = factory.LazyFunction(save_sample_jpeg)
    width = 64
    height = 48
    order = factory.LazyAttribute(lambda photo: photo.post.photos.count())

    @factory.post_generation
    def set_cover(self, create, extracted, **kwargs):
        if self.post.cover_photo_id is None:
            self.post.cover_photo_id = self.id
            self.post.save(update_fields=["cover_photo_id"])


class PostBlockFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PostBlock

    blocker = factory.SubFactory(UserFactory)
    post = factory.SubFactory(PostFactory, anonymous=True)
