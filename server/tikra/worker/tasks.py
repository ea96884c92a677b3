"""The Celery tasks and their schedule."""

import asyncio
from datetime import UTC, date, datetime
from uuid import UUID

from celery import Celery
from celery.schedules import crontab

from tikra.database import DATABASE_UNAVAILABLE_ERRORS
from tikra.services.daily_summaries import DueSummary
from tikra.worker import jobs
from tikra.worker.mail import MAIL_ERRORS
from tikra.worker.settings import WorkerSettings

# The retries end within 15 minutes. A summary that is still due is queued again on the hour.
MAX_SEND_RETRIES = 4
FIRST_RETRY_DELAY_SECONDS = 60

# Times are in UTC.
BEAT_SCHEDULE = {
    "hourly": {"task": "queue_daily_summaries", "schedule": crontab(minute=0)},
    "nightly": {"task": "delete_obsolete_data", "schedule": crontab(hour=1, minute=30)},
}


def create_celery_app(settings: WorkerSettings) -> Celery:
    app = Celery("tikra", broker=settings.redis_url)
    app.conf.update(
        beat_schedule=BEAT_SCHEDULE,
        broker_connection_max_retries=None,
        task_default_queue="tikra",
        worker_redirect_stdouts=False,
    )

    @app.task(name="queue_daily_summaries", shared=False)
    def queue_daily_summaries() -> None:
        """Queue one task per recipient, so that a failing address delays no other."""
        now = datetime.now(UTC)
        for summary in asyncio.run(jobs.load_due_summaries(settings=settings, now=now)):
            send_daily_summary.delay(summary.administrator_id, summary.summary_date)

    @app.task(
        name="send_daily_summary",
        shared=False,
        autoretry_for=(*MAIL_ERRORS, *DATABASE_UNAVAILABLE_ERRORS),
        max_retries=MAX_SEND_RETRIES,
        retry_backoff=FIRST_RETRY_DELAY_SECONDS,
    )
    def send_daily_summary(administrator_id: UUID, summary_date: date) -> None:
        summary = DueSummary(administrator_id, summary_date)
        asyncio.run(jobs.deliver_summary(summary, settings=settings, now=datetime.now(UTC)))

    @app.task(name="delete_obsolete_data", shared=False)
    def delete_obsolete_data() -> None:
        asyncio.run(jobs.delete_obsolete_data(settings=settings, now=datetime.now(UTC)))

    return app
