from datetime import timedelta

import pytest

from tests.support.factory import get_now
from tests.support.requests import look_up_code


@pytest.fixture
async def customer(factory):
    return await factory.create_customer()


@pytest.fixture
async def code(factory, customer):
    return await factory.create_account_code(customer)


async def list_entitlements(client, code):
    return (await look_up_code(client, code.code))["entitlements"]


def add_days(day_count):
    return get_now() + timedelta(days=day_count)


async def test_one_time_entitlement_reports_remaining_uses(client, factory, customer, code):
    await factory.create_redemption(await factory.create_entitlement(customer, total_uses=3))

    [entitlement] = await list_entitlements(client, code)

    assert (entitlement["remainingUses"], entitlement["rejectionCode"]) == (2, None)


async def test_unlimited_subscription_has_null_remaining_uses(client, factory, customer, code):
    await factory.create_subscription(customer)

    [subscription] = await list_entitlements(client, code)

    assert (subscription["remainingUses"], subscription["rejectionCode"]) == (None, None)


async def test_new_period_restores_uses_without_background_job(client, factory, customer, code):
    stored = await factory.create_subscription(customer, period_uses=1)
    await factory.create_redemption(stored, now=add_days(-7))

    [subscription] = await list_entitlements(client, code)

    assert (subscription["periodUsed"], subscription["remainingUses"]) == (0, 1)


async def test_expiry_is_computed_at_request_time(client, factory, customer, code):
    await factory.create_entitlement(customer, valid_until=add_days(-1))

    [entitlement] = await list_entitlements(client, code)

    assert (entitlement["status"], entitlement["rejectionCode"]) == ("expired", "EXPIRED")


async def test_redeemable_entitlements_come_first_by_expiry(client, factory, customer, code):
    expired = await factory.create_entitlement(customer, valid_until=add_days(-1))
    later = await factory.create_entitlement(customer, valid_until=add_days(20))
    sooner = await factory.create_entitlement(customer, valid_until=add_days(10))

    entitlements = await list_entitlements(client, code)

    assert [item["id"] for item in entitlements] == [str(sooner.id), str(later.id), str(expired.id)]


async def test_own_entitlement_of_ticket_is_first_and_marked(client, factory, customer):
    await factory.create_entitlement(customer, valid_until=add_days(10))
    own_entitlement = await factory.create_entitlement(customer, valid_until=add_days(20))
    ticket = await factory.create_ticket(own_entitlement)

    body = await look_up_code(client, ticket.code)

    assert len(body["entitlements"]) == 2
    assert body["entitlements"][0]["id"] == body["ticketEntitlementId"] == str(own_entitlement.id)


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
async def test_expired_entitlement_is_listed_for_30_days(
    client, factory, customer, code, age_days, expected_count
):
    await factory.create_entitlement(customer, valid_until=add_days(-age_days))

    assert len(await list_entitlements(client, code)) == expected_count


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
async def test_exhausted_entitlement_is_listed_for_30_days(
    client, factory, customer, code, age_days, expected_count
):
    entitlement = await factory.create_entitlement(customer, total_uses=1)
    await factory.create_redemption(entitlement, now=add_days(-age_days))

    assert len(await list_entitlements(client, code)) == expected_count


async def test_last_redemption_skips_rejected_and_reversed(client, factory, customer, code):
    stored = await factory.create_entitlement(customer, total_uses=2)
    first = await factory.create_redemption(stored)
    second = await factory.create_redemption(stored)
    await factory.create_redemption(stored)
    await factory.reverse_redemption(second)

    [entitlement] = await list_entitlements(client, code)

    assert entitlement["lastRedemption"]["id"] == str(first.id)


@pytest.mark.parametrize("entitlement_count", [1, 40])
async def test_lookup_runs_at_most_3_statements(
    client, factory, customer, code, statements, entitlement_count
):
    await factory.create_redeemed_entitlements(customer, entitlement_count)
    statements.clear()

    entitlements = await list_entitlements(client, code)

    assert len(entitlements) == entitlement_count
    assert len(statements) <= 3
