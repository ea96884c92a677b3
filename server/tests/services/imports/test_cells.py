from datetime import date

import pytest

from tests.support.imports import HEADER, build_csv, build_row, parse_file


def parse_row(**cells):
    [row] = parse_file("a.csv", build_csv([HEADER, build_row(**cells)]))
    return row


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-31",
        "2027.03.31",
        "31.03.2027",
        "31.3.2027",
        "2027/03/31",
        "2027 03 31",
        "31/03/2027",
        "3/31/2027",
        "31 Mar 2027",
        "2027-03-31 14:30",
        "2027-03-31T00:00:00",
    ],
)
def test_date_form_gives_same_date(text):
    assert parse_row(valid_until=text).valid_until == date(2027, 3, 31)


@pytest.mark.parametrize(
    ("column", "text", "expected_value"),
    [
        ("valid_from", "03.04.2027", date(2027, 4, 3)),
        ("valid_from", "04/04/2027", date(2027, 4, 4)),
        ("customer_id", "000482", "000482"),
        ("customer_id", '="000482"', "000482"),
        ("customer_id", "'000482", "000482"),
        ("code", "7k3m-9q2x-h4tb", "7K3M9Q2XH4TB"),
        ("code", "012345678905", "0012345678905"),
        ("code", "1234E567", "1234E567"),
        ("code_kind", "TICKET", "ticket"),
        ("code_kind", "Bilietas", "ticket"),
        ("code_kind", "Paskyros kodas", "account"),
        ("uses", "3,00", 3),
    ],
)
def test_valid_cell_is_parsed(column, text, expected_value):
    assert getattr(parse_row(**{column: text}), column) == expected_value


@pytest.mark.parametrize(
    ("column", "text", "expected_kind"),
    [
        ("purchase_id", "", "missing_value"),
        ("customer_id", "", "missing_value"),
        ("service", "", "missing_value"),
        ("purchase_id", "P" * 121, "invalid_text"),
        ("purchase_id", "P\n1", "invalid_text"),
        ("purchase_id", "1001.0", "converted_to_number"),
        ("customer_id", "3.7061E+10", "converted_to_number"),
        ("customer_id", "#N/A", "formula_error"),
        ("code", "#VALUE!", "formula_error"),
        ("code", "4,77123E+12", "converted_to_number"),
        ("code", "4.77123e12", "converted_to_number"),
        ("code", "4771234567893,00", "converted_to_number"),
        ("code", "4,771,234,567,893", "converted_to_number"),
        ("code", "AB-CDE", "invalid_code"),
        ("code_kind", "card", "invalid_code_kind"),
        ("uses", "0", "invalid_uses"),
        ("uses", "2.5", "invalid_uses"),
        ("uses", "1.000", "invalid_uses"),
        ("uses", "1000001", "invalid_uses"),
        ("valid_from", "03/04/2027", "ambiguous_date"),
        ("valid_from", "03-04-2027", "ambiguous_date"),
        ("valid_from", "27.03.31", "ambiguous_date"),
        ("valid_until", "2027-02-30", "invalid_date"),
        ("valid_until", "9999-12-31", "invalid_date"),
        ("valid_until", "46477", "invalid_date"),
        ("valid_until", "1 soon 2027", "invalid_date"),
        ("valid_until", "2027-03-31T22:00:00Z", "invalid_date"),
    ],
)
def test_invalid_cell_gets_error_with_its_cause(column, text, expected_kind):
    assert parse_row(**{column: text}).errors == ((2, column, text, expected_kind, None),)


def test_number_beyond_integer_conversion_limit_is_an_error():
    assert [error.kind for error in parse_row(uses="9" * 5000).errors] == ["invalid_uses"]
