"""Entitlements as they stand at request time."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import true
from sqlmodel import bindparam, col, exists, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from tikra.models import (
    CodeStatus,
    Customer,
    CustomerCode,
    Entitlement,
    EntitlementStatus,
    Redemption,
    RedemptionStatus,
    RejectionCode,
    Site,
)
from tikra.services.periods import Period, get_current_period
from tikra.services.redeemability import (
    get_entitlement_status,
    get_rejection_code,
    get_remaining_uses,
)
from tikra.services.redemption_history import STATUS_CONDITIONS

ENDED_ENTITLEMENT_VISIBILITY = timedelta(days=30)


class LastRedemption(NamedTuple):
    id: UUID
    created_at: datetime
    site_name: str
    operator_id: UUID


class Balance(NamedTuple):
    entitlement: Entitlement
    status: EntitlementStatus
    period: Period
    remaining_uses: int | None
    rejection_code: RejectionCode | None
    last_redemption: LastRedemption | None


_BalanceSelect = Select[Entitlement, bool, UUID, datetime, str, UUID]

_HAS_USED_TICKET = exists().where(
    col(CustomerCode.entitlement_id) == Entitlement.id, col(CustomerCode.status) == CodeStatus.USED
)
_LAST_REDEMPTION = (
    select(Redemption.id, Redemption.created_at, Site.name, Redemption.operator_id)
    .join(Site)
    .where(
        Redemption.entitlement_id == Entitlement.id, STATUS_CONDITIONS[RedemptionStatus.REDEEMED]
    )
    .order_by(col(Redemption.created_at).desc())
    .limit(1)
    .lateral()
)
_SELECT_BALANCES = _BalanceSelect(Entitlement, _HAS_USED_TICKET, _LAST_REDEMPTION).outerjoin_from(
    Entitlement, _LAST_REDEMPTION, true()
)
_SELECT_ONE_BALANCE = _SELECT_BALANCES.where(col(Entitlement.id) == bindparam("entitlement_id"))
_SELECT_CUSTOMER_BALANCES = _SELECT_BALANCES.where(
    col(Entitlement.customer_id) == bindparam("customer_id")
).order_by(col(Entitlement.valid_until), col(Entitlement.created_at), col(Entitlement.id))
_SELECT_RECENT_BALANCES = _SELECT_CUSTOMER_BALANCES.where(
    col(Entitlement.valid_until) >= bindparam("cutoff"),
    or_(
        col(Entitlement.exhausted_at).is_(None),
        col(Entitlement.exhausted_at) >= bindparam("cutoff"),
    ),
)


def build_balance(
    entitlement: Entitlement,
    *,
    has_used_ticket: bool,
    last_redemption: LastRedemption | None,
    now: datetime,
) -> Balance:
    period = get_current_period(entitlement, now=now)
    return Balance(
        entitlement=entitlement,
        status=get_entitlement_status(entitlement, now=now),
        period=period,
        remaining_uses=get_remaining_uses(entitlement, period=period),
        rejection_code=get_rejection_code(
            entitlement, period=period, has_used_ticket=has_used_ticket, now=now
        ),
        last_redemption=last_redemption,
    )


async def get_balance(session: AsyncSession, *, entitlement: Entitlement, now: datetime) -> Balance:
    parameters = {"entitlement_id": entitlement.id}
    [balance] = await _load_balances(session, _SELECT_ONE_BALANCE, parameters, now)
    return balance


async def list_balances(
    session: AsyncSession, *, customer: Customer, now: datetime
) -> list[Balance]:
    """Return all of the customer's balances: redeemable first, then earliest expiry first."""
    parameters = {"customer_id": customer.id}
    return await _load_balances(session, _SELECT_CUSTOMER_BALANCES, parameters, now)


async def list_recent_balances(
    session: AsyncSession, *, customer: Customer, now: datetime
) -> list[Balance]:
    """Like list_balances, without those that ended over ENDED_ENTITLEMENT_VISIBILITY ago."""
    parameters = {"customer_id": customer.id, "cutoff": now - ENDED_ENTITLEMENT_VISIBILITY}
    return await _load_balances(session, _SELECT_RECENT_BALANCES, parameters, now)


async def _load_balances(
    session: AsyncSession,
    statement: _BalanceSelect,
    parameters: Mapping[str, object],
    now: datetime,
) -> list[Balance]:
    rows = await session.exec(statement, params=parameters)
    balances = [
        build_balance(
            entitlement,
            has_used_ticket=has_used_ticket,
            last_redemption=(
                LastRedemption(redemption_id, redeemed_at, site_name, operator_id)
                if redemption_id
                else None
            ),
            now=now,
        )
        for entitlement, has_used_ticket, redemption_id, redeemed_at, site_name, operator_id in rows
    ]
    return sorted(balances, key=lambda balance: balance.rejection_code is not None)
