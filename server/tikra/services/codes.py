"""Issuing, listing and revoking customer codes."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError, PydanticKnownError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import ConflictError, InvalidInputError, Violation
from tikra.models import (
    AuditAction,
    CodeKind,
    CodeStatus,
    Customer,
    CustomerCode,
    Entitlement,
    EntitlementKind,
)
from tikra.services.audit import Actor, record_audit_event
from tikra.services.code_format import generate_code, mask_code
from tikra.services.dates import resolve_end
from tikra.services.input_fields import Code, DateOrInstant, InputModel
from tikra.services.redeemability import get_code_expiry, get_code_status
from tikra.services.rows import get_row, insert_if_absent


class CodeInput(InputModel):
    customer_id: UUID
    kind: CodeKind
    entitlement_id: UUID | None = Field(default=None, validate_default=True)
    code: Code | None = Field(default=None, description="Generated when omitted.")
    expires_at: DateOrInstant | None = None

    @field_validator("entitlement_id")
    @classmethod
    def validate_entitlement_id(cls, value: UUID | None, info: ValidationInfo) -> UUID | None:
        if value is None and info.data.get("kind") is CodeKind.TICKET:
            raise PydanticKnownError("missing")
        if value is not None and info.data.get("kind") is CodeKind.ACCOUNT:
            raise PydanticCustomError("not_applicable", "Value must be null for kind account")
        return value


class CodeReplacementInput(InputModel):
    code: Code | None = None


class CodeState(NamedTuple):
    """A code with its status and expiry at request time, and a ticket's entitlement."""

    code: CustomerCode
    entitlement: Entitlement | None
    status: CodeStatus
    expires_at: datetime | None


def build_code_state(
    code: CustomerCode, entitlement: Entitlement | None, *, now: datetime
) -> CodeState:
    valid_until = entitlement.valid_until if entitlement else None
    return CodeState(
        code,
        entitlement,
        status=get_code_status(code, valid_until=valid_until, now=now),
        expires_at=get_code_expiry(code, valid_until=valid_until),
    )


def build_code(
    *, actor: Actor, data: CodeInput, entitlement: Entitlement | None, now: datetime
) -> CustomerCode:
    """Return an unsaved code. entitlement is the row that data.entitlement_id names."""
    if entitlement is not None and not can_issue_ticket(entitlement, customer_id=data.customer_id):
        raise InvalidInputError(
            f"entitlementId {entitlement.id} must be an unexhausted one-time entitlement "
            f"of customer {data.customer_id}",
            violation=Violation.TICKET_NOT_ALLOWED,
            field="entitlement_id",
        )
    return CustomerCode(
        organisation_id=actor.organisation_id,
        created_at=now,
        code=data.code or generate_code(),
        customer_id=data.customer_id,
        kind=data.kind,
        entitlement_id=data.entitlement_id,
        expires_at=resolve_end(data.expires_at, actor.timezone) if data.expires_at else None,
    )


def can_issue_ticket(entitlement: Entitlement, *, customer_id: UUID) -> bool:
    return (
        entitlement.customer_id == customer_id
        and entitlement.kind is EntitlementKind.ONE_TIME
        and entitlement.exhausted_at is None
    )


async def issue_code(
    session: AsyncSession, *, actor: Actor, data: CodeInput, now: datetime
) -> CustomerCode:
    organisation_id = actor.organisation_id
    await get_row(session, Customer, organisation_id=organisation_id, row_id=data.customer_id)
    entitlement = None
    if data.entitlement_id is not None:
        # The lock keeps the last use from being redeemed before the ticket is committed.
        entitlement = await get_row(
            session,
            Entitlement,
            organisation_id=organisation_id,
            row_id=data.entitlement_id,
            lock=True,
        )
    code = await insert_if_absent(
        session, build_code(actor=actor, data=data, entitlement=entitlement, now=now)
    )
    if code is None:
        raise ConflictError("code is already in use", violation=Violation.CODE_TAKEN, field="code")
    _record_code_event(session, AuditAction.CODE_ISSUED, actor=actor, code=code, now=now)
    return code


async def revoke_code(
    session: AsyncSession, *, actor: Actor, code_id: UUID, now: datetime
) -> CustomerCode:
    code = await get_row(
        session, CustomerCode, organisation_id=actor.organisation_id, row_id=code_id, lock=True
    )
    if code.status is not CodeStatus.REVOKED:
        code.status = CodeStatus.REVOKED
        _record_code_event(session, AuditAction.CODE_REVOKED, actor=actor, code=code, now=now)
    return code


async def replace_code(
    session: AsyncSession, *, actor: Actor, code_id: UUID, data: CodeReplacementInput, now: datetime
) -> CustomerCode:
    """Revoke a code and return a new one with the same customer, kind and expiry."""
    old_code = await get_row(
        session, CustomerCode, organisation_id=actor.organisation_id, row_id=code_id
    )
    code_input = CodeInput(
        customer_id=old_code.customer_id,
        kind=old_code.kind,
        entitlement_id=old_code.entitlement_id,
        code=data.code,
        expires_at=old_code.expires_at,
    )
    # Issuing first locks a ticket's entitlement before its code, in the order a redemption does.
    new_code = await issue_code(session, actor=actor, data=code_input, now=now)
    await session.refresh(old_code, with_for_update=True)
    if old_code.status is CodeStatus.REVOKED:
        raise ConflictError(f"Code {code_id} is already revoked", violation=Violation.CODE_REVOKED)
    await revoke_code(session, actor=actor, code_id=code_id, now=now)
    return new_code


async def get_code_state(session: AsyncSession, *, code: CustomerCode, now: datetime) -> CodeState:
    entitlement = None
    if code.entitlement_id is not None:
        entitlement = await session.get_one(Entitlement, code.entitlement_id)
    return build_code_state(code, entitlement, now=now)


async def list_code_states(
    session: AsyncSession, *, customer: Customer, now: datetime
) -> list[CodeState]:
    """Return the customer's codes, newest first."""
    statement = (
        select(CustomerCode, Entitlement)
        .outerjoin(Entitlement)
        .where(CustomerCode.customer_id == customer.id)
        .order_by(col(CustomerCode.created_at).desc(), col(CustomerCode.id))
    )
    rows = await session.exec(statement)
    return [build_code_state(code, entitlement, now=now) for code, entitlement in rows]


def _record_code_event(
    session: AsyncSession, action: AuditAction, *, actor: Actor, code: CustomerCode, now: datetime
) -> None:
    record_audit_event(
        session,
        action,
        actor=actor,
        subject_id=code.id,
        subject_name=mask_code(code.code),
        customer_id=code.customer_id,
        now=now,
    )
