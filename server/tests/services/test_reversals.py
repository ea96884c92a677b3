import asyncio
from datetime import timedelta

import pytest

from tests.support.factory import get_now
from tests.support.requests import look_up_code
from tikra.errors import ConflictError
from tikra.models import Redemption


@pytest.fixture
async def entitlement(factory):
    return await factory.create_entitlement(total_uses=1)


async def test_reversal_makes_exhausted_entitlement_active(factory, entitlement):
    redemption = await factory.create_redemption(entitlement)

    await factory.reverse_redemption(redemption)

    stored = await factory.reload_row(entitlement)
    assert (stored.status, stored.used_count) == ("active", 0)


async def test_reversal_makes_used_ticket_valid(client, factory, entitlement):
    ticket = await factory.create_ticket(entitlement)
    redemption = await factory.create_redemption(entitlement)

    await factory.reverse_redemption(redemption)

    assert (await look_up_code(client, ticket.code))["outcome"] == "VALID"


async def test_reversal_keeps_revoked_ticket_revoked(factory, entitlement):
    ticket = await factory.create_ticket(entitlement)
    redemption = await factory.create_redemption(entitlement)
    await factory.revoke_code(ticket)

    await factory.reverse_redemption(redemption)

    assert (await factory.reload_row(ticket)).status == "revoked"


async def test_reversal_keeps_suspended_entitlement_suspended(factory, entitlement):
    redemption = await factory.create_redemption(entitlement)
    await factory.update_entitlement(entitlement, status="suspended")

    await factory.reverse_redemption(redemption)

    assert (await factory.reload_row(entitlement)).status == "suspended"


async def test_reversal_returns_use_to_current_period(factory):
    subscription = await factory.create_subscription(period_uses=2)
    redemption = await factory.create_redemption(subscription)

    await factory.reverse_redemption(redemption)

    assert (await factory.reload_row(subscription)).period_used == 0


async def test_reversal_adds_no_use_to_later_period(factory):
    subscription = await factory.create_subscription(period_uses=2)
    earlier = await factory.create_redemption(subscription, now=get_now() - timedelta(weeks=1))
    await factory.create_redemption(subscription)

    await factory.reverse_redemption(earlier)

    assert (await factory.reload_row(subscription)).period_used == 1


async def test_rejected_redemption_cannot_be_reversed(factory, entitlement):
    await factory.create_redemption(entitlement)
    rejected = await factory.create_redemption(entitlement)

    with pytest.raises(ConflictError):
        await factory.reverse_redemption(rejected)


async def test_concurrent_reversals_restore_one_use(factory):
    entitlement = await factory.create_entitlement(total_uses=3)
    await factory.create_redemption(entitlement)
    redemption = await factory.create_redemption(entitlement)

    results = await asyncio.gather(
        factory.reverse_redemption(redemption),
        factory.reverse_redemption(redemption),
        return_exceptions=True,
    )

    assert {type(result) for result in results} == {Redemption, ConflictError}
    assert (await factory.reload_row(entitlement)).used_count == 1
