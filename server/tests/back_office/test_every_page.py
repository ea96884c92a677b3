"""Properties that hold for each route, including those added later."""

import pytest

from tests.support.back_office import parse_html
from tests.support.back_office_routes import GET_ROUTES, POST_ROUTES, create_path_rows

HTML_NAME = '"><xmp>'
FORM_ROUTES = [route for route in POST_ROUTES if ("GET", route.path) in GET_ROUTES]


@pytest.mark.parametrize("route", GET_ROUTES, ids=str)
async def test_html_in_name_displays_as_text(back_office, factory, route):
    path = route.path.format(**await create_path_rows(factory, HTML_NAME))

    response = await back_office.get(path)

    is_html = response.headers["Content-Type"].startswith("text/html")
    assert response.status_code == 200
    assert not (is_html and "<xmp" in response.text.lower())


async def test_html_in_flash_message_displays_as_text(back_office):
    response = await back_office.submit_form("/sites/new", name=HTML_NAME, timezone="UTC")

    assert parse_html(response).select_one(".notice p").string == f"Site “{HTML_NAME}” added."


@pytest.mark.parametrize("route", [route for route in GET_ROUTES if "{" not in route.path], ids=str)
async def test_page_has_no_data_of_another_organisation(back_office, other_factory, route):
    await create_path_rows(other_factory, "Confidential")

    response = await back_office.get(route.path)

    assert response.status_code == 200
    assert "Confidential" not in response.text


@pytest.mark.parametrize("value", ["\0", "9" * 30], ids=["nul", "large_integer"])
@pytest.mark.parametrize("route", FORM_ROUTES, ids=str)
async def test_malformed_values_cause_no_server_error(back_office, factory, route, value):
    path = route.path.format(**await create_path_rows(factory))
    controls = parse_html(await back_office.get(path)).select("main [name]:not([type=hidden])")

    response = await back_office.submit_form(
        path, **{control["name"]: value for control in controls}
    )

    assert response.status_code in {200, 422}


async def test_page_has_content_security_policy_without_inline_sources(back_office):
    response = await back_office.get("/")

    assert response.headers["Content-Security-Policy"] == (
        "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    )


async def test_page_is_not_cached(back_office):
    response = await back_office.get("/customers")

    assert response.headers["Cache-Control"] == "no-store"
