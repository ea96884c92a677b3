import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.imports import HEADER, build_csv, build_row, build_xlsx
from tikra.services.imports.errors import ImportFileError
from tikra.services.imports.limits import (
    MAX_EXPANDED_BYTES,
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    MEGABYTE,
)
from tikra.services.imports.reading import read_source_file

TABLE = [HEADER, build_row()]
SHEET_PATH = "xl/worksheets/sheet1.xml"
COMPOUND_FILE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(100)


def get_file_error(file_name, content):
    with pytest.raises(ImportFileError) as raised:
        read_source_file(file_name, content)
    return raised.value


def build_edited_xlsx(old_xml, new_xml):
    """Return TABLE as a workbook, with old_xml replaced in its worksheet."""
    output = io.BytesIO()
    with (
        ZipFile(io.BytesIO(build_xlsx(TABLE))) as source,
        ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as target,
    ):
        members = {name: source.read(name) for name in source.namelist()}
        assert old_xml in members[SHEET_PATH]
        members[SHEET_PATH] = members[SHEET_PATH].replace(old_xml, new_xml)
        for name, content in members.items():
            target.writestr(name, content)
    return output.getvalue()


REFUSED_FILES = {
    "old.xls": (COMPOUND_FILE, "legacy_or_encrypted_workbook"),
    "encrypted.xlsx": (COMPOUND_FILE, "legacy_or_encrypted_workbook"),
    "invoice.pdf": (b"%PDF-1.7", "unsupported_type"),
    "purchases.ods": (b"PK\x03\x04", "unsupported_type"),
    "truncated.xlsx": (build_xlsx(TABLE)[:2000], "unreadable_workbook"),
    "bad_xml.xlsx": (build_edited_xlsx(b"</sheetData>", b"<"), "unreadable_workbook"),
    "formula.xlsx": (build_xlsx([HEADER, build_row(uses="=2*5")]), "uncalculated_formulas"),
    "binary.csv": (b"\x81\x83\x88" * 99, "unknown_encoding"),
    "empty.csv": (b"", "no_rows"),
    "header_only.csv": (build_csv([HEADER]), "no_rows"),
    "no_header.csv": (build_csv([build_row()]), "missing_columns"),
    "two_sheets.xlsx": (build_xlsx(TABLE, TABLE), "several_sheets"),
}


@pytest.mark.parametrize("file_name", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(file_name):
    content, expected_kind = REFUSED_FILES[file_name]

    assert get_file_error(file_name, content).kind == expected_kind


def test_missing_column_is_named():
    error = get_file_error("a.csv", b"Title\nPurchase ID;Service\nP-1;Wash\n")

    assert (error.kind, error.columns) == ("missing_columns", ["customer_id"])


def test_duplicate_column_is_named():
    error = get_file_error("a.csv", build_csv([[*HEADER, "CODE"], build_row()]))

    assert (error.kind, error.columns) == ("duplicate_column", ["code"])


def test_file_above_size_limit_is_refused():
    assert get_file_error("a.csv", bytes(MAX_FILE_BYTES + 1)).kind == "too_large"


def test_file_at_row_limit_is_read():
    content = build_csv([["Title"], HEADER, [], *[build_row()] * MAX_ROW_COUNT])

    assert len(read_source_file("a.csv", content).rows) == MAX_ROW_COUNT


def test_csv_above_row_limit_is_refused():
    content = build_csv([*TABLE, *[build_row()] * MAX_ROW_COUNT])

    assert get_file_error("a.csv", content).kind == "too_many_rows"


def test_workbook_above_row_limit_is_refused_without_parsing_its_rows():
    # Each cell refers to a shared string that does not exist, so parsing a row would fail.
    rows_xml = b"".join(
        b'<row><c t="s"><v>%d</v></c></row>' % (index + 100) for index in range(MAX_ROW_COUNT)
    )
    content = build_edited_xlsx(b"</sheetData>", rows_xml + b"</sheetData>")

    assert get_file_error("a.xlsx", content).kind == "too_many_rows"


@pytest.mark.parametrize("padding_bytes", [5 * MEGABYTE, MAX_EXPANDED_BYTES])
def test_workbook_that_expands_hugely_is_refused(padding_bytes):
    content = build_edited_xlsx(b"</sheetData>", b" " * padding_bytes + b"</sheetData>")

    assert get_file_error("a.xlsx", content).kind == "expands_too_much"


@pytest.mark.parametrize(
    ("cell_xml", "expected_text"),
    [(b'<c r="F2"><f>2*5</f><v>10</v></c>', "10"), (b'<c r="F2" t="str"><f>""</f><v></v></c>', "")],
)
def test_formula_gives_its_saved_result(cell_xml, expected_text):
    content = build_edited_xlsx(b"</row></sheetData>", cell_xml + b"</row></sheetData>")

    [row] = read_source_file("a.xlsx", content).rows

    assert row.get_cell("uses") == expected_text


def test_wrong_stored_dimensions_hide_no_row():
    content = build_edited_xlsx(b'ref="A1:H2"', b'ref="A1:A1"')

    assert len(read_source_file("a.xlsx", content).rows) == 1


@pytest.mark.parametrize(
    ("line", "expected_kind"),
    [
        (b'P-1,C-1,"Wash', "unbalanced_quotes"),
        (b"P-1,C-1,Vacuum, 10 minutes", "too_many_cells"),
        (b"P-1,C-1,Wash,", "too_many_cells"),
    ],
)
def test_row_that_cannot_be_split_is_an_error(line, expected_kind):
    content = b"Purchase ID,Customer ID,Service\n" + line + b"\nP-2,C-2,Wash\n"

    [error] = read_source_file("a.csv", content).errors

    assert (error.row_number, error.kind) == (2, expected_kind)


def test_workbook_with_entity_declaration_is_refused():
    content = build_edited_xlsx(b"<worksheet ", b'<!DOCTYPE a [<!ENTITY b "c">]><worksheet ')

    assert get_file_error("a.xlsx", content).kind == "expands_too_much"


def test_uncalculated_formula_on_unrelated_sheet_is_ignored():
    content = build_xlsx([["=1+1"]], TABLE)

    assert len(read_source_file("a.xlsx", content).rows) == 1
