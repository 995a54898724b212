import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone

from common.geo import DEFAULT_RADIUS_KM, MAX_RADIUS_KM, MIN_RADIUS_KM

MAX_DISPLAY_NAME_LENGTH = 50


class Role(models.TextChoices):
    MEMBER = "member"
    MODERATOR = "moderator"


class LocationMode(models.TextChoices):
    EXACT = "exact"
    APPROX = "approx"


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    google_sub = models.CharField(max_length=255, unique=True)
    email = models.EmailField()
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH)
    # The storage name of the uploaded photo, or empty for initials.
    avatar = models.CharField(max_length=100, blank=True)
    role = models.CharField(max_length=16, choices=Role, default=Role.MEMBER)
    radius_km = models.FloatField(default=DEFAULT_RADIUS_KM)
    default_anonymous = models.BooleanField(default=False)
    default_loc_mode = models.CharField(
        max_length=8, choices=LocationMode, default=LocationMode.APPROX
    )
    suspended_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    USERNAME_FIELD = "google_sub"

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="user_radius_in_range",
                condition=models.Q(radius_km__range=(MIN_RADIUS_KM, MAX_RADIUS_KM)),
            ),
        )

    def __str__(self) -> str:
        return self.display_name

    @property
    def is_suspended(self) -> bool:
        return self.suspended_at is not None

    @property
    def is_moderator(self) -> bool:
        return self.role == Role.MODERATOR and not self.is_suspended

    # The Django admin reads the members below. It is open to moderators and to nobody else.

    @property
    def is_staff(self) -> bool:
        return self.is_moderator

    def has_perm(self, perm: str, obj: object = None) -> bool:
        return self.is_moderator

    def has_module_perms(self, app_label: str) -> bool:
        return self.is_moderator

    def has_usable_password(self) -> bool:
        return False

    def get_short_name(self) -> str:
        return self.display_name


class UserBlock(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    blocker = models.ForeignKey(User, models.CASCADE, related_name="user_blocks", db_index=False)
    blocked = models.ForeignKey(User, models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="user_block_unique", fields=("blocker", "blocked")),
            models.CheckConstraint(
                name="user_block_not_self", condition=~models.Q(blocker=models.F("blocked"))
            ),
        )

    def __str__(self) -> str:
        return f"{self.blocker_id} blocks {self.blocked_id}"


class DeviceSession(models.Model):
    """One sign-in on one device. Each refresh token names its session and a generation of it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    generation = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"Session of {self.user_id}"


class SignInCode(models.Model):
    """The single-use code that carries a Google sign-in from the browser to the app."""

    code_hash = models.CharField(primary_key=True, max_length=43)
    code_challenge = models.CharField(max_length=43)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Sign-in code of {self.user_id}"
