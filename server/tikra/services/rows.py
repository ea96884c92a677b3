"""Row access that is scoped to an organisation or safe under concurrency."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import NotFoundError
from tikra.models import OrganisationRow
from tikra.models.base import Row

RowT = TypeVar("RowT", bound=Row)
OrganisationRowT = TypeVar("OrganisationRowT", bound=OrganisationRow)


async def get_row(
    session: AsyncSession,
    model: type[OrganisationRowT],
    *,
    organisation_id: UUID,
    row_id: UUID,
    lock: bool = False,
) -> OrganisationRowT:
    """Return the row, or raise NotFoundError if it is missing or another organisation's."""
    statement = select(model).where(model.id == row_id, model.organisation_id == organisation_id)
    if lock:
        statement = statement.with_for_update(key_share=True).execution_options(
            populate_existing=True
        )
    row = (await session.exec(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"{model.__name__} {row_id} does not exist")
    return row


async def insert_if_absent(session: AsyncSession, row: RowT) -> RowT | None:
    """Insert row and return the stored entity, or return None if a unique key is taken.

    A concurrent insert of the same key makes this call wait for that transaction's outcome.
    """
    model = type(row)
    statement = insert(model).values(row.model_dump()).on_conflict_do_nothing().returning(model)
    stored_row: RowT | None = (await session.exec(statement)).scalar_one_or_none()
    return stored_row
