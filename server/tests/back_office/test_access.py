import pytest

from tests.support.back_office import BackOfficeClient
from tests.support.back_office_routes import POST_ROUTES, PROTECTED_ROUTES, create_path_rows
from tests.support.requests import fill_path_parameters
from tikra.services.tokens import TokenKind

ROUTES_WITH_ID = [route for route in PROTECTED_ROUTES if "{" in route.path]


async def get_redirect_path(client, route):
    response = await client.http_client.request(route.method, fill_path_parameters(route.path))
    return response.next_request.url.path


@pytest.fixture
def create_token_client(create_client):
    """Create a client that sends token both as a bearer token and as the session cookie."""

    def build_client(token):
        client = BackOfficeClient(create_client(token, path_prefix="/back-office"))
        client.set_session_cookie(token)
        return client

    return build_client


def test_routes_are_discovered():
    assert ("POST", "/redemptions/{redemption_id}/reverse") in PROTECTED_ROUTES


@pytest.mark.parametrize("route", PROTECTED_ROUTES, ids=str)
async def test_route_refuses_anonymous_caller(anonymous_back_office, route):
    assert await get_redirect_path(anonymous_back_office, route) == "/back-office/sign-in"


@pytest.mark.parametrize("route", PROTECTED_ROUTES, ids=str)
async def test_route_refuses_operator_token(create_token_client, factory, route):
    client = create_token_client(await factory.create_token(factory.operator))

    assert await get_redirect_path(client, route) == "/back-office/sign-in"


@pytest.mark.parametrize("route", PROTECTED_ROUTES, ids=str)
async def test_route_refuses_api_key(create_token_client, factory, route):
    client = create_token_client((await factory.create_api_key()).secret)

    assert await get_redirect_path(client, route) == "/back-office/sign-in"


async def test_back_office_token_of_operator_session_is_refused(create_token_client, factory):
    client = create_token_client(
        await factory.create_token(factory.operator, TokenKind.BACK_OFFICE)
    )

    response = await client.get("/")

    assert response.url.path == "/back-office/sign-in"


@pytest.mark.parametrize("route", POST_ROUTES, ids=str)
async def test_route_refuses_post_without_csrf_token(back_office, route):
    response = await back_office.post(fill_path_parameters(route.path), {"nonce": "1"})

    assert response.status_code == 403


async def test_csrf_token_of_another_session_is_refused(
    back_office, create_client, factory, administrator
):
    other_client = await BackOfficeClient.sign_in(create_client, factory, administrator)

    response = await back_office.post("/sign-out", await other_client.get_hidden_fields())

    assert response.status_code == 403


@pytest.mark.parametrize("route", ROUTES_WITH_ID, ids=str)
async def test_other_organisations_id_in_path_is_not_found(back_office, other_factory, route):
    path = route.path.format(**await create_path_rows(other_factory))
    hidden_fields = await back_office.get_hidden_fields()

    response = await back_office.http_client.request(route.method, path, data=hidden_fields)

    assert response.status_code == 404


OPERATOR_FIELDS = {"display_name": "Ona", "login": "ona", "password": "long-password"}


@pytest.mark.parametrize(
    ("path", "id_field", "other_fields"),
    [
        ("/customers/{customer_id}/codes/new", "entitlement_id", {"kind": "ticket"}),
        ("/customers/{customer_id}/entitlements/new", "preset_id", {"valid_from": "2099-01-01"}),
        ("/staff/operators/new", "site_id", OPERATOR_FIELDS),
        ("/staff/operators/{operator_id}", "site_id", OPERATOR_FIELDS),
        ("/tickets/new", "preset_id", {"ticket_count": "1", "valid_from": "2099-01-01"}),
    ],
)
async def test_other_organisations_id_in_body_is_not_found(
    back_office, factory, other_factory, path, id_field, other_fields
):
    own_ids, other_ids = await create_path_rows(factory), await create_path_rows(other_factory)
    fields = other_fields | {id_field: other_ids[id_field]}

    response = await back_office.submit_form(path.format(**own_ids), **fields)

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["/redemptions", "/redemptions/export"])
@pytest.mark.parametrize("parameter", ["site_id", "operator_id"])
async def test_other_organisations_id_in_filter_is_not_found(
    back_office, other_factory, path, parameter
):
    other_ids = await create_path_rows(other_factory)

    response = await back_office.get(path, **{parameter: other_ids[parameter]})

    assert response.status_code == 404
