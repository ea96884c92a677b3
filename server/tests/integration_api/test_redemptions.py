from datetime import timedelta

from tests.support.factory import get_now
from tests.support.requests import get_error


async def get_page(client, **parameters):
    return (await client.get("/redemptions", params=parameters)).json()


def get_ids(page):
    return [item["id"] for item in page["items"]]


async def post_reversal(client, redemption, reason="Machine was broken"):
    return await client.post(f"/redemptions/{redemption.id}/reverse", json={"reason": reason})


async def test_pages_cover_redemptions_with_equal_timestamps(integration_client, factory):
    now = get_now()
    expected_ids = [str((await factory.create_redemption(now=now)).id) for _ in range(4)]

    first_page = await get_page(integration_client, limit=2)
    last_page = await get_page(integration_client, limit=2, cursor=first_page["nextCursor"])

    assert sorted(get_ids(first_page) + get_ids(last_page)) == sorted(expected_ids)
    assert last_page["nextCursor"] is None


async def test_time_range_is_half_open(integration_client, factory):
    start, end = get_now() - timedelta(hours=2), get_now() - timedelta(hours=1)
    await factory.create_redemption(now=start - timedelta(seconds=1))
    included = await factory.create_redemption(now=start)
    await factory.create_redemption(now=end)

    page = await get_page(
        integration_client, createdFrom=start.isoformat(), createdBefore=end.isoformat()
    )

    assert get_ids(page) == [str(included.id)]


async def test_list_is_filtered_by_site(integration_client, factory):
    site = await factory.create_site()
    included = await factory.create_redemption(site=site)
    await factory.create_redemption()

    page = await get_page(integration_client, siteId=str(site.id))

    assert get_ids(page) == [str(included.id)]


async def test_list_omits_other_organisation(integration_client, other_factory):
    await other_factory.create_redemption()

    assert get_ids(await get_page(integration_client)) == []


async def test_reversal_keeps_row_with_reason(integration_client, factory):
    await post_reversal(integration_client, await factory.create_redemption())

    [item] = (await get_page(integration_client))["items"]
    assert (item["result"], item["reversalReason"]) == ("ok", "Machine was broken")


async def test_reversal_requires_reason(integration_client, factory):
    response = await post_reversal(integration_client, await factory.create_redemption(), " ")

    assert get_error(response) == (422, "VALIDATION_ERROR")


async def test_second_reversal_is_conflict(integration_client, factory):
    redemption = await factory.reverse_redemption(await factory.create_redemption())

    assert get_error(await post_reversal(integration_client, redemption)) == (409, "CONFLICT")
