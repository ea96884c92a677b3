"""The catalogue of service presets."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticKnownError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tikra.errors import ConflictError, Violation
from tikra.models import AuditAction, CalendarUnit, Entitlement, EntitlementKind, ServicePreset
from tikra.services.audit import Actor, apply_changes, record_audit_event
from tikra.services.dates import CALENDAR_UNIT_DELTAS, check_not_past
from tikra.services.entitlements import SUBSCRIPTION_ONLY, EntitlementInput, insert_entitlement
from tikra.services.input_fields import DateOrInstant, ExternalId, InputModel, Name, UseCount
from tikra.services.organisations import lock_organisation
from tikra.services.rows import get_row

MAX_VALIDITY_COUNT = 1000


class PresetInput(InputModel):
    name_en: Name
    name_lt: Name
    kind: EntitlementKind
    uses: UseCount | None = Field(default=None, validate_default=True)
    period_interval: Annotated[CalendarUnit | None, SUBSCRIPTION_ONLY] = None
    validity_count: int = Field(ge=1, le=MAX_VALIDITY_COUNT)
    validity_unit: CalendarUnit

    @field_validator("uses")
    @classmethod
    def validate_uses(cls, value: int | None, info: ValidationInfo) -> int | None:
        if value is None and info.data.get("kind") is EntitlementKind.ONE_TIME:
            raise PydanticKnownError("missing")
        return value


class PresetPurchaseInput(InputModel):
    """valid_until and uses default to the preset's values. external_id defaults to a random id."""

    preset_id: UUID
    customer_id: UUID
    valid_from: DateOrInstant
    valid_until: DateOrInstant | None = None
    uses: UseCount | None = None
    external_id: ExternalId | None = None


def normalize_service_name(name: str) -> str:
    """Return the form in which names are compared: without letter case or repeated spaces."""
    return " ".join(name.casefold().split())


def build_entitlement_input(
    preset: ServicePreset,
    *,
    external_id: str,
    customer_id: UUID,
    valid_from: date,
    valid_until: date | None = None,
    uses: int | None = None,
) -> EntitlementInput:
    """Return a purchase of preset. valid_until and uses override the preset's values."""
    validity = CALENDAR_UNIT_DELTAS[preset.validity_unit] * preset.validity_count
    use_count = preset.uses if uses is None else uses
    is_one_time = preset.kind is EntitlementKind.ONE_TIME
    return EntitlementInput(
        external_id=external_id,
        customer_id=customer_id,
        kind=preset.kind,
        service_name_en=preset.name_en,
        service_name_lt=preset.name_lt,
        valid_from=valid_from,
        valid_until=valid_until or valid_from + validity - timedelta(days=1),
        total_uses=use_count if is_one_time else None,
        period_uses=None if is_one_time else use_count,
        period_interval=preset.period_interval,
    )


async def issue_preset(
    session: AsyncSession, *, actor: Actor, data: PresetPurchaseInput, now: datetime
) -> Entitlement:
    """Create an entitlement from a preset. Unlike create_entitlement, refuse a repeat."""
    preset = await get_row(
        session, ServicePreset, organisation_id=actor.organisation_id, row_id=data.preset_id
    )
    entitlement_input = build_entitlement_input(
        preset,
        external_id=data.external_id or str(uuid4()),
        customer_id=data.customer_id,
        valid_from=data.valid_from,
        valid_until=data.valid_until,
        uses=data.uses,
    )
    entitlement = await insert_entitlement(session, actor=actor, data=entitlement_input, now=now)
    if entitlement is None:
        raise ConflictError(
            f"external_id {entitlement_input.external_id!r} already exists",
            violation=Violation.EXTERNAL_ID_TAKEN,
            field="external_id",
        )
    check_not_past(entitlement.valid_until, field="valid_until", now=now)
    return entitlement


async def list_presets(session: AsyncSession, *, organisation_id: UUID) -> Sequence[ServicePreset]:
    statement = (
        select(ServicePreset)
        .where(ServicePreset.organisation_id == organisation_id)
        .order_by(ServicePreset.name_en)
    )
    return (await session.exec(statement)).all()


async def create_preset(
    session: AsyncSession, *, actor: Actor, data: PresetInput, now: datetime
) -> ServicePreset:
    preset = ServicePreset(
        organisation_id=actor.organisation_id, created_at=now, **data.model_dump()
    )
    await _check_names_are_unique(session, preset)
    session.add(preset)
    record_audit_event(
        session,
        AuditAction.SERVICE_CREATED,
        actor=actor,
        subject_id=preset.id,
        subject_name=preset.name_en,
        now=now,
    )
    return preset


async def update_preset(
    session: AsyncSession, *, actor: Actor, preset_id: UUID, data: PresetInput, now: datetime
) -> ServicePreset:
    preset = await get_row(
        session, ServicePreset, organisation_id=actor.organisation_id, row_id=preset_id, lock=True
    )
    if changes := apply_changes(preset, data.model_dump()):
        await _check_names_are_unique(session, preset)
        record_audit_event(
            session,
            AuditAction.SERVICE_UPDATED,
            actor=actor,
            subject_id=preset.id,
            subject_name=preset.name_en,
            details=changes,
            now=now,
        )
    return preset


async def delete_preset(
    session: AsyncSession, *, actor: Actor, preset_id: UUID, now: datetime
) -> None:
    preset = await get_row(
        session, ServicePreset, organisation_id=actor.organisation_id, row_id=preset_id, lock=True
    )
    await session.delete(preset)
    record_audit_event(
        session,
        AuditAction.SERVICE_DELETED,
        actor=actor,
        subject_id=preset.id,
        subject_name=preset.name_en,
        now=now,
    )


async def _check_names_are_unique(session: AsyncSession, preset: ServicePreset) -> None:
    """An import names a service in either language, so names are unique across both."""
    await lock_organisation(session, organisation_id=preset.organisation_id)
    taken_names = {
        normalize_service_name(name)
        for other in await list_presets(session, organisation_id=preset.organisation_id)
        if other.id != preset.id
        for name in (other.name_en, other.name_lt)
    }
    for field, name in (("name_en", preset.name_en), ("name_lt", preset.name_lt)):
        if normalize_service_name(name) in taken_names:
            raise ConflictError(
                f"{field} {name!r} belongs to another service",
                violation=Violation.NAME_TAKEN,
                field=field,
            )
