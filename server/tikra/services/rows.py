"""Row access that is scoped to an organisation or safe under concurrency."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Insert
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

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
    parameters = {"row_id": row_id, "organisation_id": organisation_id}
    result = await session.exec(_build_select(model, lock=lock), params=parameters)
    row: OrganisationRowT | None = result.one_or_none()
    if row is None:
        raise NotFoundError(f"{model.__name__} {row_id} does not exist")
    return row


async def insert_if_absent(session: AsyncSession, row: RowT) -> RowT | None:
    """Insert row and return the stored entity, or return None if a unique key is taken.

    A concurrent insert of the same key makes this call wait for that transaction's outcome.
    """
    result = await session.exec(_build_insert(type(row)), params=row.model_dump())
    stored_row: RowT | None = result.scalar_one_or_none()
    return stored_row


# Building a statement costs about as much as executing it, so each is built once.
@cache
def _build_select(model: type[OrganisationRow], *, lock: bool) -> SelectOfScalar[Any]:
    statement = select(model).where(
        col(model.id) == bindparam("row_id"),
        col(model.organisation_id) == bindparam("organisation_id"),
    )
    if not lock:
        return statement
    # FOR NO KEY UPDATE excludes other writers, but not inserts that reference the row.
    return statement.with_for_update(key_share=True).execution_options(populate_existing=True)


@cache
def _build_insert(model: type[Row]) -> Insert:
    statement = insert(model).on_conflict_do_nothing().returning(model)
    return statement.execution_options(dml_strategy="orm")
