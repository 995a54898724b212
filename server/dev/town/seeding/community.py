"""Residents, businesses and circles. Seeding again restores them to their sample values."""

import io
from datetime import timedelta
from uuid import NAMESPACE_URL, UUID, uuid5

from django.db.models import Sum
from django.utils import timezone

from accounts.models import Role, User, UserBlock
from businesses.models import Business, BusinessHeart
from businesses.services.logos import set_logo
from circles.models import Circle, CircleMember
from dev.logins import TEST_LOGINS, get_or_create_test_user
from dev.town.content import SampleBusiness, SampleCircle
from dev.town.geography import Town
from dev.town.pictures import render_logo

PRO_PERIOD_DAYS = 365
MEMBERSHIP_AGE_DAYS = 60

Residents = dict[str, User]


def seed_residents(neighbour_names: list[str]) -> Residents:
    login_names = [login.name for login in TEST_LOGINS if login.role == Role.MEMBER]
    residents = {name: get_or_create_test_user(name) for name in login_names + neighbour_names}
    # A suspension or a block from an earlier trial would reject the sample replies.
    users = list(residents.values())
    for user in users:
        user.suspended_at = None
    User.objects.bulk_update(users, ["suspended_at"])
    UserBlock.objects.filter(blocker__in=users, blocked__in=users).delete()
    return residents


def list_supporters(residents: Residents, author: User) -> list[User]:
    """The neighbours come first, which leaves most reactions open to the test logins."""
    return [user for user in reversed(residents.values()) if user != author]


def seed_business(town: Town, residents: Residents, sample: SampleBusiness) -> Business:
    owner = residents[sample.owner]
    business, _ = Business.objects.update_or_create(
        owner=owner,
        defaults={
            **sample.profile,
            "point": town.get_point(sample.at).to_geos(),
            "country_code": "DE",
            "time_zone": town.time_zone,
            "pro_until": timezone.now() + timedelta(days=PRO_PERIOD_DAYS)
            if sample.is_pro
            else None,
            "hidden_at": None,
        },
    )
    set_logo(business=business, file=io.BytesIO(render_logo(sample.logo)))
    supporters = list_supporters(residents, owner)[: sample.hearts]
    hearts = [BusinessHeart(business=business, user=user) for user in supporters]
    BusinessHeart.objects.bulk_create(hearts, ignore_conflicts=True)
    return business


def recount_business_hearts(business: Business) -> None:
    public_posts = business.posts.filter(circle=None)
    post_hearts_count = public_posts.aggregate(total=Sum("hearts_count", default=0))["total"]
    business.hearts_count = business.hearts.count() + post_hearts_count
    business.save(update_fields=["hearts_count"])


def get_circle_id(name: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"hereabouts://sample-circle/{name}")


def seed_circle(town: Town, residents: Residents, sample: SampleCircle) -> None:
    circle, _ = Circle.objects.update_or_create(
        id=get_circle_id(sample.name),
        defaults={
            "admin": residents[sample.members[0]],
            "name": sample.name,
            "point": town.get_point(sample.at).to_geos(),
            "radius_km": sample.radius_km,
            "invite_code": sample.invite_code,
        },
    )
    first_join_time = timezone.now() - timedelta(days=MEMBERSHIP_AGE_DAYS)
    members = [
        CircleMember(
            circle=circle, user=residents[name], joined_at=first_join_time + timedelta(days=index)
        )
        for index, name in enumerate(sample.members)
    ]
    CircleMember.objects.bulk_create(members, ignore_conflicts=True)
