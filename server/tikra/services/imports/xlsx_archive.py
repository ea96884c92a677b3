"""Measures a workbook from its ZIP archive, without the cost of parsing XML."""

import io
import re
from zipfile import ZipFile, ZipInfo

from tikra.services.imports.errors import FileErrorKind, ImportFileError
from tikra.services.imports.limits import MAX_EXPANDED_BYTES, MEGABYTE

# Real worksheets compress 5 to 30 times.
_MAX_COMPRESSION_RATIO = 100
_NON_EMPTY_VALUE_END = re.compile(rb"[^>]</[vt]>")


def count_workbook_rows(content: bytes) -> int:
    """Return the number of filled rows in the largest sheet, unless it expands too much."""
    with ZipFile(io.BytesIO(content)) as archive:
        members = archive.infolist()
        expanded_bytes = sum(member.file_size for member in members)
        if expanded_bytes > MAX_EXPANDED_BYTES or any(map(_is_overcompressed, members)):
            raise ImportFileError(FileErrorKind.EXPANDS_TOO_MUCH)
        return max((_count_filled_rows(archive, member) for member in members), default=0)


def _is_overcompressed(member: ZipInfo) -> bool:
    return member.file_size > max(MEGABYTE, member.compress_size * _MAX_COMPRESSION_RATIO)


def _count_filled_rows(archive: ZipFile, member: ZipInfo) -> int:
    row_count = 0
    remainder = b""
    with archive.open(member) as file:
        while chunk := file.read(MEGABYTE):
            *rows, remainder = (remainder[-MEGABYTE:] + chunk).split(b"</row>")
            row_count += sum(1 for row in rows if _NON_EMPTY_VALUE_END.search(row))
    return row_count
