from datetime import date, datetime

import pytest

from tikra.services.reports import get_day_report

DAY = date(2026, 10, 25)
NOON = datetime.fromisoformat("2026-10-25T12:00+02:00")


async def load_report(factory, day=DAY):
    async with factory.database.create_read_session() as session:
        return await get_day_report(
            session, organisation_id=factory.organisation.id, timezone="Europe/Vilnius", day=day
        )


async def create_entitlement(factory, **fields):
    return await factory.create_entitlement(valid_from=DAY, valid_until=DAY, **fields)


@pytest.mark.parametrize(
    ("day", "expected_count"), [(date(2026, 3, 29), 23), (date(2026, 6, 1), 24), (DAY, 25)]
)
async def test_report_has_every_hour_of_local_day(factory, day, expected_count):
    assert len((await load_report(factory, day)).hours) == expected_count


@pytest.mark.parametrize(
    ("time", "expected_index"),
    [("00:00+03:00", 0), ("03:30+03:00", 3), ("03:30+02:00", 4), ("23:59:59+02:00", 24)],
)
async def test_redemption_counts_in_its_hour_of_25_hour_day(factory, time, expected_index):
    created_at = datetime.fromisoformat(f"{DAY}T{time}")
    await factory.create_redemption(await create_entitlement(factory), now=created_at)

    report = await load_report(factory)

    assert report.hours[expected_index].redeemed_count == 1


async def test_customer_is_counted_once(factory):
    entitlement = await create_entitlement(factory)
    await factory.create_redemption(entitlement, now=NOON)
    await factory.create_redemption(entitlement, now=NOON)

    totals = (await load_report(factory)).totals

    assert (totals.redeemed_count, totals.served_customer_count) == (2, 1)


async def test_rejections_and_reversals_are_not_counted_as_redeemed(factory):
    entitlement = await create_entitlement(factory, total_uses=1)
    redemption = await factory.create_redemption(entitlement, now=NOON)
    await factory.create_redemption(entitlement, now=NOON)
    await factory.reverse_redemption(redemption)

    report = await load_report(factory)

    assert (report.totals, report.sites, report.services) == ((0, 1, 1, 0), [], [])


async def test_sites_and_services_are_sorted_by_count(factory):
    wax, site = (
        await create_entitlement(factory, service_name_en="Wax"),
        await factory.create_site(),
    )
    await factory.create_redemption(await create_entitlement(factory), site=site, now=NOON)
    await factory.create_redemption(wax, now=NOON)
    await factory.create_redemption(wax, now=NOON)

    report = await load_report(factory)

    assert [(total.site_name, total.redeemed_count) for total in report.sites] == [
        ("Vilnius Central", 2),
        ("Kaunas North", 1),
    ]
    assert [(total.service_name_en, total.redeemed_count) for total in report.services] == [
        ("Wax", 2),
        ("Premium car wash", 1),
    ]
