"""Resolves scanned or typed text to an outcome and, for a valid code, an account."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import and_, bindparam, col, func, true
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from tikra.models import CodeKind, CodeStatus, Customer, CustomerCode, Entitlement, Site
from tikra.services.balances import (
    BALANCE_COLUMNS,
    EARLIEST_EXPIRY_FIRST,
    LAST_REDEMPTION,
    Balance,
    build_balances,
)
from tikra.services.code_format import is_valid_code, normalize_code
from tikra.services.redeemability import get_code_expiry, get_code_status

ENDED_ENTITLEMENT_VISIBILITY = timedelta(days=30)


class LookupOutcome(StrEnum):
    VALID = "VALID"
    ALREADY_USED = "ALREADY_USED"
    EXPIRED = "EXPIRED"
    UNRECOGNISED = "UNRECOGNISED"


class LookupResult(NamedTuple):
    outcome: LookupOutcome
    code_kind: CodeKind | None = None
    expires_at: datetime | None = None
    used_at: datetime | None = None
    used_site_name: str | None = None
    customer: Customer | None = None
    balances: Sequence[Balance] = ()
    ticket_entitlement_id: UUID | None = None


_TICKET_ENTITLEMENT = aliased(Entitlement)
_USED_SITE = aliased(Site)
_IS_LISTED_ENTITLEMENT = and_(
    Entitlement.customer_id == Customer.id,
    # LEAST ignores a null exhausted_at.
    func.least(Entitlement.valid_until, Entitlement.exhausted_at) >= bindparam("cutoff"),
)
# One row for each listed entitlement, or a single row with a null entitlement if there is none.
_SELECT_ACCOUNT = (
    Select[*tuple[Any, ...]](
        CustomerCode,
        Customer,
        col(_TICKET_ENTITLEMENT.valid_until),
        col(_USED_SITE.name),
        *BALANCE_COLUMNS,
    )
    .join_from(CustomerCode, Customer)
    .outerjoin(_TICKET_ENTITLEMENT, col(CustomerCode.entitlement_id) == _TICKET_ENTITLEMENT.id)
    .outerjoin(_USED_SITE, col(CustomerCode.used_site_id) == _USED_SITE.id)
    .outerjoin(Entitlement, _IS_LISTED_ENTITLEMENT)
    .outerjoin(LAST_REDEMPTION, true())
    .where(
        col(CustomerCode.code) == bindparam("code"),
        col(CustomerCode.organisation_id) == bindparam("organisation_id"),
        CustomerCode.status != CodeStatus.REVOKED,
    )
    .order_by(*EARLIEST_EXPIRY_FIRST)
)


async def look_up_code(
    session: AsyncSession, *, organisation_id: UUID, text: str, now: datetime
) -> LookupResult:
    normalized_code = normalize_code(text)
    if not is_valid_code(normalized_code):
        return LookupResult(LookupOutcome.UNRECOGNISED)
    parameters = {
        "code": normalized_code,
        "organisation_id": organisation_id,
        "cutoff": now - ENDED_ENTITLEMENT_VISIBILITY,
    }
    rows = (await session.exec(_SELECT_ACCOUNT, params=parameters)).all()
    if not rows:
        return LookupResult(LookupOutcome.UNRECOGNISED)

    code, customer, valid_until, used_site_name = rows[0][:4]
    status = get_code_status(code, valid_until=valid_until, now=now)
    expires_at = get_code_expiry(code, valid_until=valid_until)
    if status is CodeStatus.USED:
        return LookupResult(
            LookupOutcome.ALREADY_USED, code.kind, expires_at, code.used_at, used_site_name
        )
    if status is CodeStatus.EXPIRED:
        return LookupResult(LookupOutcome.EXPIRED, code.kind, expires_at)

    balances = build_balances((row[4:] for row in rows if row[4] is not None), now=now)
    # The sort is stable, so it only moves a ticket's own entitlement to the front.
    balances.sort(key=lambda balance: balance.entitlement.id != code.entitlement_id)
    return LookupResult(
        LookupOutcome.VALID,
        code.kind,
        expires_at,
        customer=customer,
        balances=balances,
        ticket_entitlement_id=code.entitlement_id,
    )
