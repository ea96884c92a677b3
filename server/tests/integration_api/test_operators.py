import pytest

from tests.support.requests import get_error, post_sign_in
from tikra.models import AuditEvent
from tikra.services import operators
from tikra.services.passwords import hash_password


@pytest.fixture
def operator_body(factory):
    return {
        "login": "Ruta@Example.com",
        "password": "a long password",
        "displayName": "Rūta",
        "siteId": str(factory.site.id),
    }


async def test_created_operator_can_sign_in(anonymous_client, integration_client, operator_body):
    await integration_client.post("/operators", json=operator_body)

    response = await post_sign_in(anonymous_client, "ruta@example.com", "a long password")
    assert response.json()["operator"]["displayName"] == "Rūta"


async def test_login_is_unique_across_organisations(
    integration_client, other_factory, operator_body
):
    await other_factory.create_operator(login="ruta@example.com")

    response = await integration_client.post("/operators", json=operator_body)

    assert get_error(response) == (409, "CONFLICT")


async def test_login_cannot_be_changed_to_taken_login(integration_client, factory):
    await factory.create_operator(login="tomas")

    response = await integration_client.patch(
        f"/operators/{factory.operator.id}", json={"login": "Tomas"}
    )

    assert get_error(response) == (409, "CONFLICT")


async def test_short_password_is_refused_without_echo(integration_client, operator_body):
    response = await integration_client.post(
        "/operators", json=operator_body | {"password": "pw123"}
    )

    assert get_error(response) == (422, "VALIDATION_ERROR")
    assert "pw123" not in response.text


async def test_list_holds_only_own_operators(integration_client, factory, other_factory):
    await other_factory.create_operator()

    response = await integration_client.get("/operators")

    assert [operator["id"] for operator in response.json()] == [str(factory.operator.id)]


async def test_update_audits_old_and_new_values(integration_client, factory):
    await integration_client.patch(f"/operators/{factory.operator.id}", json={"active": False})

    event = (await factory.list_rows(AuditEvent))[-1]
    assert event.details == {"active": {"from": True, "to": False}}


async def test_password_is_hashed_without_database_connection(
    integration_client, database, operator_body, monkeypatch
):
    connection_counts = []

    async def record_connection_count(password):
        connection_counts.append(database.write_engine.pool.checkedout())
        return await hash_password(password)

    monkeypatch.setattr(operators, "hash_password", record_connection_count)

    await integration_client.post("/operators", json=operator_body)

    assert connection_counts == [0]
