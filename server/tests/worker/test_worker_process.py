"""Sends a task through a Redis server and a Celery worker process. Run with `pytest -m worker`."""

import os
import subprocess
import sys
from contextlib import contextmanager
from urllib.parse import urlsplit

import pytest
from redis import Redis
from redis.backoff import ConstantBackoff
from redis.retry import Retry

from dev.settings import SERVER_DIRECTORY
from tests.support.factory import get_now
from tests.support.summaries import create_recipient
from tikra.services.organisations import OrganisationInput, update_organisation
from tikra.worker.tasks import create_celery_app

pytestmark = pytest.mark.worker


@contextmanager
def run_process(command, **options):
    with subprocess.Popen(command, **options) as process:
        try:
            yield
        finally:
            process.terminate()


@pytest.fixture
def redis_url(worker_settings, tmp_path):
    url = worker_settings.redis_url
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(urlsplit(url).port)]
    with run_process(command, cwd=tmp_path):
        with Redis.from_url(url, retry=Retry(ConstantBackoff(0.1), retries=300)) as client:
            client.ping()
        yield url


@pytest.fixture
def worker_process(redis_url, worker_settings):
    values = worker_settings.model_dump(exclude_unset=True) | {"redis_url": redis_url}
    environment = os.environ | {name.upper(): str(value) for name, value in values.items()}
    command = [sys.executable, "-m", "celery", "--app", "tikra.worker.main", "worker"]
    with run_process([*command, "--concurrency", "2"], cwd=SERVER_DIRECTORY, env=environment):
        yield


def get_timezone_at_noon():
    """Return a zone in which it is now noon. The sign in an Etc/GMT name is inverted."""
    return f"Etc/GMT{get_now().hour - 12:+}"


@pytest.mark.usefixtures("database", "worker_process")
async def test_worker_process_delivers_daily_summary(factory, mailbox, worker_settings):
    data = OrganisationInput(name="Baltic Self-Service", timezone=get_timezone_at_noon())
    await factory.call_as_actor(update_organisation, data=data)
    administrator = await create_recipient(factory)

    with create_celery_app(worker_settings) as app:
        app.send_task("queue_daily_summaries")

    message = await mailbox.wait_for_message()
    assert message["To"] == administrator.login
    assert message["Subject"].endswith("· Baltic Self-Service")
