"""Reads any number of redemptions in batches, with constant memory."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import case, select
from sqlmodel import col

from tikra.database import Database
from tikra.models import Customer, Operator, Redemption, RedemptionStatus, RejectionCode, Site
from tikra.services.redemption_history import (
    NEWEST_FIRST,
    STATUS_CONDITIONS,
    RedemptionFilter,
    build_keyset_condition,
)

BATCH_SIZE = 500


class ExportRow(NamedTuple):
    """Plain columns, which load several times faster than entities."""

    id: UUID
    created_at: datetime
    service_name_en: str
    service_name_lt: str
    customer_external_id: str
    operator_name: str
    site_name: str
    status: RedemptionStatus
    error_code: RejectionCode | None
    reversed_at: datetime | None
    reversal_reason: str | None


_SELECT_ROWS = (
    select(
        col(Redemption.id),
        col(Redemption.created_at),
        col(Redemption.service_name_en),
        col(Redemption.service_name_lt),
        col(Customer.external_id),
        col(Operator.display_name),
        col(Site.name),
        case(*((condition, status) for status, condition in STATUS_CONDITIONS.items())),
        col(Redemption.error_code),
        col(Redemption.reversed_at),
        col(Redemption.reversal_reason),
    )
    .join_from(Redemption, Customer)
    .join_from(Redemption, Operator)
    .join_from(Redemption, Site)
    .order_by(*NEWEST_FIRST)
)


async def iterate_export_batches(
    database: Database, *, filters: RedemptionFilter, batch_size: int = BATCH_SIZE
) -> AsyncIterator[list[ExportRow]]:
    """Yield the rows newest first. No connection is held while the caller sends a batch."""
    first_statement = _SELECT_ROWS.where(*filters.build_conditions()).limit(batch_size)
    statement = first_statement
    while True:
        async with database.read_engine.connect() as connection:
            rows = [ExportRow(*row) for row in await connection.execute(statement)]
        yield rows
        if len(rows) < batch_size:
            return
        statement = first_statement.where(build_keyset_condition(rows[-1].created_at, rows[-1].id))
