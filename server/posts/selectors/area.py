"""The search that the map and the list share."""

from dataclasses import dataclass
from datetime import datetime

from django.contrib.postgres.fields import ArrayField
from django.db.models import CharField, DateTimeField, Exists, F, OuterRef, Q
from django.db.models.lookups import IsNull

from posts.choices import PostKind
from posts.expressions import EqualsAny
from posts.geometry import GeoPoint
from posts.models import EventInfo
from posts.selectors.access import build_live_filter
from posts.selectors.compiled_query import NOW, VIEWER_ID, Parameter
from posts.selectors.context import ReadContext

_LAYERS = Parameter("layers", ArrayField(CharField()))
_EVENTS_FROM = Parameter("events_from", DateTimeField())
_EVENTS_UNTIL = Parameter("events_until", DateTimeField())


@dataclass(frozen=True, kw_only=True)
class AreaSearch:
    center: GeoPoint
    radius_meters: float
    layers: list[str] | None = None
    events_from: datetime | None = None
    events_until: datetime | None = None

    def get_filter_values(self, context: ReadContext) -> dict[str, object]:
        """Return the values for the parameters of `build_search_filter`."""
        return {
            "viewer_id": context.viewer_id,
            "now": context.now,
            "layers": self.layers,
            "events_from": self.events_from,
            "events_until": self.events_until,
        }


def build_search_filter() -> Q:
    """Match a search's visibility, layers and time filter, among posts with `HAS_LIVE_STATUS`."""
    starts_too_late = EventInfo.objects.filter(post=OuterRef("id"), starts_at__gte=_EVENTS_UNTIL)
    # An event's `expires_at` is its end.
    overlaps_period = (Q(IsNull(_EVENTS_FROM, True)) | Q(expires_at__gt=_EVENTS_FROM)) & (
        Q(IsNull(_EVENTS_UNTIL, True)) | ~Exists(starts_too_late)
    )
    return Q(
        build_live_filter(VIEWER_ID, NOW),
        Q(IsNull(_LAYERS, True)) | Q(EqualsAny(F("layer"), _LAYERS)),
        ~Q(kind=PostKind.EVENT) | overlaps_period,
    )
