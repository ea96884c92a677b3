"""Reads delimited text."""

import csv
import io
from itertools import count

from charset_normalizer import from_bytes

from tikra.models import RowErrorKind
from tikra.services.imports.errors import FileErrorKind, ImportFileError
from tikra.services.imports.header import Header, find_header
from tikra.services.imports.source_rows import Table, TableRow

_DELIMITERS = (",", ";", "\t")
# ASCII is a subset of UTF-8. Listing it makes the library prefer valid UTF-8 to Windows-1257.
_ENCODINGS = ["ascii", "utf_8", "utf_16", "utf_16_le", "utf_16_be", "cp1257"]
# The default threshold expects prose, and refuses files that are mostly ids and codes.
_MESS_THRESHOLD = 100.0


def find_csv_header(content: bytes) -> Header:
    """Try each delimiter. Only the right one yields the required columns."""
    match = from_bytes(content, cp_isolation=_ENCODINGS, threshold=_MESS_THRESHOLD).best()
    if match is None:
        raise ImportFileError(FileErrorKind.UNKNOWN_ENCODING)
    utf8_content = str(match).encode()
    return find_header(_read_table(utf8_content, delimiter) for delimiter in _DELIMITERS)


def _read_table(utf8_content: bytes, delimiter: str) -> Table:
    # BytesIO shares the content, whereas StringIO would copy it at four bytes per character.
    lines = io.TextIOWrapper(io.BytesIO(utf8_content), encoding="utf-8", newline="")
    # Without strict, an unclosed quote would silently merge all later rows into one cell.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    for row_number in count(1):
        try:
            yield TableRow(row_number, next(reader))
        except csv.Error:
            yield TableRow(row_number, (), RowErrorKind.UNBALANCED_QUOTES)
        except StopIteration:
            return
