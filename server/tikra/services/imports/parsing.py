"""Parses each row by itself, without the database."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from typing import TypeVar

from tikra.models import CodeKind, ImportColumn, RowErrorKind
from tikra.services.catalogue import normalize_service_name
from tikra.services.imports import cells
from tikra.services.imports.date_cells import parse_date
from tikra.services.imports.errors import CellError, RowError, build_row_error
from tikra.services.imports.header import REQUIRED_COLUMNS
from tikra.services.imports.source_rows import SourceRow

ValueT = TypeVar("ValueT")

# These columns repeat few values, so sharing the results saves time and memory.
_cache_results = lru_cache(maxsize=4096)
_parse_service_name = _cache_results(normalize_service_name)
_parse_code_kind = _cache_results(cells.parse_code_kind)
_parse_use_count = _cache_results(cells.parse_use_count)
_parse_date = _cache_results(parse_date)


@dataclass(frozen=True, slots=True)
class ParsedRow:
    """A field is "" or None if its cell is empty or invalid. The ids are external ids."""

    source: SourceRow
    purchase_id: str
    customer_id: str
    # The output of normalize_service_name.
    service_name: str
    code: str
    code_kind: CodeKind | None
    uses: int | None
    valid_from: date | None
    valid_until: date | None
    errors: tuple[RowError, ...]

    @property
    def has_ticket(self) -> bool:
        return bool(self.code) and self.code_kind is CodeKind.TICKET


def parse_rows(rows: Iterable[SourceRow]) -> list[ParsedRow]:
    return [_parse_row(row) for row in rows]


def _parse_row(row: SourceRow) -> ParsedRow:
    errors = []

    def parse_cell(column: ImportColumn, parse: Callable[[str], ValueT]) -> ValueT | None:
        if text := row.get_cell(column):
            try:
                return parse(text)
            except CellError as error:
                errors.append(build_row_error(row, column, error.kind))
        elif column in REQUIRED_COLUMNS:
            errors.append(build_row_error(row, column, RowErrorKind.MISSING_VALUE))
        return None

    return ParsedRow(
        source=row,
        purchase_id=parse_cell(ImportColumn.PURCHASE_ID, cells.parse_external_id) or "",
        customer_id=parse_cell(ImportColumn.CUSTOMER_ID, cells.parse_external_id) or "",
        service_name=parse_cell(ImportColumn.SERVICE, _parse_service_name) or "",
        code=parse_cell(ImportColumn.CODE, cells.parse_code) or "",
        code_kind=parse_cell(ImportColumn.CODE_KIND, _parse_code_kind),
        uses=parse_cell(ImportColumn.USES, _parse_use_count),
        valid_from=parse_cell(ImportColumn.VALID_FROM, _parse_date),
        valid_until=parse_cell(ImportColumn.VALID_UNTIL, _parse_date),
        errors=tuple(errors),
    )
