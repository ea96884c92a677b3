"""Entitlements as they stand at request time."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, true
from sqlalchemy.orm import aliased
from sqlmodel import bindparam, col, exists, select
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


# The entitlement, whether it has a used ticket, and the fields of LastRedemption or four nulls.
BalanceRow = tuple[Entitlement, bool, UUID, datetime, str, UUID]

_TICKET = aliased(CustomerCode)
_HAS_USED_TICKET = exists().where(
    col(_TICKET.entitlement_id) == Entitlement.id, col(_TICKET.status) == CodeStatus.USED
)
LAST_REDEMPTION = (
    select(Redemption.id, Redemption.created_at, Site.name, Redemption.operator_id)
    .join(Site)
    .where(
        Redemption.entitlement_id == Entitlement.id, STATUS_CONDITIONS[RedemptionStatus.REDEEMED]
    )
    .order_by(col(Redemption.created_at).desc())
    .limit(1)
    .lateral()
)
# Selects a BalanceRow, in a statement that has an outer join to LAST_REDEMPTION.
BALANCE_COLUMNS: tuple[type[Entitlement] | ColumnElement[Any], ...] = (
    Entitlement,
    _HAS_USED_TICKET,
    *LAST_REDEMPTION.columns,
)
EARLIEST_EXPIRY_FIRST = (
    col(Entitlement.valid_until),
    col(Entitlement.created_at),
    col(Entitlement.id),
)

_SELECT_BALANCES = Select[Entitlement, bool, UUID, datetime, str, UUID](
    *BALANCE_COLUMNS
).outerjoin_from(Entitlement, LAST_REDEMPTION, true())
_SELECT_ONE_BALANCE = _SELECT_BALANCES.where(col(Entitlement.id) == bindparam("entitlement_id"))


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


def build_balances(rows: Iterable[BalanceRow], *, now: datetime) -> list[Balance]:
    """Return the redeemable balances first, and otherwise keep the order of rows."""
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


async def get_balance(session: AsyncSession, *, entitlement: Entitlement, now: datetime) -> Balance:
    rows = await session.exec(_SELECT_ONE_BALANCE, params={"entitlement_id": entitlement.id})
    [balance] = build_balances(rows, now=now)
    return balance


async def list_balances(
    session: AsyncSession, *, customer: Customer, now: datetime
) -> list[Balance]:
    """Return all of the customer's balances: redeemable first, then earliest expiry first."""
    statement = _SELECT_BALANCES.where(Entitlement.customer_id == customer.id)
    return build_balances(await session.exec(statement.order_by(*EARLIEST_EXPIRY_FIRST)), now=now)
