"""Checks that each code has one owner: a customer, or for a ticket one purchase."""

from collections.abc import Iterable, Iterator, Mapping

from tikra.models import CodeKind, ImportColumn, RowErrorKind
from tikra.services.imports.errors import RowError, build_row_error
from tikra.services.imports.parsing import ParsedRow
from tikra.services.imports.stored_data import StoredCode


def check_codes(
    rows: Iterable[ParsedRow], stored_codes: Mapping[str, StoredCode]
) -> Iterator[RowError]:
    first_rows: dict[str, ParsedRow] = {}
    for row in rows:
        if not row.code or not row.customer_id:
            continue
        if stored_code := stored_codes.get(row.code):
            if not _is_owner(row, stored_code):
                owner_id = stored_code.customer_id if stored_code.is_own_organisation else None
                yield _build_error(row, RowErrorKind.CODE_TAKEN, owner_id)
            continue
        first_row = first_rows.setdefault(row.code, row)
        if first_row is not row and not _can_share_code(first_row, row):
            yield _build_error(row, RowErrorKind.DUPLICATE_CODE, first_row.source.row_number)


def _is_owner(row: ParsedRow, code: StoredCode) -> bool:
    if not code.is_own_organisation or code.customer_id != row.customer_id:
        return False
    if code.ticket_purchase_id is None:
        return not row.has_ticket
    return code.ticket_purchase_id == row.purchase_id and row.code_kind is not CodeKind.ACCOUNT


def _can_share_code(first_row: ParsedRow, row: ParsedRow) -> bool:
    """A customer's account code can be repeated on each of their purchases."""
    return first_row.customer_id == row.customer_id and not (first_row.has_ticket or row.has_ticket)


def _build_error(row: ParsedRow, kind: RowErrorKind, conflicting_value: object) -> RowError:
    return build_row_error(row.source, ImportColumn.CODE, kind, conflicting_value)
