"""Errors that the services raise and each interface turns into a response."""

from enum import StrEnum, auto
from typing import ClassVar


class ErrorCode(StrEnum):
    WRONG_CREDENTIALS = "WRONG_CREDENTIALS"
    ACCOUNT_DISABLED = "ACCOUNT_DISABLED"
    TOO_MANY_ATTEMPTS = "TOO_MANY_ATTEMPTS"
    INVALID_TOKEN = "INVALID_TOKEN"
    NOT_AUTHORISED = "NOT_AUTHORISED"
    NOT_FOUND = "NOT_FOUND"
    METHOD_NOT_ALLOWED = "METHOD_NOT_ALLOWED"
    CONFLICT = "CONFLICT"
    PAYLOAD_TOO_LARGE = "PAYLOAD_TOO_LARGE"
    VALIDATION_ERROR = "VALIDATION_ERROR"
    INTERNAL_ERROR = "INTERNAL_ERROR"
    SERVICE_UNAVAILABLE = "SERVICE_UNAVAILABLE"


class Violation(StrEnum):
    """Identifies the rule that an input breaks, so that the back office can translate it."""

    CODE_TAKEN = auto()
    CODE_REVOKED = auto()
    LOGIN_TAKEN = auto()
    NAME_TAKEN = auto()
    EXTERNAL_ID_TAKEN = auto()
    REDEMPTION_ID_TAKEN = auto()
    VALID_UNTIL_TOO_EARLY = auto()
    TICKET_NOT_ALLOWED = auto()
    NOT_REVERSIBLE = auto()
    LAST_ADMINISTRATOR = auto()
    WRONG_PASSWORD = auto()


class TikraError(Exception):
    error_code: ClassVar[ErrorCode]


class WrongCredentialsError(TikraError):
    error_code = ErrorCode.WRONG_CREDENTIALS


class AccountDisabledError(TikraError):
    error_code = ErrorCode.ACCOUNT_DISABLED


class TooManyAttemptsError(TikraError):
    error_code = ErrorCode.TOO_MANY_ATTEMPTS


class InvalidTokenError(TikraError):
    error_code = ErrorCode.INVALID_TOKEN


class NotAuthorisedError(TikraError):
    error_code = ErrorCode.NOT_AUTHORISED


class NotFoundError(TikraError):
    error_code = ErrorCode.NOT_FOUND


class RuleViolationError(TikraError):
    """An input breaks a rule. field is the name of the input model's field, if there is one."""

    def __init__(self, message: str, *, violation: Violation, field: str | None = None) -> None:
        super().__init__(message)
        self.violation = violation
        self.field = field


class ConflictError(RuleViolationError):
    error_code = ErrorCode.CONFLICT


class InvalidInputError(RuleViolationError):
    error_code = ErrorCode.VALIDATION_ERROR
