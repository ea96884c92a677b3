"""The Celery application: `celery --app tikra.worker.main worker`, and likewise `beat`."""

import logging

from celery.signals import setup_logging

from tikra.logs import configure_logging
from tikra.settings import load_settings
from tikra.worker.settings import WorkerSettings
from tikra.worker.tasks import create_celery_app

app = create_celery_app(load_settings(WorkerSettings))


@setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    """Replace Celery's own logging setup, which it skips when this signal has a receiver."""
    configure_logging()
    logging.getLogger("celery").setLevel(logging.INFO)
