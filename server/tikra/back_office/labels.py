"""The words for enum values, as message ids, and the phrases that describe a service."""

from tikra.i18n import Translator
from tikra.i18n import gettext_noop as _
from tikra.models import (
    CalendarUnit,
    CodeKind,
    CodeStatus,
    EntitlementKind,
    EntitlementStatus,
    RedemptionStatus,
    RejectionCode,
    ServicePreset,
)

ENTITLEMENT_KINDS = {
    EntitlementKind.ONE_TIME: _("One-time"),
    EntitlementKind.SUBSCRIPTION: _("Subscription"),
}
ENTITLEMENT_STATUSES = {
    EntitlementStatus.ACTIVE: _("Active"),
    EntitlementStatus.EXHAUSTED: _("Used up"),
    EntitlementStatus.EXPIRED: _("Expired"),
    EntitlementStatus.SUSPENDED: _("Suspended"),
}
CODE_KINDS = {CodeKind.ACCOUNT: _("Account code"), CodeKind.TICKET: _("Ticket")}
CODE_STATUSES = {
    CodeStatus.ACTIVE: _("Active"),
    CodeStatus.USED: _("Used"),
    CodeStatus.EXPIRED: _("Expired"),
    CodeStatus.REVOKED: _("Revoked"),
}
REDEMPTION_STATUSES = {
    RedemptionStatus.REDEEMED: _("Redeemed"),
    RedemptionStatus.REJECTED: _("Rejected"),
    RedemptionStatus.REVERSED: _("Reversed"),
}
REJECTION_REASONS = {
    RejectionCode.ALREADY_USED: _("already used"),
    RejectionCode.EXPIRED: _("expired"),
    RejectionCode.EXHAUSTED: _("used up"),
    RejectionCode.SUSPENDED: _("suspended"),
    RejectionCode.NOT_YET_VALID: _("not yet valid"),
}
PERIOD_INTERVALS = {
    CalendarUnit.DAY: _("Every day"),
    CalendarUnit.WEEK: _("Every week"),
    CalendarUnit.MONTH: _("Every month"),
}
VALIDITY_UNITS = {
    CalendarUnit.DAY: _("Days"),
    CalendarUnit.WEEK: _("Weeks"),
    CalendarUnit.MONTH: _("Months"),
}

_USES_PER_PERIOD = {
    CalendarUnit.DAY: _("%(uses)s a day"),
    CalendarUnit.WEEK: _("%(uses)s a week"),
    CalendarUnit.MONTH: _("%(uses)s a month"),
}


def describe_uses(preset: ServicePreset, translator: Translator) -> str:
    if preset.uses is None:
        return translator.gettext("Unlimited")
    uses = translator.ngettext("%(num)s use", "%(num)s uses", preset.uses)
    if preset.period_interval is None:
        return uses
    return translator.gettext(_USES_PER_PERIOD[preset.period_interval], uses=uses)


def describe_validity(preset: ServicePreset, translator: Translator) -> str:
    match preset.validity_unit:
        case CalendarUnit.DAY:
            return translator.ngettext("%(num)s day", "%(num)s days", preset.validity_count)
        case CalendarUnit.WEEK:
            return translator.ngettext("%(num)s week", "%(num)s weeks", preset.validity_count)
        case CalendarUnit.MONTH:
            return translator.ngettext("%(num)s month", "%(num)s months", preset.validity_count)
