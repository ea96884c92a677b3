import asyncio
from datetime import datetime, timedelta

import pytest

from tests.support.back_office import (
    get_field_errors,
    get_link,
    get_notices,
    get_table_rows,
    get_texts,
)
from tests.support.factory import get_now
from tikra.services.pagination import PAGE_SIZE


def get_service_names(response):
    return get_texts(response, ".cell-title")


@pytest.mark.parametrize("parameter", ["site_id", "operator_id", "service", "status"])
async def test_filter_selects_matching_redemption(back_office, factory, parameter):
    site, operator = await factory.create_site(), await factory.create_operator()
    entitlement = await factory.create_entitlement(service_name_en="Wax")
    redemption = await factory.create_redemption(entitlement, operator=operator, site=site)
    await factory.reverse_redemption(redemption)
    await factory.create_redemption()
    values = {
        "site_id": site.id,
        "operator_id": operator.id,
        "service": "Wax",
        "status": "reversed",
    }

    response = await back_office.get("/redemptions", **{parameter: values[parameter]})

    assert get_service_names(response) == ["Wax"]


@pytest.mark.parametrize(
    ("created_at", "expected_count"),
    [
        ("2026-01-08T23:59:59+02:00", 0),
        ("2026-01-09T00:00:00+02:00", 1),
        ("2026-01-09T23:59:59+02:00", 1),
        ("2026-01-10T00:00:00+02:00", 0),
    ],
)
async def test_date_filter_covers_whole_local_day(back_office, factory, created_at, expected_count):
    await factory.create_redemption(now=datetime.fromisoformat(created_at))

    response = await back_office.get("/redemptions", first_day="2026-01-09", last_day="2026-01-09")

    assert len(get_table_rows(response)) == expected_count


@pytest.mark.parametrize("path", ["/redemptions", "/redemptions/export", "/audit-log"])
async def test_inverted_date_range_is_refused(back_office, path):
    response = await back_office.get(path, first_day="2026-01-09", last_day="2026-01-08")

    assert get_field_errors(response) == {"last_day": "This date is too early. Choose a later one."}


async def test_service_filter_offers_each_redeemed_service_once(back_office, factory):
    wax = await factory.create_entitlement(service_name_en="Wax")
    await factory.create_redemption(wax)
    await factory.create_redemption(wax)
    await factory.create_redemption()

    response = await back_office.get("/redemptions")

    assert get_texts(response, "#service option") == ["All services", "Premium car wash", "Wax"]


async def test_next_page_keeps_filters(back_office, factory):
    await factory.create_redemption()
    subscription = await factory.create_subscription(service_name_en="Club")
    for _ in range(PAGE_SIZE + 1):
        await factory.create_redemption(subscription)
    first_page = await back_office.get("/redemptions", service="Club")

    response = await back_office.get(get_link(first_page, "Next"))

    assert get_service_names(response) == ["Club"]


async def test_reversal_returns_to_customer_with_use_restored(back_office, factory):
    redemption = await factory.create_redemption(await factory.create_entitlement(total_uses=3))
    customer_page = await back_office.get(f"/customers/{redemption.customer_id}")

    response = await back_office.submit_form(get_link(customer_page, "Reverse"), reason="Mistake")

    assert get_texts(response, ".balance") == ["3 of 3"]


async def test_reversal_needs_reason(back_office, factory):
    redemption = await factory.create_redemption()

    response = await back_office.submit_form(f"/redemptions/{redemption.id}/reverse", reason=" ")

    assert get_field_errors(response) == {"reason": "Fill in this field."}


async def test_concurrent_reversals_restore_one_use(back_office, factory):
    entitlement = await factory.create_entitlement()
    await factory.create_redemption(entitlement)
    path = f"/redemptions/{(await factory.create_redemption(entitlement)).id}/reverse"

    await asyncio.gather(
        back_office.submit_form(path, reason="First"),
        back_office.submit_form(path, reason="Second"),
    )

    assert (await factory.reload_row(entitlement)).used_count == 1


async def test_second_reversal_is_explained(back_office, factory):
    redemption = await factory.reverse_redemption(await factory.create_redemption())

    response = await back_office.submit_form(
        f"/redemptions/{redemption.id}/reverse", reason="Again"
    )

    assert get_notices(response) == ["This redemption was rejected or has already been reversed."]


async def test_confirmation_warns_that_ended_period_gains_no_use(back_office, factory):
    subscription = await factory.create_subscription(period_uses=2, period_interval="week")
    redemption = await factory.create_redemption(subscription, now=get_now() - timedelta(days=8))

    [notice] = get_notices(await back_office.get(f"/redemptions/{redemption.id}/reverse"))

    assert "the current balance will not change" in notice
