"""The redemption transaction."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import ConflictError, Violation
from tikra.models import (
    CodeStatus,
    CustomerCode,
    Entitlement,
    EntitlementStatus,
    Redemption,
    RedemptionResult,
)
from tikra.services.balances import Balance, LastRedemption, build_balance, get_balance
from tikra.services.periods import Period, store_period
from tikra.services.rows import get_row, insert_if_absent
from tikra.services.sessions import OperatorContext


class RedemptionOutcome(NamedTuple):
    redemption: Redemption
    balance: Balance


async def redeem_entitlement(
    session: AsyncSession,
    *,
    context: OperatorContext,
    redemption_id: UUID,
    entitlement_id: UUID,
    now: datetime,
) -> RedemptionOutcome:
    """Store the attempt and charge one use if the rules allow it.

    A repeated redemption_id charges nothing, and returns the stored attempt with the current
    balance.
    """
    # Every change to an entitlement's counters and tickets happens under this row lock.
    entitlement = await get_row(
        session,
        Entitlement,
        organisation_id=context.operator.organisation_id,
        row_id=entitlement_id,
        lock=True,
    )
    balance = await _get_balance_before_use(session, entitlement, now=now)

    attempt = _build_redemption(redemption_id, context=context, balance=balance, now=now)
    if await insert_if_absent(session, attempt) is None:
        return RedemptionOutcome(
            await _get_original_redemption(session, attempt),
            await get_balance(session, entitlement=entitlement, now=now),
        )
    if attempt.result is RedemptionResult.REJECTED:
        return RedemptionOutcome(attempt, balance)

    _charge_use(entitlement, period=balance.period, now=now)
    used_ticket_count = 0
    if entitlement.status is EntitlementStatus.EXHAUSTED:
        used_ticket_count = await _mark_tickets_used(session, attempt)
    new_balance = build_balance(
        entitlement,
        has_used_ticket=used_ticket_count > 0,
        last_redemption=LastRedemption(attempt.id, now, context.site.name, attempt.operator_id),
        now=now,
    )
    return RedemptionOutcome(attempt, new_balance)


async def _get_balance_before_use(
    session: AsyncSession, entitlement: Entitlement, *, now: datetime
) -> Balance:
    """Query tickets and history only for a rejection; a success depends on the row alone."""
    balance = build_balance(entitlement, has_used_ticket=False, last_redemption=None, now=now)
    if balance.rejection_code is None:
        return balance
    return await get_balance(session, entitlement=entitlement, now=now)


def _build_redemption(
    redemption_id: UUID, *, context: OperatorContext, balance: Balance, now: datetime
) -> Redemption:
    entitlement = balance.entitlement
    return Redemption(
        id=redemption_id,
        created_at=now,
        organisation_id=entitlement.organisation_id,
        entitlement_id=entitlement.id,
        customer_id=entitlement.customer_id,
        operator_id=context.operator.id,
        site_id=context.site.id,
        service_name_en=entitlement.service_name_en,
        service_name_lt=entitlement.service_name_lt,
        period_index=balance.period.period_index,
        result=RedemptionResult.REJECTED if balance.rejection_code else RedemptionResult.OK,
        error_code=balance.rejection_code,
    )


async def _get_original_redemption(session: AsyncSession, attempt: Redemption) -> Redemption:
    original = await session.get_one(Redemption, attempt.id)
    if (
        original.entitlement_id != attempt.entitlement_id
        or original.operator_id != attempt.operator_id
    ):
        raise ConflictError(
            f"id {attempt.id} was already used with another entitlement or operator",
            violation=Violation.REDEMPTION_ID_TAKEN,
        )
    return original


def _charge_use(entitlement: Entitlement, *, period: Period, now: datetime) -> None:
    store_period(entitlement, period)
    entitlement.period_used += 1
    entitlement.used_count += 1
    if entitlement.used_count == entitlement.total_uses:
        entitlement.status = EntitlementStatus.EXHAUSTED
        entitlement.exhausted_at = now


async def _mark_tickets_used(session: AsyncSession, redemption: Redemption) -> int:
    """Mark the active tickets of the redeemed entitlement as used, and return their count."""
    statement = (
        update(CustomerCode)
        .where(
            col(CustomerCode.entitlement_id) == redemption.entitlement_id,
            col(CustomerCode.status) == CodeStatus.ACTIVE,
        )
        .values(
            status=CodeStatus.USED, used_at=redemption.created_at, used_site_id=redemption.site_id
        )
    )
    return (await session.exec(statement)).rowcount
