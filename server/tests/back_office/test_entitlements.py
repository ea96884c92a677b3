from datetime import date

import pytest

from tests.support.back_office import (
    get_field_errors,
    get_field_value,
    get_notices,
    get_table_rows,
    get_texts,
)
from tests.support.requests import post_redemption
from tikra.models import Entitlement


@pytest.fixture
async def add_service(back_office, factory):
    customer, preset = await factory.create_customer(), await factory.create_preset()

    async def submit_purchase(**fields):
        defaults = {"preset_id": preset.id, "valid_from": "2099-01-01"}
        return await back_office.submit_form(
            f"/customers/{customer.id}/entitlements/new", **defaults | fields
        )

    return submit_purchase


async def test_added_service_takes_presets_values(add_service):
    [row] = get_table_rows(await add_service(), "#balances")

    assert row[:4] == ["Premium car wash", "One-time", "3 of 3", "31 Mar 2099"]


async def test_uses_and_last_day_can_be_overridden(add_service):
    [row] = get_table_rows(await add_service(uses="10", valid_until="2099-01-05"), "#balances")

    assert row[2:4] == ["10 of 10", "5 Jan 2099"]


async def test_service_can_be_added_with_ticket(add_service):
    response = await add_service(with_ticket="y")

    assert get_texts(response, ".customer-code .label") == ["Ticket · Premium car wash"]


async def test_refused_ticket_also_discards_subscription(add_service, factory):
    preset = await factory.create_preset(name_en="Club", name_lt="Klubas", kind="subscription")

    response = await add_service(preset_id=preset.id, with_ticket="y")

    assert get_notices(response) == ["A ticket needs a one-time service that has uses left."]
    assert await factory.list_rows(Entitlement) == []


async def test_repeated_purchase_id_is_refused(add_service):
    await add_service(external_id="P-1")

    response = await add_service(external_id="P-1")

    assert get_field_errors(response) == {"external_id": "This ID is already in use."}


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("uses", "0", "Enter 1 or more."),
        ("uses", "2,5", "Enter a whole number."),
        ("valid_from", "", "Fill in this field."),
        ("valid_from", "9999-12-31", "Enter a year from 1970 to 2999."),
        ("valid_until", "2099-02-30", "This value is not valid."),
        ("valid_until", "2098-12-31", "This date is too early. Choose a later one."),
    ],
)
async def test_invalid_value_is_kept_with_its_error(add_service, name, value, expected_message):
    response = await add_service(**{name: value})

    assert get_field_errors(response) == {name: expected_message}
    assert get_field_value(response, name) == value


async def test_extension_makes_expired_entitlement_active(back_office, factory):
    entitlement = await factory.create_entitlement(
        valid_from=date(2020, 1, 1), valid_until=date(2020, 2, 1)
    )

    response = await back_office.submit_form(
        f"/entitlements/{entitlement.id}/extend", valid_until="2099-03-31"
    )

    assert get_table_rows(response, "#balances")[0][3:] == ["31 Mar 2099", "Active"]


async def test_extension_needs_date(back_office, factory):
    entitlement = await factory.create_entitlement()

    response = await back_office.submit_form(
        f"/entitlements/{entitlement.id}/extend", valid_until=""
    )

    assert get_field_errors(response) == {"valid_until": "Fill in this field."}


async def test_suspended_entitlement_is_rejected(back_office, client, factory):
    entitlement = await factory.create_entitlement()

    await back_office.submit_form(f"/entitlements/{entitlement.id}/suspend")

    assert (await post_redemption(client, entitlement)).json()["errorCode"] == "SUSPENDED"


async def test_resumed_entitlement_is_redeemable(back_office, client, factory):
    entitlement = await factory.create_entitlement()
    await factory.update_entitlement(entitlement, status="suspended")

    await back_office.submit_form(f"/entitlements/{entitlement.id}/resume")

    assert (await post_redemption(client, entitlement)).json()["result"] == "ok"


async def test_service_that_has_already_ended_is_refused(add_service):
    response = await add_service(valid_from="2020-01-01")

    assert get_field_errors(response) == {
        "valid_until": "This date is too early. Choose a later one."
    }


async def test_extension_to_past_date_changes_nothing(back_office, factory):
    entitlement = await factory.create_entitlement(valid_from=date(2020, 1, 1))

    response = await back_office.submit_form(
        f"/entitlements/{entitlement.id}/extend", valid_until="2020-12-31"
    )

    assert get_field_errors(response) == {
        "valid_until": "This date is too early. Choose a later one."
    }
    assert (await factory.reload_row(entitlement)).valid_until == entitlement.valid_until


async def test_reversal_page_warns_that_entitlement_has_expired(back_office, factory):
    entitlement = await factory.create_entitlement(valid_from=date(2020, 1, 1))
    redemption = await factory.create_redemption(entitlement)
    await factory.update_entitlement(entitlement, valid_until=date(2020, 2, 1))

    [notice] = get_notices(await back_office.get(f"/redemptions/{redemption.id}/reverse"))

    assert notice.startswith("This service has expired.")
