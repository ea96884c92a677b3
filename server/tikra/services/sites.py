from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import AuditAction, Site
from tikra.services.audit import Actor, apply_changes, record_audit_event
from tikra.services.input_fields import InputModel, Name, Timezone
from tikra.services.rows import get_row


class SiteInput(InputModel):
    name: Name
    timezone: Timezone


async def create_site(
    session: AsyncSession, *, actor: Actor, data: SiteInput, now: datetime
) -> Site:
    site = Site(organisation_id=actor.organisation_id, created_at=now, **data.model_dump())
    session.add(site)
    await session.flush()
    record_audit_event(
        session,
        AuditAction.SITE_CREATED,
        actor=actor,
        subject_id=site.id,
        subject_name=site.name,
        now=now,
    )
    return site


async def update_site(
    session: AsyncSession, *, actor: Actor, site_id: UUID, data: SiteInput, now: datetime
) -> Site:
    site = await get_row(
        session, Site, organisation_id=actor.organisation_id, row_id=site_id, lock=True
    )
    if changes := apply_changes(site, data.model_dump()):
        record_audit_event(
            session,
            AuditAction.SITE_UPDATED,
            actor=actor,
            subject_id=site.id,
            subject_name=site.name,
            details=changes,
            now=now,
        )
    return site


async def list_sites(session: AsyncSession, *, organisation_id: UUID) -> Sequence[Site]:
    statement = (
        select(Site)
        .where(Site.organisation_id == organisation_id)
        .order_by(Site.name, col(Site.id))
    )
    return (await session.exec(statement)).all()
