import pytest

from tests.support.requests import get_error, look_up_code
from tikra.models import AuditEvent


@pytest.fixture
async def customer(factory):
    return await factory.create_customer()


async def post_account_code(client, customer, code=None):
    body = {"customerId": str(customer.id), "kind": "account", "code": code}
    return await client.post("/codes", json=body)


async def post_ticket(client, customer, entitlement):
    body = {"customerId": str(customer.id), "kind": "ticket", "entitlementId": str(entitlement.id)}
    return await client.post("/codes", json=body)


async def test_generated_code_can_be_looked_up(client, integration_client, customer):
    response = await post_account_code(integration_client, customer)

    assert (await look_up_code(client, response.json()["code"]))["outcome"] == "VALID"


async def test_supplied_code_is_normalised(integration_client, customer):
    response = await post_account_code(integration_client, customer, "abc-123 x")

    assert response.json()["code"] == "ABC123X"


@pytest.mark.parametrize("code", ["A-B-C-D", "A" * 65, "ŽALIAS"])
async def test_code_that_cannot_be_looked_up_is_refused(integration_client, customer, code):
    response = await post_account_code(integration_client, customer, code)

    assert get_error(response) == (422, "VALIDATION_ERROR")


async def test_code_is_unique_across_organisations(integration_client, other_factory, customer):
    await other_factory.create_account_code(code="ABC123")

    response = await post_account_code(integration_client, customer, "abc-123")

    assert get_error(response) == (409, "CONFLICT")


async def test_ticket_requires_entitlement(integration_client, customer):
    body = {"customerId": str(customer.id), "kind": "ticket"}

    response = await integration_client.post("/codes", json=body)

    assert get_error(response) == (422, "VALIDATION_ERROR")
    assert "entitlementId" in response.json()["message"]


async def test_ticket_for_subscription_is_refused(integration_client, factory, customer):
    subscription = await factory.create_subscription(customer)

    response = await post_ticket(integration_client, customer, subscription)

    assert get_error(response) == (422, "VALIDATION_ERROR")


async def test_ticket_for_entitlement_of_other_customer_is_refused(
    integration_client, factory, customer
):
    response = await post_ticket(integration_client, customer, await factory.create_entitlement())

    assert get_error(response) == (422, "VALIDATION_ERROR")


async def test_ticket_for_exhausted_entitlement_is_refused(integration_client, factory, customer):
    entitlement = await factory.create_entitlement(customer, total_uses=1)
    await factory.create_redemption(entitlement)

    response = await post_ticket(integration_client, customer, entitlement)

    assert get_error(response) == (422, "VALIDATION_ERROR")


async def test_revoked_code_stops_working(client, integration_client, factory):
    code = await factory.create_account_code()

    await integration_client.post(f"/codes/{code.id}/revoke")

    assert (await look_up_code(client, code.code))["outcome"] == "UNRECOGNISED"


async def test_audit_event_holds_only_masked_code(integration_client, factory, customer):
    await post_account_code(integration_client, customer, "ABC123")

    assert (await factory.list_rows(AuditEvent))[-1].subject_name == "•••123"
