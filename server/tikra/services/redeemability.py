"""Pure functions that decide what an entitlement or a code allows at a given time."""

from datetime import datetime

from tikra.models import (
    CodeStatus,
    CustomerCode,
    Entitlement,
    EntitlementKind,
    EntitlementStatus,
    RejectionCode,
)
from tikra.services.periods import Period


def get_rejection_code(
    entitlement: Entitlement, *, period: Period, has_used_ticket: bool, now: datetime
) -> RejectionCode | None:
    """Return why entitlement cannot be redeemed at now, or None if it can."""
    status = get_entitlement_status(entitlement, now=now)
    if status is EntitlementStatus.SUSPENDED:
        return RejectionCode.SUSPENDED
    if status is EntitlementStatus.EXHAUSTED:
        return RejectionCode.ALREADY_USED if has_used_ticket else RejectionCode.EXHAUSTED
    if status is EntitlementStatus.EXPIRED:
        return RejectionCode.EXPIRED
    if now < entitlement.valid_from:
        return RejectionCode.NOT_YET_VALID
    if get_remaining_uses(entitlement, period=period) == 0:
        return RejectionCode.EXHAUSTED
    return None


def get_entitlement_status(entitlement: Entitlement, *, now: datetime) -> EntitlementStatus:
    """Return the stored status, or EXPIRED for an active entitlement whose validity has ended."""
    if entitlement.status is EntitlementStatus.ACTIVE and has_validity_ended(entitlement, now=now):
        return EntitlementStatus.EXPIRED
    return entitlement.status


def has_validity_ended(entitlement: Entitlement, *, now: datetime) -> bool:
    if entitlement.kind is EntitlementKind.SUBSCRIPTION:
        # The last period is half-open, so it excludes valid_until.
        return now >= entitlement.valid_until
    return now > entitlement.valid_until


def get_remaining_uses(entitlement: Entitlement, *, period: Period) -> int | None:
    """Return the uses that remain in period, or None if they are unlimited."""
    if entitlement.total_uses is not None:
        return entitlement.total_uses - entitlement.used_count
    if entitlement.period_uses is not None:
        return entitlement.period_uses - period.used_count
    return None


def get_code_expiry(code: CustomerCode, *, valid_until: datetime | None) -> datetime | None:
    """Return when code expires. valid_until is that of a ticket's entitlement."""
    return min((limit for limit in (code.expires_at, valid_until) if limit), default=None)


def get_code_status(
    code: CustomerCode, *, valid_until: datetime | None, now: datetime
) -> CodeStatus:
    """Return the stored status, or EXPIRED for an active code past its expiry."""
    expires_at = get_code_expiry(code, valid_until=valid_until)
    if code.status is CodeStatus.ACTIVE and expires_at is not None and now > expires_at:
        return CodeStatus.EXPIRED
    return code.status
