"""The Services section: the catalogue of presets."""

from uuid import UUID

from fastapi import APIRouter, Response
from wtforms import IntegerField, RadioField, SelectField, StringField

from tikra.back_office import labels
from tikra.back_office.dependencies import FORM_METHODS, CurrentPage, PageNumber
from tikra.back_office.forms import OPTIONAL, PageForm, translate_choices
from tikra.i18n import gettext_noop as _
from tikra.models import CalendarUnit, EntitlementKind, ServicePreset
from tikra.services import catalogue
from tikra.services.catalogue import PresetInput
from tikra.services.pagination import slice_page

SERVICES_PATH = "/back-office/services"

router = APIRouter(prefix="/services")


class PresetForm(PageForm):
    name_en = StringField(_("Name in English"))
    name_lt = StringField(_("Name in Lithuanian"))
    kind = RadioField(_("Type"), choices=translate_choices(labels.ENTITLEMENT_KINDS))
    uses = IntegerField(_("Uses"), OPTIONAL, description=_("Leave empty for unlimited uses."))
    period_interval = SelectField(
        _("Uses renew"),
        OPTIONAL,
        choices=translate_choices(labels.PERIOD_INTERVALS, blank_label=_("Never")),
    )
    validity_count = IntegerField(_("Valid for"))
    validity_unit = SelectField(_("Unit"), choices=translate_choices(labels.VALIDITY_UNITS))

    def parse_preset(self) -> PresetInput:
        # The page hides this field for a one-time service, but the browser still sends it.
        if self.kind.data == EntitlementKind.ONE_TIME:
            return self.parse(PresetInput, period_interval=None)
        return self.parse(PresetInput)


@router.get("")
async def list_presets(page: CurrentPage, page_number: PageNumber = 1) -> Response:
    presets = await catalogue.list_presets(page.session, organisation_id=page.organisation.id)
    return page.render("catalogue/list.html", presets=slice_page(presets, page_number))


@router.api_route("/new", methods=FORM_METHODS)
async def add_preset(page: CurrentPage) -> Response:
    form = page.build_form(
        PresetForm,
        kind=EntitlementKind.ONE_TIME,
        uses=1,
        period_interval=CalendarUnit.MONTH,
        validity_count=12,
        validity_unit=CalendarUnit.MONTH,
    )
    if page.is_submission:
        async with page.catch_form_errors(form):
            preset = await catalogue.create_preset(
                page.session, actor=page.actor, data=form.parse_preset(), now=page.now
            )
            name = page.translator.select_name(preset.name_en, preset.name_lt)
            message = page.gettext("Service “%(name)s” added.", name=name)
            return await page.commit_and_redirect(SERVICES_PATH, message)
    return page.render("catalogue/form.html", form=form, preset=None)


@router.api_route("/{preset_id}", methods=FORM_METHODS)
async def edit_preset(page: CurrentPage, preset_id: UUID) -> Response:
    preset = await page.get_row(ServicePreset, preset_id)
    form = page.build_form(PresetForm, **preset.model_dump())
    if page.is_submission:
        async with page.catch_form_errors(form):
            data = form.parse_preset()
            await catalogue.update_preset(
                page.session, actor=page.actor, preset_id=preset_id, data=data, now=page.now
            )
            return await page.commit_and_redirect(SERVICES_PATH, page.gettext("Changes saved."))
    return page.render("catalogue/form.html", form=form, preset=preset)


@router.post("/{preset_id}/delete")
async def delete_preset(page: CurrentPage, preset_id: UUID) -> Response:
    await catalogue.delete_preset(page.session, actor=page.actor, preset_id=preset_id, now=page.now)
    return await page.commit_and_redirect(SERVICES_PATH, page.gettext("Service deleted."))
