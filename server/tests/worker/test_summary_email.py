from collections import Counter
from datetime import date, datetime, timedelta

import pytest
from bs4 import BeautifulSoup

from tests.support.back_office import get_table_rows, get_text, parse_csv, parse_html
from tests.support.factory import get_now
from tests.support.summaries import create_recipient, update_administrator
from tikra.services.daily_summaries import DueSummary
from tikra.services.organisations import OrganisationInput, update_organisation
from tikra.worker.jobs import deliver_summary

SUMMARY_DATE = date(2026, 1, 8)
DAY_START = datetime.fromisoformat("2026-01-08T00:00+02:00")
NEXT_DAY_START = datetime.fromisoformat("2026-01-09T00:00+02:00")
EXPECTED_TOTALS = {
    "Redeemed": "3",
    "Rejected": "1",
    "Reversed": "1",
    "Customers served": "2",
    "Vilnius Central": "2",
    "Kaunas North": "1",
    "Premium car wash": "2",
    "Wax coating": "1",
}


@pytest.fixture
async def administrator(factory):
    return await create_recipient(factory)


@pytest.fixture
def receive_summary(administrator, mailbox, worker_settings):
    async def receive_message():
        summary = DueSummary(administrator.id, SUMMARY_DATE)
        await deliver_summary(summary, settings=worker_settings, now=get_now())
        return await mailbox.wait_for_message()

    return receive_message


async def create_entitlement(factory, **fields):
    return await factory.create_entitlement(valid_from=date(2026, 1, 1), **fields)


@pytest.fixture
async def redemptions(factory, other_factory):
    """The redemptions of EXPECTED_TOTALS, and three that belong to another day or organisation."""
    wash = await create_entitlement(factory, total_uses=10)
    wax = await create_entitlement(
        factory, total_uses=1, service_name_en="Wax coating", service_name_lt="Vaškavimas"
    )
    await factory.create_redemption(wash, now=DAY_START)
    await factory.create_redemption(wash, now=NEXT_DAY_START - datetime.resolution)
    await factory.reverse_redemption(await factory.create_redemption(wash, now=DAY_START))
    await factory.create_redemption(wax, site=await factory.create_site(), now=DAY_START)
    await factory.create_redemption(wax, now=DAY_START)

    await factory.create_redemption(wash, now=DAY_START - datetime.resolution)
    await factory.create_redemption(wash, now=NEXT_DAY_START)
    await other_factory.create_redemption(await create_entitlement(other_factory), now=DAY_START)


def parse_html_part(message):
    return BeautifulSoup(message.get_body(["html"]).get_content(), "html.parser")


def get_text_part(message):
    return message.get_body(["plain"]).get_content()


def parse_totals(elements):
    return dict(get_text(element).rsplit(" ", 1) for element in elements)


def count_export_totals(response):
    rows = parse_csv(response)
    redeemed_rows = [row for row in rows if row["Status"] == "Redeemed"]
    totals = Counter(row["Status"] for row in rows)
    totals.update(row[column] for row in redeemed_rows for column in ("Site", "Service"))
    totals["Customers served"] = len({row["Customer"] for row in redeemed_rows})
    return {label: str(count) for label, count in totals.items()}


@pytest.mark.usefixtures("redemptions")
async def test_html_part_has_totals_of_local_day(receive_summary):
    message = await receive_summary()

    assert parse_totals(parse_html_part(message).select("[data-total]")) == EXPECTED_TOTALS


@pytest.mark.usefixtures("redemptions")
async def test_text_part_has_same_totals(receive_summary):
    message = await receive_summary()

    lines = {line.removeprefix("- ") for line in get_text_part(message).splitlines()}
    assert lines >= {f"{label}: {count}" for label, count in EXPECTED_TOTALS.items()}


@pytest.mark.usefixtures("redemptions")
@pytest.mark.time_machine(NEXT_DAY_START - timedelta(minutes=30))
async def test_overview_has_same_totals(back_office, receive_summary):
    email_totals = parse_totals(parse_html_part(await receive_summary()).select("[data-total]"))

    response = await back_office.get("/")

    overview_totals = parse_totals(parse_html(response).select(".statistic, .site-totals li"))
    assert len(overview_totals) == 6
    assert overview_totals.items() <= email_totals.items()


@pytest.mark.usefixtures("redemptions")
async def test_export_has_same_totals(back_office, receive_summary):
    email_totals = parse_totals(parse_html_part(await receive_summary()).select("[data-total]"))

    response = await back_office.get(
        "/redemptions/export", first_day=str(SUMMARY_DATE), last_day=str(SUMMARY_DATE)
    )

    assert count_export_totals(response) == email_totals


@pytest.mark.usefixtures("redemptions")
async def test_button_opens_redemptions_of_that_day(back_office, receive_summary):
    link = parse_html_part(await receive_summary()).find("a", string="See the day’s redemptions")

    response = await back_office.get(link["href"])

    assert len(get_table_rows(response)) == 5


async def test_opt_out_link_opens_setting(back_office, receive_summary):
    link = parse_html_part(await receive_summary()).find("a", string="Turn it off")

    response = await back_office.get(link["href"])

    assert parse_html(response).select("[name=daily_summary_enabled][checked]")


@pytest.mark.usefixtures("redemptions")
@pytest.mark.parametrize(
    ("locale", "expected_subject", "expected_service"),
    [
        ("en", "3 redemptions on 8 January 2026 · Test organisation", "Wax coating"),
        ("lt", "2026 m. sausio 8 d. – 3 panaudojimai · Test organisation", "Vaškavimas"),
    ],
)
async def test_summary_is_in_language_of_administrator(
    administrator, factory, receive_summary, locale, expected_subject, expected_service
):
    await update_administrator(factory, administrator, locale=locale)

    message = await receive_summary()

    assert message["Subject"] == expected_subject
    assert expected_service in get_text(parse_html_part(message))


async def test_day_without_redemptions_says_so(receive_summary):
    message = await receive_summary()

    assert "Nothing was redeemed on this day." in get_text(parse_html_part(message))
    assert "Nothing was redeemed on this day." in get_text_part(message)


async def test_html_is_last_alternative(receive_summary):
    message = await receive_summary()

    content_types = [part.get_content_type() for part in message.walk()]
    assert content_types[-3:] == ["multipart/alternative", "text/plain", "text/html"]


async def test_site_and_service_names_stay_text(factory, receive_summary):
    site = await factory.create_site(name="<img src=x> & Co")
    entitlement = await create_entitlement(factory, service_name_en="<b>100%</b> {{ wash }}")
    await factory.create_redemption(entitlement, site=site, now=DAY_START)

    message = await receive_summary()

    totals = parse_totals(parse_html_part(message).select("tr[data-total]"))
    assert totals == {"<img src=x> & Co": "1", "<b>100%</b> {{ wash }}": "1"}
    assert "- <img src=x> & Co: 1" in get_text_part(message)


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("</title><b>Švara</b> & 100%", "</title><b>Švara</b> & 100%"),
        ("=?utf-8?q?Other?=", "=?utf-8?q?Other?="),
        ("Wash\N{LINE SEPARATOR}Bcc: other@example.com", "Wash Bcc: other@example.com"),
    ],
)
async def test_organisation_name_stays_text(factory, receive_summary, name, expected_name):
    data = OrganisationInput(name=name, timezone="Europe/Vilnius")
    await factory.call_as_actor(update_organisation, data=data)

    message = await receive_summary()

    assert message["Subject"] == f"0 redemptions on 8 January 2026 · {expected_name}"
    assert expected_name in get_text(parse_html_part(message).body)
