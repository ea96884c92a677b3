import asyncio
from datetime import UTC, date, datetime

import pytest
from pydantic import ValidationError

from tests.support.requests import look_up_code
from tests.support.tickets import issue_batch, list_valid_tickets, revoke_batch
from tikra.errors import InvalidInputError, NotFoundError
from tikra.models import AuditAction, AuditEvent, Customer, CustomerCode
from tikra.services.dates import get_last_included_date, get_local_date

# 1 April in Vilnius, but still 31 March in UTC.
ISSUED_AT = datetime(2027, 3, 31, 22, 30, tzinfo=UTC)


async def list_actions(factory, batch):
    events = await factory.list_rows(AuditEvent)
    return [event.action for event in events if event.created_at >= batch.created_at]


async def test_each_ticket_has_its_own_customer_and_entitlement(factory):
    await issue_batch(factory, ticket_count=5)

    codes = await factory.list_rows(CustomerCode)
    assert len({code.customer_id for code in codes}) == 5
    assert len({code.entitlement_id for code in codes}) == 5


async def test_ticket_opens_account_with_preset_uses(client, factory):
    batch = await issue_batch(factory, await factory.create_preset(uses=4), ticket_count=1)
    [ticket] = await list_valid_tickets(factory, batch)

    result = await look_up_code(client, ticket.code.code)

    assert [entitlement["remainingUses"] for entitlement in result["entitlements"]] == [4]


async def test_uses_override_preset(factory):
    batch = await issue_batch(factory, await factory.create_preset(uses=4), ticket_count=1, uses=2)

    [ticket] = await list_valid_tickets(factory, batch)
    assert ticket.entitlement.total_uses == 2


async def test_default_validity_starts_on_local_date_and_follows_preset(factory):
    preset = await factory.create_preset(validity_count=3, validity_unit="month")

    batch = await issue_batch(factory, preset, now=ISSUED_AT)

    timezone = factory.organisation.timezone
    assert get_local_date(batch.valid_from, timezone) == date(2027, 4, 1)
    assert get_last_included_date(batch.valid_until, timezone) == date(2027, 6, 30)


async def test_validity_that_has_already_ended_is_refused(factory):
    with pytest.raises(InvalidInputError, match="must not be in the past"):
        await issue_batch(
            factory, now=ISSUED_AT, valid_from=date(2027, 3, 1), valid_until=date(2027, 3, 31)
        )


@pytest.mark.parametrize("ticket_count", [0, 1001])
async def test_ticket_count_outside_limits_is_refused(factory, ticket_count):
    with pytest.raises(ValidationError):
        await issue_batch(factory, ticket_count=ticket_count)


async def test_subscription_preset_is_refused(factory):
    preset = await factory.create_preset(kind="subscription")

    with pytest.raises(InvalidInputError, match="one-time"):
        await issue_batch(factory, preset)

    assert await factory.list_rows(Customer) == []


async def test_preset_of_other_organisation_is_not_found(factory, other_factory):
    preset = await other_factory.create_preset()

    with pytest.raises(NotFoundError):
        await issue_batch(factory, preset)


async def test_issuing_records_one_audit_event(factory):
    batch = await issue_batch(factory)

    assert await list_actions(factory, batch) == [AuditAction.TICKET_BATCH_ISSUED]


async def test_statement_count_is_independent_of_ticket_count(factory, statements):
    preset = await factory.create_preset()
    statements.clear()
    await issue_batch(factory, preset, ticket_count=1)
    expected_count = len(statements)
    statements.clear()

    await issue_batch(factory, preset, ticket_count=1000)

    assert len(statements) == expected_count


async def test_concurrent_batches_get_consecutive_numbers(factory):
    preset = await factory.create_preset()

    batches = await asyncio.gather(*(issue_batch(factory, preset) for _ in range(4)))

    assert sorted(batch.number for batch in batches) == [1, 2, 3, 4]


async def test_each_organisation_numbers_its_own_batches(factory, other_factory):
    await issue_batch(other_factory)

    batch = await issue_batch(factory)

    assert batch.number == 1


async def test_ticket_of_revoked_batch_is_unrecognised(client, factory):
    batch = await issue_batch(factory, ticket_count=1)
    [ticket] = await list_valid_tickets(factory, batch)

    await revoke_batch(factory, batch)

    assert (await look_up_code(client, ticket.code.code))["outcome"] == "UNRECOGNISED"


async def test_revoking_leaves_other_batches_valid(factory):
    preset = await factory.create_preset()
    other_batch = await issue_batch(factory, preset)

    await revoke_batch(factory, await issue_batch(factory, preset))

    assert len(await list_valid_tickets(factory, other_batch)) == 3


async def test_reversal_does_not_reactivate_ticket_of_revoked_batch(client, factory):
    batch = await issue_batch(factory, ticket_count=1)
    [ticket] = await list_valid_tickets(factory, batch)
    redemption = await factory.create_redemption(ticket.entitlement)
    await revoke_batch(factory, batch)

    await factory.reverse_redemption(redemption)

    assert (await look_up_code(client, ticket.code.code))["outcome"] == "UNRECOGNISED"


async def test_repeated_revocation_records_one_audit_event(factory):
    batch = await issue_batch(factory)
    await revoke_batch(factory, batch)

    await revoke_batch(factory, batch)

    assert (await list_actions(factory, batch)).count(AuditAction.TICKET_BATCH_REVOKED) == 1


async def test_batch_of_other_organisation_cannot_be_revoked(factory, other_factory):
    batch = await issue_batch(other_factory)

    with pytest.raises(NotFoundError):
        await revoke_batch(factory, batch)
