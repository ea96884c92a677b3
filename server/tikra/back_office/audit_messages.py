"""The sentence for each audit action, and the wording of its details."""

from collections.abc import Mapping
from datetime import datetime
from typing import NamedTuple

from pydantic import JsonValue

from tikra.back_office import labels
from tikra.i18n import LANGUAGE_NAMES, Translator
from tikra.i18n import gettext_noop as _
from tikra.models import AuditAction, AuditEvent, Locale

AUDIT_SENTENCES = {
    AuditAction.ORGANISATION_CREATED: _("%(actor)s created the organisation %(subject)s."),
    AuditAction.ORGANISATION_UPDATED: _("%(actor)s changed the organisation’s settings."),
    AuditAction.SITE_CREATED: _("%(actor)s added the site %(subject)s."),
    AuditAction.SITE_UPDATED: _("%(actor)s changed the site %(subject)s."),
    AuditAction.OPERATOR_CREATED: _("%(actor)s added the operator %(subject)s."),
    AuditAction.OPERATOR_UPDATED: _("%(actor)s changed the operator account %(subject)s."),
    AuditAction.ADMINISTRATOR_CREATED: _("%(actor)s added the administrator %(subject)s."),
    AuditAction.ADMINISTRATOR_UPDATED: _(
        "%(actor)s changed the administrator account %(subject)s."
    ),
    AuditAction.PASSWORD_CHANGED: _("%(actor)s changed the password of %(subject)s."),
    AuditAction.API_KEY_CREATED: _("%(actor)s created the API key %(subject)s."),
    AuditAction.API_KEY_REVOKED: _("%(actor)s revoked the API key %(subject)s."),
    AuditAction.SERVICE_CREATED: _("%(actor)s added %(subject)s to the catalogue."),
    AuditAction.SERVICE_UPDATED: _("%(actor)s changed %(subject)s in the catalogue."),
    AuditAction.SERVICE_DELETED: _("%(actor)s deleted %(subject)s from the catalogue."),
    AuditAction.CUSTOMER_CREATED: _("%(actor)s added the customer %(customer)s."),
    AuditAction.ENTITLEMENT_CREATED: _("%(actor)s added %(subject)s for %(customer)s."),
    AuditAction.ENTITLEMENT_UPDATED: _("%(actor)s changed %(subject)s for %(customer)s."),
    AuditAction.CODE_ISSUED: _("%(actor)s issued the code %(subject)s to %(customer)s."),
    AuditAction.CODE_REVOKED: _("%(actor)s revoked the code %(subject)s of %(customer)s."),
    AuditAction.REDEMPTION_REVERSED: _(
        "%(actor)s reversed a redemption of %(subject)s for %(customer)s."
    ),
    AuditAction.TICKET_BATCH_ISSUED: _("%(actor)s issued the ticket batch %(subject)s."),
    AuditAction.TICKET_BATCH_REVOKED: _("%(actor)s revoked the ticket batch %(subject)s."),
    AuditAction.PURCHASES_IMPORTED: _("%(actor)s imported purchases from %(subject)s."),
}

# The keys of AuditEvent.details, in the order of display.
DETAIL_LABELS = {
    "name": _("Name"),
    "display_name": _("Full name"),
    "name_en": _("Name in English"),
    "name_lt": _("Name in Lithuanian"),
    "login": _("Email or username"),
    "site_id": _("Site"),
    "timezone": _("Time zone"),
    "support_phone": _("Support phone"),
    "support_email": _("Support email"),
    "locale": _("Language"),
    "active": _("Can sign in"),
    "daily_summary_enabled": _("Daily summary"),
    "kind": _("Type"),
    "status": _("Status"),
    "uses": _("Uses"),
    "total_uses": _("Uses"),
    "period_uses": _("Uses per period"),
    "period_interval": _("Uses renew"),
    "validity_count": _("Valid for"),
    "validity_unit": _("Unit"),
    "valid_until": _("Valid until"),
    "reason": _("Reason"),
    "ticket_count": _("Tickets"),
    "new_purchase_count": _("New purchases"),
    "new_customer_count": _("New customers"),
    "new_code_count": _("New codes"),
    "skipped_row_count": _("Skipped rows"),
}

_VALUE_LABELS: dict[str, dict[str, str]] = {
    "kind": dict(labels.ENTITLEMENT_KINDS.items()),
    "status": dict(labels.ENTITLEMENT_STATUSES.items()),
    "period_interval": dict(labels.PERIOD_INTERVALS.items()),
    "validity_unit": dict(labels.VALIDITY_UNITS.items()),
}


class AuditDetail(NamedTuple):
    label: str
    # None unless the event is an update.
    old_value: str | None
    value: str


def describe_details(
    event: AuditEvent, *, translator: Translator, site_names: Mapping[str, str]
) -> list[AuditDetail]:
    """site_names maps the text form of a site's id to its name."""

    def format_value(name: str, value: JsonValue) -> str:
        return (
            site_names[str(value)] if name == "site_id" else _format_value(name, value, translator)
        )

    details = []
    for name, label in DETAIL_LABELS.items():
        if name not in event.details:
            continue
        value, old_text = event.details[name], None
        if isinstance(value, dict):
            old_text = format_value(name, value["from"])
            value = value["to"]
        details.append(AuditDetail(translator.gettext(label), old_text, format_value(name, value)))
    return details


def _format_value(name: str, value: JsonValue, translator: Translator) -> str:
    if value is None:
        return translator.gettext("Unlimited") if name == "uses" else translator.gettext("None")
    if isinstance(value, bool):
        return translator.gettext("Yes") if value else translator.gettext("No")
    if isinstance(value, int):
        return translator.format_number(value)
    text = str(value)
    if name == "valid_until":
        return translator.format_end_date(datetime.fromisoformat(text))
    if name == "locale":
        return LANGUAGE_NAMES[Locale(text)]
    if name in _VALUE_LABELS:
        return translator.gettext(_VALUE_LABELS[name][text])
    return text
