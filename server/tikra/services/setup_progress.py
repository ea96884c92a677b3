"""What a new organisation has created of the things that a first redemption needs."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Exists
from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import Customer, Operator, OrganisationRow, ServicePreset, Site


class SetupProgress(NamedTuple):
    has_site: bool
    has_operator: bool
    has_preset: bool
    has_customer: bool


async def get_setup_progress(session: AsyncSession, *, organisation_id: UUID) -> SetupProgress:
    def has_row(model: type[OrganisationRow]) -> Exists:
        return exists().where(col(model.organisation_id) == organisation_id)

    statement = select(has_row(Site), has_row(Operator), has_row(ServicePreset), has_row(Customer))
    return SetupProgress(*(await session.exec(statement)).one())
