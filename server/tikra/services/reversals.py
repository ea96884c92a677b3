"""Returns the use that a mistaken redemption charged."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import ConflictError, Violation
from tikra.models import (
    AuditAction,
    CodeStatus,
    CustomerCode,
    Entitlement,
    EntitlementStatus,
    Redemption,
    RedemptionStatus,
)
from tikra.services.audit import Actor, record_audit_event
from tikra.services.input_fields import InputModel, Reason
from tikra.services.rows import get_row


class ReversalInput(InputModel):
    reason: Reason


async def reverse_redemption(
    session: AsyncSession, *, actor: Actor, redemption_id: UUID, data: ReversalInput, now: datetime
) -> Redemption:
    organisation_id = actor.organisation_id
    redemption = await get_row(
        session, Redemption, organisation_id=organisation_id, row_id=redemption_id
    )
    entitlement = await get_row(
        session,
        Entitlement,
        organisation_id=organisation_id,
        row_id=redemption.entitlement_id,
        lock=True,
    )
    # A concurrent reversal may have committed while this one waited for the lock.
    await session.refresh(redemption)
    if redemption.status is not RedemptionStatus.REDEEMED:
        raise ConflictError(
            f"Redemption {redemption_id} cannot be reversed, because it is {redemption.status}",
            violation=Violation.NOT_REVERSIBLE,
        )

    redemption.reversed_at = now
    redemption.reversal_reason = data.reason
    _restore_use(entitlement, period_index=redemption.period_index)
    await _reactivate_used_tickets(session, entitlement_id=entitlement.id)
    record_audit_event(
        session,
        AuditAction.REDEMPTION_REVERSED,
        actor=actor,
        subject_id=redemption.id,
        subject_name=redemption.service_name_en,
        customer_id=redemption.customer_id,
        details={"reason": data.reason},
        now=now,
    )
    return redemption


def _restore_use(entitlement: Entitlement, *, period_index: int) -> None:
    entitlement.used_count -= 1
    entitlement.exhausted_at = None
    if period_index == entitlement.period_index:
        entitlement.period_used -= 1
    if entitlement.status is EntitlementStatus.EXHAUSTED:
        entitlement.status = EntitlementStatus.ACTIVE


async def _reactivate_used_tickets(session: AsyncSession, *, entitlement_id: UUID) -> None:
    await session.exec(
        update(CustomerCode)
        .where(
            col(CustomerCode.entitlement_id) == entitlement_id,
            col(CustomerCode.status) == CodeStatus.USED,
        )
        .values(status=CodeStatus.ACTIVE, used_at=None, used_site_id=None)
    )
