from datetime import timedelta

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from businesses.models import Business
from common.geo import create_point


class BusinessFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Business

    class Params:
        pro = factory.Trait(
            pro_until=factory.LazyFunction(lambda: timezone.now() + timedelta(days=30))
        )
        hidden = factory.Trait(hidden_at=factory.LazyFunction(timezone.now))

    owner = factory.SubFactory(UserFactory)
    name = factory.Sequence(lambda index: f"Business {index}")
    address = "12 Market Street"
    point = factory.LazyFunction(lambda: create_point(lat=40.4, lng=-3.7))
    country_code = "ES"
    time_zone = "Europe/Madrid"
