"""Queries over ticket batches and the current status of their tickets."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum, auto
from typing import NamedTuple
from uuid import UUID

from sqlmodel import bindparam, case, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import CodeStatus, CustomerCode, Entitlement, EntitlementStatus, TicketBatch
from tikra.services.pagination import Page, build_page, limit_to_page
from tikra.services.rows import get_row


class TicketStatus(StrEnum):
    UNUSED = auto()
    PARTLY_USED = auto()
    USED = auto()
    SUSPENDED = auto()
    EXPIRED = auto()
    REVOKED = auto()


# A ticket with one of these statuses can be redeemed once its validity starts.
VALID_STATUSES = (TicketStatus.UNUSED, TicketStatus.PARTLY_USED)

# USED precedes REVOKED, so that a revoked batch still shows how many tickets were redeemed.
_STATUS = case(
    (col(Entitlement.exhausted_at).is_not(None), TicketStatus.USED.value),
    (col(CustomerCode.status) == CodeStatus.REVOKED, TicketStatus.REVOKED.value),
    (col(Entitlement.status) == EntitlementStatus.SUSPENDED, TicketStatus.SUSPENDED.value),
    (col(Entitlement.valid_until) < bindparam("now"), TicketStatus.EXPIRED.value),
    (col(Entitlement.used_count) > 0, TicketStatus.PARTLY_USED.value),
    else_=TicketStatus.UNUSED.value,
).label("ticket_status")

_SELECT_TICKETS = (
    select(CustomerCode, Entitlement, _STATUS)
    .join_from(CustomerCode, Entitlement)
    .where(col(CustomerCode.ticket_batch_id) == bindparam("batch_id"))
    .order_by(Entitlement.external_id)
)


class BatchUsage(NamedTuple):
    batch: TicketBatch
    status_counts: Counter[TicketStatus]

    @property
    def valid_count(self) -> int:
        return sum(self.status_counts[status] for status in VALID_STATUSES)


class BatchTicket(NamedTuple):
    # The batch's number and the position in it, such as 12-0042.
    serial_number: str
    code: CustomerCode
    entitlement: Entitlement
    status: TicketStatus


async def get_batch_usage(
    session: AsyncSession, *, organisation_id: UUID, batch_id: UUID, now: datetime
) -> BatchUsage:
    batch = await get_row(session, TicketBatch, organisation_id=organisation_id, row_id=batch_id)
    [usage] = await _count_statuses(session, [batch], now=now)
    return usage


async def get_batch_usage_page(
    session: AsyncSession, *, organisation_id: UUID, page_number: int, now: datetime
) -> Page[BatchUsage]:
    """Return a page of the organisation's batches, newest first."""
    statement = (
        select(TicketBatch)
        .where(TicketBatch.organisation_id == organisation_id)
        .order_by(col(TicketBatch.number).desc())
    )
    batches = (await session.exec(limit_to_page(statement, page_number))).all()
    return build_page(await _count_statuses(session, batches, now=now), page_number)


async def _count_statuses(
    session: AsyncSession, batches: Sequence[TicketBatch], *, now: datetime
) -> list[BatchUsage]:
    usages = {batch.id: BatchUsage(batch, Counter()) for batch in batches}
    statement = (
        select(TicketBatch.id, _STATUS, func.count())
        .join_from(TicketBatch, CustomerCode)
        .join_from(CustomerCode, Entitlement)
        .where(col(CustomerCode.ticket_batch_id).in_(usages))
        .group_by(col(TicketBatch.id), _STATUS)
    )
    for batch_id, status, ticket_count in await session.exec(statement, params={"now": now}):
        usages[batch_id].status_counts[TicketStatus(status)] = ticket_count
    return list(usages.values())


async def get_ticket_page(
    session: AsyncSession, *, batch: TicketBatch, page_number: int, now: datetime
) -> Page[BatchTicket]:
    statement = limit_to_page(_SELECT_TICKETS, page_number)
    rows = await session.exec(statement, params={"batch_id": batch.id, "now": now})
    return build_page([_build_ticket(batch, *row) for row in rows], page_number)


async def list_valid_tickets(
    session: AsyncSession, *, batch: TicketBatch, now: datetime
) -> list[BatchTicket]:
    statement = _SELECT_TICKETS.where(_STATUS.in_([status.value for status in VALID_STATUSES]))
    rows = await session.exec(statement, params={"batch_id": batch.id, "now": now})
    return [_build_ticket(batch, *row) for row in rows]


def _build_ticket(
    batch: TicketBatch, code: CustomerCode, entitlement: Entitlement, status: str
) -> BatchTicket:
    position = entitlement.external_id.rpartition("-")[2]
    return BatchTicket(f"{batch.number}-{position}", code, entitlement, TicketStatus(status))
