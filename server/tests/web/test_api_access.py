"""Credentials and organisation boundaries, over every operation of both JSON APIs."""

import pytest

from tests.support.requests import fill_path_parameters, get_error, post_redemption
from tikra.integration_api.app import create_integration_api
from tikra.services.tokens import TokenKind
from tikra.staff_api.app import create_staff_api

PURCHASE = {
    "externalId": "order-1",
    "kind": "subscription",
    "serviceName_en": "Wash",
    "serviceName_lt": "Plovimas",
    "validFrom": "2027-01-01",
    "validUntil": "2027-03-31",
}
OPERATOR = {"login": "new", "password": "a long password", "displayName": "New"}

# A name in braces stands for the id of another organisation's row, unless it starts with own_.
FOREIGN_ID_REQUESTS = [
    ("POST", "/operators", OPERATOR | {"siteId": "{site_id}"}),
    ("PATCH", "/operators/{operator_id}", {}),
    ("PATCH", "/operators/{own_operator_id}", {"siteId": "{site_id}"}),
    ("GET", "/customers/{customer_id}", {}),
    ("POST", "/entitlements", PURCHASE | {"customerId": "{customer_id}"}),
    ("PATCH", "/entitlements/{entitlement_id}", {"status": "suspended"}),
    ("POST", "/codes", {"customerId": "{customer_id}", "kind": "account"}),
    (
        "POST",
        "/codes",
        {"customerId": "{own_customer_id}", "kind": "ticket", "entitlementId": "{entitlement_id}"},
    ),
    ("POST", "/codes/{code_id}/revoke", {}),
    ("GET", "/redemptions?siteId={site_id}", {}),
    ("GET", "/redemptions?cursor={redemption_id}", {}),
    ("POST", "/redemptions/{redemption_id}/reverse", {"reason": "Mistake"}),
]


def list_operations(app):
    """Return the method and path of each operation, except those for sign-in and health."""
    return [
        (method.upper(), path)
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if not path.startswith(("/auth/", "/health/"))
    ]


@pytest.fixture
async def credentials(factory):
    administrator = await factory.create_administrator()
    return {
        "anonymous": None,
        "access_token": await factory.create_token(factory.operator),
        "refresh_token": await factory.create_token(factory.operator, TokenKind.REFRESH),
        "back_office_token": await factory.create_token(administrator, TokenKind.BACK_OFFICE),
        "api_key": (await factory.create_api_key()).secret,
    }


@pytest.fixture
async def row_ids(factory, other_factory):
    redemption = await other_factory.create_redemption()
    return {
        "site_id": redemption.site_id,
        "operator_id": redemption.operator_id,
        "customer_id": redemption.customer_id,
        "entitlement_id": redemption.entitlement_id,
        "redemption_id": redemption.id,
        "code_id": (await other_factory.create_account_code()).id,
        "own_operator_id": factory.operator.id,
        "own_customer_id": (await factory.create_customer()).id,
    }


@pytest.mark.parametrize(("method", "path"), list_operations(create_staff_api()))
@pytest.mark.parametrize("kind", ["anonymous", "refresh_token", "back_office_token", "api_key"])
async def test_staff_api_refuses_other_credentials(create_client, credentials, kind, method, path):
    response = await create_client(credentials[kind]).request(method, fill_path_parameters(path))

    assert get_error(response) == (401, "INVALID_TOKEN")


@pytest.mark.parametrize(("method", "path"), list_operations(create_integration_api()))
@pytest.mark.parametrize("kind", ["anonymous", "access_token", "back_office_token"])
async def test_integration_api_refuses_other_credentials(
    create_client, credentials, kind, method, path
):
    client = create_client(credentials[kind], path_prefix="/integration/v1")

    response = await client.request(method, fill_path_parameters(path))

    assert get_error(response) == (401, "INVALID_TOKEN")


@pytest.mark.parametrize(("method", "path", "body"), FOREIGN_ID_REQUESTS)
async def test_integration_api_hides_rows_of_other_organisation(
    integration_client, row_ids, method, path, body
):
    filled_body = {name: value.format(**row_ids) for name, value in body.items()}

    response = await integration_client.request(method, path.format(**row_ids), json=filled_body)

    assert get_error(response) == (404, "NOT_FOUND")


def test_foreign_id_requests_cover_every_path_with_id():
    operations = list_operations(create_integration_api())

    expected = {(method, path) for method, path in operations if "{" in path}

    assert expected <= {(method, path) for method, path, _body in FOREIGN_ID_REQUESTS}


async def test_entitlement_of_other_organisation_cannot_be_redeemed(client, other_factory):
    response = await post_redemption(client, await other_factory.create_entitlement())

    assert get_error(response) == (404, "NOT_FOUND")


async def test_staff_api_hides_redemption_of_other_organisation(client, other_factory):
    redemption = await other_factory.create_redemption()

    assert get_error(await client.get(f"/redemptions/{redemption.id}")) == (404, "NOT_FOUND")
