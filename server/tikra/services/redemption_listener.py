"""Receives the redemption events of every server process."""

import asyncio
from collections.abc import Iterator
from contextlib import aclosing, contextmanager
from uuid import UUID

import psycopg
import structlog
from psycopg import sql

from tikra.database import CONNECT_TIMEOUT_SECONDS
from tikra.services.redemption_events import REDEMPTION_CHANNEL

RECONNECT_DELAY_SECONDS = 1
# The connection is idle between events, so only TCP keepalives can detect that it is lost.
KEEPALIVE_SECONDS = 5

_LISTEN = sql.SQL("LISTEN {}").format(sql.Identifier(REDEMPTION_CHANNEL))

logger = structlog.get_logger()


class RedemptionListener:
    """One LISTEN connection, shared by all subscribers in this process."""

    def __init__(self, database_url: str) -> None:
        self.is_connected = False
        self._database_url = database_url
        self._subscriptions: dict[asyncio.Event, str] = {}

    @contextmanager
    def subscribe(self, organisation_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set on each change, and when the connection is lost."""
        event = asyncio.Event()
        self._subscriptions[event] = str(organisation_id)
        try:
            yield event
        finally:
            del self._subscriptions[event]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except psycopg.Error as error:
                logger.warning("redemption_listener_disconnected", error_type=type(error).__name__)
            self.is_connected = False
            for event in self._subscriptions:
                event.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
        )
        async with connection, aclosing(connection.notifies()) as notifications:
            await connection.execute(_LISTEN)
            self.is_connected = True
            async for notification in notifications:
                for event, organisation_id in self._subscriptions.items():
                    if organisation_id == notification.payload:
                        event.set()
