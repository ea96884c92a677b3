from functools import partial
from uuid import UUID

from fastapi import APIRouter, Response
from pydantic import ValidationError
from wtforms import SelectChoice, SelectField

from tikra.back_office.audit_messages import AUDIT_SENTENCES, describe_details
from tikra.back_office.day_range import DayRangeForm, DayRangeQuery
from tikra.back_office.dependencies import CurrentPage, PageNumber
from tikra.back_office.forms import OPTIONAL
from tikra.back_office.page_context import PageContext
from tikra.i18n import gettext_noop as _
from tikra.services.administrators import list_administrators
from tikra.services.api_keys import list_api_keys
from tikra.services.audit_history import get_audit_page
from tikra.services.catalogue import list_presets
from tikra.services.pagination import build_page
from tikra.services.sites import list_sites

router = APIRouter(prefix="/audit-log")


class AuditFilterForm(DayRangeForm):
    actor_id = SelectField(_("Changed by"), OPTIONAL)


class AuditQuery(DayRangeQuery):
    actor_id: UUID | None = None


@router.get("")
async def list_audit_events(page: CurrentPage, page_number: PageNumber = 1) -> Response:
    organisation_id, timezone = page.organisation.id, page.organisation.timezone
    form = AuditFilterForm(page.translator, page.request.query_params)
    form.actor_id.choices = await _list_actor_choices(page)
    try:
        query = form.parse(AuditQuery)
    except ValidationError as error:
        form.add_errors(error)
        return page.render("audit_log.html", form=form, records=build_page([], 1))

    records = await get_audit_page(
        page.session,
        organisation_id=organisation_id,
        actor_id=query.actor_id,
        created_from=query.get_start(timezone),
        created_before=query.get_end(timezone),
        page_number=page_number,
    )
    sites = await list_sites(page.session, organisation_id=organisation_id)
    presets = await list_presets(page.session, organisation_id=organisation_id)
    return page.render(
        "audit_log.html",
        form=form,
        records=records,
        sentences=AUDIT_SENTENCES,
        # An event stores a service's English name only.
        service_names={
            preset.name_en: page.translator.select_name(preset.name_en, preset.name_lt)
            for preset in presets
        },
        describe_details=partial(
            describe_details,
            translator=page.translator,
            site_names={str(site.id): site.name for site in sites},
        ),
    )


async def _list_actor_choices(page: PageContext) -> list[SelectChoice]:
    administrators = await list_administrators(page.session, organisation_id=page.organisation.id)
    api_keys = await list_api_keys(page.session, organisation_id=page.organisation.id)
    return [
        SelectChoice("", page.gettext("Anyone")),
        *(
            SelectChoice(str(administrator.id), administrator.login)
            for administrator in administrators
        ),
        *(
            SelectChoice(str(api_key.id), page.gettext("API key %(name)s", name=api_key.name))
            for api_key in api_keys
        ),
    ]
