import asyncio

from tests.support.back_office import get_field_errors, get_notices
from tikra.models import ApiKey, CustomerCode, Entitlement, Site


async def test_concurrent_duplicates_issue_one_entitlement(back_office, factory):
    customer, preset = await factory.create_customer(), await factory.create_preset()
    path = f"/customers/{customer.id}/entitlements/new"
    fields = {"preset_id": preset.id, "valid_from": "2027-01-01"}
    fields |= await back_office.get_hidden_fields()

    responses = await asyncio.gather(*(back_office.post(path, fields) for _ in range(5)))

    assert len(await factory.list_rows(Entitlement)) == 1
    assert {response.url.path for response in responses} == {
        f"/back-office/customers/{customer.id}"
    }


async def test_repeated_form_creates_one_api_key_and_says_so(back_office, factory):
    await back_office.submit_form("/api-keys/new", name="Shop", nonce="1")

    response = await back_office.submit_form("/api-keys/new", name="Shop", nonce="1")

    assert len(await factory.list_rows(ApiKey)) == 1
    assert get_notices(response) == ["Already saved. Nothing was done twice."]


async def test_two_forms_with_equal_values_both_take_effect(back_office, factory):
    path = f"/customers/{(await factory.create_customer()).id}/codes/new"
    await back_office.submit_form(path, kind="account", nonce="1")

    await back_office.submit_form(path, kind="account", nonce="2")

    assert len(await factory.list_rows(CustomerCode)) == 2


async def test_form_edited_after_going_back_takes_effect(back_office, factory):
    await back_office.submit_form("/sites/new", name="North", timezone="UTC", nonce="1")

    await back_office.submit_form("/sites/new", name="South", timezone="UTC", nonce="1")

    assert {"North", "South"} <= {site.name for site in await factory.list_rows(Site)}


async def test_repeated_invalid_form_is_not_reported_as_saved(back_office):
    await back_office.submit_form("/sites/new", name="", timezone="UTC", nonce="1")

    response = await back_office.submit_form("/sites/new", name="", timezone="UTC", nonce="1")

    assert get_field_errors(response) == {"name": "Fill in this field."}
