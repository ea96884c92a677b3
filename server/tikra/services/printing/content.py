"""The translated text of printed tickets and customer codes."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from tikra.i18n import Translator
from tikra.models import Customer, Entitlement, Locale, TicketBatch
from tikra.services.codes import CodeState
from tikra.services.ticket_usage import BatchTicket


class Detail(NamedTuple):
    label: str
    value: str


class TicketText(NamedTuple):
    organisation_name: str
    title: str
    details: tuple[Detail, ...]


class PrintedTicket(NamedTuple):
    text: TicketText
    caption: str
    code: str


class TicketDocument(NamedTuple):
    title: str
    locale: Locale
    tickets: Sequence[PrintedTicket]


class PrintContext(NamedTuple):
    organisation_name: str
    translator: Translator
    now: datetime


def build_batch_document(
    batch: TicketBatch, tickets: Sequence[BatchTicket], context: PrintContext
) -> TicketDocument:
    translator = context.translator
    label = translator.gettext("Ticket")
    texts: dict[tuple[int, datetime], TicketText] = {}
    printed_tickets = []
    for serial_number, code, entitlement, _ in tickets:
        # Only these columns can differ within a batch, so most tickets share one formatted text.
        key = (entitlement.used_count, entitlement.valid_until)
        if key not in texts:
            texts[key] = _build_ticket_text(entitlement, entitlement.valid_until, context)
        printed_tickets.append(PrintedTicket(texts[key], f"{label} {serial_number}", code.code))
    batch_name = translator.gettext("Batch %(number)s", number=batch.number)
    title = f"{batch_name} · {translator.get_service_name(batch)}"
    return TicketDocument(title, translator.locale, printed_tickets)


def build_code_document(
    state: CodeState, customer: Customer, context: PrintContext
) -> TicketDocument:
    translator = context.translator
    if state.entitlement is None:
        caption = translator.gettext("Account code")
        text = _build_account_text(customer, state.expires_at, context)
    else:
        caption = translator.gettext("Ticket")
        text = _build_ticket_text(state.entitlement, state.expires_at, context)
    ticket = PrintedTicket(text, caption, state.code.code)
    return TicketDocument(f"{caption} · {customer.external_id}", translator.locale, [ticket])


def _build_ticket_text(
    entitlement: Entitlement, expires_at: datetime | None, context: PrintContext
) -> TicketText:
    translator = context.translator
    details = [_build_uses_detail(entitlement, translator)]
    if entitlement.valid_from > context.now:
        start_date = translator.format_local_date(entitlement.valid_from)
        details.append(Detail(translator.gettext("Valid from"), start_date))
    details.append(_build_expiry_detail(expires_at, translator))
    title = translator.get_service_name(entitlement)
    return TicketText(context.organisation_name, title, tuple(details))


def _build_account_text(
    customer: Customer, expires_at: datetime | None, context: PrintContext
) -> TicketText:
    translator = context.translator
    details = (
        Detail(translator.gettext("Customer"), customer.label),
        _build_expiry_detail(expires_at, translator),
    )
    return TicketText(context.organisation_name, translator.gettext("Customer card"), details)


def _build_uses_detail(entitlement: Entitlement, translator: Translator) -> Detail:
    """A reprint of a partly used ticket must not promise the uses that are already redeemed."""
    label = (
        translator.gettext("Uses left") if entitlement.used_count else translator.gettext("Uses")
    )
    remaining_uses = (entitlement.total_uses or 0) - entitlement.used_count
    return Detail(label, translator.format_number(remaining_uses))


def _build_expiry_detail(expires_at: datetime | None, translator: Translator) -> Detail:
    if expires_at is None:
        return Detail(translator.gettext("Validity"), translator.gettext("No expiry"))
    return Detail(translator.gettext("Valid until"), translator.format_end_date(expires_at))
