"""Reads past imports and their errors."""

from collections.abc import AsyncIterator, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from tikra.database import Database
from tikra.models import ImportColumn, PurchaseImport, PurchaseImportError, RowErrorKind
from tikra.services.pagination import Page, build_page, limit_to_page
from tikra.services.rows import get_row

ERROR_BATCH_SIZE = 500


class ErrorGroup(NamedTuple):
    column: ImportColumn | None
    kind: RowErrorKind
    error_count: int


async def get_import(
    session: AsyncSession, *, organisation_id: UUID, import_id: UUID
) -> PurchaseImport:
    return await get_row(session, PurchaseImport, organisation_id=organisation_id, row_id=import_id)


async def list_imports(
    session: AsyncSession, *, organisation_id: UUID, page_number: int
) -> Page[PurchaseImport]:
    statement = (
        select(PurchaseImport)
        .where(PurchaseImport.organisation_id == organisation_id)
        .order_by(col(PurchaseImport.created_at).desc(), col(PurchaseImport.id))
    )
    rows = await session.exec(limit_to_page(statement, page_number))
    return build_page(rows.all(), page_number)


async def list_error_groups(
    session: AsyncSession, *, purchase_import: PurchaseImport
) -> list[ErrorGroup]:
    """Return the count of each cause in each column, most frequent first."""
    group_columns = (col(PurchaseImportError.column), col(PurchaseImportError.kind))
    statement = (
        select(*group_columns, func.count())
        .where(PurchaseImportError.import_id == purchase_import.id)
        .group_by(*group_columns)
        .order_by(func.count().desc(), *group_columns)
    )
    return [ErrorGroup(*row) for row in await session.exec(statement)]


async def list_errors(
    session: AsyncSession,
    *,
    purchase_import: PurchaseImport,
    page_number: int,
    group: ErrorGroup | None = None,
) -> Page[PurchaseImportError]:
    statement = _select_errors(purchase_import)
    if group is not None:
        statement = statement.where(
            PurchaseImportError.column == group.column, PurchaseImportError.kind == group.kind
        )
    rows = await session.exec(limit_to_page(statement, page_number))
    return build_page(rows.all(), page_number)


async def stream_errors(
    database: Database, *, purchase_import: PurchaseImport
) -> AsyncIterator[Sequence[PurchaseImportError]]:
    """Yield every error in batches. No connection is held while the caller consumes a batch."""
    for first_index in range(0, purchase_import.error_count, ERROR_BATCH_SIZE):
        statement = _select_errors(purchase_import).where(
            col(PurchaseImportError.error_index).between(
                first_index, first_index + ERROR_BATCH_SIZE - 1
            )
        )
        async with database.create_read_session() as session:
            errors = (await session.exec(statement)).all()
        yield errors


def _select_errors(purchase_import: PurchaseImport) -> SelectOfScalar[PurchaseImportError]:
    return (
        select(PurchaseImportError)
        .where(PurchaseImportError.import_id == purchase_import.id)
        .order_by(col(PurchaseImportError.error_index))
    )
