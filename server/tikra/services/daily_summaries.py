"""Decides which administrators are due a daily summary, and records each delivery."""

from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import Administrator, Organisation, SummaryDelivery
from tikra.services.rows import insert_if_absent
from tikra.services.sessions import AdministratorContext

# In the organisation's time zone. An undelivered summary stays due until that day ends.
SUMMARY_DUE_TIME = time(7)
# The claim stays open during a whole SMTP exchange, which can outlast the default timeout.
_CLAIM_TIMEOUT = "10min"

_SELECT_RECIPIENTS = (
    select(Administrator, Organisation)
    .join(Organisation)
    .where(Administrator.active, Administrator.daily_summary_enabled)
)


class DueSummary(NamedTuple):
    administrator_id: UUID
    summary_date: date


async def list_due_summaries(session: AsyncSession, *, now: datetime) -> list[DueSummary]:
    candidates = []
    for administrator, organisation in await session.exec(_SELECT_RECIPIENTS):
        local_now = now.astimezone(ZoneInfo(organisation.timezone))
        if local_now.time() >= SUMMARY_DUE_TIME:
            candidates.append(DueSummary(administrator.id, local_now.date() - timedelta(days=1)))

    statement = select(SummaryDelivery.administrator_id, col(SummaryDelivery.summary_date)).where(
        col(SummaryDelivery.summary_date).in_({summary.summary_date for summary in candidates})
    )
    delivered = {DueSummary(*row) for row in await session.exec(statement)}
    return [summary for summary in candidates if summary not in delivered]


async def claim_summary(
    session: AsyncSession, *, summary: DueSummary, now: datetime
) -> AdministratorContext | None:
    """Record the delivery and return its recipient, or return None if nothing is to be sent.

    Commit only after sending: a rollback releases the claim for a retry, and a concurrent claim
    waits for this transaction's outcome.
    """
    statement = _SELECT_RECIPIENTS.where(Administrator.id == summary.administrator_id)
    row = (await session.exec(statement)).one_or_none()
    if row is None:
        return None
    await session.exec(
        select(func.set_config("idle_in_transaction_session_timeout", _CLAIM_TIMEOUT, True))
    )
    delivery = await insert_if_absent(session, SummaryDelivery(created_at=now, **summary._asdict()))
    return None if delivery is None else AdministratorContext(*row)
