"""Dates of a weekly series, as pure functions."""

from datetime import UTC, datetime, timedelta
from itertools import count
from typing import NamedTuple
from zoneinfo import ZoneInfo

WEEK = timedelta(weeks=1)


class Occurrence(NamedTuple):
    starts_at: datetime
    ends_at: datetime


def get_next_occurrence(anchor: Occurrence, *, time_zone: str, after: datetime) -> Occurrence:
    """Return the first weekly repetition of `anchor` that ends later than `after`.

    Repetitions are derived from the anchor instead of from each other, so a local time that one
    clock change skips does not shift the rest of the series.
    """
    zone = ZoneInfo(time_zone)
    elapsed_weeks = (after - anchor.ends_at) // WEEK
    repetitions = (_shift_weeks(anchor, weeks, zone) for weeks in count(max(elapsed_weeks, 1)))
    return next(occurrence for occurrence in repetitions if occurrence.ends_at > after)


def _shift_weeks(anchor: Occurrence, weeks: int, zone: ZoneInfo) -> Occurrence:
    # Adding a timedelta to an aware datetime keeps its wall-clock time.
    starts_at, ends_at = ((time.astimezone(zone) + weeks * WEEK).astimezone(UTC) for time in anchor)
    if ends_at <= starts_at:
        # A clock change moved the start past the end.
        ends_at = starts_at + (anchor.ends_at - anchor.starts_at)
    return Occurrence(starts_at, ends_at)
