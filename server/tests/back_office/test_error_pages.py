import asyncio
from unittest.mock import AsyncMock

import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import exc

from tests.support.back_office import get_heading
from tikra.back_office.app import MAX_BODY_BYTES
from tikra.services import sites
from tikra.web import middleware


@pytest.mark.parametrize(
    "path", ["/missing", "/customers/123", "/sites?page=0", "/sites?page=2", "/static/x.css"]
)
async def test_malformed_address_gets_not_found_page(back_office, path):
    response = await back_office.get(path)

    assert (response.status_code, get_heading(response)) == (404, "Page not found")


async def test_invalid_csrf_token_gets_forbidden_page(back_office):
    response = await back_office.post("/sites/new", {"csrf_token": "ž"})

    assert (response.status_code, get_heading(response)) == (403, "This form has expired")


async def test_oversized_upload_gets_too_large_page(back_office):
    files = {"file": ("large.csv", bytes(MAX_BODY_BYTES))}

    response = await back_office.submit_form("/imports", files=files)

    assert (response.status_code, get_heading(response)) == (413, "The file is too large")


@pytest.mark.parametrize(
    ("error", "expected_page"),
    [
        (RuntimeError(), (500, "Something went wrong")),
        (exc.TimeoutError(), (503, "Tikra is unavailable right now")),
    ],
)
async def test_failing_service_gets_error_page(app, back_office, monkeypatch, error, expected_page):
    monkeypatch.setattr(sites, "list_sites", AsyncMock(side_effect=error))
    client = AsyncClient(
        transport=ASGITransport(app, raise_app_exceptions=False),
        base_url=back_office.http_client.base_url,
        cookies=back_office.http_client.cookies,
    )

    response = await client.get("/sites")

    assert (response.status_code, get_heading(response)) == expected_page


async def test_error_page_is_in_administrators_language(back_office):
    await back_office.submit_form("/account/language?locale=lt")

    assert get_heading(await back_office.get("/missing")) == "Puslapis nerastas"


async def test_hung_query_gets_unavailable_page(back_office, monkeypatch):
    async def wait_forever(*_arguments, **_keywords):
        await asyncio.Event().wait()

    monkeypatch.setattr(sites, "list_sites", wait_forever)
    monkeypatch.setattr(middleware, "REQUEST_TIMEOUT_SECONDS", 0.5)

    response = await back_office.get("/sites")

    assert (response.status_code, get_heading(response)) == (503, "Tikra is unavailable right now")
