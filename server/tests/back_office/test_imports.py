import csv
import io

import pytest
from openpyxl import load_workbook

from tests.support.back_office import get_field_errors, get_notices, get_table_rows, get_texts
from tests.support.imports import HEADER, build_csv, build_row, build_xlsx
from tests.support.requests import look_up_code
from tikra.services.imports import confirmation, creation
from tikra.services.imports.history import ERROR_BATCH_SIZE
from tikra.services.imports.limits import MAX_FILE_BYTES
from tikra.services.imports.parsing import parse_rows
from tikra.services.pagination import PAGE_SIZE


@pytest.fixture(autouse=True)
async def preset(factory):
    return await factory.create_preset()


@pytest.fixture(autouse=True)
def upload_directory(settings, monkeypatch, tmp_path):
    monkeypatch.setattr(settings, "upload_directory", tmp_path)
    return tmp_path


async def upload_file(back_office, content, file_name="purchases.csv"):
    return await back_office.submit_form("/imports", files={"file": (file_name, content)})


async def upload_rows(back_office, *rows):
    return await upload_file(back_office, build_csv([HEADER, *rows]))


def build_invalid_rows(row_count):
    return [build_row(f"P-{index}", uses="many") for index in range(row_count)]


def get_import_path(response):
    return response.url.path.removeprefix("/back-office")


def get_summary(response):
    [heading] = get_texts(response, ".import-summary h2")
    return heading


async def test_history_starts_with_empty_state(back_office):
    assert get_texts(await back_office.get("/imports"), ".empty-state-title") == ["No imports yet"]


async def test_template_has_only_the_header(back_office):
    response = await back_office.get("/imports/template")

    assert list(load_workbook(io.BytesIO(response.content)).active.values) == [tuple(HEADER)]


async def test_preview_shows_counts_and_rows(back_office):
    response = await upload_rows(back_office, build_row(code="CARD0001", valid_from="2090-01-05"))

    assert get_texts(response, ".statistic") == [
        "New purchases 1",
        "New customers 1",
        "New codes 1",
        "Already imported 0",
    ]
    assert get_table_rows(response) == [
        [
            "P-1 Row 2",
            "C-1",
            "Premium car wash 3 uses",
            "CARD0001 Account code",
            "5 Jan 2090",
            "4 Apr 2090",
        ]
    ]


async def test_confirmed_workbook_can_be_looked_up(back_office, client):
    content = build_xlsx([HEADER, build_row(code=4771234567893)])
    preview = await upload_file(back_office, content, "purchases.xlsx")

    response = await back_office.submit_form(f"{get_import_path(preview)}/confirm")

    assert get_summary(response) == "1 purchase imported"
    assert (await look_up_code(client, "4771234567893"))["outcome"] == "VALID"


async def test_conflict_after_preview_is_explained(back_office, factory):
    preview = await upload_rows(back_office, build_row(code="CARD0001"))
    await factory.create_account_code(code="CARD0001")

    response = await back_office.submit_form(f"{get_import_path(preview)}/confirm")

    assert "changed after the preview, so nothing was imported" in get_notices(response)[0]
    assert get_summary(response) == "1 error to fix"


async def test_errors_show_row_column_value_and_cause(back_office):
    response = await upload_rows(
        back_office,
        build_row("P-1", "C-1", code="CARD0001", valid_from="03/04/2027"),
        build_row("P-2", "C-2", code="4,77123E+12"),
        build_row("P-3", "C-3", code="CARD0001", service="<b>Wax</b>"),
        build_row("P-4", "C-4", valid_from="2027-02-01", valid_until="2027-01-01"),
    )

    assert [" | ".join(row) for row in get_table_rows(response)] == [
        "2 | Valid from | 03/04/2027 | Ambiguous date: the order of day, month and year is unclear",
        "3 | Code | 4,77123E+12 | A spreadsheet turned this into a number",
        "4 | Service | <b>Wax</b> | No service has this name",
        "4 | Code | CARD0001 | Duplicate code: also in row 2",
        "5 | Valid until | 2027-01-01 | Ends before it starts on 1 Feb 2027",
    ]


async def test_errors_are_paginated(back_office):
    preview = await upload_rows(back_office, *build_invalid_rows(PAGE_SIZE + 1))

    response = await back_office.get(get_import_path(preview), page=2)

    assert [row[0] for row in get_table_rows(response)] == ["27"]


