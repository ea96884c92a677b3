from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.entitlements import build_subscription, parse_local_time
from tests.support.factory import TIMEZONE
from tikra.models import CalendarUnit
from tikra.services.periods import get_current_period, store_period


def get_period_at(subscription, local_time):
    return get_current_period(subscription, now=parse_local_time(local_time))


def build_used_subscription(*, used_at, used_count):
    subscription = build_subscription(period_uses=5)
    store_period(subscription, get_period_at(subscription, used_at)._replace(used_count=used_count))
    return subscription


@pytest.mark.parametrize(
    ("interval", "now", "expected_start", "expected_end"),
    [
        pytest.param("month", "2027-02-10", "2027-01-31", "2027-02-28", id="short-month"),
        pytest.param("month", "2027-02-28", "2027-02-28", "2027-03-31", id="start-is-included"),
        pytest.param("month", "2027-01-01", "2027-01-31", "2027-02-28", id="before-valid-from"),
        pytest.param("week", "2027-02-10", "2027-02-07", "2027-02-14", id="week"),
        pytest.param("day", "2027-03-28T23:30", "2027-03-28", "2027-03-29", id="23-hour-day"),
        pytest.param("day", "2027-10-31T23:30", "2027-10-31", "2027-11-01", id="25-hour-day"),
    ],
)
def test_periods_are_counted_from_valid_from(interval, now, expected_start, expected_end):
    subscription = build_subscription(period_interval=interval)

    period = get_period_at(subscription, now)

    assert period.start == parse_local_time(expected_start)
    assert period.end == parse_local_time(expected_end)


def test_last_period_ends_at_valid_until():
    subscription = build_subscription()

    assert get_period_at(subscription, "2027-12-10").end == subscription.valid_until


def test_subscription_without_interval_has_single_period():
    subscription = build_subscription(period_interval=None)

    period = get_period_at(subscription, "2027-06-01")

    assert (period.start, period.end) == (subscription.valid_from, subscription.valid_until)


def test_used_count_is_zero_in_later_period():
    subscription = build_used_subscription(used_at="2027-02-10", used_count=5)

    assert get_period_at(subscription, "2027-02-28").used_count == 0


def test_slow_clock_does_not_reopen_earlier_period():
    subscription = build_used_subscription(used_at="2027-02-28", used_count=1)

    period = get_period_at(subscription, "2027-02-27T23:59:59")

    assert (period.period_index, period.used_count) == (1, 1)


@given(
    start_seconds=st.integers(1_700_000_000, 1_900_000_000),
    elapsed=st.timedeltas(timedelta(0), timedelta(days=20_000)),
    interval=st.sampled_from(CalendarUnit),
    timezone=st.sampled_from([TIMEZONE, "America/Santiago", "Australia/Lord_Howe"]),
)
def test_current_period_contains_now(start_seconds, elapsed, interval, timezone):
    valid_from = datetime.fromtimestamp(start_seconds, UTC)
    subscription = build_subscription(
        valid_from=valid_from, valid_until="2200-01-01", period_interval=interval, timezone=timezone
    )

    period = get_current_period(subscription, now=valid_from + elapsed)

    assert period.start <= valid_from + elapsed < period.end
