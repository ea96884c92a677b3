"""Decides for each row whether it is a new purchase, an imported one or an error."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import date
from functools import cache, partial
from typing import NamedTuple
from uuid import UUID

from tikra.models import EntitlementKind, ImportColumn, RowErrorKind
from tikra.services.imports.code_checks import check_codes
from tikra.services.imports.errors import RowError, build_row_error
from tikra.services.imports.parsing import ParsedRow
from tikra.services.imports.purchase_checks import (
    check_leading_zeros,
    check_leading_zeros_within_file,
    check_stored_purchase,
)
from tikra.services.imports.stored_data import StoredData
from tikra.services.imports.terms import Terms, resolve_terms


class NewPurchase(NamedTuple):
    row: ParsedRow
    terms: Terms


@dataclass
class ImportPlan:
    """What confirming would write. It must not be written if it has errors."""

    # Keyed by external id.
    stored_customer_row_ids: dict[str, UUID]
    new_customer_ids: set[str] = field(default_factory=set)
    new_purchases: list[NewPurchase] = field(default_factory=list)
    # Each new code, with the first purchase that has it.
    new_codes: dict[str, NewPurchase] = field(default_factory=dict)
    errors: list[RowError] = field(default_factory=list)


def plan_import(
    rows: Sequence[ParsedRow], stored_data: StoredData, *, default_valid_from: date
) -> ImportPlan:
    plan = ImportPlan(stored_data.customer_row_ids)
    plan.errors += [*_check_purchase_ids(rows), *check_codes(rows, stored_data.codes)]
    plan.errors += check_leading_zeros_within_file(
        row for row in rows if row.purchase_id not in stored_data.purchases
    )
    get_terms = cache(partial(resolve_terms, stored_data.presets))
    conflicting_row_numbers = {error.row_number for error in plan.errors}
    for row in rows:
        if row.purchase_id in stored_data.purchases:
            plan.errors += row.errors
            plan.errors += check_stored_purchase(row, stored_data)
        elif errors := list(_check_new_purchase(row, stored_data, default_valid_from)):
            plan.errors += errors
        elif row.source.row_number not in conflicting_row_numbers:
            valid_from = row.valid_from or default_valid_from
            if terms := get_terms(row.service_name, row.uses, valid_from, row.valid_until):
                _add_purchase(plan, NewPurchase(row, terms), stored_data)
            else:
                kind = RowErrorKind.INVALID_DATE
                plan.errors.append(build_row_error(row.source, ImportColumn.VALID_FROM, kind))
    return plan


def _check_purchase_ids(rows: Sequence[ParsedRow]) -> Iterator[RowError]:
    """Even identical rows are errors, because they can be two paid items of one order."""
    first_rows: dict[str, ParsedRow] = {}
    for row in rows:
        first_row = first_rows.setdefault(row.purchase_id, row)
        if row.purchase_id and first_row is not row:
            yield build_row_error(
                row.source,
                ImportColumn.PURCHASE_ID,
                RowErrorKind.DUPLICATE_PURCHASE,
                first_row.source.row_number,
            )


def _check_new_purchase(
    row: ParsedRow, stored_data: StoredData, default_valid_from: date
) -> Iterator[RowError]:
    yield from row.errors
    yield from check_leading_zeros(row, stored_data)

    preset = stored_data.presets.get(row.service_name)
    if row.service_name and preset is None:
        yield build_row_error(row.source, ImportColumn.SERVICE, RowErrorKind.UNKNOWN_SERVICE)
    if row.has_ticket and preset and preset.kind is not EntitlementKind.ONE_TIME:
        yield build_row_error(row.source, ImportColumn.CODE_KIND, RowErrorKind.TICKET_NOT_ALLOWED)

    has_valid_from_cell = row.source.get_cell(ImportColumn.VALID_FROM)
    valid_from = row.valid_from if has_valid_from_cell else default_valid_from
    if valid_from and row.valid_until and row.valid_until < valid_from:
        kind = RowErrorKind.VALID_UNTIL_TOO_EARLY
        yield build_row_error(row.source, ImportColumn.VALID_UNTIL, kind, valid_from)


def _add_purchase(plan: ImportPlan, purchase: NewPurchase, stored_data: StoredData) -> None:
    row = purchase.row
    plan.new_purchases.append(purchase)
    if row.customer_id not in plan.stored_customer_row_ids:
        plan.new_customer_ids.add(row.customer_id)
    if row.code and row.code not in stored_data.codes:
        plan.new_codes.setdefault(row.code, purchase)
