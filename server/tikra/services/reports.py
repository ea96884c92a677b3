"""The totals of one calendar day, for the Overview and the daily summary."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from math import ceil
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import Redemption, RedemptionStatus, Site
from tikra.services.dates import get_day_start, get_next_day_start
from tikra.services.redemption_history import STATUS_CONDITIONS, RedemptionFilter

HOUR = timedelta(hours=1)

_IS_REDEEMED = STATUS_CONDITIONS[RedemptionStatus.REDEEMED]


class StatusTotals(NamedTuple):
    redeemed_count: int
    rejected_count: int
    reversed_count: int
    served_customer_count: int


class HourTotal(NamedTuple):
    start: datetime
    redeemed_count: int


class SiteTotal(NamedTuple):
    site_id: UUID
    site_name: str
    redeemed_count: int


class ServiceTotal(NamedTuple):
    service_name_en: str
    service_name_lt: str
    redeemed_count: int


class DayReport(NamedTuple):
    """A reversed redemption counts as reversed, not redeemed, on the day when it was made."""

    day: date
    totals: StatusTotals
    # Every hour of the day, of which there are 23 or 25 when the clocks change.
    hours: Sequence[HourTotal]
    # Those with at least one redeemed use, the largest count first.
    sites: Sequence[SiteTotal]
    services: Sequence[ServiceTotal]


async def get_day_report(
    session: AsyncSession, *, organisation_id: UUID, timezone: str, day: date
) -> DayReport:
    start, end = get_day_start(day, timezone), get_next_day_start(day, timezone)
    filters = RedemptionFilter(
        organisation_id=organisation_id, created_from=start, created_before=end
    )
    in_day = and_(*filters.build_conditions())
    return DayReport(
        day=day,
        totals=await _count_by_status(session, in_day),
        hours=await _count_by_hour(session, in_day, start=start, end=end),
        sites=await _count_by_site(session, in_day),
        services=await _count_by_service(session, in_day),
    )


async def _count_by_status(session: AsyncSession, in_day: ColumnElement[bool]) -> StatusTotals:
    statement = select(
        func.count().filter(_IS_REDEEMED),
        func.count().filter(STATUS_CONDITIONS[RedemptionStatus.REJECTED]),
        func.count().filter(STATUS_CONDITIONS[RedemptionStatus.REVERSED]),
        func.count(col(Redemption.customer_id).distinct()).filter(_IS_REDEEMED),
    ).where(in_day)
    return StatusTotals(*(await session.exec(statement)).one())


async def _count_by_hour(
    session: AsyncSession, in_day: ColumnElement[bool], *, start: datetime, end: datetime
) -> list[HourTotal]:
    """Group by elapsed hours, because a wall-clock hour occurs twice on a 25-hour day."""
    elapsed_seconds = func.date_part("epoch", col(Redemption.created_at) - start)
    hour_index = func.floor(elapsed_seconds / HOUR.total_seconds())
    statement = select(hour_index, func.count()).where(in_day, _IS_REDEEMED).group_by(hour_index)
    counts = {int(index): count for index, count in await session.exec(statement)}
    hour_count = ceil((end - start) / HOUR)
    return [HourTotal(start + index * HOUR, counts.get(index, 0)) for index in range(hour_count)]


async def _count_by_site(session: AsyncSession, in_day: ColumnElement[bool]) -> list[SiteTotal]:
    statement = (
        select(Site.id, Site.name, func.count())
        .join_from(Redemption, Site)
        .where(in_day, _IS_REDEEMED)
        .group_by(col(Site.id))
        .order_by(func.count().desc(), Site.name)
    )
    return [SiteTotal(*row) for row in await session.exec(statement)]


async def _count_by_service(
    session: AsyncSession, in_day: ColumnElement[bool]
) -> list[ServiceTotal]:
    statement = (
        select(Redemption.service_name_en, Redemption.service_name_lt, func.count())
        .where(in_day, _IS_REDEEMED)
        .group_by(Redemption.service_name_en, Redemption.service_name_lt)
        .order_by(func.count().desc(), Redemption.service_name_en)
    )
    return [ServiceTotal(*row) for row in await session.exec(statement)]
