"""Tells every server process that an organisation's redemptions have changed."""

from uuid import UUID

import structlog
from sqlmodel import bindparam, func, select

from tikra.database import DATABASE_UNAVAILABLE_ERRORS, Database

REDEMPTION_CHANNEL = "redemption_changed"

_NOTIFY = select(func.pg_notify(REDEMPTION_CHANNEL, bindparam("organisation_id")))

logger = structlog.get_logger()


async def publish_redemption_event(database: Database, *, organisation_id: UUID) -> None:
    """Call this after the commit: NOTIFY inside a transaction serialises all commits."""
    try:
        async with database.read_engine.connect() as connection:
            await connection.execute(_NOTIFY, {"organisation_id": str(organisation_id)})
    except DATABASE_UNAVAILABLE_ERRORS as error:
        logger.warning("redemption_event_not_published", error_type=type(error).__name__)
