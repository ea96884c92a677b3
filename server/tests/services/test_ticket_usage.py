from datetime import datetime, timedelta

import pytest

from tests.support.tickets import get_status_counts, issue_batch, list_valid_tickets, revoke_batch
from tikra.services import lookup
from tikra.services.ticket_usage import get_batch_usage_page, get_ticket_page


async def test_redeemed_ticket_counts_as_used(factory):
    batch = await issue_batch(factory)
    ticket, *_ = await list_valid_tickets(factory, batch)

    await factory.create_redemption(ticket.entitlement)

    assert await get_status_counts(factory, batch) == {"unused": 2, "used": 1}


async def test_ticket_with_remaining_uses_counts_as_partly_used(factory):
    batch = await issue_batch(factory, uses=2)
    ticket, *_ = await list_valid_tickets(factory, batch)

    await factory.create_redemption(ticket.entitlement)

    assert await get_status_counts(factory, batch) == {"unused": 2, "partly_used": 1}


async def test_reversed_ticket_counts_as_unused(factory):
    batch = await issue_batch(factory)
    ticket, *_ = await list_valid_tickets(factory, batch)

    await factory.reverse_redemption(await factory.create_redemption(ticket.entitlement))

    assert await get_status_counts(factory, batch) == {"unused": 3}


async def test_revoked_batch_keeps_its_used_count(factory):
    batch = await issue_batch(factory)
    ticket, *_ = await list_valid_tickets(factory, batch)
    await factory.create_redemption(ticket.entitlement)

    await revoke_batch(factory, batch)

    assert await get_status_counts(factory, batch) == {"revoked": 2, "used": 1}


@pytest.mark.parametrize(
    ("offset", "expected_status", "expected_outcome"),
    [(timedelta(0), "unused", "VALID"), (datetime.resolution, "expired", "EXPIRED")],
)
async def test_ticket_expires_at_same_instant_as_in_lookup(
    factory, offset, expected_status, expected_outcome
):
    batch = await issue_batch(factory, ticket_count=1)
    [ticket] = await list_valid_tickets(factory, batch)
    now = batch.valid_until + offset

    result = await factory.call_service(
        lookup.look_up_code,
        organisation_id=factory.organisation.id,
        text=ticket.code.code,
        now=now,
    )

    assert result.outcome == expected_outcome
    assert await get_status_counts(factory, batch, now=now) == {expected_status: 1}


async def test_valid_tickets_exclude_used_and_revoked(factory):
    batch = await issue_batch(factory, ticket_count=4)
    first, _, third, _ = await list_valid_tickets(factory, batch)
    await factory.create_redemption(first.entitlement)
    await factory.revoke_code(third.code)

    tickets = await list_valid_tickets(factory, batch)

    assert [ticket.serial_number for ticket in tickets] == ["1-0002", "1-0004"]


async def test_second_ticket_page_continues_numbering(factory):
    batch = await issue_batch(factory, ticket_count=27)

    page = await factory.call_service(get_ticket_page, batch=batch, page_number=2)

    assert [ticket.serial_number for ticket in page.items] == ["1-0026", "1-0027"]


async def test_batch_page_counts_each_batch_separately_newest_first(factory):
    preset = await factory.create_preset()
    await issue_batch(factory, preset, ticket_count=2)
    await issue_batch(factory, preset, ticket_count=5)

    page = await factory.call_service(
        get_batch_usage_page, organisation_id=factory.organisation.id, page_number=1
    )

    assert [usage.valid_count for usage in page.items] == [5, 2]


async def test_ticket_with_suspended_entitlement_counts_as_suspended(factory):
    batch = await issue_batch(factory)
    ticket, *_ = await list_valid_tickets(factory, batch)

    await factory.update_entitlement(ticket.entitlement, status="suspended")

    assert await get_status_counts(factory, batch) == {"unused": 2, "suspended": 1}
