"""Two server processes under load, with clients that retry with the same redemption id.

For a longer run, set FAULT_TEST_REDEMPTION_COUNT.
"""

import asyncio
import itertools
import os
import random
from collections import Counter
from contextlib import suppress
from uuid import uuid4

import httpx2
import psycopg
import pytest

from dev.server_process import run_server_process
from tikra.models import Entitlement, Redemption

REDEMPTION_COUNT = int(os.environ.get("FAULT_TEST_REDEMPTION_COUNT", "400"))
ENTITLEMENT_COUNT = 10
CLIENT_COUNT = 16
MAX_ATTEMPT_COUNT = 50
DROPPED_RESPONSE_RATE = 0.2
REVERSAL_RATE = 0.05
SERVER_APPLICATION_NAME = f"tikra-fault-test-{os.getpid()}"


@pytest.fixture
def servers(settings, tmp_path, monkeypatch):
    log_path = tmp_path / "server.log"
    monkeypatch.setenv("PGAPPNAME", SERVER_APPLICATION_NAME)
    with (
        run_server_process(settings, log_path=log_path) as first,
        run_server_process(settings, log_path=log_path) as second,
    ):
        monkeypatch.delenv("PGAPPNAME")
        yield first, second


@pytest.fixture
async def entitlements(factory):
    """Has fewer uses than there are redemptions, so that rejections occur too."""
    total_uses = REDEMPTION_COUNT * 3 // 4 // ENTITLEMENT_COUNT
    return [
        await factory.create_entitlement(total_uses=total_uses) for _ in range(ENTITLEMENT_COUNT)
    ]


def terminate_server_connections(database_url):
    query = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = %s"
    with psycopg.connect(database_url, autocommit=True) as connection:
        assert connection.execute(query, [SERVER_APPLICATION_NAME]).rowcount > 0


async def post_until_acknowledged(client, servers, body, generator):
    for _ in range(MAX_ATTEMPT_COUNT):
        # A 1 ms read timeout closes the connection while the server is still working.
        read_timeout = 0.001 if generator.random() < DROPPED_RESPONSE_RATE else 10
        url = f"{generator.choice(servers).base_url}/redemptions"
        with suppress(httpx2.HTTPError):
            response = await client.post(
                url, json=body, timeout=httpx2.Timeout(10, read=read_timeout)
            )
            return response.raise_for_status().json()["result"]
    pytest.fail(f"Redemption {body['id']} was not acknowledged in {MAX_ATTEMPT_COUNT} attempts")


async def redeem_during_faults(factory, servers, entitlements):
    """Return the acknowledged result of each redemption id."""
    generator = random.Random(1)
    indexes = itertools.count()
    results = {}

    async def run_client(client):
        while (index := next(indexes)) < REDEMPTION_COUNT:
            if index == REDEMPTION_COUNT // 2:
                servers[0].process.kill()
            if index % 100 == 50:
                terminate_server_connections(factory.settings.database_url)
            redemption_id = uuid4()
            body = {
                "id": str(redemption_id),
                "entitlementId": str(generator.choice(entitlements).id),
            }
            results[redemption_id] = await post_until_acknowledged(client, servers, body, generator)
            if results[redemption_id] == "ok" and generator.random() < REVERSAL_RATE:
                await factory.reverse_redemption(Redemption(id=redemption_id))

    headers = {"Authorization": f"Bearer {await factory.create_token(factory.operator)}"}
    async with httpx2.AsyncClient(headers=headers) as client:
        await asyncio.gather(*(run_client(client) for _ in range(CLIENT_COUNT)))
    return results


async def test_each_acknowledged_redemption_is_charged_exactly_once(factory, servers, entitlements):
    acknowledged_results = await redeem_during_faults(factory, servers, entitlements)

    redemptions = await factory.list_rows(Redemption)
    assert {row.id: row.result for row in redemptions} == acknowledged_results
    used_counts = {row.id: row.used_count for row in await factory.list_rows(Entitlement)}
    assert used_counts == Counter(
        row.entitlement_id for row in redemptions if row.status == "redeemed"
    )
