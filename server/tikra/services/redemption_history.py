"""Queries over stored redemptions, newest first."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, true
from sqlmodel import and_, col, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import NotFoundError
from tikra.models import Customer, Operator, Redemption, RedemptionStatus, Site
from tikra.services.dates import get_day_start, get_local_date, get_next_day_start
from tikra.services.pagination import Page, build_page, limit_to_page
from tikra.services.sessions import OperatorContext

# The SQL form of Redemption.status.
STATUS_CONDITIONS: dict[RedemptionStatus, ColumnElement[bool]] = {
    RedemptionStatus.REDEEMED: and_(
        col(Redemption.error_code).is_(None), col(Redemption.reversed_at).is_(None)
    ),
    RedemptionStatus.REJECTED: col(Redemption.error_code).is_not(None),
    RedemptionStatus.REVERSED: col(Redemption.reversed_at).is_not(None),
}

NEWEST_FIRST = (col(Redemption.created_at).desc(), col(Redemption.id).desc())

_SELECT_RECORDS = (
    select(Redemption, Customer, Operator, Site)
    .join_from(Redemption, Customer)
    .join_from(Redemption, Operator)
    .join_from(Redemption, Site)
    .order_by(*NEWEST_FIRST)
)


class RedemptionRecord(NamedTuple):
    redemption: Redemption
    customer: Customer
    operator: Operator
    site: Site


class ServiceNames(NamedTuple):
    service_name_en: str
    service_name_lt: str


@dataclass(frozen=True, kw_only=True)
class RedemptionFilter:
    """A field that is None matches every row. The time range is half-open."""

    organisation_id: UUID
    created_from: datetime | None = None
    created_before: datetime | None = None
    site_id: UUID | None = None
    operator_id: UUID | None = None
    customer_id: UUID | None = None
    service_name_en: str | None = None
    status: RedemptionStatus | None = None

    def build_conditions(self) -> list[ColumnElement[bool]]:
        conditions = [col(Redemption.organisation_id) == self.organisation_id]
        if self.created_from is not None:
            conditions.append(col(Redemption.created_at) >= self.created_from)
        if self.created_before is not None:
            conditions.append(col(Redemption.created_at) < self.created_before)
        if self.site_id is not None:
            conditions.append(col(Redemption.site_id) == self.site_id)
        if self.operator_id is not None:
            conditions.append(col(Redemption.operator_id) == self.operator_id)
        if self.customer_id is not None:
            conditions.append(col(Redemption.customer_id) == self.customer_id)
        if self.service_name_en is not None:
            conditions.append(col(Redemption.service_name_en) == self.service_name_en)
        if self.status is not None:
            conditions.append(STATUS_CONDITIONS[self.status])
        return conditions


def build_keyset_condition(created_at: datetime, redemption_id: UUID) -> ColumnElement[bool]:
    """Match the rows that follow the given one in NEWEST_FIRST order."""
    return tuple_(Redemption.created_at, Redemption.id) < (created_at, redemption_id)


async def list_redemptions(
    session: AsyncSession,
    *,
    filters: RedemptionFilter,
    after: Redemption | None = None,
    limit: int | None = None,
) -> list[RedemptionRecord]:
    """Return up to limit records. after is the last redemption of the previous call."""
    statement = _SELECT_RECORDS.where(*filters.build_conditions()).limit(limit)
    if after is not None:
        statement = statement.where(build_keyset_condition(after.created_at, after.id))
    return [RedemptionRecord(*row) for row in await session.exec(statement)]


async def get_redemption_page(
    session: AsyncSession, *, filters: RedemptionFilter, page_number: int
) -> Page[RedemptionRecord]:
    # Select the ids first, so that the rows before the page are skipped without being joined.
    ids = select(Redemption.id).where(*filters.build_conditions()).order_by(*NEWEST_FIRST)
    statement = _SELECT_RECORDS.where(col(Redemption.id).in_(limit_to_page(ids, page_number)))
    return build_page(
        [RedemptionRecord(*row) for row in await session.exec(statement)], page_number
    )


async def get_redemption(
    session: AsyncSession, *, filters: RedemptionFilter, redemption_id: UUID
) -> RedemptionRecord:
    """Return the record, or raise NotFoundError if it is missing or outside filters."""
    statement = _SELECT_RECORDS.where(Redemption.id == redemption_id, *filters.build_conditions())
    row = (await session.exec(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"Redemption {redemption_id} does not exist")
    return RedemptionRecord(*row)


async def list_operator_redemptions_today(
    session: AsyncSession, *, context: OperatorContext, now: datetime
) -> list[RedemptionRecord]:
    """Return the operator's redemptions on the current calendar day of their site."""
    timezone = context.site.timezone
    today = get_local_date(now, timezone)
    filters = RedemptionFilter(
        organisation_id=context.operator.organisation_id,
        operator_id=context.operator.id,
        created_from=get_day_start(today, timezone),
        created_before=get_next_day_start(today, timezone),
    )
    return await list_redemptions(session, filters=filters)


async def list_redeemed_services(
    session: AsyncSession, *, organisation_id: UUID
) -> list[ServiceNames]:
    """Return each service that has a redemption.

    DISTINCT would read every redemption. This loose index scan reads one row per service.
    """
    first_service = (
        select(Redemption.service_name_en, Redemption.service_name_lt)
        .where(Redemption.organisation_id == organisation_id)
        .order_by(Redemption.service_name_en)
        .limit(1)
    )
    services = first_service.cte(recursive=True)
    next_service = first_service.where(
        col(Redemption.service_name_en) > services.c.service_name_en
    ).lateral()
    services = services.union_all(next_service.select().join_from(services, next_service, true()))
    statement = select(services.c.service_name_en, services.c.service_name_lt)
    return [ServiceNames(*row) for row in await session.exec(statement)]
