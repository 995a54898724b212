from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from accounts.tests.clients import create_client
from businesses.hours import WEEKDAYS, get_open_state

TIME_ZONE = "Europe/Madrid"
FRIDAY_HOURS = {
    "friday": [{"open": "07:00", "close": "13:00"}, {"open": "18:00", "close": "02:00"}]
}
ALL_DAY = [{"open": "00:00", "close": "00:00"}]


def parse_local(text):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo(TIME_ZONE)).astimezone(UTC)


# 2027-03-12 is a Friday.
@pytest.mark.parametrize(
    ("now", "is_open", "changes_at"),
    [
        ("2027-03-12 07:00", True, "2027-03-12 13:00"),
        ("2027-03-12 15:00", False, "2027-03-12 18:00"),
        ("2027-03-13 01:30", True, "2027-03-13 02:00"),
        ("2027-03-13 02:00", False, "2027-03-19 07:00"),
    ],
)
def test_open_state_with_split_and_overnight_hours(now, is_open, changes_at):
    state = get_open_state(FRIDAY_HOURS, TIME_ZONE, parse_local(now))

    assert state == (is_open, parse_local(changes_at))


def test_open_state_joins_intervals_that_meet_at_midnight():
    hours = {"friday": ALL_DAY, "saturday": [{"open": "00:00", "close": "06:00"}]}

    state = get_open_state(hours, TIME_ZONE, parse_local("2027-03-12 10:00"))

    assert state == (True, parse_local("2027-03-13 06:00"))


@pytest.mark.parametrize("now", ["2027-03-12 23:59", "2027-03-27 23:59", "2027-10-30 00:00"])
def test_open_state_has_no_change_for_business_that_never_closes(now):
    hours = dict.fromkeys(WEEKDAYS, ALL_DAY)

    assert get_open_state(hours, TIME_ZONE, parse_local(now)) == (True, None)


def test_open_state_keeps_wall_clock_time_across_clock_change():
    hours = {"saturday": [{"open": "22:00", "close": "05:00"}]}

    state = get_open_state(hours, TIME_ZONE, parse_local("2027-03-27 23:00"))

    assert state == (True, datetime(2027, 3, 28, 3, tzinfo=UTC))


def test_open_state_is_none_without_hours():
    assert get_open_state({"monday": []}, TIME_ZONE, parse_local("2027-03-12 10:00")) is None


def test_business_reports_open_status_in_its_time_zone(member, business_url, clock):
    clock.move_to(parse_local("2027-03-13 01:30"))
    client = create_client(member)

    body = client.patch(business_url, {"hours": FRIDAY_HOURS}).json()

    assert body["openStatus"] == {"isOpen": True, "changesAt": "2027-03-13T01:00:00Z"}


def test_hours_are_sorted_and_zero_padded(member_client, business_url):
    monday = [{"open": "15:00", "close": "24:00"}, {"open": "7:00", "close": "13:00"}]

    body = member_client.patch(business_url, {"hours": {"monday": monday}}).json()

    assert body["hours"]["monday"] == [
        {"open": "07:00", "close": "13:00"},
        {"open": "15:00", "close": "00:00"},
    ]


@pytest.mark.parametrize(
    ("hours", "expected_fields"),
    [
        (
            {"monday": [{"open": "07:00", "close": "13:00"}, {"open": "12:00", "close": "18:00"}]},
            {"hours.monday": ["hours_overlap"]},
        ),
        ({"monday": [{"open": "25:00", "close": "13:00"}]}, {"hours.monday.0.open": ["invalid"]}),
        ({"monday": [{"open": "07:00"}]}, {"hours.monday.0.close": ["required"]}),
        (
            {"monday": [{"open": f"0{hour}:00", "close": f"0{hour}:30"} for hour in range(5)]},
            {"hours.monday": ["max_length"]},
        ),
        ({"mon": ALL_DAY}, {"hours": ["invalid"]}),
    ],
)
def test_invalid_hours_name_their_field(member_client, business_url, hours, expected_fields):
    assert member_client.patch(business_url, {"hours": hours}).json()["fields"] == expected_fields
