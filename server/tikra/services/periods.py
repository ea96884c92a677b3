"""The periods of an entitlement. One without a period_interval has a single period."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from tikra.models import CalendarUnit, Entitlement
from tikra.services.dates import CALENDAR_UNIT_DELTAS

_MEAN_DURATIONS = {
    CalendarUnit.DAY: timedelta(days=1),
    CalendarUnit.WEEK: timedelta(weeks=1),
    CalendarUnit.MONTH: timedelta(days=365.2425 / 12),
}


class Period(NamedTuple):
    """The half-open range [start, end). The first period has period_index 0."""

    period_index: int
    start: datetime
    end: datetime
    used_count: int


def get_current_period(entitlement: Entitlement, *, now: datetime) -> Period:
    """Return the period that contains now, or the nearest one outside the validity range."""
    # The stored period wins if it is later, because the clocks of two servers can differ.
    period_index = max(_get_period_index(entitlement, now), entitlement.period_index)
    return get_period(entitlement, period_index=period_index)


def get_period(entitlement: Entitlement, *, period_index: int) -> Period:
    start, end = entitlement.valid_from, entitlement.valid_until
    if interval := entitlement.period_interval:
        start = _get_period_start(entitlement, interval, period_index)
        end = min(end, _get_period_start(entitlement, interval, period_index + 1))
    used_count = entitlement.period_used if period_index == entitlement.period_index else 0
    return Period(period_index, start, end, used_count)


def store_period(entitlement: Entitlement, period: Period) -> None:
    entitlement.period_index = period.period_index
    entitlement.period_start = period.start
    entitlement.period_end = period.end
    entitlement.period_used = period.used_count


def _get_period_index(entitlement: Entitlement, now: datetime) -> int:
    valid_from, interval = entitlement.valid_from, entitlement.period_interval
    if interval is None or now <= valid_from:
        return 0
    instant = min(now, entitlement.valid_until - datetime.resolution)
    # The mean duration gives an estimate within one period, so start above it and step down.
    period_index = (instant - valid_from) // _MEAN_DURATIONS[interval] + 1
    while _get_period_start(entitlement, interval, period_index) > instant:
        period_index -= 1
    return period_index


def _get_period_start(
    entitlement: Entitlement, interval: CalendarUnit, period_index: int
) -> datetime:
    """Add all periods in one step, so that 31 January plus two months is 31 March."""
    if period_index == 0:
        # Wall-clock arithmetic would move an instant in the repeated hour of a DST change.
        return entitlement.valid_from
    local_start = entitlement.valid_from.astimezone(ZoneInfo(entitlement.timezone))
    return (local_start + CALENDAR_UNIT_DELTAS[interval] * period_index).astimezone(UTC)
