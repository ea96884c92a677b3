import pytest
from hypothesis import given
from hypothesis import strategies as st

from tikra.services.code_format import format_code, generate_code, is_valid_code, normalize_code


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        pytest.param("7k3m9q2xh4tb", "7K3M9Q2XH4TB", id="lower-case"),
        pytest.param("7K3M-9Q2X\N{EN DASH}H4\N{MINUS SIGN}TB", "7K3M9Q2XH4TB", id="dashes"),
        pytest.param(" 7K3M\N{NO-BREAK SPACE}9Q2X\tH4TB\r\n", "7K3M9Q2XH4TB", id="whitespace"),
        pytest.param("\ufeffABC\x1d\x00123\u200b", "ABC123", id="control-characters"),
        pytest.param("]C1ABC123", "ABC123", id="symbology-identifier"),
        pytest.param("ąčęėįšųū„“", "1234567890", id="lithuanian-number-row"),
        pytest.param("ĄČĘĖĮŠŲŪ", "12345678", id="lithuanian-number-row-upper-case"),
        pytest.param("036000291452", "0036000291452", id="upc"),
        pytest.param("036000291453", "036000291453", id="twelve-digits-with-wrong-check-digit"),
        pytest.param("4771234567893", "4771234567893", id="ean-13"),
    ],
)
def test_normalize_code_returns_stored_form(text, expected):
    assert normalize_code(text) == expected


@given(st.text() | st.text(alphabet="]Cc1ą -0"))
def test_normalize_code_is_idempotent(text):
    code = normalize_code(text)

    assert normalize_code(code) == code


@pytest.mark.parametrize(
    ("code", "expected"),
    [("A" * 5, False), ("A" * 6, True), ("A" * 64, True), ("A" * 65, False), ("ŽŽŽŽŽŽ", False)],
)
def test_valid_code_is_6_to_64_printable_ascii_characters(code, expected):
    assert is_valid_code(code) is expected


def test_generated_code_has_12_characters():
    assert len(generate_code()) == 12


def test_generated_codes_omit_ambiguous_characters():
    characters = set("".join(generate_code() for _ in range(200)))

    assert characters.isdisjoint("0O1IL")


@pytest.mark.parametrize(
    ("code", "expected"), [("7K3M9Q2XH4TB", "7K3M-9Q2X-H4TB"), ("4771234567893", "4771234567893")]
)
def test_format_code_groups_only_generated_codes(code, expected):
    assert format_code(code) == expected
