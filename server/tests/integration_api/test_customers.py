import asyncio

from tikra.models import AuditEvent, Customer


async def test_concurrent_repeats_create_one_customer(integration_client, factory):
    responses = await asyncio.gather(
        *(integration_client.post("/customers", json={"externalId": "C-1"}) for _ in range(10))
    )

    [customer] = await factory.list_rows(Customer)
    assert {response.json()["id"] for response in responses} == {str(customer.id)}


async def test_external_id_is_scoped_to_organisation(integration_client, other_factory):
    other_customer = await other_factory.create_customer("C-1")

    response = await integration_client.post("/customers", json={"externalId": "C-1"})

    assert response.json()["id"] != str(other_customer.id)


async def test_customer_includes_entitlements_and_codes(integration_client, factory):
    entitlement = await factory.create_entitlement(external_id="order-1")
    ticket = await factory.create_ticket(entitlement)

    body = (await integration_client.get(f"/customers/{entitlement.customer_id}")).json()

    assert [item["externalId"] for item in body["entitlements"]] == ["order-1"]
    assert [item["code"] for item in body["codes"]] == [ticket.code]


async def test_change_is_audited_under_name_of_api_key(integration_client, factory):
    await integration_client.post("/customers", json={"externalId": "C-1"})

    event = (await factory.list_rows(AuditEvent))[-1]
    assert (event.actor_kind, event.actor_name) == ("api_key", "Web shop")
    assert (event.action, event.subject_name) == ("customer_created", "C-1")
