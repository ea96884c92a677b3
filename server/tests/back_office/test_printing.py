from datetime import date

import pytest
from zxingcpp import BarcodeFormat

from tests.support.back_office import get_notices
from tests.support.pdf import decode_barcodes, extract_page_texts
from tests.support.requests import look_up_code
from tests.support.tickets import issue_batch, list_valid_tickets, revoke_batch
from tikra.back_office.routes import printing
from tikra.services.code_format import format_code

SYMBOLOGIES = ["qr", "code128"]
LONGEST_CODE = "<B>&AMP;(\\)%S{}W" * 4


async def get_batch_text(back_office, batch, **params):
    response = await back_office.get(f"/tickets/{batch.id}/print", **params)
    [text] = extract_page_texts(response.content)
    return text


async def get_code_text(back_office, code, **params):
    response = await back_office.get(f"/codes/{code.id}/print", **params)
    [text] = extract_page_texts(response.content)
    return text


@pytest.mark.parametrize(
    ("symbology", "expected_format"),
    [("qr", BarcodeFormat.QRCode), ("code128", BarcodeFormat.Code128)],
)
async def test_code_decoded_from_batch_pdf_is_valid(
    back_office, client, factory, symbology, expected_format
):
    batch = await issue_batch(factory, ticket_count=1)

    response = await back_office.get(f"/tickets/{batch.id}/print", symbology=symbology)

    [barcode] = decode_barcodes(response.content)
    assert barcode.format == expected_format
    assert (await look_up_code(client, barcode.text))["outcome"] == "VALID"


@pytest.mark.parametrize("symbology", SYMBOLOGIES)
async def test_every_ticket_is_printed_once_across_pages(back_office, factory, symbology):
    batch = await issue_batch(factory, ticket_count=11)
    expected_codes = [ticket.code.code for ticket in await list_valid_tickets(factory, batch)]

    response = await back_office.get(f"/tickets/{batch.id}/print", symbology=symbology)

    decoded_codes = [barcode.text for barcode in decode_barcodes(response.content)]
    assert sorted(decoded_codes) == sorted(expected_codes)
    assert len(extract_page_texts(response.content)) == 2


@pytest.mark.parametrize(
    ("locale", "expected_service", "expected_validity"),
    [
        ("en", "Premium car wash", "Valid from 1 Mar 2090 Valid until 31 Mar 2090"),
        ("lt", "Aukščiausios klasės plovimas", "Galioja nuo 2090-03-01 Galioja iki 2090-03-31"),
    ],
)
async def test_ticket_shows_service_and_validity_in_chosen_language(
    back_office, factory, locale, expected_service, expected_validity
):
    batch = await issue_batch(factory, valid_from=date(2090, 3, 1), valid_until=date(2090, 3, 31))

    text = await get_batch_text(back_office, batch, locale=locale)

    assert f"Test organisation {expected_service}" in text
    assert expected_validity in text


async def test_ticket_shows_readable_code(back_office, factory):
    batch = await issue_batch(factory, ticket_count=1)
    [ticket] = await list_valid_tickets(factory, batch)

    assert format_code(ticket.code.code) in await get_batch_text(back_office, batch)


@pytest.mark.parametrize("symbology", SYMBOLOGIES)
@pytest.mark.parametrize("name", ["W" * 120, "<b>Wash</b> & <img/>" * 6])
async def test_longest_service_name_is_printed_in_full_beside_readable_barcode(
    back_office, factory, symbology, name
):
    ticket = await factory.create_ticket(await factory.create_entitlement(service_name_en=name))

    response = await back_office.get(f"/codes/{ticket.id}/print", symbology=symbology)

    [text] = extract_page_texts(response.content)
    assert name.replace(" ", "") in text.replace(" ", "")
    assert [barcode.text for barcode in decode_barcodes(response.content)] == [ticket.code]


