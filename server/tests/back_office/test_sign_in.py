import pytest

from tests.support.back_office import get_field_value, get_heading, get_notices
from tests.support.factory import PASSWORD
from tikra.services.administrators import set_administrator_active
from tikra.services.sign_in import MAX_FAILURE_COUNT


@pytest.fixture
def sign_in(anonymous_back_office, administrator):
    async def submit_credentials(path="/sign-in", login=administrator.login, password=PASSWORD):
        fields = await anonymous_back_office.get_hidden_fields("/sign-in")
        return await anonymous_back_office.post(
            path, fields | {"login": login, "password": password}
        )

    return submit_credentials


async def test_sign_in_opens_overview(sign_in):
    assert get_heading(await sign_in()) == "Today"


async def test_address_without_trailing_slash_leads_to_sign_in(anonymous_client):
    response = await anonymous_client.get("/back-office", follow_redirects=True)

    assert response.url.path == "/back-office/sign-in"


async def test_session_cookie_is_http_only_same_site_and_secure(sign_in):
    response = await sign_in()

    cookie, *attributes = response.history[0].headers.get_list("Set-Cookie")[0].split("; ")
    assert cookie.startswith("tikra_session=")
    assert {"HttpOnly", "SameSite=lax", "Secure", "Path=/back-office"} <= set(attributes)


async def test_wrong_password_is_refused(sign_in):
    response = await sign_in(password="wrong-password")

    assert get_notices(response) == ["Wrong email or password."]


async def test_refused_sign_in_keeps_email(sign_in):
    response = await sign_in(password="wrong-password")

    assert get_field_value(response, "login") == "admin@example.com"


async def test_operator_cannot_sign_in(sign_in, factory):
    response = await sign_in(login=factory.operator.login)

    assert get_notices(response) == ["Wrong email or password."]


async def test_disabled_administrator_is_told_so(sign_in, factory):
    disabled = await factory.create_administrator()
    await factory.call_as_actor(
        set_administrator_active, administrator_id=disabled.id, active=False
    )

    response = await sign_in(login=disabled.login)

    assert get_notices(response) == ["Account disabled – contact another administrator."]


async def test_repeated_failures_are_throttled(sign_in):
    for _ in range(MAX_FAILURE_COUNT):
        await sign_in(password="wrong-password")

    response = await sign_in()

    assert response.status_code == 429


async def test_sign_in_needs_csrf_token(anonymous_back_office, administrator):
    fields = {"login": administrator.login, "password": PASSWORD}

    response = await anonymous_back_office.post("/sign-in", fields)

    assert response.status_code == 403


async def test_sign_in_returns_to_requested_page(sign_in, anonymous_back_office):
    sign_in_page = await anonymous_back_office.get("/redemptions", status="reversed")

    response = await sign_in(sign_in_page.url)

    assert response.url.raw_path == b"/back-office/redemptions?status=reversed"


@pytest.mark.parametrize("next_path", ["https://other.test/", "//other.test", "/\\other.test"])
async def test_sign_in_never_redirects_to_another_host(sign_in, next_path):
    response = await sign_in(f"/sign-in?next={next_path}")

    assert response.history[0].headers["Location"] == "/back-office/"


async def test_sign_in_page_follows_browser_language(anonymous_back_office):
    anonymous_back_office.http_client.headers["Accept-Language"] = "pl, lt-LT;q=0.9, en;q=0.8"

    assert get_heading(await anonymous_back_office.get("/sign-in")) == "Sveiki sugrįžę"


async def test_language_chosen_at_sign_in_is_kept(sign_in):
    assert get_heading(await sign_in("/sign-in?locale=lt")) == "Šiandien"


async def test_sign_out_invalidates_cookie(back_office):
    token = back_office.http_client.cookies["tikra_session"]
    await back_office.submit_form("/sign-out")
    back_office.set_session_cookie(token)

    response = await back_office.get("/")

    assert get_notices(response) == ["Your session has ended. Sign in again."]
