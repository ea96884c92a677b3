"""Queries over the audit log, newest first."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import AuditEvent, Customer
from tikra.services.pagination import Page, build_page, limit_to_page


class AuditRecord(NamedTuple):
    event: AuditEvent
    customer: Customer | None


async def get_audit_page(
    session: AsyncSession,
    *,
    organisation_id: UUID,
    actor_id: UUID | None,
    created_from: datetime | None,
    created_before: datetime | None,
    page_number: int,
) -> Page[AuditRecord]:
    statement = (
        select(AuditEvent, Customer)
        .outerjoin_from(AuditEvent, Customer)
        .where(AuditEvent.organisation_id == organisation_id)
        .order_by(col(AuditEvent.created_at).desc(), col(AuditEvent.id).desc())
    )
    if actor_id is not None:
        statement = statement.where(AuditEvent.actor_id == actor_id)
    if created_from is not None:
        statement = statement.where(AuditEvent.created_at >= created_from)
    if created_before is not None:
        statement = statement.where(AuditEvent.created_at < created_before)
    rows = await session.exec(limit_to_page(statement, page_number))
    return build_page([AuditRecord(*row) for row in rows], page_number)
