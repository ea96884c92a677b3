"""Parses non-empty cells with the field types that the API and the forms use."""

import re
from typing import TypeVar

from pydantic import TypeAdapter, ValidationError

from tikra.models import CodeKind, RowErrorKind
from tikra.services.imports.errors import CellError
from tikra.services.imports.text import normalize_keyword
from tikra.services.input_fields import Code, ExternalId, UseCount

ValueT = TypeVar("ValueT")

_EXTERNAL_ID_ADAPTER: TypeAdapter[str] = TypeAdapter(ExternalId)
_CODE_ADAPTER: TypeAdapter[str] = TypeAdapter(Code)
_USE_COUNT_ADAPTER: TypeAdapter[int] = TypeAdapter(UseCount)

# #N/A, #REF!, #NAME? and their translations.
_FORMULA_ERROR = re.compile(r"#(N/A|[\w/]+[!?])")
# Valid as text, but no longer the original id or code.
_CONVERTED_VALUE = re.compile(
    r"""
    \d (E\+ | [.,]\d+E\+?) \d{1,3}                      # 4,77123E+12
    | [\d\s]+ [.,]00?                                   # 1001.0
    | \d{1,3} ((,\d{3})+ | (\.\d{3}){2,}) ([.,]00?)?    # 4,771,234,567,893
    | \d{4}-\d\d-\d\d\ 00:00:00                         # A date cell, typed as 2027-01
    """,
    re.VERBOSE | re.IGNORECASE,
)
# Three zeros are excluded, because 1.000 can mean a thousand.
_WHOLE_NUMBER = re.compile(r"([0-9]+)([.,]00?)?")

_CODE_KINDS = {
    normalize_keyword(name): kind
    for kind, names in {
        CodeKind.ACCOUNT: ("account", "account code", "paskyra", "paskyros", "paskyros kodas"),
        CodeKind.TICKET: ("ticket", "ticket code", "bilietas", "bilieto", "bilieto kodas"),
    }.items()
    for name in names
}


def parse_external_id(text: str) -> str:
    _check_spreadsheet_damage(text)
    return _validate_value(text, _EXTERNAL_ID_ADAPTER, RowErrorKind.INVALID_TEXT)


def parse_code(text: str) -> str:
    _check_spreadsheet_damage(text)
    return _validate_value(text, _CODE_ADAPTER, RowErrorKind.INVALID_CODE)


def parse_code_kind(text: str) -> CodeKind:
    kind = _CODE_KINDS.get(normalize_keyword(text))
    if kind is None:
        raise CellError(RowErrorKind.INVALID_CODE_KIND)
    return kind


def parse_use_count(text: str) -> int:
    match = _WHOLE_NUMBER.fullmatch(text)
    if match is None:
        raise CellError(RowErrorKind.INVALID_USES)
    return _validate_value(int(match[1]), _USE_COUNT_ADAPTER, RowErrorKind.INVALID_USES)


def _check_spreadsheet_damage(text: str) -> None:
    if _FORMULA_ERROR.fullmatch(text):
        raise CellError(RowErrorKind.FORMULA_ERROR)
    if _CONVERTED_VALUE.fullmatch(text):
        raise CellError(RowErrorKind.CONVERTED_TO_NUMBER)


def _validate_value(value: ValueT, adapter: TypeAdapter[ValueT], kind: RowErrorKind) -> ValueT:
    try:
        return adapter.validate_python(value)
    except ValidationError:
        # The original error repeats the value, which can be a customer's code.
        raise CellError(kind) from None
