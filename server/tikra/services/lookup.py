"""Resolves scanned or typed text to an outcome and, for a valid code, an account."""

from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlmodel import bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import CodeKind, CodeStatus, Customer, CustomerCode, Entitlement, Site
from tikra.services.balances import Balance, list_recent_balances
from tikra.services.code_format import is_valid_code, normalize_code
from tikra.services.redeemability import get_code_expiry, get_code_status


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


_SELECT_CODE = (
    select(CustomerCode, Customer, Entitlement.valid_until, Site.name)
    .join_from(CustomerCode, Customer)
    .outerjoin_from(CustomerCode, Entitlement)
    .outerjoin_from(CustomerCode, Site)
    .where(
        col(CustomerCode.code) == bindparam("code"),
        col(CustomerCode.organisation_id) == bindparam("organisation_id"),
        CustomerCode.status != CodeStatus.REVOKED,
    )
)


async def look_up_code(
    session: AsyncSession, *, organisation_id: UUID, text: str, now: datetime
) -> LookupResult:
    normalized_code = normalize_code(text)
    if not is_valid_code(normalized_code):
        return LookupResult(LookupOutcome.UNRECOGNISED)
    parameters = {"code": normalized_code, "organisation_id": organisation_id}
    row = (await session.exec(_SELECT_CODE, params=parameters)).one_or_none()
    if row is None:
        return LookupResult(LookupOutcome.UNRECOGNISED)

    code, customer, valid_until, used_site_name = row
    status = get_code_status(code, valid_until=valid_until, now=now)
    expires_at = get_code_expiry(code, valid_until=valid_until)
    if status is CodeStatus.USED:
        return LookupResult(
            LookupOutcome.ALREADY_USED, code.kind, expires_at, code.used_at, used_site_name
        )
    if status is CodeStatus.EXPIRED:
        return LookupResult(LookupOutcome.EXPIRED, code.kind, expires_at)

    balances = await list_recent_balances(session, customer=customer, now=now)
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
