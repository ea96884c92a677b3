"""Issuing and editing entitlements."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError, PydanticKnownError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import ConflictError, InvalidInputError, Violation
from tikra.models import (
    AuditAction,
    CalendarUnit,
    Customer,
    Entitlement,
    EntitlementKind,
    EntitlementStatus,
)
from tikra.services.audit import Actor, apply_changes, record_audit_event
from tikra.services.dates import resolve_end, resolve_start
from tikra.services.input_fields import DateOrInstant, ExternalId, InputModel, Name, UseCount
from tikra.services.periods import get_period, store_period
from tikra.services.rows import get_row, insert_if_absent

# A repeated external_id is the same purchase only if these columns are equal.
_PURCHASE_COLUMNS = (
    "customer_id",
    "kind",
    "service_name_en",
    "service_name_lt",
    "valid_from",
    "issued_valid_until",
    "total_uses",
    "period_uses",
    "period_interval",
)


def _validate_subscription_field(value: object, info: ValidationInfo) -> object:
    if value is not None and info.data.get("kind") is EntitlementKind.ONE_TIME:
        raise PydanticCustomError("not_applicable", "Value must be null for kind one_time")
    return value


SUBSCRIPTION_ONLY = AfterValidator(_validate_subscription_field)


class EntitlementInput(InputModel):
    external_id: ExternalId
    customer_id: UUID
    kind: EntitlementKind
    service_name_en: Name
    service_name_lt: Name
    valid_from: DateOrInstant
    valid_until: DateOrInstant
    total_uses: UseCount | None = Field(default=None, validate_default=True)
    period_uses: Annotated[UseCount | None, SUBSCRIPTION_ONLY] = None
    period_interval: Annotated[CalendarUnit | None, SUBSCRIPTION_ONLY] = None

    @field_validator("total_uses")
    @classmethod
    def validate_total_uses(cls, value: int | None, info: ValidationInfo) -> int | None:
        if value is None and info.data.get("kind") is EntitlementKind.ONE_TIME:
            raise PydanticKnownError("missing")
        if value is not None and info.data.get("kind") is EntitlementKind.SUBSCRIPTION:
            raise PydanticCustomError("not_applicable", "Value must be null for kind subscription")
        return value


class EntitlementUpdate(InputModel):
    """An omitted or null field keeps its value."""

    status: Literal["active", "suspended"] | None = None
    valid_until: DateOrInstant | None = None


def build_entitlement(*, actor: Actor, data: EntitlementInput, now: datetime) -> Entitlement:
    """Return an unsaved entitlement, with dates resolved in the organisation's time zone."""
    valid_from = resolve_start(data.valid_from, actor.timezone)
    valid_until = resolve_end(data.valid_until, actor.timezone)
    _check_valid_until(valid_until, lower_bound=valid_from)
    entitlement = Entitlement(
        organisation_id=actor.organisation_id,
        created_at=now,
        valid_from=valid_from,
        valid_until=valid_until,
        issued_valid_until=valid_until,
        timezone=actor.timezone,
        **data.model_dump(exclude={"valid_from", "valid_until"}),
    )
    store_period(entitlement, get_period(entitlement, period_index=0))
    return entitlement


async def create_entitlement(
    session: AsyncSession, *, actor: Actor, data: EntitlementInput, now: datetime
) -> Entitlement:
    """Create an entitlement, or return the existing one if the same purchase is repeated."""
    if entitlement := await insert_entitlement(session, actor=actor, data=data, now=now):
        return entitlement
    return await _get_repeated_purchase(session, build_entitlement(actor=actor, data=data, now=now))


async def insert_entitlement(
    session: AsyncSession, *, actor: Actor, data: EntitlementInput, now: datetime
) -> Entitlement | None:
    """Return the new entitlement, or None if data.external_id is taken."""
    await get_row(session, Customer, organisation_id=actor.organisation_id, row_id=data.customer_id)
    requested = build_entitlement(actor=actor, data=data, now=now)
    entitlement = await insert_if_absent(session, requested)
    if entitlement is None:
        return None
    record_audit_event(
        session,
        AuditAction.ENTITLEMENT_CREATED,
        actor=actor,
        subject_id=entitlement.id,
        subject_name=entitlement.service_name_en,
        customer_id=entitlement.customer_id,
        details=entitlement.model_dump(
            include={"total_uses", "period_uses", "valid_until"}, exclude_none=True
        ),
        now=now,
    )
    return entitlement


async def _get_repeated_purchase(session: AsyncSession, requested: Entitlement) -> Entitlement:
    statement = select(Entitlement).where(
        Entitlement.organisation_id == requested.organisation_id,
        Entitlement.external_id == requested.external_id,
    )
    existing = (await session.exec(statement)).one()
    if any(getattr(existing, name) != getattr(requested, name) for name in _PURCHASE_COLUMNS):
        raise ConflictError(
            f"externalId {requested.external_id!r} already exists with other values",
            violation=Violation.EXTERNAL_ID_TAKEN,
            field="external_id",
        )
    return existing


async def update_entitlement(
    session: AsyncSession,
    *,
    actor: Actor,
    entitlement_id: UUID,
    data: EntitlementUpdate,
    now: datetime,
) -> Entitlement:
    entitlement = await get_row(
        session,
        Entitlement,
        organisation_id=actor.organisation_id,
        row_id=entitlement_id,
        lock=True,
    )
    values: dict[str, object] = {}
    if data.status == "suspended":
        values["status"] = EntitlementStatus.SUSPENDED
    if data.status == "active":
        is_exhausted = entitlement.exhausted_at is not None
        values["status"] = EntitlementStatus.EXHAUSTED if is_exhausted else EntitlementStatus.ACTIVE
    if data.valid_until is not None:
        valid_until = resolve_end(data.valid_until, actor.timezone)
        _check_valid_until(valid_until, lower_bound=entitlement.period_start)
        values["valid_until"] = valid_until

    if changes := apply_changes(entitlement, values):
        period = get_period(entitlement, period_index=entitlement.period_index)
        store_period(entitlement, period)
        record_audit_event(
            session,
            AuditAction.ENTITLEMENT_UPDATED,
            actor=actor,
            subject_id=entitlement.id,
            subject_name=entitlement.service_name_en,
            customer_id=entitlement.customer_id,
            details=changes,
            now=now,
        )
    return entitlement


def _check_valid_until(valid_until: datetime, *, lower_bound: datetime) -> None:
    if valid_until <= lower_bound:
        raise InvalidInputError(
            f"validUntil must be after {lower_bound.isoformat()}, got {valid_until.isoformat()}",
            violation=Violation.VALID_UNTIL_TOO_EARLY,
            field="valid_until",
        )
