"""The work behind each task. A job opens its own database, because it has its own event loop."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime

import structlog
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.database import open_database
from tikra.services.cleanup import delete_obsolete_rows
from tikra.services.daily_summaries import DueSummary, claim_summary, list_due_summaries
from tikra.services.imports.cleanup import delete_abandoned_uploads
from tikra.services.reports import get_day_report
from tikra.worker.mail import send_email
from tikra.worker.settings import WorkerSettings
from tikra.worker.summary_email import build_summary_email

logger = structlog.get_logger()


async def load_due_summaries(*, settings: WorkerSettings, now: datetime) -> list[DueSummary]:
    async with _open_transaction(settings) as session:
        return await list_due_summaries(session, now=now)


async def deliver_summary(summary: DueSummary, *, settings: WorkerSettings, now: datetime) -> None:
    async with _open_transaction(settings) as session:
        recipient = await claim_summary(session, summary=summary, now=now)
        if recipient is None:
            return
        report = await get_day_report(
            session,
            organisation_id=recipient.organisation.id,
            timezone=recipient.organisation.timezone,
            day=summary.summary_date,
        )
        email = build_summary_email(recipient, report, public_url=str(settings.public_url))
        await send_email(email, settings=settings)
    logger.info(
        "summary_sent",
        administrator_id=str(summary.administrator_id),
        summary_date=summary.summary_date.isoformat(),
    )


async def delete_obsolete_data(*, settings: WorkerSettings, now: datetime) -> None:
    async with _open_transaction(settings) as session:
        deleted_counts = await delete_obsolete_rows(session, now=now)
        deleted_counts["uploads"] = await delete_abandoned_uploads(
            session, upload_directory=settings.upload_directory, now=now
        )
    logger.info("obsolete_data_deleted", **deleted_counts)


@asynccontextmanager
async def _open_transaction(settings: WorkerSettings) -> AsyncIterator[AsyncSession]:
    async with (
        open_database(settings.database_url) as database,
        database.create_write_session() as session,
        session.begin(),
    ):
        yield session
