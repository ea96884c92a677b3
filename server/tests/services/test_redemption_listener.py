import asyncio
from uuid import uuid4

import pytest
from httpx2 import ASGITransport, AsyncClient

from tikra.main import build_app
from tikra.services import redemption_listener
from tikra.services.redemption_events import publish_redemption_event
from tikra.web.dependencies import Resources

TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(predicate):
    for _ in range(int(TIMEOUT_SECONDS / POLL_INTERVAL_SECONDS)):
        if predicate():
            return
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    pytest.fail(f"predicate was still false after {TIMEOUT_SECONDS} s")


@pytest.fixture
async def listener(proxy, monkeypatch):
    monkeypatch.setattr(redemption_listener, "RECONNECT_DELAY_SECONDS", POLL_INTERVAL_SECONDS)
    listener = redemption_listener.RedemptionListener(proxy.database_url)
    task = asyncio.create_task(listener.listen_forever())
    await wait_until(lambda: listener.is_connected)
    yield listener
    task.cancel()
    await asyncio.wait([task])


async def test_event_reaches_only_its_organisation(listener, database):
    organisation_id = uuid4()
    with listener.subscribe(uuid4()) as other_event, listener.subscribe(organisation_id) as event:
        await publish_redemption_event(database, organisation_id=organisation_id)

        await asyncio.wait_for(event.wait(), TIMEOUT_SECONDS)
        assert not other_event.is_set()


async def test_listener_recovers_after_outage(listener, proxy, database):
    proxy.drop_connections()
    await wait_until(lambda: not listener.is_connected)
    proxy.restore_service()
    await wait_until(lambda: listener.is_connected)
    organisation_id = uuid4()

    with listener.subscribe(organisation_id) as event:
        await publish_redemption_event(database, organisation_id=organisation_id)

        assert await asyncio.wait_for(event.wait(), TIMEOUT_SECONDS)


async def test_server_starts_and_serves_while_listener_cannot_connect(proxy, settings, database):
    proxy.drop_connections()
    listener_settings = settings.model_copy(update={"database_url": proxy.database_url})
    app = build_app(Resources(listener_settings, database))

    async with app.router.lifespan_context(app):
        response = await AsyncClient(transport=ASGITransport(app)).get(
            "https://tikra.test/health/ready"
        )

    assert response.is_success
