"""Inspects a workbook's ZIP archive, without the cost of building its cells."""

import io
import re
from collections.abc import Iterator
from contextlib import suppress
from typing import NamedTuple
from xml.parsers import expat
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


class SheetSummary(NamedTuple):
    filled_row_count: int
    # Zero-based. Libraries write formulas without calculating them.
    uncalculated_column_indexes: set[int]


def inspect_archive(content: bytes) -> dict[str, SheetSummary]:
    """Summarise each member by its path, or raise ImportFileError if one expands too much."""
    with ZipFile(io.BytesIO(content)) as archive:
        members = archive.infolist()
        _check_expanded_size(members)
        for member in members:
            _check_no_doctype(archive, member)
        return {member.filename: _summarize_sheet(archive, member) for member in members}


def _summarize_sheet(archive: ZipFile, member: ZipInfo) -> SheetSummary:
    row_count = 0
    column_letters: set[bytes] = set()
    for row_xml in _split_rows(archive, member):
        row_count += bool(_NON_EMPTY_VALUE_END.search(row_xml))
        column_letters.update(_FORMULA_WITHOUT_RESULT.findall(row_xml))
    column_indexes = {column_index_from_string(letters.decode()) - 1 for letters in column_letters}
    return SheetSummary(row_count, column_indexes)


def _check_no_doctype(archive: ZipFile, member: ZipInfo) -> None:
    """A DOCTYPE can declare entities that expand hugely. defusedxml would slow every workbook."""

    def refuse_doctype(*_arguments: object) -> None:
        raise ImportFileError(FileErrorKind.EXPANDS_TOO_MUCH)

    parser = expat.ParserCreate()
    parser.StartDoctypeDeclHandler = refuse_doctype
    # Members such as images are not XML.
    with archive.open(member) as file, suppress(expat.ExpatError):
        parser.ParseFile(file)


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
