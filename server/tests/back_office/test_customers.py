from datetime import date

import pytest

from tests.support.back_office import get_heading, get_link, get_notices, get_table_rows, get_texts
from tikra.models import CustomerCode
from tikra.services.pagination import PAGE_SIZE


async def test_new_customer_gets_account_code(back_office):
    response = await back_office.submit_form("/customers/new", external_id="C-1", with_code="y")

    assert get_heading(response) == "C-1"
    assert get_texts(response, ".customer-code .label") == ["Account code"]


async def test_adding_existing_customer_issues_no_code(back_office, factory):
    await factory.create_customer("C-1")

    response = await back_office.submit_form("/customers/new", external_id="C-1", with_code="y")

    assert get_notices(response) == ["This customer already exists. Nothing was changed."]
    assert await factory.list_rows(CustomerCode) == []


async def test_list_shows_latest_service_and_count_of_others(back_office, factory):
    customer = await factory.create_customer("C-1")
    await factory.create_entitlement(customer)
    await factory.create_entitlement(customer, service_name_en="Vacuum")

    [row] = get_table_rows(await back_office.get("/customers"))

    assert row[:3] == ["C-1", "Vacuum +1", "None"]


async def test_next_page_continues_list(back_office, factory):
    for index in range(PAGE_SIZE + 1):
        await factory.create_customer(f"C-{index}")

    response = await back_office.get(get_link(await back_office.get("/customers"), "Next"))

    assert [row[0] for row in get_table_rows(response)] == ["C-0"]


async def test_customer_page_shows_remaining_uses_and_last_day(back_office, factory):
    entitlement = await factory.create_entitlement(total_uses=3, valid_until=date(2099, 3, 31))
    await factory.create_redemption(entitlement)

    response = await back_office.get(f"/customers/{entitlement.customer_id}")

    assert get_table_rows(response, "#balances") == [
        ["Premium car wash", "One-time", "2 of 3", "31 Mar 2099", "Active"]
    ]


@pytest.mark.parametrize(
    ("year", "expected_status"), [(2020, "Expired"), (2099, "Starts 1 Jan 2099")]
)
async def test_customer_page_says_why_balance_is_not_redeemable(
    back_office, factory, year, expected_status
):
    entitlement = await factory.create_entitlement(
        valid_from=date(year, 1, 1), valid_until=date(year, 2, 1)
    )

    response = await back_office.get(f"/customers/{entitlement.customer_id}")

    assert get_texts(response, "#balances .badge") == [expected_status]


async def test_history_has_only_this_customers_redemptions(back_office, factory):
    entitlement = await factory.create_entitlement(service_name_en="Vacuum")
    await factory.create_redemption(entitlement)
    await factory.create_redemption()

    response = await back_office.get(f"/customers/{entitlement.customer_id}")

    assert get_texts(response, "#history .cell-title") == ["Vacuum"]
