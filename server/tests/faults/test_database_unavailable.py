import asyncio
from contextlib import AsyncExitStack

import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlmodel import select

from tests.support.requests import get_error, post_redemption
from tikra.database import WRITE_POOL_SIZE, open_database
from tikra.main import build_app
from tikra.models import Entitlement
from tikra.web.dependencies import Resources

UNAVAILABLE = (503, "SERVICE_UNAVAILABLE")


@pytest.fixture
async def entitlement(factory):
    return await factory.create_entitlement()


@pytest.fixture
async def proxied_client(settings, proxy, client):
    """A client of an application that already has a pooled connection through the proxy."""
    async with open_database(proxy.database_url) as database:
        transport = ASGITransport(build_app(Resources(settings, database)))
        proxied = AsyncClient(transport=transport, base_url=client.base_url, headers=client.headers)
        (await proxied.patch("/me", json={"locale": "en"})).raise_for_status()
        yield proxied


@pytest.fixture
async def locked_entitlement(database, entitlement):
    async with database.create_write_session() as session:
        yield await session.get_one(Entitlement, entitlement.id, with_for_update=True)


async def test_stopped_database_gives_503(proxied_client, proxy, entitlement):
    proxy.drop_connections()

    assert get_error(await post_redemption(proxied_client, entitlement)) == UNAVAILABLE


async def test_hung_database_gives_503(proxied_client, proxy, entitlement):
    proxy.pause_traffic()

    assert get_error(await post_redemption(proxied_client, entitlement)) == UNAVAILABLE


@pytest.mark.parametrize(
    ("path", "expected_status"), [("/health/live", 200), ("/health/ready", 503)]
)
async def test_only_readiness_depends_on_database(proxied_client, proxy, path, expected_status):
    proxy.drop_connections()

    assert (await proxied_client.get(path)).status_code == expected_status


async def test_server_recovers_after_outage(proxied_client, proxy, entitlement):
    proxy.drop_connections()
    await post_redemption(proxied_client, entitlement)

    proxy.restore_service()

    assert (await post_redemption(proxied_client, entitlement)).json()["result"] == "ok"


async def test_lock_wait_gives_503(client, locked_entitlement):
    assert get_error(await post_redemption(client, locked_entitlement)) == UNAVAILABLE


async def test_exhausted_pool_gives_503(client, database, entitlement):
    async with AsyncExitStack() as stack:
        for _ in range(WRITE_POOL_SIZE):
            await stack.enter_async_context(database.write_engine.connect())

        response = await post_redemption(client, entitlement)

    assert get_error(response) == UNAVAILABLE


async def test_connections_are_granted_in_order_of_arrival(database):
    request_count = WRITE_POOL_SIZE * 5
    indexes = iter(range(request_count))
    granted_indexes = []

    async def send_requests():
        for index in indexes:
            async with database.create_write_session() as session:
                await database.acquire_connection(session)
                granted_indexes.append(index)
                await session.exec(select(1))

    await asyncio.gather(*(send_requests() for _ in range(WRITE_POOL_SIZE * 2)))

    assert granted_indexes == list(range(request_count))
