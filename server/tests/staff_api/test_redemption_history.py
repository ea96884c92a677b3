from datetime import datetime

import pytest

from tests.support.entitlements import parse_local_time
from tests.support.requests import get_error


async def list_today_ids(create_client, factory):
    client = create_client(await factory.create_token(factory.operator))
    return [item["id"] for item in (await client.get("/redemptions/today")).json()]


async def test_today_lists_own_redemptions_newest_first(create_client, factory, time_machine):
    time_machine.move_to(parse_local_time("2027-01-09T12:00"))
    first = await factory.create_redemption()
    second = await factory.create_redemption()
    await factory.create_redemption(operator=await factory.create_operator())

    assert await list_today_ids(create_client, factory) == [str(second.id), str(first.id)]


@pytest.mark.parametrize(
    ("today", "redeemed_at", "expected_count"),
    [
        ("2027-03-28", "2027-03-27T23:59:59", 0),
        ("2027-03-28", "2027-03-28T00:00", 1),
        ("2027-03-28", "2027-03-29T00:00", 0),
        ("2027-10-31", "2027-10-31T00:00", 1),
        ("2027-10-31", "2027-10-31T23:59:59", 1),
    ],
)
async def test_today_covers_23_and_25_hour_days(
    create_client, factory, time_machine, today, redeemed_at, expected_count
):
    time_machine.move_to(parse_local_time(f"{today}T12:00"))
    await factory.create_redemption(now=parse_local_time(redeemed_at))

    assert len(await list_today_ids(create_client, factory)) == expected_count


async def test_today_uses_time_zone_of_site(create_client, factory, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-09T23:30+00:00"))
    london = await factory.create_site(timezone="Europe/London")
    await factory.update_operator(factory.operator, site_id=london.id)
    redemption = await factory.create_redemption(now=parse_local_time("2027-01-09T12:00"))

    assert await list_today_ids(create_client, factory) == [str(redemption.id)]


async def test_recorded_redemption_can_be_fetched_by_id(client, factory):
    customer = await factory.create_customer("C-100482")
    redemption = await factory.create_redemption(await factory.create_entitlement(customer))

    item = (await client.get(f"/redemptions/{redemption.id}")).json()

    assert (item["result"], item["customerLabel"]) == ("ok", "•••482")
    assert item["serviceName_en"] == "Premium car wash"
    assert item["serviceName_lt"] == "Aukščiausios klasės plovimas"


async def test_redemption_of_other_operator_is_not_found(client, factory):
    redemption = await factory.create_redemption(operator=await factory.create_operator())

    response = await client.get(f"/redemptions/{redemption.id}")

    assert get_error(response) == (404, "NOT_FOUND")
