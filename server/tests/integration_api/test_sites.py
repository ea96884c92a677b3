import pytest

from tests.support.requests import get_error


async def test_created_site_is_listed(integration_client):
    body = {"name": "Alytus", "timezone": "Europe/Vilnius"}

    site = (await integration_client.post("/sites", json=body)).json()

    assert site in (await integration_client.get("/sites")).json()


async def test_list_holds_only_own_sites(integration_client, factory, other_factory):
    await other_factory.create_site()

    response = await integration_client.get("/sites")

    assert [site["id"] for site in response.json()] == [str(factory.site.id)]


@pytest.mark.parametrize("timezone", ["Vilnius", "Europe", "../etc/passwd", ""])
async def test_unknown_time_zone_is_refused(integration_client, timezone):
    response = await integration_client.post("/sites", json={"name": "A", "timezone": timezone})

    assert get_error(response) == (422, "VALIDATION_ERROR")
