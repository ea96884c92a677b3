"""Writes a plan's customers, entitlements and codes.

Constructing a table object costs more than inserting it. Rows that differ only in their ids are
therefore copied from one prototype, which the shared builders construct.
"""

from collections import defaultdict
from collections.abc import Iterator
from datetime import datetime
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.models import CodeKind, Customer, CustomerCode, Entitlement
from tikra.services.audit import Actor
from tikra.services.bulk_insert import ColumnValues, insert_rows
from tikra.services.codes import CodeInput, build_code
from tikra.services.entitlements import build_entitlement
from tikra.services.imports.parsing import ParsedRow
from tikra.services.imports.planning import ImportPlan
from tikra.services.imports.terms import Terms, build_prototype_input


class _Context(NamedTuple):
    actor: Actor
    now: datetime
    # Both map an external id to a primary key, which is generated on first use.
    customer_ids: defaultdict[str, UUID]
    entitlement_ids: defaultdict[str, UUID]


async def write_plan(
    session: AsyncSession, *, actor: Actor, plan: ImportPlan, now: datetime
) -> None:
    customer_ids = defaultdict(uuid4, plan.stored_customer_row_ids)
    context = _Context(actor, now, customer_ids, entitlement_ids=defaultdict(uuid4))
    await insert_rows(session, Customer, _generate_customers(plan, context))
    await insert_rows(session, Entitlement, _generate_entitlements(plan, context))
    await insert_rows(session, CustomerCode, _generate_codes(plan, context))


def _generate_customers(plan: ImportPlan, context: _Context) -> Iterator[ColumnValues]:
    prototype = {"organisation_id": context.actor.organisation_id, "created_at": context.now}
    for external_id in sorted(plan.new_customer_ids):
        yield prototype | {"id": context.customer_ids[external_id], "external_id": external_id}


def _generate_entitlements(plan: ImportPlan, context: _Context) -> Iterator[ColumnValues]:
    rows_by_terms: dict[Terms, list[ParsedRow]] = defaultdict(list)
    for row, terms in plan.new_purchases:
        rows_by_terms[terms].append(row)
    for terms, rows in rows_by_terms.items():
        prototype = _build_entitlement(terms, context).model_dump()
        for row in rows:
            yield prototype | {
                "id": context.entitlement_ids[row.purchase_id],
                "external_id": row.purchase_id,
                "customer_id": context.customer_ids[row.customer_id],
            }


def _generate_codes(plan: ImportPlan, context: _Context) -> Iterator[ColumnValues]:
    prototypes: dict[CodeKind, dict[str, object]] = {}
    for row, terms in plan.new_codes.values():
        kind = row.code_kind or CodeKind.ACCOUNT
        if kind not in prototypes:
            prototypes[kind] = _build_code(kind, terms, context).model_dump()
        yield prototypes[kind] | {
            "id": uuid4(),
            "code": row.code,
            "customer_id": context.customer_ids[row.customer_id],
            "entitlement_id": context.entitlement_ids[row.purchase_id] if row.has_ticket else None,
        }


def _build_entitlement(terms: Terms, context: _Context) -> Entitlement:
    data = build_prototype_input(terms.preset, terms.uses, terms.valid_from, terms.valid_until)
    return build_entitlement(actor=context.actor, data=data, now=context.now)


def _build_code(kind: CodeKind, terms: Terms, context: _Context) -> CustomerCode:
    entitlement = _build_entitlement(terms, context)
    ticket_entitlement = entitlement if kind is CodeKind.TICKET else None
    data = CodeInput(
        customer_id=entitlement.customer_id,
        kind=kind,
        entitlement_id=ticket_entitlement.id if ticket_entitlement else None,
    )
    return build_code(
        actor=context.actor, data=data, entitlement=ticket_entitlement, now=context.now
    )
