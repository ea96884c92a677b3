"""Writes a plan's customers, entitlements and codes.

Constructing a table object costs more than inserting it. Rows that differ only in their ids are
therefore copied from one object, which the shared builders construct.
"""

from collections import defaultdict
from collections.abc import Hashable, Iterator
from datetime import datetime
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import CodeKind, Customer, CustomerCode, Entitlement
from tikra.services.audit import Actor
from tikra.services.bulk_insert import ColumnValues, insert_rows
from tikra.services.catalogue import build_entitlement_input
from tikra.services.codes import CodeInput, build_code
from tikra.services.entitlements import build_entitlement
from tikra.services.imports.planning import ImportPlan, NewPurchase


async def write_plan(
    session: AsyncSession, *, actor: Actor, plan: ImportPlan, now: datetime
) -> None:
    await insert_rows(session, Customer, _generate_customers(plan, actor, now))
    await insert_rows(session, Entitlement, _generate_entitlements(plan, actor, now))
    await insert_rows(session, CustomerCode, _generate_codes(plan, actor, now))


def _generate_customers(plan: ImportPlan, actor: Actor, now: datetime) -> Iterator[ColumnValues]:
    prototype = {"organisation_id": actor.organisation_id, "created_at": now}
    for external_id, row_id in plan.new_customer_row_ids.items():
        yield prototype | {"id": row_id, "external_id": external_id}


def _generate_entitlements(plan: ImportPlan, actor: Actor, now: datetime) -> Iterator[ColumnValues]:
    groups: dict[Hashable, list[NewPurchase]] = defaultdict(list)
    for purchase in plan.new_purchases:
        terms = (purchase.preset.id, purchase.uses, purchase.valid_from, purchase.valid_until)
        groups[terms].append(purchase)
    for purchases in groups.values():
        prototype = _build_entitlement(purchases[0], actor, now).model_dump()
        for purchase in purchases:
            yield prototype | {
                "id": purchase.entitlement_id,
                "external_id": purchase.row.purchase_id,
                "customer_id": purchase.customer_row_id,
            }


def _generate_codes(plan: ImportPlan, actor: Actor, now: datetime) -> Iterator[ColumnValues]:
    prototypes: dict[CodeKind, dict[str, object]] = {}
    for code, purchase in plan.new_codes.items():
        kind = purchase.row.code_kind or CodeKind.ACCOUNT
        if kind not in prototypes:
            prototypes[kind] = _build_code(purchase, kind, actor, now).model_dump()
        yield prototypes[kind] | {
            "id": uuid4(),
            "code": code,
            "customer_id": purchase.customer_row_id,
            "entitlement_id": purchase.entitlement_id if kind is CodeKind.TICKET else None,
        }


def _build_entitlement(purchase: NewPurchase, actor: Actor, now: datetime) -> Entitlement:
    data = build_entitlement_input(
        purchase.preset,
        external_id=purchase.row.purchase_id,
        customer_id=purchase.customer_row_id,
        valid_from=purchase.valid_from,
        valid_until=purchase.valid_until,
        uses=purchase.uses,
    )
    return build_entitlement(actor=actor, data=data, now=now)


def _build_code(purchase: NewPurchase, kind: CodeKind, actor: Actor, now: datetime) -> CustomerCode:
    entitlement = _build_entitlement(purchase, actor, now) if kind is CodeKind.TICKET else None
    data = CodeInput(
        customer_id=purchase.customer_row_id,
        kind=kind,
        entitlement_id=entitlement.id if entitlement else None,
        code=purchase.row.code,
    )
    return build_code(actor=actor, data=data, entitlement=entitlement, now=now)
