"""Issuing and revoking batches of tickets."""

from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field
from sqlmodel import col, func, select, update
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
from tikra.services.audit import Actor, record_audit_event
from tikra.services.bulk_insert import insert_rows
from tikra.services.catalogue import build_entitlement_input
from tikra.services.code_format import generate_code
from tikra.services.codes import CodeInput, build_code
from tikra.services.dates import check_not_past, get_local_date
from tikra.services.entitlements import build_entitlement
from tikra.services.input_fields import DateOrInstant, InputModel, Name, UseCount
from tikra.services.organisations import lock_organisation
from tikra.services.rows import get_row

MAX_TICKET_COUNT = 1000


class TicketBatchInput(InputModel):
    """valid_from defaults to today. uses and valid_until default to the preset's values."""

    preset_id: UUID
    ticket_count: int = Field(ge=1, le=MAX_TICKET_COUNT)
    uses: UseCount | None = None
    valid_from: DateOrInstant | None = None
    valid_until: DateOrInstant | None = None
    note: Name | None = None


async def issue_ticket_batch(
    session: AsyncSession, *, actor: Actor, data: TicketBatchInput, now: datetime
) -> TicketBatch:
    """Create an anonymous customer, an entitlement and a code for each ticket."""
    preset = await get_row(
        session, ServicePreset, organisation_id=actor.organisation_id, row_id=data.preset_id
    )
    entitlement = _build_prototype_entitlement(preset, actor=actor, data=data, now=now)
    if entitlement.total_uses is None:
        raise InvalidInputError(
            f"presetId {preset.id} must be a one-time service, got {preset.kind}",
            violation=Violation.TICKET_NOT_ALLOWED,
            field="preset_id",
        )
    check_not_past(entitlement.valid_until, field="valid_until", now=now)

    batch = TicketBatch(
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
    await _insert_tickets(session, batch, entitlement, actor=actor, now=now)
    _record_batch_event(session, AuditAction.TICKET_BATCH_ISSUED, actor=actor, batch=batch, now=now)
    return batch


def _build_prototype_entitlement(
    preset: ServicePreset, *, actor: Actor, data: TicketBatchInput, now: datetime
) -> Entitlement:
    """Return the entitlement that each ticket gets a copy of, with ids of its own."""
    entitlement_input = build_entitlement_input(
        preset,
        external_id="prototype",
        customer_id=uuid4(),
        valid_from=data.valid_from or get_local_date(now, actor.timezone),
        valid_until=data.valid_until,
        uses=data.uses,
    )
    return build_entitlement(actor=actor, data=entitlement_input, now=now)


async def _allocate_batch_number(session: AsyncSession, *, organisation_id: UUID) -> int:
    await lock_organisation(session, organisation_id=organisation_id)
    statement = select(func.coalesce(func.max(TicketBatch.number), 0)).where(
        TicketBatch.organisation_id == organisation_id
    )
    return (await session.exec(statement)).one() + 1


async def _insert_tickets(
    session: AsyncSession,
    batch: TicketBatch,
    entitlement: Entitlement,
    *,
    actor: Actor,
    now: datetime,
) -> None:
    """Copy column values, because constructing a table object costs more than inserting it."""
    code_input = CodeInput(
        customer_id=entitlement.customer_id, kind=CodeKind.TICKET, entitlement_id=entitlement.id
    )
    code = build_code(actor=actor, data=code_input, entitlement=entitlement, now=now)
    customer_values = {"organisation_id": actor.organisation_id, "created_at": now}
    entitlement_values = entitlement.model_dump()
    code_values = code.model_dump() | {"ticket_batch_id": batch.id}

    customers, entitlements, codes = [], [], []
    for position in range(1, batch.ticket_count + 1):
        # The random part avoids the organisation's own ids. The padded position sorts the tickets.
        external_id = f"T-{batch.id.hex[:8].upper()}-{position:04}"
        customer_id, entitlement_id = uuid4(), uuid4()
        customers.append(dict(customer_values, id=customer_id, external_id=external_id))
        entitlements.append(
            dict(
                entitlement_values,
                id=entitlement_id,
                external_id=external_id,
                customer_id=customer_id,
            )
        )
        codes.append(
            dict(
                code_values,
                id=uuid4(),
                code=generate_code(),
                customer_id=customer_id,
                entitlement_id=entitlement_id,
            )
        )
    await insert_rows(session, Customer, iter(customers))
    await insert_rows(session, Entitlement, iter(entitlements))
    await insert_rows(session, CustomerCode, iter(codes))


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
