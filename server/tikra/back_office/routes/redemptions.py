from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Response
from fastapi.responses import StreamingResponse
from pydantic import ValidationError
from wtforms import SelectChoice, SelectField, StringField

from tikra.back_office import labels
from tikra.back_office.day_range import DayRangeForm, DayRangeQuery
from tikra.back_office.dependencies import FORM_METHODS, CurrentPage, NextPath, PageNumber
from tikra.back_office.flash import build_redirect
from tikra.back_office.forms import OPTIONAL, PageForm, translate_choices
from tikra.back_office.page_context import PageContext
from tikra.back_office.paths import get_local_path
from tikra.back_office.redemption_csv import stream_redemptions_csv
from tikra.i18n import gettext_noop as _
from tikra.models import Entitlement, Operator, RedemptionStatus, Site
from tikra.services import redemption_history, reversals
from tikra.services.input_fields import Name
from tikra.services.operators import list_operators
from tikra.services.pagination import build_page
from tikra.services.periods import get_current_period
from tikra.services.redeemability import has_validity_ended
from tikra.services.redemption_events import publish_redemption_event
from tikra.services.redemption_history import RedemptionFilter
from tikra.services.sites import list_sites
from tikra.web.dependencies import AppResources

REDEMPTIONS_PATH = "/back-office/redemptions"

router = APIRouter(prefix="/redemptions")


class RedemptionFilterForm(DayRangeForm):
    site_id = SelectField(_("Site"), OPTIONAL)
    operator_id = SelectField(_("Staff"), OPTIONAL)
    service = SelectField(_("Service"), OPTIONAL)
    status = SelectField(
        _("Status"),
        OPTIONAL,
        choices=translate_choices(labels.REDEMPTION_STATUSES, blank_label=_("All statuses")),
    )


class RedemptionQuery(DayRangeQuery):
    site_id: UUID | None = None
    operator_id: UUID | None = None
    service: Name | None = None
    status: RedemptionStatus | None = None


class ReversalForm(PageForm):
    reason = StringField(
        _("Reason"), description=_("Kept with the redemption and in the audit log.")
    )


@router.get("")
async def list_redemptions(page: CurrentPage, page_number: PageNumber = 1) -> Response:
    form = RedemptionFilterForm(page.translator, page.request.query_params)
    await _load_filter_choices(page, form)
    try:
        filters = await _parse_filters(page, form)
    except ValidationError as error:
        form.add_errors(error)
        return page.render("redemptions/list.html", form=form, records=build_page([], 1))
    records = await redemption_history.get_redemption_page(
        page.session, filters=filters, page_number=page_number
    )
    return page.render("redemptions/list.html", form=form, records=records)


@router.get("/export")
async def export_redemptions(page: CurrentPage, resources: AppResources) -> Response:
    form = RedemptionFilterForm(page.translator, page.request.query_params)
    try:
        filters = await _parse_filters(page, form)
    except ValidationError:
        # The list displays the errors beside the filters.
        return build_redirect(page.request, f"{REDEMPTIONS_PATH}?{page.request.url.query}")
    return StreamingResponse(
        stream_redemptions_csv(resources.database, filters=filters, translator=page.translator),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="redemptions-{page.today}.csv"'},
    )


@router.api_route("/{redemption_id}/reverse", methods=FORM_METHODS)
async def reverse_redemption(
    page: CurrentPage,
    redemption_id: UUID,
    background_tasks: BackgroundTasks,
    resources: AppResources,
    next_path: NextPath = "",
) -> Response:
    organisation_id = page.organisation.id
    record = await redemption_history.get_redemption(
        page.session,
        filters=RedemptionFilter(organisation_id=organisation_id),
        redemption_id=redemption_id,
    )
    return_path = get_local_path(next_path, default=REDEMPTIONS_PATH)
    form = page.build_form(ReversalForm)
    if page.is_submission:
        async with page.catch_form_errors(form):
            data = form.parse(reversals.ReversalInput)
            await reversals.reverse_redemption(
                page.session, actor=page.actor, redemption_id=redemption_id, data=data, now=page.now
            )
            background_tasks.add_task(
                publish_redemption_event, resources.database, organisation_id=organisation_id
            )
            return await page.commit_and_redirect(return_path, page.gettext("Redemption reversed."))

    entitlement = await page.get_row(Entitlement, record.redemption.entitlement_id)
    period = get_current_period(entitlement, now=page.now)
    return page.render(
        "redemptions/reverse.html",
        form=form,
        record=record,
        is_current_period=record.redemption.period_index == period.period_index,
        has_expired=has_validity_ended(entitlement, now=page.now),
        return_path=return_path,
    )


async def _parse_filters(page: PageContext, form: RedemptionFilterForm) -> RedemptionFilter:
    query = form.parse(RedemptionQuery)
    if query.site_id is not None:
        await page.get_row(Site, query.site_id)
    if query.operator_id is not None:
        await page.get_row(Operator, query.operator_id)
    return RedemptionFilter(
        organisation_id=page.organisation.id,
        created_from=query.get_start(page.organisation.timezone),
        created_before=query.get_end(page.organisation.timezone),
        site_id=query.site_id,
        operator_id=query.operator_id,
        service_name_en=query.service,
        status=query.status,
    )


async def _load_filter_choices(page: PageContext, form: RedemptionFilterForm) -> None:
    session, organisation_id = page.session, page.organisation.id
    sites = await list_sites(session, organisation_id=organisation_id)
    operators = await list_operators(session, organisation_id=organisation_id)
    services = await redemption_history.list_redeemed_services(
        session, organisation_id=organisation_id
    )
    form.site_id.choices = [
        SelectChoice("", page.gettext("All sites")),
        *(SelectChoice(str(site.id), site.name) for site in sites),
    ]
    form.operator_id.choices = [
        SelectChoice("", page.gettext("All staff")),
        *(SelectChoice(str(operator.id), operator.display_name) for operator in operators),
    ]
    form.service.choices = [
        SelectChoice("", page.gettext("All services")),
        *(
            SelectChoice(service.service_name_en, page.translator.get_service_name(service))
            for service in services
        ),
    ]
