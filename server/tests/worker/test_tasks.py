"""Runs the tasks in this process, without a broker."""

import asyncio
import os
import subprocess
import sys
from datetime import datetime

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.support.summaries import create_recipient
from tikra.models import AuthSession
from tikra.services import sessions
from tikra.services.imports.uploads import UPLOAD_SUFFIX
from tikra.worker.tasks import BEAT_SCHEDULE, MAX_SEND_RETRIES, create_celery_app

pytestmark = pytest.mark.time_machine(datetime.fromisoformat("2027-01-09T08:00+02:00"))


@pytest.fixture
def run_scheduled_task(worker_settings):
    app = create_celery_app(worker_settings)
    app.conf.task_always_eager = True

    async def run_entry(entry_name):
        task = app.tasks[BEAT_SCHEDULE[entry_name]["task"]]
        # A task starts an event loop, so it cannot run in the thread of the test's loop.
        await asyncio.to_thread(task)

    return run_entry


async def test_hourly_task_sends_summary_to_each_recipient(
    factory, other_factory, mailbox, run_scheduled_task
):
    await create_recipient(factory, email="first@example.com")
    await create_recipient(other_factory, email="second@example.com")

    await run_scheduled_task("hourly")

    assert sorted(mailbox.recipients) == ["first@example.com", "second@example.com"]


async def test_failed_send_is_retried(factory, mailbox, run_scheduled_task):
    administrator = await create_recipient(factory)
    mailbox.remaining_failure_count = MAX_SEND_RETRIES

    await run_scheduled_task("hourly")

    assert mailbox.recipients == [administrator.login]


async def test_next_hourly_task_sends_summary_after_retries_are_exhausted(
    factory, mailbox, run_scheduled_task
):
    administrator = await create_recipient(factory)
    mailbox.remaining_failure_count = MAX_SEND_RETRIES + 1
    await run_scheduled_task("hourly")

    await run_scheduled_task("hourly")

    assert mailbox.recipients == [administrator.login]


async def test_rejected_recipient_does_not_block_others(factory, mailbox, run_scheduled_task):
    await create_recipient(factory, email="first@example.com")
    await create_recipient(factory, email="second@example.com")
    mailbox.rejected_recipients = {"first@example.com"}

    await run_scheduled_task("hourly")

    assert mailbox.recipients == ["second@example.com"]


async def test_nightly_task_deletes_ended_session(factory, run_scheduled_task):
    auth_session = await factory.call_service(sessions.start_session, account=factory.operator)
    await factory.call_service(sessions.end_session, session_id=auth_session.id)

    await run_scheduled_task("nightly")

    assert await factory.list_rows(AuthSession) == []


async def test_nightly_task_deletes_abandoned_upload(run_scheduled_task, worker_settings):
    upload_path = worker_settings.upload_directory / f"abandoned{UPLOAD_SUFFIX}"
    upload_path.touch()
    os.utime(upload_path, (0, 0))

    await run_scheduled_task("nightly")

    assert not upload_path.exists()


def test_web_server_imports_no_worker_library():
    script = "import sys, tikra.main; print(*sys.modules)"

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True
    )

    assert {"celery", "fastapi_mail", "redis"}.isdisjoint(output.split())
