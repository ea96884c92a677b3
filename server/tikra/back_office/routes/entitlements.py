"""A customer's services and subscriptions."""

from uuid import UUID

from fastapi import APIRouter, Response
from wtforms import BooleanField, DateField, IntegerField, RadioField, StringField

from tikra.back_office.dependencies import FORM_METHODS, CurrentPage
from tikra.back_office.forms import OPTIONAL, PageForm
from tikra.back_office.page_context import PageContext
from tikra.back_office.paths import get_customer_path
from tikra.back_office.preset_choices import build_preset_choices, describe_presets
from tikra.i18n import gettext_noop as _
from tikra.models import CodeKind, Customer, Entitlement
from tikra.services.catalogue import PresetPurchaseInput, issue_preset, list_presets
from tikra.services.codes import CodeInput, issue_code
from tikra.services.dates import check_not_past, get_last_included_date
from tikra.services.entitlements import EntitlementUpdate, update_entitlement

router = APIRouter()


class PurchaseForm(PageForm):
    preset_id = RadioField(_("Service"))
    with_ticket = BooleanField(
        _("Also issue a ticket"), description=_("Opens the account until its service is used up.")
    )
    valid_from = DateField(_("Valid from"))
    valid_until = DateField(_("Valid until"), OPTIONAL)
    uses = IntegerField(_("Uses"), OPTIONAL)
    external_id = StringField(_("Purchase ID"), OPTIONAL)


class ExtensionForm(PageForm):
    valid_until = DateField(
        _("New last day"),
        description=_(
            "The whole of this day is included. A code with an expiry of its own keeps it."
        ),
    )


@router.api_route("/customers/{customer_id}/entitlements/new", methods=FORM_METHODS)
async def add_entitlement(page: CurrentPage, customer_id: UUID) -> Response:
    customer = await page.get_row(Customer, customer_id)
    form = page.build_form(PurchaseForm, valid_from=page.today)
    if page.is_submission:
        async with page.catch_form_errors(form):
            return await _issue_purchase(page, form, customer_id)

    presets = await list_presets(page.session, organisation_id=page.organisation.id)
    form.preset_id.choices = build_preset_choices(presets, page.translator)
    descriptions = describe_presets(presets, page.translator)
    return page.render(
        "entitlements/form.html", form=form, customer=customer, descriptions=descriptions
    )


async def _issue_purchase(page: PageContext, form: PurchaseForm, customer_id: UUID) -> Response:
    data = form.parse(PresetPurchaseInput, customer_id=customer_id)
    entitlement = await issue_preset(page.session, actor=page.actor, data=data, now=page.now)
    if form.with_ticket.data:
        code_input = CodeInput(
            customer_id=customer_id, kind=CodeKind.TICKET, entitlement_id=entitlement.id
        )
        await issue_code(page.session, actor=page.actor, data=code_input, now=page.now)
    name = page.translator.get_service_name(entitlement)
    message = page.gettext("Service “%(name)s” added.", name=name)
    return await page.commit_and_redirect(get_customer_path(customer_id), message)


@router.api_route("/entitlements/{entitlement_id}/extend", methods=FORM_METHODS)
async def extend_entitlement(page: CurrentPage, entitlement_id: UUID) -> Response:
    entitlement = await page.get_row(Entitlement, entitlement_id)
    last_day = get_last_included_date(entitlement.valid_until, page.organisation.timezone)
    form = page.build_form(ExtensionForm, valid_until=last_day)
    if page.is_submission:
        async with page.catch_form_errors(form):
            message = _("“%(name)s” is now valid until %(date)s.")
            return await _save_update(page, entitlement_id, form.parse(EntitlementUpdate), message)
    customer = await page.get_row(Customer, entitlement.customer_id)
    return page.render(
        "entitlements/extend.html", form=form, entitlement=entitlement, customer=customer
    )


@router.post("/entitlements/{entitlement_id}/suspend")
async def suspend_entitlement(page: CurrentPage, entitlement_id: UUID) -> Response:
    message = _("“%(name)s” is suspended. Staff cannot redeem it until you resume it.")
    return await _save_update(page, entitlement_id, EntitlementUpdate(status="suspended"), message)


@router.post("/entitlements/{entitlement_id}/resume")
async def resume_entitlement(page: CurrentPage, entitlement_id: UUID) -> Response:
    message = _("“%(name)s” is no longer suspended.")
    return await _save_update(page, entitlement_id, EntitlementUpdate(status="active"), message)


async def _save_update(
    page: PageContext, entitlement_id: UUID, data: EntitlementUpdate, message_id: str
) -> Response:
    entitlement = await update_entitlement(
        page.session, actor=page.actor, entitlement_id=entitlement_id, data=data, now=page.now
    )
    if data.valid_until is not None:
        check_not_past(entitlement.valid_until, field="valid_until", now=page.now)
    message = page.gettext(
        message_id,
        name=page.translator.get_service_name(entitlement),
        date=page.translator.format_end_date(entitlement.valid_until),
    )
    return await page.commit_and_redirect(get_customer_path(entitlement.customer_id), message)
