import asyncio
from datetime import timedelta

import pytest

from tests.support.back_office import (
    get_field_errors,
    get_heading,
    get_notices,
    get_table_rows,
    get_texts,
)
from tests.support.factory import get_now
from tests.support.tickets import issue_batch, list_valid_tickets, revoke_batch
from tikra.models import CustomerCode, TicketBatch


@pytest.fixture
async def batch_fields(factory):
    preset = await factory.create_preset()
    return {"preset_id": str(preset.id), "ticket_count": "12", "valid_from": "2090-01-01"}


async def test_issuing_opens_new_batch(back_office, batch_fields):
    response = await back_office.submit_form("/tickets/new", **batch_fields)

    assert get_heading(response) == "Batch 1"
    assert get_notices(response) == ["12 tickets issued and ready to print."]
    assert get_texts(response, ".batch-print .secondary") == ["12 valid tickets · 2 pages"]


async def test_double_submit_issues_one_batch(back_office, batch_fields, factory):
    data = await back_office.get_hidden_fields() | batch_fields

    responses = await asyncio.gather(
        back_office.post("/tickets/new", data), back_office.post("/tickets/new", data)
    )

    assert [get_heading(response) for response in responses] == ["Batch 1", "Batch 1"]
    assert len(await factory.list_rows(CustomerCode)) == 12


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"preset_id": ""}, {"preset_id": "Choose one of the options."}),
        ({"ticket_count": ""}, {"ticket_count": "Fill in this field."}),
        ({"ticket_count": "0"}, {"ticket_count": "Enter 1 or more."}),
        ({"ticket_count": "1001"}, {"ticket_count": "Enter 1000 or less."}),
        ({"ticket_count": "2.5"}, {"ticket_count": "Enter a whole number."}),
        ({"uses": "0"}, {"uses": "Enter 1 or more."}),
        ({"valid_until": "soon"}, {"valid_until": "This value is not valid."}),
        ({"valid_from": "9999-12-31"}, {"valid_from": "Enter a year from 1970 to 2999."}),
        ({"valid_from": "2999-12-31"}, {"valid_until": "Enter a year from 1970 to 2999."}),
        (
            {"valid_until": "2020-01-01"},
            {"valid_until": "This date is too early. Choose a later one."},
        ),
    ],
)
async def test_invalid_form_issues_nothing(
    back_office, batch_fields, factory, fields, expected_errors
):
    response = await back_office.submit_form("/tickets/new", **batch_fields | fields)

    assert get_field_errors(response) == expected_errors
    assert await factory.list_rows(TicketBatch) == []


async def test_form_asks_for_one_time_service_if_catalogue_has_only_subscriptions(
    back_office, factory
):
    await factory.create_preset(kind="subscription")

    response = await back_office.get("/tickets/new")

    assert get_texts(response, ".empty-state-title") == ["No one-time services yet"]


async def test_list_omits_batches_of_other_organisation(back_office, other_factory):
    await issue_batch(other_factory)

    response = await back_office.get("/tickets")

    assert get_texts(response, ".empty-state-title") == ["No tickets yet"]


async def test_list_describes_batch(back_office, factory):
    batch = await issue_batch(factory, note="Fair")
    ticket, *_ = await list_valid_tickets(factory, batch)
    await factory.create_redemption(ticket.entitlement)

    [row] = get_table_rows(await back_office.get("/tickets"))

    assert row[:3] == ["Batch 1 Fair", "Premium car wash", "1 of 3"]


async def test_list_shows_status_of_each_batch(back_office, factory):
    preset = await factory.create_preset(uses=1)
    await issue_batch(factory, preset, now=get_now() - timedelta(days=365))
    await revoke_batch(factory, await issue_batch(factory, preset))
    [ticket] = await list_valid_tickets(factory, await issue_batch(factory, preset, ticket_count=1))
    await factory.create_redemption(ticket.entitlement)
    await issue_batch(factory, preset)

    response = await back_office.get("/tickets")

    assert get_texts(response, "td .badge") == ["Active", "Finished", "Revoked", "Expired"]


async def test_batch_page_counts_tickets_by_status(back_office, factory):
    batch = await issue_batch(factory, ticket_count=4)
    first, second, *_ = await list_valid_tickets(factory, batch)
    await factory.create_redemption(first.entitlement)
    await factory.revoke_code(second.code)

    response = await back_office.get(f"/tickets/{batch.id}")

    assert get_texts(response, ".statistic") == [
        "Unused tickets 2",
        "Used tickets 1",
        "Revoked tickets 1",
    ]


async def test_batch_page_paginates_tickets(back_office, factory):
    batch = await issue_batch(factory, ticket_count=26)

    response = await back_office.get(f"/tickets/{batch.id}", page=2)

    assert get_texts(response, ".ticket-number") == ["1-0026"]


async def test_revoking_leaves_nothing_to_print(back_office, factory):
    batch = await issue_batch(factory)

    response = await back_office.submit_form(f"/tickets/{batch.id}/revoke")

    assert get_notices(response) == ["Batch 1 revoked."]
    assert get_texts(response, ".empty-state-title") == ["Nothing to print"]


async def test_note_is_displayed_as_text(back_office, factory):
    await issue_batch(factory, note="<b>Fair</b>")

    [row] = get_table_rows(await back_office.get("/tickets"))

    assert row[0] == "Batch 1 <b>Fair</b>"
