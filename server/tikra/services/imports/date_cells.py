"""Parses a date as people write it, and refuses to guess between day and month."""

import re
from datetime import date

from dateutil.parser import parserinfo
from pydantic import TypeAdapter

from tikra.models import RowErrorKind
from tikra.services.imports.errors import CellError
from tikra.services.input_fields import DateOrInstant

_DATE_ADAPTER: TypeAdapter[date] = TypeAdapter(DateOrInstant)
_ENGLISH_NAMES = parserinfo()
_MONTH_COUNT = 12

_DATE = re.compile(
    r"""
    (?P<first>\d{1,4}) (?P<separator>[-./\ ]) \ ?
    (?P<second>\d{1,2}|[a-z]+) (?P=separator) \ ?
    (?P<third>\d{1,4}) \.?
    # Validity is in whole days, so a local time of day is ignored.
    ( [T\ ] \d{1,2}:\d\d (:\d\d (\.\d+)? )? (\ ?[AP]M)? )?
    """,
    re.VERBOSE | re.ASCII | re.IGNORECASE,
)


def parse_date(text: str) -> date:
    match = _DATE.fullmatch(" ".join(text.split()))
    if match is None:
        raise CellError(RowErrorKind.INVALID_DATE)
    try:
        return _DATE_ADAPTER.validate_python(date(*_get_year_month_day(match)))
    except ValueError as error:
        raise CellError(RowErrorKind.INVALID_DATE) from error


def _get_year_month_day(match: re.Match[str]) -> tuple[int, int, int]:
    first, third = int(match["first"]), int(match["third"])
    named_month = _ENGLISH_NAMES.month(match["second"])
    second = named_month or int(match["second"])
    if len(match["first"]) == len("YYYY"):
        return first, second, third
    if len(match["third"]) != len("YYYY"):
        raise CellError(RowErrorKind.AMBIGUOUS_DATE)
    # No common convention puts the month first in a date with dots.
    if named_month or match["separator"] == "." or first > _MONTH_COUNT or first == second:
        return third, second, first
    if second > _MONTH_COUNT:
        return third, first, second
    raise CellError(RowErrorKind.AMBIGUOUS_DATE)
