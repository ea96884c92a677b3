"""Field types for input models. Each custom error has a type that the back office translates."""

import re
from datetime import date, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainValidator,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from tikra.services.code_format import (
    CODE_MAX_LENGTH,
    CODE_MIN_LENGTH,
    is_valid_code,
    normalize_code,
)

PASSWORD_MIN_LENGTH = 8
PASSWORD_MAX_LENGTH = 1024
MAX_USE_COUNT = 1_000_000
MIN_YEAR = 1970
MAX_YEAR = 2999

_CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f]")
_EMAIL_ADDRESS = re.compile(r"[\w!#$%&'*+/=?^`{|}~.-]+@[\w-]+(\.[\w-]+)+")
_PHONE_NUMBER = re.compile(r"\+?[ ()-]*([0-9][ ()-]*){3,15}")
_ISO_DATE_LENGTH = len("2027-03-31")


def convert_to_json_name(field_name: str) -> str:
    """Return field_name in camelCase, keeping a language suffix: serviceName_en."""
    if field_name.endswith(("_en", "_lt")):
        return to_camel(field_name[:-3]) + field_name[-3:]
    return to_camel(field_name)


class InputModel(BaseModel):
    """Refuses unknown fields: a misspelt periodUses would otherwise mean unlimited uses."""

    model_config = ConfigDict(
        alias_generator=convert_to_json_name, validate_by_name=True, extra="forbid"
    )


def _validate_plain_text(value: str) -> str:
    if _CONTROL_CHARACTER.search(value):
        raise PydanticCustomError("control_character", "Value must not contain control characters")
    return value


def _validate_email(value: str) -> str:
    if not _EMAIL_ADDRESS.fullmatch(value):
        raise PydanticCustomError("invalid_email", "Value must be an email address")
    return value


def _validate_login(value: str) -> str:
    return _validate_email(value) if "@" in value else _validate_plain_text(value)


def _validate_phone_number(value: str) -> str:
    if not _PHONE_NUMBER.fullmatch(value):
        raise PydanticCustomError("invalid_phone", "Value must be a phone number of 3 to 15 digits")
    return value


@cache
def get_timezone_names() -> frozenset[str]:
    """Return UTC and the Area/Location names, which PostgreSQL and phones also know."""
    return frozenset(name for name in available_timezones() if "/" in name or name == "UTC")


def _validate_timezone(value: str) -> str:
    if value not in get_timezone_names():
        raise PydanticCustomError(
            "invalid_timezone", "Value must be an IANA time zone, such as Europe/Vilnius"
        )
    return value


def _parse_code(value: str) -> str:
    code = normalize_code(value)
    if not is_valid_code(code):
        raise PydanticCustomError(
            "invalid_code",
            "Value must have {min_length} to {max_length} printable ASCII characters, "
            "not counting spaces and dashes",
            {"min_length": CODE_MIN_LENGTH, "max_length": CODE_MAX_LENGTH},
        )
    return code


def _parse_date_or_instant(value: object) -> date | datetime:
    """Parse by length, because a pydantic union would read a timestamp at midnight as a date."""
    if isinstance(value, str):
        value_type = date if len(value) <= _ISO_DATE_LENGTH else datetime
        value = value_type.fromisoformat(value)
    if not isinstance(value, date) or (isinstance(value, datetime) and value.tzinfo is None):
        raise PydanticCustomError(
            "invalid_date", "Value must be an ISO 8601 date, or a timestamp with an offset"
        )
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError(
            "year_out_of_range",
            "Year must be between {min_year} and {max_year}",
            {"min_year": MIN_YEAR, "max_year": MAX_YEAR},
        )
    return value


Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=120),
    AfterValidator(_validate_plain_text),
]
ExternalId = Name
Reason = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=500),
    AfterValidator(_validate_plain_text),
]
_LowerCaseText = Annotated[
    str, StringConstraints(strip_whitespace=True, to_lower=True, min_length=1, max_length=254)
]
Login = Annotated[_LowerCaseText, AfterValidator(_validate_login)]
Email = Annotated[_LowerCaseText, AfterValidator(_validate_email)]
PhoneNumber = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=32),
    AfterValidator(_validate_phone_number),
]
Password = Annotated[str, StringConstraints(min_length=1, max_length=PASSWORD_MAX_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=PASSWORD_MIN_LENGTH, max_length=PASSWORD_MAX_LENGTH)
]
Timezone = Annotated[str, AfterValidator(_validate_timezone)]
Code = Annotated[str, AfterValidator(_parse_code)]
UseCount = Annotated[int, Field(strict=True, ge=1, le=MAX_USE_COUNT)]
DateOrInstant = Annotated[
    datetime | date,
    PlainValidator(_parse_date_or_instant, json_schema_input_type=AwareDatetime | date),
]
