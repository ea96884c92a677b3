"""PostgreSQL connection pools and sessions."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

READ_POOL_SIZE = 6
WRITE_POOL_SIZE = 10

# A request waits for the pool, then for a connection or a row lock. These limits end a wait
# before the request's own deadline does.
POOL_TIMEOUT_SECONDS = 4
CONNECT_TIMEOUT_SECONDS = 2
LOCK_TIMEOUT_MS = 2500
TCP_TIMEOUT_MS = 4000
# Releases the row locks of a server that disappeared without closing its connections.
IDLE_TRANSACTION_TIMEOUT_MS = 60_000

# The exceptions that mean "try again later", as opposed to a defect.
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def _create_engine(database_url: str, *, pool_size: int, isolation_level: str) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(database_url),
        isolation_level=isolation_level,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Parameters include customer codes, which must not reach a log.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": TCP_TIMEOUT_MS,
            "options": (
                f"-c timezone=UTC -c lock_timeout={LOCK_TIMEOUT_MS} "
                f"-c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT_MS}"
            ),
        },
    )


class Database:
    """Separate pools for reads and writes, so that lock waits never delay a lookup."""

    def __init__(self, database_url: str) -> None:
        self.read_engine = _create_engine(
            database_url, pool_size=READ_POOL_SIZE, isolation_level="AUTOCOMMIT"
        )
        self.write_engine = _create_engine(
            database_url, pool_size=WRITE_POOL_SIZE, isolation_level="READ COMMITTED"
        )
        self._read_checkout_lock = asyncio.Lock()
        self._write_checkout_lock = asyncio.Lock()

    def create_read_session(self) -> AsyncSession:
        """Return a session in autocommit mode, which saves BEGIN and ROLLBACK round trips."""
        return AsyncSession(self.read_engine, expire_on_commit=False, autoflush=False)

    def create_write_session(self) -> AsyncSession:
        return AsyncSession(self.write_engine, expire_on_commit=False)

    async def acquire_connection(self, session: AsyncSession) -> None:
        """Give session its connection in order of arrival.

        The pool lets a new request overtake waiting ones, some of which then time out under load.
        """
        is_read = session.bind is self.read_engine
        async with self._read_checkout_lock if is_read else self._write_checkout_lock:
            await session.connection()

    async def close(self) -> None:
        await self.read_engine.dispose()
        await self.write_engine.dispose()


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[Database]:
    database = Database(database_url)
    try:
        yield database
    finally:
        await database.close()
