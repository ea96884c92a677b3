"""Checks that keep a purchase from being imported twice, or skipped by mistake."""

from collections.abc import Iterable, Iterator

from tikra.models import ImportColumn, RowErrorKind, ServicePreset
from tikra.services.catalogue import normalize_service_name
from tikra.services.dates import get_last_included_date, get_local_date
from tikra.services.imports.errors import RowError, build_row_error
from tikra.services.imports.parsing import ParsedRow
from tikra.services.imports.stored_data import StoredData, StoredTerms


def check_leading_zeros(row: ParsedRow, stored_data: StoredData) -> Iterator[RowError]:
    """A spreadsheet saves 00123 as 123, which would be imported as another purchase or customer."""
    kind = RowErrorKind.LEADING_ZEROS_MISMATCH
    similar_purchase_id = stored_data.numeric_purchase_ids.get(row.purchase_id.lstrip("0"))
    if row.purchase_id and similar_purchase_id:
        yield build_row_error(row.source, ImportColumn.PURCHASE_ID, kind, similar_purchase_id)
    similar_customer_id = stored_data.numeric_customer_ids.get(row.customer_id.lstrip("0"))
    is_new_customer = row.customer_id and row.customer_id not in stored_data.customer_row_ids
    if is_new_customer and similar_customer_id:
        yield build_row_error(row.source, ImportColumn.CUSTOMER_ID, kind, similar_customer_id)


def check_leading_zeros_within_file(rows: Iterable[ParsedRow]) -> Iterator[RowError]:
    first_spellings: dict[tuple[ImportColumn, str], str] = {}
    for row in rows:
        for column in (ImportColumn.PURCHASE_ID, ImportColumn.CUSTOMER_ID):
            external_id = row.source.get_cell(column)
            if not external_id.isdigit():
                continue
            spelling = first_spellings.setdefault((column, external_id.lstrip("0")), external_id)
            if spelling != external_id:
                kind = RowErrorKind.LEADING_ZEROS_MISMATCH
                yield build_row_error(row.source, column, kind, spelling)


def check_stored_purchase(row: ParsedRow, stored_data: StoredData) -> Iterator[RowError]:
    """Compare only the filled cells: the defaults depend on the day and on the catalogue."""
    for column, stored_value in _find_differences(row, stored_data):
        yield build_row_error(row.source, column, RowErrorKind.PURCHASE_MISMATCH, stored_value)
    if row.code and row.code not in stored_data.codes:
        kind = RowErrorKind.NEW_CODE_FOR_STORED_PURCHASE
        yield build_row_error(row.source, ImportColumn.CODE, kind)


def _find_differences(
    row: ParsedRow, stored_data: StoredData
) -> Iterator[tuple[ImportColumn, object]]:
    customer_id, terms = stored_data.purchases[row.purchase_id]
    if row.customer_id and row.customer_id != customer_id:
        yield ImportColumn.CUSTOMER_ID, customer_id
    preset = stored_data.presets.get(row.service_name)
    if row.service_name and not _is_same_service(row.service_name, preset, terms):
        yield ImportColumn.SERVICE, f"{terms.service_name_en} / {terms.service_name_lt}"
    if row.uses and row.uses != terms.uses:
        yield ImportColumn.USES, terms.uses
    first_day = get_local_date(terms.valid_from, terms.timezone)
    if row.valid_from and row.valid_from != first_day:
        yield ImportColumn.VALID_FROM, first_day
    last_day = get_last_included_date(terms.valid_until, terms.timezone)
    issued_last_day = get_last_included_date(terms.issued_valid_until, terms.timezone)
    if row.valid_until and row.valid_until not in (last_day, issued_last_day):
        yield ImportColumn.VALID_UNTIL, last_day


def _is_same_service(name: str, preset: ServicePreset | None, terms: StoredTerms) -> bool:
    """The preset may have been deleted, or renamed in one language, since the purchase."""
    names = {preset.name_en, preset.name_lt} if preset else {name}
    stored_names = {terms.service_name_en, terms.service_name_lt}
    return not set(map(normalize_service_name, names)).isdisjoint(
        map(normalize_service_name, stored_names)
    )
