from uuid import UUID

from fastapi import APIRouter, Response
from wtforms import DateField, IntegerField, RadioField, StringField

from tikra.back_office.dependencies import FORM_METHODS, CurrentPage, PageNumber
from tikra.back_office.forms import LANGUAGE_CHOICES, OPTIONAL, PageForm, translate_choices
from tikra.back_office.preset_choices import build_preset_choices, describe_presets
from tikra.i18n import gettext_noop as _
from tikra.models import EntitlementKind
from tikra.services import ticket_batches, ticket_usage
from tikra.services.catalogue import list_presets
from tikra.services.printing.barcodes import Symbology
from tikra.services.printing.sheets import count_batch_pages
from tikra.services.ticket_batches import TicketBatchInput

TICKETS_PATH = "/back-office/tickets"

_SYMBOLOGY_LABELS = {Symbology.QR: _("QR code"), Symbology.CODE128: _("Barcode (Code 128)")}

router = APIRouter(prefix="/tickets")


class TicketBatchForm(PageForm):
    preset_id = RadioField(_("Service"))
    ticket_count = IntegerField(
        _("Number of tickets"),
        description=_("Up to 1,000. Ten fit on an A4 page."),
    )
    uses = IntegerField(
        _("Uses per ticket"),
        OPTIONAL,
        description=_("If empty, as set for the service."),
    )
    valid_from = DateField(_("Valid from"))
    valid_until = DateField(
        _("Valid until"), OPTIONAL, description=_("If empty, as set for the service.")
    )
    note = StringField(
        _("Note"), OPTIONAL, description=_("Helps you tell batches apart. It is not printed.")
    )


class PrintForm(PageForm):
    symbology = RadioField(_("Code format"), choices=translate_choices(_SYMBOLOGY_LABELS))
    locale = RadioField(_("Language"), choices=LANGUAGE_CHOICES)


@router.get("")
async def list_batches(page: CurrentPage, page_number: PageNumber = 1) -> Response:
    usages = await ticket_usage.get_batch_usage_page(
        page.session, organisation_id=page.organisation.id, page_number=page_number, now=page.now
    )
    return page.render("tickets/list.html", usages=usages)


@router.api_route("/new", methods=FORM_METHODS)
async def issue_batch(page: CurrentPage) -> Response:
    form = page.build_form(TicketBatchForm, valid_from=page.today)
    if page.is_submission:
        async with page.catch_form_errors(form):
            batch = await ticket_batches.issue_ticket_batch(
                page.session, actor=page.actor, data=form.parse(TicketBatchInput), now=page.now
            )
            message = page.translator.ngettext(
                "%(num)s ticket issued and ready to print.",
                "%(num)s tickets issued and ready to print.",
                batch.ticket_count,
            )
            return await page.commit_and_redirect(f"{TICKETS_PATH}/{batch.id}", message)

    presets = [
        preset
        for preset in await list_presets(page.session, organisation_id=page.organisation.id)
        if preset.kind is EntitlementKind.ONE_TIME
    ]
    form.preset_id.choices = build_preset_choices(presets, page.translator)
    descriptions = describe_presets(presets, page.translator)
    return page.render("tickets/form.html", form=form, descriptions=descriptions)


@router.get("/{batch_id}")
async def show_batch(page: CurrentPage, batch_id: UUID, page_number: PageNumber = 1) -> Response:
    usage = await ticket_usage.get_batch_usage(
        page.session, organisation_id=page.organisation.id, batch_id=batch_id, now=page.now
    )
    tickets = await ticket_usage.get_ticket_page(
        page.session, batch=usage.batch, page_number=page_number, now=page.now
    )
    form = page.build_form(PrintForm, symbology=Symbology.QR, locale=page.administrator.locale)
    return page.render(
        "tickets/batch.html",
        usage=usage,
        tickets=tickets,
        form=form,
        pdf_page_count=count_batch_pages(usage.valid_count),
    )


@router.post("/{batch_id}/revoke")
async def revoke_batch(page: CurrentPage, batch_id: UUID) -> Response:
    batch = await ticket_batches.revoke_ticket_batch(
        page.session, actor=page.actor, batch_id=batch_id, now=page.now
    )
    message = page.gettext("Batch %(number)s revoked.", number=batch.number)
    return await page.commit_and_redirect(f"{TICKETS_PATH}/{batch.id}", message)
