from datetime import date, datetime

import pytest

from tests.support.summaries import create_recipient, update_administrator
from tikra.services.daily_summaries import DueSummary, claim_summary, list_due_summaries
from tikra.services.organisations import OrganisationInput, update_organisation

MORNING = datetime.fromisoformat("2027-01-09T08:00+02:00")


@pytest.mark.parametrize(
    ("timezone", "now", "expected_dates"),
    [
        ("Europe/Vilnius", "2027-01-09T04:59Z", []),
        ("Europe/Vilnius", "2027-01-09T05:00Z", ["2027-01-08"]),
        ("Europe/Vilnius", "2027-01-09T21:59Z", ["2027-01-08"]),
        ("Europe/Vilnius", "2027-01-09T22:00Z", []),
        # The clocks go forward on 28 March.
        ("Europe/Vilnius", "2027-03-28T04:00Z", ["2027-03-27"]),
        ("Pacific/Auckland", "2027-01-09T18:00Z", ["2027-01-09"]),
        ("America/New_York", "2027-01-09T05:00Z", []),
    ],
)
async def test_previous_day_is_due_from_seven_in_organisation_timezone(
    factory, timezone, now, expected_dates
):
    data = OrganisationInput(name="Test organisation", timezone=timezone)
    await factory.call_as_actor(update_organisation, data=data)
    await create_recipient(factory)

    summaries = await factory.call_service(list_due_summaries, now=datetime.fromisoformat(now))

    assert [summary.summary_date.isoformat() for summary in summaries] == expected_dates


@pytest.mark.parametrize("values", [{"daily_summary_enabled": False}, {"active": False}])
async def test_summary_is_not_due_for_opted_out_or_disabled_administrator(factory, values):
    await update_administrator(factory, await create_recipient(factory), **values)

    assert await factory.call_service(list_due_summaries, now=MORNING) == []


@pytest.mark.parametrize(("delivered_day", "expected_count"), [(7, 1), (8, 0)])
async def test_delivery_counts_only_for_its_own_day(factory, delivered_day, expected_count):
    administrator = await create_recipient(factory)
    summary = DueSummary(administrator.id, date(2027, 1, delivered_day))

    await factory.call_service(claim_summary, summary=summary)

    assert len(await factory.call_service(list_due_summaries, now=MORNING)) == expected_count
