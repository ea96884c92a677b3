from collections import Counter

import pytest

from tests.support.back_office import get_link, get_table_rows, get_texts, parse_csv
from tests.support.entitlements import parse_local_time

TODAY = {"first_day": "2027-01-09", "last_day": "2027-01-09"}
EXPECTED_TOTALS = {"Redeemed": 3, "Rejected": 2, "Reversed": 1}


@pytest.fixture(autouse=True)
def fixed_afternoon(time_machine):
    time_machine.move_to(parse_local_time("2027-01-09T14:30"))


@pytest.fixture
async def day_of_redemptions(factory):
    """Yesterday's last second has one redemption, and today has EXPECTED_TOTALS."""
    entitlement = await factory.create_entitlement(total_uses=3)
    for time in ("08T23:59:59", "09T00:00", "09T09:15", "09T10:00", "09T11:00"):
        await factory.create_redemption(entitlement, now=parse_local_time(f"2027-01-{time}"))
    await factory.create_redemption()
    await factory.reverse_redemption(await factory.create_redemption())


@pytest.mark.usefixtures("day_of_redemptions")
class TestTotalsAgree:
    async def test_overview_has_days_totals(self, back_office):
        response = await back_office.get("/")

        assert get_texts(response, "a.statistic") == [
            f"{status} {count}" for status, count in EXPECTED_TOTALS.items()
        ]

    async def test_list_has_days_totals(self, back_office):
        rows = get_table_rows(await back_office.get("/redemptions", **TODAY))

        assert Counter(row[-1].split(" · ")[0] for row in rows) == EXPECTED_TOTALS

    async def test_export_has_days_totals(self, back_office):
        rows = parse_csv(await back_office.get("/redemptions/export", **TODAY))

        assert Counter(row["Status"] for row in rows) == EXPECTED_TOTALS

    async def test_staff_api_has_days_totals(self, client):
        items = (await client.get("/redemptions/today")).json()

        counts = Counter((item["result"], item["reversedAt"] is not None) for item in items)
        assert counts == {
            ("ok", False): EXPECTED_TOTALS["Redeemed"],
            ("rejected", False): EXPECTED_TOTALS["Rejected"],
            ("ok", True): EXPECTED_TOTALS["Reversed"],
        }


@pytest.mark.usefixtures("day_of_redemptions")
async def test_hour_chart_runs_from_first_redemption_to_current_hour(back_office):
    bars = get_texts(await back_office.get("/"), ".hour-chart .visually-hidden")

    assert (bars[0], bars[1], bars[9], bars[-1]) == ("00:00: 1", "01:00: 0", "09:00: 1", "14:00: 1")


@pytest.mark.usefixtures("day_of_redemptions")
async def test_latest_redemptions_name_day_unless_it_is_today(back_office):
    rows = get_table_rows(await back_office.get("/overview-content"), "section")

    assert (rows[0][0], rows[-1][0]) == ("14:30", "8 Jan 23:59")


async def test_new_organisation_sees_remaining_setup_steps(back_office):
    response = await back_office.get("/")

    assert get_texts(response, ".setup-steps .cell-note") == ["Done", "Done", "Step 3", "Step 4"]


async def test_site_total_links_to_the_rows_that_it_counts(back_office, factory):
    await factory.create_redemption()
    await factory.reverse_redemption(await factory.create_redemption())
    link = get_link(await back_office.get("/"), "Vilnius Central 1")

    assert len(get_table_rows(await back_office.get(link))) == 1
