from datetime import date

from tests.support.back_office import get_field_errors, get_notices, get_texts
from tests.support.requests import look_up_code
from tikra.models import CustomerCode


async def test_issued_ticket_opens_its_entitlement(back_office, client, factory):
    entitlement = await factory.create_entitlement()
    path = f"/customers/{entitlement.customer_id}/codes/new"

    await back_office.submit_form(
        path, kind="ticket", entitlement_id=entitlement.id, code="card-001"
    )

    assert (await look_up_code(client, "CARD001"))["ticketEntitlementId"] == str(entitlement.id)


async def test_account_code_ignores_hidden_service_field(back_office, factory):
    entitlement = await factory.create_entitlement()
    path = f"/customers/{entitlement.customer_id}/codes/new"

    response = await back_office.submit_form(path, kind="account", entitlement_id=entitlement.id)

    assert get_texts(response, ".customer-code .label") == ["Account code"]


async def test_ticket_is_offered_only_for_one_time_service_with_uses(back_office, factory):
    customer = await factory.create_customer()
    await factory.create_entitlement(customer, service_name_en="Wax", valid_until=date(2099, 1, 1))
    await factory.create_subscription(customer)
    await factory.create_redemption(await factory.create_entitlement(customer, total_uses=1))

    response = await back_office.get(f"/customers/{customer.id}/codes/new")

    assert get_texts(response, "option") == ["Wax · 3 left, until 1 Jan 2099"]


async def test_short_code_is_refused(back_office, factory):
    path = f"/customers/{(await factory.create_customer()).id}/codes/new"

    response = await back_office.submit_form(path, kind="account", code="123")

    assert get_field_errors(response) == {"code": "Use 6 to 64 Latin letters, digits or symbols."}


async def test_revoked_code_is_unrecognised(back_office, client, factory):
    code = await factory.create_account_code()

    await back_office.submit_form(f"/codes/{code.id}/revoke")

    assert (await look_up_code(client, code.code))["outcome"] == "UNRECOGNISED"


async def test_replacement_moves_balance_to_new_card(back_office, client, factory):
    customer = await factory.create_customer()
    await factory.create_redemption(await factory.create_entitlement(customer, total_uses=3))
    lost_code = await factory.create_account_code(customer)

    await back_office.submit_form(f"/codes/{lost_code.id}/replace", code="CARD002")

    assert (await look_up_code(client, lost_code.code))["outcome"] == "UNRECOGNISED"
    assert (await look_up_code(client, "CARD002"))["entitlements"][0]["remainingUses"] == 2


async def test_replacement_keeps_expiry(back_office, factory):
    lost_code = await factory.create_account_code(expires_at=date(2099, 1, 1))

    await back_office.submit_form(f"/codes/{lost_code.id}/replace")

    _, new_code = await factory.list_rows(CustomerCode)
    assert new_code.expires_at == lost_code.expires_at


async def test_refused_replacement_leaves_old_code_valid(back_office, client, factory):
    code, other_code = await factory.create_account_code(), await factory.create_account_code()

    response = await back_office.submit_form(f"/codes/{code.id}/replace", code=other_code.code)

    assert get_field_errors(response) == {"code": "This code is already in use."}
    assert (await look_up_code(client, code.code))["outcome"] == "VALID"


async def test_revoked_code_cannot_be_replaced(back_office, factory):
    code = await factory.revoke_code(await factory.create_account_code())

    response = await back_office.submit_form(f"/codes/{code.id}/replace")

    assert "This code has already been revoked or replaced." in get_notices(response)
    assert len(await factory.list_rows(CustomerCode)) == 1


async def test_code_with_past_expiry_is_refused(back_office, factory):
    path = f"/customers/{(await factory.create_customer()).id}/codes/new"

    response = await back_office.submit_form(path, kind="account", expires_at="2020-01-01")

    assert get_field_errors(response) == {
        "expires_at": "This date is too early. Choose a later one."
    }
    assert await factory.list_rows(CustomerCode) == []
