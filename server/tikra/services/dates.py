"""Calendar arithmetic in a named time zone. Every returned instant is in UTC."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from tikra.errors import InvalidInputError, Violation
from tikra.models import CalendarUnit

CALENDAR_UNIT_DELTAS = {
    CalendarUnit.DAY: relativedelta(days=1),
    CalendarUnit.WEEK: relativedelta(weeks=1),
    CalendarUnit.MONTH: relativedelta(months=1),
}


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_day_start(day: date, timezone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(timezone)).astimezone(UTC)


def get_next_day_start(day: date, timezone: str) -> datetime:
    return get_day_start(day + timedelta(days=1), timezone)


def resolve_start(value: date | datetime, timezone: str) -> datetime:
    """Return value as an instant. A date stands for the first instant of that day."""
    if isinstance(value, datetime):
        return value.astimezone(UTC)
    return get_day_start(value, timezone)


def resolve_end(value: date | datetime, timezone: str) -> datetime:
    """Return value as an instant. A date stands for the last instant of that day."""
    if isinstance(value, datetime):
        return value.astimezone(UTC)
    return get_next_day_start(value, timezone) - datetime.resolution


def get_last_included_date(end: datetime, timezone: str) -> date:
    """Return the date to display for end. A range that ends at midnight excludes that date."""
    return get_local_date(end - datetime.resolution, timezone)


def check_not_past(end: datetime | None, *, field: str, now: datetime) -> None:
    """For a date typed into a form, where a past one is a mistake rather than history."""
    if end is not None and end < now:
        raise InvalidInputError(
            f"{field} must not be in the past, got {end.isoformat()}",
            violation=Violation.VALID_UNTIL_TOO_EARLY,
            field=field,
        )
