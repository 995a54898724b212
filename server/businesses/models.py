import uuid

from django.contrib.gis.db import models
from django.utils import timezone

from accounts.models import User
from common.geo import WGS84_SRID

MAX_NAME_LENGTH = 80
MAX_ADDRESS_LENGTH = 200
MAX_URL_LENGTH = 300
MAX_DIFFERENTIATOR_LENGTH = 500
MAX_E164_LENGTH = 16


class Business(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    owner = models.OneToOneField(User, models.CASCADE, related_name="business")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    # The storage name of the uploaded logo, or empty.
    logo = models.CharField(max_length=100, blank=True)
    address = models.CharField(max_length=MAX_ADDRESS_LENGTH)
    # Nothing searches businesses by position: the map finds them through their posts.
    point = models.PointField(geography=True, srid=WGS84_SRID, spatial_index=False)
    country_code = models.CharField(max_length=2)
    time_zone = models.CharField(max_length=64)
    # {"monday": [{"open": "07:00", "close": "13:00"}], ...}. A missing weekday is closed.
    hours = models.JSONField(default=dict, blank=True)
    whatsapp = models.CharField(max_length=MAX_E164_LENGTH, blank=True)
    phone = models.CharField(max_length=MAX_E164_LENGTH, blank=True)
    facebook = models.CharField(max_length=MAX_URL_LENGTH, blank=True)
    instagram = models.CharField(max_length=MAX_URL_LENGTH, blank=True)
    tiktok = models.CharField(max_length=MAX_URL_LENGTH, blank=True)
    website = models.CharField(max_length=MAX_URL_LENGTH, blank=True)
    differentiator = models.CharField(max_length=MAX_DIFFERENTIATOR_LENGTH, blank=True)
    # Hearts on the business plus hearts on its public posts.
    hearts_count = models.PositiveIntegerField(default=0)
    pro_until = models.DateTimeField(null=True, blank=True)
    hidden_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name_plural = "businesses"
        # Every post query excludes the hidden businesses.
        indexes = (
            models.Index(
                name="business_hidden", fields=("id",), condition=models.Q(hidden_at__isnull=False)
            ),
        )

    def __str__(self) -> str:
        return self.name

    @property
    def is_pro(self) -> bool:
        return self.pro_until is not None and self.pro_until > timezone.now()

    @property
    def is_hidden(self) -> bool:
        return self.hidden_at is not None


class BusinessHeart(models.Model):
    business = models.ForeignKey(Business, models.CASCADE, related_name="hearts", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")

    class Meta:
        constraints = (
            models.UniqueConstraint(name="business_heart_unique", fields=("business", "user")),
        )

    def __str__(self) -> str:
        return f"Heart of {self.user_id} on {self.business_id}"
