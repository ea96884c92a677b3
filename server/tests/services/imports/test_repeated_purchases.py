from dataclasses import replace
from datetime import date, timedelta

import pytest

from tests.support.factory import get_now
from tests.support.imports import build_row
from tikra.models import Entitlement
from tikra.services import catalogue

pytestmark = pytest.mark.usefixtures("preset")

FILLED_CELLS = {
    "code": "TICKET01",
    "code_kind": "ticket",
    "uses": 5,
    "valid_from": "2027-01-05",
    "valid_until": "2027-03-31",
}


def assert_row_is_skipped(preview):
    assert (preview.skipped_row_count, preview.new_purchase_count, preview.error_count) == (1, 0, 0)


async def update_preset(factory, preset, **fields):
    values = preset.model_dump(include=set(catalogue.PresetInput.model_fields))
    data = catalogue.PresetInput(**values | fields)
    await factory.call_as_actor(catalogue.update_preset, preset_id=preset.id, data=data)


async def test_same_file_with_one_more_row_adds_one_purchase(importer, factory):
    rows = [build_row("P-1", **FILLED_CELLS), build_row("P-2", code="CARD0001")]
    await importer.import_rows(*rows)

    result = await importer.import_rows(*rows, build_row("P-3"))

    assert (result.new_purchase_count, result.skipped_row_count) == (1, 2)
    assert len(await factory.list_rows(Entitlement)) == 3


async def test_row_without_dates_is_skipped_on_later_day(importer):
    await importer.import_rows(build_row())

    preview = await importer.upload_rows(build_row(), now=get_now() + timedelta(days=200))

    assert_row_is_skipped(preview)


async def test_row_is_skipped_after_preset_changed(importer, factory, preset):
    await importer.import_rows(build_row())
    await update_preset(factory, preset, name_en="Gold", name_lt="Auksas", uses=9, validity_count=1)

    assert_row_is_skipped(await importer.upload_rows(build_row()))


async def test_row_with_new_name_of_service_is_skipped(importer, factory, preset):
    await importer.import_rows(build_row())
    await update_preset(factory, preset, name_en="Gold")

    assert_row_is_skipped(await importer.upload_rows(build_row(service="Gold")))


@pytest.mark.parametrize("valid_until", ["2027-03-31", "2027-06-30"])
async def test_row_is_skipped_after_extension(importer, factory, valid_until):
    await importer.import_rows(build_row(**FILLED_CELLS))
    [entitlement] = await factory.list_rows(Entitlement)
    await factory.update_entitlement(entitlement, valid_until=date(2027, 6, 30))

    assert_row_is_skipped(await importer.upload_rows(build_row(valid_until=valid_until)))


async def test_used_ticket_from_api_is_skipped(importer, factory):
    customer = await factory.create_customer("C-1")
    entitlement = await factory.create_entitlement(customer, external_id="P-1", total_uses=1)
    await factory.create_ticket(entitlement, code="TICKET01")
    await factory.create_redemption(entitlement)

    assert_row_is_skipped(await importer.upload_rows(build_row(code="TICKET01", uses=1)))


async def test_purchase_id_of_other_organisation_is_new(importer, other_factory):
    customer = await other_factory.create_customer("C-1")
    await other_factory.create_entitlement(customer, external_id="P-1")

    result = await importer.import_rows(build_row("P-1", "C-1"))

    assert (result.new_purchase_count, result.new_customer_count) == (1, 1)


@pytest.mark.usefixtures("subscription_preset")
@pytest.mark.parametrize(
    ("column", "text", "stored_value"),
    [
        ("customer_id", "C-2", "C-1"),
        ("service", "Wash Club", "Premium car wash / Aukščiausios klasės plovimas"),
        ("uses", "6", "5"),
        ("valid_from", "2027-01-06", "2027-01-05"),
        ("valid_until", "2027-04-01", "2027-03-31"),
    ],
)
async def test_same_purchase_id_with_other_value_is_an_error(importer, column, text, stored_value):
    await importer.import_rows(build_row(**FILLED_CELLS))

    preview = await importer.upload_rows(build_row(**{column: text}))

    assert await importer.list_errors(preview) == [(2, column, "purchase_mismatch", stored_value)]


async def test_same_purchase_id_with_new_code_is_an_error(importer):
    await importer.import_rows(build_row())

    preview = await importer.upload_rows(build_row(code="CARD0001"))

    assert await importer.list_errors(preview) == [
        (2, "code", "new_code_for_stored_purchase", None)
    ]


async def test_identical_rows_in_one_file_are_an_error(importer):
    preview = await importer.upload_rows(build_row(), build_row())

    assert await importer.list_errors(preview) == [(3, "purchase_id", "duplicate_purchase", "2")]


@pytest.mark.parametrize(("stored_id", "uploaded_id"), [("00123", "123"), ("123", "00123")])
async def test_ids_that_differ_in_leading_zeros_are_errors(importer, stored_id, uploaded_id):
    await importer.import_rows(build_row(stored_id, stored_id))

    preview = await importer.upload_rows(build_row(uploaded_id, uploaded_id))

    assert await importer.list_errors(preview) == [
        (2, "purchase_id", "leading_zeros_mismatch", stored_id),
        (2, "customer_id", "leading_zeros_mismatch", stored_id),
    ]


async def test_ids_that_differ_in_leading_zeros_within_file_are_errors(importer):
    preview = await importer.upload_rows(build_row("00777", "C-1"), build_row("777", "C-1"))

    assert await importer.list_errors(preview) == [
        (3, "purchase_id", "leading_zeros_mismatch", "00777")
    ]


async def test_imported_purchase_is_skipped_after_time_zone_change(importer, factory):
    row = build_row(valid_from="2027-01-01", valid_until="2027-03-31")
    await importer.import_rows(row)
    factory.actor = replace(factory.actor, timezone="Europe/Warsaw")

    preview = await importer.upload_rows(row)

    assert (preview.skipped_row_count, preview.error_count) == (1, 0)
