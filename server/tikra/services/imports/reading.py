"""Turns an uploaded file into rows of the import's columns."""

from dataclasses import dataclass
from pathlib import PurePath

from tikra.models import ImportColumn, RowErrorKind
from tikra.services.imports.csv_tables import find_csv_header
from tikra.services.imports.errors import FileErrorKind, ImportFileError, RowError
from tikra.services.imports.header import Header
from tikra.services.imports.limits import MAX_FILE_BYTES, check_row_count
from tikra.services.imports.source_rows import SourceRow, TableRow
from tikra.services.imports.text import clean_cell
from tikra.services.imports.xlsx_tables import find_xlsx_header

ACCEPTED_SUFFIXES = (".csv", ".tsv", ".txt", ".xlsx")

_ZIP_SIGNATURE = b"PK\x03\x04"
# The container of .xls files and of password-protected .xlsx files.
_COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(frozen=True)
class SourceFile:
    rows: list[SourceRow]
    # One error for each row that could not be split into columns. Such a row is not in rows.
    errors: list[RowError]
    ignored_headers: list[str]


def read_source_file(file_name: str, content: bytes) -> SourceFile:
    header = _find_header(file_name, content)
    cell_indexes = [header.column_indexes.get(column) for column in ImportColumn]
    header_cells = _select_cells(header.row, cell_indexes)
    rows: list[SourceRow] = []
    errors: list[RowError] = []
    # Services and dates repeat, so equal cells share one string to save memory.
    shared_cells: dict[str, str] = {}

    for row in header.rows_below:
        if error := _get_structure_error(row, header):
            errors.append(error)
        elif any(row.cells):
            cells = _select_cells(row, cell_indexes)
            # Concatenated exports repeat the header.
            if any(cells) and cells != header_cells:
                cells = [shared_cells.setdefault(cell, cell) for cell in cells]
                rows.append(SourceRow(row.row_number, cells))
        check_row_count(len(rows) + len(errors))

    if not rows and not errors:
        raise ImportFileError(FileErrorKind.NO_ROWS)
    return SourceFile(rows, errors, header.list_ignored_titles())


def _find_header(file_name: str, content: bytes) -> Header:
    suffix = PurePath(file_name).suffix.lower()
    if len(content) > MAX_FILE_BYTES:
        raise ImportFileError(FileErrorKind.TOO_LARGE)
    if suffix == ".xls" or (suffix == ".xlsx" and content.startswith(_COMPOUND_FILE_SIGNATURE)):
        raise ImportFileError(FileErrorKind.LEGACY_OR_ENCRYPTED_WORKBOOK)
    if suffix not in ACCEPTED_SUFFIXES:
        raise ImportFileError(FileErrorKind.UNSUPPORTED_TYPE)
    if not content:
        raise ImportFileError(FileErrorKind.NO_ROWS)
    if suffix == ".xlsx" or content.startswith(_ZIP_SIGNATURE):
        return find_xlsx_header(content)
    return find_csv_header(content)


def _select_cells(row: TableRow, cell_indexes: list[int | None]) -> list[str]:
    return [
        clean_cell(row.cells[index]) if index is not None and index < len(row.cells) else ""
        for index in cell_indexes
    ]


def _get_structure_error(row: TableRow, header: Header) -> RowError | None:
    if row.error_kind:
        return RowError(row.row_number, None, "", row.error_kind)
    # An unquoted delimiter inside a value shifts the later values into the wrong columns.
    # An empty surplus cell counts too, because the last column may have been empty.
    if len(row.cells) > len(header.row.cells) and any(row.cells):
        surplus_text = " ".join(row.cells[len(header.row.cells) :]).strip()
        return RowError(row.row_number, None, surplus_text, RowErrorKind.TOO_MANY_CELLS)
    return None
