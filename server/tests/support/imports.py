"""Builds import files, and imports them through the services."""

import csv
import io

from openpyxl import Workbook

from tests.support.factory import get_now
from tikra.services.imports import history
from tikra.services.imports.confirmation import confirm_import
from tikra.services.imports.creation import create_import
from tikra.services.imports.parsing import parse_rows
from tikra.services.imports.reading import read_source_file

HEADER = [
    "Purchase ID",
    "Customer ID",
    "Service",
    "Code",
    "Code kind",
    "Uses",
    "Valid from",
    "Valid until",
]


def build_row(
    purchase_id="P-1",
    customer_id="C-1",
    *,
    service="Premium car wash",
    code=None,
    code_kind=None,
    uses=None,
    valid_from=None,
    valid_until=None,
):
    return [purchase_id, customer_id, service, code, code_kind, uses, valid_from, valid_until]


def build_csv(rows, *, encoding="utf-8", **format_parameters):
    output = io.StringIO()
    csv.writer(output, **format_parameters).writerows(rows)
    return output.getvalue().encode(encoding)


def build_workbook(*sheets):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(*sheets):
    return save_workbook(build_workbook(*sheets))


def parse_file(file_name, content):
    return parse_rows(read_source_file(file_name, content).rows)


class Importer:
    """Imports into the organisation of factory. Rows come from build_row."""

    def __init__(self, factory, upload_directory):
        self.database = factory.database
        self.arguments = {"actor": factory.actor, "upload_directory": upload_directory}

    async def upload_rows(self, *rows, now=None):
        return await create_import(
            self.database,
            file_name="purchases.csv",
            content=build_csv([HEADER, *rows]),
            now=now or get_now(),
            **self.arguments,
        )

    async def confirm_import(self, purchase_import, *, now=None):
        return await confirm_import(
            self.database, import_id=purchase_import.id, now=now or get_now(), **self.arguments
        )

    async def import_rows(self, *rows, now=None):
        return await self.confirm_import(await self.upload_rows(*rows, now=now), now=now)

    async def list_errors(self, purchase_import):
        """Return the first page as (row_number, column, kind, conflicting_value)."""
        async with self.database.create_read_session() as session:
            page = await history.list_errors(
                session, purchase_import=purchase_import, page_number=1
            )
        return [
            (error.row_number, error.column, error.kind, error.conflicting_value)
            for error in page.items
        ]
