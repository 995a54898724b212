import factory

from accounts.tests.factories import UserFactory
from circles.invite_codes import INVITE_CODE_ALPHABET
from circles.models import INVITE_CODE_LENGTH, Circle, CircleMember
from common.geo import create_point


def build_invite_code(index):
    base = len(INVITE_CODE_ALPHABET)
    digits = (index // base**position % base for position in range(INVITE_CODE_LENGTH))
    return "".join(INVITE_CODE_ALPHABET[digit] for digit in digits)


class CircleFactory(factory.django.DjangoModelFactory):
    """Also creates the admin's membership, and one for each user in `members`."""

    class Meta:
        model = Circle
        skip_postgeneration_save = True

    admin = factory.SubFactory(UserFactory)
    name = factory.Sequence(lambda index: f"Circle {index}")
    point = create_point(lat=51.34, lng=12.375)
    radius_km = 2.0
    invite_code = factory.Sequence(build_invite_code)

    @factory.post_generation
    def members(self, create, users):
        for user in [self.admin, *(users or [])]:
            CircleMemberFactory(circle=self, user=user)


class CircleMemberFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CircleMember

    circle = factory.SubFactory(CircleFactory)
    user = factory.SubFactory(UserFactory)
