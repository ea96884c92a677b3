from collections.abc import Sequence
from datetime import datetime

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from tikra.back_office.dependencies import CurrentPage
from tikra.back_office.page_context import PageContext
from tikra.back_office.paths import OVERVIEW_PATH
from tikra.back_office.templating import render_template
from tikra.services.redemption_history import RedemptionFilter, list_redemptions
from tikra.services.reports import HourTotal, get_day_report
from tikra.services.setup_progress import get_setup_progress

LATEST_REDEMPTION_COUNT = 8
MIN_CHART_HOUR_COUNT = 9

router = APIRouter()


@router.get("/")
async def show_overview(page: CurrentPage) -> Response:
    return page.render("overview/page.html", **await _load_variables(page))


@router.get("/overview-content")
async def show_overview_content(page: CurrentPage) -> Response:
    """The part of the page that a live update replaces."""
    variables = await _load_variables(page)
    return HTMLResponse(render_template("overview/content.html", page.translator, variables))


async def _load_variables(page: PageContext) -> dict[str, object]:
    organisation_id = page.organisation.id
    report = await get_day_report(
        page.session,
        organisation_id=organisation_id,
        timezone=page.organisation.timezone,
        day=page.today,
    )
    records = await list_redemptions(
        page.session,
        filters=RedemptionFilter(organisation_id=organisation_id),
        limit=LATEST_REDEMPTION_COUNT,
    )
    setup_progress = None
    if not records:
        setup_progress = await get_setup_progress(page.session, organisation_id=organisation_id)
    return {
        "report": report,
        "chart_hours": _select_chart_hours(report.hours, now=page.now),
        "records": records,
        "setup_progress": setup_progress,
        "organisation": page.organisation,
        "now": page.now,
        "current_path": OVERVIEW_PATH,
    }


def _select_chart_hours(hours: Sequence[HourTotal], *, now: datetime) -> Sequence[HourTotal]:
    """Return a range that includes the current hour and every hour with a redemption."""
    current_index = max(index for index, hour in enumerate(hours) if hour.start <= now)
    indexes = [current_index, *(index for index, hour in enumerate(hours) if hour.redeemed_count)]
    end_index = max(max(indexes) + 1, MIN_CHART_HOUR_COUNT)
    start_index = min(*indexes, end_index - MIN_CHART_HOUR_COUNT)
    return hours[start_index:end_index]