async def test_emoji_in_service_name_is_left_out(back_office, factory):
    batch = await issue_batch(factory, await factory.create_preset(name_en="Car 🚗 wash"))

    assert "Test organisation Car wash" in await get_batch_text(back_office, batch)


async def test_reprint_omits_used_ticket(back_office, factory):
    batch = await issue_batch(factory, ticket_count=2)
    used_ticket, unused_ticket = await list_valid_tickets(factory, batch)
    await factory.create_redemption(used_ticket.entitlement)

    response = await back_office.get(f"/tickets/{batch.id}/print")

    [barcode] = decode_barcodes(response.content)
    assert barcode.text == unused_ticket.code.code


async def test_reprint_of_partly_used_ticket_shows_remaining_uses(back_office, factory):
    batch = await issue_batch(factory, ticket_count=1, uses=3)
    [ticket] = await list_valid_tickets(factory, batch)
    await factory.create_redemption(ticket.entitlement)

    assert "Uses left 2" in await get_batch_text(back_office, batch)


async def test_revoked_batch_is_not_printed(back_office, factory):
    batch = await revoke_batch(factory, await issue_batch(factory))

    response = await back_office.get(f"/tickets/{batch.id}/print")

    assert get_notices(response) == ["This batch has no valid tickets to print."]


async def test_pdf_is_an_uncached_download(back_office, factory):
    batch = await issue_batch(factory)

    headers = (await back_office.get(f"/tickets/{batch.id}/print")).headers

    assert headers["Content-Type"] == "application/pdf"
    assert headers["Content-Disposition"] == 'attachment; filename="tikra-batch-1-qr-en.pdf"'
    assert headers["Cache-Control"] == "no-store"


async def test_rendering_holds_no_database_connection(back_office, database, factory, monkeypatch):
    batch = await issue_batch(factory)
    connection_counts = []

    async def record_connection_count(*_arguments, **_keywords):
        connection_counts.append(database.read_engine.pool.checkedout())

    monkeypatch.setattr(printing, "render_pdf", record_connection_count)

    await back_office.get(f"/tickets/{batch.id}/print")

    assert connection_counts == [0]


@pytest.mark.parametrize("symbology", SYMBOLOGIES)
@pytest.mark.parametrize("text", [None, "0012345678905", "W" * 24, LONGEST_CODE])
async def test_code_decoded_from_customer_pdf_is_valid(
    back_office, client, factory, symbology, text
):
    code = await factory.create_account_code(code=text)

    response = await back_office.get(f"/codes/{code.id}/print", symbology=symbology)

    [barcode] = decode_barcodes(response.content, dpi=300)
    assert (await look_up_code(client, barcode.text))["outcome"] == "VALID"


@pytest.mark.parametrize("symbology", SYMBOLOGIES)
async def test_longest_code_is_readable_in_full(back_office, factory, symbology):
    code = await factory.create_account_code(code=LONGEST_CODE)

    text = await get_code_text(back_office, code, symbology=symbology)

    assert LONGEST_CODE in text.replace(" ", "")


async def test_account_code_prints_as_customer_card(back_office, factory):
    code = await factory.create_account_code(await factory.create_customer("C-100482"))

    text = await get_code_text(back_office, code)

    assert "Customer card Customer •••482 Validity No expiry" in text


async def test_ticket_that_expires_before_its_entitlement_shows_own_expiry(back_office, factory):
    entitlement = await factory.create_entitlement(valid_until=date(2090, 12, 31))
    ticket = await factory.create_ticket(entitlement, expires_at=date(2090, 3, 31))

    assert "Valid until 31 Mar 2090" in await get_code_text(back_office, ticket)


async def test_revoked_code_is_not_printed(back_office, factory):
    code = await factory.revoke_code(await factory.create_account_code())

    response = await back_office.get(f"/codes/{code.id}/print")

    assert get_notices(response) == ["This code is no longer valid, so it cannot be printed."]
