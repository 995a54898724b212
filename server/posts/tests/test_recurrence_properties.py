from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from hypothesis import example, given
from hypothesis import strategies as st

from posts.recurrence import Occurrence, get_next_occurrence

TIME_ZONES = ["Europe/Madrid", "America/Santiago", "Australia/Lord_Howe", "Asia/Kolkata", "UTC"]
CLOCK_CHANGE = timedelta(hours=1)

series = given(
    anchor=st.builds(
        lambda start, duration: Occurrence(start, start + duration),
        st.integers(0, 2 * 365 * 48).map(
            lambda half_hours: datetime(2027, 1, 1, tzinfo=UTC) + half_hours * timedelta(minutes=30)
        ),
        st.timedeltas(timedelta(minutes=1), timedelta(days=6, hours=23)),
    ),
    time_zone=st.sampled_from(TIME_ZONES),
    downtime=st.timedeltas(timedelta(0), timedelta(days=800)),
)


@series
def test_next_occurrence_is_first_that_has_not_ended(anchor, time_zone, downtime):
    now = anchor.ends_at + downtime

    occurrence = get_next_occurrence(anchor, time_zone=time_zone, after=now)

    assert now < occurrence.ends_at <= now + timedelta(weeks=1) + 2 * CLOCK_CHANGE


@series
@example(
    anchor=Occurrence(
        datetime(2027, 3, 21, 1, 30, tzinfo=UTC), datetime(2027, 3, 21, 2, tzinfo=UTC)
    ),
    time_zone="Europe/Madrid",
    downtime=timedelta(0),
)
def test_next_occurrence_ends_after_it_starts(anchor, time_zone, downtime):
    occurrence = get_next_occurrence(anchor, time_zone=time_zone, after=anchor.ends_at + downtime)

    assert anchor.starts_at < occurrence.starts_at < occurrence.ends_at


@series
def test_next_occurrence_keeps_weekday_and_local_time(anchor, time_zone, downtime):
    zone = ZoneInfo(time_zone)
    occurrence = get_next_occurrence(anchor, time_zone=time_zone, after=anchor.ends_at + downtime)

    local_start = occurrence.starts_at.astimezone(zone)
    drift = (local_start - anchor.starts_at.astimezone(zone)) % timedelta(weeks=1)

    # A start that the clock skips moves forward by the size of the change.
    earlier_offset = (occurrence.starts_at - CLOCK_CHANGE).astimezone(zone).utcoffset()
    assert drift in (timedelta(0), local_start.utcoffset() - earlier_offset)
