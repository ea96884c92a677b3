"""PDF downloads of a ticket batch and of one customer's code."""

from uuid import UUID

from fastapi import APIRouter, Response

from tikra.back_office.dependencies import CurrentPage
from tikra.back_office.flash import build_redirect
from tikra.back_office.page_context import PageContext
from tikra.back_office.paths import get_customer_path
from tikra.back_office.routes.tickets import TICKETS_PATH
from tikra.i18n import Translator
from tikra.models import CodeStatus, Customer, CustomerCode, Locale, TicketBatch
from tikra.services.codes import get_code_state
from tikra.services.printing.barcodes import Symbology
from tikra.services.printing.content import (
    PrintContext,
    TicketDocument,
    build_batch_document,
    build_code_document,
)
from tikra.services.printing.sheets import render_pdf
from tikra.services.ticket_usage import list_valid_tickets

router = APIRouter()


@router.get("/tickets/{batch_id}/print")
async def print_batch(
    page: CurrentPage,
    batch_id: UUID,
    symbology: Symbology = Symbology.QR,
    locale: Locale | None = None,
) -> Response:
    batch = await page.get_row(TicketBatch, batch_id)
    tickets = await list_valid_tickets(page.session, batch=batch, now=page.now)
    if not tickets:
        message = page.gettext("This batch has no valid tickets to print.")
        return build_redirect(page.request, f"{TICKETS_PATH}/{batch.id}", message, level="error")
    document = build_batch_document(batch, tickets, _build_print_context(page, locale))
    file_name = f"tikra-batch-{batch.number}-{symbology}-{document.locale}.pdf"
    return await _build_pdf_response(page, document, symbology=symbology, file_name=file_name)


@router.get("/codes/{code_id}/print")
async def print_code(
    page: CurrentPage,
    code_id: UUID,
    symbology: Symbology = Symbology.QR,
    locale: Locale | None = None,
) -> Response:
    code = await page.get_row(CustomerCode, code_id)
    customer = await page.get_row(Customer, code.customer_id)
    state = await get_code_state(page.session, code=code, now=page.now)
    if state.status is not CodeStatus.ACTIVE:
        message = page.gettext("This code is no longer valid, so it cannot be printed.")
        customer_path = get_customer_path(customer.id)
        return build_redirect(page.request, customer_path, message, level="error")
    document = build_code_document(state, customer, _build_print_context(page, locale))
    file_name = f"tikra-{code.kind}-{code.id.hex[:8]}.pdf"
    return await _build_pdf_response(page, document, symbology=symbology, file_name=file_name)


def _build_print_context(page: PageContext, locale: Locale | None) -> PrintContext:
    translator = Translator(locale or page.administrator.locale, page.organisation.timezone)
    return PrintContext(page.organisation.name, translator, page.now)


async def _build_pdf_response(
    page: PageContext, document: TicketDocument, *, symbology: Symbology, file_name: str
) -> Response:
    # Return the connection to the pool, which lookups share, before waiting for the renderer.
    await page.session.close()
    return Response(
        await render_pdf(document, symbology=symbology),
        media_type="application/pdf",
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
