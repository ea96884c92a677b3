import pytest


@pytest.mark.parametrize("path", ["/me", "/lookup", "/missing", "/integration/v1/sites"])
async def test_response_forbids_caching(client, path):
    assert (await client.get(path)).headers["Cache-Control"] == "no-store"


async def test_each_request_has_its_own_id(anonymous_client):
    first = await anonymous_client.get("/health/live")
    second = await anonymous_client.get("/health/live")

    assert first.headers["X-Request-Id"] != second.headers["X-Request-Id"]
