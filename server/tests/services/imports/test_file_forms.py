"""A file as people save it gives the same purchases as a clean one."""

import csv
import io
import unicodedata
from datetime import date

import pytest
from openpyxl import load_workbook

from tests.support.imports import (
    HEADER,
    build_csv,
    build_row,
    build_workbook,
    build_xlsx,
    parse_file,
    save_workbook,
)
from tikra.models import Locale
from tikra.services.imports.reading import read_source_file
from tikra.services.imports.template import build_template

LITHUANIAN_HEADER = [
    "Pirkimo ID",
    "Kliento ID",
    "Paslauga",
    "Kodas",
    "Kodo rūšis",
    "Kartų skaičius",
    "Galioja nuo",
    "Galioja iki",
]
ROWS = [
    ["P-1", "00482", "Vaškavimas", "0012345678", "ticket", "2", "2027-01-05", "2027-03-31"],
    ["P-2", "Ž-107", "Vacuum, 10 minutes", "", "", "", "", ""],
]
TABLE = [HEADER, *ROWS]
EXPECTED_PURCHASES = [
    ("P-1", "00482", "vaškavimas", "0012345678", "ticket", 2, date(2027, 1, 5), date(2027, 3, 31)),
    ("P-2", "Ž-107", "vacuum, 10 minutes", "", None, None, None, None),
]


def map_cells(convert, rows):
    return [[convert(cell) for cell in row] for row in rows]


def read_purchases(file_name, content):
    return [
        (
            row.purchase_id,
            row.customer_id,
            row.service_name,
            row.code,
            row.code_kind,
            row.uses,
            row.valid_from,
            row.valid_until,
        )
        for row in parse_file(file_name, content)
    ]


LAYOUTS = {
    "clean": TABLE,
    "lithuanian_header": [LITHUANIAN_HEADER, *ROWS],
    "upper_case_header": [*map_cells(str.upper, [LITHUANIAN_HEADER]), *ROWS],
    "snake_case_header": [[title.lower().replace(" ", "_") for title in HEADER], *ROWS],
    "reversed_columns": [row[::-1] for row in TABLE],
    "extra_columns": [["Name", *row, "Price"] for row in TABLE],
    "formula_in_extra_column": [[*HEADER, "Total"], [*ROWS[0], "=F2*5"], ROWS[1]],
    "title_above_header": [["Purchases; January, 2027"], ["Service", "All"], [], *TABLE],
    "empty_rows": [HEADER, [], ROWS[0], [""] * 8, [" "], ROWS[1], []],
    "repeated_header": [HEADER, ROWS[0], HEADER, ROWS[1]],
    "omitted_trailing_cells": [HEADER, ROWS[0], ROWS[1][:3]],
    "padded_cells": map_cells(lambda cell: f" {cell}\N{NO-BREAK SPACE}", TABLE),
    "decomposed_letters": map_cells(lambda cell: unicodedata.normalize("NFD", cell), TABLE),
}


@pytest.mark.parametrize("layout", LAYOUTS)
@pytest.mark.parametrize(
    ("file_name", "build_file"), [("a.csv", build_csv), ("a.XLSX", build_xlsx)]
)
def test_layout_gives_same_purchases(layout, file_name, build_file):
    assert read_purchases(file_name, build_file(LAYOUTS[layout])) == EXPECTED_PURCHASES


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
@pytest.mark.parametrize("quoting", [csv.QUOTE_MINIMAL, csv.QUOTE_ALL])
def test_delimiter_gives_same_purchases(delimiter, quoting):
    content = build_csv(TABLE, delimiter=delimiter, quoting=quoting)

    assert read_purchases("a.csv", content) == EXPECTED_PURCHASES


@pytest.mark.parametrize(
    "encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "windows-1257"]
)
def test_encoding_gives_same_purchases(encoding):
    assert read_purchases("a.csv", build_csv(TABLE, encoding=encoding)) == EXPECTED_PURCHASES


@pytest.mark.parametrize("line_end", ["\n", "\r\n", "\r"])
def test_line_end_gives_same_purchases(line_end):
    assert read_purchases("a.csv", build_csv(TABLE, lineterminator=line_end)) == EXPECTED_PURCHASES


def test_windows_1257_file_of_random_ids_is_decoded():
    row = build_row("aB3xQ9zK", "cus_NffrFeUfNV2Hib", service="Vaškavimas", code="|||~~~^^^")

    rows = parse_file("a.csv", build_csv([HEADER, *[row] * 500], encoding="windows-1257"))

    assert rows[0].service_name == "vaškavimas"


@pytest.mark.parametrize(
    ("file_name", "build_file"), [("a.csv", build_csv), ("a.xlsx", build_xlsx)]
)
def test_row_numbers_are_those_of_spreadsheet(file_name, build_file):
    content = build_file([["Title on\ntwo lines"], [], HEADER, ROWS[0], [], ROWS[1]])

    assert [row.row_number for row in read_source_file(file_name, content).rows] == [4, 6]


def test_extra_columns_are_reported_as_ignored():
    source_file = read_source_file("a.csv", build_csv(LAYOUTS["extra_columns"]))

    assert source_file.ignored_headers == ["Name", "Price"]


def test_template_title_wins_over_alternative_title():
    content = build_csv([["Customer number", *HEADER], ["17", *ROWS[0]]])

    assert read_purchases("a.csv", content) == EXPECTED_PURCHASES[:1]


def test_numeric_and_date_cells_give_same_purchases():
    row = ["P-1", 482, "Vaškavimas", 12345678, "ticket", 2.0, date(2027, 1, 5), date(2027, 3, 31)]
    workbook = build_workbook([HEADER, row])
    workbook.active["B2"].number_format = "00000"
    workbook.active["D2"].number_format = "0000000000"

    assert read_purchases("a.xlsx", save_workbook(workbook)) == EXPECTED_PURCHASES[:1]


def test_numeric_cell_keeps_every_digit_of_ean_13():
    [row] = parse_file("a.xlsx", build_xlsx([HEADER, build_row(code=4771234567893)]))

    assert row.code == "4771234567893"


@pytest.mark.parametrize("value", [9440123456789010, date(2027, 1, 1)])
def test_code_that_excel_rounded_or_made_a_date_is_an_error(value):
    [row] = parse_file("a.xlsx", build_xlsx([HEADER, build_row(code=value)]))

    assert [error.kind for error in row.errors] == ["converted_to_number"]


def test_purchases_are_found_on_later_sheet():
    assert read_purchases("a.xlsx", build_xlsx([["Notes"]], TABLE)) == EXPECTED_PURCHASES


def test_hidden_sheet_is_ignored():
    workbook = build_workbook(TABLE, [HEADER, build_row("P-OLD")])
    workbook.worksheets[1].sheet_state = "hidden"

    assert read_purchases("a.xlsx", save_workbook(workbook)) == EXPECTED_PURCHASES


@pytest.mark.parametrize("locale", Locale)
def test_filled_template_gives_same_purchases(locale):
    workbook = load_workbook(io.BytesIO(build_template(locale)))
    workbook.active.append(ROWS[0])

    assert read_purchases("a.xlsx", save_workbook(workbook)) == EXPECTED_PURCHASES[:1]
