"""Issuing and revoking batches of tickets."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID, uuid4

from anyio import to_thread
from pydantic import Field
from sqlmodel import col, func, insert, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import InvalidInputError, Violation
from tikra.models import (
    AuditAction,
    CodeKind,
    CodeStatus,
    Customer,
    CustomerCode,
    Entitlement,
    ServicePreset,
    TicketBatch,
)
from tikra.models.base import Row
from tikra.services.audit import Actor, record_audit_event
from tikra.services.catalogue import build_entitlement_input
from tikra.services.codes import CodeInput, build_code
from tikra.services.dates import get_local_date
from tikra.services.entitlements import build_entitlement
from tikra.services.input_fields import InputModel, Name, UseCount
from tikra.services.organisations import lock_organisation
from tikra.services.rows import get_row

MAX_TICKET_COUNT = 1000


class TicketBatchInput(InputModel):
    """valid_from defaults to today. uses and valid_until default to the preset's values."""

    preset_id: UUID
    ticket_count: int = Field(ge=1, le=MAX_TICKET_COUNT)
    uses: UseCount | None = None
    valid_from: date | None = None
    valid_until: date | None = None
    note: Name | None = None


class _TicketRows(NamedTuple):
    customer: Customer
    entitlement: Entitlement
    code: CustomerCode


async def issue_ticket_batch(
    session: AsyncSession, *, actor: Actor, data: TicketBatchInput, now: datetime
) -> TicketBatch:
    """Create an anonymous customer, an entitlement and a code for each ticket."""
    preset = await get_row(
        session, ServicePreset, organisation_id=actor.organisation_id, row_id=data.preset_id
    )
    batch_id = uuid4()
    # Building thousands of entities on the event loop would delay lookups.
    tickets = await to_thread.run_sync(
        lambda: [
            _build_ticket(preset, batch_id=batch_id, number=number, actor=actor, data=data, now=now)
            for number in range(1, data.ticket_count + 1)
        ]
    )
    entitlement = tickets[0].entitlement
    _check_not_expired(entitlement, now=now)

    batch = TicketBatch(
        id=batch_id,
        organisation_id=actor.organisation_id,
        created_at=now,
        number=await _allocate_batch_number(session, organisation_id=actor.organisation_id),
        note=data.note,
        service_name_en=entitlement.service_name_en,
        service_name_lt=entitlement.service_name_lt,
        ticket_count=data.ticket_count,
        uses_per_ticket=entitlement.total_uses,
        valid_from=entitlement.valid_from,
        valid_until=entitlement.valid_until,
    )
    session.add(batch)
    await session.flush()
    await _insert_rows(session, [ticket.customer for ticket in tickets])
    await _insert_rows(session, [ticket.entitlement for ticket in tickets])
    await _insert_rows(session, [ticket.code for ticket in tickets])
    _record_batch_event(session, AuditAction.TICKET_BATCH_ISSUED, actor=actor, batch=batch, now=now)
    return batch


def _build_ticket(
    preset: ServicePreset,
    *,
    batch_id: UUID,
    number: int,
    actor: Actor,
    data: TicketBatchInput,
    now: datetime,
) -> _TicketRows:
    # The random part avoids the organisation's own ids. The padded number sorts a batch's tickets.
    external_id = f"T-{batch_id.hex[:8].upper()}-{number:04}"
    customer = Customer(
        organisation_id=actor.organisation_id, external_id=external_id, created_at=now
    )
    entitlement_input = build_entitlement_input(
        preset,
        external_id=external_id,
        customer_id=customer.id,
        valid_from=data.valid_from or get_local_date(now, actor.timezone),
        valid_until=data.valid_until,
        uses=data.uses,
    )
    entitlement = build_entitlement(actor=actor, data=entitlement_input, now=now)
    code_input = CodeInput(
        customer_id=customer.id, kind=CodeKind.TICKET, entitlement_id=entitlement.id
    )
    code = build_code(actor=actor, data=code_input, entitlement=entitlement, now=now)
    code.ticket_batch_id = batch_id
    return _TicketRows(customer, entitlement, code)


def _check_not_expired(entitlement: Entitlement, *, now: datetime) -> None:
    if entitlement.valid_until < now:
        raise InvalidInputError(
            f"validUntil must not be in the past, got {entitlement.valid_until.isoformat()}",
            violation=Violation.VALID_UNTIL_TOO_EARLY,
            field="valid_until",
        )


async def _allocate_batch_number(session: AsyncSession, *, organisation_id: UUID) -> int:
    await lock_organisation(session, organisation_id=organisation_id)
    statement = select(func.coalesce(func.max(TicketBatch.number), 0)).where(
        TicketBatch.organisation_id == organisation_id
    )
    return (await session.exec(statement)).one() + 1


async def _insert_rows(session: AsyncSession, rows: Sequence[Row]) -> None:
    await session.exec(insert(type(rows[0])), params=[row.model_dump() for row in rows])


async def revoke_ticket_batch(
    session: AsyncSession, *, actor: Actor, batch_id: UUID, now: datetime
) -> TicketBatch:
    batch = await get_row(
        session, TicketBatch, organisation_id=actor.organisation_id, row_id=batch_id, lock=True
    )
    if batch.revoked_at is None:
        batch.revoked_at = now
        # Used codes are revoked too, or reversing their redemption would reactivate them.
        await session.exec(
            update(CustomerCode)
            .where(col(CustomerCode.ticket_batch_id) == batch.id)
            .values(status=CodeStatus.REVOKED)
        )
        _record_batch_event(
            session, AuditAction.TICKET_BATCH_REVOKED, actor=actor, batch=batch, now=now
        )
    return batch


def _record_batch_event(
    session: AsyncSession, action: AuditAction, *, actor: Actor, batch: TicketBatch, now: datetime
) -> None:
    record_audit_event(
        session,
        action,
        actor=actor,
        subject_id=batch.id,
        subject_name=f"#{batch.number} {batch.service_name_en}",
        details={"ticket_count": batch.ticket_count},
        now=now,
    )
