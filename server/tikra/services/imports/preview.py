"""Plans an import against the current database, and stores what its page displays."""

import hashlib
from collections.abc import Iterator, Sequence
from datetime import date
from functools import partial
from uuid import UUID

from anyio import to_thread
from pydantic import BaseModel
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import CalendarUnit, ImportColumn, PurchaseImport, PurchaseImportError
from tikra.services.bulk_insert import ColumnValues, insert_rows
from tikra.services.catalogue import PresetInput
from tikra.services.dates import get_local_date
from tikra.services.imports.errors import RowError
from tikra.services.imports.parsing import ParsedRow
from tikra.services.imports.planning import ImportPlan, NewPurchase, plan_import
from tikra.services.imports.stored_data import StoredData, load_stored_data
from tikra.services.imports.text import format_for_display

SAMPLE_SIZE = 10

_COLUMN_ORDER = (None, *ImportColumn)


class SamplePurchase(BaseModel):
    """An item of PurchaseImport.sample_purchases."""

    row_number: int
    purchase_id: str
    customer_id: str
    service_name_en: str
    service_name_lt: str
    code: str
    has_ticket: bool
    uses: int | None
    period_interval: CalendarUnit | None
    valid_from: date
    valid_until: date


async def update_preview(
    session: AsyncSession,
    *,
    purchase_import: PurchaseImport,
    rows: Sequence[ParsedRow],
    timezone: str,
    structure_errors: Sequence[RowError] = (),
) -> ImportPlan:
    """Store the plan's counts, sample and errors. purchase_import must have no errors yet."""
    stored_data = await load_stored_data(
        session, organisation_id=purchase_import.organisation_id, rows=rows
    )
    # A confirmation after midnight must write the dates that the preview displayed.
    upload_day = get_local_date(purchase_import.created_at, timezone)
    plan = await to_thread.run_sync(
        partial(plan_import, rows, stored_data, default_valid_from=upload_day)
    )
    plan.errors += structure_errors

    purchase_import.catalogue_hash = _hash_catalogue(stored_data)
    purchase_import.sample_purchases = [
        _build_sample(purchase).model_dump(mode="json")
        for purchase in plan.new_purchases[:SAMPLE_SIZE]
    ]
    _store_counts(purchase_import, plan, upload_day)
    await session.flush()
    await insert_rows(session, PurchaseImportError, _generate_errors(plan, purchase_import.id))
    return plan


def list_sample_purchases(purchase_import: PurchaseImport) -> list[SamplePurchase]:
    return [SamplePurchase.model_validate(item) for item in purchase_import.sample_purchases]


def _store_counts(purchase_import: PurchaseImport, plan: ImportPlan, upload_day: date) -> None:
    purchase_import.new_purchase_count = len(plan.new_purchases)
    purchase_import.expired_purchase_count = sum(
        purchase.terms.valid_until < upload_day for purchase in plan.new_purchases
    )
    purchase_import.new_customer_count = len(plan.new_customer_ids)
    purchase_import.new_code_count = len(plan.new_codes)
    purchase_import.error_count = len(plan.errors)
    purchase_import.invalid_row_count = len({error.row_number for error in plan.errors})
    purchase_import.skipped_row_count = (
        purchase_import.row_count - len(plan.new_purchases) - purchase_import.invalid_row_count
    )


def _hash_catalogue(stored_data: StoredData) -> str:
    values = [
        getattr(preset, name)
        for preset in stored_data.presets.values()
        for name in PresetInput.model_fields
    ]
    return hashlib.sha256(repr(values).encode()).hexdigest()


def _build_sample(purchase: NewPurchase) -> SamplePurchase:
    return SamplePurchase(
        row_number=purchase.row.source.row_number,
        purchase_id=purchase.row.purchase_id,
        customer_id=purchase.row.customer_id,
        service_name_en=purchase.terms.preset.name_en,
        service_name_lt=purchase.terms.preset.name_lt,
        code=purchase.row.code,
        has_ticket=purchase.row.has_ticket,
        uses=purchase.terms.uses,
        period_interval=purchase.terms.preset.period_interval,
        valid_from=purchase.terms.valid_from,
        valid_until=purchase.terms.valid_until,
    )


def _generate_errors(plan: ImportPlan, import_id: UUID) -> Iterator[ColumnValues]:
    # Two stable sorts need less memory than one sort with a tuple key for each error.
    errors = sorted(plan.errors, key=lambda error: _COLUMN_ORDER.index(error.column))
    errors.sort(key=lambda error: error.row_number)
    for error_index, error in enumerate(errors):
        yield error._asdict() | {
            "import_id": import_id,
            "error_index": error_index,
            "value": format_for_display(error.value),
        }
