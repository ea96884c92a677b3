from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import NotFoundError
from tikra.models import AuditAction, Organisation
from tikra.services.audit import Actor, apply_changes, build_command_actor, record_audit_event
from tikra.services.input_fields import Email, InputModel, Name, PhoneNumber, Timezone


class OrganisationInput(InputModel):
    name: Name
    timezone: Timezone
    support_phone: PhoneNumber | None = None
    support_email: Email | None = None


async def create_organisation(
    session: AsyncSession, *, data: OrganisationInput, now: datetime
) -> Organisation:
    organisation = Organisation(created_at=now, **data.model_dump())
    session.add(organisation)
    await session.flush()
    record_audit_event(
        session,
        AuditAction.ORGANISATION_CREATED,
        actor=build_command_actor(organisation),
        subject_id=organisation.id,
        subject_name=organisation.name,
        now=now,
    )
    return organisation


async def get_organisation(session: AsyncSession, *, organisation_id: UUID) -> Organisation:
    organisation = await session.get(Organisation, organisation_id)
    if organisation is None:
        raise NotFoundError(f"Organisation {organisation_id} does not exist")
    return organisation


async def lock_organisation(session: AsyncSession, *, organisation_id: UUID) -> Organisation:
    """Serialise a check that spans several rows. The lock mode does not block redemptions."""
    return await session.get_one(
        Organisation, organisation_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def update_organisation(
    session: AsyncSession, *, actor: Actor, data: OrganisationInput, now: datetime
) -> Organisation:
    organisation = await lock_organisation(session, organisation_id=actor.organisation_id)
    if changes := apply_changes(organisation, data.model_dump()):
        record_audit_event(
            session,
            AuditAction.ORGANISATION_UPDATED,
            actor=actor,
            subject_id=organisation.id,
            subject_name=organisation.name,
            details=changes,
            now=now,
        )
    return organisation
