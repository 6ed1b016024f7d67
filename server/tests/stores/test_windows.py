from datetime import date, datetime, time

import pytest
from time_machine import TimeMachineFixture

from lastloaf.stores.models import Store
from lastloaf.stores.windows import build_pickup_window, get_next_default_window


def parse_window(*instants: str) -> tuple[datetime, datetime]:
    return tuple(map(datetime.fromisoformat, instants))


@pytest.mark.parametrize(
    ("local_date", "start_time", "end_time", "expected_start", "expected_end"),
    [
        ("2027-03-27", "18:00", "19:00", "2027-03-27T17:00Z", "2027-03-27T18:00Z"),
        ("2027-03-28", "18:00", "19:00", "2027-03-28T16:00Z", "2027-03-28T17:00Z"),
        ("2027-01-10", "23:30", "00:30", "2027-01-10T22:30Z", "2027-01-10T23:30Z"),
        ("2027-03-28", "02:30", "03:00", "2027-03-28T01:30Z", "2027-03-28T02:00Z"),
    ],
    ids=["winter time", "summer time", "overnight", "skipped start time"],
)
def test_window_is_in_store_time(
    local_date: str, start_time: str, end_time: str, expected_start: str, expected_end: str
) -> None:
    window = build_pickup_window(
        Store(time_zone="Europe/Berlin"),
        date.fromisoformat(local_date),
        time.fromisoformat(start_time),
        time.fromisoformat(end_time),
    )

    assert window == parse_window(expected_start, expected_end)


@pytest.mark.parametrize(
    ("now", "expected_start", "expected_end"),
    [
        ("2027-01-10T12:00Z", "2027-01-10T22:00Z", "2027-01-11T02:00Z"),
        ("2027-01-10T21:52Z", "2027-01-10T22:15Z", "2027-01-11T02:00Z"),
        ("2027-01-11T00:30Z", "2027-01-11T00:55Z", "2027-01-11T02:00Z"),
        ("2027-01-11T01:30Z", "2027-01-11T22:00Z", "2027-01-12T02:00Z"),
    ],
    ids=["later today", "about to start", "open since yesterday", "almost over"],
)
def test_next_default_window_can_be_published(
    time_machine: TimeMachineFixture, now: str, expected_start: str, expected_end: str
) -> None:
    time_machine.move_to(datetime.fromisoformat(now), tick=False)
    store = Store(time_zone="UTC", default_pickup_start=time(22), default_pickup_end=time(2))

    assert get_next_default_window(store) == parse_window(expected_start, expected_end)
