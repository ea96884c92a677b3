"""The message for each way in which a service can refuse an input."""

from pydantic_core import ErrorDetails

from tikra.errors import RuleViolationError, Violation
from tikra.i18n import Translator
from tikra.i18n import gettext_noop as _

_REQUIRED_MESSAGE = _("Fill in this field.")
_CHOICE_MESSAGE = _("Choose one of the options.")
_INTEGER_MESSAGE = _("Enter a whole number.")
_EARLY_DATE_MESSAGE = _("This date is too early. Choose a later one.")
_FALLBACK_MESSAGE = _("This value is not valid.")

# The keys are pydantic error types. The placeholders are filled from the error's context.
_ERROR_TYPE_MESSAGES = {
    "missing": _REQUIRED_MESSAGE,
    "string_too_short": _("Use at least %(min_length)s characters."),
    "string_too_long": _("Use at most %(max_length)s characters."),
    "int_type": _INTEGER_MESSAGE,
    "int_parsing": _INTEGER_MESSAGE,
    "greater_than_equal": _("Enter %(ge)s or more."),
    "less_than_equal": _("Enter %(le)s or less."),
    "enum": _CHOICE_MESSAGE,
    "literal_error": _CHOICE_MESSAGE,
    "uuid_parsing": _CHOICE_MESSAGE,
    "invalid_timezone": _CHOICE_MESSAGE,
    "not_applicable": _("Leave this empty for the chosen type."),
    "control_character": _("Remove line breaks and tabs."),
    "invalid_email": _("Enter an email address, such as name@example.com."),
    "invalid_phone": _("Enter a phone number, such as +370 600 00000."),
    "invalid_code": _("Use %(min_length)s to %(max_length)s Latin letters, digits or symbols."),
    "invalid_date": _("Enter a date."),
    "date_too_early": _EARLY_DATE_MESSAGE,
    "year_out_of_range": _("Enter a year from %(min_year)s to %(max_year)s."),
}

VIOLATION_MESSAGES = {
    Violation.CODE_TAKEN: _("This code is already in use."),
    Violation.CODE_REVOKED: _("This code has already been revoked or replaced."),
    Violation.LOGIN_TAKEN: _("Another account already uses this."),
    Violation.NAME_TAKEN: _("Another service already has this name."),
    Violation.EXTERNAL_ID_TAKEN: _("This ID is already in use."),
    Violation.REDEMPTION_ID_TAKEN: _("This ID is already in use."),
    Violation.VALID_UNTIL_TOO_EARLY: _EARLY_DATE_MESSAGE,
    Violation.TICKET_NOT_ALLOWED: _("A ticket needs a one-time service that has uses left."),
    Violation.NOT_REVERSIBLE: _("This redemption was rejected or has already been reversed."),
    Violation.LAST_ADMINISTRATOR: _("The last active administrator cannot be disabled."),
    Violation.WRONG_PASSWORD: _("This is not your current password."),
}


def describe_validation_error(details: ErrorDetails, translator: Translator) -> str:
    context = details.get("ctx", {})
    message = _ERROR_TYPE_MESSAGES.get(details["type"], _FALLBACK_MESSAGE)
    is_blank = details["input"] == "" or context.get("min_length") == 1
    if is_blank and message != _CHOICE_MESSAGE:
        message = _REQUIRED_MESSAGE
    return translator.gettext(message, **context)


def describe_violation(error: RuleViolationError, translator: Translator) -> str:
    return translator.gettext(VIOLATION_MESSAGES[error.violation])
