"""Lists and finds customers. Each query reads one page of an index."""

import re
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import UnaryExpression, custom_op
from sqlalchemy.orm import aliased
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import Customer, CustomerCode, Entitlement, Redemption, RedemptionStatus
from tikra.services.code_format import is_valid_code, normalize_code
from tikra.services.pagination import Page, build_page, limit_to_page
from tikra.services.redemption_history import STATUS_CONDITIONS

_LOWER_EXTERNAL_ID = func.lower(Customer.external_id)
# The order of ix_customer_external_id_search. Any other order would sort every match.
_SEARCH_INDEX_ORDER = UnaryExpression[str](_LOWER_EXTERNAL_ID, modifier=custom_op("USING ~<~"))
_LIKE_METACHARACTER = re.compile(r"[\\%_]")


class CustomerSummary(NamedTuple):
    customer: Customer
    latest_entitlement: Entitlement | None
    entitlement_count: int
    last_redeemed_at: datetime | None


async def find_code(
    session: AsyncSession, *, organisation_id: UUID, text: str
) -> CustomerCode | None:
    """Return the code, of any status, that typed or scanned text stands for."""
    code = normalize_code(text)
    if not is_valid_code(code):
        return None
    statement = select(CustomerCode).where(
        CustomerCode.organisation_id == organisation_id, CustomerCode.code == code
    )
    return (await session.exec(statement)).one_or_none()


async def get_customer_page(
    session: AsyncSession, *, organisation_id: UUID, prefix: str, page_number: int
) -> Page[CustomerSummary]:
    """Return the customers whose external_id starts with prefix, in any letter case.

    They are sorted by external_id or, if prefix is empty, newest first.
    """
    if "\0" in prefix:
        return build_page([], page_number)
    statement = select(Customer.id).where(Customer.organisation_id == organisation_id)
    if prefix:
        pattern = _LIKE_METACHARACTER.sub(r"\\\g<0>", prefix) + "%"
        statement = statement.where(_LOWER_EXTERNAL_ID.like(func.lower(pattern)))
        statement = statement.order_by(_SEARCH_INDEX_ORDER)
    else:
        statement = statement.order_by(col(Customer.created_at).desc(), col(Customer.id).desc())
    customer_ids = (await session.exec(limit_to_page(statement, page_number))).all()
    return build_page(await _load_summaries(session, customer_ids), page_number)


async def _load_summaries(
    session: AsyncSession, customer_ids: Sequence[UUID]
) -> list[CustomerSummary]:
    purchase = aliased(Entitlement)
    latest_entitlement_id = (
        select(purchase.id)
        .where(purchase.customer_id == Customer.id)
        .order_by(col(purchase.created_at).desc())
        .limit(1)
        .correlate(Customer)
        .scalar_subquery()
    )
    entitlement_count = select(func.count()).where(purchase.customer_id == Customer.id)
    last_redeemed_at = select(func.max(Redemption.created_at)).where(
        Redemption.customer_id == Customer.id, STATUS_CONDITIONS[RedemptionStatus.REDEEMED]
    )
    statement = (
        select(
            Customer,
            Entitlement,
            entitlement_count.scalar_subquery(),
            last_redeemed_at.scalar_subquery(),
        )
        .outerjoin_from(Customer, Entitlement, col(Entitlement.id) == latest_entitlement_id)
        .where(col(Customer.id).in_(customer_ids))
    )
    summaries = [CustomerSummary(*row) for row in await session.exec(statement)]
    return sorted(summaries, key=lambda summary: customer_ids.index(summary.customer.id))
