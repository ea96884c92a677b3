"""Inspects a workbook's ZIP archive, without the cost of parsing its XML."""

import io
import re
from collections.abc import Iterator
from typing import NamedTuple
from zipfile import ZipFile, ZipInfo

from openpyxl.utils import column_index_from_string

from tikra.services.imports.errors import FileErrorKind, ImportFileError
from tikra.services.imports.limits import MAX_EXPANDED_BYTES, MEGABYTE

# A worksheet of purchases compresses about ten times.
_MAX_COMPRESSION_RATIO = 100
_NON_EMPTY_VALUE_END = re.compile(rb"[^>]</[vt]>")
# openpyxl reads such a cell as empty. One of type "str" does have a result: the empty text.
_FORMULA_WITHOUT_RESULT = re.compile(
    rb'<c r="([A-Z]{1,3})\d+"(?: s="\d+")?(?: t="n")?><f[^<]*(?:</f>)?(?:<v ?/>|<v></v>)?</c>'
)


class WorkbookSummary(NamedTuple):
    # The number of filled rows in the largest sheet.
    row_count: int
    # Zero-based. Libraries write formulas without calculating them.
    uncalculated_column_indexes: set[int]


def inspect_workbook(content: bytes) -> WorkbookSummary:
    """Raise ImportFileError if the archive expands too much."""
    max_row_count = 0
    column_letters: set[bytes] = set()
    with ZipFile(io.BytesIO(content)) as archive:
        _check_expanded_size(archive.infolist())
        for member in archive.infolist():
            row_count = 0
            for row_xml in _split_rows(archive, member):
                row_count += bool(_NON_EMPTY_VALUE_END.search(row_xml))
                column_letters.update(_FORMULA_WITHOUT_RESULT.findall(row_xml))
            max_row_count = max(max_row_count, row_count)
    column_indexes = {column_index_from_string(letters.decode()) - 1 for letters in column_letters}
    return WorkbookSummary(max_row_count, column_indexes)


def _check_expanded_size(members: list[ZipInfo]) -> None:
    is_overcompressed = any(
        member.file_size > max(MEGABYTE, member.compress_size * _MAX_COMPRESSION_RATIO)
        for member in members
    )
    if is_overcompressed or sum(member.file_size for member in members) > MAX_EXPANDED_BYTES:
        raise ImportFileError(FileErrorKind.EXPANDS_TOO_MUCH)


def _split_rows(archive: ZipFile, member: ZipInfo) -> Iterator[bytes]:
    remainder = b""
    with archive.open(member) as file:
        while chunk := file.read(MEGABYTE):
            *rows, remainder = (remainder[-MEGABYTE:] + chunk).split(b"</row>")
            yield from rows
