"""Loads what the database already holds for a file's ids and codes."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Executable, String, Uuid, bindparam, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import Customer, CustomerCode, Entitlement, ServicePreset
from tikra.services.catalogue import list_presets, normalize_service_name
from tikra.services.imports.parsing import ParsedRow

ValueT = TypeVar("ValueT")

# Small enough that converting one result does not block the event loop noticeably.
_KEY_BATCH_SIZE = 5000


class StoredTerms(NamedTuple):
    service_name_en: str
    service_name_lt: str
    uses: int | None
    valid_from: datetime
    valid_until: datetime
    issued_valid_until: datetime
    timezone: str


class StoredPurchase(NamedTuple):
    customer_id: str
    terms: StoredTerms


class StoredCode(NamedTuple):
    is_own_organisation: bool
    customer_id: str
    ticket_purchase_id: str | None


@dataclass(frozen=True)
class StoredData:
    """Every id of type str is an external id."""

    # Keyed by the normalised name in each language.
    presets: dict[str, ServicePreset]
    customer_row_ids: dict[str, UUID]
    purchases: dict[str, StoredPurchase]
    codes: dict[str, StoredCode]
    # Numeric ids, keyed by their digits without leading zeros.
    numeric_customer_ids: dict[str, str]
    numeric_purchase_ids: dict[str, str]


_KEYS = select(func.unnest(bindparam("keys", type_=ARRAY(String))))
_ORGANISATION_ID = bindparam("organisation_id", type_=Uuid)

_CUSTOMERS = select(col(Customer.external_id), col(Customer.id)).where(
    col(Customer.organisation_id) == _ORGANISATION_ID, col(Customer.external_id).in_(_KEYS)
)
_PURCHASES = (
    select(
        col(Entitlement.external_id),
        col(Customer.external_id),
        col(Entitlement.service_name_en),
        col(Entitlement.service_name_lt),
        func.coalesce(Entitlement.total_uses, Entitlement.period_uses),
        col(Entitlement.valid_from),
        col(Entitlement.valid_until),
        col(Entitlement.issued_valid_until),
        col(Entitlement.timezone),
    )
    .join_from(Entitlement, Customer)
    .where(
        col(Entitlement.organisation_id) == _ORGANISATION_ID,
        col(Entitlement.external_id).in_(_KEYS),
    )
)
# Codes are unique across organisations.
_CODES = (
    select(
        col(CustomerCode.code),
        col(CustomerCode.organisation_id) == _ORGANISATION_ID,
        col(Customer.external_id),
        col(Entitlement.external_id),
    )
    .join_from(CustomerCode, Customer)
    .outerjoin(Entitlement, col(CustomerCode.entitlement_id) == Entitlement.id)
    .where(col(CustomerCode.code).in_(_KEYS))
)


def _select_numeric_ids(model: type[Customer | Entitlement]) -> Executable:
    digits = func.ltrim(model.external_id, "0")
    return select(digits, col(model.external_id)).where(
        col(model.organisation_id) == _ORGANISATION_ID, digits.in_(_KEYS)
    )


async def load_stored_data(
    session: AsyncSession, *, organisation_id: UUID, rows: Sequence[ParsedRow]
) -> StoredData:
    connection = await session.connection()

    async def load_by_key(
        statement: Executable, keys: Iterable[str], build_value: Callable[..., ValueT]
    ) -> dict[str, ValueT]:
        """Map the statement's first column to build_value of its other columns."""
        key_list = list(keys)
        values = {}
        for start in range(0, len(key_list), _KEY_BATCH_SIZE):
            batch = key_list[start : start + _KEY_BATCH_SIZE]
            parameters = {"organisation_id": organisation_id, "keys": batch}
            for key, *columns in await connection.execute(statement, parameters):
                values[key] = build_value(*columns)
        return values

    purchase_ids = {row.purchase_id for row in rows}
    # Purchases with equal terms share one tuple, to save memory.
    build_terms = cache(StoredTerms)
    purchases = await load_by_key(
        _PURCHASES,
        purchase_ids,
        lambda customer_id, *terms: StoredPurchase(customer_id, build_terms(*terms)),
    )
    customer_ids = {row.customer_id for row in rows if row.purchase_id not in purchases}
    customer_row_ids = await load_by_key(_CUSTOMERS, customer_ids, lambda row_id: row_id)
    return StoredData(
        presets={
            normalize_service_name(name): preset
            for preset in await list_presets(session, organisation_id=organisation_id)
            for name in (preset.name_en, preset.name_lt)
        },
        customer_row_ids=customer_row_ids,
        purchases=purchases,
        codes=await load_by_key(_CODES, {row.code for row in rows}, StoredCode),
        numeric_customer_ids=await load_by_key(
            _select_numeric_ids(Customer), _strip_zeros(customer_ids - customer_row_ids.keys()), str
        ),
        numeric_purchase_ids=await load_by_key(
            _select_numeric_ids(Entitlement), _strip_zeros(purchase_ids - purchases.keys()), str
        ),
    )


def _strip_zeros(external_ids: Iterable[str]) -> set[str]:
    return {external_id.lstrip("0") for external_id in external_ids if external_id.isdigit()}
