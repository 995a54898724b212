from django.db import models


class PostKind(models.TextChoices):
    BALLOON = "balloon"
    ALERT = "alert"
    EVENT = "event"


class PostStatus(models.TextChoices):
    SCHEDULED = "scheduled"
    ACTIVE = "active"
    EXPIRED = "expired"
    RESOLVED = "resolved"
    HIDDEN = "hidden"
    DELETED = "deleted"


class Layer(models.TextChoices):
    POSTS = "posts"
    ALERTS = "alerts"
    EVENTS = "events"
    BUSINESSES = "businesses"
    CIRCLES = "circles"


class BalloonType(models.TextChoices):
    QUESTION = "question"
    RECOMMENDATION = "recommendation"
    NOTICE = "notice"
    GREETING = "greeting"


class AlertType(models.TextChoices):
    EMERGENCY = "emergency"
    DANGER = "danger"
    TRAFFIC = "traffic"
    LOST_PET = "lost_pet"
    LOST_ITEM = "lost_item"
    COMMUNITY = "community"


class Vote(models.TextChoices):
    SEEN = "seen"
    GONE = "gone"


class EventCategory(models.TextChoices):
    MUSIC = "music"
    WORKSHOP = "workshop"
    FAIR = "fair"
    BAZAAR = "bazaar"
    SPORT = "sport"
    THEATRE = "theatre"
    CONVENTION = "convention"
    OTHER = "other"


class RsvpState(models.TextChoices):
    INTERESTED = "interested"
    GOING = "going"


# A post with one of these stored statuses is live from `publish_at` until `expires_at`.
LIVE_STATUSES = (PostStatus.SCHEDULED, PostStatus.ACTIVE, PostStatus.RESOLVED)
URGENT_ALERT_TYPES = (AlertType.EMERGENCY, AlertType.DANGER)
LOST_ALERT_TYPES = (AlertType.LOST_PET, AlertType.LOST_ITEM)
