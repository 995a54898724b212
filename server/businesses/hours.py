"""Opening hours: wall-clock intervals per weekday, in the business's time zone."""

from collections.abc import Iterable, Iterator
from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from typing import NamedTuple, TypedDict
from zoneinfo import ZoneInfo

# In the order of `date.weekday()`.
WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
MAX_INTERVALS_PER_DAY = 4
WEEK = timedelta(days=7)


class Interval(TypedDict):
    """Both are "HH:mm". A `close` at or before `open` is on the next day."""

    open: str
    close: str


Hours = dict[str, list[Interval]]


class Period(NamedTuple):
    start: datetime
    end: datetime


class OpenState(NamedTuple):
    is_open: bool
    # None for a business that never closes.
    changes_at: datetime | None


def get_open_state(hours: Hours, time_zone: str, now: datetime) -> OpenState | None:
    """Returns None if `hours` has no interval."""
    for period in merge_periods(list_periods(hours, ZoneInfo(time_zone), now)):
        if now < period.start:
            return OpenState(is_open=False, changes_at=period.start)
        if now < period.end:
            never_closes = period.end - now > WEEK
            return OpenState(is_open=True, changes_at=None if never_closes else period.end)
    return None


def has_overlap(intervals: list[Interval]) -> bool:
    """`intervals` belong to one weekday and are sorted by `open`."""
    periods = [resolve_interval(interval, date.min, ZoneInfo("UTC")) for interval in intervals]
    return any(later.start < earlier.end for earlier, later in pairwise(periods))


def list_periods(hours: Hours, zone: ZoneInfo, now: datetime) -> Iterator[Period]:
    """From yesterday, whose last interval can still be open, to more than a week from `now`."""
    today = now.astimezone(zone).date()
    for day_offset in range(-1, WEEK.days + 2):
        day = today + timedelta(days=day_offset)
        for interval in hours.get(WEEKDAYS[day.weekday()], []):
            yield resolve_interval(interval, day, zone)


def resolve_interval(interval: Interval, day: date, zone: ZoneInfo) -> Period:
    start = datetime.combine(day, time.fromisoformat(interval["open"]), zone)
    end = datetime.combine(day, time.fromisoformat(interval["close"]), zone)
    if end <= start:
        end += timedelta(days=1)
    return Period(start.astimezone(UTC), end.astimezone(UTC))


def merge_periods(periods: Iterable[Period]) -> list[Period]:
    merged: list[Period] = []
    for period in sorted(periods):
        # An interval can lie in the hour that a clock change skips.
        if period.end <= period.start:
            continue
        if merged and period.start <= merged[-1].end:
            merged[-1] = Period(merged[-1].start, max(merged[-1].end, period.end))
        else:
            merged.append(period)
    return merged
