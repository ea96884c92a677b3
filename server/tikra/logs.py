"""Structured logging: one JSON object per line on standard output."""

import logging
import sys

import structlog
from structlog.typing import Processor

_LIBRARY_LOGGER_NAMES = ("uvicorn", "celery", "kombu")


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    for logger_name in _LIBRARY_LOGGER_NAMES:
        logging.getLogger(logger_name).handlers = [handler]

    # Uvicorn's access log includes the query string, which holds the code of each lookup.
    access_logger = logging.getLogger("uvicorn.access")
    access_logger.handlers = []
    access_logger.propagate = False
