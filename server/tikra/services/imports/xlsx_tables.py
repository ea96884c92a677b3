"""Reads an Excel workbook, giving each cell the text that it would have in a clean CSV file."""

import io
import re
from collections.abc import Iterator
from contextlib import contextmanager

from openpyxl import Workbook
from openpyxl.reader.excel import ExcelReader

from tikra.services.imports.errors import FileErrorKind, ImportFileError
from tikra.services.imports.header import Header, find_header
from tikra.services.imports.limits import HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, check_row_count
from tikra.services.imports.source_rows import Table, TableRow
from tikra.services.imports.xlsx_archive import inspect_archive

_MAX_SHEET_ROW_COUNT = 1_048_576
# Excel keeps 15 significant digits, so the last digits of a longer number are lost.
_FIRST_INEXACT_NUMBER = 10**15
_ZERO_PADDED_FORMAT = re.compile(r"0+")


def find_xlsx_header(content: bytes) -> Header:
    """Search the visible worksheets."""
    with _convert_workbook_errors():
        summaries = inspect_archive(content)
        # Parsing takes seconds, so refuse too many rows as soon as every sheet has too many.
        row_counts = filter(None, (summary.filled_row_count for summary in summaries.values()))
        check_row_count(min(row_counts, default=0) - HEADER_SEARCH_ROW_COUNT)
        # Unlike load_workbook, which wraps it, the reader knows the path of each sheet.
        reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
        reader.read()
        paths = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
    summaries_by_table = {
        _read_table(reader.wb, sheet.title): summaries[paths[sheet.title]]
        for sheet in reader.wb.worksheets
        if sheet.sheet_state == "visible"
    }
    header = find_header(summaries_by_table)
    summary = summaries_by_table[header.rows_below]
    check_row_count(summary.filled_row_count - header.row.row_number)
    if not summary.uncalculated_column_indexes.isdisjoint(header.column_indexes.values()):
        raise ImportFileError(FileErrorKind.UNCALCULATED_FORMULAS)
    return header


@contextmanager
def _convert_workbook_errors() -> Iterator[None]:
    """A damaged workbook makes openpyxl raise many built-in types, with no common base."""
    try:
        yield
    except ImportFileError:
        raise
    except Exception as error:
        raise ImportFileError(FileErrorKind.UNREADABLE_WORKBOOK) from error


def _read_table(workbook: Workbook, sheet_title: str) -> Table:
    sheet = workbook[sheet_title]
    # Some programs store dimensions that are too small, which would hide rows.
    sheet.reset_dimensions()
    with _convert_workbook_errors():
        for row_number, cells in enumerate(sheet.iter_rows(max_row=_MAX_SHEET_ROW_COUNT), start=1):
            texts = [""] * MAX_COLUMN_COUNT
            for index, cell in enumerate(cells[:MAX_COLUMN_COUNT]):
                if isinstance(cell.value, str):
                    texts[index] = cell.value
                elif cell.value is not None:
                    texts[index] = _format_value(cell.value, cell.number_format)
            yield TableRow(row_number, texts)


def _format_value(value: object, number_format: str) -> str:
    if isinstance(value, bool) or not isinstance(value, int | float):
        return str(value)
    if abs(value) >= _FIRST_INEXACT_NUMBER:
        return f"{value:.5E}"
    if not float(value).is_integer():
        return str(value)
    digit_count = len(number_format) if _ZERO_PADDED_FORMAT.fullmatch(number_format) else 1
    return str(int(value)).zfill(digit_count)
