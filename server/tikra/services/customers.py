from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import AuditAction, Customer
from tikra.services.audit import Actor, record_audit_event
from tikra.services.input_fields import ExternalId, InputModel
from tikra.services.rows import insert_if_absent


class CustomerInput(InputModel):
    external_id: ExternalId


async def create_customer(
    session: AsyncSession, *, actor: Actor, data: CustomerInput, now: datetime
) -> Customer:
    """Create a customer, or return the existing one with the same external_id."""
    if customer := await insert_customer(session, actor=actor, data=data, now=now):
        return customer
    return await get_customer_by_external_id(
        session, organisation_id=actor.organisation_id, external_id=data.external_id
    )


async def get_customer_by_external_id(
    session: AsyncSession, *, organisation_id: UUID, external_id: str
) -> Customer:
    statement = select(Customer).where(
        Customer.organisation_id == organisation_id, Customer.external_id == external_id
    )
    return (await session.exec(statement)).one()


async def insert_customer(
    session: AsyncSession, *, actor: Actor, data: CustomerInput, now: datetime
) -> Customer | None:
    """Return the new customer, or None if data.external_id is taken."""
    customer = await insert_if_absent(
        session,
        Customer(
            organisation_id=actor.organisation_id, external_id=data.external_id, created_at=now
        ),
    )
    if customer is None:
        return None
    record_audit_event(
        session,
        AuditAction.CUSTOMER_CREATED,
        actor=actor,
        subject_id=customer.id,
        subject_name=customer.external_id,
        customer_id=customer.id,
        now=now,
    )
    return customer