async def test_errors_can_be_filtered_by_cause(back_office):
    preview = await upload_rows(back_office, *build_invalid_rows(PAGE_SIZE), build_row(""))

    response = await back_office.get(
        get_import_path(preview), kind="missing_value", column="purchase_id"
    )

    assert get_table_rows(response) == [
        ["27", "Purchase ID", "Empty cell", "A required value is missing"]
    ]


async def test_error_download_has_every_error(back_office):
    preview = await upload_rows(back_office, *build_invalid_rows(ERROR_BATCH_SIZE + 1))

    response = await back_office.get(f"{get_import_path(preview)}/errors")

    rows = csv.DictReader(io.StringIO(response.content.decode("utf-8-sig")))
    assert [int(row["Row"]) for row in rows] == list(range(2, ERROR_BATCH_SIZE + 3))


async def test_error_download_has_no_formula(back_office):
    preview = await upload_rows(back_office, build_row(uses="=1+1"))

    response = await back_office.get(f"{get_import_path(preview)}/errors")

    assert "2,Uses,'=1+1," in response.text


async def test_ignored_column_is_named_and_not_stored(back_office, upload_directory):
    content = build_csv([[*HEADER, "Email"], [*build_row(), "client@example.com"]])

    response = await upload_file(back_office, content)

    [upload_path] = upload_directory.iterdir()
    assert get_texts(response, ".import-ignored-columns") == ["Ignored columns: Email."]
    assert b"client@example.com" not in upload_path.read_bytes()


@pytest.mark.parametrize(
    ("file_name", "byte_count", "expected_text"),
    [
        ("old.xls", 100, "Save it as XLSX"),
        ("photo.png", 100, "Save it as CSV or XLSX"),
        ("large.csv", MAX_FILE_BYTES + 1, "larger than 10 MB"),
        ("notes.csv", 101, "missing from the header row: Purchase ID, Customer ID, Service"),
    ],
)
async def test_refused_file_gets_error_beside_field(
    back_office, file_name, byte_count, expected_text
):
    response = await upload_file(back_office, b"a" * byte_count, file_name)

    assert response.status_code == 422
    assert expected_text in get_field_errors(response)["file"]


async def test_submitting_without_file_asks_for_one(back_office):
    response = await back_office.submit_form("/imports")

    assert get_field_errors(response) == {"file": "Choose a file first."}


async def test_discarding_deletes_import_and_upload(back_office, upload_directory):
    preview = await upload_rows(back_office, build_row())

    response = await back_office.submit_form(f"{get_import_path(preview)}/discard")

    assert get_table_rows(response) == []
    assert list(upload_directory.iterdir()) == []


async def test_completed_import_cannot_be_discarded(back_office):
    import_path = get_import_path(await upload_rows(back_office, build_row()))
    await back_office.submit_form(f"{import_path}/confirm")

    response = await back_office.submit_form(f"{import_path}/discard")

    assert "cannot be discarded" in get_notices(response)[0]
    assert get_summary(response) == "1 purchase imported"


async def test_history_lists_each_status_newest_first(back_office):
    preview = await upload_rows(back_office, build_row("P-1"))
    await back_office.submit_form(f"{get_import_path(preview)}/confirm")
    await upload_rows(back_office, build_row("P-1"))
    await upload_rows(back_office, build_row("P-2"))
    await upload_rows(back_office, build_row(""))

    response = await back_office.get("/imports")

    statuses = [row[-1] for row in get_table_rows(response)]
    assert statuses == ["Has errors", "Not confirmed", "Nothing new", "Imported"]


@pytest.mark.parametrize("module", [creation, confirmation])
async def test_parsing_holds_no_database_connection(back_office, database, monkeypatch, module):
    connection_counts = []

    def parse_and_count_connections(rows):
        engines = (database.read_engine, database.write_engine)
        connection_counts.append(sum(engine.pool.checkedout() for engine in engines))
        return parse_rows(rows)

    monkeypatch.setattr(module, "parse_rows", parse_and_count_connections)

    preview = await upload_rows(back_office, build_row())
    await back_office.submit_form(f"{get_import_path(preview)}/confirm")

    assert connection_counts == [0]
