"""Request-scoped dependencies. They are async, or FastAPI would run each in a thread."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.database import Database
from tikra.settings import Settings


@dataclass(frozen=True)
class Resources:
    """What the applications share. Each stores it as app.state.resources."""

    settings: Settings
    database: Database


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield an autocommit session for GET, or else a transaction that the handler commits."""
    database = (await get_resources(request)).database
    is_read = request.method in {"GET", "HEAD"}
    session = database.create_read_session() if is_read else database.create_write_session()
    async with session:
        yield session


async def get_now() -> datetime:
    return datetime.now(UTC)


async def get_client_ip_address(request: Request) -> str:
    """Behind a trusted proxy, uvicorn has already replaced the peer with X-Forwarded-For."""
    return request.client.host if request.client else ""


AppResources = Annotated[Resources, Depends(get_resources)]
# The function scope returns the connection to the pool before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
Now = Annotated[datetime, Depends(get_now)]
ClientIpAddress = Annotated[str, Depends(get_client_ip_address)]
