import factory
from django.utils import timezone

from accounts.models import Role, User, UserBlock


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    class Params:
        moderator = factory.Trait(role=Role.MODERATOR)
        suspended = factory.Trait(suspended_at=factory.LazyFunction(timezone.now))

    google_sub = factory.Sequence(lambda index: f"google-sub-{index}")
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")


class UserBlockFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = UserBlock

    blocker = factory.SubFactory(UserFactory)
    blocked = factory.SubFactory(UserFactory)
